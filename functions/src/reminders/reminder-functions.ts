import { onSchedule } from 'firebase-functions/scheduler';

import { REMINDER_RUN_TIMEOUT_MIN } from './reminder-claims';
import type { ReminderDependencies } from './reminder-dependencies';
import { sendDueReminders } from './send-due-reminders';

export function createReminderFunctions(getDependencies: () => ReminderDependencies): object {
  return {
    sendDueReminders: onSchedule(
      { schedule: '* * * * *', timeoutSeconds: REMINDER_RUN_TIMEOUT_MIN * 60 },
      () => sendDueReminders(getDependencies()),
    ),
  };
}
