import { buildDiaryEntry, buildTask } from '@core/testing/builders';

import {
  createKoreanChat,
  createOngoingChat,
  type InMemoryChat,
} from '../../../../dev/testing/in-memory-chat';

let chat: InMemoryChat;

async function sendMessages(...texts: string[]): Promise<void> {
  for (const text of texts) await chat.sendMessage(text);
}

beforeEach(() => {
  chat = createOngoingChat();
});

describe('a spoken undo', () => {
  it('removes every record that the last reply created', async () => {
    await sendMessages('Dentist Thursday at 2pm and remind me to stretch in 30 minutes', 'undo');

    expect([...chat.listRecords('events'), ...chat.listRecords('reminders')]).toEqual([]);
  });

  it('marks the cards as undone', async () => {
    const reply = await chat.sendMessage('Tomorrow dentist at 2pm and dinner at 8pm');

    await chat.sendMessage('undo');

    expect(chat.getRecord('messages', reply.id)?.cardStates).toEqual({ 0: 'undone', 1: 'undone' });
  });

  it.each(['make it 4pm', 'cancel it'])(
    'restores an event and its reminder after "%s"',
    async (text) => {
      await sendMessages('Dentist Thursday at 2pm', text, 'undo');

      expect(chat.listRecords('events')).toMatchObject([{ start: '2027-03-11T05:00:00.000Z' }]);
      expect(chat.listRecords('reminders')).toMatchObject([
        { fireAt: '2027-03-11T04:45:00.000Z', status: 'scheduled' },
      ]);
    },
  );

  it('goes one action further back when repeated', async () => {
    await sendMessages('Dentist Thursday at 2pm', 'make it 4pm', 'undo', 'undo');

    expect(chat.listRecords('events')).toEqual([]);
  });

  it('keeps a record that was edited after the action', async () => {
    await chat.sendMessage('Buy milk');
    chat.seedRecords('tasks', [buildTask({ id: 'sent-1-0', title: 'Buy oat milk' })]);

    await chat.sendMessage('undo');

    expect(chat.listRecords('tasks')).toMatchObject([{ title: 'Buy oat milk' }]);
  });

  it('does not reach past the final deletion of a diary entry', async () => {
    chat.seedRecords('diaryEntries', [buildDiaryEntry({ date: '2027-03-09' })]);
    await sendMessages('Buy milk', "Delete yesterday's diary entry", 'yes');

    const reply = await chat.sendMessage('undo');

    expect(reply.text).toBe('There’s nothing I can undo, Mina.');
  });

  it('names the restored record in Korean', async () => {
    chat = createKoreanChat();
    await sendMessages('목요일 2시 치과', '그거 취소해줘');

    const reply = await chat.sendMessage('방금 거 되돌려줘');

    expect(reply.text).toBe('민아님, “치과”를 원래대로 되돌렸어요.');
  });
});
