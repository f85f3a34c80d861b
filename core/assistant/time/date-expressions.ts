import type { LocalDate } from '../../records/fields';

import type { DateExpression, DateExpressionOf, TimeExpression } from './time-expression';

export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND_WEEKDAYS = [6, 7];
export const LAST_ORDINAL = -1;

export function buildDayOffset(offset: number): DateExpression {
  return { kind: 'relative', unit: 'day', offset };
}

export function buildWeekday(
  weekday: number,
  modifier?: DateExpressionOf<'weekday'>['modifier'],
): DateExpression {
  return modifier ? { kind: 'weekday', weekday, modifier } : { kind: 'weekday', weekday };
}

export function buildMonth(month: number, yearDigits?: string): DateExpression {
  return yearDigits ? { kind: 'month', month, year: Number(yearDigits) } : { kind: 'month', month };
}

export function buildCalendarDate(date: LocalDate): DateExpression {
  const [year, month, day] = date.split('-');
  return { kind: 'calendar', year: Number(year), month: Number(month), day: Number(day) };
}

function getWeekOffset(scope: DateExpression): number | null {
  if (scope.kind === 'weekday') return scope.weekOffset ?? null;
  if (scope.kind !== 'period' && scope.kind !== 'relative') return null;
  return scope.unit === 'week' || scope.unit === 'weekend' ? scope.offset : null;
}

/**
 * Places `date` in the week, month or year that `scope` names: "Friday" in "next week", "the 20th"
 * in "next month". Returns null if `date` already has a scope or `scope` offers none.
 */
export function applyDateScope(date: DateExpression, scope: DateExpression): DateExpression | null {
  if (date.kind === 'weekday') {
    const weekOffset = getWeekOffset(scope);
    if (weekOffset === null || getWeekOffset(date) !== null) return null;
    return { kind: 'weekday', weekday: date.weekday, weekOffset };
  }
  if (date.kind !== 'calendar' && date.kind !== 'ordinal' && date.kind !== 'month') return null;
  if (scope.kind === 'period' && scope.unit === 'year') {
    return date.month && !date.year ? { ...date, yearOffset: scope.offset } : null;
  }
  if (date.kind === 'month' || date.month || typeof date.monthOffset === 'number') return null;
  if (scope.kind === 'period') {
    return scope.unit === 'month' ? { ...date, monthOffset: scope.offset } : null;
  }
  return scope.kind === 'month' ? { ...scope, ...date, month: scope.month } : null;
}

type CalendarUnit = DateExpressionOf<'relative'>['unit'];

/** "The past two weeks". */
export function buildRecentSpan(unit: CalendarUnit, count: number): TimeExpression {
  return { date: { kind: 'relative', unit, offset: -count }, endDate: buildDayOffset(0) };
}

/** "The next three days". */
export function buildUpcomingSpan(unit: CalendarUnit, count: number): TimeExpression {
  return { date: buildDayOffset(0), endDate: { kind: 'relative', unit, offset: count } };
}
