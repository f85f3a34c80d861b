import type { Alert } from '@core/alerts/alert';

/** The server's side of push. */
export interface PushService {
  /**
   * Rejects if the message was not accepted; the caller does not log the reason. `data` names the
   * reminder and its occurrence, so the phone can drop a message that its own alarm has covered.
   */
  send(
    token: string,
    title: string,
    body: string,
    data: Omit<Alert, 'title' | 'body'>,
  ): Promise<void>;
}
