import type { Unsubscribe } from '@/services/records/record-gateway';

import { getRetryDelayMs } from '../retry-delay';
import type { SubscriptionStatus } from '../session-slice';

/** Firestore reports no error while it is unreachable, so a listener this slow counts as failed. */
const FIRST_SNAPSHOT_TIMEOUT_MS = 15_000;

export type StartListener = (callbacks: { onSuccess(): void; onError(): void }) => Unsubscribe;

/** One server listener, restarted with backoff after an error. */
export class Subscription {
  private status: SubscriptionStatus = 'loading';
  private errorCount = 0;
  private stopListener: Unsubscribe | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly startListener: StartListener,
    private readonly onStatusChange: (status: SubscriptionStatus) => void,
  ) {}

  start(): void {
    this.timer = setTimeout(() => this.setStatus('error'), FIRST_SNAPSHOT_TIMEOUT_MS);
    this.stopListener = this.startListener({
      onSuccess: () => {
        this.errorCount = 0;
        this.setStatus('ready');
      },
      onError: () => {
        this.errorCount += 1;
        this.setStatus('error');
        this.timer = setTimeout(() => this.start(), getRetryDelayMs(this.errorCount));
      },
    });
  }

  stop(): void {
    this.stopListener?.();
    this.setStatus('loading');
  }

  restartIfFailed(): void {
    if (this.status !== 'error') return;
    this.stop();
    this.start();
  }

  private setStatus(status: SubscriptionStatus): void {
    clearTimeout(this.timer);
    if (status === this.status) return;
    this.status = status;
    this.onStatusChange(status);
  }
}
