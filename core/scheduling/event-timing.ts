import { subMilliseconds } from 'date-fns';

import { compareValues } from '../records/evaluate-query';
import type { EventTiming } from '../records/event';
import type { Instant } from '../records/fields';

import { type DateRange, toInterval, toLocalDate } from './local-time';

export function buildTimedTiming(start: Instant, end: Instant): EventTiming {
  return { start, end, allDay: false, startDate: null, endDate: null };
}

export function buildAllDayTiming(
  { startDate, endDate }: DateRange,
  timeZone: string,
): EventTiming {
  return { ...toInterval({ startDate, endDate }, timeZone), allDay: true, startDate, endDate };
}

/** The local days that an event touches. An event that ends at midnight does not touch the next day. */
export function getEventDateRange(event: EventTiming, timeZone: string): DateRange {
  if (event.startDate && event.endDate)
    return { startDate: event.startDate, endDate: event.endDate };
  const lastInstant =
    event.end > event.start ? subMilliseconds(event.end, 1).toISOString() : event.end;
  return {
    startDate: toLocalDate(event.start, timeZone),
    endDate: toLocalDate(lastInstant, timeZone),
  };
}

function getSortKey(event: EventTiming): string {
  return `${event.allDay ? 0 : 1} ${event.start} ${event.end}`;
}

/** Sorts one day's events: all-day events first, then by start. */
export function sortDayEvents<E extends EventTiming>(events: E[]): E[] {
  return [...events].sort((first, second) => compareValues(getSortKey(first), getSortKey(second)));
}
