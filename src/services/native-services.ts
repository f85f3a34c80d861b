import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';

import { expoLoginBrowser } from './auth/expo-login-browser';
import { createFirebaseAuthService } from './auth/firebase-auth-service';
import { unavailableBilling } from './billing/unavailable-billing';
import { createCommonServices } from './common-services';
import { nativeDateTimePicker } from './date-time-picker/native-date-time-picker';
import { expoDeviceSecurity } from './device-security/expo-device-security';
import { createExpoFileStore } from './files/expo-file-store';
import type { FirebaseClients } from './firebase/firebase-clients';
import { expoHaptics } from './haptics/expo-haptics';
import { createNotifeeScheduler } from './notifications/notifee-scheduler';
import { expoPhotoLibrary } from './photos/expo-photo-library';
import { unavailablePushService } from './push/unavailable-push-service';
import { createExpoAudioRecorder } from './recorder/expo-audio-recorder';
import type { Services } from './services';
import { createExpoSharing } from './sharing/expo-sharing';
import { expoSpeechRecognizer } from './speech/expo-speech-recognizer';

export function createNativeServices(firebase: FirebaseClients): Services {
  return {
    ...createCommonServices(firebase),
    auth: createFirebaseAuthService(firebase, expoLoginBrowser, AsyncStorage),
    billing: unavailableBilling,
    dateTimePicker: nativeDateTimePicker,
    deviceSecurity: expoDeviceSecurity,
    fileCache: createExpoFileStore(Paths.cache),
    files: createExpoFileStore(Paths.document),
    haptics: expoHaptics,
    notifications: createNotifeeScheduler(AsyncStorage),
    photoLibrary: expoPhotoLibrary,
    push: unavailablePushService,
    recorder: createExpoAudioRecorder(),
    sharing: createExpoSharing(),
    speechRecognizer: expoSpeechRecognizer,
    openSystemSettings: () => void openSettings(),
  };
}
