import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { AppText } from './app-text';

interface SectionProps {
  title: string;
  color?: ColorName;
  /** Omit to render only the heading, as in a virtualized list. */
  children?: ReactNode;
}

export function Section({ title, color = 'textMuted', children }: SectionProps): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <AppText role="heading" variant="label" color={color}>
        {title}
      </AppText>
      {children}
    </View>
  );
}
