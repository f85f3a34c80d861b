import { parseIntents } from '../../testing/parse-intents';

describe('extractEvent', () => {
  it.each([
    ['meeting tomorrow at 3 it ends at 5', 'Meeting'],
    ['Meeting tomorrow at 3 with Bob. It finishes at 5.', 'Meeting with Bob'],
    ['Put rehearsal on Saturday at 3 and it goes until 5', 'Rehearsal'],
    ['내일 3시 회의 잡아줘 5시에 끝나', '회의'],
    ['금요일 3시에 세미나 있어. 5시쯤 끝날 거야.', '세미나'],
    ['토요일 3시에 리허설 넣어줘 5시까지야', '리허설'],
    ['워크숍 내일 3시에 시작해서 5시에 끝나', '워크숍'],
  ])('reads the separately stated end of "%s"', (text, title) => {
    expect(parseIntents(text)).toMatchObject([
      { kind: 'createEvent', title, time: { clock: { hour: 3 }, endClock: { hour: 5 } } },
    ]);
  });

  it.each([
    ["Lunch with Ben at Luigi's tomorrow at noon", 'Lunch with Ben', "Luigi's"],
    ['Team meeting in room 4 on Friday at 10am', 'Team meeting', 'room 4'],
    ['월요일 2시 워크숍, 장소는 성수야', '워크숍', '성수'],
    ['Meet Jo on Zoom at 4pm', 'Meet Jo', 'Zoom'],
    ['내일 12시에 강남역 스타벅스에서 민수랑 커피', '민수랑 커피', '강남역 스타벅스'],
  ])('separates the location of "%s"', (text, title, location) => {
    expect(parseIntents(text)).toMatchObject([{ title, location }]);
  });

  it.each([
    ['Dentist tomorrow at 2, remind me 30 minutes before', 30],
    ['Dentist tomorrow at 2 with no reminder', 0],
    ['내일 3시 회의 잡고 한 시간 전에 알려줘', 60],
  ])('reads the reminder offset of "%s"', (text, reminderOffsetMin) => {
    expect(parseIntents(text)).toMatchObject([{ kind: 'createEvent', reminderOffsetMin }]);
  });
});

describe('extractReminder', () => {
  it.each(['Set a timer for 10 minutes', '10분 타이머'])('counts "%s" from now', (text) => {
    expect(parseIntents(text)).toMatchObject([{ isAlarm: true, time: { offsetMin: 10 } }]);
  });

  it.each([
    ['Wake me up at 6:30 tomorrow', 'Wake up'],
    ['내일 7시에 깨워줘', '기상'],
  ])('titles the wake-up request "%s"', (text, title) => {
    expect(parseIntents(text)).toMatchObject([{ isAlarm: true, title }]);
  });

  it.each([
    ['Remind me an hour before the dentist', 60],
    ['엄마 생신 이틀 전에 알려줘', 2_880],
  ])('reads the lead of "%s"', (text, leadMin) => {
    expect(parseIntents(text)).toMatchObject([{ leadMin, time: null }]);
  });

  it('refers "that morning" to the day last discussed', () => {
    expect(parseIntents('Remind me to pack that morning at 9')).toMatchObject([
      { title: 'Pack', isOnDiscussedDate: true, time: { dayPart: 'morning' } },
    ]);
  });
});

describe('extractTask', () => {
  it.each([
    ['Add finish the report as high priority, due Friday', 'Finish the report', 'high'],
    ["Add call the plumber, it's urgent", 'Call the plumber', 'high'],
    ['To-do: fix the sink, low priority', 'Fix the sink', 'low'],
    ['Add read the important papers', 'Read the important papers', null],
    ['옷장 정리 할 일에 넣어줘 급한 건 아니야', '옷장 정리', 'low'],
    ['견적서 보내야 돼 진짜 급해', '견적서 보내기', 'high'],
    ['급한 일로 은행 전화 추가해줘', '은행 전화', 'high'],
    ['냉장고 청소 우선순위 낮음으로 추가해줘', '냉장고 청소', 'low'],
  ])('separates the priority of "%s"', (text, title, priority) => {
    expect(parseIntents(text)).toMatchObject([{ kind: 'createTask', title, priority }]);
  });
});
