import { buildDiaryEntry, buildEvent } from '@core/testing/builders';

import { createOngoingChat, type InMemoryChat } from '../../../../dev/testing/in-memory-chat';
import {
  buildCompletionResponse,
  type LoopbackResponse,
  type LoopbackServer,
  startLoopbackServer,
} from '../../../../dev/testing/loopback-server';
import { createHttpLanguageModel } from '../../model/http-language-model';

jest.mock('firebase-functions/logger');

const RIVER_QUERY = {
  kind: 'query',
  topic: 'last',
  recordTypes: [],
  keywords: ['river'],
  tense: 'past',
};

let responses: LoopbackResponse[];
let server: LoopbackServer;
let chat: InMemoryChat;

function queueReplies(...replies: object[]): void {
  responses.push(...replies.map((reply) => buildCompletionResponse(JSON.stringify(reply))));
}

function getLastModelInput(): Record<string, unknown> {
  const { messages } = JSON.parse(String(server.requests.at(-1)?.body));
  return JSON.parse(messages[1].content);
}

beforeEach(async () => {
  responses = [];
  server = await startLoopbackServer(() => responses.shift() ?? { status: 503 });
  chat = createOngoingChat(
    {},
    createHttpLanguageModel({ baseUrl: server.url, modelName: 'test-model' }),
  );
});

afterEach(() => server.close());

describe('the interpreter', () => {
  it('receives the transcript, local time, language, names, recent messages and candidate records', async () => {
    chat.seedRecords('events', [buildEvent()]);
    queueReplies({ intents: [], reply: 'Of course.' });

    await chat.sendMessage('Can we talk?');

    expect(getLastModelInput()).toMatchObject({
      transcript: 'Can we talk?',
      localTime: 'Wednesday 2027-03-10 10:00',
      language: 'English',
      assistantName: 'Bomi',
      userCallName: 'Mina',
      recentMessages: [{ role: 'assistant', text: 'Hello.' }],
      records: [{ id: 'event-1', title: 'Dentist', start: 'Thursday 2027-03-11 14:00' }],
    });
  });

  it('supplies the polished text and mood of a diary entry', async () => {
    queueReplies({
      intents: [{ kind: 'createDiaryEntry', polishedText: 'A lovely day.', mood: 5 }],
    });

    await chat.sendMessage('um lovely day');

    expect(chat.listRecords('diaryEntries')).toMatchObject([
      { rawText: 'um lovely day', polishedText: 'A lovely day.', mood: 5 },
    ]);
  });

  it('does not receive earlier diary words', async () => {
    queueReplies(
      { intents: [{ kind: 'createDiaryEntry', polishedText: 'A lovely day.' }] },
      { intents: [], reply: 'Of course.' },
    );
    await chat.sendMessage('um lovely day');

    await chat.sendMessage('Can we talk?');

    expect(JSON.stringify(getLastModelInput())).not.toContain('lovely');
  });

  it('converses when there is no intent', async () => {
    queueReplies({ intents: [], reply: 'Try a short walk, Mina.' });

    expect(await chat.sendMessage('Any tips for focus?')).toMatchObject({
      text: 'Try a short walk, Mina.',
      actionRefs: [],
    });
  });

  it('changes a record that it was offered', async () => {
    chat.seedRecords('events', [buildEvent()]);
    queueReplies({ intents: [{ kind: 'delete', target: { recordId: 'event-1', keywords: [] } }] });

    await chat.sendMessage('The tooth thing is off');

    expect(chat.listRecords('events')).toEqual([]);
  });

  it.each(['unknown', 'past'])(
    'cannot change or claim to change the record "%s", which it was not offered',
    async (recordId) => {
      chat.seedRecords('events', [
        buildEvent({
          id: 'past',
          start: '2027-01-05T05:00:00.000Z',
          end: '2027-01-05T06:00:00.000Z',
        }),
      ]);
      queueReplies({
        intents: [{ kind: 'delete', target: { recordId, keywords: [] } }],
        reply: 'Deleted!',
      });

      const reply = await chat.sendMessage('The tooth thing is off');

      expect(reply).toMatchObject({
        text: 'I couldn’t find that one, Mina. Try its name or its day.',
        actionRefs: [],
      });
    },
  );
});

describe('an outage', () => {
  it.each([
    ['429', { status: 429 }],
    ['500', { status: 500 }],
    ['truncated JSON', buildCompletionResponse('{"intents":[{"kind":"crea')],
    ['an unknown intent', buildCompletionResponse('{"intents":[{"kind":"sendEmail"}]}')],
    ['an empty reply', buildCompletionResponse('{"intents":[],"reply":" "}')],
  ])('falls back to the parser after %s', async (_description, response) => {
    responses.push(response);

    await chat.sendMessage('Dentist Thursday at 2pm');

    expect(chat.listRecords('events')).toMatchObject([{ title: 'Dentist' }]);
  });

  it('fails as retryable when the parser does not recognise the message', async () => {
    await expect(chat.sendMessage('Turn off the kitchen lights')).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});

describe('the answerer', () => {
  it('answers from the retrieved records and links the reply to the entries that it read', async () => {
    chat.seedRecords('diaryEntries', [
      buildDiaryEntry(),
      buildDiaryEntry({ id: 'other', polishedText: 'I stayed home.' }),
    ]);
    queueReplies(
      { intents: [RIVER_QUERY] },
      { answer: 'You walked by the river today.', recordIds: ['entry-1'] },
    );

    const reply = await chat.sendMessage('When was I last at the river?');

    expect(getLastModelInput().records).toMatchObject([
      { id: 'entry-1', text: 'I walked by the river.' },
    ]);
    expect(reply).toMatchObject({
      text: 'You walked by the river today.',
      actionRefs: [{ id: 'entry-1' }],
      diaryEntryIds: ['entry-1'],
    });
  });

  it('is not asked when no record matches', async () => {
    queueReplies({ intents: [RIVER_QUERY] }, { answer: 'Last Sunday.', recordIds: [] });

    expect((await chat.sendMessage('When was I last at the river?')).text).toBe(
      'I found nothing about “river”, Mina.',
    );
  });

  it('is replaced by the built-in answer when it cites an unknown record', async () => {
    chat.seedRecords('diaryEntries', [buildDiaryEntry()]);
    queueReplies({ intents: [RIVER_QUERY] }, { answer: 'Last Sunday.', recordIds: ['unknown'] });

    expect((await chat.sendMessage('When was I last at the river?')).text).toBe(
      'Your diary mentions “river” today, Mina.',
    );
  });
});
