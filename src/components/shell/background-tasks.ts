import { useAlerts } from '@/hooks/use-alerts';
import { useOfflinePrefetch } from '@/hooks/use-offline-prefetch';
import { usePhotoUploads } from '@/hooks/use-photo-uploads';
import { useReceiptSync } from '@/hooks/use-receipt-sync';
import { useRecordingLifecycle } from '@/hooks/use-recording-lifecycle';

/** Runs whichever screen is open. It renders nothing, so its updates re-render no screen. */
export function BackgroundTasks(): null {
  useAlerts();
  useOfflinePrefetch();
  usePhotoUploads();
  useReceiptSync();
  useRecordingLifecycle();
  return null;
}
