import type { Language } from '../../records/fields';

import { extractTimeAnswer, extractTimes } from './extract-times';

function listSpans(text: string, language: Language): string[] {
  return extractTimes(text, language).map(({ startIndex, endIndex }) =>
    text.slice(startIndex, endIndex),
  );
}

describe('extractTimes', () => {
  it.each<[Language, string, string[]]>([
    ['en', 'Review on Thursday at 2:30pm for an hour', ['on Thursday at 2:30pm for an hour']],
    ['en', '  PILATES,   THURS   2 PM!', ['THURS   2 PM']],
    ['en', 'call Ida at seven forty five p. m. please', ['at seven forty five p. m.']],
    ['en', 'Tomorrow pick up the keys by 5', ['Tomorrow', 'by 5']],
    ['en', 'yoga at 2, no wait, 3 with Ana', ['at 2, no wait, 3']],
    ['en', 'Actually, 5', ['5']],
    ['en', 'clear my evening', ['my evening']],
    ['ko', '2시 3분기 예산 회의', ['2시']],
    ['en', 'sync in room 5 10 am', ['10 am']],
    ['en', 'Quiz night Friday at 7', ['Friday at 7']],
    ['en', 'turn the boiler on tomorrow', ['tomorrow']],
    ['en', 'tea with Dr. Sun at 4pm', ['at 4pm']],
    ['ko', '8월 15일 광복절', ['8월 15일']],
    ['en', 'İİİ at noon', ['at noon']],
    ['ko', '목요일 오후 두 시 반에 한 시간 동안 회의', ['목요일 오후 두 시 반에 한 시간 동안']],
    ['ko', '금요일까지 견적서 보내기', ['금요일까지']],
    ['ko', '여섯 시 에 깨워줘', ['여섯 시 에']],
    ['ko', '내일 저녁 약속', ['내일']],
    ['ko', '8시 반찬 가게', ['8시']],
    ['ko', '3시 10분 전화하기', ['3시 10분']],
  ])('spans the whole phrase in %s "%s"', (language, text, expected) => {
    expect(listSpans(text, language)).toEqual(expected);
  });

  it.each<[Language, string]>([
    ['en', 'the parcel on the 3rd floor'],
    ['en', 'a table for 2'],
    ['en', 'meet at 12 Oak Street'],
    ['en', 'look at 3 flats'],
    ['en', 'buy 1/2 pound of cheese'],
    ['en', 'those 2 may be late'],
    ['en', 'call April and June'],
    ['en', 'we sat in the sun'],
    ['en', 'plan her 30th birthday'],
    ['en', 'write the weekly report'],
    ['en', 'buy Christmas cards'],
    ['en', 'cancel my evening class'],
    ['en', 'the Black Friday sale'],
    ['en', 'at 25:70'],
    ['en', 'snacks at 7 Eleven'],
    ['en', 'a map of the Pacific'],
    ['ko', '2호선 3번 출구'],
    ['ko', '국내일정 정리'],
    ['ko', '중요한 시험 준비'],
    ['ko', '한시적 할인'],
    ['ko', '올리브 오일 사기'],
    ['ko', '이월 상품 정리'],
    ['ko', '1일 3회 복용'],
    ['ko', '손님 3분 예약'],
    ['ko', '크리스마스 선물'],
  ])('finds no time in %s "%s"', (language, text) => {
    expect(extractTimes(text, language)).toEqual([]);
  });

  it.each<[Language, string]>([
    ['en', 'every Monday and Thursday'],
    ['en', 'on Fridays'],
    ['en', 'daily at 9pm'],
    ['en', 'every morning'],
    ['ko', '매주 월수금'],
    ['ko', '화요일마다'],
    ['ko', '화목토'],
    ['ko', '매달 25일'],
  ])('marks %s "%s" as repeating', (language, text) => {
    expect(extractTimes(text, language)).toMatchObject([{ expression: { isRepeating: true } }]);
  });

  it.each<[Language, string, number]>([
    ['en', 'for an hour and a half', 90],
    ['en', 'a 45-minute walk', 45],
    ['en', 'push it back a week', 10_080],
    ['ko', '두 시간 동안', 120],
    ['ko', '하루 미뤄줘', 1_440],
    ['ko', '2박 3일', 4_320],
  ])('reads the length in %s "%s"', (language, text, durationMin) => {
    expect(extractTimes(text, language)).toMatchObject([{ expression: { durationMin } }]);
  });

  it('drops an offset beyond the supported range', () => {
    expect(extractTimes('in 99999999 days', 'en')).toEqual([]);
  });
});

describe('extractTimeAnswer', () => {
  it.each<[Language, string, object]>([
    ['en', '3', { clock: { hour: 3, minute: 0 } }],
    ['en', 'P.M.', { dayPart: 'afternoon' }],
    ['en', 'evening', { dayPart: 'evening' }],
    ['en', 'all day', { isAllDay: true }],
    ['en', '12th', { date: { kind: 'calendar', day: 12 } }],
    ['ko', '저녁', { dayPart: 'evening' }],
    ['ko', '오전이요', { dayPart: 'morning' }],
    ['ko', '종일', { isAllDay: true }],
  ])('reads %s "%s"', (language, text, expected) => {
    expect(extractTimeAnswer(text, language)).toEqual(expected);
  });

  it('does not read the verb in "I am" as a meridiem', () => {
    expect(extractTimeAnswer('I am not sure', 'en')).toBeNull();
  });
});
