import type { EventTiming } from '../records/event';
import type { Instant } from '../records/fields';
import type { RecordQuery } from '../records/record-query';
import { buildKeywordTokens } from '../records/search-tokens';
import { getEventDateRange } from '../scheduling/event-timing';
import { type DateRange, toInterval } from '../scheduling/local-time';

import { buildEventsInRangeQuery } from './calendar';
import { buildDoneTasksQuery } from './tasks';

const MAX_COMPLETED_TASK_COUNT = 1_000;
/** Firestore's limit for `array-contains-any`. */
const MAX_DISJUNCTION_COUNT = 30;
const MESSAGE_PAGE_SIZE = 200;

/** Latest first. */
export function buildPastEventsQuery(before: Instant, limit: number): RecordQuery<'events'> {
  return {
    collection: 'events',
    filters: [{ field: 'start', operator: '<', value: before }],
    orderBy: [{ field: 'start', direction: 'desc' }],
    limit,
  };
}

/** Latest first. */
export function buildPastRemindersQuery(before: Instant, limit: number): RecordQuery<'reminders'> {
  return {
    collection: 'reminders',
    filters: [{ field: 'fireAt', operator: '<', value: before }],
    orderBy: [{ field: 'fireAt', direction: 'desc' }],
    limit,
  };
}

export function buildTasksCompletedInRangeQuery(
  range: DateRange,
  timeZone: string,
): RecordQuery<'tasks'> {
  const { start, end } = toInterval(range, timeZone);
  const query = buildDoneTasksQuery(MAX_COMPLETED_TASK_COUNT);
  return {
    ...query,
    filters: [
      ...query.filters,
      { field: 'completedAt', operator: '>=', value: start },
      { field: 'completedAt', operator: '<', value: end },
    ],
  };
}

/** Matches a superset of the events that overlap `event`; narrow it with `findOverlappingEvents`. */
export function buildOverlapCandidatesQuery(
  event: EventTiming,
  timeZone: string,
): RecordQuery<'events'> {
  const query = buildEventsInRangeQuery(getEventDateRange(event, timeZone), timeZone);
  if (event.allDay) return query;
  return {
    ...query,
    filters: [
      { field: 'end', operator: '>', value: event.start },
      { field: 'start', operator: '<', value: event.end },
    ],
  };
}

/** Narrows `query` to the records that have any of the word's search tokens. */
export function addTokenFilter(query: RecordQuery, word: string): RecordQuery {
  const tokens = buildKeywordTokens(word).slice(0, MAX_DISJUNCTION_COUNT);
  return {
    ...query,
    filters: [
      { field: 'searchTokens', operator: 'array-contains-any', value: tokens },
      ...query.filters,
    ],
  };
}

/** One page of the messages that may hold the entry's words. */
export function buildDiaryMessagesQuery(diaryEntryId: string): RecordQuery<'messages'> {
  return {
    collection: 'messages',
    filters: [{ field: 'diaryEntryIds', operator: 'array-contains', value: diaryEntryId }],
    orderBy: [],
    limit: MESSAGE_PAGE_SIZE,
  };
}
