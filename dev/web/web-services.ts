import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFirebaseAuthService } from '@/services/auth/firebase-auth-service';
import { createCommonServices } from '@/services/common-services';
import type { FirebaseClients } from '@/services/firebase/firebase-clients';
import type { Services } from '@/services/services';

import { LOOPBACK_HOST } from '../emulator-config';
import { createFakeBilling } from '../fakes/fake-billing';
import { createFakePushReceiver } from '../fakes/fake-push-receiver';

import { readPreviewSetting } from './preview-settings';
import { createWebAudioRecorder } from './web-audio-recorder';
import { webDateTimePicker } from './web-date-time-picker';
import { webDeviceSecurity } from './web-device-security';
import { createWebFileStore } from './web-file-store';
import { webLoginBrowser } from './web-login-browser';
import { createWebNotificationScheduler } from './web-notification-scheduler';
import { webPhotoLibrary } from './web-photo-library';
import { webSharing } from './web-sharing';
import { webSpeechRecognizer } from './web-speech-recognizer';

export function createWebServices(firebase: FirebaseClients): Services {
  const files = createWebFileStore('documents');
  return {
    ...createCommonServices(firebase),
    auth: createFirebaseAuthService(firebase, webLoginBrowser, AsyncStorage),
    billing: createFakeBilling({
      getOutcome: () => readPreviewSetting('purchase'),
      showMessage: (message) => alert(message),
    }),
    dateTimePicker: webDateTimePicker,
    deviceSecurity: webDeviceSecurity,
    fileCache: createWebFileStore('cache'),
    files,
    haptics: { playImpact() {}, playSuccess() {}, playWarning() {} },
    notifications: createWebNotificationScheduler(),
    photoLibrary: webPhotoLibrary,
    push: createFakePushReceiver(LOOPBACK_HOST),
    recorder: createWebAudioRecorder(files),
    sharing: webSharing,
    speechRecognizer: webSpeechRecognizer,
    openSystemSettings: () => alert('On a phone, this opens the system settings.'),
  };
}
