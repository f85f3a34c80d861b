import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import type { TextVariant } from '@/constants/theme';
import { formatElapsedTime } from '@core/formatting/elapsed-time';

import { useRecordedSeconds } from './use-recorder-status';

export function RecordingTimer({ variant }: { variant: TextVariant }): ReactElement {
  const recordedSec = useRecordedSeconds();
  return (
    <AppText
      role="timer"
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {formatElapsedTime(recordedSec)}
    </AppText>
  );
}
