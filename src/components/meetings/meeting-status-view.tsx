import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useToast } from '@/components/ui/toast-host';
import { useAppDispatch } from '@/hooks/use-store';
import type { MeetingStatus } from '@/store/recording/meeting-status';
import { retryProcessing } from '@/store/recording/meeting-thunks';
import { uploadRetryRequested } from '@/store/recording/recording-slice';

import { TabPanel } from './tab-panel';

const STAGE_ICONS = {
  recording: 'mic-outline',
  waiting: 'cloud-offline-outline',
  uploading: 'cloud-upload-outline',
  'upload-failed': 'cloud-offline-outline',
  processing: 'sparkles-outline',
  failed: 'alert-circle-outline',
  'no-speech': 'volume-mute-outline',
} as const;

function RetryProcessingButton({ meetingId }: { meetingId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isRetrying, setIsRetrying] = useState(false);

  async function handlePress(): Promise<void> {
    setIsRetrying(true);
    const isAccepted = await dispatch(retryProcessing(meetingId));
    setIsRetrying(false);
    if (!isAccepted) showToast({ message: t('meetings.retryFailed'), isError: true });
  }

  return (
    <Button icon="refresh" label={t('common.retry')} isLoading={isRetrying} onPress={handlePress} />
  );
}

interface MeetingStatusViewProps {
  meetingId: string;
  status: Exclude<MeetingStatus, { stage: 'ready' }>;
}

/** Shown instead of the notes while a meeting has none. */
export function MeetingStatusView({ meetingId, status }: MeetingStatusViewProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const title = t(`meetings.stages.${status.stage}.title`);
  const message =
    status.stage === 'failed'
      ? t(`meetings.errors.${status.error}`)
      : t(`meetings.stages.${status.stage}.message`);

  return (
    <TabPanel>
      <EmptyState icon={STAGE_ICONS[status.stage]} title={title} message={message}>
        <View className="mt-3 w-52 gap-2">
          {'fraction' in status && (
            <>
              <ProgressBar label={title} fraction={status.fraction} height={6} />
              <AppText variant="action" color="accent" className="text-center">
                {Math.round(status.fraction * 100)}%
              </AppText>
            </>
          )}
          {status.stage === 'upload-failed' && (
            <Button
              icon="refresh"
              label={t('common.retry')}
              onPress={() => dispatch(uploadRetryRequested(meetingId))}
            />
          )}
          {status.stage === 'failed' && <RetryProcessingButton meetingId={meetingId} />}
        </View>
      </EmptyState>
    </TabPanel>
  );
}
