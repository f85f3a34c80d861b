import type { NotificationScheduler } from '@/services/notifications/notification-scheduler';
import type { Alert } from '@core/alerts/alert';
import type { Instant } from '@core/records/fields';

/** Stands in for the phone's pending alarms and its notification tray. */
export class InMemoryAlerts {
  private readonly pendingAlerts = new Map<string, Alert>();
  private readonly displayedAlerts = new Map<string, Alert>();

  constructor(private readonly onDisplayChange?: (displayedAlerts: Alert[]) => void) {}

  readonly operations = {
    listPendingAlerts: async () => [...this.pendingAlerts.values()],
    listDisplayedAlerts: async () => [...this.displayedAlerts.values()],
    scheduleAlert: async (alert) => void this.pendingAlerts.set(alert.reminderId, alert),
    displayAlert: async (alert) => this.displayAlert(alert),
    cancelAlert: async (reminderId) => {
      this.pendingAlerts.delete(reminderId);
      this.dismissAlert(reminderId);
    },
    cancelAllAlerts: async () => {
      this.pendingAlerts.clear();
      this.displayedAlerts.clear();
      this.onDisplayChange?.([]);
    },
  } satisfies Partial<NotificationScheduler>;

  fireDueAlerts(now: Instant): void {
    for (const alert of this.pendingAlerts.values()) {
      if (alert.fireAt > now) continue;
      this.pendingAlerts.delete(alert.reminderId);
      this.displayAlert(alert);
    }
  }

  dismissAlert(reminderId: string): void {
    this.displayedAlerts.delete(reminderId);
    this.onDisplayChange?.([...this.displayedAlerts.values()]);
  }

  private displayAlert(alert: Alert): void {
    this.displayedAlerts.set(alert.reminderId, alert);
    this.onDisplayChange?.([...this.displayedAlerts.values()]);
  }
}
