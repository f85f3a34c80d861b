import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { COLORS, getTintStyle } from '@/constants/theme';
import { PRIORITIES, type Priority } from '@core/records/task';

import { PRIORITY_COLORS } from './priority-colors';

interface PriorityFieldProps {
  value: Priority;
  onChange: (value: Priority) => void;
}

export function PriorityField({ value, onChange }: PriorityFieldProps): ReactElement {
  const { t } = useTranslation();

  function renderOption(priority: Priority): ReactElement {
    const label = t(`tasks.priorities.${priority}`);
    const color = PRIORITY_COLORS[priority];
    const isSelected = priority === value;
    return (
      <Pressable
        key={priority}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onChange(priority)}
        className="min-h-control flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-card border border-border bg-surface py-1 active:opacity-60"
        style={isSelected ? { ...getTintStyle(color), borderColor: COLORS[color] } : undefined}
      >
        <Icon name={isSelected ? 'flag' : 'flag-outline'} size={16} color={color} />
        <AppText variant="action" color={isSelected ? 'text' : 'textMuted'}>
          {label}
        </AppText>
      </Pressable>
    );
  }

  return (
    <Section title={t('tasks.editor.priority')}>
      <View role="radiogroup" className="flex-row gap-2">
        {PRIORITIES.map(renderOption)}
      </View>
    </Section>
  );
}
