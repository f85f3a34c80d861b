import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from './app-text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one choice among several; `button` for an action. */
  role?: 'radio' | 'button';
  isHighlighted?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  isHighlighted = false,
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? isHighlighted : undefined}
      onPress={() => onPress()}
      className={`min-h-11 max-w-full justify-center rounded-tile border px-4 py-1 active:opacity-60 ${isHighlighted ? 'border-accent bg-accent/10' : 'border-border bg-surface'}`}
    >
      <AppText variant="action" color={isHighlighted ? 'accent' : 'text'} numberOfLines={2}>
        {label}
      </AppText>
    </Pressable>
  );
}
