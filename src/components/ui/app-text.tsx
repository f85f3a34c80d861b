import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  type ColorName,
  COLORS,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '@/constants/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: COLORS[color] }, style]}
      {...textProps}
    />
  );
}
