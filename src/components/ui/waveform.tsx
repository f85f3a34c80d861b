import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { COLORS } from '@/constants/theme';

const BAR_WIDTH = 4;
const MIN_BAR_HEIGHT = 6;
const BAR_ANIMATION_DURATION_MS = 150;

function WaveformBar({ height, color }: { height: number; color: string }): ReactElement {
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(height, { duration: BAR_ANIMATION_DURATION_MS }),
  }));
  return (
    <Animated.View
      style={[
        { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2, backgroundColor: color },
        heightStyle,
      ]}
    />
  );
}

interface WaveformProps {
  /** One bar for each level, from 0 to 1, oldest first. A bar takes 8 points of width. */
  levels: number[];
  height: number;
}

export function Waveform({ levels, height }: WaveformProps): ReactElement {
  return (
    <View
      aria-hidden
      className="flex-row items-center justify-center gap-1 overflow-hidden"
      style={{ height }}
    >
      {levels.map((level, index) => {
        const envelope = Math.sin((Math.PI * (index + 1)) / (levels.length + 1));
        return (
          <WaveformBar
            key={index}
            height={Math.max(MIN_BAR_HEIGHT, level * envelope * height)}
            color={index % 2 === 0 ? COLORS.accent : COLORS.waveform}
          />
        );
      })}
    </View>
  );
}
