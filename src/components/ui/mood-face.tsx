import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import type { Mood } from '@core/records/diary-entry';

const MOUTH_PATHS: Record<Mood, string> = {
  1: 'M12 29q8-11 16 0',
  2: 'M12.5 27.5q7.5-6 15 0',
  3: 'M13 26h14',
  4: 'M12.5 24.5q7.5 6 15 0',
  5: 'M12 23q8 12 16 0',
};

interface MoodFaceProps {
  mood: Mood;
  size: number;
  isMuted?: boolean;
}

export function MoodFace({ mood, size, isMuted = false }: MoodFaceProps): ReactElement {
  const faceColor = isMuted ? COLORS.surfaceElevated : COLORS[`mood${mood}`];
  const featureColor = isMuted ? COLORS.textMuted : COLORS.onAccent;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Circle cx={20} cy={20} r={20} fill={faceColor} />
      <Circle cx={14} cy={16} r={2.3} fill={featureColor} />
      <Circle cx={26} cy={16} r={2.3} fill={featureColor} />
      <Path
        d={MOUTH_PATHS[mood]}
        fill="none"
        stroke={featureColor}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
