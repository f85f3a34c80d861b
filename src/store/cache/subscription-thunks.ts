import type { Unsubscribe } from '@/services/records/record-gateway';
import type { CollectionName } from '@core/records/collections';
import type { RecordQuery } from '@core/records/record-query';

import type { AppThunk } from '../types';

/** Keeps the result of `query` current in the cache until the returned function is called. */
export function subscribeToQuery(query: RecordQuery): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { subscriptions }) => subscriptions.subscribeToQuery(query);
}

export function subscribeToRecord(collection: CollectionName, id: string): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { subscriptions }) =>
    subscriptions.subscribeToRecord({ collection, id });
}

export function restartFailedSubscriptions(): AppThunk {
  return (_dispatch, _getState, { subscriptions }) => subscriptions.restartFailed();
}
