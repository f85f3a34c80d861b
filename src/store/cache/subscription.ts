import type { Unsubscribe } from '@/services/records/record-gateway';

import { getRetryDelayMs } from '../retry-delay';

/** Firestore reports no error while it is unreachable, so a listener this slow counts as failed. */
const FIRST_SNAPSHOT_TIMEOUT_MS = 15_000;

export type StartListener = (callbacks: { onSuccess(): void; onError(): void }) => Unsubscribe;

/** One server listener, restarted with backoff after an error. */
export class Subscription {
  private stopListener: Unsubscribe | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly startListener: StartListener,
    private readonly onFailureChange: (hasFailed: boolean) => void,
  ) {}

  start(): void {
    this.timer = setTimeout(() => this.recordFailure(), FIRST_SNAPSHOT_TIMEOUT_MS);
    this.stopListener = this.startListener({
      onSuccess: () => this.reset(),
      onError: () => this.scheduleRestart(),
    });
  }

  stop(): void {
    this.stopListener?.();
    this.reset();
  }

  restartIfFailed(): void {
    if (this.failureCount === 0) return;
    this.stop();
    this.start();
  }

  private reset(): void {
    clearTimeout(this.timer);
    if (this.failureCount > 0) this.onFailureChange(false);
    this.failureCount = 0;
  }

  private recordFailure(): void {
    this.failureCount += 1;
    this.onFailureChange(true);
  }

  private scheduleRestart(): void {
    clearTimeout(this.timer);
    this.recordFailure();
    this.timer = setTimeout(() => this.start(), getRetryDelayMs(this.failureCount));
  }
}
