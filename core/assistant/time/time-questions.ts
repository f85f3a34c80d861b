import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { LocalDate } from '../../records/fields';
import { addLocalDays } from '../../scheduling/local-time';

import { formatMinuteOfDay, fromMinuteOfDay } from './clock-time';
import { buildCalendarDate } from './date-expressions';
import { getWeekdayDate } from './find-days';
import { isAfterMidnight, type LocalMoment } from './local-moment';
import type { DayPart, TimeExpression } from './time-expression';
import type { TimeAmbiguity, TimeOption } from './time-resolution';

const LIKELY_HOURS = [9, 12, 15, 19];
const LIKELY_HOURS_BY_DAY_PART: Record<DayPart, number[]> = {
  dawn: [4, 5, 6],
  morning: [8, 9, 10],
  midday: [11, 12, 13],
  afternoon: [14, 15, 16],
  evening: [18, 19, 20],
  night: [20, 21, 22],
};

export function askForDate(
  reason: TimeAmbiguity['reason'],
  expression: TimeExpression,
  dates: LocalDate[],
): TimeAmbiguity {
  const options = dates.map((date) => ({
    date: addLocalDays(date, expression.shiftDays ?? 0),
    time: null,
    isAllDay: false,
    expression: { ...expression, date: buildCalendarDate(date) },
  }));
  return { status: 'ambiguous', reason, options };
}

/** Asks about "tomorrow" just after midnight, and "next Friday" while this week's is ahead. */
export function findDateAmbiguity(
  expression: TimeExpression,
  now: LocalMoment,
): TimeAmbiguity | null {
  const { date } = expression;
  if (
    date?.kind === 'relative' &&
    date.unit === 'day' &&
    date.offset === 1 &&
    isAfterMidnight(now)
  ) {
    return askForDate('afterMidnight', expression, [now.date, addLocalDays(now.date, 1)]);
  }
  if (date?.kind !== 'weekday' || date.modifier !== 'next' || date.weekOffset) return null;
  const thisWeekDate = getWeekdayDate(now.date, 0, date.weekday);
  const nextWeekDate = getWeekdayDate(now.date, 1, date.weekday);
  if (thisWeekDate <= now.date) return null;
  return askForDate('nextWeekday', expression, [thisWeekDate, nextWeekDate]);
}

export function buildClockOption(expression: TimeExpression, minuteOfDay: number): TimeOption {
  return {
    date: null,
    time: formatMinuteOfDay(minuteOfDay),
    isAllDay: false,
    expression: { ...expression, clock: fromMinuteOfDay(minuteOfDay), dayPart: null },
  };
}

/** `minuteOfDay` counts from the midnight that began `today`. */
function buildDatedOption(
  expression: TimeExpression,
  today: LocalDate,
  minuteOfDay: number,
): TimeOption {
  const date = addLocalDays(today, Math.floor(minuteOfDay / minutesInDay));
  const datedExpression = { ...expression, date: buildCalendarDate(date), shiftDays: null };
  return { ...buildClockOption(datedExpression, minuteOfDay), date };
}

export function buildAllDayOption(expression: TimeExpression): TimeOption {
  const allDayExpression = { ...expression, dayPart: null, isAllDay: true };
  return { date: null, time: null, isAllDay: true, expression: allDayExpression };
}

/** Lists likely times that are still ahead on `date`. With no date, each is its next occurrence. */
export function listLikelyTimes(
  expression: TimeExpression,
  { date, dayPart, now }: { date: LocalDate | null; dayPart: DayPart | null; now: LocalMoment },
): TimeOption[] {
  const hours = dayPart ? LIKELY_HOURS_BY_DAY_PART[dayPart] : LIKELY_HOURS;
  const minutes = hours.map((hour) => hour * minutesInHour);
  if (date === null) {
    return minutes
      .map((minute) => (minute > now.minuteOfDay ? minute : minute + minutesInDay))
      .sort((first, second) => first - second)
      .map((minute) => buildDatedOption(expression, now.date, minute));
  }
  const upcomingMinutes = minutes.filter((minute) => date !== now.date || minute > now.minuteOfDay);
  if (upcomingMinutes.length > 0) {
    return upcomingMinutes.map((minute) => buildClockOption(expression, minute));
  }
  const nextHour = Math.floor(now.minuteOfDay / minutesInHour) + 1;
  return [buildDatedOption(expression, now.date, nextHour * minutesInHour)];
}
