import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { PermissionSource, PermissionStatus } from '../permission';
import type { KeyValueStorage } from '../services';
import { StoredValue } from '../stored-value';

import { REMINDER_GROUP_ID } from './notifee-notification';

export function createNotifeePermission(storage: KeyValueStorage): PermissionSource {
  // Android reports `DENIED` before the first request too.
  const wasRequested = new StoredValue(storage, 'notificationPermissionRequested', z.boolean());

  async function getPermission(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      return Platform.OS === 'android' && !(await wasRequested.read()) ? 'undetermined' : 'denied';
    }
    return (await notifee.isChannelBlocked(REMINDER_GROUP_ID)) ? 'denied' : 'granted';
  }

  async function requestPermission(): Promise<PermissionStatus> {
    await wasRequested.write(true);
    await notifee.requestPermission();
    return getPermission();
  }

  return { getPermission, requestPermission };
}
