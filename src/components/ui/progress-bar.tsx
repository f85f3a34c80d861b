import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, COLORS } from '@/constants/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  label,
  fraction,
  color = 'accent',
  height = 4,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="overflow-hidden rounded-full bg-border"
    >
      <View
        className="rounded-full"
        style={{ width: `${percent}%`, height, backgroundColor: COLORS[color] }}
      />
    </View>
  );
}
