import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { loadMediaUri } from '@/store/media/load-media-uri';
import { selectIsPhotoQueued } from '@/store/photos/photos-slice';
import { getRetryDelayMs } from '@/store/retry-delay';
import { selectIsOnline } from '@/store/session-slice';

// A missing file is retried too, because another device may still be uploading it.
const MAX_ATTEMPT_COUNT = 8;

type MediaSource =
  { status: 'ready'; uri: string } | { status: 'loading' | 'uncached' | 'missing' };

export function useMediaSource(key: string): MediaSource {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  // The file moves, and its URI changes, when its upload ends.
  const isQueued = useAppSelector((state) => selectIsPhotoQueued(state, key));
  const [result, setResult] = useState<{ key: string; uri: string | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function loadSource(attemptCount: number): Promise<void> {
      const uri = await dispatch(loadMediaUri(key));
      if (!isCurrent) return;
      setResult({ key, uri });
      if (uri !== null || !isOnline || attemptCount === MAX_ATTEMPT_COUNT) return;
      retryTimer = setTimeout(
        () => void loadSource(attemptCount + 1),
        getRetryDelayMs(attemptCount),
      );
    }

    void loadSource(1);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [dispatch, key, isOnline, isQueued]);

  if (result?.key !== key) return { status: 'loading' };
  if (result.uri !== null) return { status: 'ready', uri: result.uri };
  return { status: isOnline ? 'missing' : 'uncached' };
}
