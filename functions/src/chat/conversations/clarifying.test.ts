import { buildEvent } from '@core/testing/builders';

import { createKoreanChat, createOngoingChat } from '../../../../dev/testing/in-memory-chat';

const SATURDAY_8_PM = '2027-03-13T11:00:00.000Z';

describe('a question about a time', () => {
  it('offers the readings and saves nothing', async () => {
    const reply = await createOngoingChat().sendMessage('Tennis Saturday at 8');

    expect(reply).toMatchObject({
      text: 'Should I set “Tennis” for 8 AM or 8 PM?',
      clarification: { options: ['8 AM', '8 PM', 'Cancel'] },
      actionRefs: [],
    });
  });

  it.each([
    '8 PM',
    '8 p.m.',
    'pm',
    'in the evening',
    'the later one',
    'the second one',
    "let's do eight pm",
    'make it 8pm',
  ])('takes the answer "%s"', async (answer) => {
    const chat = createOngoingChat();
    await chat.sendMessage('Tennis Saturday at 8');

    await chat.sendMessage(answer);

    expect(chat.listRecords('events')).toMatchObject([{ title: 'Tennis', start: SATURDAY_8_PM }]);
  });

  it.each(['오후 8시', '오후', '저녁이요', '두 번째', '저녁 여덟 시로 해줘', '오후 8시요'])(
    'takes the Korean answer "%s"',
    async (answer) => {
      const chat = createKoreanChat();
      await chat.sendMessage('토요일 8시에 테니스');

      await chat.sendMessage(answer);

      expect(chat.listRecords('events')).toMatchObject([{ title: '테니스', start: SATURDAY_8_PM }]);
    },
  );

  it('takes "morning" as an answer and not as a greeting', async () => {
    const chat = createOngoingChat();
    await chat.sendMessage('Tennis Saturday at 8');

    await chat.sendMessage('morning');

    expect(chat.listRecords('events')).toMatchObject([{ start: '2027-03-12T23:00:00.000Z' }]);
  });

  it('collects a title, a day and a time over several answers', async () => {
    const chat = createOngoingChat();

    for (const text of ['Remind me', 'water the plants', 'tomorrow', '3'])
      await chat.sendMessage(text);

    expect(chat.listRecords('reminders')).toMatchObject([
      { text: 'Water the plants', fireAt: '2027-03-11T06:00:00.000Z' },
    ]);
  });

  it('takes a title and a time in one answer', async () => {
    const chat = createOngoingChat();
    await chat.sendMessage('Remind me');

    const reply = await chat.sendMessage('to call Dad at 6pm');

    expect(reply.actionRefs).toMatchObject([{ type: 'reminder', title: 'Call Dad' }]);
  });

  it('saves the clear request at once and asks about the others in turn', async () => {
    const chat = createOngoingChat();

    for (const text of [
      'Tennis Saturday at 8, yoga Sunday at 7 and dentist Friday at 2pm',
      '8 PM',
      '7 AM',
    ])
      await chat.sendMessage(text);

    expect(chat.listRecords('events').map(({ title }) => title)).toEqual([
      'Dentist',
      'Tennis',
      'Yoga',
    ]);
  });

  it('keeps the meaning of "tomorrow" when the answer comes after midnight', async () => {
    const chat = createOngoingChat();
    chat.now = '2027-03-12T14:55:00.000Z';
    await chat.sendMessage('Tennis tomorrow at 8');
    chat.now = '2027-03-12T15:05:00.000Z';

    await chat.sendMessage('8 PM');

    expect(chat.listRecords('events')).toMatchObject([{ start: SATURDAY_8_PM }]);
  });

  it('counts an offset from the answer', async () => {
    const chat = createOngoingChat();
    await chat.sendMessage('Remind me to renew the permit');
    chat.now = '2027-03-10T01:20:00.000Z';

    await chat.sendMessage('in 10 minutes');

    expect(chat.listRecords('reminders')).toMatchObject([{ fireAt: '2027-03-10T01:30:00.000Z' }]);
  });
});

describe('dropping a question', () => {
  it.each([
    'Cancel',
    'never mind',
    'no thanks',
    '됐어',
    'What do I have tomorrow?',
    'Good evening',
  ])('is dropped by "%s"', async (text) => {
    const chat = createOngoingChat();
    await chat.sendMessage('Tennis Saturday at 8');

    await chat.sendMessage(text);
    await chat.sendMessage('8 PM');

    expect(chat.listRecords('events')).toEqual([]);
  });

  it('does not read "that’s all" as every offered record', async () => {
    const chat = createOngoingChat();
    chat.seedRecords('events', [buildEvent({ id: 'first' }), buildEvent({ id: 'second' })]);
    await chat.sendMessage('Cancel the dentist');

    await chat.sendMessage('Thanks, that’s all');

    expect(chat.listRecords('events')).toHaveLength(2);
  });

  it('treats a new request with a time as unrelated', async () => {
    const chat = createOngoingChat();
    await chat.sendMessage('Tennis Saturday at 8');

    await chat.sendMessage('Lunch Friday at 1pm');

    expect(chat.listRecords('events')).toMatchObject([{ title: 'Lunch' }]);
  });

  it('asks for the whole request after 30 minutes', async () => {
    const chat = createOngoingChat();
    await chat.sendMessage('Tennis Saturday at 8');
    chat.now = '2027-03-10T01:31:00.000Z';

    const reply = await chat.sendMessage('8 PM');

    expect(reply).toMatchObject({
      text: expect.stringContaining('the whole request again'),
      actionRefs: [],
    });
  });

  it('does not take a late Cancel as a deletion', async () => {
    const chat = createOngoingChat();
    chat.seedRecords('events', [buildEvent()]);
    await chat.sendMessage('Reschedule the dentist');
    chat.now = '2027-03-10T02:00:00.000Z';

    await chat.sendMessage('Cancel');

    expect(chat.listRecords('events')).toHaveLength(1);
  });
});

describe('a question about which record', () => {
  const EVENTS = [
    buildEvent({ id: 'team', title: 'Team meeting' }),
    buildEvent({
      id: 'budget',
      title: 'Budget meeting',
      start: '2027-03-12T01:00:00.000Z',
      end: '2027-03-12T02:00:00.000Z',
    }),
  ];

  it('offers each match', async () => {
    const chat = createOngoingChat();
    chat.seedRecords('events', EVENTS);

    const reply = await chat.sendMessage('Cancel the meeting');

    expect(reply.clarification?.options).toEqual([
      'Team meeting · Tomorrow · 2 PM',
      'Budget meeting · Fri, Mar 12 · 10 AM',
      'Cancel',
    ]);
  });

  it.each([
    ['Budget meeting · Fri, Mar 12 · 10 AM', ['team']],
    ['the budget one', ['team']],
    ['the one on Friday', ['team']],
    ['the 2pm one', ['budget']],
    ['the first', ['budget']],
    ['both', []],
  ])('takes the answer "%s"', async (answer, expectedIds) => {
    const chat = createOngoingChat();
    chat.seedRecords('events', EVENTS);
    await chat.sendMessage('Cancel the meeting');

    await chat.sendMessage(answer);

    expect(chat.listRecords('events').map(({ id }) => id)).toEqual(expectedIds);
  });

  it('tells identical records apart by number', async () => {
    const chat = createOngoingChat();
    chat.seedRecords('events', [buildEvent({ id: 'first' }), buildEvent({ id: 'second' })]);
    await chat.sendMessage('Cancel the dentist');

    await chat.sendMessage('2. Dentist · Tomorrow · 2 PM');

    expect(chat.listRecords('events')).toMatchObject([{ id: 'first' }]);
  });
});
