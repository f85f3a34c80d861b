import isEqual from 'fast-deep-equal';

import type { NotificationScheduler } from '@/services/notifications/notification-scheduler';
import type { Services } from '@/services/services';
import { type Alert, buildAlert, getAlertWindowStart } from '@core/alerts/alert';
import { planAlerts } from '@core/alerts/plan-alerts';
import { buildActiveRemindersQuery } from '@core/queries/alerts';
import type { Reminder } from '@core/records/reminder';

import {
  createQuerySelector,
  selectProfile,
  selectQueryStatus,
  selectRecord,
  selectRecordStatus,
} from '../record-selectors';
import type { RootState } from '../root-reducer';
import type { AppThunk } from '../types';

import { AlertLedger } from './alert-ledger';
import { enqueueAlertTask } from './alert-task-queue';
import { registerPushToken } from './push-token-thunks';

/** `all` also replaces unchanged alarms, which a new device zone or permission can have invalidated. */
type RescheduleScope = 'changed' | 'all';

function selectAlerts(state: RootState, reminders: Reminder[]): Alert[] {
  const profile = selectProfile(state);
  if (!profile) return [];
  return reminders.map((reminder) => {
    const event = reminder.sourceEventId
      ? selectRecord(state, 'events', reminder.sourceEventId)
      : null;
    return buildAlert(reminder, event, profile);
  });
}

/** Returns the alerts that failed. One failure does not affect the others. */
async function scheduleAlerts(
  notifications: NotificationScheduler,
  alerts: Alert[],
): Promise<Alert[]> {
  const failedAlerts: Alert[] = [];
  for (const alert of alerts) {
    try {
      await notifications.scheduleAlert(alert);
    } catch (error) {
      console.warn(`Scheduling reminder ${alert.reminderId} failed`, error);
      failedAlerts.push(alert);
    }
  }
  return failedAlerts;
}

async function syncNotifications(
  services: Services,
  getState: () => RootState,
  scope: RescheduleScope,
): Promise<void> {
  const { notifications } = services;
  const pendingAlerts = await notifications.listPendingAlerts();
  const displayedAlerts = await notifications.listDisplayedAlerts();
  const state = getState();
  const now = services.getNow();
  const query = buildActiveRemindersQuery(getAlertWindowStart(now));
  const activeReminders = createQuerySelector(query)(state);
  const plan = planAlerts({ activeReminders, pendingAlerts, displayedAlerts, now });

  // While the query is not cached, a missing reminder may only be unknown, so its alarm stays.
  const isCached = selectQueryStatus(state, query) === 'ready';
  const cancelledIds = plan.obsoleteAlerts
    .map(({ reminderId }) => reminderId)
    .filter((id) => isCached || selectRecordStatus(state, 'reminders', id) === 'ready');
  for (const id of cancelledIds) await notifications.cancelAlert(id);

  const validAlerts =
    scope === 'all'
      ? []
      : pendingAlerts.filter(({ reminderId }) => !cancelledIds.includes(reminderId));
  const upcomingAlerts = selectAlerts(state, plan.upcomingReminders);
  const missingAlerts = upcomingAlerts.filter(
    (alert) => !validAlerts.some((valid) => isEqual(valid, alert)),
  );
  const failedAlerts = await scheduleAlerts(notifications, missingAlerts);

  const scheduledAlerts = upcomingAlerts.filter((alert) => !failedAlerts.includes(alert));
  await new AlertLedger(services).addOccurrences(scheduledAlerts, cancelledIds);
}

/** Makes the phone's alarms and notifications match the store's reminders. Never rejects. */
export function reconcileAlerts(scope: RescheduleScope = 'changed'): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services }) =>
    enqueueAlertTask(() => syncNotifications(services, getState, scope));
}

/** For a launch, a return to the foreground and a newly granted permission. */
export function refreshAlerts(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(reconcileAlerts('all'));
    await dispatch(registerPushToken());
  };
}

/** For sign-out and account deletion. Never rejects. */
export function clearAlerts(services: Services): Promise<void> {
  return enqueueAlertTask(async () => {
    await services.notifications.cancelAllAlerts();
    await new AlertLedger(services).clear();
  });
}
