import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { COLORS } from '@/constants/theme';
import { MAX_PHOTO_COUNT } from '@core/limits';

import { PhotoTile } from './photo-tile';
import { type PhotoAttachmentOptions, usePhotoAttachment } from './use-photo-attachment';

function GridCell({ children }: { children: ReactNode }): ReactElement {
  return <View className="aspect-square w-1/3 p-1">{children}</View>;
}

interface PhotoCellProps {
  photoKey: string;
  photoKeys: string[];
  onRemove: () => void;
}

function PhotoCell({ photoKey, photoKeys, onRemove }: PhotoCellProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const index = photoKeys.indexOf(photoKey);
  const label = t('photos.photo', { position: index + 1, total: photoKeys.length });

  function openViewer(): void {
    router.navigate({ pathname: '/photo-viewer', params: { keys: photoKeys.join(','), index } });
  }

  return (
    <GridCell>
      <Pressable
        role="button"
        aria-label={label}
        onPress={openViewer}
        className="flex-1 active:opacity-70"
      >
        <PhotoTile photoKey={photoKey} label={label} />
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('photos.remove', { position: index + 1 })}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-center justify-center active:opacity-60"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-scrim/60">
          <Icon name="close" size={16} />
        </View>
      </Pressable>
    </GridCell>
  );
}

function PendingCell(): ReactElement {
  const { t } = useTranslation();
  return (
    <GridCell>
      <View className="flex-1 justify-center rounded-tile bg-surfaceElevated">
        <ActivityIndicator aria-label={t('photos.adding')} color={COLORS.accent} />
      </View>
    </GridCell>
  );
}

function AddCell({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <GridCell>
      <Pressable
        role="button"
        aria-label={t('photos.add')}
        onPress={onPress}
        className="flex-1 items-center justify-center rounded-tile border border-dashed border-track bg-surface active:opacity-60"
      >
        <Icon name="add" size={26} color="accent" />
      </Pressable>
    </GridCell>
  );
}

/** The photos section of the diary editor. */
export function PhotoGrid(options: PhotoAttachmentOptions): ReactElement {
  const { t } = useTranslation();
  const { photoKeys } = options;
  const { pendingCount, addPhotos, removePhoto } = usePhotoAttachment(options);

  return (
    <Section
      title={t('photos.heading', { photoCount: photoKeys.length, maxCount: MAX_PHOTO_COUNT })}
    >
      <View className="-m-1 flex-row flex-wrap">
        {photoKeys.map((photoKey) => (
          <PhotoCell
            key={photoKey}
            photoKey={photoKey}
            photoKeys={photoKeys}
            onRemove={() => removePhoto(photoKey)}
          />
        ))}
        {Array.from({ length: pendingCount }, (_, index) => (
          <PendingCell key={index} />
        ))}
        {pendingCount === 0 && <AddCell onPress={addPhotos} />}
      </View>
    </Section>
  );
}
