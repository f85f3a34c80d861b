import type { RecorderState, RecordingStartOptions, RecordingStatus } from 'expo-audio';

const DOCUMENT_URI = 'file:///documents';
const BYTES_PER_SEC = 4_109.375;

/** Models expo-audio 57's AudioRecorder.swift and AudioRecorder.kt, including their defects. */
class FakeNativeRecorder {
  isRecording = false;
  uri = '';
  /** Like a file descriptor, it follows a rename. */
  file = { size: 0 };
  isOpen = false;
  durationSec = 0;
  limitSec = Infinity;
  private listener: ((status: RecordingStatus) => void) | null = null;

  async prepareToRecordAsync(): Promise<void> {
    if (
      device.platform === 'android' &&
      device.allowsBackgroundRecording &&
      !device.allowsNotifications
    ) {
      throw new Error('NotificationPermissionsException');
    }
    this.uri = `${DOCUMENT_URI}/Audio/recording-${device.recorders.push(this)}.aac`;
    this.isOpen = true;
    this.createFile();
  }

  createFile(): void {
    this.file = { size: 0 };
    device.files.set(this.uri, this.file);
  }

  record({ forDuration = Infinity }: RecordingStartOptions = {}): void {
    this.isRecording = this.isOpen && !device.isInCall;
    this.limitSec = forDuration;
  }

  async stop(): Promise<void> {
    this.finish();
  }

  finish(status: Partial<RecordingStatus> = {}): void {
    this.release();
    this.listener?.({
      id: 'recorder',
      isFinished: true,
      hasError: false,
      error: null,
      url: this.uri,
      ...status,
    });
  }

  release(): void {
    this.isRecording = false;
    this.isOpen = false;
    this.durationSec = 0;
  }

  getStatus(): Partial<RecorderState> {
    return {
      canRecord: this.isOpen,
      durationMillis: this.durationSec * 1000,
      metering: device.meteringDb,
    };
  }

  addListener(_eventName: string, listener: (status: RecordingStatus) => void): { remove(): void } {
    this.listener = listener;
    return { remove: () => (this.listener = null) };
  }

  recordOneSecond(): void {
    if (!this.isRecording) return;
    this.durationSec += 1;
    this.file.size += BYTES_PER_SEC;
    if (this.durationSec >= this.limitSec) this.finish();
  }
}

class FakeFile {
  private readonly uri: string;
  readonly name: string;

  constructor(directoryUri: string, path: string) {
    this.uri = `${directoryUri}/${path}`;
    this.name = path.slice(path.lastIndexOf('/') + 1);
  }

  get exists(): boolean {
    return device.files.has(this.uri);
  }

  get size(): number {
    return device.files.get(this.uri)?.size ?? 0;
  }

  rename(name: string): void {
    const file = device.files.get(this.uri);
    if (!file) throw new Error(`${this.uri} does not exist`);
    device.files.set(this.uri.replace(this.name, name), file);
    device.files.delete(this.uri);
  }
}

export class FakeDevice {
  readonly recorders: FakeNativeRecorder[] = [];
  readonly files = new Map<string, { size: number }>();
  readonly appStateListeners = new Set<() => void>();
  appState = 'active';
  allowsBackgroundRecording = false;
  allowsNotifications = true;
  isInCall = false;
  isKeptAwake = false;
  freeSpaceBytes = 1e9;
  meteringDb: number | undefined;

  constructor(readonly platform: 'ios' | 'android') {}

  /** Android runs no JavaScript timers in the background. */
  async advanceTime(durationSec: number): Promise<void> {
    for (let second = 0; second < durationSec; second += 1) {
      this.recorders.forEach((recorder) => recorder.recordOneSecond());
      const areTimersRunning = this.platform === 'ios' || this.appState === 'active';
      jest.advanceTimersByTime(areTimersRunning ? 1000 : 0);
    }
    await jest.advanceTimersByTimeAsync(0);
  }

  async setAppState(appState: 'active' | 'background'): Promise<void> {
    this.appState = appState;
    if (!this.allowsBackgroundRecording) {
      if (appState === 'active') this.resumeRecorders();
      else this.pauseRecorders();
    }
    this.appStateListeners.forEach((listener) => listener());
    await this.advanceTime(0);
  }

  startCall(): void {
    this.isInCall = true;
    this.pauseRecorders();
  }

  endCall(outcome: 'stays-paused' | 'appends' | 'recreates-file'): void {
    this.isInCall = false;
    if (outcome === 'recreates-file') this.recorders.forEach((recorder) => recorder.createFile());
    if (outcome !== 'stays-paused') this.resumeRecorders();
  }

  async finishRecorder(status: Partial<RecordingStatus> = {}): Promise<void> {
    this.recorders.at(-1)?.finish(status);
    await this.advanceTime(0);
  }

  private pauseRecorders(): void {
    this.recorders.forEach((recorder) => (recorder.isRecording = false));
  }

  private resumeRecorders(): void {
    this.recorders.forEach((recorder) => recorder.record());
  }
}

let device: FakeDevice;

/** Replaces the device behind `NATIVE_MODULES`. */
export function resetFakeDevice(platform: FakeDevice['platform']): FakeDevice {
  device = new FakeDevice(platform);
  return device;
}

/** The modules for `jest.mock`, by package name. */
export const NATIVE_MODULES = {
  'expo-audio': {
    AudioModule: { AudioRecorder: FakeNativeRecorder },
    AudioQuality: {},
    IOSOutputFormat: {},
    async setAudioModeAsync(mode: { allowsBackgroundRecording: boolean }): Promise<void> {
      device.allowsBackgroundRecording = mode.allowsBackgroundRecording;
    },
  },
  'expo-file-system': {
    File: FakeFile,
    Paths: {
      document: DOCUMENT_URI,
      get availableDiskSpace(): number {
        return device.freeSpaceBytes;
      },
    },
  },
  'expo-keep-awake': {
    async activateKeepAwakeAsync(): Promise<void> {
      device.isKeptAwake = true;
    },
    async deactivateKeepAwake(): Promise<void> {
      device.isKeptAwake = false;
    },
  },
  'react-native': {
    Platform: {
      get OS(): string {
        return device.platform;
      },
    },
    AppState: {
      get currentState(): string {
        return device.appState;
      },
      addEventListener(_eventName: string, listener: () => void): { remove(): void } {
        device.appStateListeners.add(listener);
        return { remove: () => device.appStateListeners.delete(listener) };
      },
    },
  },
};
