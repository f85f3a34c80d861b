import type { CalendarEvent, EventTiming } from '../records/event';

function isOverlapping(first: EventTiming, second: EventTiming): boolean {
  if (first.startDate && first.endDate && second.startDate && second.endDate) {
    return first.startDate <= second.endDate && second.startDate <= first.endDate;
  }
  if (first.allDay || second.allDay) return false;
  return first.start < second.end && second.start < first.end;
}

/** All-day events overlap only other all-day events, and no event overlaps itself. */
export function findOverlappingEvents(
  event: EventTiming & { id: string },
  candidates: CalendarEvent[],
): CalendarEvent[] {
  return candidates.filter(
    (candidate) => candidate.id !== event.id && isOverlapping(event, candidate),
  );
}
