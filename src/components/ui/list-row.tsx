import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

const ROW_CLASS_NAME = 'min-h-control flex-row items-center gap-3 px-4 py-1';

interface ListRowProps {
  icon: IconName;
  label: string;
  value?: string;
  iconColor?: ColorName;
  labelColor?: ColorName;
  accessory?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function ListRow({
  icon,
  label,
  value,
  iconColor = 'accent',
  labelColor,
  accessory,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} color={iconColor} />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <AppText color={labelColor} className="shrink">
          {label}
        </AppText>
        {value ? (
          <AppText color="textMuted" numberOfLines={2} className="shrink">
            {value}
          </AppText>
        ) : null}
      </View>
      {accessory}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={value ? `${label}, ${value}` : label}
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:bg-surfaceElevated`}
    >
      {content}
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Pressable>
  );
}
