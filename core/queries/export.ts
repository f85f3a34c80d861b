import type { CollectionName } from '../records/collections';
import type { RecordQuery } from '../records/record-query';

const EXPORT_PAGE_SIZE = 200;

/** Pages by id, which is unique and immutable. An empty `afterId` gives the first page. */
export function buildExportPageQuery<C extends CollectionName>(
  collection: C,
  afterId: string,
): RecordQuery<C> {
  return {
    collection,
    filters: [{ field: 'id', operator: '>', value: afterId }],
    orderBy: [{ field: 'id', direction: 'asc' }],
    limit: EXPORT_PAGE_SIZE,
  };
}
