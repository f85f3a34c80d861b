import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { useToast } from '@/components/ui/toast-host';
import { useProfile } from '@/hooks/use-profile';
import { useRecord } from '@/hooks/use-record';
import { useAppDispatch } from '@/hooks/use-store';
import { saveTranscriptToDiary } from '@/store/chat/card-thunks';
import type { Message } from '@core/records/message';
import { toLocalDate } from '@core/scheduling/local-time';

import { CitedCard } from './cited-card';

/** Offers to keep a message that the assistant did not act on, then shows the saved entry. */
export function DiaryOffer({
  entryId,
  userMessage,
}: {
  entryId: string;
  userMessage: Message;
}): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { language, timeZone } = useProfile();
  const { record: entry, status } = useRecord('diaryEntries', entryId);

  function saveEntry(): void {
    const date = toLocalDate(userMessage.createdAt, timeZone);
    void dispatch(
      saveTranscriptToDiary({ id: entryId, date, rawText: userMessage.text }, language),
    );
    showToast({ message: t('chat.savedToDiary') });
  }

  if (status !== 'ready') return null;
  if (entry) return <CitedCard cardRef={{ type: 'diary', id: entryId, title: '' }} />;
  return (
    <View className="flex-row">
      <Chip role="button" isHighlighted label={t('chat.saveToDiary')} onPress={saveEntry} />
    </View>
  );
}
