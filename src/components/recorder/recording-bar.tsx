import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Pulse } from '@/components/ui/pulse';
import { getTintStyle } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import {
  selectActiveRecording,
  selectRecordingError,
  selectRecordingPhase,
} from '@/store/recording/recording-slice';

import { RECORDING_APPEARANCE } from './recording-appearance';
import { RecordingTimer } from './recording-timer';

/** Returns to the recorder. Renders nothing unless a meeting is recording or paused. */
export function RecordingBar(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const recording = useAppSelector(selectActiveRecording);
  const phase = useAppSelector(selectRecordingPhase);
  const error = useAppSelector(selectRecordingError);
  if (!recording) return null;

  const { icon, color } = RECORDING_APPEARANCE[phase];
  const phaseLabel = t(`meetings.recorder.phases.${phase}`);
  return (
    <Pressable
      role="button"
      aria-label={`${phaseLabel}. ${t('meetings.record.returnLabel')}`}
      onPress={() => router.navigate('/recorder')}
      className="min-h-11 flex-row items-center gap-2 border-t px-gutter active:opacity-70"
      style={getTintStyle(color)}
    >
      <Pulse>
        <Icon name={icon} size={12} color={color} />
      </Pulse>
      <AppText variant="action" color={color}>
        {phaseLabel}
      </AppText>
      <AppText variant="caption" numberOfLines={1} className="flex-1">
        {error ? t(`meetings.recorder.errors.${error}.title`) : recording.meeting.title}
      </AppText>
      <RecordingTimer variant="action" />
      <Icon name="chevron-up" size={16} color="textMuted" />
    </Pressable>
  );
}
