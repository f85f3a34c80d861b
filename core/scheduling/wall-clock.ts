import type { Instant, LocalDate, LocalTime } from '../records/fields';

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

// Hermes splits only numeric en-US parts reliably, and constructing a formatter is slow.
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Whether this JavaScript engine has rules for `timeZone`. */
export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/**
 * The date and time that `instant` has in `timeZone`. date-fns-tz's `formatInTimeZone` passes
 * through the device's zone, so it is wrong for an hour that the device's daylight saving skips.
 */
export function readWallClock(
  instant: Instant,
  timeZone: string,
): { date: LocalDate; time: LocalTime } {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  // With `hour12: false`, some engines report midnight as 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}
