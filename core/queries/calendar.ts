import type { Instant } from '../records/fields';
import type { RecordQuery } from '../records/record-query';
import type { Agenda } from '../scheduling/agenda';
import { addInstantMinutes, type DateRange, toInterval } from '../scheduling/local-time';

const MAX_RANGE_RECORD_COUNT = 1_000;

/** UTC-12 to UTC+14: how far an all-day event's instants can lie from its dates in another zone. */
const MAX_ZONE_DIFFERENCE_MIN = 26 * 60;

/** Matches a superset of the events that touch `range`; narrow it with `getEventDateRange`. */
export function buildEventsInRangeQuery(range: DateRange, timeZone: string): RecordQuery<'events'> {
  const { start, end } = toInterval(range, timeZone);
  return {
    collection: 'events',
    filters: [
      { field: 'end', operator: '>=', value: addInstantMinutes(start, -MAX_ZONE_DIFFERENCE_MIN) },
      { field: 'start', operator: '<', value: addInstantMinutes(end, MAX_ZONE_DIFFERENCE_MIN) },
    ],
    // With `end` first, Firestore scans the index entries of future events, not the whole history.
    orderBy: [
      { field: 'end', direction: 'asc' },
      { field: 'start', direction: 'asc' },
    ],
    limit: MAX_RANGE_RECORD_COUNT,
  };
}

export function buildUpcomingEventsQuery(from: Instant, limit: number): RecordQuery<'events'> {
  return {
    collection: 'events',
    filters: [{ field: 'start', operator: '>=', value: from }],
    orderBy: [{ field: 'start', direction: 'asc' }],
    limit,
  };
}

/** Newest first. */
export function buildDiaryEntriesInRangeQuery(range: DateRange): RecordQuery<'diaryEntries'> {
  return {
    collection: 'diaryEntries',
    filters: [
      { field: 'date', operator: '>=', value: range.startDate },
      { field: 'date', operator: '<=', value: range.endDate },
    ],
    orderBy: [
      { field: 'date', direction: 'desc' },
      { field: 'createdAt', direction: 'desc' },
    ],
    limit: MAX_RANGE_RECORD_COUNT,
  };
}

/** Open and done tasks alike. */
export function buildTasksDueInRangeQuery(range: DateRange): RecordQuery<'tasks'> {
  return {
    collection: 'tasks',
    filters: [
      { field: 'dueDate', operator: '>=', value: range.startDate },
      { field: 'dueDate', operator: '<=', value: range.endDate },
    ],
    orderBy: [{ field: 'dueDate', direction: 'asc' }],
    limit: MAX_RANGE_RECORD_COUNT,
  };
}

/** Reminders of every status, `cancelled` included. */
export function buildRemindersInRangeQuery(
  range: DateRange,
  timeZone: string,
): RecordQuery<'reminders'> {
  const { start, end } = toInterval(range, timeZone);
  return {
    collection: 'reminders',
    filters: [
      { field: 'fireAt', operator: '>=', value: start },
      { field: 'fireAt', operator: '<', value: end },
    ],
    orderBy: [{ field: 'fireAt', direction: 'asc' }],
    limit: MAX_RANGE_RECORD_COUNT,
  };
}

type AgendaQueries = { [C in keyof Agenda]: RecordQuery<C> };

export function buildAgendaQueries(range: DateRange, timeZone: string): AgendaQueries {
  return {
    events: buildEventsInRangeQuery(range, timeZone),
    diaryEntries: buildDiaryEntriesInRangeQuery(range),
    tasks: buildTasksDueInRangeQuery(range),
    reminders: buildRemindersInRangeQuery(range, timeZone),
  };
}
