import type { CollectionName, RecordOf } from '@core/records/collections';
import { compareRecords, matchesQuery } from '@core/records/evaluate-query';
import type { RecordQuery } from '@core/records/record-query';

import type { RecordsById } from './collection-cache';

type AnyRecord = RecordOf<CollectionName>;

interface SnapshotPair {
  /** Null for a listener's first snapshot. */
  previous: AnyRecord[] | null;
  current: AnyRecord[];
}

/**
 * Returns what a query snapshot changes in the cache. Only the first snapshot is compared with the
 * whole cache. A later one contributes its difference from the previous one, because a listener
 * can lag behind a commit or a callable whose result is already cached.
 */
export function diffSnapshot(
  query: RecordQuery,
  { previous, current }: SnapshotPair,
  cachedRecords: RecordsById<CollectionName>,
): { changedRecords: AnyRecord[]; staleIds: string[] } {
  const previousRecords = new Set(previous);
  const currentIds = new Set(current.map(({ id }) => id));
  const candidates =
    previous?.flatMap(({ id }) => cachedRecords[id] ?? []) ?? Object.values(cachedRecords);
  // A snapshot that reached its limit says nothing about the records that sort after its last one.
  const boundary = current[query.limit - 1];

  const staleRecords = candidates
    .filter((record) => !currentIds.has(record.id) && matchesQuery(record, query))
    .filter((record) => !boundary || compareRecords(record, boundary, query) < 0);
  return {
    changedRecords: current.filter((record) => !previousRecords.has(record)),
    staleIds: staleRecords.map(({ id }) => id),
  };
}
