import type { Meeting, MeetingError } from '@core/records/meeting';

import type { UploadState } from './recording-slice';

/** What the user sees: the stored status, refined by this device's upload. */
export type MeetingStatus =
  | { stage: 'recording' | 'waiting' | 'upload-failed' | 'no-speech' }
  | { stage: 'ready' }
  | { stage: 'uploading' | 'processing'; fraction: number }
  | { stage: 'failed'; error: Exclude<MeetingError, 'no-speech'> };

interface StatusContext {
  /** Null when this device is not uploading the meeting. */
  uploadState: UploadState | null;
  isOnline: boolean;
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
  if (status === 'processing') return { stage: status, fraction: progress };
  return { stage: status, error: error ?? 'interrupted' };
}
