import type { Alert } from '@core/alerts/alert';

/** The phone's side of push. Messages carry data only; the app decides whether to show each one. */
export interface PushService {
  /** Returns this installation's token, or null if it cannot receive push messages. */
  registerToken(): Promise<string | null>;
  /** Call once from the entry point. */
  setMessageHandler(handler: (alert: Alert) => Promise<void>): void;
}
