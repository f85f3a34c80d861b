import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

export interface CardAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

/** A row of buttons along the bottom edge of a card. */
export function CardActions({ actions }: { actions: CardAction[] }): ReactElement {
  return (
    <View className="flex-row border-t border-border">
      {actions.map(({ icon, label, onPress, color, isDisabled }, index) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          className={`min-h-11 flex-1 flex-row items-center justify-center gap-1.5 border-border px-2 py-1 active:bg-surfaceElevated ${index > 0 ? 'border-l' : ''}`}
        >
          <Icon name={icon} size={16} color={color} />
          <AppText variant="action" color={color} className="shrink">
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
