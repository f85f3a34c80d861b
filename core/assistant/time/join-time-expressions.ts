import { applyDayPart } from './clock-time';
import { applyDateScope } from './date-expressions';
import type { DateExpression, TimeExpression } from './time-expression';

const SINGLE_VALUE_FIELDS = ['clock', 'dayPart', 'durationMin', 'shiftDays', 'endDate'] as const;

/** In "Monday the 27th" or "tomorrow, Thursday", the less exact date only repeats the other. */
function isRestatedBy(date: DateExpression, other: DateExpression): boolean {
  if (date.kind === 'relative') return date.unit === 'day' && other.kind === 'weekday';
  // "12월 25일 크리스마스에".
  if (date.kind === 'calendar' && other.kind === 'calendar') {
    return date.month === other.month && date.day === other.day;
  }
  const isWeek = other.kind === 'period' && other.unit === 'week';
  return (
    date.kind === 'calendar' && (isWeek || other.kind === 'weekday' || other.kind === 'relative')
  );
}

function joinDates(first: DateExpression, second: DateExpression): DateExpression | null {
  if (isRestatedBy(first, second)) return first;
  if (isRestatedBy(second, first)) return second;
  if (first.kind === second.kind) return null;
  return applyDateScope(first, second) ?? applyDateScope(second, first);
}

/** Joins two parts of one time, such as a date and a clock. Returns null if they conflict. */
export function joinParts(first: TimeExpression, second: TimeExpression): TimeExpression | null {
  if (first.offsetMin || second.offsetMin) return null;
  const hasConflict = SINGLE_VALUE_FIELDS.some(
    (field) => first[field] && second[field] && first[field] !== second[field],
  );
  if (hasConflict) return null;
  if (!first.date || !second.date) return { ...first, ...second };
  const date = joinDates(first.date, second.date);
  return date && { ...first, ...second, date };
}

/**
 * Joins the two ends of a range. With `allowsTrailingDate`, a date that only the end has applies to
 * both, as in "1pm to 2pm tomorrow". Returns null if the ends are not of one kind.
 */
export function joinRange(
  start: TimeExpression,
  end: TimeExpression,
  allowsTrailingDate: boolean,
): TimeExpression | null {
  if (start.endClock || start.endDate || end.endClock || end.endDate) return null;
  if (!start.clock) {
    return start.date && end.date && !end.clock ? { ...start, endDate: end.date } : null;
  }
  const { date, clock, dayPart, ...sharedFields } = end;
  if (!clock) return null;

  const range = { ...sharedFields, ...start, endClock: applyDayPart(clock, dayPart) };
  if (!date) return range;
  // "Monday 1pm to 3pm next week".
  const scopedDate = start.date && date.kind !== 'weekday' && applyDateScope(start.date, date);
  if (scopedDate) return { ...range, date: scopedDate };
  return allowsTrailingDate && !start.date ? { ...range, date } : { ...range, endDate: date };
}
