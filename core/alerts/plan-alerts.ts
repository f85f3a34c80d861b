import type { Instant } from '../records/fields';
import type { Reminder } from '../records/reminder';

import { type Alert, getAlertWindowStart } from './alert';

/** Android allows 50 pending notifications, and iOS 64. */
const MAX_PENDING_ALERT_COUNT = 48;

interface AlertState {
  /** The `scheduled` and `sent` reminders of the alert window, soonest first. */
  activeReminders: Reminder[];
  pendingAlerts: Alert[];
  displayedAlerts: Alert[];
  now: Instant;
}

interface AlertPlan {
  /** The reminders that must have a pending alarm. */
  upcomingReminders: Reminder[];
  /** Pending or displayed alerts whose reminder was finished, deleted, moved or displaced. */
  obsoleteAlerts: Alert[];
}

function hasOccurrence(reminders: Reminder[], alert: Alert): boolean {
  return reminders.some(({ id, fireAt }) => id === alert.reminderId && fireAt === alert.fireAt);
}

export function planAlerts({
  activeReminders,
  pendingAlerts,
  displayedAlerts,
  now,
}: AlertState): AlertPlan {
  const isDue = ({ status, fireAt }: Reminder): boolean => status === 'sent' || fireAt <= now;
  const dueReminders = activeReminders.filter(isDue);
  // The system can deliver an alarm late, so a due or `sent` reminder keeps its pending one.
  const lateAlertCount = pendingAlerts.filter((alert) => hasOccurrence(dueReminders, alert)).length;
  const upcomingReminders = activeReminders
    .filter((reminder) => !isDue(reminder))
    .slice(0, Math.max(MAX_PENDING_ALERT_COUNT - lateAlertCount, 0));

  const windowStart = getAlertWindowStart(now);
  const alerts = [
    ...pendingAlerts,
    ...displayedAlerts.filter(({ fireAt }) => fireAt >= windowStart),
  ];
  const alertingReminders = [...dueReminders, ...upcomingReminders];
  return {
    upcomingReminders,
    obsoleteAlerts: alerts.filter((alert) => !hasOccurrence(alertingReminders, alert)),
  };
}
