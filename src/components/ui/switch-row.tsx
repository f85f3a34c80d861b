import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

import type { IconName } from './icon';
import { ListRow } from './list-row';

const THUMB_OFFSET = 20;

interface SwitchRowProps {
  icon: IconName;
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so the touch target is the row's height and width. */
export function SwitchRow({ icon, label, value, onChange }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  const track = (
    <View
      className={`h-7 w-12 justify-center rounded-full px-[3px] ${value ? 'bg-accentStrong' : 'bg-track'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-[22px] w-[22px] rounded-full bg-text" />
      </Animated.View>
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="active:bg-surfaceElevated"
    >
      <ListRow icon={icon} label={label} accessory={track} />
    </Pressable>
  );
}
