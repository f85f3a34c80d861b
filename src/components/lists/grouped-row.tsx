import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { GroupPosition } from './grouped-list';

interface GroupedRowProps extends GroupPosition {
  children: ReactNode;
}

/** Draws the rows under one heading of a `GroupedList` as a single card. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  const topClassName = isFirst ? 'rounded-t-card border-t' : '';
  const bottomClassName = isLast ? 'mb-3 rounded-b-card border-b' : '';
  return (
    <View
      className={`overflow-hidden border-x border-border bg-surface ${topClassName} ${bottomClassName}`}
    >
      {!isFirst && <View className="mx-4 h-px bg-border" />}
      {children}
    </View>
  );
}
