import { z } from 'zod';

import {
  MAX_MEETING_AUDIO_FILE_COUNT,
  MAX_MEETING_DURATION_SEC,
  MAX_TITLE_LENGTH,
} from '../limits';

import { instantSchema, type OwnedRecord, ownedRecordSchema } from './fields';

/** `no-speech` is the result of a `ready` meeting; the others say why one is `failed`. */
const meetingErrorSchema = z.enum([
  'no-speech',
  'audio',
  'transcription',
  'summary',
  'daily-limit',
  'interrupted',
]);
export type MeetingError = z.infer<typeof meetingErrorSchema>;

/**
 * The owner writes `title`, `startedAt`, `durationSec`, `audioKeys` and the statuses `recording`
 * and `uploading`. The server writes the rest; the owner creates those fields empty.
 */
export const meetingSchema = ownedRecordSchema.extend({
  /** Empty until the user or the summarizer sets it. */
  title: z.string().trim().max(MAX_TITLE_LENGTH),
  startedAt: instantSchema,
  durationSec: z.int().min(0).max(MAX_MEETING_DURATION_SEC),
  audioKeys: z.array(z.string()).max(MAX_MEETING_AUDIO_FILE_COUNT),
  status: z.enum(['recording', 'uploading', 'processing', 'ready', 'failed']),
  /** Fraction of processing that is complete, from 0 to 1. */
  progress: z.number(),
  /** A `processing` meeting whose lease has expired belongs to a run that died. */
  leaseExpiresAt: instantSchema.nullable(),
  summary: z.string().nullable(),
  keyPoints: z.array(z.string()),
  decisions: z.array(z.string()),
  todos: z.array(z.string()),
  error: meetingErrorSchema.nullable(),
});
export type Meeting = z.infer<typeof meetingSchema>;

export function buildNewMeeting(ownedRecord: OwnedRecord): Meeting {
  return {
    ...ownedRecord,
    title: '',
    startedAt: ownedRecord.createdAt,
    durationSec: 0,
    audioKeys: [],
    status: 'recording',
    progress: 0,
    leaseExpiresAt: null,
    summary: null,
    keyPoints: [],
    decisions: [],
    todos: [],
    error: null,
  };
}

/** Converts a measured duration to a valid `durationSec`. */
export function toMeetingDuration(measuredSec: number): number {
  return Math.min(Math.round(measuredSec), MAX_MEETING_DURATION_SEC);
}

/** About five minutes of a transcript, stored apart so that meeting lists stay small. Server-only. */
export const transcriptSegmentSchema = ownedRecordSchema.extend({
  meetingId: z.string(),
  index: z.int(),
  lines: z.array(z.object({ startSec: z.number(), text: z.string() })),
});
export type TranscriptSegment = z.infer<typeof transcriptSegmentSchema>;
export type TranscriptLine = TranscriptSegment['lines'][number];
