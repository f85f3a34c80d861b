import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DiaryList } from '@/components/diary/diary-list';
import { MoodSummary } from '@/components/mood/mood-summary';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useRecordQuery } from '@/hooks/use-record-query';
import { useToday } from '@/hooks/use-today';
import { MOOD_SCALES, summarizePeriod } from '@core/diary/mood-trend';
import { formatPeriod } from '@core/diary/period-labels';
import { buildDiaryEntriesInRangeQuery } from '@core/queries/calendar';
import { localDateSchema } from '@core/records/fields';

const paramsSchema = z.object({
  scale: z.enum(MOOD_SCALES),
  startDate: localDateSchema,
  endDate: localDateSchema,
});

/** The entries behind one point of Mood trends. */
export function DiaryPeriodScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const today = useToday();
  const { scale, ...period } = paramsSchema
    .catch({ scale: 'day', startDate: today, endDate: today })
    .parse(useLocalSearchParams());
  const { records, status, retry } = useRecordQuery(buildDiaryEntriesInRangeQuery(period));
  const { meanMood, entryCount } = summarizePeriod(period, records);

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={formatPeriod(formatter, scale, period)} />}
    >
      <DiaryList
        items={records}
        status={status}
        onRetry={retry}
        header={
          meanMood !== null && (
            <Card className="p-4">
              <MoodSummary
                title={t('diary.entryCount', { count: entryCount })}
                meanMood={meanMood}
              />
            </Card>
          )
        }
        emptyState={
          <EmptyState
            icon="book-outline"
            title={t('diary.period.emptyTitle')}
            message={t('diary.period.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
