import type {
  AlertAction,
  NotificationScheduler,
} from '@/services/notifications/notification-scheduler';
import type { Alert } from '@core/alerts/alert';

import { InMemoryAlerts } from '../fakes/in-memory-alerts';

import { renderNotificationCards } from './notification-cards';
import { createPreviewPermission } from './preview-permission';
import { readPreviewSetting } from './preview-settings';

const ALARM_CHECK_INTERVAL_MS = 500;

/**
 * Shows alerts as cards over the page while the tab is open. The preview settings `notifications`
 * and `exactAlarms` can be `denied`.
 */
export function createWebNotificationScheduler(): NotificationScheduler {
  let actionHandler: ((action: AlertAction, alert: Alert) => Promise<void>) | undefined;
  let pressListener: ((alert: Alert) => void) | undefined;

  function handleResponse(response: AlertAction | 'press' | 'dismiss', alert: Alert): void {
    alerts.dismissAlert(alert.reminderId);
    if (response === 'press') pressListener?.(alert);
    else if (response !== 'dismiss') void actionHandler?.(response, alert);
  }

  const alerts = new InMemoryAlerts((displayedAlerts) => {
    const isGranted = readPreviewSetting('notifications') === 'granted';
    renderNotificationCards(isGranted ? displayedAlerts : [], handleResponse);
  });
  setInterval(() => alerts.fireDueAlerts(new Date().toISOString()), ALARM_CHECK_INTERVAL_MS);

  return {
    ...createPreviewPermission('notifications'),
    ...alerts.operations,
    canScheduleExactly: async () => readPreviewSetting('exactAlarms') !== 'denied',
    openExactAlarmSettings: async () => alert('On Android, this opens the exact alarm setting.'),
    setActionHandler(handler) {
      actionHandler = handler;
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      return () => {
        pressListener = undefined;
      };
    },
  };
}
