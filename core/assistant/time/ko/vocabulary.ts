import type { ClockTime, DateExpressionOf, DayPart } from '../time-expression';
import { numberWords, splitWords } from '../word-lists';

export const SINO_DIGITS = numberWords('일, 이, 삼, 사, 오, 육, 칠, 팔, 구');
export const NATIVE_DIGITS = numberWords('한, 두, 세, 네, 다섯, 여섯, 일곱, 여덟, 아홉');
export const NATIVE_TENS: Record<string, number> = { 열: 10, 스물: 20, 스무: 20 };
export const NATIVE_DAY_COUNTS: Record<string, number> = {
  ...numberWords('이틀, 사흘, 나흘, 닷새, 엿새', 2),
  열흘: 10,
  보름: 15,
};
export const IRREGULAR_MONTHS: Record<string, number> = { 유월: 6, 시월: 10 };
export const ORDINALS: Record<string, number> = {
  ...numberWords('첫, 둘, 셋, 넷, 다섯'),
  ...numberWords('두, 세, 네', 2),
};

export const WEEKDAYS = numberWords('월, 화, 수, 목, 금, 토, 일');

export const WEEKDAY_MODIFIERS: Record<string, DateExpressionOf<'weekday'>['modifier']> = {
  다음: 'next',
  담: 'next',
  지난: 'last',
  저번: 'last',
  이번: null,
  오는: 'upcoming',
  다가오는: 'upcoming',
  돌아오는: 'upcoming',
};

export const DAY_OFFSETS: Record<string, number> = {
  그끄제: -3,
  엊그제: -2,
  그저께: -2,
  그제: -2,
  어저께: -1,
  어제: -1,
  오늘: 0,
  금일: 0,
  내일: 1,
  명일: 1,
  모레: 2,
  내일모레: 2,
  '내일 모레': 2,
  낼모레: 2,
  글피: 3,
};
export const PERIOD_OFFSETS: Record<string, number> = {
  지지난: -2,
  저저번: -2,
  지난: -1,
  저번: -1,
  이번: 0,
  요번: 0,
  다음: 1,
  담: 1,
  오는: 1,
  다다음: 2,
};
export const PERIOD_UNITS: Record<string, DateExpressionOf<'period'>['unit']> = {
  주: 'week',
  주말: 'weekend',
  '주 주말': 'weekend',
  달: 'month',
  해: 'year',
};
export const NAMED_PERIODS: Record<string, Omit<DateExpressionOf<'period'>, 'kind'>> = {
  주말: { unit: 'weekend', offset: 0 },
  차주: { unit: 'week', offset: 1 },
  이달: { unit: 'month', offset: 0 },
  내달: { unit: 'month', offset: 1 },
  재작년: { unit: 'year', offset: -2 },
  작년: { unit: 'year', offset: -1 },
  올해: { unit: 'year', offset: 0 },
  금년: { unit: 'year', offset: 0 },
  내년: { unit: 'year', offset: 1 },
  내후년: { unit: 'year', offset: 2 },
};
export const CALENDAR_UNITS: Record<string, DateExpressionOf<'relative'>['unit']> = {
  일: 'day',
  일간: 'day',
  주: 'week',
  주일: 'week',
  달: 'month',
  개월: 'month',
  년: 'year',
};

export const MERIDIEMS: Record<string, ClockTime['meridiem']> = {
  오전: 'am',
  오후: 'pm',
  am: 'am',
  pm: 'pm',
};
export const DAY_PARTS: Record<string, DayPart> = {
  새벽: 'dawn',
  아침: 'morning',
  오전: 'morning',
  점심: 'midday',
  낮: 'midday',
  한낮: 'midday',
  정오: 'midday',
  자정: 'night',
  오후: 'afternoon',
  저녁: 'evening',
  밤: 'night',
  밤중: 'night',
  한밤: 'night',
  한밤중: 'night',
  야간: 'night',
  심야: 'night',
};
/** Parts of the day that are not also a meal or another noun (밤 is a chestnut too). */
export const UNAMBIGUOUS_DAY_PARTS = ['새벽', '오전', '오후'];
/** After 아침, 점심 or 저녁, these make the word a meal. */
export const MEAL_WORDS = splitWords(
  '식사, 약속, 먹, 밥, 메뉴, 준비, 예약, 모임, 회식, 도시락, 같이',
);

export const HOLIDAYS: Record<string, { month: number; day: number }> = {
  신정: { month: 1, day: 1 },
  '새해 첫날': { month: 1, day: 1 },
  발렌타인데이: { month: 2, day: 14 },
  삼일절: { month: 3, day: 1 },
  화이트데이: { month: 3, day: 14 },
  어린이날: { month: 5, day: 5 },
  어버이날: { month: 5, day: 8 },
  현충일: { month: 6, day: 6 },
  제헌절: { month: 7, day: 17 },
  광복절: { month: 8, day: 15 },
  개천절: { month: 10, day: 3 },
  한글날: { month: 10, day: 9 },
  크리스마스이브: { month: 12, day: 24 },
  '크리스마스 이브': { month: 12, day: 24 },
  크리스마스: { month: 12, day: 25 },
  성탄절: { month: 12, day: 25 },
};

/** Particles that belong to the time phrase before them. */
export const PARTICLES =
  splitWords(`에, 엔, 에서, 에다, 부터, 까지, 까진, 으로, 로, 쯤, 즈음, 경, 께,
  은, 는, 도, 의, 날`);
/** First syllables of the copula, and of other endings that may follow a time word directly. */
export const ENDINGS =
  splitWords(`이, 입, 인, 임, 야, 요, 예, 였, 가, 을, 를, 만, 마다, 나, 랑, 와, 과,
  면, 라, 죠, 다, 말고, 아니, 전, 후, 뒤, 동안, 정도, 안에, 내, 중, 때, 사이`);
export const CORRECTION_WORDS =
  splitWords(`아니, 아니다, 아니고, 아니야, 아니요, 아니라, 아니지, 아냐,
  말고, 아, 참, 잠깐, 잠깐만, 미안, 그냥`);
