import type { LanguageModel } from '../../functions/src/model/language-model';

import { interpretLine } from './interpret-line';

function buildLine(text: string, overrides: object = {}): string {
  return JSON.stringify({
    text,
    language: 'en',
    referenceTime: '2027-03-10T10:00',
    timeZone: 'Asia/Seoul',
    ...overrides,
  });
}

describe('interpretLine', () => {
  it('gives the records that would be created, in local time', async () => {
    const result = await interpretLine(buildLine('Dentist Thursday at 2pm'), null);

    expect(result.records).toEqual([
      { type: 'event', title: 'Dentist', date: '2027-03-11', time: '14:00', endTime: '15:00' },
    ]);
  });

  it.each([
    ['I paid the gas bill', 'diary', 'saved'],
    ['Tennis Saturday at 8', 'create', 'clarification'],
    ['Remind me today at 7am to stretch', 'create', 'rejected'],
    ['Tell me what I have on Friday', 'query', 'answered'],
    ['Turn off the kitchen lights', 'none', 'none'],
  ])('reads "%s" as %s, %s', async (text, intent, outcome) => {
    expect(await interpretLine(buildLine(text), null)).toMatchObject({ intent, outcome });
  });

  it('uses the language model when there is one', async () => {
    const reply = { intents: [{ kind: 'createTask', title: 'From the model' }] };
    const languageModel: LanguageModel = {
      generateJson: async ({ schema }) => ({ ok: true, value: schema.parse(reply) }),
    };

    const result = await interpretLine(buildLine('Hello'), languageModel);

    expect(result.records).toMatchObject([{ title: 'From the model' }]);
  });

  it.each([
    [{ language: 'fr' }, 'language'],
    [{ referenceTime: 'tomorrow' }, 'referenceTime'],
    [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
  ])('names the malformed field of %j', async (overrides, fieldName) => {
    await expect(interpretLine(buildLine('Hello', overrides), null)).rejects.toThrow(fieldName);
  });
});
