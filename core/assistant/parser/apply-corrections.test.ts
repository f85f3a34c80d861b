import { parseIntents } from '../../testing/parse-intents';

describe('applyCorrections', () => {
  it.each([
    'Yoga on Friday at 2 no wait 3pm',
    'Yoga Friday at 2pm. Actually, make it 3.',
    'Yoga at 3pm tomorrow, I mean Friday',
    '금요일 2시 아니 3시에 요가',
    '내일 3시에 요가, 아니 금요일에',
  ])('keeps the corrected time of "%s"', (text) => {
    expect(parseIntents(text)).toMatchObject([
      { time: { date: { weekday: 5 }, clock: { hour: 3 } } },
    ]);
  });

  it.each([
    ['Remind me to call Mom, I mean Dad, at 6pm', 'Call Dad'],
    ['Lunch with Tom Lee, no, with Ann tomorrow at 1', 'Lunch with Ann'],
    ['내일 1시에 민수랑 아니 지수랑 점심', '지수랑 점심'],
  ])('keeps the corrected words of "%s"', (text, title) => {
    expect(parseIntents(text)).toMatchObject([{ title }]);
  });
});
