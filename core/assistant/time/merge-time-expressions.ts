import { fromMinuteOfDay, getStatedMinute, isInDayPart, readNear } from './clock-time';
import { applyDateScope } from './date-expressions';
import type { ClockTime, DateExpression, TimeExpression } from './time-expression';

type Field = keyof TimeExpression;

/** For each field, the earlier fields that a new value makes obsolete. */
const SUPERSEDED_FIELDS: Record<string, Field[]> = {
  date: ['shiftDays', 'endDate', 'offsetMin'],
  clock: ['endClock', 'offsetMin', 'isAllDay'],
  endClock: ['durationMin'],
  dayPart: ['offsetMin', 'isAllDay'],
  durationMin: ['endDate', 'endClock'],
  offsetMin: ['date', 'shiftDays', 'endDate', 'clock', 'endClock', 'dayPart', 'isAllDay'],
  isAllDay: ['clock', 'endClock', 'dayPart', 'offsetMin'],
};

/** Drops `fields`, and every field that is unset. */
function omitFields(expression: TimeExpression, fields: string[]): TimeExpression {
  const entries = Object.entries(expression);
  return Object.fromEntries(entries.filter(([field, value]) => value && !fields.includes(field)));
}

function mergeDates(earlier: DateExpression, later: DateExpression): DateExpression {
  // "March 5th, no, the 6th" stays in March.
  if (earlier.kind === 'calendar' && earlier.month && !earlier.year && later.kind === 'calendar') {
    return applyDateScope(later, { kind: 'month', month: earlier.month }) ?? later;
  }
  // "Friday", then "next week".
  const rescopedDate = later.kind === 'period' ? applyDateScope(earlier, later) : null;
  return rescopedDate ?? applyDateScope(later, earlier) ?? later;
}

/** "At 2pm, no, 3" means 3pm. */
function inheritMeridiem(clock: ClockTime, earlier: TimeExpression): ClockTime {
  const earlierMinute = earlier.clock ? getStatedMinute(earlier.clock, earlier.dayPart) : null;
  if (clock.meridiem || earlierMinute === null) return clock;
  return fromMinuteOfDay(readNear(clock, earlierMinute));
}

/** Applies a self-correction, a follow-up or a clarification answer. Values of `later` win. */
export function mergeTimeExpressions(
  earlier: TimeExpression | null | undefined,
  later: TimeExpression | null | undefined,
): TimeExpression {
  const changes = omitFields(later ?? {}, []);
  if (!earlier) return changes;

  const obsoleteFields = Object.keys(changes).flatMap((field) => SUPERSEDED_FIELDS[field] ?? []);
  if (earlier.clock && changes.dayPart && !isInDayPart(earlier.clock, changes.dayPart)) {
    obsoleteFields.push('clock', 'endClock');
  }
  const merged = { ...omitFields(earlier, obsoleteFields), ...changes };
  if (earlier.date && changes.date) merged.date = mergeDates(earlier.date, changes.date);
  if (changes.clock && !changes.dayPart && !changes.endClock?.meridiem) {
    merged.clock = inheritMeridiem(changes.clock, earlier);
  }
  return merged;
}
