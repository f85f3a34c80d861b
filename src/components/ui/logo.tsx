import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  LOGO_BAR_WIDTH,
  LOGO_BARS_PATH,
  LOGO_BUBBLE_PATH,
  LOGO_VIEW_BOX_SIZE,
} from '@/constants/logo-geometry';
import { COLORS } from '@/constants/theme';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}>
        <Path d={LOGO_BUBBLE_PATH} fill={COLORS.accent} />
        <Path
          d={LOGO_BARS_PATH}
          stroke={COLORS.onAccent}
          strokeWidth={LOGO_BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
