import type {
  CommitResult,
  MutationBatch,
  RecordGateway,
  SnapshotObserver,
  Unsubscribe,
} from '@/services/records/record-gateway';
import type { CollectionName, RecordOf } from '@core/records/collections';
import { evaluateQuery } from '@core/records/evaluate-query';
import { filterMutations, type Mutation } from '@core/records/mutation';
import {
  getRecordKey,
  rebaseMutations,
  type RecordRef,
  type RecordState,
  toDocument,
} from '@core/records/rebase-mutations';
import type { RecordQuery } from '@core/records/record-query';

/** One user's server records, for tests. Listeners are notified synchronously. */
export class InMemoryRecordGateway implements RecordGateway {
  /** In commit order, without replays. */
  readonly committedBatches: MutationBatch[] = [];
  private readonly states = new Map<string, RecordState>();
  private readonly listeners = new Set<() => void>();
  private isReachable = true;

  subscribeToQuery<C extends CollectionName>(
    _userId: string,
    query: RecordQuery<C>,
    observer: SnapshotObserver<RecordOf<C>[]>,
  ): Unsubscribe {
    return this.addListener(() =>
      observer.onSnapshot(evaluateQuery(this.listRecords(query.collection), query)),
    );
  }

  subscribeToRecord(
    _userId: string,
    ref: RecordRef,
    observer: SnapshotObserver<RecordState>,
  ): Unsubscribe {
    return this.addListener(() => observer.onSnapshot(this.getState(ref)));
  }

  async fetchQuery<C extends CollectionName>(
    _userId: string,
    query: RecordQuery<C>,
  ): Promise<RecordOf<C>[]> {
    if (!this.isReachable) throw new Error('InMemoryRecordGateway is unreachable');
    return evaluateQuery(this.listRecords(query.collection), query);
  }

  async reconnectListeners(): Promise<void> {
    this.notifyListeners();
  }

  async commitBatch(_userId: string, batch: MutationBatch): Promise<CommitResult> {
    if (!this.isReachable) return { status: 'unavailable' };
    if (!this.committedBatches.some(({ id }) => id === batch.id)) {
      this.committedBatches.push(batch);
      this.applyMutations(batch.mutations);
    }
    return {
      status: 'committed',
      states: batch.mutations.map((mutation) => this.getState(mutation)),
    };
  }

  /** Writes as a function or another device would. */
  applyMutations(mutations: Mutation[]): void {
    const currentStates = mutations.map((mutation) => this.getState(mutation));
    for (const state of rebaseMutations(mutations, currentStates).resultingStates) {
      this.states.set(getRecordKey(state), state);
    }
    this.notifyListeners();
  }

  listRecords<C extends CollectionName>(collection: C): RecordOf<C>[] {
    const documents = filterMutations([...this.states.values()].map(toDocument), collection);
    return documents.flatMap((document) => (document.kind === 'create' ? [document.record] : []));
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    this.notifyListeners();
  }

  private getState({ collection, id }: RecordRef): RecordState {
    return this.states.get(getRecordKey({ collection, id })) ?? { collection, id, record: null };
  }

  private addListener(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    if (this.isReachable) listener();
    return () => this.listeners.delete(listener);
  }

  private notifyListeners(): void {
    if (this.isReachable) this.listeners.forEach((listener) => listener());
  }
}
