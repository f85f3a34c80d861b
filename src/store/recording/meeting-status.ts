import type { Instant } from '@core/records/fields';
import { hasActiveRun, type Meeting, type MeetingError } from '@core/records/meeting';

import type { UploadState } from './recording-slice';

/** What the user sees: the stored status, refined by this device's upload and by the clock. */
export type MeetingStatus =
  | { stage: 'recording' | 'waiting' | 'upload-failed' | 'no-speech' }
  | { stage: 'ready' }
  | { stage: 'uploading' | 'processing'; fraction: number }
  | { stage: 'failed'; error: Exclude<MeetingError, 'no-speech'> };

interface StatusContext {
  /** Null when this device is not uploading the meeting. */
  uploadState: UploadState | null;
  isOnline: boolean;
  now: Instant;
}

function getUploadStatus({ uploadState, isOnline }: StatusContext): MeetingStatus {
  if (!uploadState || !isOnline) return { stage: 'waiting' };
  if (uploadState.status === 'failed') return { stage: 'upload-failed' };
  return { stage: 'uploading', fraction: uploadState.fraction };
}

export function getMeetingStatus(meeting: Meeting, context: StatusContext): MeetingStatus {
  const { status, error, progress } = meeting;
  if (error === 'no-speech') return { stage: error };
  if (status === 'recording' || status === 'ready') return { stage: status };
  if (status === 'uploading') return getUploadStatus(context);

  // Offline, the cached lease expires although the run may be renewing it.
  const isRunning =
    status === 'processing' && (!context.isOnline || hasActiveRun(meeting, context.now));
  return isRunning
    ? { stage: 'processing', fraction: progress }
    : { stage: 'failed', error: error ?? 'interrupted' };
}
