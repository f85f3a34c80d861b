import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field-error';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useDateTimePicker } from '@/components/ui/use-date-time-picker';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import {
  isSameReminderTime,
  listReminderPresets,
  type ReminderFormValues,
  type ReminderTime,
} from '@core/scheduling/reminder-form';

export function ReminderTimeFields({
  form,
}: {
  form: UseFormReturn<ReminderFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const pickDateTime = useDateTimePicker();
  const { timeZone } = useProfile();
  const presets = listReminderPresets(useNow(), timeZone);
  const values = form.watch();

  function setReminderTime({ date, time }: ReminderTime): void {
    form.setValue('date', date, { shouldDirty: true });
    form.setValue('time', time, { shouldDirty: true, shouldValidate: true });
  }

  async function pickValue(mode: keyof ReminderTime): Promise<void> {
    const value = await pickDateTime({
      title: t(`reminders.editor.${mode}`),
      mode,
      value: values[mode],
    });
    if (value) setReminderTime({ ...values, [mode]: value });
  }

  return (
    <Section title={t('reminders.editor.when')}>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          label={t('reminders.editor.date')}
          value={formatter.formatDay(values.date)}
          onPress={() => pickValue('date')}
        />
        <ListRow
          icon="time-outline"
          label={t('reminders.editor.time')}
          value={formatter.formatLocalTime(values.time)}
          onPress={() => pickValue('time')}
        />
      </ListGroup>
      <FieldError message={form.formState.errors.time?.message} />
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {presets.map((preset) => (
          <Chip
            key={preset.name}
            label={t(`reminders.editor.presets.${preset.name}`)}
            isHighlighted={isSameReminderTime(preset, values)}
            onPress={() => setReminderTime(preset)}
          />
        ))}
      </View>
    </Section>
  );
}
