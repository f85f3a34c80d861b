import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PressableCard } from '@/components/ui/card';
import { CardSummary } from '@/components/ui/card-summary';
import { Icon } from '@/components/ui/icon';
import { useAppSelector } from '@/hooks/use-store';
import { selectActiveRecording, selectRecordingPhase } from '@/store/recording/recording-slice';

/** Opens the recorder, for a new meeting or for the active one. */
export function RecordMeetingCard(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const recording = useAppSelector(selectActiveRecording);
  const phase = useAppSelector(selectRecordingPhase);
  const title = t(recording ? 'meetings.record.returnLabel' : 'meetings.record.title');

  return (
    <PressableCard
      label={title}
      tint="accent"
      className="p-4"
      onPress={() => router.navigate('/recorder')}
    >
      <CardSummary
        icon="radio-button-on"
        color="danger"
        title={title}
        subtitle={
          recording ? t(`meetings.recorder.phases.${phase}`) : t('meetings.record.subtitle')
        }
        accessory={<Icon name="chevron-forward" size={18} color="textMuted" />}
      />
    </PressableCard>
  );
}
