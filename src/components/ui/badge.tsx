import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, getTintStyle } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Badge({ label, color = 'textMuted', icon }: BadgeProps): ReactElement {
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={getTintStyle(color)}
    >
      {icon !== undefined && <Icon name={icon} size={12} color={color} />}
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
}
