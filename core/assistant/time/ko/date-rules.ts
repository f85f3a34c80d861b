import { buildPattern } from '../build-pattern';
import { buildDayOffset, buildMonth, buildWeekday, LAST_ORDINAL } from '../date-expressions';
import type { TimeRule } from '../time-grammar';

import { AFTER_DATE, WORD_END } from './patterns';
import {
  DAY_OFFSETS,
  DAY_PARTS,
  HOLIDAYS,
  NAMED_PERIODS,
  ORDINALS,
  PERIOD_OFFSETS,
  PERIOD_UNITS,
  WEEKDAY_MODIFIERS,
  WEEKDAYS,
} from './vocabulary';

const namedDayRule: TimeRule = {
  pattern: buildPattern`(${DAY_OFFSETS})(?!날|서야|야 |배움)`,
  read: ([name = '']) => ({ date: buildDayOffset(Number(DAY_OFFSETS[name])) }),
};

const weekdayRule: TimeRule = {
  pattern: buildPattern`(?:(${WEEKDAY_MODIFIERS}) ?)?(${WEEKDAYS})(?:요일|욜)`,
  read: ([word = '', name = '']) => ({
    date: buildWeekday(Number(WEEKDAYS[name]), WEEKDAY_MODIFIERS[word]),
  }),
};

const AFTER_WEEK_OR_DAY = /(?:주|\d일) ?$/;

/** "다음 주 금 3시", "3월 12일(금)". */
const shortWeekdayRule: TimeRule = {
  pattern: buildPattern`\((${WEEKDAYS})\)|(${WEEKDAYS})(?= \d| ${DAY_PARTS}|까지)`,
  read: ([enclosedName, name = ''], { before }) =>
    AFTER_WEEK_OR_DAY.test(before)
      ? { date: buildWeekday(Number(WEEKDAYS[enclosedName ?? name])) }
      : null,
};

/** "15일에", but not the counts "3일째", "3일 만에" or "1일 2회". */
const dayOfMonthRule: TimeRule = {
  pattern: buildPattern`(?:오는 )?(\d{1,2}) ?일${WORD_END}(?! ?(?:만에|연속|남|정도|내내|\d ?[회번]))`,
  read: ([day]) => ({ date: { kind: 'calendar', day: Number(day) } }),
};

const POSITION = buildPattern`(${ORDINALS}|\d) ?(?:번 ?)?째|(첫)|마지막`;
const AFTER_MONTH = /[월달]의? ?$/;

const ORDINAL_RULES: TimeRule[] = [
  {
    // "첫 번째 금요일", "셋째 주 화요일", "10월 마지막 날".
    pattern: buildPattern`${POSITION} ?(?:(?:주 ?)?(${WEEKDAYS})요일|날)`,
    read: ([word, first, name = ''], { before }) => {
      if (!name && !AFTER_MONTH.test(before)) return null;
      const position = word ?? first;
      const ordinal = position ? (ORDINALS[position] ?? Number(position)) : LAST_ORDINAL;
      return { date: { kind: 'ordinal', ordinal, weekday: WEEKDAYS[name] } };
    },
  },
  {
    pattern: buildPattern`(월말|말일|말)${WORD_END}`,
    read: ([word], { before }) =>
      word !== '말' || AFTER_MONTH.test(before)
        ? { date: { kind: 'ordinal', ordinal: LAST_ORDINAL } }
        : null,
  },
];

const PERIOD_RULES: TimeRule[] = [
  {
    pattern: buildPattern`(${PERIOD_OFFSETS}) ?(${PERIOD_UNITS})(?:${WORD_END}|(?=일정|말))`,
    read: ([word = '', name = '']) => {
      const unit = PERIOD_UNITS[name];
      const offset = unit === 'weekend' && word === '오는' ? 0 : Number(PERIOD_OFFSETS[word]);
      return unit ? { date: { kind: 'period', unit, offset } } : null;
    },
  },
  {
    pattern: buildPattern`(${NAMED_PERIODS})${WORD_END}`,
    read: ([name = '']) => {
      const period = NAMED_PERIODS[name];
      return period ? { date: { kind: 'period', ...period } } : null;
    },
  },
  {
    pattern: buildPattern`(?:(\d{4}) ?년 ?)?(\d{1,2}) ?월달?(?:${WORD_END}|(?=말|첫|마지막))`,
    read: ([year, month]) => ({ date: buildMonth(Number(month), year) }),
  },
];

const BEFORE_DATE_MARKER = buildPattern`^(?:$|에|까지|부터| ?날| 전날| 때| ${DAY_PARTS}| \d{1,2}시)`;

/** "크리스마스에" is a date, and "크리스마스 선물" and "5월 5일 어린이날" are titles. */
const holidayRule: TimeRule = {
  pattern: buildPattern`(${HOLIDAYS})`,
  read: ([name = '']) => {
    const holiday = HOLIDAYS[name];
    return holiday ? { date: { kind: 'calendar', ...holiday } } : null;
  },
  isTentative: (_captures, { before, after }) =>
    AFTER_DATE.test(before) ? !after.startsWith('에') : !BEFORE_DATE_MARKER.test(after),
};

/** "금요일 전날", "15일 다음 날". */
const adjacentDayRule: TimeRule = {
  pattern: /(전|다음) ?날/,
  read: ([direction], { before }) => {
    if (!AFTER_DATE.test(before)) return null;
    return { shiftDays: direction === '전' ? -1 : 1 };
  },
};

export const KO_DATE_RULES = [
  namedDayRule,
  weekdayRule,
  shortWeekdayRule,
  dayOfMonthRule,
  holidayRule,
  adjacentDayRule,
  ...ORDINAL_RULES,
  ...PERIOD_RULES,
];
