import { type ChartRange, type MoodPeriod, summarizePeriod } from '@core/diary/mood-trend';
import { buildDiaryEntriesInRangeQuery } from '@core/queries/calendar';

import { type RecordQueryResult, useRecordQuery } from './use-record-query';

export function useMoodPeriods(
  range: ChartRange,
): RecordQueryResult<'diaryEntries'> & { periods: MoodPeriod[] } {
  const result = useRecordQuery(buildDiaryEntriesInRangeQuery(range));
  return {
    ...result,
    periods: range.periods.map((period) => summarizePeriod(period, result.records)),
  };
}
