import { buildPattern } from '../build-pattern';
import { WEEKEND_WEEKDAYS, WORKING_WEEKDAYS } from '../date-expressions';
import type { TimeExpression } from '../time-expression';
import type { Captures, TimeRule } from '../time-grammar';

import { STANDS_ALONE } from './patterns';
import { DAY_PARTS, MOVE_VERBS, UNIT_MINUTES, WEEKDAY_NAMES, WEEKDAYS } from './vocabulary';

const AFTER_MOVE_VERB = buildPattern`\b${MOVE_VERBS}\b[^.]*$`;

const COUNT = /a|\d{1,3}(?:\.\d{1,2})?/;

/** A length with no preposition: "a 30-minute call", "push it back a week". */
const bareDurationRule: TimeRule = {
  pattern: buildPattern`(${COUNT}) (${UNIT_MINUTES})s?(?: (?:and )?(\d{1,2}) minutes)?\b`,
  read: ([amount, unit = '', extraMinutes = '0']) => {
    const count = amount === 'a' ? 1 : Number(amount);
    return { durationMin: count * Number(UNIT_MINUTES[unit]) + Number(extraMinutes) };
  },
  // "Twice a day" and "a day off" are not lengths of a plan.
  isTentative: ([, unit], { before }) =>
    (unit === 'day' || unit === 'week') && !AFTER_MOVE_VERB.test(before),
};

const allDayRule: TimeRule = {
  pattern: /(?:all[ -]day(?: long)?|(?:the )?(?:whole|entire) day)\b/,
  read: () => ({ isAllDay: true }),
};

const EVERY = /(?:every|each) (?:other )?/;
const LIST_SEPARATOR = /,? (?:and )?/;
const PLURAL_ENDING = /(?<=day)s$/;

function readWeekdayList([list = '']: Captures): TimeExpression {
  const names = list.split(LIST_SEPARATOR).map((name) => name.replace(PLURAL_ENDING, ''));
  const weekdays = names.map((name) => Number(WEEKDAY_NAMES[name]));
  return { date: { kind: 'weekdays', weekdays }, isRepeating: true };
}

const REPEAT_RULES: TimeRule[] = [
  {
    pattern: buildPattern`${EVERY}(${WEEKDAY_NAMES}(?:${LIST_SEPARATOR}${WEEKDAY_NAMES}){0,6})\b`,
    read: readWeekdayList,
  },
  {
    pattern: buildPattern`(${WEEKDAYS}s(?:${LIST_SEPARATOR}${WEEKDAYS}s){0,6})\b`,
    read: readWeekdayList,
  },
  {
    pattern: buildPattern`${EVERY}week(day|end)\b|on week(day|end)s\b`,
    read: (endings) => {
      const weekdays = endings.includes('day') ? WORKING_WEEKDAYS : WEEKEND_WEEKDAYS;
      return { date: { kind: 'weekdays', weekdays }, isRepeating: true };
    },
  },
  {
    pattern: buildPattern`${EVERY}(${DAY_PARTS})\b`,
    read: ([name = '']) => ({ dayPart: DAY_PARTS[name], isRepeating: true }),
  },
  {
    pattern: buildPattern`${EVERY}(?:(\d{1,3}) )?(minute|hour)s?\b`,
    read: ([count = '1', unit = '']) => ({
      offsetMin: Number(count) * Number(UNIT_MINUTES[unit]),
      isRepeating: true,
    }),
  },
  {
    pattern: buildPattern`${EVERY}(?:\d{1,2} )?(?:day|week|month|year)s?\b`,
    read: () => ({ isRepeating: true }),
  },
  {
    // In "weekly report", the word is part of the title.
    pattern: /(?:daily|everyday|nightly|(?:bi)?weekly|monthly|yearly|annually)\b/,
    read: (_captures, { after }) => (STANDS_ALONE.test(after) ? { isRepeating: true } : null),
  },
];

export const EN_LENGTH_RULES = [bareDurationRule, allDayRule, ...REPEAT_RULES];
