import type { MutationBatch } from '@/services/records/record-gateway';
import { type RecordState, toDocument } from '@core/records/rebase-mutations';

import { documentsReceived } from '../cache/collection-cache';
import { selectCache } from '../record-selectors';
import { getRetryDelayMs } from '../retry-delay';
import type { RootState } from '../root-reducer';
import { selectIsOnline } from '../session-slice';
import type { SyncContext } from '../types';

import {
  batchAcknowledged,
  batchRefused,
  selectSendableBatch,
  selectSendFailureCount,
  sendFailed,
} from './queue-slice';

/** A listener's version may be newer than the commit's result, which must then not replace it. */
function wasUpdatedByListener(
  { collection, id }: RecordState,
  before: RootState,
  after: RootState,
): boolean {
  const record = selectCache(after, collection).records[id];
  return record !== undefined && record !== selectCache(before, collection).records[id];
}

/** Sends queued batches one at a time, in order, and retries with backoff. */
export class MutationSender {
  private lastFlush: Promise<void> = Promise.resolve();
  private hasWaitingFlush = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly context: SyncContext) {}

  /** Resolves when nothing sendable remains or the server is unreachable. Never rejects. */
  flush(): Promise<void> {
    if (!this.hasWaitingFlush) {
      this.hasWaitingFlush = true;
      this.lastFlush = this.lastFlush.then(() => {
        this.hasWaitingFlush = false;
        return this.sendBatches();
      });
    }
    return this.lastFlush;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async sendBatches(): Promise<void> {
    clearTimeout(this.retryTimer);
    for (let batch = this.getNextBatch(); batch; batch = this.getNextBatch()) {
      await this.context.flushStorage();
      if (this.isStopped) return;
      const hasReachedServer = await this.sendBatch(batch);
      if (!hasReachedServer) return this.scheduleRetry();
    }
    await this.context.flushStorage();
  }

  private getNextBatch(): MutationBatch | null {
    const state = this.context.getState();
    return selectIsOnline(state) ? selectSendableBatch(state) : null;
  }

  private async sendBatch(batch: MutationBatch): Promise<boolean> {
    const { gateway, userId, dispatch, getState } = this.context;
    const stateBefore = getState();
    const result = await gateway.commitBatch(userId, batch);

    if (result.status === 'refused') dispatch(batchRefused(batch.id));
    if (result.status === 'committed') {
      const states = result.states.filter(
        (state) => !wasUpdatedByListener(state, stateBefore, getState()),
      );
      dispatch(documentsReceived(states.map(toDocument)));
      dispatch(batchAcknowledged(batch.id));
    }
    return result.status !== 'unavailable';
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    this.context.dispatch(sendFailed());
    const delayMs = getRetryDelayMs(selectSendFailureCount(this.context.getState()));
    this.retryTimer = setTimeout(() => void this.flush(), delayMs);
  }
}
