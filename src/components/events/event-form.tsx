import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/ui/editor-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useProfile } from '@/hooks/use-profile';
import { useRecord } from '@/hooks/use-record';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServices } from '@/hooks/use-services';
import type { CalendarEvent } from '@core/records/event';
import type { LocalDate } from '@core/records/fields';
import {
  buildNewEventFormValues,
  eventFormSchema,
  toEventFormValues,
} from '@core/scheduling/event-form';

import { EventReminderField } from './event-reminder-field';
import { EventTimingFields } from './event-timing-fields';
import { useEventActions } from './use-event-actions';

interface EventFormProps {
  event: CalendarEvent | null;
  /** The day of a new event. */
  date: LocalDate;
}

export function EventForm({ event, date }: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const { getNow } = useServices();
  const { timeZone } = useProfile();
  const [isNew] = useState(event === null);
  const [initialValues] = useState(() =>
    event ? toEventFormValues(event, timeZone) : buildNewEventFormValues(date, getNow(), timeZone),
  );
  const form = useSchemaForm(eventFormSchema, initialValues);
  const { isDirty, isSubmitting } = form.formState;
  const closeEditor = useDiscardGuard(isDirty, { isSaving: isSubmitting });
  const reminder = useRecord('reminders', event?.reminderId);
  const { saveEvent, deleteEvent } = useEventActions(event, reminder.record);
  // Saving and deleting both change the reminder, so they wait until it has loaded.
  const isBusy = isSubmitting || reminder.status === 'loading';

  const handleSave = form.handleSubmit(async (values) => {
    if (await saveEvent(initialValues, values)) closeEditor();
  });

  function handleDelete(): void {
    deleteEvent();
    closeEditor();
  }

  return (
    <EditorScreen
      title={t(isNew ? 'calendar.editor.newTitle' : 'calendar.editor.editTitle')}
      isBusy={isBusy}
      onSave={handleSave}
      onDelete={isNew ? undefined : handleDelete}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('calendar.editor.title')}
        placeholder={t('calendar.editor.titlePlaceholder')}
        autoFocus={isNew}
        returnKeyType="done"
      />
      <EventTimingFields form={form} />
      <EventReminderField form={form} />
      <FormTextField
        control={form.control}
        name="location"
        icon="location-outline"
        label={t('calendar.editor.location')}
        placeholder={t('calendar.editor.locationPlaceholder')}
        returnKeyType="done"
      />
      <FormTextField
        control={form.control}
        name="notes"
        icon="document-text-outline"
        label={t('calendar.editor.notes')}
        placeholder={t('calendar.editor.notes')}
        multiline
      />
    </EditorScreen>
  );
}
