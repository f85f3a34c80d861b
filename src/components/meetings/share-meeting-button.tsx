import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useToast } from '@/components/ui/toast-host';
import { useMenu } from '@/components/ui/use-menu';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { useAppStore } from '@/hooks/use-store';
import { loadQuery } from '@/store/cache/load-query';
import { buildTranscriptQuery } from '@core/queries/meetings';
import type { Meeting, TranscriptLine } from '@core/records/meeting';

import { formatSharedMeeting } from './meeting-text';

export function ShareMeetingButton({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const { sharing } = useServices();
  const { timeZone } = useProfile();
  const formatter = useDateFormatter();
  const openMenu = useMenu();
  const showToast = useToast();

  function shareNotes(transcript: TranscriptLine[]): Promise<void> {
    return sharing.shareText(formatSharedMeeting(meeting, transcript, { t, formatter, timeZone }));
  }

  async function shareWithTranscript(): Promise<void> {
    const { records: segments, status } = await loadQuery(store, buildTranscriptQuery(meeting.id));
    if (status === 'ready') await shareNotes(segments.flatMap((segment) => segment.lines));
    else showToast({ message: t('meetings.share.transcriptUnavailable'), isError: true });
  }

  function handlePress(): Promise<void> {
    return openMenu(t('meetings.share.label'), [
      {
        icon: 'document-text-outline',
        label: t('meetings.share.notes'),
        onSelect: () => shareNotes([]),
      },
      {
        icon: 'chatbubbles-outline',
        label: t('meetings.share.withTranscript'),
        onSelect: shareWithTranscript,
      },
    ]);
  }

  return (
    <IconButton icon="share-outline" label={t('meetings.share.label')} onPress={handlePress} />
  );
}
