import { weakMapMemoize } from '@reduxjs/toolkit';

import type { MutationBatch } from '@/services/records/record-gateway';
import type { CollectionName, RecordOf } from '@core/records/collections';
import { applyMutation, filterMutations } from '@core/records/mutation';

import type { RecordsById } from '../cache/collection-cache';

/** By id; null for a record that a pending mutation deletes. */
export type PendingRecords<C extends CollectionName> = Map<string, RecordOf<C> | null>;

// A patched record keeps its identity while other batches come and go.
const applyMutationMemoized = weakMapMemoize(applyMutation);

function buildPendingRecords<C extends CollectionName>(
  cachedRecords: RecordsById<C>,
  batches: MutationBatch[],
  collection: C,
): PendingRecords<C> {
  const pendingRecords: PendingRecords<C> = new Map();
  const queuedMutations = batches.flatMap(({ mutations }) => mutations);
  for (const mutation of filterMutations(queuedMutations, collection)) {
    const { id } = mutation;
    const record = pendingRecords.has(id) ? pendingRecords.get(id) : cachedRecords[id];
    // A patch says nothing about whether a record that is not cached exists.
    if (record === undefined && mutation.kind === 'update') continue;
    pendingRecords.set(id, applyMutationMemoized(record ?? null, mutation));
  }
  return pendingRecords;
}

/** The records of `collection` that queued batches change, as they will be once those are committed. */
export const getPendingRecords = weakMapMemoize(buildPendingRecords);
