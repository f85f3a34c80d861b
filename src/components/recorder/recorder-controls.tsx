import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectIsRecorderBusy, selectRecordingPhase } from '@/store/recording/recording-slice';
import {
  finishRecording,
  pauseRecording,
  startRecording,
} from '@/store/recording/recording-thunks';
import type { AppThunk } from '@/store/types';

export function RecorderControls({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const phase = useAppSelector(selectRecordingPhase);
  const isBusy = useAppSelector(selectIsRecorderBusy);

  function runCommand(command: AppThunk<Promise<void>>): void {
    Keyboard.dismiss();
    haptics.playImpact();
    void dispatch(command);
  }

  if (phase === 'idle') {
    return (
      <Button
        icon="mic"
        label={t('meetings.recorder.start')}
        isLoading={isBusy}
        onPress={() => runCommand(startRecording(title))}
      />
    );
  }
  const isPaused = phase === 'paused';
  return (
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        icon={isPaused ? 'mic' : 'pause'}
        label={t(isPaused ? 'meetings.recorder.resume' : 'meetings.recorder.pause')}
        isDisabled={isBusy}
        className="flex-1"
        onPress={() => runCommand(isPaused ? startRecording(title) : pauseRecording())}
      />
      <Button
        variant="danger"
        icon="stop"
        label={t('meetings.recorder.stop')}
        isDisabled={isBusy}
        className="flex-1"
        onPress={() => runCommand(finishRecording())}
      />
    </View>
  );
}
