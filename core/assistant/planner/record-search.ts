import { buildKeywordTokens, splitWords } from '../../records/search-tokens';
import { getEventDateRange } from '../../scheduling/event-timing';
import type { DateRange } from '../../scheduling/local-time';
import type { RecordType } from '../intent';
import type { Tense } from '../time/time-resolution';

import { getToday, type PlanContext } from './plan-context';
import { getRecordDate, getRecordInstant, getRecordTitle, type TypedRecord } from './typed-record';

/** What an intent looks for. It yields the Firestore queries and then filters their results. */
export interface RecordSearch {
  types: RecordType[];
  keywords: string[];
  range: DateRange | null;
  /** The directions in which to read from now when there is no `range`. */
  tenses: Tense[];
  /** Whether overdue and undated open tasks count as within `range`. */
  includesOpenTasks?: boolean;
}

export interface SearchResult {
  records: TypedRecord[];
  /** No record has every keyword, and `records` have at least half of them. */
  isPartialMatch: boolean;
}

const KOREAN_COMPOUND_PATTERN = /^[가-힣]{3,}$/;
const LAST_SORT_KEY = '9999';

function isInRange(
  item: TypedRecord,
  { range, includesOpenTasks }: RecordSearch,
  timeZone: string,
): boolean {
  if (!range) return true;
  const { startDate, endDate } = range;
  if (includesOpenTasks && item.type === 'task')
    return (item.record.dueDate ?? startDate) <= endDate;
  if (item.type === 'event') {
    const eventRange = getEventDateRange(item.record, timeZone);
    return eventRange.startDate <= endDate && eventRange.endDate >= startDate;
  }
  const date = getRecordDate(item, timeZone);
  return date !== null && date >= startDate && date <= endDate;
}

/** An event's own reminder would repeat the event, so only a search for reminders alone shows it. */
function isListed({ type, record }: TypedRecord, types: RecordType[]): boolean {
  if (!types.includes(type)) return false;
  if (type !== 'reminder') return true;
  return record.status !== 'cancelled' && (record.sourceEventId === null || types.length === 1);
}

/** Whether the record still lies ahead of the user. */
export function isUpcoming({ type, record }: TypedRecord, context: PlanContext): boolean {
  switch (type) {
    case 'event':
      return record.endDate ? record.endDate >= getToday(context) : record.end > context.sentAt;
    case 'reminder':
      return record.status === 'scheduled';
    case 'task':
      return record.status === 'open';
    case 'diary':
      return false;
  }
}

/** Upcoming, and not an event in progress. */
export function isYetToStart(item: TypedRecord, context: PlanContext): boolean {
  const hasStarted = item.type === 'event' && item.record.start < context.sentAt;
  return isUpcoming(item, context) && !hasStarted;
}

/** Earliest first. Records with no time follow those of their day, and those with no date come last. */
function sortByTime(records: TypedRecord[], timeZone: string): TypedRecord[] {
  return records
    .map((item) => ({
      item,
      sortKey: `${getRecordDate(item, timeZone) ?? LAST_SORT_KEY} ${getRecordInstant(item) ?? LAST_SORT_KEY} ${item.record.createdAt}`,
    }))
    .sort((first, second) => first.sortKey.localeCompare(second.sortKey))
    .map(({ item }) => item);
}

export function hasKeyword(item: TypedRecord, keyword: string): boolean {
  const tokens = buildKeywordTokens(keyword);
  if (tokens.length > 0 && tokens.every((token) => item.record.searchTokens.includes(token)))
    return true;

  // Speech recognition spaces Korean compounds either way, so 팀회의 must find 팀 회의.
  const text = item.type === 'diary' ? item.record.polishedText : getRecordTitle(item);
  return KOREAN_COMPOUND_PATTERN.test(keyword) && splitWords(text).join('').includes(keyword);
}

/** Keeps the records that have the most keywords. */
export function matchKeywords(records: TypedRecord[], keywords: string[]): SearchResult {
  const matchCounts = records.map(
    (item) => keywords.filter((keyword) => hasKeyword(item, keyword)).length,
  );
  const bestCount = Math.max(0, ...matchCounts);
  if (bestCount < keywords.length / 2) return { records: [], isPartialMatch: false };
  return {
    records: records.filter((_, index) => matchCounts[index] === bestCount),
    isPartialMatch: bestCount < keywords.length,
  };
}

/** The loaded records of the search's types and range, earliest first. */
export function listCandidates(
  search: RecordSearch,
  { records, timeZone }: PlanContext,
): TypedRecord[] {
  const candidates = records.filter(
    (item) => isListed(item, search.types) && isInRange(item, search, timeZone),
  );
  return sortByTime(candidates, timeZone);
}

/** The records that satisfy `predicate`, or all of them if none does. */
export function preferRecords(
  records: TypedRecord[],
  predicate: (item: TypedRecord) => boolean,
): TypedRecord[] {
  const preferredRecords = records.filter(predicate);
  return preferredRecords.length > 0 ? preferredRecords : records;
}
