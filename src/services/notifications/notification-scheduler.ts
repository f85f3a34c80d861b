import type { Alert } from '@core/alerts/alert';

import type { PermissionSource } from '../permission';

export const ALERT_ACTIONS = ['done', 'snooze'] as const;
export type AlertAction = (typeof ALERT_ACTIONS)[number];

/** The phone's local notifications. A reminder's id is its notification's id. */
export interface NotificationScheduler extends PermissionSource {
  /** False when Android denies exact alarms, which lets the system delay an alert. */
  canScheduleExactly(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  listPendingAlerts(): Promise<Alert[]>;
  listDisplayedAlerts(): Promise<Alert[]>;
  /** Replaces the reminder's pending alert. Rejects if `alert.fireAt` has passed. */
  scheduleAlert(alert: Alert): Promise<void>;
  displayAlert(alert: Alert): Promise<void>;
  /** Removes both the pending and the displayed alert. */
  cancelAlert(reminderId: string): Promise<void>;
  cancelAllAlerts(): Promise<void>;
  /** Call once from the entry point: `handler` also runs while the app is closed. */
  setActionHandler(handler: (action: AlertAction, alert: Alert) => Promise<void>): void;
  /** Also reports the press that launched the app. Returns a function that unsubscribes. */
  subscribeToPresses(listener: (alert: Alert) => void): () => void;
}
