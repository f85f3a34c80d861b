import { onSchedule } from 'firebase-functions/scheduler';

import { RUN_TIMEOUT_MIN } from './reminder-claims';
import type { ReminderDependencies } from './reminder-dependencies';
import { sendDueReminders } from './send-due-reminders';

export type { ReminderDependencies };

export function createReminderFunctions(getDependencies: () => ReminderDependencies): object {
  return {
    sendDueReminders: onSchedule(
      { schedule: '* * * * *', timeoutSeconds: RUN_TIMEOUT_MIN * 60 },
      () => sendDueReminders(getDependencies()),
    ),
  };
}
