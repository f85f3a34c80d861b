import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FormTextField } from '@/components/ui/form-text-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useProfile } from '@/hooks/use-profile';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useServices } from '@/hooks/use-services';
import { useUndoableChange } from '@/hooks/use-undoable-change';
import type { LocalDate } from '@core/records/fields';
import type { Reminder } from '@core/records/reminder';
import {
  buildNewReminderFormValues,
  buildReminderCreation,
  buildReminderEdit,
  createReminderFormSchema,
  toReminderFormValues,
} from '@core/scheduling/reminder-form';

import { AlertPermissionBanner } from './alert-permission-banner';
import { ReminderTimeFields } from './reminder-time-fields';
import { SourceEventLink } from './source-event-link';
import { useReminderActions } from './use-reminder-actions';

interface ReminderFormProps {
  /** Null for a new reminder, and for one that was deleted elsewhere during the edit. */
  reminder: Reminder | null;
  /** The day of a new reminder. */
  date: LocalDate;
}

export function ReminderForm({ reminder, date }: ReminderFormProps): ReactElement {
  const { t } = useTranslation();
  const { createId, getNow } = useServices();
  const { userId, timeZone } = useProfile();
  const applyChange = useUndoableChange();
  const { sourceEvent, completeReminder, deleteReminder } = useReminderActions(reminder);
  const [isNew] = useState(reminder === null);
  // With a fixed id, a second press of Save while the editor closes cannot add a second reminder.
  const [newId] = useState(createId);
  const [initialValues] = useState(() =>
    reminder
      ? toReminderFormValues(reminder, timeZone)
      : buildNewReminderFormValues(date, getNow(), timeZone),
  );
  const schema = createReminderFormSchema(isNew ? null : initialValues, timeZone, getNow);
  const form = useSchemaForm(schema, initialValues);
  const { isDirty } = form.formState;
  const closeEditor = useDiscardGuard(isDirty);
  const isActive = reminder?.status === 'scheduled' || reminder?.status === 'sent';

  const saveReminder = form.handleSubmit((values) => {
    const mutations = reminder
      ? buildReminderEdit(reminder, initialValues, values, timeZone)
      : [buildReminderCreation({ id: newId, userId, createdAt: getNow() }, values, timeZone)];
    applyChange({ mutations, message: t('reminders.toasts.saved') });
    closeEditor();
  });

  function runAndClose(action: () => void): void {
    action();
    closeEditor();
  }

  return (
    <EditorScreen
      title={t(isNew ? 'reminders.editor.newTitle' : 'reminders.editor.editTitle')}
      onSave={saveReminder}
      onDelete={isNew ? undefined : () => runAndClose(deleteReminder)}
    >
      <AlertPermissionBanner />
      {reminder?.status === 'done' && (
        <Banner icon="checkmark-circle" color="accent" title={t('reminders.editor.doneHint')} />
      )}
      <FormTextField
        control={form.control}
        name="text"
        label={t('reminders.editor.text')}
        placeholder={t('reminders.editor.textPlaceholder')}
        autoFocus={isNew}
        returnKeyType="done"
      />
      <ReminderTimeFields form={form} />
      {sourceEvent !== null && <SourceEventLink event={sourceEvent} />}
      {isActive && !isDirty && (
        <Button
          variant="secondary"
          icon="checkmark-circle-outline"
          label={t('reminders.markDone')}
          onPress={() => runAndClose(completeReminder)}
          className="mt-2"
        />
      )}
    </EditorScreen>
  );
}
