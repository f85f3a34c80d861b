import type { PermissionStatus } from '@/services/permission';
import type {
  AudioRecorder,
  CapturedAudio,
  CaptureOptions,
  CaptureResult,
  CaptureStatus,
  StartCaptureResult,
} from '@/services/recorder/audio-recorder';

import type { InMemoryFileStore } from './in-memory-file-store';

/** Each capture writes `capture-<number>.aac` to `files` and lasts `durationSec`. */
export class FakeAudioRecorder implements AudioRecorder {
  permission: PermissionStatus = 'granted';
  durationSec = 60;
  session: (CaptureOptions & { id: string }) | null = null;
  private captureCount = 0;

  constructor(private readonly files: InMemoryFileStore) {}

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  requestPermission(): Promise<PermissionStatus> {
    return this.getPermission();
  }

  async startCapture(options: CaptureOptions): Promise<StartCaptureResult> {
    const id = `capture-${++this.captureCount}.aac`;
    this.session = { ...options, id };
    this.files.paths.add(id);
    return { ok: true, capture: { id, isBackgroundAllowed: true } };
  }

  async stopCapture(): Promise<void> {
    this.endCapture('requested');
  }

  getStatus(): CaptureStatus | null {
    return this.session && { durationSec: this.durationSec, level: 0 };
  }

  async recoverCapture(captureId: string): Promise<CapturedAudio> {
    return { paths: [captureId], durationSec: this.durationSec };
  }

  endCapture(reason: CaptureResult['reason']): void {
    const { session, durationSec } = this;
    this.session = null;
    session?.onEnd({ reason, durationSec, paths: durationSec > 0 ? [session.id] : [] });
  }
}
