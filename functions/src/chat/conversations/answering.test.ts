import { buildDiaryEntry, buildEvent, buildReminder, buildTask } from '@core/testing/builders';

import {
  createKoreanChat,
  createOngoingChat,
  type InMemoryChat,
} from '../../../../dev/testing/in-memory-chat';

let chat: InMemoryChat;

describe('in English', () => {
  beforeEach(() => {
    chat = createOngoingChat();
    chat.seedRecords('events', [
      buildEvent({ id: 'dentist' }),
      buildEvent({
        id: 'sync',
        title: 'Team sync',
        start: '2027-03-11T01:00:00.000Z',
        end: '2027-03-11T02:00:00.000Z',
      }),
      buildEvent({
        id: 'haircut',
        title: 'Haircut',
        start: '2027-02-05T05:00:00.000Z',
        end: '2027-02-05T06:00:00.000Z',
      }),
    ]);
    chat.seedRecords('reminders', [
      buildReminder({
        text: 'Dentist',
        fireAt: '2027-03-11T04:45:00.000Z',
        sourceEventId: 'dentist',
      }),
    ]);
    chat.seedRecords('tasks', [
      buildTask({ id: 'milk', title: 'Buy milk' }),
      buildTask({ id: 'report', priority: 'high' }),
      buildTask({
        id: 'rent',
        title: 'Pay rent',
        status: 'done',
        completedAt: '2027-03-01T01:00:00.000Z',
      }),
    ]);
    chat.seedRecords('diaryEntries', [
      buildDiaryEntry({
        id: 'monday',
        date: '2027-03-08',
        polishedText: 'I had coffee with Jisoo.',
        mood: 5,
      }),
      buildDiaryEntry({
        id: 'tuesday',
        date: '2027-03-09',
        polishedText: 'A long day at work.',
        mood: 2,
      }),
      buildDiaryEntry({
        id: 'january',
        date: '2027-01-03',
        polishedText: 'I went skating with Jisoo.',
      }),
    ]);
  });

  it.each([
    ['Is there anything after 12 tomorrow?', ['dentist']],
    ['Anything before noon tomorrow?', ['sync']],
    ["What's my first meeting tomorrow?", ['sync']],
    ["What's my last event tomorrow?", ['dentist']],
    ['What are my urgent tasks?', ['report']],
    ["What's overdue?", []],
  ])('narrows the answer to "%s"', async (text, expectedIds) => {
    const reply = await chat.sendMessage(text);

    expect(reply.actionRefs.map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each([
    [
      'What do I have tomorrow?',
      'You have 2 events tomorrow, Mina. That’s “Team sync” (10 AM) and “Dentist” (2 PM).',
      ['sync', 'dentist'],
    ],
    [
      'What do I have tomorrow afternoon?',
      'You have 1 event tomorrow from 12 PM to 6 PM, Mina. That’s “Dentist” (2 PM).',
      ['dentist'],
    ],
    ['What do I have next week?', 'I found nothing planned next week, Mina.', []],
    ["What's my next event?", 'Next up is “Team sync” tomorrow at 10 AM, Mina.', ['sync']],
    ['When is the dentist?', '“Dentist” is tomorrow at 2 PM, Mina.', ['dentist']],
    [
      'What are my tasks?',
      'You have 2 open tasks, Mina. That’s “Finish the report” and “Buy milk”.',
      ['report', 'milk'],
    ],
    ['Am I free tomorrow at 2?', 'You have “Dentist” then, Mina.', ['dentist']],
    [
      'Am I free tomorrow afternoon?',
      'You’re free from 12 PM to 2 PM and from 3 PM to 6 PM tomorrow, Mina.',
      ['dentist'],
    ],
    ['Am I free on Friday?', 'You’re free on Friday, Mar 12, Mina.', []],
    [
      'When am I free this week?',
      'You have no events on Mar 10, Mar 12, Mar 13 and Mar 14, Mina.',
      ['sync', 'dentist'],
    ],
    [
      'When did I last see Jisoo?',
      'Your diary mentions “Jisoo” on Monday, Mar 8, Mina.',
      ['monday'],
    ],
    ['When was my last haircut?', '“Haircut” was on Friday, Feb 5 at 2 PM, Mina.', ['haircut']],
    ['When is my next haircut?', '“Haircut” was on Friday, Feb 5 at 2 PM, Mina.', ['haircut']],
    ['Show my done tasks', 'Here are the most recent ones, Mina. That’s “Pay rent”.', ['rent']],
    ['When did I last go skiing?', 'I found nothing about “skiing”, Mina.', []],
    ['What did I do on Monday?', 'Here’s your diary for Monday, Mar 8, Mina.', ['monday']],
    [
      'How was my mood this week?',
      'Your mood was good this week, Mina. It averaged 3.5 out of 5 over 2 diary entries. Here are the highest and the lowest.',
      ['monday', 'tuesday'],
    ],
    ['How was my mood last month?', 'I found no mood in your diary last month, Mina.', []],
  ])('answers "%s"', async (question, expectedText, expectedIds) => {
    const reply = await chat.sendMessage(question);

    expect(reply).toMatchObject({
      text: expectedText,
      actionRefs: expectedIds.map((id) => ({ id, action: 'cited' })),
    });
  });

  it('counts overdue and undated tasks among today’s, but not later ones', async () => {
    chat.seedRecords('tasks', [
      buildTask({ id: 'overdue', dueDate: '2027-03-08' }),
      buildTask({ id: 'later', dueDate: '2027-03-12' }),
    ]);

    const { actionRefs } = await chat.sendMessage('What tasks do I have today?');

    expect(actionRefs.map(({ id }) => id)).toEqual(['report', 'overdue', 'milk']);
  });

  it('gives the location of an event', async () => {
    chat.seedRecords('events', [buildEvent({ id: 'dentist', location: 'Seongsu' })]);

    expect((await chat.sendMessage('Where is the dentist?')).text).toContain(
      'The place is Seongsu.',
    );
  });

  it('finds an old record with a rare word among many with a common one', async () => {
    const entries = Array.from({ length: 30 }, (_, index) =>
      buildDiaryEntry({ id: `call-${index}`, polishedText: 'I called Jisoo.' }),
    );
    chat.seedRecords('diaryEntries', entries);

    expect(
      (await chat.sendMessage('When did I last go skating with Jisoo?')).actionRefs,
    ).toMatchObject([{ id: 'january' }]);
  });

  it('says that a partial match is not exact', async () => {
    expect((await chat.sendMessage('When did I last go skiing with Jisoo?')).text).toContain(
      'I found no exact match',
    );
  });
});

describe('in Korean', () => {
  beforeEach(() => {
    chat = createKoreanChat();
    chat.seedRecords('events', [buildEvent({ title: '치과' })]);
    chat.seedRecords('diaryEntries', [
      buildDiaryEntry({ date: '2027-01-03', polishedText: '지수와 한강을 걷고 약을 먹었다.' }),
    ]);
  });

  it.each([
    [
      '지수랑 마지막으로 만난 게 언제였지?',
      '민아님, 1월 3일 일요일 일기에 “지수” 이야기가 있어요.',
    ],
    ['마지막으로 약 먹은 게 언제야?', '민아님, 1월 3일 일요일 일기에 “약” 이야기가 있어요.'],
    ['내일 일정 알려줘', '민아님, 내일 일정 1개가 있어요. 오후 2시 “치과”예요.'],
    ['다음 주 일정 알려줘', '민아님, 다음 주는 예정된 게 없어요.'],
    ['할 일 뭐 남았어?', '민아님, 남은 할 일이 없어요.'],
  ])('answers "%s"', async (question, expectedText) => {
    expect((await chat.sendMessage(question)).text).toBe(expectedText);
  });

  it.each([
    ['팀 회의', '팀회의 언제야?'],
    ['팀회의', '회의 언제야?'],
  ])('finds "%s" by "%s", whatever the spacing', async (title, question) => {
    chat.seedRecords('events', [buildEvent({ title })]);

    expect((await chat.sendMessage(question)).actionRefs).toMatchObject([{ title }]);
  });
});
