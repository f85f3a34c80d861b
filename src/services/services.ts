import type { Instant } from '@core/records/fields';

import type { ApiClient } from './api/api-client';
import type { AuthService } from './auth/auth-service';
import type { Billing } from './billing/billing';
import type { DateTimePicker } from './date-time-picker/date-time-picker';
import type { DeviceInfo } from './device/device-info';
import type { DeviceSecurity } from './device-security/device-security';
import type { FileStore } from './files/file-store';
import type { Haptics } from './haptics/haptics';
import type { NetworkMonitor } from './network/network-monitor';
import type { NotificationScheduler } from './notifications/notification-scheduler';
import type { PhotoLibrary } from './photos/photo-library';
import type { PhotoPicker } from './photos/photo-picker';
import type { PushService } from './push/push-service';
import type { AudioRecorder } from './recorder/audio-recorder';
import type { RecordGateway } from './records/record-gateway';
import type { Sharing } from './sharing/sharing';
import type { SpeechRecognizer } from './speech/speech-recognizer';
import type { SpeechSynthesizer } from './speech/speech-synthesizer';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything that the app needs from the device and the server. Each entry point hands one in. */
export interface Services {
  api: ApiClient;
  auth: AuthService;
  billing: Billing;
  dateTimePicker: DateTimePicker;
  device: DeviceInfo;
  deviceSecurity: DeviceSecurity;
  /** Files that the system may purge. */
  fileCache: FileStore;
  files: FileStore;
  haptics: Haptics;
  network: NetworkMonitor;
  notifications: NotificationScheduler;
  photoLibrary: PhotoLibrary;
  photoPicker: PhotoPicker;
  push: PushService;
  recorder: AudioRecorder;
  records: RecordGateway;
  sharing: Sharing;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  storage: KeyValueStorage;
  createId: () => string;
  getNow: () => Instant;
  /** Opens this app's page in the phone's settings. */
  openSystemSettings: () => void;
}
