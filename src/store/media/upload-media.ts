import type { NetworkMonitor } from '@/services/network/network-monitor';
import type { Services } from '@/services/services';

import { getRetryDelayMs } from '../retry-delay';
import { selectIsOnline } from '../session-slice';
import type { AppThunk } from '../types';

interface MediaUpload {
  /** The media key, which is also the file's path in `services.files`. */
  key: string;
  signal: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** `rejected` is permanent: the file is missing, empty, too large or of an unsupported type. */
type UploadResult = 'uploaded' | 'rejected' | 'aborted';

/** Rejects if the transfer fails. */
export async function attemptUpload(
  { api, files }: Services,
  { key, signal, onProgress }: MediaUpload,
): Promise<UploadResult | 'failed'> {
  const file = await files.getFileInfo(key);
  if (!file) return 'rejected';
  const result = await api.call('createUploadUrl', { key, sizeBytes: file.sizeBytes });
  if (signal.aborted) return 'aborted';
  if (!result.ok) return result.code === 'invalid-argument' ? 'rejected' : 'failed';
  await files.uploadFile(key, { ...result.data, signal, onProgress });
  return 'uploaded';
}

/** Resolves after `delayMs`, or earlier when the device reconnects or `signal` aborts. */
export function waitForRetry(
  network: NetworkMonitor,
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    let wasOffline = false;
    const timer = setTimeout(stopWaiting, delayMs);
    const unsubscribe = network.subscribe((isOnline) => {
      if (isOnline && wasOffline) stopWaiting();
      wasOffline = !isOnline;
    });
    signal.addEventListener('abort', stopWaiting);
    if (signal.aborted) stopWaiting();

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}

/** Uploads a local file, retrying with backoff until `signal` aborts. Keeps the file. Never rejects. */
export function uploadMedia(upload: MediaUpload): AppThunk<Promise<UploadResult>> {
  return async (_dispatch, getState, { services }) => {
    let failureCount = 0;
    while (!upload.signal.aborted) {
      if (selectIsOnline(getState())) {
        const result = await attemptUpload(services, upload).catch(() => 'failed' as const);
        if (result !== 'failed') return result;
      }
      failureCount += 1;
      await waitForRetry(services.network, getRetryDelayMs(failureCount), upload.signal);
    }
    return 'aborted';
  };
}
