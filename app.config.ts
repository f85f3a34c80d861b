// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { ios as permissionTexts } from './assets/locales/en.json';
import { version } from './package.json';
import { parseAppConfig } from './src/config/app-config';
import { COLORS } from './src/constants/theme';

const APPLICATION_ID = 'app.doran';
const microphonePermission = permissionTexts.NSMicrophoneUsageDescription;
const photosPermission = permissionTexts.NSPhotoLibraryUsageDescription;

/** Libraries and the template declare these, but the app does not use them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'CAMERA',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
];

const config: ExpoConfig = {
  name: 'Doran',
  slug: 'doran',
  scheme: 'doran',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: COLORS.background,
  primaryColor: COLORS.accent,
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', ko: './assets/locales/ko.json' },
  extra: parseAppConfig(process.env),
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.onAccent,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-router',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: COLORS.background },
    ],
    [
      'expo-audio',
      { microphonePermission, enableBackgroundRecording: true, enableBackgroundPlayback: false },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission,
        speechRecognitionPermission: permissionTexts.NSSpeechRecognitionUsageDescription,
        androidSpeechServicePackages: [
          'com.google.android.googlequicksearchbox',
          'com.google.android.tts',
        ],
      },
    ],
    // `microphonePermission: false` here would block RECORD_AUDIO for the whole app.
    ['expo-image-picker', { photosPermission, microphonePermission, cameraPermission: false }],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: permissionTexts.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    ['expo-local-authentication', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    './plugins/with-accent-color',
    './plugins/with-notification-icon',
    './plugins/with-storage-size',
  ],
};

export default config;
