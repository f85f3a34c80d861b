import { daysInWeek, minutesInDay, minutesInHour, secondsInMinute } from 'date-fns/constants';

import { buildPattern } from '../build-pattern';
import {
  buildRecentSpan,
  buildUpcomingSpan,
  WEEKEND_WEEKDAYS,
  WORKING_WEEKDAYS,
} from '../date-expressions';
import type { Captures, TimeRule } from '../time-grammar';

import { EARLIER, LATER, MINUTE_UNIT, WORD_END } from './patterns';
import { CALENDAR_UNITS, DAY_OFFSETS, WEEKDAYS } from './vocabulary';

const HOURS = /(\d{1,3}(?:\.\d)?) ?시간(?: ?(반)| ?(\d{1,2}) ?분)?/;
const AMOUNT = buildPattern`${HOURS}|(\d{1,3}) ?${MINUTE_UNIT}|(\d{1,3}) ?초`;
const FROM_NOW = /(?:(?:지금(?:으로)?부터|앞으로) )?/;
const ROUGHLY = /(?: ?(?:정도|쯤|만))?/;

// 분 also counts people: "손님 3분", "5분 오신대".
const AFTER_PERSON = /(?:손님|고객|어르신|님) $/;
const BEFORE_ARRIVAL = /^이? ?(?:오[시신셔실세]|모시|참석)/;

function countMinutes([hours = '0', half, extraMinutes, minutes, seconds = '0']: Captures): number {
  const hourCount = Number(hours) + (half ? 0.5 : 0);
  const minuteCount = Number(extraMinutes ?? minutes ?? 0);
  return hourCount * minutesInHour + minuteCount + Number(seconds) / secondsInMinute;
}

const MINUTE_RULES: TimeRule[] = [
  {
    pattern: buildPattern`${FROM_NOW}${AMOUNT}${ROUGHLY} ?${LATER}`,
    read: (amount) => ({ offsetMin: countMinutes(amount) }),
  },
  {
    pattern: buildPattern`${AMOUNT}${ROUGHLY} ?${EARLIER}`,
    read: (amount) => ({ offsetMin: -countMinutes(amount) }),
  },
  {
    pattern: buildPattern`${AMOUNT} ?마다`,
    read: (amount) => ({ offsetMin: countMinutes(amount), isRepeating: true }),
  },
  {
    pattern: buildPattern`${AMOUNT}${ROUGHLY}(?: ?동안|간|짜리)?`,
    read: (amount, { before, after }) =>
      AFTER_PERSON.test(before) || BEFORE_ARRIVAL.test(after)
        ? null
        : { durationMin: countMinutes(amount) },
  },
];

const CALENDAR_AMOUNT = buildPattern`(\d{1,3}) ?(${CALENDAR_UNITS})`;
const AFTER_ANCHOR_DATE = buildPattern`(?:${DAY_OFFSETS}|요일|\d일)(?:(?:로|으로)?부터|에서)? ?$`;
const UNIT_DAYS: Record<string, number> = { day: 1, week: daysInWeek };

const DAY_RULES: TimeRule[] = [
  {
    // "3일 뒤" counts from today, and "금요일 이틀 전" from the date before it.
    pattern: buildPattern`${FROM_NOW}${CALENDAR_AMOUNT}${ROUGHLY} ?(?:${LATER}|(${EARLIER}))`,
    read: ([count, name = '', earlier], { before }) => {
      const unit = CALENDAR_UNITS[name];
      if (!unit) return null;
      const offset = earlier ? -Number(count) : Number(count);
      const unitDays = UNIT_DAYS[unit];
      if (unitDays && AFTER_ANCHOR_DATE.test(before)) return { shiftDays: offset * unitDays };
      return { date: { kind: 'relative', unit, offset } };
    },
  },
  {
    pattern: buildPattern`(최근|지난|앞으로|향후) ?${CALENDAR_AMOUNT}(?:간| ?동안)?(?![에날])`,
    read: ([direction, count, name = '']) => {
      const unit = CALENDAR_UNITS[name];
      if (!unit) return null;
      const isRecent = direction === '최근' || direction === '지난';
      return isRecent
        ? buildRecentSpan(unit, Number(count))
        : buildUpcomingSpan(unit, Number(count));
    },
  },
  {
    pattern:
      /\d{1,2} ?박 ?(\d{1,2}) ?일간?(?: ?동안)?|(\d{1,3}) ?일(?:간? ?동안|간|(?= ?(?:미뤄|늦춰|당겨)))/,
    read: ([tripDays, days]) => ({ durationMin: Number(tripDays ?? days) * minutesInDay }),
  },
  {
    pattern: buildPattern`(\d{1,2}) ?주일?(?:간| ?동안|${WORD_END})(?!에|일)`,
    read: ([weeks]) => ({ durationMin: Number(weeks) * daysInWeek * minutesInDay }),
  },
  { pattern: /(?:하루 ?|온)?종일/, read: () => ({ isAllDay: true }) },
];

const WEEKDAY_LIST = buildPattern`${WEEKDAYS}(?:요일)?(?:(?:,|과|이랑|하고)? ?${WEEKDAYS}(?:요일)?){0,6}`;

// Three weekdays repeat without 매주. Two may be another word: 금일, 수금.
const WEEKLY = buildPattern`(?:매주|격주) ?|(?=${WEEKDAYS}{3})`;
const WEEKLY_ON_DAYS = buildPattern`${WEEKLY}(${WEEKDAY_LIST})(?:마다)?${WORD_END}`;

const REPEAT_RULES: TimeRule[] = [
  {
    // "매주 월수금", "화요일마다".
    pattern: buildPattern`${WEEKLY_ON_DAYS}|(${WEEKDAY_LIST})(?<=요일) ?마다`,
    read: ([prefixedList, list = '']) => {
      const syllables = [...(prefixedList ?? list).replaceAll('요일', '')];
      const weekdays = syllables.flatMap((syllable) => WEEKDAYS[syllable] ?? []);
      return { date: { kind: 'weekdays', weekdays }, isRepeating: true };
    },
  },
  {
    pattern: /(평일)(?:마다)?|주말마다/,
    read: ([workingDays]) => ({
      date: { kind: 'weekdays', weekdays: workingDays ? WORKING_WEEKDAYS : WEEKEND_WEEKDAYS },
      isRepeating: true,
    }),
  },
  {
    pattern: buildPattern`(?:매일매일|매[일주달월년]|격[일주]|(?:날|달|해|${CALENDAR_AMOUNT})마다)${WORD_END}`,
    read: () => ({ isRepeating: true }),
  },
];

export const KO_LENGTH_RULES = [...MINUTE_RULES, ...DAY_RULES, ...REPEAT_RULES];
