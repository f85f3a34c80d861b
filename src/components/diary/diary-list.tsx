import type { ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';

import { ListFooter, type ListFooterProps } from '@/components/sync/list-footer';
import { QueryBoundary } from '@/components/sync/query-boundary';
import { Section } from '@/components/ui/section';
import { GUTTER } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useToday } from '@/hooks/use-today';
import type { SearchTerm } from '@core/diary/diary-search';
import type { DiaryEntry } from '@core/records/diary-entry';
import { countDaysBetween } from '@core/scheduling/local-time';

import { DiaryEntryCard } from './diary-entry-card';

function getMonthKey(entry: DiaryEntry | undefined): string | undefined {
  return entry?.date.slice(0, 'YYYY-MM'.length);
}

interface DiaryListProps extends ListFooterProps {
  /** Newest first. */
  entries: DiaryEntry[];
  emptyState: ReactElement;
  header?: ReactElement;
  searchTerms?: SearchTerm[];
  bottomPadding?: number;
  onEndReached?: () => void;
}

/** Entries under month headings. It shows what is cached while the rest is loading or unreachable. */
export function DiaryList({
  entries,
  status,
  onRetry,
  emptyState,
  header,
  searchTerms,
  bottomPadding = GUTTER,
  onEndReached,
}: DiaryListProps): ReactElement {
  const formatter = useDateFormatter();
  const today = useToday();

  /** Leaves out the year, which is in the month heading. */
  function formatTitle({ date }: DiaryEntry): string {
    const hasRelativeName = Math.abs(countDaysBetween(today, date)) <= 1;
    return hasRelativeName ? formatter.formatDay(date) : formatter.formatDate(date, 'long');
  }

  function renderEntry({ item: entry, index }: ListRenderItemInfo<DiaryEntry>): ReactElement {
    const startsMonth = getMonthKey(entry) !== getMonthKey(entries[index - 1]);
    return (
      <View className="gap-2 pb-3">
        {startsMonth && <Section title={formatter.formatDate(entry.date, 'monthYear')} />}
        <DiaryEntryCard entry={entry} title={formatTitle(entry)} searchTerms={searchTerms} />
      </View>
    );
  }

  return (
    <FlatList
      data={entries}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryBoundary status={status} onRetry={onRetry}>
          {emptyState}
        </QueryBoundary>
      }
      ListFooterComponent={
        entries.length > 0 ? <ListFooter status={status} onRetry={onRetry} /> : null
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomPadding }}
    />
  );
}
