import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MeetingMenuButton } from '@/components/meetings/meeting-menu-button';
import { MeetingNotes } from '@/components/meetings/meeting-notes';
import { MeetingStatusView } from '@/components/meetings/meeting-status-view';
import { formatMeetingDuration, getMeetingTitle } from '@/components/meetings/meeting-text';
import { ShareMeetingButton } from '@/components/meetings/share-meeting-button';
import { useMeetingStatus } from '@/components/meetings/use-meeting-status';
import { RecordPlaceholder } from '@/components/sync/record-placeholder';
import { AppText } from '@/components/ui/app-text';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useRecord } from '@/hooks/use-record';
import { useRecordParams } from '@/hooks/use-record-params';
import type { Meeting } from '@core/records/meeting';

function MeetingDetail({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const status = useMeetingStatus(meeting);

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader>
          {status.stage === 'ready' && <ShareMeetingButton meeting={meeting} />}
          <MeetingMenuButton meeting={meeting} />
        </StackHeader>
      }
    >
      <View className="gap-1 px-gutter pb-3">
        <AppText role="heading" variant="display" numberOfLines={2}>
          {getMeetingTitle(t, meeting)}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
        >{`${formatter.formatDateTime(meeting.startedAt)} · ${formatMeetingDuration(t, meeting.durationSec)}`}</AppText>
      </View>
      {status.stage === 'ready' ? (
        <MeetingNotes meeting={meeting} />
      ) : (
        <MeetingStatusView meetingId={meeting.id} status={status} />
      )}
    </Screen>
  );
}

export function MeetingScreen(): ReactElement {
  const { record: meeting, status, retry } = useRecord('meetings', useRecordParams().id);
  if (meeting) return <MeetingDetail meeting={meeting} />;
  return <RecordPlaceholder leading="back" status={status} onRetry={retry} />;
}
