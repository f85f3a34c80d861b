import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useToast } from '@/components/ui/toast-host';
import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { saveTranscriptToDiary } from '@/store/chat/card-thunks';
import { draftCleared, selectContextDate, selectDraft } from '@/store/chat/chat-slice';
import { isSendableText } from '@/store/chat/send-thunks';

/** Says that the assistant is unreachable, and offers to keep the draft as a diary entry. */
export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { createId } = useServices();
  const { language } = useProfile();
  const today = useToday();
  const draft = useAppSelector(selectDraft);
  const date = useAppSelector(selectContextDate) ?? today;

  function saveDraft(): void {
    void dispatch(saveTranscriptToDiary({ id: createId(), date, rawText: draft }, language));
    dispatch(draftCleared());
    showToast({ message: t('chat.savedToDiary') });
  }

  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('common.offline')}
      message={t('chat.notices.offline')}
      actions={isSendableText(draft) ? [{ label: t('chat.saveToDiary'), onPress: saveDraft }] : []}
    />
  );
}
