import { type RecordQueryResult, useRecordQuery } from '@/hooks/use-record-query';
import { type ChartRange, type MoodPeriod, summarizePeriod } from '@core/diary/mood-trend';
import { buildDiaryEntriesInRangeQuery } from '@core/queries/calendar';

export function useMoodPeriods(
  range: ChartRange,
): RecordQueryResult<'diaryEntries'> & { periods: MoodPeriod[] } {
  const result = useRecordQuery(buildDiaryEntriesInRangeQuery(range));
  return {
    ...result,
    periods: range.periods.map((period) => summarizePeriod(period, result.records)),
  };
}
