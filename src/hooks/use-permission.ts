import { useState } from 'react';

import type { PermissionSource, PermissionStatus } from '@/services/permission';

import { useForegroundEffect } from './use-foreground-effect';

interface Permission {
  /** Null until the first read. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Rereads the status on return to the foreground, since it changes in the system's settings. */
export function usePermission(source: PermissionSource): Permission {
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useForegroundEffect(() => void source.getPermission().then(setStatus));

  async function requestPermission(): Promise<PermissionStatus> {
    const requestedStatus = await source.requestPermission();
    setStatus(requestedStatus);
    return requestedStatus;
  }

  return { status, requestPermission };
}
