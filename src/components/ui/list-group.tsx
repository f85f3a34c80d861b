import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';

/** A card of rows with dividers between them. Each row sets its own `px-4`. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <View className="mx-4 h-px bg-border" />}
          {row}
        </View>
      ))}
    </Card>
  );
}
