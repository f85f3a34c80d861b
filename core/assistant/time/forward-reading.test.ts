import type { Language } from '../../records/fields';

import { getForwardReading } from './forward-reading';

// Wednesday, March 10, 10:00 in Seoul.
const CONTEXT = { now: '2027-03-10T01:00:00.000Z', timeZone: 'Asia/Seoul' };

function formatReading(text: string, language: Language): string {
  return Object.values(getForwardReading(text, language, CONTEXT) ?? {})
    .filter(Boolean)
    .join(' ');
}

describe('getForwardReading in English', () => {
  it.each([
    ['at half past two', '2027-03-10 14:30'],
    ['at quarter to five', '2027-03-10 16:45'],
    ['at five to eight tonight', '2027-03-10 19:55'],
    ['half three', '2027-03-10 15:30'],
    ['ten oh five p. m.', '2027-03-10 22:05'],
    ['at four-fifteen', '2027-03-10 16:15'],
    ['615 p.m.', '2027-03-10 18:15'],
    ['at 3.30', '2027-03-10 15:30'],
    ['at 1745', '2027-03-10 17:45'],
    ['15h30', '2027-03-10 15:30'],
    ['around 5ish', '2027-03-10 17:00'],
    ['at 9am', '2027-03-11 09:00'],
    ['tonight at 1', '2027-03-11 01:00'],
    ['Friday at midnight', '2027-03-13 00:00'],
    ['Monday, not Tuesday, at 4pm', '2027-03-15 16:00'],
    ['wake me in an hour and a half', '2027-03-10 11:30'],
    ['in 5 no 20 minutes', '2027-03-10 10:20'],
  ])('reads the clock time "%s"', (text, expected) => {
    expect(formatReading(text, 'en')).toBe(expected);
  });

  it.each([
    ['the day after tomorrow', '2027-03-12'],
    ['a week from Friday', '2027-03-19'],
    ['Tuesday of next week', '2027-03-16'],
    ['Friday in two weeks', '2027-03-26'],
    ['this coming Wednesday', '2027-03-17'],
    ['on the twenty second', '2027-03-22'],
    ['on the 2nd', '2027-04-02'],
    ['the 12th of next month', '2027-04-12'],
    ['January the ninth', '2028-01-09'],
    ['February 29', '2028-02-29'],
    ['June third twenty twenty nine', '2029-06-03'],
    ['the last Monday of May', '2027-05-31'],
    ['by the end of the month', '2027-03-31'],
    ['4/5', '2027-04-05'],
    ['on Christmas Eve', '2027-12-24'],
  ])('reads the date "%s"', (text, expected) => {
    expect(formatReading(text, 'en')).toBe(expected);
  });

  it.each([
    ['at 3 March 15', '2027-03-15 15:00'],
    ['March 15 11 in the morning', '2027-03-15 11:00'],
    ['april six ten a. m.', '2027-04-06 10:00'],
    ['sixth april ten thirty a. m.', '2027-04-06 10:30'],
    ['at 4pm in Busan on the 20th', '2027-03-20 16:00'],
  ])('tells the day from the hour in "%s"', (text, expected) => {
    expect(formatReading(text, 'en')).toBe(expected);
  });

  it.each([
    ['in twenty five mins', '2027-03-10 10:25'],
    ['in a quarter of an hour', '2027-03-10 10:15'],
    ['in 2 and a 1/2 hours', '2027-03-10 12:30'],
    ['remind me in 15 to stir', '2027-03-10 10:15'],
    ['in 1h30', '2027-03-10 11:30'],
    ['a couple of hours from now', '2027-03-10 12:00'],
    ['in 10 minutes, no, 20', '2027-03-10 10:20'],
    ['in three days at 4pm', '2027-03-13 16:00'],
    ['in a month', '2027-04-10'],
  ])('reads the offset "%s"', (text, expected) => {
    expect(formatReading(text, 'en')).toBe(expected);
  });

  it.each([
    ['from 11 to 1pm', '2027-03-10 11:00 13:00'],
    ['at 5 to 6pm', '2027-03-10 17:00 18:00'],
    ['from 9 to 5 tomorrow', '2027-03-11 09:00 17:00'],
    ['Fri 10-11am', '2027-03-12 10:00 11:00'],
    ['between six and seven in the evening', '2027-03-10 18:00 19:00'],
    ['for half an hour starting at 4pm', '2027-03-10 16:00 16:30'],
    ['Monday 1pm to 3pm next week', '2027-03-15 13:00 15:00'],
  ])('reads the range "%s"', (text, expected) => {
    expect(formatReading(text, 'en')).toBe(expected);
  });
});

describe('getForwardReading in Korean', () => {
  it.each([
    ['오후네시이십오분', '2027-03-10 16:25'],
    ['밤 열 한 시 반', '2027-03-10 23:30'],
    ['십오시 삼십 분', '2027-03-10 15:30'],
    ['오후 3시 10분 전', '2027-03-10 14:50'],
    ['낮 두시', '2027-03-10 14:00'],
    ['오후 3:15', '2027-03-10 15:15'],
    ['내일 정오', '2027-03-11 12:00'],
    ['오늘 자정', '2027-03-11 00:00'],
    ['오늘 밤 1시', '2027-03-11 01:00'],
    ['오후 2시, 아니 3시에', '2027-03-10 15:00'],
  ])('reads the clock time "%s"', (text, expected) => {
    expect(formatReading(text, 'ko')).toBe(expected);
  });

  it.each([
    ['글피', '2027-03-13'],
    ['다다음주 월요일', '2027-03-22'],
    ['다음 주 금요일 아니 토요일', '2027-03-20'],
    ['다음달 십오일에', '2027-04-15'],
    ['십일월 십일', '2027-11-10'],
    ['십일월 십일일', '2027-11-11'],
    ['유월 육일', '2027-06-06'],
    ['이천이십구년 일월 일일', '2029-01-01'],
    ['내년 5월 5일', '2028-05-05'],
    ['4월 둘째 주 화요일', '2027-04-13'],
    ['이번 달 말까지', '2027-03-31'],
    ['금요일 전날', '2027-03-11'],
    ['3/15', '2027-03-15'],
  ])('reads the date "%s"', (text, expected) => {
    expect(formatReading(text, 'ko')).toBe(expected);
  });

  it.each([
    ['오 분 있다가', '2027-03-10 10:05'],
    ['한시간반 뒤', '2027-03-10 11:30'],
    ['10분 아니 20분 뒤에', '2027-03-10 10:20'],
    ['사흘 뒤 오후 3시', '2027-03-13 15:00'],
    ['일주일 후', '2027-03-17'],
    ['내일로부터 이틀 후', '2027-03-13'],
    ['두 달 뒤', '2027-05-10'],
  ])('reads the offset "%s"', (text, expected) => {
    expect(formatReading(text, 'ko')).toBe(expected);
  });

  it.each([
    ['오후 3~4시', '2027-03-10 15:00 16:00'],
    ['오후 2시와 4시 사이', '2027-03-10 14:00 16:00'],
    ['내일 9시부터 6시까지', '2027-03-11 09:00 18:00'],
    ['밤 10시부터 내일 새벽 2시까지', '2027-03-10 22:00 02:00'],
    ['4시부터 두 시간', '2027-03-10 16:00 18:00'],
  ])('reads the range "%s"', (text, expected) => {
    expect(formatReading(text, 'ko')).toBe(expected);
  });
});

describe('getForwardReading with a named time zone', () => {
  it.each<[Language, string, string]>([
    ['en', 'Friday at 4 PM EST', '2027-03-13 06:00'],
    ['en', 'March 19 at 4 PM EST', '2027-03-20 05:00'],
    ['en', 'at 9pm Pacific time', '2027-03-10 14:00'],
    ['en', 'tomorrow 9 to 10am London time', '2027-03-11 18:00 19:00'],
    ['ko', '금요일 뉴욕 시간으로 오후 4시', '2027-03-13 06:00'],
  ])('converts %s "%s" to local time', (language, text, expected) => {
    expect(formatReading(text, language)).toBe(expected);
  });
});
