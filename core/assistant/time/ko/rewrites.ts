import { buildPattern } from '../build-pattern';
import type { Captures, TextRewrite } from '../time-grammar';

import { EARLIER, LATER, WORD_END, WORD_START } from './patterns';
import {
  DAY_PARTS,
  IRREGULAR_MONTHS,
  NATIVE_DAY_COUNTS,
  NATIVE_DIGITS,
  NATIVE_TENS,
  SINO_DIGITS,
} from './vocabulary';

const SINO_TENS = buildPattern`(?!일)${SINO_DIGITS}?십(?: ?${SINO_DIGITS})?`;
const SINO_NUMBER = buildPattern`${SINO_TENS}|${SINO_DIGITS}`;
const NATIVE_NUMBER = buildPattern`(${NATIVE_TENS})(?: ?(${NATIVE_DIGITS}))?|(${NATIVE_DIGITS})`;
// Checking the first syllable before the lookbehind keeps long texts fast.
const SINO_START = buildPattern`(?=${SINO_DIGITS}|십)${WORD_START}`;
const NATIVE_START = buildPattern`(?=${NATIVE_TENS}|${NATIVE_DIGITS})${WORD_START}`;

function replaceSinoNumber([word = '']: Captures): string {
  const [first = '', units] = word.replace(' ', '').split('십');
  if (units === undefined) return String(SINO_DIGITS[first]);
  return String((SINO_DIGITS[first] ?? 1) * 10 + (SINO_DIGITS[units] ?? 0));
}

function replaceNativeNumber([tens = '', units, loneDigit = '']: Captures): string {
  return String((NATIVE_TENS[tens] ?? 0) + (NATIVE_DIGITS[units ?? loneDigit] ?? 0));
}

const AMOUNT_TAIL = buildPattern` ?(?:${LATER}|${EARLIER}|동안|간|만 |정도|미[뤄루]|늦[춰추]|앞?당[겨기]|연기)`;
const HOUR_UNIT = buildPattern`시(?:간|반|${SINO_NUMBER} ?분|${WORD_END})`;
const NATIVE_UNIT = buildPattern`${HOUR_UNIT}|[주달]${AMOUNT_TAIL}`;
const NATIVE_AMOUNT = buildPattern`${NATIVE_START}${NATIVE_NUMBER}(?= ?${NATIVE_UNIT})`;
const CERTAIN_HOUR_START = buildPattern`${NATIVE_START}(?:(?<=${DAY_PARTS} ?)|(?!.시))`;
// "일곱시알람" and "오후한시회의" are times, and "한시적" is not.
const UNSPACED_NATIVE_HOUR = buildPattern`${CERTAIN_HOUR_START}${NATIVE_NUMBER}(?=시)`;

const SINO_UNIT = buildPattern`[월분초주년]|개월|${HOUR_UNIT}|일(?:간|${WORD_END})`;
// One-syllable numerals begin many ordinary words (오일, 구분, 이월), so they need a time context.
const LONG_SINO_AMOUNT = buildPattern`${SINO_START}(${SINO_TENS})(?= ?${SINO_UNIT})`;
const MONTH_TAIL = buildPattern` ?(?:\d|${SINO_NUMBER} ?일|첫|마지막|.째|말)|에|달|의`;
const SINO_MONTH = buildPattern`${SINO_START}(${SINO_DIGITS})(?= ?월${MONTH_TAIL})`;
const SINO_DAY = buildPattern`${SINO_START}(?<=(?:[월달]|부터) ?)(${SINO_NUMBER})(?= ?일${WORD_END})`;
const SINO_MINUTE = buildPattern`${SINO_START}(?<=\d ?시간? ?)(${SINO_NUMBER})(?= ?분)`;
const LENGTH_UNIT = buildPattern`주일|개월|(?<=[삼사육칠팔구])일에|[분초일주년]${AMOUNT_TAIL}`;
const SHORT_SINO_AMOUNT = buildPattern`${SINO_START}(?!이 일)(${SINO_DIGITS})(?= ?${LENGTH_UNIT})`;
const SINO_YEAR = buildPattern`이천 ?(${SINO_TENS})(?= ?년)`;

const ONE_DAY = buildPattern`하루(?<!오늘 하루)(?=${AMOUNT_TAIL})`;
const DAY_COUNT = buildPattern`(${NATIVE_DAY_COUNTS})(?:간|${WORD_END})`;
const IRREGULAR_MONTH = buildPattern`(?=[유시]월)${WORD_START}(?<!\d)(${IRREGULAR_MONTHS})(?!요일)`;
const SHORT_TOMORROW = buildPattern`(?<![가-힣])낼(?=까지|부터| (?:\d{1,2} ?시|${DAY_PARTS}))`;
const TWO_DIGIT_YEAR = /(?<!\d)([0-4]\d)(?=년 ?\d{1,2} ?월)/;
const SLASH_DATE =
  /(?<![\d/.])(?:(\d{4})[-./] ?(\d{1,2})[-./] ?|(\d{1,2})\/)(\d{1,2})(?![\d/]| ?[컵개쪽])일?/;

/** Turns Korean numerals and numeric dates into the forms that the parsers read. */
export const KO_REWRITES: TextRewrite[] = [
  { pattern: SINO_YEAR, replace: (captures) => `20${replaceSinoNumber(captures)}` },
  { pattern: IRREGULAR_MONTH, replace: ([name = '']) => `${IRREGULAR_MONTHS[name]}월` },
  { pattern: LONG_SINO_AMOUNT, replace: replaceSinoNumber },
  { pattern: SINO_MONTH, replace: replaceSinoNumber },
  { pattern: SINO_DAY, replace: replaceSinoNumber },
  { pattern: NATIVE_AMOUNT, replace: replaceNativeNumber },
  { pattern: UNSPACED_NATIVE_HOUR, replace: replaceNativeNumber },
  { pattern: SINO_MINUTE, replace: replaceSinoNumber },
  { pattern: SHORT_SINO_AMOUNT, replace: replaceSinoNumber },
  { pattern: TWO_DIGIT_YEAR, replace: ([year]) => `20${year}` },
  { pattern: /에이엠|(?<![a-z])a\. ?m\./, replace: () => '오전' },
  { pattern: /(?<=[\d시분반] ?)피엠|(?<![a-z])p\. ?m\./, replace: () => '오후' },
  { pattern: ONE_DAY, replace: () => '1일간' },
  { pattern: DAY_COUNT, replace: ([word = '']) => `${NATIVE_DAY_COUNTS[word]}일간` },
  { pattern: /(?<![가-힣])반 ?시간/, replace: () => '30분' },
  { pattern: /어젯밤|간밤|지난 ?밤/, replace: () => '어제 밤' },
  { pattern: SHORT_TOMORROW, replace: () => '내일' },
  {
    pattern: SLASH_DATE,
    replace: ([year, month, shortMonth, day]) =>
      year ? `${year}년 ${month}월 ${day}일` : `${shortMonth}월 ${day}일`,
  },
];
