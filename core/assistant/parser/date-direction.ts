import type { TimeExpression } from '../time/time-expression';

/** `open` is a date that could lie either way, such as "Friday". */
type DateDirection = 'past' | 'today' | 'future' | 'open';

const MODIFIER_OFFSETS = { last: -1, next: 1, upcoming: 1 };

function getOffset(date: NonNullable<TimeExpression['date']>): number {
  if ('offset' in date) return date.offset;
  if (date.kind === 'weekday')
    return date.modifier ? MODIFIER_OFFSETS[date.modifier] : (date.weekOffset ?? 0);
  if (date.kind === 'weekdays') return 0;
  return date.yearOffset ?? (date.kind === 'month' ? 0 : (date.monthOffset ?? 0));
}

/** Where the words alone put the date of `time`, or null when it has no date. */
export function getDateDirection(time: TimeExpression | null): DateDirection | null {
  if (!time?.date) return null;
  const offset = getOffset(time.date);
  if (offset !== 0) return offset < 0 ? 'past' : 'future';
  return time.date.kind === 'relative' ? 'today' : 'open';
}
