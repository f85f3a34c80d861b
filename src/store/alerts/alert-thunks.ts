import type { AlertAction } from '@/services/notifications/notification-scheduler';
import { type Alert, isSameOccurrence, SNOOZE_DURATION_MIN } from '@core/alerts/alert';
import { addInstantMinutes } from '@core/scheduling/local-time';
import {
  buildReminderReschedule,
  buildReminderStatusChange,
} from '@core/scheduling/reminder-mutations';

import { enqueueMutations, flushMutationQueue } from '../queue/queue-thunks';
import { selectHasPendingMutation, selectRecord } from '../record-selectors';
import type { RootState } from '../root-reducer';
import type { AppThunk } from '../types';

import { AlertLedger } from './alert-ledger';
import { enqueueAlertTask } from './alert-task-queue';

/** Whether this phone knows that the reminder was finished, deleted or moved since `alert`. */
function selectIsObsolete(state: RootState, alert: Alert): boolean {
  const reminder = selectRecord(state, 'reminders', alert.reminderId);
  if (reminder?.status === 'done' || reminder?.status === 'cancelled') return true;
  return (
    selectHasPendingMutation(state, 'reminders', alert.reminderId) &&
    reminder?.fireAt !== alert.fireAt
  );
}

/** Applies Done or Snooze. It relies on `alert` alone, so it works offline and without a cache. */
export function applyAlertAction(action: AlertAction, alert: Alert): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { notifications, getNow } = services;
    const { reminderId } = alert;
    await enqueueAlertTask(() => notifications.cancelAlert(reminderId));
    if (selectIsObsolete(getState(), alert)) return;

    if (action === 'done') {
      await dispatch(enqueueMutations([buildReminderStatusChange(reminderId, 'done')]));
    } else {
      const fireAt = addInstantMinutes(getNow(), SNOOZE_DURATION_MIN);
      await dispatch(enqueueMutations([buildReminderReschedule(reminderId, fireAt)]));
      await enqueueAlertTask(() => notifications.scheduleAlert({ ...alert, fireAt }));
    }
    // The system suspends a closed app as soon as this promise resolves.
    await dispatch(flushMutationQueue());
  };
}

/** Shows a push unless this phone's own alarm has already alerted for the same occurrence. */
export function receivePush(alert: Alert): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services }) =>
    enqueueAlertTask(async () => {
      if (selectIsObsolete(getState(), alert)) return;
      const { notifications } = services;
      const ledger = new AlertLedger(services);
      const pendingAlerts = await notifications.listPendingAlerts();
      const isPending = pendingAlerts.some((pending) => isSameOccurrence(pending, alert));
      if (!isPending && (await ledger.hasOccurrence(alert))) return;

      await notifications.cancelAlert(alert.reminderId);
      await notifications.displayAlert(alert);
      await ledger.addOccurrences([alert]);
    });
}
