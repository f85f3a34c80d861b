import { useEffect } from 'react';

import { startMeetingUploads } from '@/store/recording/meeting-upload';
import { recoverRecording } from '@/store/recording/recording-thunks';

import { useAppStore } from './use-store';

/** Recovers a killed recording and uploads stopped ones. Mount it once for the signed-in user. */
export function useRecordingLifecycle(): void {
  const store = useAppStore();
  useEffect(() => {
    void store.dispatch(recoverRecording());
    return startMeetingUploads(store);
  }, [store]);
}
