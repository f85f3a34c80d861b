import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoodDistributionCard } from '@/components/mood/mood-distribution-card';
import { MoodTrendCard } from '@/components/mood/mood-trend-card';
import { useMoodPeriods } from '@/components/mood/use-mood-periods';
import { QueryBoundary } from '@/components/sync/query-boundary';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useOpenEditor } from '@/hooks/use-open-editor';
import { useRecordQuery } from '@/hooks/use-record-query';
import { useToday } from '@/hooks/use-today';
import { getChartRange, listMoods, MOOD_SCALES, type MoodScale } from '@core/diary/mood-trend';
import { formatChartRange } from '@core/diary/period-labels';
import { buildEarliestMoodQuery } from '@core/queries/diary';
import type { LocalDate } from '@core/records/fields';

interface PagedTrendProps {
  scale: MoodScale;
  today: LocalDate;
  /** Undefined while it is unknown. */
  earliestMoodDate: LocalDate | undefined;
}

function PagedTrend({ scale, today, earliestMoodDate }: PagedTrendProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const [pageIndex, setPageIndex] = useState(0);
  const range = getChartRange(scale, today, pageIndex);
  const { periods, records, status, retry } = useMoodPeriods(range);
  const [rangeTitle, rangeYears] = formatChartRange(formatter, scale, range);
  const isEarliestPage = earliestMoodDate !== undefined && range.startDate <= earliestMoodDate;

  return (
    <>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-back"
          label={t('diary.trends.earlier')}
          isDisabled={isEarliestPage}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <View accessible aria-live="polite" className="flex-1 items-center">
          <AppText variant="action" className="text-center">
            {rangeTitle}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {rangeYears}
          </AppText>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('diary.trends.later')}
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </View>
      <QueryBoundary status={status} onRetry={retry}>
        <MoodTrendCard key={range.startDate} scale={scale} periods={periods} />
        <MoodDistributionCard moods={listMoods(records)} />
      </QueryBoundary>
    </>
  );
}

export function MoodTrendsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const openEditor = useOpenEditor();
  const [scale, setScale] = useState<MoodScale>('day');
  const { records, status } = useRecordQuery(buildEarliestMoodQuery());
  const earliestMoodDate = status === 'ready' ? records[0]?.date : undefined;
  const hasNoMoods = status === 'ready' && records.length === 0;

  return (
    <Screen header={<StackHeader title={t('diary.trends.title')} />}>
      {hasNoMoods ? (
        <EmptyState
          icon="happy-outline"
          title={t('diary.trends.emptyTitle')}
          message={t('diary.trends.emptyMessage')}
          action={{
            label: t('diary.trends.emptyAction'),
            icon: 'add',
            onPress: () => openEditor('diary', { date: today }),
          }}
        />
      ) : (
        <>
          <SegmentedControl
            options={MOOD_SCALES.map((value) => ({
              value,
              label: t(`diary.trends.scales.${value}`),
            }))}
            value={scale}
            onChange={setScale}
          />
          <PagedTrend key={scale} scale={scale} today={today} earliestMoodDate={earliestMoodDate} />
        </>
      )}
    </Screen>
  );
}
