import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { Instant, LocalDate } from '../../records/fields';
import { addLocalDays, toInstant, toLocalDate, toLocalTime } from '../../scheduling/local-time';

import { formatMinuteOfDay, parseMinuteOfDay } from './clock-time';

/** Until this time, many people still speak of the previous date as "today". */
const NIGHT_END_MIN = 4 * minutesInHour;

export interface LocalMoment {
  date: LocalDate;
  /** Wall-clock minutes from the midnight that began `date`. It may exceed one day. */
  minuteOfDay: number;
}

export function toLocalMoment(instant: Instant, timeZone: string): LocalMoment {
  return {
    date: toLocalDate(instant, timeZone),
    minuteOfDay: parseMinuteOfDay(toLocalTime(instant, timeZone)),
  };
}

export function fromLocalMoment({ date, minuteOfDay }: LocalMoment, timeZone: string): Instant {
  const localDate = addLocalDays(date, Math.floor(minuteOfDay / minutesInDay));
  return toInstant(localDate, formatMinuteOfDay(minuteOfDay), timeZone);
}

export function isAfterMidnight({ minuteOfDay }: LocalMoment): boolean {
  return minuteOfDay < NIGHT_END_MIN;
}
