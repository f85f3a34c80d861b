import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useOpenEditor } from '@/hooks/use-open-editor';
import { useRecord } from '@/hooks/use-record';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectLatestDraft } from '@/store/diary/diary-drafts-slice';
import { discardDraft } from '@/store/diary/diary-thunks';

/** Leads back to an editor that was open when the app was killed. */
export function UnsavedDraftBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openEditor = useOpenEditor();
  // While an editor covers this screen, its draft is in use rather than abandoned.
  const isFocused = useIsFocused();
  const target = useAppSelector((state) =>
    isFocused ? selectLatestDraft(state)?.target : undefined,
  );
  const entryId = target && 'id' in target ? target.id : null;
  const { record, status } = useRecord('diaryEntries', entryId);
  const deletedEntryId = status === 'ready' && !record ? entryId : null;

  useEffect(() => {
    if (deletedEntryId) dispatch(discardDraft({ id: deletedEntryId }));
  }, [dispatch, deletedEntryId]);

  if (!target) return null;
  return (
    <Banner
      icon="create-outline"
      color="diary"
      title={t('diary.draft.unfinished')}
      actions={[{ label: t('diary.draft.continue'), onPress: () => openEditor('diary', target) }]}
    />
  );
}
