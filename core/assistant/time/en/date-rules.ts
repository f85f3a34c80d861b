import { daysInWeek } from 'date-fns/constants';

import { buildPattern } from '../build-pattern';
import {
  buildDayOffset,
  buildMonth,
  buildRecentSpan,
  buildUpcomingSpan,
  buildWeekday,
  LAST_ORDINAL,
} from '../date-expressions';
import type { TimeRule } from '../time-grammar';

import { DAY_NAME, MONTH_AND_DAY, ORDINAL_SUFFIX, STANDS_ALONE } from './patterns';
import {
  CALENDAR_UNITS,
  DAY_OFFSETS,
  DAY_PARTS,
  HOLIDAYS,
  MONTHS,
  PERIOD_OFFSETS,
  PERIOD_UNITS,
  WEEKDAY_HOMONYMS,
  WEEKDAY_MODIFIERS,
  WEEKDAY_NAMES,
} from './vocabulary';

const FRIDAY = 5;

const AFTER_DATE_PREPOSITION = /\b(?:on|by|due|until|till|before|every) $/;
const BEFORE_TIME_OF_DAY = buildPattern`^\.?,? (?:(?:at |from )?\d|${DAY_PARTS}\b)`;
const OF_MONTH = buildPattern`(?:of|in) (?:${MONTHS}|(?:\w+ ){1,2}month)\b`;

const namedDayRule: TimeRule = {
  pattern: buildPattern`(?:later |earlier |early )?(${DAY_OFFSETS})\b`,
  read: ([name = '']) => ({ date: buildDayOffset(Number(DAY_OFFSETS[name])) }),
};

const AFTER_HONORIFIC = /\b(?:mrs?|ms|dr|prof|professor)\.? $/;
const AFTER_SUBJECT = /\b(?:i|we|he|she|they|and|the|with) $/;

const weekdayRule: TimeRule = {
  pattern: buildPattern`(this )?(?:(${WEEKDAY_MODIFIERS}) )?(${WEEKDAY_NAMES})\b`,
  read: ([, word = '', name = '']) => ({
    date: buildWeekday(Number(WEEKDAY_NAMES[name]), WEEKDAY_MODIFIERS[word]),
  }),
  isTentative: ([determiner, modifier, name = ''], { before, after }) => {
    if (AFTER_HONORIFIC.test(before)) return true;
    if (determiner || modifier || !WEEKDAY_HOMONYMS.includes(name)) return false;
    if (AFTER_SUBJECT.test(before)) return true;
    return !AFTER_DATE_PREPOSITION.test(before) && !BEFORE_TIME_OF_DAY.test(after);
  },
};

const weekdayAfterNextRule: TimeRule = {
  pattern: buildPattern`(${WEEKDAY_NAMES}) after next\b`,
  read: ([name = '']) => ({
    date: buildWeekday(Number(WEEKDAY_NAMES[name]), 'upcoming'),
    shiftDays: daysInWeek,
  }),
};

const BEFORE_MONTH = buildPattern`^ ${OF_MONTH}`;
const AFTER_WEEKDAY = buildPattern`\b${WEEKDAY_NAMES},? $`;
const AFTER_MONTH_PERIOD = /\bmonth,? (?:on )?$/;
const BEFORE_DAY_RANGE_END = buildPattern`^-\d{1,2}${ORDINAL_SUFFIX}`;

/** "On the 15th", but not "on the 3rd floor". */
const dayOfMonthRule: TimeRule = {
  pattern: buildPattern`(the )?(\d{1,2})(${ORDINAL_SUFFIX})?\b(?![:/.]\d)`,
  read: ([article, day, suffix], { before, after }) => {
    const expression = { date: { kind: 'calendar', day: Number(day) } } as const;
    if (BEFORE_MONTH.test(after)) return expression;
    const tails = [STANDS_ALONE, BEFORE_TIME_OF_DAY, BEFORE_DAY_RANGE_END];
    if (!tails.some((tail) => tail.test(after))) return null;
    const hasLead = AFTER_DATE_PREPOSITION.test(before) || AFTER_WEEKDAY.test(before);
    const isBareDay = before.endsWith('on ') && after.startsWith(' at ');
    return suffix || (article && hasLead) || isBareDay ? expression : null;
  },
  isTentative: ([article], { before, after }) => {
    const leads = [AFTER_DATE_PREPOSITION, AFTER_WEEKDAY, AFTER_MONTH_PERIOD];
    return !article && !BEFORE_MONTH.test(after) && !leads.some((lead) => lead.test(before));
  },
};

const BEFORE_LATER_MONTH = buildPattern`^(?: \d\S*(?: to \S+)?)? (?:${OF_MONTH}|next month)`;

/** "The first Friday of July", "the last day of the month". */
const ordinalDayRule: TimeRule = {
  pattern: buildPattern`(?:the )?(?:(\d)${ORDINAL_SUFFIX}|last) (?:(${WEEKDAY_NAMES})|day)\b`,
  read: ([position, name = ''], { after }) => {
    if (!BEFORE_LATER_MONTH.test(after)) return null;
    const ordinal = position ? Number(position) : LAST_ORDINAL;
    return { date: { kind: 'ordinal', ordinal, weekday: WEEKDAY_NAMES[name] } };
  },
};

const DATE_START = buildPattern`(?:this |next )?${DAY_NAME}|${MONTH_AND_DAY}|the \d|${HOLIDAYS}`;

/** The first words of "the day after tomorrow" or "two weeks from Friday". */
const dateShiftRule: TimeRule = {
  pattern: buildPattern`(?:(\d{1,3}) |a |the )?(day|week)s? (from|after|before)(?= ${DATE_START})`,
  read: ([count = '1', unit, direction], { before }) => {
    // "For 3 days from Monday" is a duration.
    if (/\b(?:for|all|every|next|this) $/.test(before) && direction === 'from') return null;
    const dayCount = Number(count) * (unit === 'week' ? daysInWeek : 1);
    return { shiftDays: direction === 'before' ? -dayCount : dayCount };
  },
};

const SPAN_DIRECTION = /(?:in )?(?:the )?(past|last|next)/;

const MONTH_LEAD = /(?:(in|of|during|this|last|next) )?/;

const NOT_BEFORE_DAY = buildPattern`(?!,? \d\d?(?:${ORDINAL_SUFFIX}|\b))`;

const PERIOD_RULES: TimeRule[] = [
  {
    pattern: buildPattern`(?:the rest of |later |the )?(${PERIOD_OFFSETS}) (${PERIOD_UNITS})\b`,
    read: ([word = '', name = '']) => {
      const unit = PERIOD_UNITS[name];
      const offset =
        unit === 'weekend' && word.endsWith('coming') ? 0 : Number(PERIOD_OFFSETS[word]);
      return unit ? { date: { kind: 'period', unit, offset } } : null;
    },
  },
  {
    pattern: buildPattern`(?:the )?(${PERIOD_UNITS}) (after next|before last)\b`,
    read: ([name = '', direction]) => {
      const unit = PERIOD_UNITS[name];
      return unit
        ? { date: { kind: 'period', unit, offset: direction === 'after next' ? 2 : -2 } }
        : null;
    },
  },
  {
    pattern: buildPattern`the (?:(weekend)|rest of the (${PERIOD_UNITS}))\b`,
    read: ([weekend, name = '']) => {
      const unit = PERIOD_UNITS[weekend ?? name];
      return unit ? { date: { kind: 'period', unit, offset: 0 } } : null;
    },
  },
  {
    // "The past 7 days", "the next two weeks".
    pattern: buildPattern`${SPAN_DIRECTION} (?:(\d{1,3}|few) )?(${CALENDAR_UNITS})s?\b`,
    read: ([direction, amount, name = '']) => {
      const unit = CALENDAR_UNITS[name];
      if (!unit || (!amount && direction !== 'past')) return null;
      const count = amount === 'few' ? 3 : Number(amount ?? 1);
      return direction === 'next' ? buildUpcomingSpan(unit, count) : buildRecentSpan(unit, count);
    },
  },
  {
    pattern: buildPattern`${MONTH_LEAD}(${MONTHS})(?: (\d{4}))?\b${NOT_BEFORE_DAY}`,
    read: ([, name = '', year]) => ({ date: buildMonth(Number(MONTHS[name]), year) }),
    // April, May and June are also names.
    isTentative: ([lead, , year]) => !lead && !year,
  },
];

const PERIOD_EDGE = /(?:the )?(end|start|beginning) of/;

const PERIOD_END_RULES: TimeRule[] = [
  { pattern: /(?:the )?end of (?:the )?day\b|eod\b/, read: () => ({ date: buildDayOffset(0) }) },
  {
    pattern: /(?:the )?end of (?:the |this |(next) )?week\b/,
    read: ([next]) => ({ date: { kind: 'weekday', weekday: FRIDAY, weekOffset: next ? 1 : null } }),
  },
  {
    pattern: buildPattern`${PERIOD_EDGE} (?:(?:the |this |(next) )?month|(${MONTHS}))\b`,
    read: ([edge, next, name = '']) => {
      const ordinal = edge === 'end' ? LAST_ORDINAL : 1;
      return {
        date: { kind: 'ordinal', ordinal, month: MONTHS[name], monthOffset: next ? 1 : null },
      };
    },
  },
  {
    pattern: /(?:the )?end of (?:the |this )?year\b/,
    read: () => ({ date: { kind: 'calendar', month: 12, day: 31 } }),
  },
];

const AFTER_DATE_SHIFT = /\b(?:day|week)s? (?:after|from) $/;

/** "On Christmas Eve" is a date, and "Christmas party" is a title. */
const holidayRule: TimeRule = {
  pattern: buildPattern`(${HOLIDAYS})\b`,
  read: ([name = '']) => {
    const holiday = HOLIDAYS[name];
    return holiday ? { date: { kind: 'calendar', ...holiday } } : null;
  },
  isTentative: (_captures, { before, after }) => {
    const hasLead = AFTER_DATE_PREPOSITION.test(before) || AFTER_DATE_SHIFT.test(before);
    return !(hasLead && STANDS_ALONE.test(after)) && !BEFORE_TIME_OF_DAY.test(after);
  },
};

export const EN_DATE_RULES = [
  namedDayRule,
  ordinalDayRule,
  weekdayRule,
  weekdayAfterNextRule,
  dayOfMonthRule,
  dateShiftRule,
  holidayRule,
  ...PERIOD_RULES,
  ...PERIOD_END_RULES,
];
