import { MOODS } from '../records/diary-entry';
import type { RecordQuery } from '../records/record-query';

export const DIARY_PAGE_SIZE = 20;

/** Newest first. */
export function buildDiaryTimelineQuery(limit: number): RecordQuery<'diaryEntries'> {
  return {
    collection: 'diaryEntries',
    filters: [],
    orderBy: [
      { field: 'date', direction: 'desc' },
      { field: 'createdAt', direction: 'desc' },
    ],
    limit,
  };
}

/** Firestore allows one `array-contains` filter, so the caller checks any other tokens. */
export function buildDiarySearchQuery(token: string, limit: number): RecordQuery<'diaryEntries'> {
  return {
    ...buildDiaryTimelineQuery(limit),
    filters: [{ field: 'searchTokens', operator: 'array-contains', value: token }],
  };
}

export function buildEarliestMoodQuery(): RecordQuery<'diaryEntries'> {
  return {
    collection: 'diaryEntries',
    filters: [{ field: 'mood', operator: 'in', value: [...MOODS] }],
    orderBy: [{ field: 'date', direction: 'asc' }],
    limit: 1,
  };
}

export function buildEntryWithPhotoQuery(photoKey: string): RecordQuery<'diaryEntries'> {
  return {
    collection: 'diaryEntries',
    filters: [{ field: 'photoKeys', operator: 'array-contains', value: photoKey }],
    orderBy: [],
    limit: 1,
  };
}
