import { useState } from 'react';

import { selectHasAllMatches, selectQueryStatus } from '@/store/record-selectors';
import type { CollectionName } from '@core/records/collections';
import type { RecordQuery } from '@core/records/record-query';

import { type RecordQueryResult, useRecordQuery } from './use-record-query';
import { useAppSelector } from './use-store';

interface PagedRecordQueryResult<C extends CollectionName> extends RecordQueryResult<C> {
  hasMore: boolean;
  /** The status of the last requested page, for a list's footer. `status` is that of the first. */
  pageStatus: RecordQueryResult<C>['status'];
  /** Does nothing while a page is loading or after the last one, so it suits `onEndReached`. */
  loadMore(): void;
}

export function usePagedRecordQuery<C extends CollectionName>(
  buildQuery: (limit: number) => RecordQuery<C>,
  pageSize: number,
): PagedRecordQueryResult<C> {
  const [limit, setLimit] = useState(pageSize);
  const query = buildQuery(limit);
  const result = useRecordQuery(query);
  const pageStatus = useAppSelector((state) => selectQueryStatus(state, query));
  const hasAllMatches = useAppSelector((state) => selectHasAllMatches(state, query));
  const hasMore = !hasAllMatches || result.records.length === limit;

  // Each new limit reads the list from its start; doubling keeps the total number of reads linear.
  function loadMore(): void {
    if (hasMore && pageStatus === 'ready') setLimit(limit * 2);
  }

  return { ...result, hasMore, pageStatus, loadMore };
}
