import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/toast-host';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import { attachPhoto } from '@/store/photos/photo-thunks';
import { draftPhotosDiscarded } from '@/store/photos/photos-slice';
import { MAX_PHOTO_COUNT } from '@core/limits';

export interface PhotoAttachmentOptions {
  photoKeys: string[];
  onChange: (photoKeys: string[]) => void;
  /** Reports whether picked photos are still being encoded, and so are not in `photoKeys` yet. */
  onAttachingChange: (isAttaching: boolean) => void;
}

interface PhotoAttachment {
  pendingCount: number;
  addPhotos: () => Promise<void>;
  removePhoto: (photoKey: string) => void;
}

export function usePhotoAttachment({
  photoKeys,
  onChange,
  onAttachingChange,
}: PhotoAttachmentOptions): PhotoAttachment {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [pendingUris, setPendingUris] = useState<string[]>([]);
  const [isPicking, setIsPicking] = useState(false);

  function updatePendingUris(uris: string[]): void {
    setPendingUris(uris);
    onAttachingChange(uris.length > 0);
  }

  function reportLimit(): void {
    showToast({ isError: true, message: t('photos.limitReached', { maxCount: MAX_PHOTO_COUNT }) });
  }

  const handleAttached = useEffectEvent((photoKey: string | null) => {
    if (photoKey === null) showToast({ isError: true, message: t('photos.unreadable') });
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
    if (freeCount === 0) return reportLimit();
    setIsPicking(true);
    // The picker rejects the whole selection when it cannot read one photo.
    const uris = await photoPicker.pickPhotos(freeCount).catch(() => null);
    setIsPicking(false);
    if (uris === null) return showToast({ isError: true, message: t('photos.pickFailed') });
    if (uris.length > freeCount) reportLimit();
    updatePendingUris(uris.slice(0, freeCount));
  }

  function removePhoto(photoKey: string): void {
    onChange(photoKeys.filter((key) => key !== photoKey));
    dispatch(draftPhotosDiscarded([photoKey]));
  }

  return { pendingCount: isPicking ? 1 : pendingUris.length, addPhotos, removePhoto };
}
