import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card, PressableCard } from '@/components/ui/card';
import type { Meeting } from '@core/records/meeting';

import type { MeetingTab } from './meeting-tabs';

const COUNTED_TABS = [
  { tab: 'keyPoints', color: 'accent' },
  { tab: 'decisions', color: 'event' },
  { tab: 'todos', color: 'task' },
] as const;

interface SummaryPanelProps {
  meeting: Meeting;
  onSelectTab: (tab: MeetingTab) => void;
}

export function SummaryPanel({ meeting, onSelectTab }: SummaryPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card className="p-4">
        <AppText selectable variant="bodyLarge">
          {meeting.summary}
        </AppText>
      </Card>
      <View className="flex-row gap-2">
        {COUNTED_TABS.map(({ tab, color }) => {
          const label = t(`meetings.tabs.${tab}.label`);
          return (
            <PressableCard
              key={tab}
              label={`${label}, ${meeting[tab].length}`}
              className="flex-1 items-center px-1 py-3"
              onPress={() => onSelectTab(tab)}
            >
              <AppText variant="title" color={color}>
                {meeting[tab].length}
              </AppText>
              <AppText variant="caption" color="textMuted" className="text-center">
                {label}
              </AppText>
            </PressableCard>
          );
        })}
      </View>
    </>
  );
}
