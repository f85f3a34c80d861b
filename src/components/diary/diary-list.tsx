import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryBoundary } from '@/components/sync/query-boundary';
import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { GUTTER } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { QueryStatus } from '@/store/record-selectors';
import type { SearchTerm } from '@core/diary/diary-search';
import type { DiaryEntry } from '@core/records/diary-entry';

import { DiaryEntryCard } from './diary-entry-card';

interface ListStatusProps {
  /** Anything but `ready` means that entries may be missing. */
  status: QueryStatus;
  onRetry: () => void;
}

function ListFooter({ status, onRetry }: ListStatusProps): ReactElement | null {
  const { t } = useTranslation();
  switch (status) {
    case 'ready':
      return null;
    case 'loading':
      return <Skeleton cardCount={1} />;
    case 'uncached':
      return <Banner icon="cloud-offline-outline" title={t('diary.incompleteList.uncached')} />;
    case 'error':
      return (
        <Banner
          icon="alert-circle-outline"
          color="danger"
          title={t('diary.incompleteList.error')}
          actions={[{ label: t('common.retry'), onPress: onRetry }]}
        />
      );
  }
}

function getMonthKey(entry: DiaryEntry | undefined): string | undefined {
  return entry?.date.slice(0, 'YYYY-MM'.length);
}

interface DiaryListProps extends ListStatusProps {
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

  function renderEntry({ item: entry, index }: ListRenderItemInfo<DiaryEntry>): ReactElement {
    const startsMonth = getMonthKey(entry) !== getMonthKey(entries[index - 1]);
    return (
      <View className="gap-2 pb-3">
        {startsMonth && <Section title={formatter.formatDate(entry.date, 'monthYear')} />}
        <DiaryEntryCard
          entry={entry}
          title={formatter.formatDay(entry.date, 'long')}
          searchTerms={searchTerms}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={({ id }) => id}
      getItemType={({ photoKeys }) => (photoKeys.length > 0 ? 'photos' : 'text')}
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
      // Otherwise a new entry is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomPadding }}
    />
  );
}
