import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { CollectionName, RecordOf } from '@core/records/collections';
import { evaluateQuery } from '@core/records/evaluate-query';
import { getRecordKey } from '@core/records/rebase-mutations';
import type { RecordQuery } from '@core/records/record-query';
import type { UserProfile } from '@core/records/user-profile';

import type { CollectionCache, RecordsById } from './cache/collection-cache';
import { coversQuery, getQueryKey } from './cache/query-coverage';
import { findMatchingRecords } from './cache/record-index';
import { getPendingRecords, type PendingRecords } from './queue/pending-records';
import type { RootState } from './root-reducer';
import { selectIsOnline, selectSubscriptionStatus, selectUserId } from './session-slice';

/** `uncached` is offline with no cached copy. A cached copy is `ready` whatever the connection does. */
export type QueryStatus = 'loading' | 'ready' | 'uncached' | 'error';

export function selectCache<C extends CollectionName>(
  state: RootState,
  collection: C,
): CollectionCache<C> {
  return state.cache[collection].data;
}

function selectPendingRecords<C extends CollectionName>(
  state: RootState,
  collection: C,
): PendingRecords<C> {
  return getPendingRecords(selectCache(state, collection).records, state.queue.batches, collection);
}

/** The cached record with pending mutations applied; null if it is absent or not cached. */
export function selectRecord<C extends CollectionName>(
  state: RootState,
  collection: C,
  id: string,
): RecordOf<C> | null {
  const pendingRecord = selectPendingRecords(state, collection).get(id);
  if (pendingRecord !== undefined) return pendingRecord;
  return selectCache(state, collection).records[id] ?? null;
}

/** Whether the record has a mutation that the server has not acknowledged. */
export function selectHasPendingMutation(
  state: RootState,
  collection: CollectionName,
  id: string,
): boolean {
  return state.queue.batches.some(({ mutations }) =>
    mutations.some((mutation) => mutation.collection === collection && mutation.id === id),
  );
}

export function selectProfile(state: RootState): UserProfile | null {
  return selectRecord(state, 'users', selectUserId(state));
}

/**
 * Creates a memoized selector for the result of `query` with pending mutations applied. It searches
 * the cache only when the cache changes, so the cost of an edit does not grow with the history.
 */
export function createQuerySelector<C extends CollectionName>(
  query: RecordQuery<C>,
): (state: RootState) => RecordOf<C>[] {
  const findMatches = lruMemoize((records: RecordsById<C>) => findMatchingRecords(records, query));
  const mergePending = lruMemoize(
    (matches: RecordOf<C>[], pending: PendingRecords<C>) => {
      const unchangedRecords = matches.filter(({ id }) => !pending.has(id));
      const changedRecords = [...pending.values()].filter((record) => record !== null);
      return evaluateQuery([...unchangedRecords, ...changedRecords], query);
    },
    { resultEqualityCheck: shallowEqual },
  );
  return (state) =>
    mergePending(
      findMatches(selectCache(state, query.collection).records),
      selectPendingRecords(state, query.collection),
    );
}

function selectListenerStatus(state: RootState, subscriptionKey: string): QueryStatus {
  const status = selectSubscriptionStatus(state, subscriptionKey);
  return status === 'ready' || selectIsOnline(state) ? status : 'uncached';
}

function selectIsQueryCached(state: RootState, query: RecordQuery): boolean {
  return selectCache(state, query.collection).syncedQueries.some((synced) =>
    coversQuery(synced, query),
  );
}

/** The query is `ready` once the cache holds its first `requiredCount` results. */
export function selectQueryStatus(
  state: RootState,
  query: RecordQuery,
  requiredCount: number = query.limit,
): QueryStatus {
  const isCached = selectIsQueryCached(state, { ...query, limit: requiredCount });
  return isCached ? 'ready' : selectListenerStatus(state, getQueryKey(query));
}

export function selectRecordStatus(
  state: RootState,
  collection: CollectionName,
  id: string,
): QueryStatus {
  const { records, missingIds } = selectCache(state, collection);
  const isKnown =
    id in records || missingIds.includes(id) || selectPendingRecords(state, collection).has(id);
  return isKnown ? 'ready' : selectListenerStatus(state, getRecordKey({ collection, id }));
}

/** Whether the cache holds every record that matches `query`, beyond its limit too. */
export function selectHasAllMatches(state: RootState, query: RecordQuery): boolean {
  return selectIsQueryCached(state, { ...query, limit: Infinity });
}

/** The distinct titles of the events, tasks, meetings and reminders that refused batches write. */
export function selectRefusedTitles(state: RootState): string[] {
  const { batches, refusedBatchIds } = state.queue;
  const titles = batches
    .filter(({ id }) => refusedBatchIds.includes(id))
    .flatMap(({ mutations }) => mutations)
    .flatMap(({ collection, id }) => selectRecord(state, collection, id) ?? [])
    .flatMap((record) => {
      if ('title' in record) return record.title;
      return 'fireAt' in record ? record.text : [];
    });
  return [...new Set(titles)];
}
