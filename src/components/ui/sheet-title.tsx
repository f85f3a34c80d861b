import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';

interface SheetTitleProps {
  title: string;
  icon?: IconName;
  color?: ColorName;
}

export function SheetTitle({ title, icon, color }: SheetTitleProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      {icon !== undefined && <IconTile icon={icon} color={color} />}
      <AppText role="heading" variant="title" numberOfLines={3} className="flex-1">
        {title}
      </AppText>
    </View>
  );
}
