import { execSync } from 'node:child_process';

const INTROSPECT_COMMAND =
  'npx dotenv -e dev/tools.env -e .env.example -- expo config --type introspect --json';

let infoPlist;
let manifest;
let androidStyles;

beforeAll(() => {
  const { ios, android } = JSON.parse(execSync(INTROSPECT_COMMAND, { encoding: 'utf8' }))._internal
    .modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
  androidStyles = android.styles.resources.style;
});

it('acceptance check 10: iOS has the audio background mode and no other', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
});

it('acceptance check 10: Android has a microphone foreground service', () => {
  const serviceTypes = manifest.application[0].service.map(
    ({ $ }) => $['android:foregroundServiceType'],
  );

  expect(serviceTypes).toEqual(['microphone']);
});

it('asks Android only for permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('asks iOS only for permissions that the app uses', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual([
    'NSFaceIDUsageDescription',
    // expo-dev-client removes this one from release builds.
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ]);
});

it('turns Android backup off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it("gives Android's dialogs the app's primary colour", () => {
  const appTheme = androidStyles.find(({ $ }) => $.name === 'AppTheme');

  expect(appTheme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorPrimary' });
});
