import type { RecordQuery } from '../records/record-query';

/** Newest first. */
export function buildRecentMessagesQuery(limit: number): RecordQuery<'messages'> {
  return {
    collection: 'messages',
    filters: [],
    orderBy: [{ field: 'createdAt', direction: 'desc' }],
    limit,
  };
}
