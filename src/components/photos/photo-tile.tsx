import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsPhotoQueued } from '@/store/photos/photos-slice';

import { MediaImage } from './media-image';

/** Fills its parent with a diary photo, marked while it waits for upload. */
export function PhotoTile({ photoKey, label }: { photoKey: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const isQueued = useAppSelector((state) => selectIsPhotoQueued(state, photoKey));
  return (
    <View className="flex-1 overflow-hidden rounded-tile">
      <MediaImage mediaKey={photoKey} label={label} />
      {isQueued && (
        <View
          accessible
          role="img"
          aria-label={t('photos.queued')}
          className="absolute bottom-1.5 left-1.5 h-6 w-6 items-center justify-center rounded-full bg-scrim/60"
        >
          <Icon name="cloud-upload-outline" size={14} />
        </View>
      )}
    </View>
  );
}
