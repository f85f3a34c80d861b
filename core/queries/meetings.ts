import {
  MAX_MEETING_AUDIO_FILE_COUNT,
  MAX_MEETING_DURATION_SEC,
  MAX_MEETING_LIST_ITEM_COUNT,
  MAX_SEGMENT_DURATION_SEC,
} from '../limits';
import type { RecordQuery } from '../records/record-query';

// No segment spans two audio files, so each file can add one.
const MAX_SEGMENT_COUNT =
  MAX_MEETING_DURATION_SEC / MAX_SEGMENT_DURATION_SEC + MAX_MEETING_AUDIO_FILE_COUNT;

/** Newest first. */
export function buildMeetingsQuery(limit: number): RecordQuery<'meetings'> {
  return {
    collection: 'meetings',
    filters: [],
    orderBy: [{ field: 'startedAt', direction: 'desc' }],
    limit,
  };
}

export function buildMeetingWithAudioQuery(audioKey: string): RecordQuery<'meetings'> {
  return {
    collection: 'meetings',
    filters: [{ field: 'audioKeys', operator: 'array-contains', value: audioKey }],
    orderBy: [],
    limit: 1,
  };
}

export function buildTranscriptQuery(meetingId: string): RecordQuery<'transcriptSegments'> {
  return {
    collection: 'transcriptSegments',
    filters: [{ field: 'meetingId', operator: '==', value: meetingId }],
    orderBy: [{ field: 'index', direction: 'asc' }],
    limit: MAX_SEGMENT_COUNT,
  };
}

export function buildMeetingTasksQuery(meetingId: string): RecordQuery<'tasks'> {
  return {
    collection: 'tasks',
    filters: [{ field: 'sourceMeetingId', operator: '==', value: meetingId }],
    orderBy: [],
    limit: MAX_MEETING_LIST_ITEM_COUNT,
  };
}
