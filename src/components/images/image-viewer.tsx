import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ZoomableImage } from '@/components/photos/zoomable-image';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useToast } from '@/components/ui/toast-host';
import { useConfirmation } from '@/components/ui/use-confirmation';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppDispatch } from '@/hooks/use-store';
import { deleteImage } from '@/store/images/image-thunks';
import type { GeneratedImage } from '@core/records/generated-image';

import { useSaveToPhotos } from './use-save-to-photos';

export function ImageViewer({ image }: { image: GeneratedImage }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useDateFormatter();
  const goBack = useGoBack();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const saveAction = useSaveToPhotos(image.imageKey);

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t('images.delete.title'),
      message: t('images.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    showToast({ message: t('images.delete.done') });
    await dispatch(deleteImage(image));
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader leading="close" title={t('images.title')}>
          <IconButton icon="trash-outline" label={t('common.delete')} onPress={handleDelete} />
        </StackHeader>
      }
      footer={<Button {...saveAction} />}
    >
      <ZoomableImage mediaKey={image.imageKey} label={image.prompt} />
      <ScrollView className="max-h-32 grow-0" contentContainerClassName="gap-1 px-gutter pb-1 pt-3">
        <AppText variant="caption" color="textMuted">
          {formatter.formatDateTime(image.createdAt)}
        </AppText>
        <AppText selectable variant="bodyStrong">
          {image.prompt}
        </AppText>
      </ScrollView>
    </Screen>
  );
}
