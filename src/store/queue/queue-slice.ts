import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MutationBatch } from '@/services/records/record-gateway';
import { getRecordKey } from '@core/records/rebase-mutations';

interface QueueState {
  /** Unacknowledged batches, oldest first. */
  batches: MutationBatch[];
  /** Not persisted, so each launch sends a refused batch once more. */
  refusedBatchIds: string[];
  /** Consecutive attempts that did not reach the server. Not persisted. */
  sendFailureCount: number;
}

/** A refused batch blocks the later batches that share a record with it, and those block others. */
function findSendableBatch({ batches, refusedBatchIds }: QueueState): MutationBatch | null {
  const blockedKeys = new Set<string>();
  for (const batch of batches) {
    const keys = batch.mutations.map(getRecordKey);
    const isBlocked =
      refusedBatchIds.includes(batch.id) || keys.some((key) => blockedKeys.has(key));
    if (!isBlocked) return batch;
    for (const key of keys) blockedKeys.add(key);
  }
  return null;
}

const initialState: QueueState = { batches: [], refusedBatchIds: [], sendFailureCount: 0 };

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    batchEnqueued(state, { payload: batch }: PayloadAction<MutationBatch>) {
      state.batches.push(batch);
    },
    batchAcknowledged(state, { payload: batchId }: PayloadAction<string>) {
      state.batches = state.batches.filter(({ id }) => id !== batchId);
      state.sendFailureCount = 0;
    },
    batchRefused(state, { payload: batchId }: PayloadAction<string>) {
      state.refusedBatchIds.push(batchId);
      state.sendFailureCount = 0;
    },
    sendFailed(state) {
      state.sendFailureCount += 1;
    },
    refusalsCleared(state) {
      state.refusedBatchIds = [];
    },
    refusedBatchesDiscarded(state) {
      state.batches = state.batches.filter(({ id }) => !state.refusedBatchIds.includes(id));
      state.refusedBatchIds = [];
    },
  },
  selectors: {
    selectSendableBatch: findSendableBatch,
    selectPendingBatchCount: (state) => state.batches.length,
    selectRefusedBatchCount: (state) => state.refusedBatchIds.length,
    selectSendFailureCount: (state) => state.sendFailureCount,
  },
});

export const {
  batchEnqueued,
  batchAcknowledged,
  batchRefused,
  sendFailed,
  refusalsCleared,
  refusedBatchesDiscarded,
} = queueSlice.actions;
export const {
  selectSendableBatch,
  selectPendingBatchCount,
  selectRefusedBatchCount,
  selectSendFailureCount,
} = queueSlice.selectors;
