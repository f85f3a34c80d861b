import { useEffect } from 'react';

import { restartFailedSubscriptions, subscribeToRecord } from '@/store/cache/subscription-thunks';
import { type QueryStatus, selectRecord, selectRecordStatus } from '@/store/record-selectors';
import type { CollectionName, RecordOf } from '@core/records/collections';

import { useAppDispatch, useAppSelector } from './use-store';

interface RecordResult<C extends CollectionName> {
  /** Null with the status `ready` means that the record does not exist. */
  record: RecordOf<C> | null;
  status: QueryStatus;
  retry(): void;
}

/** Subscribes to one record while mounted. Without an `id`, the result is null and `ready`. */
export function useRecord<C extends CollectionName>(
  collection: C,
  id: string | null | undefined,
): RecordResult<C> {
  const dispatch = useAppDispatch();

  useEffect(
    () => (id ? dispatch(subscribeToRecord(collection, id)) : undefined),
    [dispatch, collection, id],
  );

  return {
    record: useAppSelector((state) => (id ? selectRecord(state, collection, id) : null)),
    status: useAppSelector((state) => (id ? selectRecordStatus(state, collection, id) : 'ready')),
    retry: () => dispatch(restartFailedSubscriptions()),
  };
}
