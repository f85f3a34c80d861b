import { parseIntents } from '../../testing/parse-intents';

describe('extractFields', () => {
  it.each([
    ['Draw me a cat in a spacesuit at night', 'a cat in a spacesuit at night'],
    ['Make a picture of a lighthouse', 'a lighthouse'],
    ['우비 입은 강아지 하나 그려줄래', '우비 입은 강아지'],
  ])('reads the image prompt of "%s"', (text, prompt) => {
    expect(parseIntents(text)).toEqual([{ kind: 'image', prompt }]);
  });

  it('keeps the report of a chore as diary text', () => {
    expect(parseIntents('i paid the gas bill')).toMatchObject([
      { kind: 'complete', diaryText: 'I paid the gas bill.' },
    ]);
  });

  it('keeps no diary text for a command to complete', () => {
    expect(parseIntents('Mark the report as done')).toMatchObject([
      { kind: 'complete', diaryText: null },
    ]);
  });
});
