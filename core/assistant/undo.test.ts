import { createOngoingChat, type InMemoryChat } from '../../dev/testing/in-memory-chat';
import type { Message } from '../records/message';
import { buildReminder } from '../testing/builders';

import { buildUndoMutations, hasLaterEdit } from './undo';

const EVENT_ID = 'sent-1-0';
const REMINDER_ID = 'sent-1-0-reminder';

let chat: InMemoryChat;

function undoFirstCard(reply: Message): void {
  chat.commitMutations(buildUndoMutations(reply, 0, chat.getRecord));
}

function editRecord(
  collection: 'events' | 'reminders' | 'diaryEntries',
  id: string,
  patch: object,
): void {
  chat.commitMutations([{ kind: 'update', collection, id, patch }]);
}

function hasEditedCard(reply: Message): boolean {
  return reply.actionRefs.some((actionRef) => hasLaterEdit(actionRef, chat.getRecord));
}

beforeEach(() => {
  chat = createOngoingChat();
});

describe('buildUndoMutations', () => {
  it('removes a created event and its reminder', async () => {
    undoFirstCard(await chat.sendMessage('Dentist Thursday at 2pm'));

    expect([...chat.listRecords('events'), ...chat.listRecords('reminders')]).toEqual([]);
  });

  it('marks only its own card as undone', async () => {
    const reply = await chat.sendMessage(
      'Dentist Thursday at 2pm and remind me to call Mom in 30 minutes',
    );

    undoFirstCard(reply);

    expect(chat.getRecord('messages', reply.id)?.cardStates).toEqual({ 0: 'undone' });
  });

  it('removes a reminder that the created event gained later', async () => {
    const reply = await chat.sendMessage('Coffee today at 10:02am');
    chat.seedRecords('reminders', [buildReminder({ id: REMINDER_ID })]);
    editRecord('events', EVENT_ID, { reminderId: REMINDER_ID });

    undoFirstCard(reply);

    expect(chat.listRecords('reminders')).toEqual([]);
  });

  it('restores a deleted event and its reminder exactly', async () => {
    await chat.sendMessage('Dentist Thursday at 2pm');
    const expectedRecords = [chat.listRecords('events'), chat.listRecords('reminders')];

    undoFirstCard(await chat.sendMessage('Cancel that'));

    expect([chat.listRecords('events'), chat.listRecords('reminders')]).toEqual(expectedRecords);
  });

  it('restores the time of a moved event and keeps a later edit of another field', async () => {
    await chat.sendMessage('Dentist Thursday at 2pm');
    const reply = await chat.sendMessage('Move it to Friday');
    editRecord('events', EVENT_ID, { notes: 'Bring the card' });

    undoFirstCard(reply);

    expect(chat.listRecords('events')).toMatchObject([
      { start: '2027-03-11T05:00:00.000Z', notes: 'Bring the card' },
    ]);
  });

  it('schedules the reminder again when the moved one has fired', async () => {
    await chat.sendMessage('Dentist Thursday at 2pm');
    const reply = await chat.sendMessage('Move it to today');
    editRecord('reminders', REMINDER_ID, { status: 'sent' });

    undoFirstCard(reply);

    expect(chat.listRecords('reminders')).toMatchObject([
      { fireAt: '2027-03-11T04:45:00.000Z', status: 'scheduled' },
    ]);
  });

  it('reopens a completed task', async () => {
    await chat.sendMessage('I need to buy milk');

    undoFirstCard(await chat.sendMessage('Mark it as done'));

    expect(chat.listRecords('tasks')).toMatchObject([{ status: 'open', completedAt: null }]);
  });
});

describe('hasLaterEdit', () => {
  it('does not count a reminder that fired', async () => {
    const reply = await chat.sendMessage('Dentist Thursday at 2pm');
    editRecord('reminders', REMINDER_ID, { status: 'sent' });

    expect(hasEditedCard(reply)).toBe(false);
  });

  it('counts any edit of a created record', async () => {
    const reply = await chat.sendMessage('Dentist Thursday at 2pm');
    editRecord('events', EVENT_ID, { notes: 'Bring the card' });

    expect(hasEditedCard(reply)).toBe(true);
  });

  it('counts an edit of a diary entry’s text', async () => {
    const reply = await chat.sendMessage('Today I walked along the river and felt calm');
    editRecord('diaryEntries', 'sent-1-0', {
      polishedText: 'A calm walk.',
      updatedAt: '2027-03-10T02:00:00.000Z',
    });

    expect(hasEditedCard(reply)).toBe(true);
  });

  it('does not count an edit of a field that the action left alone', async () => {
    await chat.sendMessage('Dentist Thursday at 2pm');
    const reply = await chat.sendMessage('Move it to Friday');
    editRecord('events', EVENT_ID, { notes: 'Bring the card' });

    expect(hasEditedCard(reply)).toBe(false);
  });
});
