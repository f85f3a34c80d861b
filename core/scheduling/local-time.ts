import {
  addDays,
  addMinutes,
  addMonths,
  differenceInCalendarDays,
  differenceInCalendarMonths,
  differenceInMinutes,
  endOfMonth,
  startOfMonth,
  lightFormat,
  parseISO,
  startOfISOWeek,
} from 'date-fns';
import { fromZonedTime } from 'date-fns-tz';

import type { Instant, LocalDate, LocalTime } from '../records/fields';

import { readWallClock } from './wall-clock';

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return readWallClock(instant, timeZone).date;
}

export function toLocalTime(instant: Instant, timeZone: string): LocalTime {
  return readWallClock(instant, timeZone).time;
}

/** A time that daylight saving skips moves forward with the clocks: 02:30 becomes 03:30. */
export function toInstant(date: LocalDate, time: LocalTime, timeZone: string): Instant {
  // date-fns-tz resolves a skipped time to before the gap, where it reads as an earlier time.
  const instant = fromZonedTime(`${date}T${time}`, timeZone);
  const wallClock = readWallClock(instant.toISOString(), timeZone);
  const gapMin = differenceInMinutes(`${date}T${time}Z`, `${wallClock.date}T${wallClock.time}Z`);
  return addMinutes(instant, Math.max(gapMin, 0)).toISOString();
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

export function getWeekRange(date: LocalDate): DateRange {
  const startDate = getWeekStart(date);
  return { startDate, endDate: addLocalDays(startDate, 6) };
}

export function getMonthRange(date: LocalDate): DateRange {
  return {
    startDate: formatLocalDate(startOfMonth(parseISO(date))),
    endDate: formatLocalDate(endOfMonth(parseISO(date))),
  };
}

export function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return formatLocalDate(addMonths(parseISO(date), monthCount));
}

export function countMonthsBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return differenceInCalendarMonths(parseISO(toDate), parseISO(fromDate));
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(startDate, index));
}

/** Rounds down in `timeZone`, whose hours can start at half past the hours of UTC. */
export function getHourStart(instant: Instant, timeZone: string): Instant {
  const minute = Number(toLocalTime(instant, timeZone).slice(-2));
  return addMinutes(`${instant.slice(0, 16)}Z`, -minute).toISOString();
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
