import {
  addTokenFilter,
  buildOverlapCandidatesQuery,
  buildPastEventsQuery,
  buildPastRemindersQuery,
  buildTasksCompletedInRangeQuery,
} from '../../queries/assistant';
import {
  buildDiaryEntriesInRangeQuery,
  buildEventsInRangeQuery,
  buildRemindersInRangeQuery,
  buildTasksDueInRangeQuery,
  buildUpcomingEventsQuery,
} from '../../queries/calendar';
import { buildScheduledRemindersQuery } from '../../queries/reminders';
import { buildDoneTasksQuery, buildOpenTasksQuery } from '../../queries/tasks';
import type { RecordQuery } from '../../records/record-query';
import { splitWords } from '../../records/search-tokens';
import type { DateRange } from '../../scheduling/local-time';
import type { Intent, RecordType } from '../intent';

import { buildQuerySearch } from './answer-query';
import { buildAnchorSearch, buildTargetSearch } from './find-targets';
import type { Outcome } from './outcome';
import { getScheduledEvent } from './plan-actions';
import { getToday, type PlanContext } from './plan-context';
import type { RecordSearch } from './record-search';
import { findRecords, getLinkedRef, type RecordRef, toRecordRef } from './typed-record';

const NEAREST_RECORD_COUNT = 20;
const MAX_QUERIED_WORD_COUNT = 3;
const EARLIEST_DATE = '0001-01-01';

type QueriesByType = Record<RecordType, RecordQuery[]>;

function buildRangeQueries(
  range: DateRange,
  { includesOpenTasks }: RecordSearch,
  timeZone: string,
): QueriesByType {
  return {
    event: [buildEventsInRangeQuery(range, timeZone)],
    reminder: [buildRemindersInRangeQuery(range, timeZone)],
    task: includesOpenTasks
      ? [buildOpenTasksQuery()]
      : [buildTasksDueInRangeQuery(range), buildTasksCompletedInRangeQuery(range, timeZone)],
    diary: [buildDiaryEntriesInRangeQuery(range)],
  };
}

/** Queries for the records nearest to the moment of speaking. */
function buildNearestQueries({ tenses }: RecordSearch, context: PlanContext): QueriesByType {
  const { sentAt } = context;
  const limit = NEAREST_RECORD_COUNT;
  const selectByTense = (future: RecordQuery, past: RecordQuery): RecordQuery[] =>
    tenses.map((tense) => ({ future, past })[tense]);
  return {
    event: selectByTense(
      buildUpcomingEventsQuery(sentAt, limit),
      buildPastEventsQuery(sentAt, limit),
    ),
    reminder: selectByTense(
      buildScheduledRemindersQuery(limit),
      buildPastRemindersQuery(sentAt, limit),
    ),
    task: selectByTense(buildOpenTasksQuery(), buildDoneTasksQuery(limit)),
    diary: [
      {
        ...buildDiaryEntriesInRangeQuery({ startDate: EARLIEST_DATE, endDate: getToday(context) }),
        limit,
      },
    ],
  };
}

function buildSearchQueries(search: RecordSearch, context: PlanContext): RecordQuery[] {
  const queriesByType = search.range
    ? buildRangeQueries(search.range, search, context.timeZone)
    : buildNearestQueries(search, context);
  const queries = search.types.flatMap((type) => queriesByType[type]);
  if (search.keywords.length === 0) return queries;

  // With a query for each word, a common word cannot crowd out a rare one.
  const words = splitWords(search.keywords.join(' '))
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_QUERIED_WORD_COUNT);
  return queries.flatMap((query) =>
    words.map((word) => ({
      ...addTokenFilter(query, word),
      limit: search.range ? query.limit : NEAREST_RECORD_COUNT,
    })),
  );
}

function buildIntentSearch(intent: Intent, context: PlanContext): RecordSearch | null {
  if (intent.kind === 'query') {
    return intent.isAboutDiscussedRecord ? null : buildQuerySearch(intent, context);
  }
  if (intent.kind === 'createReminder') return buildAnchorSearch(intent, context);
  return 'target' in intent ? buildTargetSearch(intent, context) : null;
}

/** The queries that find the records which `intents` describe. */
export function listSearchQueries(intents: Intent[], context: PlanContext): RecordQuery[] {
  return intents
    .flatMap((intent) => buildIntentSearch(intent, context) ?? [])
    .flatMap((search) => buildSearchQueries(search, context));
}

/** The queries that find the events which `outcomes` may overlap. */
export function listOverlapQueries(outcomes: Outcome[], timeZone: string): RecordQuery[] {
  return outcomes
    .flatMap((outcome) => getScheduledEvent(outcome) ?? [])
    .map((event) => buildOverlapCandidatesQuery(event, timeZone));
}

/** The reminders and events that must change together with the stored records in `outcomes`. */
export function listLinkedRefs(outcomes: Outcome[], { records }: PlanContext): RecordRef[] {
  const subjectRefs = outcomes
    .filter((outcome) => outcome.kind === 'change')
    .map(({ subject }) => toRecordRef(subject));
  return findRecords(records, subjectRefs).flatMap((item) => getLinkedRef(item) ?? []);
}
