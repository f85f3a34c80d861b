import {
  addMonths,
  addYears,
  eachDayOfInterval,
  endOfMonth,
  getDaysInMonth,
  getISODay,
  parseISO,
  setDate,
  startOfMonth,
} from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import type { LocalDate } from '../../records/fields';
import {
  addLocalDays,
  type DateRange,
  formatLocalDate,
  getWeekStart,
} from '../../scheduling/local-time';

import { LAST_ORDINAL } from './date-expressions';
import type { DateExpression, DateExpressionOf, TimeExpression } from './time-expression';
import type { Tense } from './time-resolution';

interface DaySearch {
  today: LocalDate;
  /** A date that recurs, such as "Friday", is its nearest occurrence from here in `tense`. */
  fromDate: LocalDate;
  tense: Tense;
}

type MonthScopedDate = DateExpressionOf<'calendar' | 'ordinal' | 'month'>;

const SATURDAY = 6;
const SUNDAY = 7;
const NEARBY_WEEK_OFFSETS = [-1, 0, 1];
// Wide enough to reach a February 29 in years, and a fifth Friday in months.
const NEARBY_OFFSETS = [-4, -3, -2, -1, 0, 1, 2, 3, 4];

function toDayRange(date: LocalDate): DateRange {
  return { startDate: date, endDate: date };
}

function toMonthRange(month: Date): DateRange {
  return { startDate: formatLocalDate(month), endDate: formatLocalDate(endOfMonth(month)) };
}

export function getWeekdayDate(date: LocalDate, weekOffset: number, weekday: number): LocalDate {
  return addLocalDays(getWeekStart(date), weekOffset * daysInWeek + weekday - 1);
}

function getMonthStart(date: LocalDate, monthOffset: number): Date {
  return addMonths(startOfMonth(parseISO(date)), monthOffset);
}

function listMonths(date: MonthScopedDate, { today, fromDate }: DaySearch): Date[] {
  if (date.kind !== 'month' && !date.month && typeof date.monthOffset === 'number') {
    return [getMonthStart(today, date.monthOffset)];
  }
  const { month, year, yearOffset } = date;
  if (!month) return NEARBY_OFFSETS.map((offset) => getMonthStart(fromDate, offset));
  if (year) return [new Date(year, month - 1)];
  const yearOffsets = typeof yearOffset === 'number' ? [yearOffset] : NEARBY_OFFSETS;
  return yearOffsets.map((offset) => new Date(parseISO(today).getFullYear() + offset, month - 1));
}

function findInMonth(date: MonthScopedDate, month: Date): DateRange[] {
  if (date.kind === 'month') return [toMonthRange(month)];
  if (date.kind === 'calendar') {
    const isInMonth = date.day <= getDaysInMonth(month);
    return isInMonth ? [toDayRange(formatLocalDate(setDate(month, date.day)))] : [];
  }
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) }).filter(
    (day) => !date.weekday || getISODay(day) === date.weekday,
  );
  const day = days[date.ordinal === LAST_ORDINAL ? days.length - 1 : date.ordinal - 1];
  return day ? [toDayRange(formatLocalDate(day))] : [];
}

function getRelativeDate(
  { unit, offset }: DateExpressionOf<'relative'>,
  today: LocalDate,
): LocalDate {
  if (unit === 'month') return formatLocalDate(addMonths(parseISO(today), offset));
  if (unit === 'year') return formatLocalDate(addYears(parseISO(today), offset));
  return addLocalDays(today, unit === 'week' ? offset * daysInWeek : offset);
}

function getPeriodRange({ unit, offset }: DateExpressionOf<'period'>, today: LocalDate): DateRange {
  if (unit === 'month') return toMonthRange(getMonthStart(today, offset));
  if (unit === 'year') {
    const year = parseISO(today).getFullYear() + offset;
    return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
  }
  return {
    startDate: getWeekdayDate(today, offset, unit === 'weekend' ? SATURDAY : 1),
    endDate: getWeekdayDate(today, offset, SUNDAY),
  };
}

function listNearbyWeekdays(weekdays: number[], date: LocalDate): LocalDate[] {
  return NEARBY_WEEK_OFFSETS.flatMap((weekOffset) =>
    weekdays.map((weekday) => getWeekdayDate(date, weekOffset, weekday)),
  ).sort();
}

function listWeekdayDates(date: DateExpressionOf<'weekday'>, search: DaySearch): LocalDate[] {
  const { weekday, weekOffset, modifier } = date;
  const { today, fromDate } = search;
  if (typeof weekOffset === 'number') return [getWeekdayDate(today, weekOffset, weekday)];
  if (modifier === 'next') return [getWeekdayDate(today, 1, weekday)];
  if (modifier === 'last') return listNearbyWeekdays([weekday], today).filter((day) => day < today);
  const dates = listNearbyWeekdays([weekday], fromDate);
  return modifier === 'upcoming' ? dates.filter((day) => day > today) : dates;
}

/** Lists, in order, the days that `date` can mean. */
function listCandidates(date: DateExpression, search: DaySearch): DateRange[] {
  switch (date.kind) {
    case 'relative':
      return [toDayRange(getRelativeDate(date, search.today))];
    case 'weekday':
      return listWeekdayDates(date, search).map(toDayRange);
    case 'weekdays':
      return listNearbyWeekdays(date.weekdays, search.fromDate).map(toDayRange);
    case 'period': {
      // In the past tense, "this weekend" is the one that has just ended.
      const offsets = date.unit === 'weekend' && date.offset === 0 ? [-1, 0] : [date.offset];
      return offsets.map((offset) => getPeriodRange({ ...date, offset }, search.today));
    }
    default:
      return listMonths(date, search).flatMap((month) => findInMonth(date, month));
  }
}

function findNearest(date: DateExpression, search: DaySearch): DateRange | undefined {
  const candidates = listCandidates(date, search);
  if (search.tense === 'future') {
    return candidates.find(({ endDate }) => endDate >= search.fromDate) ?? candidates.at(-1);
  }
  return candidates.filter(({ startDate }) => startDate <= search.fromDate).at(-1) ?? candidates[0];
}

/** Returns the days from an expression's date to its end date, or null if there are none. */
export function findDays(expression: TimeExpression, search: DaySearch): DateRange | null {
  const days = expression.date && findNearest(expression.date, search);
  if (!days) return null;
  const shiftDays = expression.shiftDays ?? 0;
  const startDate = addLocalDays(days.startDate, shiftDays);
  if (!expression.endDate) return { startDate, endDate: addLocalDays(days.endDate, shiftDays) };

  const end = findNearest(expression.endDate, { ...search, fromDate: startDate, tense: 'future' });
  return end && end.endDate >= startDate ? { startDate, endDate: end.endDate } : null;
}
