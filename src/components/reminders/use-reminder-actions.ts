import { useTranslation } from 'react-i18next';

import { useRecord } from '@/hooks/use-record';
import { useUndoableChange } from '@/hooks/use-undoable-change';
import type { CalendarEvent } from '@core/records/event';
import type { Reminder } from '@core/records/reminder';
import {
  buildReminderDeletion,
  buildReminderRestoration,
  buildReminderStatusChange,
} from '@core/scheduling/reminder-mutations';

interface ReminderActions {
  sourceEvent: CalendarEvent | null;
  completeReminder: () => void;
  deleteReminder: () => void;
}

/** The actions do nothing while `reminder` is null. */
export function useReminderActions(reminder: Reminder | null): ReminderActions {
  const { t } = useTranslation();
  const applyChange = useUndoableChange();
  const { record: sourceEvent } = useRecord('events', reminder?.sourceEventId);

  function completeReminder(): void {
    if (!reminder) return;
    applyChange({
      mutations: [buildReminderStatusChange(reminder.id, 'done')],
      undoMutations: [buildReminderStatusChange(reminder.id, reminder.status)],
      message: t('reminders.toasts.completed'),
    });
  }

  function deleteReminder(): void {
    if (!reminder) return;
    applyChange({
      mutations: buildReminderDeletion(reminder, sourceEvent),
      undoMutations: buildReminderRestoration(reminder, sourceEvent),
      message: t('reminders.toasts.deleted'),
    });
  }

  return { sourceEvent, completeReminder, deleteReminder };
}
