import { Redirect } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecorderBanner } from '@/components/recorder/recorder-banner';
import { RecorderControls } from '@/components/recorder/recorder-controls';
import { RecorderDisplay } from '@/components/recorder/recorder-display';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { TextField } from '@/components/ui/text-field';
import { useConfirmation } from '@/components/ui/use-confirmation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectRecord } from '@/store/record-selectors';
import {
  recordingRenamed,
  selectActiveRecording,
  startErrorCleared,
} from '@/store/recording/recording-slice';
import { discardRecording } from '@/store/recording/recording-thunks';
import { MAX_TITLE_LENGTH } from '@core/limits';

/** The id of the meeting that started on this screen, also after its recording has ended. */
function useStartedMeetingId(): string | undefined {
  const activeId = useAppSelector(selectActiveRecording)?.meeting.id;
  const [startedId, setStartedId] = useState(activeId);
  if (activeId && activeId !== startedId) setStartedId(activeId);
  return startedId;
}

function DiscardButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const requestConfirmation = useConfirmation();

  async function handlePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t('meetings.recorder.discard.title'),
      message: t('meetings.recorder.discard.message'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    await dispatch(discardRecording());
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('meetings.recorder.discard.label')}
      onPress={handlePress}
    />
  );
}

export function RecorderScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recording = useAppSelector(selectActiveRecording);
  const meetingId = useStartedMeetingId();
  const savedMeeting = useAppSelector((state) =>
    meetingId && !recording ? selectRecord(state, 'meetings', meetingId) : null,
  );
  const [title, setTitle] = useState(recording?.meeting.title ?? '');

  useDiscardGuard(meetingId === undefined && title !== '');
  useEffect(() => () => void dispatch(startErrorCleared()), [dispatch]);

  function handleTitleChange(text: string): void {
    setTitle(text);
    dispatch(recordingRenamed(text));
  }

  if (savedMeeting)
    return <Redirect href={{ pathname: '/meeting', params: { id: savedMeeting.id } }} />;
  return (
    <Screen
      header={
        <StackHeader title={t('meetings.recorder.title')} leading="minimize">
          {recording !== null && <DiscardButton />}
        </StackHeader>
      }
      footer={<RecorderControls title={title} />}
    >
      <TextField
        icon="pencil-outline"
        label={t('meetings.titleLabel')}
        placeholder={t('meetings.recorder.titlePlaceholder')}
        returnKeyType="done"
        value={title}
        onChangeText={handleTitleChange}
        errorMessage={
          title.length > MAX_TITLE_LENGTH
            ? t('common.validation.tooLong', { maximum: MAX_TITLE_LENGTH })
            : undefined
        }
      />
      <RecorderBanner />
      <RecorderDisplay />
    </Screen>
  );
}
