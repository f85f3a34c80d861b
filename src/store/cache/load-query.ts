import type { CollectionName, RecordOf } from '@core/records/collections';
import type { RecordQuery } from '@core/records/record-query';

import { createQuerySelector, type QueryStatus, selectQueryStatus } from '../record-selectors';
import type { AppStore } from '../types';

import { subscribeToQuery } from './subscription-thunks';

const LOAD_TIMEOUT_MS = 5_000;

function waitUntil(store: AppStore, isSatisfied: () => boolean): Promise<void> {
  return new Promise((resolve) => {
    if (isSatisfied()) return resolve();
    const timer = setTimeout(finishWaiting, LOAD_TIMEOUT_MS);
    const unsubscribe = store.subscribe(() => {
      if (isSatisfied()) finishWaiting();
    });

    function finishWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** Reads `query` once: from the cache if it is there, else from the server, for up to five seconds. */
export async function loadQuery<C extends CollectionName>(
  store: AppStore,
  query: RecordQuery<C>,
): Promise<{ records: RecordOf<C>[]; status: QueryStatus }> {
  const unsubscribe = store.dispatch(subscribeToQuery(query));
  await waitUntil(store, () => selectQueryStatus(store.getState(), query) !== 'loading');
  unsubscribe();

  const state = store.getState();
  return { records: createQuerySelector(query)(state), status: selectQueryStatus(state, query) };
}
