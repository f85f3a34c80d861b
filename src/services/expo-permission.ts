import type { PermissionResponse } from 'expo';

import type { PermissionSource, PermissionStatus } from './permission';

interface ExpoPermissionMethods {
  getResponse(): Promise<PermissionResponse>;
  requestResponse(): Promise<PermissionResponse>;
}

/** Adapts the permission functions of an Expo module. */
export function createExpoPermission(methods: ExpoPermissionMethods): PermissionSource {
  let wasRequestedSinceLaunch = false;

  // Android reports an expired "Only this time" grant as denied, although it will prompt again.
  function toStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
    if (granted) return 'granted';
    return canAskAgain && !wasRequestedSinceLaunch ? 'undetermined' : 'denied';
  }

  async function getPermission(): Promise<PermissionStatus> {
    return toStatus(await methods.getResponse());
  }

  async function requestPermission(): Promise<PermissionStatus> {
    // On Android even a request that shows no prompt can background the app, which locks it.
    if ((await getPermission()) === 'granted') return 'granted';
    wasRequestedSinceLaunch = true;
    return toStatus(await methods.requestResponse());
  }

  return { getPermission, requestPermission };
}
