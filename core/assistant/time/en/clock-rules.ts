import { buildPattern } from '../build-pattern';
import { addClockMinutes, buildClock } from '../clock-time';
import { buildDayOffset } from '../date-expressions';
import { TIME_ZONES_BY_ABBREVIATION, TIME_ZONES_BY_NAME } from '../named-time-zones';
import type { ClockTime, TimeExpression } from '../time-expression';
import type { Captures, Surroundings, TimeRule } from '../time-grammar';

import { DAY_NAME, MONTH_AND_DAY, DAY_AND_MONTH, ORDINAL_SUFFIX, STANDS_ALONE } from './patterns';
import {
  AMOUNT_UNITS,
  CORRECTION_WORDS,
  DAY_PARTS,
  MERIDIEMS,
  MOVE_VERBS,
  NUMBER_LABELS,
  STREET_TYPES,
} from './vocabulary';

const FRACTION_MINUTES: Record<string, number> = { quarter: 15, half: 30 };

const NUMERIC_CLOCK = /(\d{1,2})(?::(\d\d)(?::\d\d)?)?( oclock)?([ap]m)?( ?-?ish)?/;
const MIDNIGHT = /(?:12(?::00| oclock)? )?mid-?night/;
const CLOCK = buildPattern`(?:(${MIDNIGHT})|${NUMERIC_CLOCK})(?![\w%°]|[.,:/]\d)`;
const MINUTE_AMOUNT = /(?:a )?(quarter|half|\d{1,2})( minutes?)?/;

const COUNTED_NOUN = buildPattern`^ (?:${AMOUNT_UNITS}s?|of|(?:\w+ )?${STREET_TYPES})\b`;
const AFTER_AT =
  /(?:(?<!\b(?:look|looked|looking|aim|priced) )\bat |@ ?)(?:about |around |exactly |like )?$/;
const AFTER_DEADLINE_WORD = /\b(?:by|around|before|after|until|till|make (?:the |my )?\w+) $/;
const AFTER_SET_FOR = /\b(?:alarm|reminder|appointment|meeting|set|it|scheduled) for $/;
const AFTER_MOVE_TO = buildPattern`\b${MOVE_VERBS}\b[^.]* to $`;
const AFTER_OPENING_CORRECTION = buildPattern`^(?:${CORRECTION_WORDS}[ ,.]+){1,4}$`;
const AFTER_DAY = buildPattern`(?:${DAY_NAME}|\b${DAY_PARTS}),? $`;
const AFTER_RANGE_WORD = /\b(?:from|between) $/;
const BEFORE_RANGE_END = /^ ?(?:-|to|until|till|through|and) ?\d{1,2}(?::\d\d)?/;
const DAY_PART_LEAD = buildPattern`(?:in the|this|at|${DAY_NAME}) (?:early |late )?`;
const BEFORE_DAY_PART = buildPattern`^,? ${DAY_PART_LEAD}(?:${DAY_PARTS}|[ap]m)\b`;
const BEFORE_TONIGHT = /^,? tonight\b/;
const AFTER_LABEL = buildPattern`\b${NUMBER_LABELS} $`;

function readClock([
  midnight,
  hour = '',
  minute,
  ,
  meridiem = '',
]: Captures): TimeExpression | null {
  if (midnight) return { clock: { hour: 12, minute: 0, meridiem: 'am' }, dayPart: 'night' };
  const clock = buildClock(hour, Number(minute ?? 0), MERIDIEMS[meridiem]);
  return clock && { clock };
}

function shiftClock(expression: TimeExpression | null, minuteCount: number): TimeExpression | null {
  if (!expression?.clock || Math.abs(minuteCount) > 59) return null;
  return { ...expression, clock: addClockMinutes(expression.clock, minuteCount) };
}

/** Whether the words around a bare number make it an hour. */
function isHourPosition({ before, after }: Surroundings): boolean {
  if (AFTER_AT.test(before)) return STANDS_ALONE.test(after) || !COUNTED_NOUN.test(after);
  if (BEFORE_DAY_PART.test(after) || BEFORE_TONIGHT.test(after)) return !AFTER_LABEL.test(before);
  if (BEFORE_RANGE_END.test(after) && (AFTER_RANGE_WORD.test(before) || AFTER_DAY.test(before))) {
    return STANDS_ALONE.test(after.replace(BEFORE_RANGE_END, ''));
  }
  const leads = [
    AFTER_DEADLINE_WORD,
    AFTER_SET_FOR,
    AFTER_MOVE_TO,
    AFTER_OPENING_CORRECTION,
    AFTER_DAY,
  ];
  return STANDS_ALONE.test(after) && leads.some((lead) => lead.test(before));
}

/** "3pm", "15:30", "7 o'clock", "midnight", "at 7". */
const clockRule: TimeRule = {
  pattern: CLOCK,
  read: readClock,
  isTentative: ([midnight, , ...markers], surroundings) =>
    !midnight && !markers.some(Boolean) && !isHourPosition(surroundings),
};

/** "Twenty past 3", "a quarter after noon". */
const minutesPastRule: TimeRule = {
  pattern: buildPattern`${MINUTE_AMOUNT} (?:past|after) ${CLOCK}`,
  read: ([amount = '', , ...clock]) =>
    shiftClock(readClock(clock), FRACTION_MINUTES[amount] ?? Number(amount)),
};

const ROUND_MINUTES = [5, 10, 15, 20, 25];
const AFTER_POINT_WORD = /\b(?:at|for|by|around|it's|it is) $/;

/** "At five to eight" is 7:55, but "from 5 to 8" and "at 5 to 6pm" are ranges. */
function isMinuteCount(amount: number, { hour, meridiem }: ClockTime, before: string): boolean {
  if (!ROUND_MINUTES.includes(amount)) return false;
  if (meridiem && amount > 12) return true;
  return AFTER_POINT_WORD.test(before) && !(meridiem && hour === amount + 1);
}

/** "A quarter to 8", "ten minutes before noon". */
const minutesToRule: TimeRule = {
  pattern: buildPattern`${MINUTE_AMOUNT} (?:to|till?|before|of) ${CLOCK}`,
  read: ([amount = '', unit, ...clock], { before }) => {
    const expression = readClock(clock);
    if (!expression?.clock) return null;
    const minuteCount = FRACTION_MINUTES[amount] ?? Number(amount);
    const isExplicit = Boolean(unit) || amount in FRACTION_MINUTES;
    if (!isExplicit && !isMinuteCount(minuteCount, expression.clock, before)) return null;
    return shiftClock(expression, -minuteCount);
  },
};

/** The British "half three" is 3:30. */
const halfHourRule: TimeRule = {
  pattern: buildPattern`half ${CLOCK}`,
  read: (clock, { after }) => (STANDS_ALONE.test(after) ? shiftClock(readClock(clock), 30) : null),
};

const AFTER_CLOCK = buildPattern`(?:\d|[ap]m|oclock|${DAY_NAME}|${DAY_PARTS}),? $`;
// Looking for "time" before trying every name keeps long texts fast.
const NAME_START = /\b(?=.{2,30} time)/;
const ZONE_NAME = buildPattern`${NAME_START}(${TIME_ZONES_BY_NAME})(?: standard| daylight)? time`;

/** "4pm EST", "9am London time". */
const timeZoneRule: TimeRule = {
  pattern: buildPattern`(?:${ZONE_NAME}|(${TIME_ZONES_BY_ABBREVIATION}))\b`,
  read: ([name = '', abbreviation = ''], { before }) =>
    AFTER_CLOCK.test(before)
      ? { timeZone: TIME_ZONES_BY_NAME[name] ?? TIME_ZONES_BY_ABBREVIATION[abbreviation] }
      : null,
};

const DAY_PART = buildPattern`(?:early |late )?(${DAY_PARTS})`;
const DATE_END = buildPattern`${DAY_NAME}|${MONTH_AND_DAY}|${DAY_AND_MONTH}|\d${ORDINAL_SUFFIX}`;
const AFTER_DATE = buildPattern`(?:${DATE_END}|weekday|weekend) $`;

const DAY_PART_RULES: TimeRule[] = [
  {
    pattern: buildPattern`(?:early |late )?(?:in the|during the|at) ${DAY_PART}s?\b`,
    read: ([name = '']) => ({ dayPart: DAY_PARTS[name] }),
  },
  {
    pattern: buildPattern`(?:early |later? )?this ${DAY_PART}\b`,
    read: ([name = '']) => ({ date: buildDayOffset(0), dayPart: DAY_PARTS[name] }),
  },
  {
    pattern: /(?:later? )?(tonight|last night)\b/,
    read: ([word]) => ({ date: buildDayOffset(word === 'tonight' ? 0 : -1), dayPart: 'night' }),
  },
  {
    // "Friday night" is a time, and "movie night" is a title.
    pattern: buildPattern`(the )?${DAY_PART}s?\b`,
    read: ([, name = '']) => ({ dayPart: DAY_PARTS[name] }),
    isTentative: ([article], { before }) => !(article ? AFTER_MOVE_TO : AFTER_DATE).test(before),
  },
  {
    pattern: /(in the )?([ap])m\b/,
    read: ([, letter], { before }) =>
      before.endsWith('i ') ? null : { dayPart: letter === 'a' ? 'morning' : 'afternoon' },
    isTentative: ([preposition], { before }) => !preposition && !AFTER_DATE.test(before),
  },
];

export const EN_CLOCK_RULES = [
  clockRule,
  minutesPastRule,
  minutesToRule,
  halfHourRule,
  timeZoneRule,
  ...DAY_PART_RULES,
];
