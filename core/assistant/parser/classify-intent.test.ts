import { parseIntentKinds } from '../../testing/parse-intents';

describe('classifyIntent', () => {
  it.each([
    'Dentist Thursday at 2pm',
    'Can you schedule a call with the bank tomorrow at 10am?',
    "We're having dinner with the Parks on Saturday at 6",
    'Pick up the kids at 3pm',
    'Pottery on Saturday',
    'Watch the final at 7pm',
    'Prune the roses tomorrow at 4pm',
    'Music lesson Tuesday at 4pm',
    'Open house Saturday at 2pm',
    'I have an important meeting on Friday',
    '목요일오후두시 치과',
    '내일 3시에 회의 있어',
    '토요일 2시에 친구 만나기로 했어',
    '토요일 2시에 피아노 레슨 추가해 줄 수 있어?',
  ])('reads "%s" as an event', (text) => {
    expect(parseIntentKinds(text)).toEqual(['createEvent']);
  });

  it.each([
    'Remind me to renew the permit',
    "Don't let me forget the school run at 2:45",
    'Remind me to turn off the lights at 11pm',
    'Call Dad in an hour',
    'Alarm 7am',
    '두 시간 반 뒤에 빨래 알려 줘',
    '내일 9시에 구독 취소하라고 알려줘',
    '7시 알람 맞춰줘',
    '모레 저녁에 택배 알려줘',
  ])('reads "%s" as a reminder', (text) => {
    expect(parseIntentKinds(text)).toEqual(['createReminder']);
  });

  it.each([
    'Buy milk',
    'I have to submit the report by Friday at 5pm',
    'The essay is due Monday',
    'Add a task: set the alarm system',
    'Put renew insurance on my to-do list',
    '우유 사야 돼',
    '월요일까지 도서관 책 반납',
    '오래된 파일 삭제 할 일에 추가',
  ])('reads "%s" as a task', (text) => {
    expect(parseIntentKinds(text)).toEqual(['createTask']);
  });

  it.each([
    'Had lunch with Ben at noon',
    'Yesterday we cancelled the picnic and watched a film instead',
    'I forgot to set my alarm and was late for work',
    'I need to lose weight. I went for a walk and ate a salad.',
    'I listened to music and relaxed',
    "I'm so happy today",
    'Glad I went outside',
    'Brunch with my cousins was lovely',
    'I cycle to the office most days because it clears my head',
    '어제 3시에 면접 봤다',
    '오늘 엄마가 약 먹으라고 말해줬어',
    '아파서 일정 취소하고 하루 종일 쉬었어',
    '오늘 날씨가 좋아서 산책했어',
    '오늘따라 외롭다',
    '오늘 완전 피곤',
  ])('reads "%s" as a diary entry', (text) => {
    expect(parseIntentKinds(text)).toEqual(['createDiaryEntry']);
  });

  it.each([
    'Do I have a dentist appointment on Thursday at 2pm?',
    'Remind me what I have on Friday',
    "how's Friday looking",
    'my reminders',
    "I'd love to hear my plans for Sunday",
    'appointments tomorrow at 2',
    'lunch with Ben tomorrow where is it',
    '금요일 4시 면접 장소',
    '달력에 회식 넣었어',
    '내일 일정 알려줘',
    '목요일 2시에 치과 예약 있어?',
    '오늘 두 시 회의 장소 알려줘',
    '내일 회의 있어',
    '금요일 4시에 시간 있어',
  ])('reads "%s" as a question', (text) => {
    expect(parseIntentKinds(text)).toEqual(['query']);
  });

  it.each([
    'Take the retro off my calendar',
    'The landlord call is off',
    "Don't wake me up tomorrow",
    'I need to cancel the dentist',
    '그거 필요 없어',
    '아침 알람 꺼 줄래',
  ])('reads "%s" as a deletion', (text) => {
    expect(parseIntentKinds(text)).toEqual(['delete']);
  });

  it.each([
    'Turn off the kitchen lights',
    'Book a taxi for 5pm',
    'Add this song to my workout playlist',
    'What should I cook for dinner',
    "I don't have a meeting tomorrow at 3",
    "Don't schedule anything on Friday",
    'I love this band',
    "Don't book anything tomorrow at 4",
    'No class tomorrow at 6pm',
    'I lost my bank card',
    '내일 날씨 알려줘',
    '내일 여섯 시에 택시 잡아줘',
    '냉장고에 우유 넣어줘',
    '금요일에 일정 잡지 마',
    '새 메일 왔어',
    '비 오는 날엔 운전 조심해야 해',
  ])('leaves "%s" out of scope', (text) => {
    expect(parseIntentKinds(text)).toEqual([]);
  });

  it.each([
    'great bakeries downtown',
    'videos i watched yesterday',
    'were vikings tall',
    'share the clip i just saw',
    '요즘 재미있는 소설',
    '어제 반가웠다고 문자',
  ])('makes no diary entry of "%s", which is not a statement', (text) => {
    expect(parseIntentKinds(text)).toEqual([]);
  });

  it.each([
    'Defrost the windscreen at 7am',
    'Set the sauna to 80 at 6pm',
    '저녁 6시에 온수 맞춰줘',
  ])('makes no plan of the unfamiliar order "%s"', (text) => {
    expect(parseIntentKinds(text)).toEqual([]);
  });
});
