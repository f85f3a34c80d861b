import {
  addDays,
  addMinutes,
  differenceInCalendarDays,
  lightFormat,
  parseISO,
  startOfISOWeek,
} from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

import type { Instant, LocalDate, LocalTime } from '../records/fields';

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

export function toLocalTime(instant: Instant, timeZone: string): LocalTime {
  return formatInTimeZone(instant, timeZone, 'HH:mm');
}

export function toInstant(date: LocalDate, time: LocalTime, timeZone: string): Instant {
  return fromZonedTime(`${date}T${time}`, timeZone).toISOString();
}

/** The inverse of `parseISO(date)`, for calendar arithmetic with date-fns. */
export function formatLocalDate(calendarDate: Date): LocalDate {
  return lightFormat(calendarDate, 'yyyy-MM-dd');
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Weeks start on Monday. */
export function getWeekStart(date: LocalDate): LocalDate {
  return formatLocalDate(startOfISOWeek(parseISO(date)));
}

export function addInstantMinutes(instant: Instant, minuteCount: number): Instant {
  return addMinutes(instant, minuteCount).toISOString();
}

/** The half-open interval of instants that `range` covers in `timeZone`. */
export function toInterval(range: DateRange, timeZone: string): { start: Instant; end: Instant } {
  return {
    start: toInstant(range.startDate, '00:00', timeZone),
    end: toInstant(addLocalDays(range.endDate, 1), '00:00', timeZone),
  };
}
