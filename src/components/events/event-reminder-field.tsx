import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertPermissionBanner } from '@/components/reminders/alert-permission-banner';
import { AppText } from '@/components/ui/app-text';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useOptionPicker } from '@/components/ui/use-option-picker';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { REMINDER_OFFSETS_MIN, type ReminderOffsetMin } from '@core/records/event';
import { type EventFormValues, toEventFields } from '@core/scheduling/event-form';
import { getReminderFireAt } from '@core/scheduling/event-mutations';

const OFFSET_OPTIONS = [null, ...REMINDER_OFFSETS_MIN];

/** Says when the reminder fires where the offset alone would mislead. */
function useReminderHint(values: EventFormValues): string | null {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const now = useNow();
  const { timeZone } = useProfile();

  if (values.reminderOffsetMin === null) return null;
  const fireAt = getReminderFireAt(toEventFields(values, timeZone), { now, timeZone });
  if (!fireAt) return t('calendar.editor.reminderPassed');
  return values.allDay
    ? t('calendar.editor.reminderAt', { time: formatter.formatDateTime(fireAt) })
    : null;
}

export function EventReminderField({
  form,
}: {
  form: UseFormReturn<EventFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const values = form.watch();
  const hint = useReminderHint(values);

  function formatOffset(offsetMin: ReminderOffsetMin | null): string {
    if (offsetMin === null) return t('calendar.editor.reminderOffsets.none');
    return t(`calendar.editor.reminderOffsets.min${offsetMin}`);
  }

  async function pickOffset(): Promise<void> {
    const pickedValue = await pickOption({
      title: t('calendar.editor.reminder'),
      options: OFFSET_OPTIONS.map((offsetMin) => ({
        value: String(offsetMin),
        label: formatOffset(offsetMin),
      })),
      value: String(values.reminderOffsetMin),
    });
    const pickedOffsetMin = OFFSET_OPTIONS.find((offsetMin) => String(offsetMin) === pickedValue);
    if (pickedOffsetMin !== undefined)
      form.setValue('reminderOffsetMin', pickedOffsetMin, { shouldDirty: true });
  }

  return (
    <View className="gap-2">
      <ListGroup>
        <ListRow
          icon="notifications-outline"
          label={t('calendar.editor.reminder')}
          value={formatOffset(values.reminderOffsetMin)}
          onPress={pickOffset}
        />
      </ListGroup>
      {hint !== null && (
        <AppText variant="caption" color="textMuted" className="px-4">
          {hint}
        </AppText>
      )}
      {values.reminderOffsetMin !== null && <AlertPermissionBanner />}
    </View>
  );
}
