import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { COLORS } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

const VARIANTS = {
  primary: { containerClassName: 'bg-accent', color: 'onAccent' },
  secondary: { containerClassName: 'border border-border bg-surfaceElevated', color: 'text' },
  danger: { containerClassName: 'bg-danger', color: 'onAccent' },
  text: { containerClassName: '', color: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const { containerClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-control flex-row items-center justify-center gap-2 rounded-card px-5 py-2 active:opacity-70 ${containerClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={COLORS[color]} />}
      {icon !== undefined && !isLoading && <Icon name={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
