import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

export function TabPanel({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow gap-3 px-gutter py-4"
    >
      {children}
    </ScrollView>
  );
}
