import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useDateTimePicker } from '@/components/ui/use-date-time-picker';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useToday } from '@/hooks/use-today';
import type { LocalDate } from '@core/records/fields';
import { addLocalDays } from '@core/scheduling/local-time';

interface DueDateFieldProps {
  value: LocalDate | null;
  onChange: (value: LocalDate | null) => void;
}

export function DueDateField({ value, onChange }: DueDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const pickDateTime = useDateTimePicker();
  const today = useToday();
  const tomorrow = addLocalDays(today, 1);
  const presets = [
    { label: t('tasks.editor.noDueDate'), date: null },
    { label: formatter.formatDay(today), date: today },
    { label: formatter.formatDay(tomorrow), date: tomorrow },
  ];

  async function pickDueDate(): Promise<void> {
    const date = await pickDateTime({
      title: t('tasks.editor.dueDate'),
      mode: 'date',
      value: value ?? today,
    });
    if (date) onChange(date);
  }

  return (
    <Section title={t('tasks.editor.due')}>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          label={t('tasks.editor.dueDate')}
          value={value ? formatter.formatDay(value) : t('tasks.editor.noDueDate')}
          onPress={pickDueDate}
        />
      </ListGroup>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {presets.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isHighlighted={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </View>
    </Section>
  );
}
