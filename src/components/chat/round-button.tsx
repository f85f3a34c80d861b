import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { applyOpacity, COLORS, MIC_SIZE } from '@/constants/theme';

interface RoundButtonProps extends PressableProps {
  icon: IconName;
  label: string;
  size?: number;
}

/** The glowing gradient circle of the mic and of Send. */
export function RoundButton({
  icon,
  label,
  size = MIC_SIZE,
  ...pressableProps
}: RoundButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`rounded-full active:opacity-80 ${pressableProps.disabled ? 'opacity-40' : ''}`}
      style={{ boxShadow: `0 4px ${size * 0.4}px ${applyOpacity('accentStrong', 0.45)}` }}
      {...pressableProps}
    >
      <LinearGradient
        colors={[COLORS.accentLight, COLORS.accentStrong]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={{
          width: size,
          height: size,
          borderRadius: size / 2,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <Icon name={icon} size={size * 0.42} color="onAccent" />
      </LinearGradient>
    </Pressable>
  );
}
