import type { RecordQuery } from '../records/record-query';

/** Newest first. */
export function buildRecentImagesQuery(limit: number): RecordQuery<'generatedImages'> {
  return {
    collection: 'generatedImages',
    filters: [],
    orderBy: [{ field: 'createdAt', direction: 'desc' }],
    limit,
  };
}
