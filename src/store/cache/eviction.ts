import type { CollectionName, RecordOf } from '@core/records/collections';
import { evaluateQuery } from '@core/records/evaluate-query';
import type { Instant } from '@core/records/fields';

import { type CollectionCache, removeRecords } from './collection-cache';
import type { SyncedQuery } from './query-coverage';

type AnyRecord = RecordOf<CollectionName>;

/** Leaves room for `syncedQueries` and `missingIds` in a 1 MB storage row. */
const MAX_RECORDS_SIZE_BYTES = 900_000;

const sizeBytesByRecord = new WeakMap<AnyRecord, number>();

function getStoredSizeBytes(record: AnyRecord): number {
  let sizeBytes = sizeBytesByRecord.get(record);
  if (sizeBytes === undefined) {
    // redux-persist serializes twice, which escapes every quotation mark.
    const storedText = JSON.stringify(JSON.stringify({ [record.id]: record }));
    sizeBytes = new TextEncoder().encode(storedText).length;
    sizeBytesByRecord.set(record, sizeBytes);
  }
  return sizeBytes;
}

function getRecordTime(record: AnyRecord): string {
  if ('start' in record) return record.start;
  if ('fireAt' in record) return record.fireAt;
  if ('date' in record) return record.date;
  if ('dueDate' in record) return record.completedAt ?? record.createdAt;
  return record.createdAt;
}

function isActive(record: AnyRecord): boolean {
  return 'status' in record && (record.status === 'open' || record.status === 'scheduled');
}

/** Open tasks and scheduled reminders come first, then the records nearest `now`. */
function sortByRelevance(records: AnyRecord[], now: Instant): AnyRecord[] {
  const nowMs = Date.parse(now);
  const nearestFirst = records
    .map((record) => ({ record, distanceMs: Math.abs(Date.parse(getRecordTime(record)) - nowMs) }))
    .sort((first, second) => first.distanceMs - second.distanceMs)
    .map(({ record }) => record);
  return [...nearestFirst.filter(isActive), ...nearestFirst.filter((record) => !isActive(record))];
}

function findEvictedIds(records: AnyRecord[], now: Instant): Set<string> {
  const evictedIds = new Set<string>();
  let totalSizeBytes = 0;
  for (const record of sortByRelevance(records, now)) {
    totalSizeBytes += getStoredSizeBytes(record);
    if (totalSizeBytes > MAX_RECORDS_SIZE_BYTES) evictedIds.add(record.id);
  }
  return evictedIds;
}

/** Shortens a synced query to the leading part of its result that stays cached. */
function truncateSyncedQuery(
  synced: SyncedQuery,
  records: AnyRecord[],
  evictedIds: Set<string>,
): SyncedQuery {
  const firstEvictedIndex = evaluateQuery(records, synced.query).findIndex(({ id }) =>
    evictedIds.has(id),
  );
  if (firstEvictedIndex === -1) return synced;
  return { query: { ...synced.query, limit: firstEvictedIndex }, isComplete: false };
}

/** Bounds a cache to one storage row. A range that loses a record no longer counts as cached. */
export function evictRecords<C extends CollectionName>(
  cache: CollectionCache<C>,
  now: Instant,
): CollectionCache<C> {
  const records: AnyRecord[] = Object.values(cache.records);
  const evictedIds = findEvictedIds(records, now);
  if (evictedIds.size === 0) return cache;

  const syncedQueries = cache.syncedQueries
    .map((synced) => truncateSyncedQuery(synced, records, evictedIds))
    .filter(({ query }) => query.limit > 0);
  return { ...removeRecords(cache, [...evictedIds]), syncedQueries };
}
