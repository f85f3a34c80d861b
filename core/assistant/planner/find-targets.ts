import type { Instant } from '../../records/fields';
import { splitWords } from '../../records/search-tokens';
import { toLocalTime } from '../../scheduling/local-time';
import type { IntentOf, RecordType, Target } from '../intent';
import { listClockReadings } from '../time/clock-time';

import type { TargetedIntent } from './outcome';
import { getToday, type PlanContext, resolveNamedDays } from './plan-context';
import {
  isUpcoming,
  isYetToStart,
  listCandidates,
  matchKeywords,
  preferRecords,
  type RecordSearch,
  type SearchResult,
} from './record-search';
import {
  findRecords,
  getRecordDate,
  getRecordInstant,
  isEventReminder,
  type RecordRef,
  type TypedRecord,
} from './typed-record';

/** Returns `intent` with its target replaced by one record. */
export function pinTarget(intent: TargetedIntent, { type, id }: RecordRef): TargetedIntent {
  const target = { recordId: id, recordType: type, keywords: [] };
  return intent.kind === 'update' ? { ...intent, target } : { kind: intent.kind, target };
}

function listTargetTypes(intent: TargetedIntent): RecordType[] {
  if (intent.target.recordType) return [intent.target.recordType];
  if (intent.kind === 'complete') return ['task', 'reminder'];
  if (intent.kind === 'update' && intent.priority) return ['task'];
  if (intent.kind === 'update' && (intent.location || intent.reminderOffsetMin)) return ['event'];
  return ['event', 'reminder', 'task'];
}

function isPronoun({ keywords, time, isBulk, isNext }: Target): boolean {
  return keywords.length === 0 && !time && !isBulk && !isNext;
}

/** The records that the target names by id or by "it". Null if it takes a search to find them. */
function findReferencedRecords(intent: TargetedIntent, context: PlanContext): TypedRecord[] | null {
  const { recordId, recordType } = intent.target;
  const hasTargetType = (ref: RecordRef): boolean => !recordType || ref.type === recordType;
  if (recordId) {
    return findRecords(
      context.records,
      context.offeredRefs.filter((ref) => ref.id === recordId && hasTargetType(ref)),
    );
  }
  if (!isPronoun(intent.target)) return null;

  const discussedRecords = findRecords(
    context.records,
    context.discussedRefs.filter(hasTargetType),
  );
  if (discussedRecords.length === 0 && recordType) return null;
  return preferRecords(discussedRecords, ({ type }) => listTargetTypes(intent).includes(type));
}

/** Null when the target needs no search. */
export function buildTargetSearch(
  intent: TargetedIntent,
  context: PlanContext,
): RecordSearch | null {
  if (findReferencedRecords(intent, context)) return null;
  const { keywords, time, recordType } = intent.target;
  // In "I paid the bill today", the date belongs to the report and not to the task.
  const isReport = intent.kind === 'complete' && Boolean(intent.diaryText);
  return {
    types: listTargetTypes(intent),
    keywords,
    range: isReport
      ? null
      : resolveNamedDays(time, recordType === 'diary' ? 'past' : 'future', context),
    tenses: ['future', 'past'],
  };
}

function isAtNamedClock(item: TypedRecord, time: Target['time'], timeZone: string): boolean {
  if (!time?.clock) return true;
  const instant = getRecordInstant(item);
  return instant !== null && listClockReadings(time).includes(toLocalTime(instant, timeZone));
}

/** Upcoming records, and reminders that fired today and are not done. */
function isActive(item: TypedRecord, context: PlanContext): boolean {
  const hasFired = item.type === 'reminder' && item.record.status === 'sent';
  return hasFired
    ? getRecordDate(item, context.timeZone) === getToday(context)
    : isUpcoming(item, context);
}

/** The stored records that `intent` may mean, earliest first. Past records match only if no active one does. */
export function findTargets(intent: TargetedIntent, context: PlanContext): SearchResult {
  const search = buildTargetSearch(intent, context);
  if (!search)
    return { records: findReferencedRecords(intent, context) ?? [], isPartialMatch: false };

  const { keywords, time, recordType, isNext, isBulk } = intent.target;
  const isDescribed = keywords.length > 0 || Boolean(time) || recordType === 'diary';
  const mayBePast = isDescribed && !isNext && intent.kind !== 'complete';
  const candidates = listCandidates(search, context)
    .filter((item) => !(isBulk && isEventReminder(item)))
    .filter(
      (item) =>
        isAtNamedClock(item, time, context.timeZone) && (mayBePast || isActive(item, context)),
    );
  const { records, isPartialMatch } = matchKeywords(candidates, keywords);
  const targets = isNext
    ? records.filter((item) => isYetToStart(item, context)).slice(0, 1)
    : preferRecords(records, (item) => isActive(item, context));
  return { records: targets, isPartialMatch };
}

/** The search for the event in "remind me an hour before the dentist". Null for any other reminder. */
export function buildAnchorSearch(
  { title, time, leadMin }: IntentOf<'createReminder'>,
  context: PlanContext,
): RecordSearch | null {
  if (!leadMin || time?.clock) return null;
  return {
    types: ['event'],
    keywords: splitWords(title),
    range: resolveNamedDays(time, 'future', context),
    tenses: ['future'],
  };
}

/** The start of the event that a reminder counts back from. */
export function findAnchorInstant(
  intent: IntentOf<'createReminder'>,
  context: PlanContext,
): Instant | null {
  const search = buildAnchorSearch(intent, context);
  if (!search) return null;
  const candidates = listCandidates(search, context).filter((item) => isYetToStart(item, context));
  const [event] = matchKeywords(candidates, search.keywords).records;
  return event ? getRecordInstant(event) : null;
}
