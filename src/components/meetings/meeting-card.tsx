import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { PressableCard } from '@/components/ui/card';
import { CardSummary } from '@/components/ui/card-summary';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useProfile } from '@/hooks/use-profile';
import type { Meeting } from '@core/records/meeting';
import { toLocalDate } from '@core/scheduling/local-time';

import { formatMeetingDuration, getMeetingTitle } from './meeting-text';
import { useMeetingStatus } from './use-meeting-status';

const STAGE_COLORS = {
  recording: 'danger',
  waiting: 'reminder',
  uploading: 'task',
  'upload-failed': 'danger',
  processing: 'accent',
  failed: 'danger',
  'no-speech': 'textMuted',
  ready: 'event',
} as const;

export function MeetingCard({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const formatter = useDateFormatter();
  const { timeZone } = useProfile();
  const status = useMeetingStatus(meeting);

  const title = getMeetingTitle(t, meeting);
  const day = formatter.formatDay(toLocalDate(meeting.startedAt, timeZone));
  const subtitle = `${day} · ${formatMeetingDuration(t, meeting.durationSec)}`;
  const stageLabel = t(`meetings.stages.${status.stage}.label`);

  return (
    <PressableCard
      label={`${title}, ${subtitle}, ${stageLabel}`}
      className="gap-3 p-4"
      onPress={() => router.navigate({ pathname: '/meeting', params: { id: meeting.id } })}
    >
      <CardSummary
        icon="people-outline"
        title={title}
        subtitle={subtitle}
        accessory={<Badge label={stageLabel} color={STAGE_COLORS[status.stage]} />}
      />
      {'fraction' in status && (
        <ProgressBar
          label={stageLabel}
          fraction={status.fraction}
          color={STAGE_COLORS[status.stage]}
        />
      )}
      {meeting.summary !== null && (
        <AppText color="textMuted" numberOfLines={2}>
          {meeting.summary}
        </AppText>
      )}
    </PressableCard>
  );
}
