import type { CaptureResult } from '@/services/recorder/audio-recorder';
import {
  MAX_MEETING_AUDIO_FILE_COUNT,
  MAX_MEETING_DURATION_SEC,
  MAX_TITLE_LENGTH,
} from '@core/limits';
import { buildMediaKey } from '@core/records/media-key';
import { buildNewMeeting, type Meeting } from '@core/records/meeting';

import type { AppThunk } from '../types';

import { queueMeetingUpload } from './meeting-upload';
import {
  type ActiveRecording,
  captureEnded,
  captureStarted,
  recordingClosed,
  selectActiveRecording,
  selectCapture,
  selectIsRecorderBusy,
  selectIsRecording,
  transitionFailed,
  transitionStarted,
} from './recording-slice';

/** A capture produces one more file for each interruption, so it starts only with this many to spare. */
const RESERVED_FILE_COUNT = 20;

function getAudioKey({ userId, id }: Meeting, fileIndex: number): string {
  return buildMediaKey(userId, 'audio', `${id}-${fileIndex}.aac`);
}

function listAudioKeys({ meeting, paths }: ActiveRecording): string[] {
  return paths.map((_path, index) => getAudioKey(meeting, index));
}

function hasReachedLimit({ meeting, paths }: ActiveRecording): boolean {
  return (
    meeting.durationSec >= MAX_MEETING_DURATION_SEC ||
    paths.length + RESERVED_FILE_COUNT > MAX_MEETING_AUDIO_FILE_COUNT
  );
}

function handleCaptureEnd({ reason, ...audio }: CaptureResult): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushStorage }) => {
    const error = reason === 'requested' || reason === 'completed' ? null : reason;
    dispatch(captureEnded({ ...audio, error }));
    const recording = selectActiveRecording(getState());
    await flushStorage();
    if (reason === 'completed' || (recording && hasReachedLimit(recording)))
      await dispatch(finishRecording());
  };
}

/** Starts a meeting named `title`, or resumes the paused one. */
export function startRecording(title: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, userId, flushStorage }) => {
    if (selectIsRecording(getState())) return;
    dispatch(transitionStarted());
    if ((await services.recorder.requestPermission()) !== 'granted') {
      dispatch(transitionFailed('microphone-denied'));
      return;
    }

    const meeting = selectActiveRecording(getState())?.meeting ?? {
      ...buildNewMeeting({ id: services.createId(), userId, createdAt: services.getNow() }),
      title,
    };
    const result = await services.recorder.startCapture({
      maxDurationSec: MAX_MEETING_DURATION_SEC - meeting.durationSec,
      onEnd: (captureResult) => void dispatch(handleCaptureEnd(captureResult)),
    });
    dispatch(
      result.ok
        ? captureStarted({ meeting, capture: result.capture })
        : transitionFailed(result.error),
    );
    await flushStorage();
  };
}

export function pauseRecording(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) => services.recorder.stopCapture();
}

/** Moves each file to its media key and queues the upload. Repeating it after a kill moves the rest. */
function saveRecording({ meeting, paths }: ActiveRecording): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    for (const [index, path] of paths.entries()) {
      const file = await services.files.getFileInfo(path);
      if (file) await services.files.moveFile(file.uri, getAudioKey(meeting, index));
    }
    await dispatch(
      queueMeetingUpload({
        ...meeting,
        title: meeting.title.trim().slice(0, MAX_TITLE_LENGTH),
        audioKeys: listAudioKeys({ meeting, paths }),
        status: 'uploading',
      }),
    );
  };
}

/** Stops the active recording, if any. Resolves once it is stored on the device, before its upload. */
export function finishRecording(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, flushStorage }) => {
    if (!selectActiveRecording(getState()) || selectIsRecorderBusy(getState())) return;
    dispatch(transitionStarted());
    try {
      await services.recorder.stopCapture();
      const recording = selectActiveRecording(getState());
      if (recording?.paths.length) await dispatch(saveRecording(recording));
      dispatch(recordingClosed());
    } catch {
      dispatch(transitionFailed('save-failed'));
    }
    await flushStorage();
  };
}

export function discardRecording(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, flushStorage }) => {
    await services.recorder.stopCapture();
    const recording = selectActiveRecording(getState());
    if (!recording) return;
    // A failed save can have moved some files to their keys.
    const paths = [...recording.paths, ...listAudioKeys(recording)];
    dispatch(recordingClosed());
    await flushStorage();
    await Promise.all(paths.map((path) => services.files.deleteFile(path)));
  };
}

/** After the app was killed while recording, keeps what was written and leaves the meeting paused. */
export function recoverRecording(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const capture = selectCapture(getState());
    // Android can recreate the UI while the process, and so the capture, continues.
    if (!capture || services.recorder.getStatus() !== null) return;
    const audio = await services.recorder.recoverCapture(capture.id);
    if (selectCapture(getState()) === capture)
      await dispatch(handleCaptureEnd({ ...audio, reason: 'interrupted' }));
  };
}
