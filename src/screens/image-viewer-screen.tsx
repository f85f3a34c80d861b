import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImageViewer } from '@/components/images/image-viewer';
import { QueryBoundary } from '@/components/sync/query-boundary';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useRecord } from '@/hooks/use-record';
import { idSchema } from '@core/records/fields';

export function ImageViewerScreen(): ReactElement {
  const { t } = useTranslation();
  const imageId = idSchema.safeParse(useLocalSearchParams().id).data;
  const { record: image, status, retry } = useRecord('generatedImages', imageId);

  if (image) return <ImageViewer image={image} />;
  return (
    <Screen header={<StackHeader leading="close" />}>
      <QueryBoundary status={status} onRetry={retry}>
        <EmptyState icon="image-outline" title={t('photos.missing')} message={t('images.absent')} />
      </QueryBoundary>
    </Screen>
  );
}
