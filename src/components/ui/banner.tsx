import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { type ColorName, getTintStyle } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: ColorName;
  actions?: { label: string; onPress: () => void }[];
}

export function Banner({
  icon,
  title,
  message,
  color = 'reminder',
  actions = [],
}: BannerProps): ReactElement {
  return (
    <View
      role="status"
      className="min-h-11 flex-row items-center gap-2.5 rounded-card border px-3"
      style={getTintStyle(color)}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5 py-2">
        <AppText variant="action" numberOfLines={3} className="shrink">
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" className="shrink">
            {message}
          </AppText>
        ) : null}
      </View>
      {actions.map(({ label, onPress }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          onPress={() => onPress()}
          className="min-h-11 min-w-11 max-w-[40%] items-center justify-center active:opacity-60"
        >
          <AppText variant="action" color={color} className="text-center">
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
