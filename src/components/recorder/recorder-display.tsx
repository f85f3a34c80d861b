import { secondsToHours } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Glow } from '@/components/ui/glow';
import { Waveform } from '@/components/ui/waveform';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsForegroundOnly, selectRecordingPhase } from '@/store/recording/recording-slice';
import { MAX_MEETING_DURATION_SEC } from '@core/limits';

import { RECORDING_APPEARANCE } from './recording-appearance';
import { RecordingTimer } from './recording-timer';
import { useInputLevels } from './use-recorder-status';

/** As many as fit the narrowest phone. */
const LEVEL_BAR_COUNT = 35;
const METER_WINDOW_HEIGHT_FRACTION = 0.13;

function LevelMeter(): ReactElement {
  const { height } = useWindowDimensions();
  const levels = useInputLevels(LEVEL_BAR_COUNT);
  return <Waveform levels={levels} height={height * METER_WINDOW_HEIGHT_FRACTION} />;
}

export function RecorderDisplay(): ReactElement {
  const { t } = useTranslation();
  const phase = useAppSelector(selectRecordingPhase);
  const isForegroundOnly = useAppSelector(selectIsForegroundOnly);

  return (
    <View className="grow items-center justify-center gap-4">
      <Glow />
      <Badge label={t(`meetings.recorder.phases.${phase}`)} {...RECORDING_APPEARANCE[phase]} />
      <RecordingTimer variant="timer" />
      <LevelMeter />
      <AppText variant="caption" color="textMuted" className="text-center">
        {!isForegroundOnly && `${t(`meetings.recorder.hints.${phase}`)}\n`}
        {t('meetings.recorder.limit', { hours: secondsToHours(MAX_MEETING_DURATION_SEC) })}
      </AppText>
    </View>
  );
}
