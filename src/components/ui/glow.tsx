import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { type ColorName, COLORS } from '@/constants/theme';

interface GlowProps {
  color?: ColorName;
  opacity?: number;
  /** Its absolute position; by default it fills its parent. */
  className?: string;
}

/** A radial gradient drawn behind its later siblings. */
export function Glow({
  color = 'glow',
  opacity = 0.26,
  className = 'inset-0',
}: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden className={`pointer-events-none absolute ${className}`}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={COLORS[color]} stopOpacity={opacity} />
            <Stop offset={0.55} stopColor={COLORS[color]} stopOpacity={opacity * 0.38} />
            <Stop offset={1} stopColor={COLORS[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
