import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { CardActions } from '@/components/ui/card-actions';
import { MoodFace } from '@/components/ui/mood-face';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useToday } from '@/hooks/use-today';
import {
  formatMeanMood,
  getMoodChange,
  type MoodPeriod,
  type MoodScale,
} from '@core/diary/mood-trend';
import { formatPeriod } from '@core/diary/period-labels';

import { MoodChart } from './mood-chart';
import { MoodSummary } from './mood-summary';

interface ChangeBadgeProps {
  scale: MoodScale;
  change: number;
  isCurrentPeriod: boolean;
}

function ChangeBadge({ scale, change, isCurrentPeriod }: ChangeBadgeProps): ReactElement {
  const { t } = useTranslation();
  if (change === 0) return <Badge label={t('diary.trends.noChange')} />;
  const label = t(`diary.trends.${isCurrentPeriod ? 'currentChange' : 'change'}.${scale}`, {
    change: `${change > 0 ? '+' : '−'}${formatMeanMood(Math.abs(change))}`,
  });
  return <Badge label={label} color={change > 0 ? 'event' : 'mood1'} />;
}

interface SelectionSummaryProps {
  scale: MoodScale;
  period: MoodPeriod | undefined;
  previousMean: number | null;
}

function SelectionSummary({ scale, period, previousMean }: SelectionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const today = useToday();
  if (!period?.meanMood) {
    return (
      <View className="flex-row items-center gap-3">
        <MoodFace isMuted mood={3} size={52} />
        <AppText variant="bodyStrong" color="textMuted" className="flex-1">
          {t('diary.trends.noMoodsInRange')}
        </AppText>
      </View>
    );
  }

  const isCurrentPeriod = period.endDate >= today;
  const title = isCurrentPeriod
    ? t(`diary.trends.currentPeriod.${scale}`)
    : formatPeriod(formatter, scale, period);
  return (
    <MoodSummary title={title} meanMood={period.meanMood}>
      {previousMean !== null && (
        <ChangeBadge
          scale={scale}
          change={getMoodChange(previousMean, period.meanMood)}
          isCurrentPeriod={isCurrentPeriod}
        />
      )}
    </MoodSummary>
  );
}

interface MoodTrendCardProps {
  scale: MoodScale;
  periods: MoodPeriod[];
}

/** The chart with one point selected, at first the latest. */
export function MoodTrendCard({ scale, periods }: MoodTrendCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [pressedIndex, setPressedIndex] = useState(-1);
  const selectedIndex = periods[pressedIndex]?.meanMood
    ? pressedIndex
    : periods.findLastIndex(({ meanMood }) => meanMood !== null);
  const period = periods[selectedIndex];

  function openEntries({ startDate, endDate }: MoodPeriod): void {
    router.navigate({ pathname: '/diary-period', params: { scale, startDate, endDate } });
  }

  return (
    <Card>
      <View className="gap-2 px-4 pb-2 pt-4">
        <SelectionSummary
          scale={scale}
          period={period}
          previousMean={periods[selectedIndex - 1]?.meanMood ?? null}
        />
        <MoodChart
          scale={scale}
          periods={periods}
          selectedIndex={selectedIndex}
          onSelect={setPressedIndex}
        />
      </View>
      {period !== undefined && (
        <CardActions
          actions={[
            {
              icon: 'book-outline',
              color: 'accent',
              label: t('diary.trends.readEntries', { count: period.entryCount }),
              onPress: () => openEntries(period),
            },
          ]}
        />
      )}
    </Card>
  );
}
