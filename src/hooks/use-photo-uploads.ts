import { useEffect } from 'react';

import { deleteLocalPhoto, uploadPhoto } from '@/store/photos/photo-thunks';
import { selectFirstPhotoKey } from '@/store/photos/photos-slice';

import { useAppDispatch, useAppSelector } from './use-store';

/** While mounted, uploads queued photos one at a time and deletes the files of discarded ones. */
export function usePhotoUploads(): void {
  const dispatch = useAppDispatch();
  const queuedKey = useAppSelector((state) => selectFirstPhotoKey(state, 'queued'));
  const discardedKey = useAppSelector((state) => selectFirstPhotoKey(state, 'discarded'));

  useEffect(() => {
    if (queuedKey === null) return;
    const controller = new AbortController();
    void dispatch(uploadPhoto(queuedKey, controller.signal));
    return () => controller.abort();
  }, [dispatch, queuedKey]);

  useEffect(() => {
    if (discardedKey !== null) void dispatch(deleteLocalPhoto(discardedKey));
  }, [dispatch, discardedKey]);
}
