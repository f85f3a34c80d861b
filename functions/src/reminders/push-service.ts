import type { Alert } from '@core/alerts/alert';

/** The server's side of push. */
export interface PushService {
  /**
   * Rejects if the message was not accepted. `data` names the reminder and its occurrence, which
   * lets the phone drop a message that its own alarm has already covered.
   */
  send(
    token: string,
    title: string,
    body: string,
    data: Omit<Alert, 'title' | 'body'>,
  ): Promise<void>;
}
