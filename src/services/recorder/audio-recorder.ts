import type { PermissionSource } from '../permission';

export type CaptureError = 'interrupted' | 'storage-full' | 'failed';

export interface CapturedAudio {
  /** Non-empty files in playing order, relative to the document directory. */
  paths: string[];
  durationSec: number;
}

export interface CaptureResult extends CapturedAudio {
  /** `completed` is the duration limit, or the Stop button of Android's notification. */
  reason: 'requested' | 'completed' | CaptureError;
}

export interface CaptureOptions {
  maxDurationSec: number;
  /** Called once, after the microphone is released. */
  onEnd(result: CaptureResult): void;
}

/** One span of recording, from a start or resume to the next pause or stop. */
export interface Capture {
  id: string;
  /** When false, recording needs the app in the foreground, and the screen is kept awake. */
  isBackgroundAllowed: boolean;
}

export type StartCaptureResult =
  { ok: true; capture: Capture } | { ok: false; error: CaptureError };

export interface CaptureStatus {
  durationSec: number;
  /** The input level, from 0 to 1. */
  level: number;
}

/**
 * Records one capture at a time. There is no pause, because the system can resume a paused
 * recorder unasked: pausing a meeting ends its capture, and resuming starts another.
 */
export interface AudioRecorder extends PermissionSource {
  startCapture(options: CaptureOptions): Promise<StartCaptureResult>;
  /** Resolves after `onEnd`. Does nothing when no capture is running. */
  stopCapture(): Promise<void>;
  /** Null when no capture is running. */
  getStatus(): CaptureStatus | null;
  /** Returns what a capture had written when the app was killed. */
  recoverCapture(captureId: string): Promise<CapturedAudio>;
}
