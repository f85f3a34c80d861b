import { buildDiaryEntry, buildEvent, buildReminder, buildTask } from '@core/testing/builders';

import {
  createKoreanChat,
  createOngoingChat,
  type InMemoryChat,
} from '../../../../dev/testing/in-memory-chat';

let chat: InMemoryChat;

beforeEach(() => {
  chat = createOngoingChat();
});

describe('a follow-up', () => {
  it.each([
    ['make it 4pm', { start: '2027-03-11T07:00:00.000Z', end: '2027-03-11T07:30:00.000Z' }],
    ['move it to Friday', { start: '2027-03-12T05:00:00.000Z', end: '2027-03-12T05:30:00.000Z' }],
    [
      'push it back an hour',
      { start: '2027-03-11T06:00:00.000Z', end: '2027-03-11T06:30:00.000Z' },
    ],
    ['make it 2 hours', { start: '2027-03-11T05:00:00.000Z', end: '2027-03-11T07:00:00.000Z' }],
    ['it ends at 5', { start: '2027-03-11T05:00:00.000Z', end: '2027-03-11T08:00:00.000Z' }],
    ['5시에 끝나', { start: '2027-03-11T05:00:00.000Z', end: '2027-03-11T08:00:00.000Z' }],
    ['make dentist 4', { start: '2027-03-11T07:00:00.000Z' }],
    ['dentist is now at 4', { start: '2027-03-11T07:00:00.000Z' }],
    ['push it by 15', { start: '2027-03-11T05:15:00.000Z' }],
    ['rename it to Checkup', { title: 'Checkup', start: '2027-03-11T05:00:00.000Z' }],
  ])('"%s" changes the event last discussed', async (text, expectedFields) => {
    await chat.sendMessage('Dentist Thursday at 2pm for 30 minutes');

    await chat.sendMessage(text);

    expect(chat.listRecords('events')).toMatchObject([expectedFields]);
  });

  it.each([
    ['make it 2 hours', '“Dentist” now runs from 2 PM to 4 PM, Mina.'],
    ['extend it by 10 minutes', '“Dentist” now runs from 2 PM to 3:10 PM, Mina.'],
    ["it's at Seongsu", '“Dentist” is now at Seongsu, Mina.'],
    ['turn the reminder off for that', 'I updated “Dentist”, Mina. Its reminder is off.'],
    ['remind me that morning at 9', 'I’ll remind you on Friday, Mar 12 at 9 AM, Mina.'],
    ['when is it?', '“Dentist” is on Friday, Mar 12 at 2 PM, Mina.'],
  ])('"%s" gets a reply about the event last discussed', async (text, expectedText) => {
    await chat.sendMessage('Dentist Friday at 2pm');

    expect((await chat.sendMessage(text)).text).toBe(expectedText);
  });

  it('counts a length from now for a reminder', async () => {
    await chat.sendMessage('Remind me to stretch in an hour');

    expect((await chat.sendMessage('make it 30 minutes')).text).toBe(
      'I moved “Stretch” to today at 10:30 AM, Mina.',
    );
  });

  it.each([
    ['remind me in 10 minutes', 'Actually 20', '2027-03-10T01:20'],
    ['Remind me to stretch in 10 minutes', 'no, make it forty five', '2027-03-10T01:45'],
    ['Remind me to stretch in 10 minutes', 'sorry, 5', '2027-03-10T01:05'],
    ['Remind me to stretch in an hour', 'actually 2', '2027-03-10T03:00'],
    ['Remind me to stretch in an hour', 'actually 20', '2027-03-10T01:20'],
    ['Remind me in 10 minutes about the 5pm call', 'actually 20', '2027-03-10T01:20'],
    ['Set a timer for 10 minutes', 'make that 15', '2027-03-10T01:15'],
    ['10분 뒤에 스트레칭 알려줘', '아니 20', '2027-03-10T01:20'],
  ])('after "%s", reads "%s" as a new offset', async (request, correction, fireMinute) => {
    await chat.sendMessage(request);

    await chat.sendMessage(correction);

    expect(chat.listRecords('reminders')).toMatchObject([
      { fireAt: expect.stringContaining(fireMinute) },
    ]);
  });

  it('corrects an offset twice', async () => {
    await chat.sendMessage('Remind me to stretch in 10 minutes');
    await chat.sendMessage('actually 20');

    await chat.sendMessage('no, 15');

    expect(chat.listRecords('reminders')).toMatchObject([
      { fireAt: expect.stringContaining('2027-03-10T01:15') },
    ]);
  });

  it.each([
    ['Remind me to stretch at 3pm', 'actually 4'],
    ['Remind me to stretch in 10 minutes', 'actually at 4'],
    ['Remind me to stretch in 10 minutes', 'actually 4pm'],
  ])('after "%s", reads "%s" as a clock time', async (request, correction) => {
    await chat.sendMessage(request);

    await chat.sendMessage(correction);

    expect(chat.listRecords('reminders')).toMatchObject([{ fireAt: '2027-03-10T07:00:00.000Z' }]);
  });

  it('moves the reminder with its event', async () => {
    await chat.sendMessage('Dentist Thursday at 2pm');

    await chat.sendMessage('make it 4pm');

    expect(chat.listRecords('reminders')).toMatchObject([{ fireAt: '2027-03-11T06:45:00.000Z' }]);
  });

  it('reaches past small talk', async () => {
    chat = createKoreanChat();
    await chat.sendMessage('목요일 오후 2시에 치과');
    await chat.sendMessage('고마워');

    expect((await chat.sendMessage('그거 취소해줘')).text).toBe('민아님, “치과”를 삭제했어요.');
  });

  it('says so when nothing was discussed', async () => {
    chat.seedRecords('events', [buildEvent()]);

    expect((await chat.sendMessage('delete that')).text).toContain('I couldn’t find that one');
  });
});

describe('a record named in speech', () => {
  beforeEach(() => {
    chat.seedRecords('events', [
      buildEvent({ reminderId: 'event-1-reminder', reminderOffsetMin: 15 }),
    ]);
    chat.seedRecords('reminders', [
      buildReminder({ id: 'event-1-reminder', text: 'Dentist', sourceEventId: 'event-1' }),
    ]);
    chat.seedRecords('tasks', [buildTask()]);
  });

  it('cancels the reminder of a deleted event', async () => {
    await chat.sendMessage('Cancel the dentist');

    expect(chat.listRecords('reminders')).toMatchObject([{ status: 'cancelled' }]);
  });

  it('keeps an event whose reminder is deleted', async () => {
    await chat.sendMessage('Delete the dentist reminder');

    expect(chat.listRecords('events')).toMatchObject([
      { reminderId: null, reminderOffsetMin: null },
    ]);
  });

  it('leaves an event’s own reminder out of a bulk deletion', async () => {
    chat.seedRecords('reminders', [buildReminder()]);

    expect((await chat.sendMessage('Delete all my reminders')).text).toBe(
      'Should I delete “Call Mom”?',
    );
  });

  it('prefers an upcoming event to a past one', async () => {
    chat.seedRecords('events', [
      buildEvent({
        id: 'past',
        start: '2027-01-05T05:00:00.000Z',
        end: '2027-01-05T06:00:00.000Z',
      }),
    ]);

    await chat.sendMessage('Cancel the dentist');

    expect(chat.listRecords('events')).toMatchObject([{ id: 'past' }]);
  });

  it.each([
    ['Make the report task urgent', { priority: 'high' }],
    ['Move the report to Friday', { dueDate: '2027-03-12' }],
    ['Mark the report as done', { status: 'done', completedAt: '2027-03-10T01:00:00.000Z' }],
    ['I finished the report', { status: 'done' }],
  ])('"%s" changes the task', async (text, expectedFields) => {
    await chat.sendMessage(text);

    expect(chat.listRecords('tasks')).toMatchObject([expectedFields]);
  });

  it('saves a report that matches no task in the diary', async () => {
    expect((await chat.sendMessage('I paid the gas bill')).actionRefs).toMatchObject([
      { type: 'diary', action: 'created' },
    ]);
  });

  it('asks before acting on a partial match', async () => {
    chat.seedRecords('events', [buildEvent({ id: 'lunch', title: 'Lunch with Amy' })]);

    expect((await chat.sendMessage('Cancel lunch with Ben')).text).toBe(
      'Should I delete “Lunch with Amy”?',
    );
  });
});

describe('a bulk deletion', () => {
  beforeEach(() => {
    chat.seedRecords('events', [
      buildEvent({ id: 'first' }),
      buildEvent({ id: 'second' }),
      buildEvent({
        id: 'friday',
        start: '2027-03-12T01:00:00.000Z',
        end: '2027-03-12T02:00:00.000Z',
      }),
    ]);
  });

  it('asks first', async () => {
    expect((await chat.sendMessage('Delete all my events tomorrow')).text).toBe(
      'Should I delete 2 events?',
    );
  });

  it.each(['Delete', 'yes please', 'yes, delete them all', 'yes, cancel them', '응 지워줘'])(
    'proceeds on "%s"',
    async (answer) => {
      await chat.sendMessage('Delete all my events tomorrow');

      await chat.sendMessage(answer);

      expect(chat.listRecords('events')).toMatchObject([{ id: 'friday' }]);
    },
  );

  it.each(['Cancel', 'no', "don't delete them", 'okay, never mind', '지우지 마'])(
    'stops on "%s"',
    async (answer) => {
      await chat.sendMessage('Delete all my events tomorrow');

      await chat.sendMessage(answer);

      expect(chat.listRecords('events')).toHaveLength(3);
    },
  );
});

describe('deleting a diary entry', () => {
  beforeEach(() => chat.seedRecords('diaryEntries', [buildDiaryEntry({ date: '2027-03-09' })]));

  it('asks first', async () => {
    expect((await chat.sendMessage("Delete yesterday's diary")).text).toBe(
      'Should I delete that diary entry? This can’t be undone.',
    );
  });

  it('leaves nothing to undo', async () => {
    await chat.sendMessage("Delete yesterday's diary");

    expect((await chat.sendMessage('Yes')).actionRefs).toMatchObject([
      { action: 'deleted', title: '', changes: [] },
    ]);
  });
});
