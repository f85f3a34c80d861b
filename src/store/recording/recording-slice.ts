import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Capture, CapturedAudio, CaptureError } from '@/services/recorder/audio-recorder';
import { type Meeting, toMeetingDuration } from '@core/records/meeting';

type RecordingError = CaptureError | 'microphone-denied' | 'save-failed';
type RecordingPhase = 'idle' | 'recording' | 'paused';

export interface ActiveRecording {
  meeting: Meeting;
  /** The audio files of the captures that have ended. */
  paths: string[];
}

export interface PendingUpload {
  meeting: Meeting;
  uploadedFileCount: number;
}

export type UploadState = { status: 'running'; fraction: number } | { status: 'failed' };

interface RecordingState {
  /** The meeting that is recording or paused. */
  active: ActiveRecording | null;
  /** Null while paused. Persisted, so that a relaunch finds the audio of a killed capture. */
  capture: Capture | null;
  error: RecordingError | null;
  /** Stopped recordings that the server has not accepted yet, by meeting id. */
  pendingUploads: Record<string, PendingUpload>;
  /** A start or a stop is in progress. */
  isBusy: boolean;
  uploadStates: Record<string, UploadState>;
}

const initialState: RecordingState = {
  active: null,
  capture: null,
  error: null,
  pendingUploads: {},
  isBusy: false,
  uploadStates: {},
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    transitionStarted(state) {
      state.isBusy = true;
      state.error = null;
    },
    transitionFailed(state, { payload: error }: PayloadAction<RecordingError>) {
      state.isBusy = false;
      state.error = error;
    },
    captureStarted(state, { payload }: PayloadAction<{ meeting: Meeting; capture: Capture }>) {
      state.isBusy = false;
      state.active ??= { meeting: payload.meeting, paths: [] };
      state.capture = payload.capture;
    },
    captureEnded(
      state,
      { payload }: PayloadAction<CapturedAudio & { error: CaptureError | null }>,
    ) {
      state.capture = null;
      state.error = payload.error;
      if (!state.active) return;
      const { meeting, paths } = state.active;
      paths.push(...payload.paths);
      meeting.durationSec = toMeetingDuration(meeting.durationSec + payload.durationSec);
    },
    recordingRenamed(state, { payload: title }: PayloadAction<string>) {
      if (state.active) state.active.meeting.title = title;
    },
    recordingClosed(state) {
      state.isBusy = false;
      state.active = null;
      state.error = null;
    },
    startErrorCleared(state) {
      if (!state.active) state.error = null;
    },
    uploadQueued(state, { payload: meeting }: PayloadAction<Meeting>) {
      state.pendingUploads[meeting.id] = { meeting, uploadedFileCount: 0 };
      // In one action, so that no stored state has the meeting both active and pending.
      if (state.active?.meeting.id === meeting.id) state.active = null;
    },
    uploadStateChanged(
      state,
      { payload }: PayloadAction<{ meetingId: string; uploadState: UploadState }>,
    ) {
      state.uploadStates[payload.meetingId] = payload.uploadState;
    },
    uploadRetryRequested(state, { payload: meetingId }: PayloadAction<string>) {
      delete state.uploadStates[meetingId];
    },
    fileUploaded(state, { payload: meetingId }: PayloadAction<string>) {
      const upload = state.pendingUploads[meetingId];
      if (upload) upload.uploadedFileCount += 1;
    },
    uploadRemoved(state, { payload: meetingId }: PayloadAction<string>) {
      delete state.pendingUploads[meetingId];
      delete state.uploadStates[meetingId];
    },
  },
  selectors: {
    selectActiveRecording: (state) => state.active,
    selectCapture: (state) => state.capture,
    selectRecordingPhase(state): RecordingPhase {
      if (!state.active) return 'idle';
      return state.capture ? 'recording' : 'paused';
    },
    selectIsForegroundOnly: (state) => state.capture?.isBackgroundAllowed === false,
    selectRecordingError: (state) => state.error,
    selectIsRecorderBusy: (state) => state.isBusy,
    /** Whether a meeting holds the microphone. A paused meeting does not. */
    selectIsRecording: (state) => state.isBusy || state.capture !== null,
    selectPendingUploads: (state) => state.pendingUploads,
    selectUploadState: (state, meetingId: string) => state.uploadStates[meetingId] ?? null,
  },
});

export const {
  transitionStarted,
  transitionFailed,
  captureStarted,
  captureEnded,
  recordingRenamed,
  recordingClosed,
  startErrorCleared,
  uploadQueued,
  uploadStateChanged,
  uploadRetryRequested,
  fileUploaded,
  uploadRemoved,
} = recordingSlice.actions;
export const {
  selectActiveRecording,
  selectCapture,
  selectRecordingPhase,
  selectIsForegroundOnly,
  selectRecordingError,
  selectIsRecorderBusy,
  selectIsRecording,
  selectPendingUploads,
  selectUploadState,
} = recordingSlice.selectors;
