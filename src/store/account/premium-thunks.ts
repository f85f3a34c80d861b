import type { PurchaseResult } from '@/services/billing/billing';
import { buildCreateMutation } from '@core/records/mutation';

import { documentsReceived } from '../cache/collection-cache';
import { flushMutationQueue } from '../queue/queue-thunks';
import type { AppThunk } from '../types';

/** `unverified` means that the server did not answer, so the same receipt can be tried again. */
export type UpgradeFailure =
  Exclude<PurchaseResult['status'], 'purchased'> | 'alreadyRedeemed' | 'rejected' | 'unverified';
type UpgradeResult = 'upgraded' | UpgradeFailure;

export type UpgradeMethod = 'purchase' | 'restore';

function redeemReceipt(receipt: string): AppThunk<Promise<UpgradeResult>> {
  return async (dispatch, _getState, { services }) => {
    // The profile may still be in the queue.
    await dispatch(flushMutationQueue());
    const result = await services.api.call('redeemReceipt', { receipt });
    if (result.ok) {
      dispatch(documentsReceived([buildCreateMutation('users', result.data)]));
      return 'upgraded';
    }
    if (result.code === 'already-exists') return 'alreadyRedeemed';
    return result.code === 'invalid-argument' ? 'rejected' : 'unverified';
  };
}

export function upgradePlan(method: UpgradeMethod): AppThunk<Promise<UpgradeResult>> {
  return async (dispatch, _getState, { services }) => {
    const purchase = await services.billing[method]();
    return purchase.status === 'purchased'
      ? dispatch(redeemReceipt(purchase.receipt))
      : purchase.status;
  };
}

/** Redeems a receipt that arrived outside the Premium screen: a renewal, or a pending purchase that cleared. */
export function syncReceipt(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const status = await services.billing.getStatus();
    if (status.isAvailable && status.receipt !== null)
      await dispatch(redeemReceipt(status.receipt));
  };
}
