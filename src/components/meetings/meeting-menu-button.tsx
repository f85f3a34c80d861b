import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useSheets } from '@/components/ui/sheet-host';
import { useToast } from '@/components/ui/toast-host';
import { useConfirmation } from '@/components/ui/use-confirmation';
import { useMenu } from '@/components/ui/use-menu';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppDispatch } from '@/hooks/use-store';
import { enqueueMutations } from '@/store/queue/queue-thunks';
import { deleteMeeting } from '@/store/recording/meeting-thunks';
import type { Meeting } from '@core/records/meeting';
import { buildUpdateMutation } from '@core/records/mutation';

import { getMeetingTitle } from './meeting-text';
import { RenameSheet } from './rename-sheet';

export function MeetingMenuButton({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const openMenu = useMenu();
  const { openSheet } = useSheets();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  async function handleRename(): Promise<void> {
    const title = await openSheet<string>(t('meetings.rename.label'), (closeSheet) => (
      <RenameSheet title={meeting.title} onSave={closeSheet} />
    ));
    if (title === null) return;
    await dispatch(enqueueMutations([buildUpdateMutation('meetings', meeting, { title })]));
    showToast({ message: t('meetings.rename.done') });
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t('meetings.delete.title'),
      message: t('meetings.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    await dispatch(deleteMeeting(meeting));
    showToast({ message: t('meetings.delete.done') });
  }

  function handlePress(): Promise<void> {
    return openMenu(getMeetingTitle(t, meeting), [
      { icon: 'pencil-outline', label: t('meetings.rename.label'), onSelect: handleRename },
      { icon: 'trash-outline', label: t('common.delete'), color: 'danger', onSelect: handleDelete },
    ]);
  }

  return <IconButton icon="ellipsis-horizontal" label={t('meetings.more')} onPress={handlePress} />;
}
