import { parseIntentKinds, parseIntents } from '../../testing/parse-intents';

const TOMORROW = { kind: 'relative', unit: 'day', offset: 1 };

describe('several requests in one utterance', () => {
  it.each([
    ['Dentist Thursday at 2pm and remind me to call Mom in 30 minutes', ['Dentist', 'Call Mom']],
    ['dentist tomorrow at 2 dinner at 8', ['Dentist', 'Dinner']],
    ['I need to email Bob and I need to call Sue', ['Email Bob', 'Call Sue']],
    ['Dentist at 2pm\nGym at 6pm', ['Dentist', 'Gym']],
    ['내일 3시 회의 잡고 우유 사기 할 일에 추가해줘', ['회의', '우유 사기']],
    ['내일 2시 치과랑 5시 미용실 잡아줘', ['치과', '미용실']],
  ])('splits "%s"', (text, titles) => {
    expect(parseIntents(text)).toMatchObject(titles.map((title) => ({ title })));
  });

  it.each([
    'Remind me to buy salt and pepper at 6pm',
    'Remind me to call the gym and cancel my membership at 5pm',
    'Schedule a meeting with Tom and Jerry tomorrow at 3',
    'Add milk and eggs to my shopping list',
    '금요일까지 보고서 마무리, 우선순위 높음으로 추가해줘',
  ])('keeps "%s" whole', (text) => {
    expect(parseIntents(text)).toHaveLength(1);
  });

  it.each(['Tomorrow dentist at 2pm and dinner at 8pm', '내일 2시 치과, 6시 헬스'])(
    'carries the date of "%s" to the later clause',
    (text) => {
      expect(parseIntents(text)[1]).toMatchObject({ time: { date: TOMORROW } });
    },
  );

  it('does not carry a date to an offset', () => {
    const [, reminder] = parseIntents(
      'Dentist tomorrow at 2pm and remind me to stretch in 30 minutes',
    );

    expect(reminder).toHaveProperty('time', { offsetMin: 30 });
  });

  it.each([
    'Remind me to call Mom at 3 and take my pills at 5',
    '3시에 엄마한테 전화하고 5시에 약 먹으라고 알려줘',
  ])('applies the one command of "%s" to both clauses', (text) => {
    expect(parseIntentKinds(text)).toEqual(['createReminder', 'createReminder']);
  });

  it('does not share a command between sentences', () => {
    expect(parseIntentKinds('토요일 2시 도자기. 그리고 5시에 빨래 알려줘')).toEqual([
      'createEvent',
      'createReminder',
    ]);
  });

  it('reads a list of days that has no commas', () => {
    expect(parseIntents('swim Tuesday Thursday and Saturday at 7am')).toHaveLength(3);
  });

  it('makes one event for each listed day', () => {
    expect(parseIntents('Gym on Monday and Wednesday at 6pm')).toMatchObject([
      { title: 'Gym', time: { date: { weekday: 1 }, clock: { hour: 6 } } },
      { title: 'Gym', time: { date: { weekday: 3 }, clock: { hour: 6 } } },
    ]);
  });

  it('does not save the reason for a request as a diary entry', () => {
    expect(parseIntentKinds('My plans changed, cancel the dentist')).toEqual(['delete']);
  });
});

describe('a story with other content', () => {
  it.each([
    "Today was exhausting. I'm having lunch with Ben tomorrow at noon.",
    "today was fine we're going to the zoo on saturday at 10am. the kids are excited",
    '오늘 너무 피곤했어 내일 12시에 벤이랑 점심 먹기로 했어',
  ])('makes an entry and an event of "%s"', (text) => {
    expect(parseIntentKinds(text)).toEqual(['createDiaryEntry', 'createEvent']);
  });

  it.each([
    "Had a great day. Maybe I'll go hiking on Saturday.",
    'I was sick so I had to call them and cancel the dentist today',
    '오늘 즐거웠어 토요일에 등산 갈까 싶어',
  ])('makes only an entry of "%s"', (text) => {
    expect(parseIntentKinds(text)).toEqual(['createDiaryEntry']);
  });

  it('leaves a command out of the entry', () => {
    const [entry] = parseIntents('today was long remind me to sleep early at 10pm');

    expect(entry).toMatchObject({ polishedText: 'Today was long.' });
  });

  it("does not date the entry by the plan's date", () => {
    const [entry] = parseIntents('I had a rough day and I have the dentist on Friday at 3');

    expect(entry).toMatchObject({ kind: 'createDiaryEntry', time: null });
  });

  it('finds a request at the end of a long story', () => {
    const text = `${'I walked by the river and it was calm. '.repeat(200)}Remind me to call Jo at 5pm`;

    expect(parseIntentKinds(text)).toEqual(['createDiaryEntry', 'createReminder']);
  });
});
