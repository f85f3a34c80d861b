import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FloatingMic } from '@/components/chat/floating-mic';
import { RecordingBar } from '@/components/recorder/recording-bar';
import { AppText } from '@/components/ui/app-text';
import { Glow } from '@/components/ui/glow';
import { Icon } from '@/components/ui/icon';
import { TAB_BAR_HEIGHT } from '@/constants/theme';

const TABS = [
  { routeName: 'index', labelKey: 'chat', icon: 'chatbubble' },
  { routeName: 'calendar', labelKey: 'calendar', icon: 'calendar' },
  { routeName: 'diary', labelKey: 'diary', icon: 'book' },
  { routeName: 'tasks', labelKey: 'tasks', icon: 'checkbox' },
  { routeName: 'records', labelKey: 'records', icon: 'albums' },
] as const;

const MAX_LABEL_FONT_SCALE = 1.15;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isActive: boolean;
  onPress: () => void;
}

function TabButton({ tab, isActive, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`common.tabs.${tab.labelKey}`);
  const color = isActive ? 'accent' : 'textMuted';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-1 active:opacity-60"
      style={{ height: TAB_BAR_HEIGHT }}
    >
      <View>
        {isActive && <Glow color="accent" opacity={0.4} className="-inset-3" />}
        <Icon name={isActive ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
      </View>
      <AppText variant="badge" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </AppText>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const activeRoute = state.routes[state.index];

  function selectTab(routeName: string): void {
    // On this event, the active tab's stack returns to its first screen.
    if (routeName === activeRoute?.name)
      navigation.emit({ type: 'tabPress', target: activeRoute.key, canPreventDefault: true });
    else navigation.navigate(routeName);
  }

  return (
    <View>
      {activeRoute?.name !== 'index' && <FloatingMic />}
      <RecordingBar />
      <View
        role="tablist"
        className="flex-row border-t border-border bg-surface px-1"
        style={{ paddingBottom: insets.bottom }}
      >
        {TABS.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isActive={tab.routeName === activeRoute?.name}
            onPress={() => selectTab(tab.routeName)}
          />
        ))}
      </View>
    </View>
  );
}
