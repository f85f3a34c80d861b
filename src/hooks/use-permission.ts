import { useEffect, useState } from 'react';

import type { PermissionSource, PermissionStatus } from '@/services/permission';

import { useAppStateChange } from './use-app-state-change';

interface Permission {
  /** Null until the first read. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Rereads the status on return to the foreground, since it changes in the system's settings. */
export function usePermission(source: PermissionSource): Permission {
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void source.getPermission().then(setStatus);
  }, [source]);
  useAppStateChange((appState) => {
    if (appState === 'active') void source.getPermission().then(setStatus);
  });

  async function requestPermission(): Promise<PermissionStatus> {
    const requestedStatus = await source.requestPermission();
    setStatus(requestedStatus);
    return requestedStatus;
  }

  return { status, requestPermission };
}
