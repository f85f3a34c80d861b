import { parseIntents } from '../../testing/parse-intents';

describe('extractTitle', () => {
  it.each([
    ['uh, schedule, um, a haircut for tomorrow at 4pm please', 'Haircut'],
    ["Put Sam's recital on my calendar for Friday 6pm", "Sam's recital"],
    ["Dad's birthday is on April 9th", "Dad's birthday"],
    ['Add an event called Book club on Friday at 7pm', 'Book club'],
    ['Remind me that I have to call the bank at 3', 'Call the bank'],
    ['Add "call the landlord" to my tasks', 'Call the landlord'],
    ['내일 오후 두 시에 팀 미팅 일정을 등록해 주세요', '팀 미팅'],
    ['어 그러니까 내일 3시 치과', '치과'],
    ['아빠 생신은 4월 9일이야', '아빠 생신'],
    ['일정 추가해줘 내일 세시 치과', '치과'],
  ])('removes the command and the time from "%s"', (text, title) => {
    expect(parseIntents(text)).toMatchObject([{ title }]);
  });

  it.each([
    ['Add a task: collect the parcel on the 3rd floor', 'Collect the parcel on the 3rd floor'],
    ['Remind me to add eggs to the shopping list at 5pm', 'Add eggs to the shopping list'],
    ['Remind me at 4 about the 5pm call', 'The 5pm call'],
    ['Add a task: watch 60 Minutes', 'Watch 60 Minutes'],
    ['iPhone repair tomorrow at 3pm', 'iPhone repair'],
    ['2호선 정기권 충전 할 일에 추가해 줘', '2호선 정기권 충전'],
    ['내일 오후 3시에 일정 조율 회의', '일정 조율 회의'],
  ])('keeps the words of the subject in "%s"', (text, title) => {
    expect(parseIntents(text)).toMatchObject([{ title }]);
  });

  it.each([
    ['2분 뒤에 약 먹으라고 알려줘', '약 먹기'],
    ['내일 9시에 월세 내는 거 알려줘', '월세 내기'],
    ['우유를 사야 해', '우유 사기'],
    ['금요일까지 보고서 써야 돼', '보고서 쓰기'],
    ['내일 저녁 7시에 영화 보기로 했어', '영화 보기'],
  ])('turns the verb of "%s" into a noun', (text, title) => {
    expect(parseIntents(text)).toMatchObject([{ title }]);
  });

  it.each(['Remind me at noon', 'Schedule something tomorrow at 3', '할 일 추가해줘'])(
    'leaves the title of "%s" empty',
    (text) => {
      expect(parseIntents(text)).toMatchObject([{ title: '' }]);
    },
  );
});
