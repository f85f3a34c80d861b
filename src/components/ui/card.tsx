import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { type ColorName, getTintStyle } from '@/constants/theme';

const CARD_CLASS_NAME = 'overflow-hidden rounded-card border border-border bg-surface';

interface CardProps {
  children: ReactNode;
  tint?: ColorName;
  className?: string;
}

/** Has no padding of its own; content cards pass `p-4`. */
export function Card({ children, tint, className = '' }: CardProps): ReactElement {
  return (
    <View className={`${CARD_CLASS_NAME} ${className}`} style={tint && getTintStyle(tint)}>
      {children}
    </View>
  );
}

interface PressableCardProps extends CardProps {
  label: string;
  onPress: () => void;
}

export function PressableCard({
  children,
  tint,
  className = '',
  label,
  onPress,
}: PressableCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`${CARD_CLASS_NAME} active:opacity-70 ${className}`}
      style={tint && getTintStyle(tint)}
    >
      {children}
    </Pressable>
  );
}
