import type { ReactElement, ReactNode } from 'react';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';

import { QueryBoundary } from '@/components/sync/query-boundary';
import { FLOATING_MIC_CLEARANCE } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { type ColorName, GUTTER } from '@/constants/theme';
import type { QueryStatus } from '@/store/record-selectors';

export interface GroupHeading {
  title: string;
  color?: ColorName;
}

interface GroupedListProps<Item> {
  items: Item[];
  /** Consecutive items with the same heading share a card. */
  getHeading: (item: Item) => GroupHeading;
  renderRow: (item: Item) => ReactElement;
  /** Anything but `ready` means that items may be missing, which the end of the list then says. */
  status: QueryStatus;
  onRetry: () => void;
  onEndReached?: () => void;
  header: ReactNode;
  emptyState: ReactElement;
  footer?: ReactElement;
}

/** A tab's virtualized list, drawn as cards of rows under headings. */
export function GroupedList<Item extends { id: string }>({
  items,
  getHeading,
  renderRow,
  status,
  onRetry,
  onEndReached,
  header,
  emptyState,
  footer,
}: GroupedListProps<Item>): ReactElement {
  function getTitleAt(index: number): string | undefined {
    const item = items[index];
    return item && getHeading(item).title;
  }

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const heading = getHeading(item);
    const isFirst = getTitleAt(index - 1) !== heading.title;
    const isLast = getTitleAt(index + 1) !== heading.title;
    const topClassName = isFirst ? 'rounded-t-card border-t' : '';
    const bottomClassName = isLast ? 'mb-3 rounded-b-card border-b' : '';
    return (
      <View className="gap-2">
        {isFirst && <Section {...heading} />}
        <View
          className={`overflow-hidden border-x border-border bg-surface ${topClassName} ${bottomClassName}`}
        >
          {!isFirst && <View className="mx-4 h-px bg-border" />}
          {renderRow(item)}
        </View>
      </View>
    );
  }

  const isEmpty = items.length === 0;
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={<View className="gap-3 pb-3">{header}</View>}
      ListFooterComponent={
        <QueryBoundary
          status={status}
          onRetry={onRetry}
          skeleton={isEmpty ? undefined : <Skeleton cardCount={1} />}
        >
          {isEmpty ? emptyState : footer}
        </QueryBoundary>
      }
      onEndReached={onEndReached}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: FLOATING_MIC_CLEARANCE }}
    />
  );
}
