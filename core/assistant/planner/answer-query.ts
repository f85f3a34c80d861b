import { addLocalDays, type DateRange } from '../../scheduling/local-time';
import { sortTasks } from '../../scheduling/task-order';
import type { IntentOf, RecordType } from '../intent';
import type { Tense } from '../time/time-resolution';

import { answerFreeTime, isDuringSlot, resolveNamedHours } from './free-time';
import type { Answer } from './outcome';
import { getToday, type PlanContext, resolveNamedDays } from './plan-context';
import {
  isUpcoming,
  isYetToStart,
  listCandidates,
  matchKeywords,
  preferRecords,
  type RecordSearch,
} from './record-search';
import { findRecords, RECORD_TYPES, type TypedRecord } from './typed-record';

type Query = IntentOf<'query'>;

const DEFAULT_MOOD_DAY_COUNT = 30;
const MEETING_WORD_PATTERN = /^(meeting|회의|미팅)$/i;

/** "My next meeting" also covers events with other titles, such as "Standup". */
function isAboutAnyMeeting({ keywords, tense }: Query): boolean {
  return tense === 'future' && MEETING_WORD_PATTERN.test(keywords.join(' '));
}

/** The named days. Without any, a question is about today, and one about mood is about the last month. */
function resolveQueryRange(query: Query, context: PlanContext): DateRange {
  const today = getToday(context);
  if (query.topic === 'mood') {
    return (
      resolveNamedDays(query.time, 'past', context) ?? {
        startDate: addLocalDays(today, 1 - DEFAULT_MOOD_DAY_COUNT),
        endDate: today,
      }
    );
  }
  return resolveNamedDays(query.time, query.tense, context) ?? { startDate: today, endDate: today };
}

/** Whether the question ranges over all time: "when is the dentist", "what are my tasks". */
function isOpenEnded({ topic, time, keywords, recordTypes }: Query): boolean {
  if (time?.date || topic === 'mood' || topic === 'freeTime') return false;
  return topic !== 'list' || keywords.length > 0 || (recordTypes.length > 0 && !time);
}

function listQueryTypes({ topic, recordTypes, keywords, tense }: Query): RecordType[] {
  if (topic === 'mood') return ['diary'];
  if (topic === 'freeTime') return ['event'];
  if (recordTypes.length > 0) return [...new Set(recordTypes)];
  if (keywords.length > 0 || tense === 'past') return [...RECORD_TYPES];
  return topic === 'next' ? ['event', 'reminder'] : ['event', 'reminder', 'task'];
}

function listQueryTenses({ topic, keywords, tense }: Query): Tense[] {
  if (keywords.length > 0) return ['future', 'past'];
  if (topic === 'next') return ['future'];
  return topic === 'last' ? ['past'] : [tense];
}

export function buildQuerySearch(query: Query, context: PlanContext): RecordSearch {
  const range = isOpenEnded(query) ? null : resolveQueryRange(query, context);
  const today = getToday(context);
  const includesToday = range !== null && range.startDate <= today && today <= range.endDate;
  const isAggregate = query.topic === 'mood' || query.topic === 'freeTime';
  return {
    types: isAboutAnyMeeting(query) ? ['event'] : listQueryTypes(query),
    keywords: isAggregate || isAboutAnyMeeting(query) ? [] : query.keywords,
    range,
    tenses: listQueryTenses(query),
    includesOpenTasks:
      includesToday && query.tense === 'future' && query.recordTypes.includes('task'),
  };
}

/** Cites the entries with the highest and the lowest mood. */
function answerMood(range: DateRange, candidates: TypedRecord[]): Answer {
  const entries = candidates.filter((item) => item.type === 'diary').reverse();
  const moods = entries.flatMap(({ record }) => record.mood ?? []);
  const extremeMoods = new Set([Math.max(...moods), Math.min(...moods)]);
  const records = [...extremeMoods].flatMap(
    (mood) => entries.find(({ record }) => record.mood === mood) ?? [],
  );
  return { kind: 'answer', topic: 'mood', range, moods, records };
}

function matchesTaskFilter(
  item: TypedRecord,
  { taskFilter }: Query,
  context: PlanContext,
): boolean {
  if (!taskFilter || item.type !== 'task') return true;
  const { priority, dueDate } = item.record;
  return taskFilter === 'urgent'
    ? priority === 'high'
    : dueDate !== null && dueDate < getToday(context);
}

function isRelevant(
  item: TypedRecord,
  query: Query,
  range: DateRange | null,
  context: PlanContext,
): boolean {
  if (!matchesTaskFilter(item, query, context)) return false;
  if (query.keywords.length > 0) return true;
  if (query.topic === 'next') return isYetToStart(item, context);
  if (query.topic === 'last' && !range) return !isUpcoming(item, context);
  if (item.type === 'diary') return true;
  if (!range) return isUpcoming(item, context) === (query.tense === 'future');
  // An agenda leaves out what is done, but keeps the day's earlier events.
  return query.tense === 'past' || item.type === 'event' || isUpcoming(item, context);
}

/** The next or the last record. If there is none in that direction, the nearest in the other. */
function selectNearest(
  records: TypedRecord[],
  topic: 'next' | 'last',
  context: PlanContext,
): TypedRecord[] {
  const next = records.filter((item) => isUpcoming(item, context)).slice(0, 1);
  const pastRecords = records.filter((item) => !isUpcoming(item, context));
  // A reminder is the weakest evidence that something happened.
  const last = preferRecords(pastRecords, ({ type }) => type !== 'reminder').slice(-1);
  return (topic === 'next' ? [...next, ...last] : [...last, ...next]).slice(0, 1);
}

/** Orders `records`, which arrive earliest first, so that the best answer leads. */
function rankRecords(
  records: TypedRecord[],
  query: Query,
  range: DateRange | null,
  context: PlanContext,
): TypedRecord[] {
  if (query.topic === 'last' && range) return records.slice(-1);
  if (query.topic === 'next' || query.topic === 'last')
    return selectNearest(records, query.topic, context);

  const isInTense = (item: TypedRecord): boolean =>
    isUpcoming(item, context) === (query.tense === 'future');
  const matches = range ? records : preferRecords(records, isInTense);
  const openTasks = matches.flatMap(({ type, record }) =>
    type === 'task' && record.status === 'open' ? [record] : [],
  );
  if (openTasks.length === matches.length)
    return sortTasks(openTasks).map((record) => ({ type: 'task', record }));
  return range || matches.some((item) => isUpcoming(item, context))
    ? matches
    : [...matches].reverse();
}

export function answerQuery(query: Query, context: PlanContext): Answer {
  if (query.isAboutDiscussedRecord) {
    const records = findRecords(context.records, context.discussedRefs);
    return {
      kind: 'answer',
      topic: 'records',
      query,
      range: null,
      hours: null,
      isPartialMatch: false,
      records,
    };
  }

  const search = buildQuerySearch(query, context);
  const candidates = listCandidates(search, context);
  if (query.topic === 'mood') return answerMood(resolveQueryRange(query, context), candidates);
  if (query.topic === 'freeTime')
    return answerFreeTime(query.time, resolveQueryRange(query, context), candidates, context);

  const { range } = search;
  const isSingleDay = range !== null && range.startDate === range.endDate;
  const hours = isSingleDay
    ? resolveNamedHours(query.time, range.startDate, context.timeZone)
    : null;
  const relevantRecords = candidates.filter(
    (item) => isRelevant(item, query, range, context) && (!hours || isDuringSlot(item, hours)),
  );
  const matches = matchKeywords(relevantRecords, query.keywords);
  const { records, isPartialMatch } =
    matches.records.length === 0 && isAboutAnyMeeting(query)
      ? { records: relevantRecords, isPartialMatch: true }
      : matches;
  return {
    kind: 'answer',
    topic: 'records',
    query,
    range,
    hours,
    isPartialMatch,
    records: rankRecords(records, query, range, context),
  };
}
