import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';

interface RowTextProps {
  title: string;
  /** An empty string shows no second line. */
  details: string;
  isDone: boolean;
  isOverdue?: boolean;
}

/** The two lines of a task's or a reminder's row. */
export function RowText({ title, details, isDone, isOverdue = false }: RowTextProps): ReactElement {
  return (
    <View className="flex-1">
      <AppText
        variant="bodyStrong"
        color={isDone ? 'textMuted' : 'text'}
        numberOfLines={2}
        className={isDone ? 'line-through' : ''}
      >
        {title}
      </AppText>
      {details !== '' && (
        <AppText variant="caption" color={isOverdue ? 'danger' : 'textMuted'} numberOfLines={2}>
          {details}
        </AppText>
      )}
    </View>
  );
}
