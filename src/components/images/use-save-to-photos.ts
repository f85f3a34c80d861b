import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardAction } from '@/components/ui/card-actions';
import { useToast } from '@/components/ui/toast-host';
import { useConfirmation } from '@/components/ui/use-confirmation';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import { saveImageToLibrary } from '@/store/images/image-thunks';

/** Returns the Save to Photos action for a card or a button. */
export function useSaveToPhotos(imageKey: string): CardAction {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const [isSaving, setIsSaving] = useState(false);

  async function offerSystemSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'images-outline',
      title: t('images.save.deniedTitle'),
      message: t('images.save.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) openSystemSettings();
  }

  async function saveImage(): Promise<void> {
    setIsSaving(true);
    const result = await dispatch(saveImageToLibrary(imageKey));
    setIsSaving(false);
    if (result === 'denied') await offerSystemSettings();
    else showToast({ message: t(`images.save.${result}`), isError: result === 'failed' });
  }

  return {
    icon: 'download-outline',
    label: t(isSaving ? 'images.save.saving' : 'images.save.action'),
    isDisabled: isSaving,
    onPress: saveImage,
  };
}
