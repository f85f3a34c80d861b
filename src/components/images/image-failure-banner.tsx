import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useAppDispatch } from '@/hooks/use-store';
import { type ImageRequest, imageRequestRemoved } from '@/store/images/images-slice';

import { IMAGE_FAILURES } from './image-failures';

interface ImageFailureBannerProps {
  request: ImageRequest;
  onRetry: (prompt: string) => void;
}

export function ImageFailureBanner({
  request,
  onRetry,
}: ImageFailureBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (request.status === 'generating') return null;

  const { isRetryable, ...appearance } = IMAGE_FAILURES[request.status];
  const action = isRetryable
    ? { label: t('common.retry'), onPress: () => onRetry(request.prompt) }
    : { label: t('common.close'), onPress: () => dispatch(imageRequestRemoved(request.imageId)) };
  return (
    <Banner
      {...appearance}
      title={t(`images.failures.${request.status}.title`)}
      message={t(`images.failures.${request.status}.message`)}
      actions={[action]}
    />
  );
}
