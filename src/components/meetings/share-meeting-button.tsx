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
import type { Meeting } from '@core/records/meeting';
import { toLocalDate } from '@core/scheduling/local-time';

import { formatSharedMeeting } from './meeting-text';

export function ShareMeetingButton({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const { sharing } = useServices();
  const { timeZone } = useProfile();
  const formatter = useDateFormatter();
  const openMenu = useMenu();
  const showToast = useToast();

  function shareNotes(): Promise<void> {
    return sharing.shareText(formatSharedMeeting(meeting, [], { t, formatter, timeZone }));
  }

  // As a file, because a long transcript can exceed the size limit of an Android intent.
  async function shareWithTranscript(): Promise<void> {
    const { records: segments, status } = await loadQuery(store, buildTranscriptQuery(meeting.id));
    if (status !== 'ready') {
      showToast({ message: t('meetings.share.transcriptUnavailable'), isError: true });
      return;
    }
    const transcript = segments.flatMap((segment) => segment.lines);
    await sharing.shareFile({
      name: `doran-meeting-${toLocalDate(meeting.startedAt, timeZone)}.txt`,
      mimeType: 'text/plain',
      content: formatSharedMeeting(meeting, transcript, { t, formatter, timeZone }),
    });
  }

  function reportFailure(): void {
    showToast({ message: t('meetings.share.failed'), isError: true });
  }

  function handlePress(): Promise<void> {
    return openMenu(t('meetings.share.label'), [
      {
        icon: 'document-text-outline',
        label: t('meetings.share.notes'),
        onSelect: () => shareNotes().catch(reportFailure),
      },
      {
        icon: 'chatbubbles-outline',
        label: t('meetings.share.withTranscript'),
        onSelect: () => shareWithTranscript().catch(reportFailure),
      },
    ]);
  }

  return (
    <IconButton icon="share-outline" label={t('meetings.share.label')} onPress={handlePress} />
  );
}
