import { randomUUID } from 'node:crypto';

import type { Session } from '@/services/auth/auth-service';
import { unavailableBilling } from '@/services/billing/unavailable-billing';
import { nativeDateTimePicker } from '@/services/date-time-picker/native-date-time-picker';
import type { PermissionSource } from '@/services/permission';
import { unavailablePushService } from '@/services/push/unavailable-push-service';
import type { Services } from '@/services/services';
import { FakeAudioRecorder } from '@/store/testing/fake-audio-recorder';
import { InMemoryFileStore } from '@/store/testing/in-memory-file-store';
import { createMemoryStorage } from '@/store/testing/test-store';
import { TEST_NOW, TEST_TIME_ZONE } from '@core/testing/builders';

const grantedPermission: PermissionSource = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
};

function createMockAuth(session: Session | null): Services['auth'] {
  return {
    getCachedSession: async () => session,
    subscribe(observer) {
      observer.onChange(session);
      return jest.fn();
    },
    signIn: jest.fn(),
    completeSignIn: async () => 'refused',
    signOut: jest.fn(),
  };
}

function createMockNotifications(): Services['notifications'] {
  return {
    ...grantedPermission,
    canScheduleExactly: async () => true,
    listPendingAlerts: async () => [],
    listDisplayedAlerts: async () => [],
    subscribeToPresses: () => jest.fn(),
    openExactAlarmSettings: jest.fn(),
    scheduleAlert: jest.fn(),
    displayAlert: jest.fn(),
    cancelAlert: jest.fn(),
    cancelAllAlerts: jest.fn(),
    setActionHandler: jest.fn(),
  };
}

/** Every service, as an in-memory fake or a mock, for tests that render the whole app. */
export function createTestServices(
  session: Session | null,
  records: Services['records'],
): Services {
  const files = new InMemoryFileStore();
  return {
    api: {
      call: async () => ({
        ok: false,
        code: 'unavailable',
        message: 'Component tests have no server',
      }),
    },
    auth: createMockAuth(session),
    billing: unavailableBilling,
    dateTimePicker: nativeDateTimePicker,
    device: { appVersion: '1.0.0', getLanguage: () => 'en', getTimeZone: () => TEST_TIME_ZONE },
    deviceSecurity: { authenticateOwner: jest.fn(), setAppSwitcherProtection: jest.fn() },
    fileCache: new InMemoryFileStore(),
    files,
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() },
    network: { subscribe: () => jest.fn() },
    notifications: createMockNotifications(),
    photoLibrary: { saveImage: jest.fn() },
    photoPicker: { pickPhotos: jest.fn(), encodePhoto: jest.fn() },
    push: unavailablePushService,
    recorder: new FakeAudioRecorder(files),
    records,
    sharing: { shareFile: jest.fn(), shareText: jest.fn() },
    speechRecognizer: {
      ...grantedPermission,
      startRecognition: () => ({ stop: jest.fn(), abort: jest.fn() }),
    },
    speechSynthesizer: { speakText: jest.fn(), stopSpeaking: jest.fn() },
    storage: createMemoryStorage(),
    createId: randomUUID,
    getNow: () => TEST_NOW,
    openSystemSettings: jest.fn(),
  };
}
