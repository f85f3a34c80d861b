import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';

import { MediaImage } from '@/components/photos/media-image';
import { Card } from '@/components/ui/card';
import { CardActions } from '@/components/ui/card-actions';
import type { GeneratedImage } from '@core/records/generated-image';

import { useSaveToPhotos } from './use-save-to-photos';

// On a narrower screen, "Save to Photos" would wrap in the two-column grid.
const MIN_FULL_LABEL_WIDTH = 360;

export function ImageCard({ image }: { image: GeneratedImage }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const saveAction = useSaveToPhotos(image.imageKey);
  const { width, fontScale } = useWindowDimensions();
  const label = width / fontScale < MIN_FULL_LABEL_WIDTH ? t('common.save') : saveAction.label;
  return (
    <Card>
      <Pressable
        role="button"
        aria-label={t('images.open', { prompt: image.prompt })}
        onPress={() => router.navigate({ pathname: '/image-viewer', params: { id: image.id } })}
        className="aspect-square active:opacity-70"
      >
        <MediaImage mediaKey={image.imageKey} label={image.prompt} />
      </Pressable>
      <CardActions actions={[{ ...saveAction, label }]} />
    </Card>
  );
}
