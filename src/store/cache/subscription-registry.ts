import type { Unsubscribe } from '@/services/records/record-gateway';
import type { CollectionName, RecordOf } from '@core/records/collections';
import { getRecordKey, type RecordRef, toDocument } from '@core/records/rebase-mutations';
import type { RecordQuery } from '@core/records/record-query';

import { selectCache } from '../record-selectors';
import { subscriptionStatusChanged } from '../session-slice';
import type { SyncContext } from '../types';

import { documentsReceived, querySynced } from './collection-cache';
import { diffSnapshot } from './diff-snapshot';
import { getQueryKey } from './query-coverage';
import { type StartListener, Subscription } from './subscription';

/** An unused listener stays open this long, so scrolling or paging back costs no new reads. */
const IDLE_TIMEOUT_MS = 30_000;

interface Entry {
  subscription: Subscription;
  referenceCount: number;
  idleTimer?: ReturnType<typeof setTimeout>;
}

/** Keeps the cache current, with one server listener for each distinct query or record in use. */
export class SubscriptionRegistry {
  private readonly entries = new Map<string, Entry>();
  private isStopped = false;

  constructor(private readonly context: SyncContext) {}

  subscribeToQuery(query: RecordQuery): Unsubscribe {
    const { gateway, userId, dispatch, getState } = this.context;
    const { collection } = query;
    return this.retain(getQueryKey(query), ({ onSuccess, onError }) => {
      let previous: RecordOf<CollectionName>[] | null = null;
      return gateway.subscribeToQuery(userId, query, {
        onError,
        onSnapshot(current) {
          const { records } = selectCache(getState(), collection);
          const { changedRecords, staleIds } = diffSnapshot(query, { previous, current }, records);
          previous = current;
          dispatch(
            documentsReceived(
              changedRecords.map((record) => toDocument({ collection, id: record.id, record })),
            ),
          );
          dispatch(
            querySynced({ synced: { query, isComplete: current.length < query.limit }, staleIds }),
          );
          onSuccess();
        },
      });
    });
  }

  subscribeToRecord(ref: RecordRef): Unsubscribe {
    const { gateway, userId, dispatch } = this.context;
    return this.retain(getRecordKey(ref), ({ onSuccess, onError }) =>
      gateway.subscribeToRecord(userId, ref, {
        onError,
        onSnapshot(state) {
          dispatch(documentsReceived([toDocument(state)]));
          onSuccess();
        },
      }),
    );
  }

  restartFailed(): void {
    for (const { subscription } of this.entries.values()) subscription.restartIfFailed();
  }

  stop(): void {
    this.isStopped = true;
    for (const [key, entry] of this.entries) this.removeEntry(key, entry);
  }

  private retain(key: string, startListener: StartListener): Unsubscribe {
    if (this.isStopped) return () => undefined;
    const entry = this.entries.get(key) ?? this.addEntry(key, startListener);
    clearTimeout(entry.idleTimer);
    entry.referenceCount += 1;
    return () => {
      entry.referenceCount -= 1;
      if (entry.referenceCount > 0 || this.isStopped) return;
      entry.idleTimer = setTimeout(() => this.removeEntry(key, entry), IDLE_TIMEOUT_MS);
    };
  }

  private addEntry(key: string, startListener: StartListener): Entry {
    const subscription = new Subscription(startListener, (status) =>
      this.context.dispatch(subscriptionStatusChanged({ key, status })),
    );
    const entry = { subscription, referenceCount: 0 };
    this.entries.set(key, entry);
    subscription.start();
    return entry;
  }

  private removeEntry(key: string, entry: Entry): void {
    clearTimeout(entry.idleTimer);
    entry.subscription.stop();
    this.entries.delete(key);
  }
}
