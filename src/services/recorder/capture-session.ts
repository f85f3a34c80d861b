import type { RecordingStatus } from 'expo-audio';
import { AppState, Platform } from 'react-native';

import type { CaptureOptions, CaptureResult, CaptureStatus } from './audio-recorder';
import { isStorageFull, preserveCaptureFile, readCapturedAudio } from './capture-files';
import { closeRecorder, type NativeRecording } from './native-recorder';

const CHECK_INTERVAL_MS = 500;
const SILENCE_LEVEL_DB = -55;

function toLevel(meteringDb: number = SILENCE_LEVEL_DB): number {
  return Math.min(Math.max(1 - meteringDb / SILENCE_LEVEL_DB, 0), 1);
}

function getFinishReason({
  hasError,
  mediaServicesDidReset,
}: RecordingStatus): CaptureResult['reason'] {
  // iOS reports a failed write as an ordinary finish.
  if (isStorageFull()) return 'storage-full';
  if (mediaServicesDidReset) return 'interrupted';
  return hasError ? 'failed' : 'completed';
}

/** Monitors a native recording until the app or the system ends it. */
export class CaptureSession {
  private readonly subscriptions: { remove(): void }[];
  private readonly checkTimer: ReturnType<typeof setInterval>;
  /** The last value read while recording. The native one is zero after a stop. */
  private durationSec = 0;
  private endPromise: Promise<void> | null = null;

  constructor(
    private readonly recording: NativeRecording,
    private readonly options: CaptureOptions,
  ) {
    this.checkTimer = setInterval(() => this.checkRecorder(), CHECK_INTERVAL_MS);
    this.subscriptions = [
      AppState.addEventListener('change', () => this.checkRecorder()),
      recording.recorder.addListener('recordingStatusUpdate', (status) => {
        if (status.isFinished) void this.end(getFinishReason(status));
      }),
    ];
  }

  readStatus(): CaptureStatus {
    const { recorder } = this.recording;
    // On iOS the `isRecording` of `getStatus()` can stay true through a call; the property cannot.
    if (this.endPromise || !recorder.isRecording)
      return { durationSec: this.durationSec, level: 0 };
    const { durationMillis, metering } = recorder.getStatus();
    this.durationSec = durationMillis / 1000;
    return { durationSec: this.durationSec, level: toLevel(metering) };
  }

  end(reason: CaptureResult['reason']): Promise<void> {
    this.endPromise ??= this.close(reason);
    return this.endPromise;
  }

  /** Polled, because an interruption pauses the recorder without an event. */
  private checkRecorder(): void {
    const { recorder, capture } = this.recording;
    if (recorder.isRecording) {
      // iOS drops the native limit when it resumes after a call, and runs timers while recording.
      if (this.readStatus().durationSec >= this.options.maxDurationSec) void this.end('completed');
      return;
    }
    const isFinishEventPending = !recorder.getStatus().canRecord;
    if (isFinishEventPending) return;

    // In the background nobody can press Resume, so the recorder stays open for the system to resume.
    if (AppState.currentState === 'active') void this.end('interrupted');
    else if (Platform.OS === 'ios') preserveCaptureFile(capture.id);
  }

  private async close(reason: CaptureResult['reason']): Promise<void> {
    const { recorder, capture } = this.recording;
    clearInterval(this.checkTimer);
    this.subscriptions.forEach((subscription) => subscription.remove());
    const measuredSec = recorder.isRecording ? this.readStatus().durationSec : null;
    await closeRecorder(recorder);

    const audio = readCapturedAudio(capture.id);
    const durationSec = measuredSec ?? Math.max(this.durationSec, audio.durationSec);
    this.options.onEnd({ reason, paths: audio.paths, durationSec });
  }
}
