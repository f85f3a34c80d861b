import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import {
  createTransform,
  type PersistConfig,
  persistReducer,
  type PersistState,
} from 'redux-persist';

import type { CollectionName } from '@core/records/collections';
import type { Instant } from '@core/records/fields';

import { type CollectionCache, createCollectionReducer } from '../cache/collection-cache';
import { evictRecords } from '../cache/eviction';

import type { GuardedStorage } from './guarded-storage';

/** Raise it, and add a `migrate` function below, when the shape of persisted state changes. */
const STATE_VERSION = 1;
const CACHE_WRITE_THROTTLE_MS = 500;

export interface PersistenceContext {
  userId: string;
  getNow(): Instant;
  /** Copies of server data. Cleared on sign-out. */
  cacheStorage: GuardedStorage;
  /** Data that exists only on this device. Kept for the user's next sign-in. */
  unsentStorage: GuardedStorage;
}

export type Persisted<State> = State & { _persist: PersistState };
type PersistedReducer<State> = Reducer<Persisted<State>>;

function persistForUser<State>(
  userId: string,
  config: PersistConfig<State>,
  reducer: Reducer<State>,
): PersistedReducer<State> {
  // With a timeout, redux-persist overwrites a slow key with the initial state.
  return persistReducer(
    { ...config, keyPrefix: `doran:${userId}:`, version: STATE_VERSION, timeout: 0 },
    reducer,
  );
}

/** Persists a slice under its own key, without its `transientFields`. */
export function persistSlice<State>(
  { userId, unsentStorage }: PersistenceContext,
  slice: { name: string; reducer: Reducer<State> },
  transientFields: (keyof State & string)[] = [],
): PersistedReducer<State> {
  return persistForUser(
    userId,
    { key: slice.name, storage: unsentStorage, blacklist: transientFields },
    slice.reducer,
  );
}

/** The cache is nested under one field because a redux-persist transform sees one field at a time. */
export function persistCollection<C extends CollectionName>(
  { userId, cacheStorage, getNow }: PersistenceContext,
  collection: C,
): PersistedReducer<{ data: CollectionCache<C> }> {
  const eviction = createTransform(
    (cache: CollectionCache<C>) => evictRecords(cache, getNow()),
    null,
    { whitelist: ['data'] },
  );
  return persistForUser<{ data: CollectionCache<C> }>(
    userId,
    {
      key: `cache:${collection}`,
      storage: cacheStorage,
      throttle: CACHE_WRITE_THROTTLE_MS,
      transforms: [eviction],
    },
    combineReducers({ data: createCollectionReducer(collection) }),
  );
}
