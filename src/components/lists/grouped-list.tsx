import type { ReactElement, ReactNode } from 'react';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';

import { FLOATING_MIC_CLEARANCE } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { type ColorName, GUTTER } from '@/constants/theme';

import { ListFooter, type ListFooterProps } from './list-footer';

export interface GroupHeading {
  title: string;
  color?: ColorName;
}

/** Where an item is among those under its heading. */
export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

export interface GroupedListProps<Item> extends Pick<
  ListFooterProps,
  'status' | 'onRetry' | 'emptyState'
> {
  items: Item[];
  /** Consecutive items with the same title share a heading. */
  getHeading: (item: Item) => GroupHeading;
  renderItem: (item: Item, position: GroupPosition) => ReactElement;
  onEndReached?: () => void;
  header?: ReactNode;
  /** Follows the last item. */
  footer?: ReactNode;
  /** On a tab, the list scrolls clear of the floating mic. */
  isTab?: boolean;
}

/** A virtualized list of records under headings, with its loading, empty, offline and error states. */
export function GroupedList<Item extends { id: string }>({
  items,
  getHeading,
  renderItem,
  onEndReached,
  header,
  footer,
  isTab = false,
  ...footerProps
}: GroupedListProps<Item>): ReactElement {
  function getTitleAt(index: number): string | undefined {
    const item = items[index];
    return item && getHeading(item).title;
  }

  function renderCell({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const heading = getHeading(item);
    const isFirst = getTitleAt(index - 1) !== heading.title;
    const isLast = getTitleAt(index + 1) !== heading.title;
    return (
      <View className="gap-2">
        {isFirst && <Section {...heading} />}
        {renderItem(item, { isFirst, isLast })}
      </View>
    );
  }

  const isEmpty = items.length === 0;
  return (
    <FlatList
      data={items}
      renderItem={renderCell}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListFooterComponent={
        <View className="gap-3">
          <ListFooter isEmpty={isEmpty} {...footerProps} />
          {!isEmpty && footer}
        </View>
      }
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: isTab ? FLOATING_MIC_CLEARANCE : GUTTER,
      }}
    />
  );
}
