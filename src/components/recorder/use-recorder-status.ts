import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import type { CaptureStatus } from '@/services/recorder/audio-recorder';
import { selectActiveRecording, selectCapture } from '@/store/recording/recording-slice';

const TIMER_POLL_INTERVAL_MS = 250;
const LEVEL_POLL_INTERVAL_MS = 120;

function useCapturePolling(intervalMs: number, onStatus: (status: CaptureStatus) => void): void {
  const { recorder } = useServices();
  const capture = useAppSelector(selectCapture);
  const pollStatus = useEffectEvent(() => {
    const status = AppState.currentState === 'background' ? null : recorder.getStatus();
    if (status) onStatus(status);
  });

  useEffect(() => {
    if (!capture) return;
    const timer = setInterval(() => pollStatus(), intervalMs);
    return () => clearInterval(timer);
  }, [capture, intervalMs]);
}

/** The whole seconds of audio in the active meeting, as the recorder measures them. */
export function useRecordedSeconds(): number {
  const { recorder } = useServices();
  const endedSec = useAppSelector(
    (state) => selectActiveRecording(state)?.meeting.durationSec ?? 0,
  );
  const capture = useAppSelector(selectCapture);
  const [polledSec, setPolledSec] = useState(
    () => endedSec + Math.floor(recorder.getStatus()?.durationSec ?? 0),
  );
  useCapturePolling(TIMER_POLL_INTERVAL_MS, ({ durationSec }) =>
    setPolledSec(endedSec + Math.floor(durationSec)),
  );
  return capture ? Math.max(polledSec, endedSec) : endedSec;
}

/** The last `levelCount` input levels, oldest first; all zero unless recording. */
export function useInputLevels(levelCount: number): number[] {
  const silentLevels = Array<number>(levelCount).fill(0);
  const capture = useAppSelector(selectCapture);
  const [levels, setLevels] = useState(silentLevels);
  useCapturePolling(LEVEL_POLL_INTERVAL_MS, ({ level }) => setLevels([...levels.slice(1), level]));
  return capture ? levels : silentLevels;
}
