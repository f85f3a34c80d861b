import { createAction, type Reducer } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import type { CollectionName, RecordOf } from '@core/records/collections';
import {
  applyMutation,
  filterMutations,
  type Mutation,
  type MutationOf,
} from '@core/records/mutation';

import { getQueryKey, type SyncedQuery } from './query-coverage';

const MAX_SYNCED_QUERY_COUNT = 100;
const MAX_MISSING_ID_COUNT = 200;

export type RecordsById<C extends CollectionName> = Record<string, RecordOf<C>>;

/** The last known server state of one collection, without pending mutations. */
export interface CollectionCache<C extends CollectionName> {
  records: RecordsById<C>;
  /** Ids that the server reported as absent, oldest first. */
  missingIds: string[];
  syncedQueries: SyncedQuery[];
}

/** Server-confirmed changes: a `create` holds a whole document, a `delete` names an absent one. */
export const documentsReceived = createAction<Mutation[]>('cache/documentsReceived');

/** `staleIds` left the query's result; they were either deleted or changed on the server. */
export const querySynced = createAction<{ synced: SyncedQuery; staleIds: string[] }>(
  'cache/querySynced',
);

function isAlreadyCached<C extends CollectionName>(
  cache: CollectionCache<C>,
  document: MutationOf<C>,
): boolean {
  if (document.kind === 'delete') return cache.missingIds.includes(document.id);
  const cachedRecord = cache.records[document.id] ?? null;
  return isEqual(cachedRecord, applyMutation(cachedRecord, document));
}

function applyDocuments<C extends CollectionName>(
  cache: CollectionCache<C>,
  documents: MutationOf<C>[],
): CollectionCache<C> {
  const changes = documents.filter((document) => !isAlreadyCached(cache, document));
  if (changes.length === 0) return cache;

  const records = { ...cache.records };
  const missingIds = new Set(cache.missingIds);
  for (const change of changes) {
    const record = applyMutation(records[change.id] ?? null, change);
    if (record) {
      records[change.id] = record;
      missingIds.delete(change.id);
    } else {
      delete records[change.id];
      missingIds.add(change.id);
    }
  }
  return { ...cache, records, missingIds: [...missingIds].slice(-MAX_MISSING_ID_COUNT) };
}

export function removeRecords<C extends CollectionName>(
  cache: CollectionCache<C>,
  ids: string[],
): CollectionCache<C> {
  if (ids.length === 0) return cache;
  const records = { ...cache.records };
  for (const id of ids) delete records[id];
  return { ...cache, records };
}

function isFixedList({ query }: SyncedQuery): boolean {
  return query.filters.every(({ operator }) => operator === '==');
}

function addSyncedQuery<C extends CollectionName>(
  cache: CollectionCache<C>,
  synced: SyncedQuery,
): CollectionCache<C> {
  if (cache.syncedQueries.some((existing) => isEqual(existing, synced))) return cache;
  const key = getQueryKey(synced.query);
  const all = [...cache.syncedQueries.filter(({ query }) => getQueryKey(query) !== key), synced];
  // Ranges and searches accumulate, so they are dropped before lists such as the open tasks.
  const byPriority = [...all.filter((entry) => !isFixedList(entry)), ...all.filter(isFixedList)];
  return { ...cache, syncedQueries: byPriority.slice(-MAX_SYNCED_QUERY_COUNT) };
}

/** Returns the same state when an action adds nothing, which spares a render and a storage write. */
export function createCollectionReducer<C extends CollectionName>(
  collection: C,
): Reducer<CollectionCache<C>> {
  const emptyCache: CollectionCache<C> = { records: {}, missingIds: [], syncedQueries: [] };
  return (cache = emptyCache, action) => {
    if (documentsReceived.match(action)) {
      return applyDocuments(cache, filterMutations(action.payload, collection));
    }
    if (querySynced.match(action) && action.payload.synced.query.collection === collection) {
      return addSyncedQuery(removeRecords(cache, action.payload.staleIds), action.payload.synced);
    }
    return cache;
  };
}
