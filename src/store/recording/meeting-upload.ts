import type { Meeting } from '@core/records/meeting';
import { buildCreateMutation } from '@core/records/mutation';

import { attemptUpload, waitForRetry } from '../media/upload-media';
import { enqueueMutations, flushMutationQueue } from '../queue/queue-thunks';
import { selectHasPendingMutation } from '../record-selectors';
import { getRetryDelayMs } from '../retry-delay';
import { selectIsOnline } from '../session-slice';
import type { AppStore, AppThunk } from '../types';

import {
  fileUploaded,
  type PendingUpload,
  selectPendingUploads,
  selectUploadState,
  uploadQueued,
  uploadRemoved,
  uploadStateChanged,
} from './recording-slice';

// The call lasts as long as the run and survives this timeout. The next call answers `processing`.
const PROCESSING_ACKNOWLEDGEMENT_TIMEOUT_MS = 30_000;

type AttemptResult = Awaited<ReturnType<typeof attemptUpload>>;

/** Each of the meeting's audio files must be in `services.files` under its key. */
export function queueMeetingUpload(meeting: Meeting): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushStorage }) => {
    await dispatch(enqueueMutations([buildCreateMutation('meetings', meeting)]));
    dispatch(uploadQueued(meeting));
    await flushStorage();
  };
}

/** Ends the meeting's upload and deletes its audio from the device. */
export function removeMeetingUpload({ id, audioKeys }: Meeting): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, flushStorage }) => {
    await Promise.all(audioKeys.map((key) => services.files.deleteFile(key)));
    dispatch(uploadRemoved(id));
    await flushStorage();
  };
}

function buildProgressAction(
  { id, audioKeys }: Meeting,
  sentFileCount: number,
): ReturnType<typeof uploadStateChanged> {
  return uploadStateChanged({
    meetingId: id,
    uploadState: { status: 'running', fraction: sentFileCount / audioKeys.length },
  });
}

/** Sends the record and the remaining audio files, then asks the server to process them. */
function attemptMeetingUpload(
  { meeting, uploadedFileCount }: PendingUpload,
  signal: AbortSignal,
): AppThunk<Promise<AttemptResult>> {
  return async (dispatch, getState, { services, flushStorage }) => {
    dispatch(buildProgressAction(meeting, uploadedFileCount));
    if (!selectIsOnline(getState())) return 'failed';
    await dispatch(flushMutationQueue());
    if (selectHasPendingMutation(getState(), 'meetings', meeting.id)) return 'failed';

    for (const [index, key] of meeting.audioKeys.entries()) {
      if (index < uploadedFileCount) continue;
      const result = await attemptUpload(services, {
        key,
        signal,
        onProgress: (fraction) => dispatch(buildProgressAction(meeting, index + fraction)),
      });
      if (signal.aborted) return 'aborted';
      if (result !== 'uploaded') return result;
      dispatch(fileUploaded(meeting.id));
      await flushStorage();
    }

    const response = await services.api.call(
      'processMeeting',
      { meetingId: meeting.id },
      { timeoutMs: PROCESSING_ACKNOWLEDGEMENT_TIMEOUT_MS },
    );
    if (signal.aborted) return 'aborted';
    if (response.ok) {
      await dispatch(removeMeetingUpload(meeting));
      return 'uploaded';
    }
    // This device has the only copy of the audio, so only a deletion here may discard it.
    if (response.code === 'not-found') await dispatch(queueMeetingUpload(meeting));
    return 'failed';
  };
}

function uploadMeeting(meetingId: string, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    for (let attemptCount = 1; !signal.aborted; attemptCount += 1) {
      const upload = selectPendingUploads(getState())[meetingId];
      if (!upload) return;
      const result = await dispatch(attemptMeetingUpload(upload, signal)).catch(() => 'failed');
      if (result === 'uploaded' || signal.aborted) return;
      dispatch(uploadStateChanged({ meetingId, uploadState: { status: 'failed' } }));
      if (result === 'rejected') return;
      await waitForRetry(services.network, getRetryDelayMs(attemptCount), signal);
    }
  };
}

/** Keeps one upload running for each pending meeting, until the returned function is called. */
export function startMeetingUploads(store: AppStore): () => void {
  const controllers = new Map<string, AbortController>();

  function reconcileUploads(): void {
    const pendingUploads = selectPendingUploads(store.getState());
    for (const [meetingId, controller] of controllers) {
      const isRetryRequested = selectUploadState(store.getState(), meetingId) === null;
      if (meetingId in pendingUploads && !isRetryRequested) continue;
      controllers.delete(meetingId);
      controller.abort();
    }
    for (const meetingId of Object.keys(pendingUploads)) {
      if (controllers.has(meetingId)) continue;
      const controller = new AbortController();
      controllers.set(meetingId, controller);
      void store.dispatch(uploadMeeting(meetingId, controller.signal));
    }
  }

  const unsubscribe = store.subscribe(reconcileUploads);
  reconcileUploads();
  return () => {
    unsubscribe();
    controllers.forEach((controller) => controller.abort());
  };
}
