import { useEffect, useEffectEvent, useState } from 'react';

import { attachPhoto } from '@/store/photos/photo-thunks';
import { draftPhotosDiscarded } from '@/store/photos/photos-slice';
import { MAX_PHOTO_COUNT } from '@core/limits';

import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

export interface PhotoAttachmentOptions {
  photoKeys: string[];
  onChange: (photoKeys: string[]) => void;
  /** Reports whether picked photos are still being encoded, and so are not in `photoKeys` yet. */
  onAttachingChange?: (isAttaching: boolean) => void;
}

interface PhotoAttachment {
  pendingCount: number;
  /** Whether the last attempt to add photos went past `MAX_PHOTO_COUNT`. */
  isOverLimit: boolean;
  unreadableCount: number;
  addPhotos: () => Promise<void>;
  removePhoto: (photoKey: string) => void;
}

export function usePhotoAttachment({
  photoKeys,
  onChange,
  onAttachingChange,
}: PhotoAttachmentOptions): PhotoAttachment {
  const { photoPicker } = useServices();
  const dispatch = useAppDispatch();
  const [pendingUris, setPendingUris] = useState<string[]>([]);
  const [isOverLimit, setIsOverLimit] = useState(false);
  const [unreadableCount, setUnreadableCount] = useState(0);

  function updatePendingUris(uris: string[]): void {
    setPendingUris(uris);
    onAttachingChange?.(uris.length > 0);
  }

  const handleAttached = useEffectEvent((photoKey: string | null) => {
    if (photoKey === null) setUnreadableCount(unreadableCount + 1);
    else onChange([...photoKeys, photoKey]);
    updatePendingUris(pendingUris.slice(1));
  });

  // One photo at a time bounds memory, and shows each as soon as it is ready.
  useEffect(() => {
    const [uri] = pendingUris;
    if (uri === undefined) return;
    let isCurrent = true;
    void dispatch(attachPhoto(uri)).then((photoKey) => {
      if (isCurrent) handleAttached(photoKey);
      else if (photoKey !== null) dispatch(draftPhotosDiscarded([photoKey]));
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, pendingUris]);

  async function addPhotos(): Promise<void> {
    const freeCount = MAX_PHOTO_COUNT - photoKeys.length;
    setUnreadableCount(0);
    setIsOverLimit(freeCount === 0);
    if (freeCount === 0) return;
    try {
      const uris = await photoPicker.pickPhotos(freeCount);
      setIsOverLimit(uris.length > freeCount);
      updatePendingUris(uris.slice(0, freeCount));
    } catch {
      // The picker rejects the whole selection when it cannot read one photo.
      setUnreadableCount(1);
    }
  }

  function removePhoto(photoKey: string): void {
    setIsOverLimit(false);
    onChange(photoKeys.filter((key) => key !== photoKey));
    dispatch(draftPhotosDiscarded([photoKey]));
  }

  return { pendingCount: pendingUris.length, isOverLimit, unreadableCount, addPhotos, removePhoto };
}
