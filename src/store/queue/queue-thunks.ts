import { hasEffect, type Mutation } from '@core/records/mutation';

import type { AppThunk } from '../types';

import {
  batchEnqueued,
  refusalsCleared,
  refusedBatchesDiscarded,
  selectSendableBatch,
} from './queue-slice';

/**
 * Queues `mutations` as one atomic batch. Selectors reflect it at once. The promise resolves when
 * the batch is stored on the device, not when the server has it, and never rejects.
 */
export function enqueueMutations(mutations: Mutation[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, sender, flushStorage }) => {
    const effectiveMutations = mutations.filter(hasEffect);
    if (effectiveMutations.length === 0) return;
    dispatch(batchEnqueued({ id: services.createId(), mutations: effectiveMutations }));
    await flushStorage();
    void sender.flush();
  };
}

/** Resolves to false if a batch is still waiting for the server. Refused batches do not count. */
export function flushMutationQueue(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { sender }) => {
    await sender.flush();
    return selectSendableBatch(getState()) === null;
  };
}

export function retryRefusedBatches(): AppThunk<Promise<boolean>> {
  return (dispatch) => {
    dispatch(refusalsCleared());
    return dispatch(flushMutationQueue());
  };
}

export function discardRefusedBatches(): AppThunk<Promise<boolean>> {
  return (dispatch) => {
    dispatch(refusedBatchesDiscarded());
    return dispatch(flushMutationQueue());
  };
}
