import isEqual from 'fast-deep-equal';
import { useEffect, useMemo, useState } from 'react';

import { restartFailedSubscriptions, subscribeToQuery } from '@/store/cache/subscription-thunks';
import { createQuerySelector, type QueryStatus, selectQueryStatus } from '@/store/record-selectors';
import type { CollectionName, RecordOf } from '@core/records/collections';
import type { RecordQuery } from '@core/records/record-query';

import { useAppDispatch, useAppSelector } from './use-store';

export interface RecordQueryResult<C extends CollectionName> {
  records: RecordOf<C>[];
  status: QueryStatus;
  retry(): void;
}

/** Keeps the identity of `value` until its content changes. */
function useStableValue<Value>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}

/**
 * Subscribes to `query` while mounted, and returns its cached result with pending mutations applied.
 * `query` need not be memoized. Raising its limit keeps the status `ready`.
 */
export function useRecordQuery<C extends CollectionName>(
  query: RecordQuery<C>,
): RecordQueryResult<C> {
  const dispatch = useAppDispatch();
  const stableQuery = useStableValue(query);
  const [initialLimit] = useState(query.limit);

  useEffect(() => dispatch(subscribeToQuery(stableQuery)), [dispatch, stableQuery]);

  const selectRecords = useMemo(() => createQuerySelector(stableQuery), [stableQuery]);
  const requiredCount = Math.min(initialLimit, query.limit);
  return {
    records: useAppSelector(selectRecords),
    status: useAppSelector((state) => selectQueryStatus(state, stableQuery, requiredCount)),
    retry: () => dispatch(restartFailedSubscriptions()),
  };
}
