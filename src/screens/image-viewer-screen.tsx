import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImageViewer } from '@/components/images/image-viewer';
import { QueryBoundary } from '@/components/sync/query-boundary';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useRecord } from '@/hooks/use-record';
import { useRecordParams } from '@/hooks/use-record-params';

export function ImageViewerScreen(): ReactElement {
  const { t } = useTranslation();
  const { record: image, status, retry } = useRecord('generatedImages', useRecordParams().id);

  if (image) return <ImageViewer image={image} />;
  return (
    <Screen header={<StackHeader leading="close" />}>
      <QueryBoundary status={status} onRetry={retry}>
        <EmptyState icon="image-outline" title={t('photos.missing')} message={t('images.absent')} />
      </QueryBoundary>
    </Screen>
  );
}
