import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, getTintStyle } from '@/constants/theme';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = 'accent', size = 44 }: IconTileProps): ReactElement {
  return (
    <View
      className="items-center justify-center"
      style={[getTintStyle(color), { width: size, height: size, borderRadius: size * 0.27 }]}
    >
      <Icon name={icon} color={color} size={size / 2} />
    </View>
  );
}
