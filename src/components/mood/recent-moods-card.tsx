import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { MoodFace } from '@/components/ui/mood-face';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { getChartRange, roundMood } from '@core/diary/mood-trend';
import type { LocalDate } from '@core/records/fields';

import { useMoodPeriods } from './use-mood-periods';

export function RecentMoodsCard({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const formatter = useDateFormatter();
  const { periods } = useMoodPeriods(getChartRange('day', today, 0));

  return (
    <PressableCard
      label={t('diary.trends.title')}
      onPress={() => router.navigate('/mood-trends')}
      className="gap-2 px-4 pb-3.5 pt-3"
    >
      <View className="flex-row items-center gap-1">
        <AppText variant="label" color="textMuted" className="flex-1">
          {t('diary.lastSevenDays')}
        </AppText>
        <AppText variant="action" color="accent">
          {t('diary.trends.title')}
        </AppText>
        <Icon name="chevron-forward" size={14} color="accent" />
      </View>
      <View className="flex-row justify-between">
        {periods.map(({ startDate, meanMood }) => (
          <View key={startDate} className="shrink items-center gap-1">
            {meanMood === null ? (
              <View className="h-8 w-8 rounded-full border border-dashed border-textMuted/50" />
            ) : (
              <MoodFace mood={roundMood(meanMood)} size={32} />
            )}
            <AppText
              variant="caption"
              color={startDate === today ? 'text' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatter.formatDate(startDate, 'weekday')}
            </AppText>
          </View>
        ))}
      </View>
    </PressableCard>
  );
}
