import type { CollectionName } from '@core/records/collections';
import { compareValues } from '@core/records/evaluate-query';
import type { QueryFilter, RecordQuery } from '@core/records/record-query';

/** A query whose result the cache holds. */
export interface SyncedQuery {
  query: RecordQuery;
  /** The result was shorter than the limit, so the cache holds every record that matches. */
  isComplete: boolean;
}

/** Equal for two queries that differ at most in their limit. */
function getQueryScope({ collection, filters, orderBy }: RecordQuery): string {
  return JSON.stringify([collection, filters, orderBy]);
}

export function getQueryKey(query: RecordQuery): string {
  return `${getQueryScope(query)}:${query.limit}`;
}

function impliesFilter(
  narrow: QueryFilter<CollectionName>,
  wide: QueryFilter<CollectionName>,
): boolean {
  if (narrow.field !== wide.field || narrow.operator !== wide.operator) return false;
  if (wide.operator.startsWith('>')) return compareValues(narrow.value, wide.value) >= 0;
  if (wide.operator.startsWith('<')) return compareValues(narrow.value, wide.value) <= 0;
  return JSON.stringify(narrow.value) === JSON.stringify(wide.value);
}

/** Whether the records cached for `synced` include the result of `query`, as a month includes its weeks. */
export function coversQuery(synced: SyncedQuery, query: RecordQuery): boolean {
  if (!synced.isComplete) {
    return (
      synced.query.limit >= query.limit && getQueryScope(synced.query) === getQueryScope(query)
    );
  }
  return synced.query.filters.every((wide) =>
    query.filters.some((narrow) => impliesFilter(narrow, wide)),
  );
}
