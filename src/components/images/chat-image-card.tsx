import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { type CardAction, CardActions } from '@/components/ui/card-actions';
import { CardSummary } from '@/components/ui/card-summary';
import type { IconName } from '@/components/ui/icon';
import type { ColorName } from '@/constants/theme';
import { useRecord } from '@/hooks/use-record';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { requestImage } from '@/store/images/image-thunks';
import { selectImageRequestStatus } from '@/store/images/images-slice';

import { ImageCard } from './image-card';
import { IMAGE_FAILURES } from './image-failures';
import { ImageSkeleton } from './image-skeleton';
import { PendingImageCard } from './pending-image-card';

interface NoticeCardProps {
  prompt: string;
  message: string;
  icon?: IconName;
  color?: ColorName;
  action?: CardAction;
}

function NoticeCard({
  prompt,
  message,
  icon = 'image-outline',
  color,
  action,
}: NoticeCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View role="status" className="p-4">
        <CardSummary
          icon={icon}
          color={color}
          overline={t('images.title')}
          title={prompt}
          subtitle={message}
        />
      </View>
      {action && <CardActions actions={[action]} />}
    </Card>
  );
}

/** The card of an image that was asked for in Chat, in whatever state that image is now. */
export function ChatImageCard({
  imageId,
  prompt,
}: {
  imageId: string;
  prompt: string;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { record: image, status, retry } = useRecord('generatedImages', imageId);
  const requestStatus = useAppSelector((state) => selectImageRequestStatus(state, imageId));
  const retryAction: CardAction = {
    icon: 'refresh',
    label: t('common.retry'),
    onPress: () => dispatch(requestImage({ imageId, prompt })),
  };

  if (image) return <ImageCard image={image} />;
  if (requestStatus === 'generating') return <PendingImageCard prompt={prompt} />;
  if (requestStatus !== null) {
    const { isRetryable, ...appearance } = IMAGE_FAILURES[requestStatus];
    const { title, message } = t(`images.failures.${requestStatus}`, { returnObjects: true });
    return (
      <NoticeCard
        {...appearance}
        prompt={prompt}
        message={`${title} ${message}`}
        action={isRetryable ? retryAction : undefined}
      />
    );
  }

  switch (status) {
    case 'loading':
      return <ImageSkeleton cardCount={1} />;
    case 'uncached':
      return <NoticeCard prompt={prompt} message={t('photos.uncached')} />;
    case 'error':
      return (
        <NoticeCard
          prompt={prompt}
          message={t('photos.missing')}
          action={{ ...retryAction, onPress: retry }}
        />
      );
    case 'ready':
      return (
        <NoticeCard
          prompt={prompt}
          message={t('images.absent')}
          action={{ ...retryAction, icon: 'sparkles-outline', label: t('images.generate') }}
        />
      );
  }
}
