import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';

const MEETING_TABS = ['summary', 'keyPoints', 'decisions', 'todos', 'transcript'] as const;
export type MeetingTab = (typeof MEETING_TABS)[number];

export const TAB_ICONS = {
  summary: 'document-text-outline',
  keyPoints: 'bulb-outline',
  decisions: 'flag-outline',
  todos: 'checkbox-outline',
  transcript: 'chatbubbles-outline',
} as const;

interface MeetingTabsProps {
  selectedTab: MeetingTab;
  onSelect: (tab: MeetingTab) => void;
}

/** Scrolls sideways on a narrow phone or with large text. */
export function MeetingTabs({ selectedTab, onSelect }: MeetingTabsProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);

  function handleSelect(tab: MeetingTab): void {
    const isInFirstHalf = MEETING_TABS.indexOf(tab) < MEETING_TABS.length / 2;
    if (isInFirstHalf) scrollViewRef.current?.scrollTo({ x: 0 });
    else scrollViewRef.current?.scrollToEnd();
    onSelect(tab);
  }

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-gutter"
      >
        <View
          role="tablist"
          className="grow flex-row justify-between gap-2.5 border-b border-border"
        >
          {MEETING_TABS.map((tab) => {
            const label = t(`meetings.tabs.${tab}.label`);
            const isSelected = tab === selectedTab;
            return (
              <Pressable
                key={tab}
                role="tab"
                aria-label={label}
                aria-selected={isSelected}
                onPress={() => handleSelect(tab)}
                className={`-mb-px min-h-11 min-w-11 items-center justify-center border-b-2 active:opacity-60 ${isSelected ? 'border-accent' : 'border-transparent'}`}
              >
                <AppText variant="action" color={isSelected ? 'accent' : 'textMuted'}>
                  {label}
                </AppText>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

export function EmptyTab({ tab }: { tab: MeetingTab }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TAB_ICONS[tab]}
      title={t(`meetings.tabs.${tab}.emptyTitle`)}
      message={t(`meetings.tabs.${tab}.emptyMessage`)}
    />
  );
}
