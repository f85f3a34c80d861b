import type { CollectionName, RecordOf } from '@core/records/collections';
import type { Mutation } from '@core/records/mutation';
import type { RecordRef, RecordState } from '@core/records/rebase-mutations';
import type { RecordQuery } from '@core/records/record-query';

export type Unsubscribe = () => void;

/** Receives only server-confirmed snapshots. After `onError` the subscription has ended. */
export interface SnapshotObserver<Snapshot> {
  onSnapshot(snapshot: Snapshot): void;
  onError(error: Error): void;
}

/** Mutations that are committed atomically. `id` is the idempotency key. */
export interface MutationBatch {
  id: string;
  mutations: Mutation[];
}

export type CommitResult =
  /** `states` holds every record that the batch names, as it now is on the server. */
  | { status: 'committed'; states: RecordState[] }
  /** The server will not accept the batch as it is. */
  | { status: 'refused' }
  /** The batch may or may not have been committed. */
  | { status: 'unavailable' };

/** The server's copy of a user's records. */
export interface RecordGateway {
  /** A record that did not change between two snapshots keeps its object identity. */
  subscribeToQuery<C extends CollectionName>(
    userId: string,
    query: RecordQuery<C>,
    observer: SnapshotObserver<RecordOf<C>[]>,
  ): Unsubscribe;
  subscribeToRecord(
    userId: string,
    ref: RecordRef,
    observer: SnapshotObserver<RecordState>,
  ): Unsubscribe;
  /** Reads once, bypassing every cache. Rejects when the server is unreachable. */
  fetchQuery<C extends CollectionName>(
    userId: string,
    query: RecordQuery<C>,
  ): Promise<RecordOf<C>[]>;
  /** Makes the listeners reconnect now rather than after their backoff. */
  reconnectListeners(): Promise<void>;
  /** Applies a batch at most once, however often it is sent. Never rejects. */
  commitBatch(userId: string, batch: MutationBatch): Promise<CommitResult>;
}
