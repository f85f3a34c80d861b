import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupedList, type GroupedListProps } from '@/components/lists/grouped-list';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useToday } from '@/hooks/use-today';
import type { SearchTerm } from '@core/diary/diary-search';
import type { DiaryEntry } from '@core/records/diary-entry';
import { countDaysBetween } from '@core/scheduling/local-time';

import { DiaryEntryCard } from './diary-entry-card';

interface DiaryListProps extends Omit<GroupedListProps<DiaryEntry>, 'getHeading' | 'renderItem'> {
  searchTerms?: SearchTerm[];
}

/** Entries under month headings. */
export function DiaryList({ searchTerms, ...listProps }: DiaryListProps): ReactElement {
  const formatter = useDateFormatter();
  const today = useToday();

  /** Leaves out the year, which is in the month heading. */
  function formatTitle({ date }: DiaryEntry): string {
    const hasRelativeName = Math.abs(countDaysBetween(today, date)) <= 1;
    return hasRelativeName ? formatter.formatDay(date) : formatter.formatDate(date, 'long');
  }

  return (
    <GroupedList
      {...listProps}
      getHeading={({ date }) => ({ title: formatter.formatDate(date, 'monthYear') })}
      renderItem={(entry) => (
        <View className="pb-3">
          <DiaryEntryCard entry={entry} title={formatTitle(entry)} searchTerms={searchTerms} />
        </View>
      )}
    />
  );
}
