import { addDays } from 'date-fns';
import { FirebaseError } from 'firebase/app';
import {
  collection,
  disableNetwork,
  doc,
  type DocumentReference,
  type DocumentSnapshot,
  enableNetwork,
  type Firestore,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type Query,
  runTransaction,
  type Transaction,
  where,
} from 'firebase/firestore';

import {
  type CollectionName,
  getCollectionPath,
  RECORD_SCHEMAS,
  type RecordOf,
} from '@core/records/collections';
import { rebaseMutations, type RecordRef, type RecordState } from '@core/records/rebase-mutations';
import type { RecordQuery } from '@core/records/record-query';

import type {
  CommitResult,
  MutationBatch,
  RecordGateway,
  SnapshotObserver,
  Unsubscribe,
} from './record-gateway';

const RECEIPT_RETENTION_DAYS = 90;
const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];
// The mutation queue retries with its own backoff; the second attempt only absorbs contention.
const TRANSACTION_OPTIONS = { maxAttempts: 2 };
// Without metadata changes, a snapshot from the SDK's cache is never followed by its confirmation.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** A malformed document reads as absent, so that it cannot break the list that contains it. */
function readRecord<C extends CollectionName>(
  collectionName: C,
  snapshot: DocumentSnapshot,
): RecordOf<C> | null {
  if (!snapshot.exists()) return null;
  const result = RECORD_SCHEMAS[collectionName].safeParse(snapshot.data());
  if (result.success) return result.data;
  console.warn(`Document ${collectionName}/${snapshot.id} does not match its schema`);
  return null;
}

class FirestoreRecordGateway implements RecordGateway {
  constructor(private readonly firestore: Firestore) {}

  subscribeToQuery<C extends CollectionName>(
    userId: string,
    recordQuery: RecordQuery<C>,
    observer: SnapshotObserver<RecordOf<C>[]>,
  ): Unsubscribe {
    const recordsById = new Map<string, RecordOf<C> | null>();
    return onSnapshot(
      this.buildQuery(userId, recordQuery),
      LISTEN_OPTIONS,
      (snapshot) => {
        for (const change of snapshot.docChanges()) {
          if (change.type === 'removed') recordsById.delete(change.doc.id);
          else recordsById.set(change.doc.id, readRecord(recordQuery.collection, change.doc));
        }
        if (snapshot.metadata.fromCache) return;
        observer.onSnapshot(snapshot.docs.flatMap(({ id }) => recordsById.get(id) ?? []));
      },
      observer.onError,
    );
  }

  subscribeToRecord(
    userId: string,
    ref: RecordRef,
    observer: SnapshotObserver<RecordState>,
  ): Unsubscribe {
    return onSnapshot(
      this.getDocumentRef(userId, ref),
      LISTEN_OPTIONS,
      (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        observer.onSnapshot({ ...ref, record: readRecord(ref.collection, snapshot) });
      },
      observer.onError,
    );
  }

  async fetchQuery<C extends CollectionName>(
    userId: string,
    recordQuery: RecordQuery<C>,
  ): Promise<RecordOf<C>[]> {
    const snapshot = await getDocsFromServer(this.buildQuery(userId, recordQuery));
    return snapshot.docs.flatMap((document) => readRecord(recordQuery.collection, document) ?? []);
  }

  // On React Native the SDK gets no connectivity events, and backs off for up to a minute.
  async reconnectListeners(): Promise<void> {
    await disableNetwork(this.firestore);
    await enableNetwork(this.firestore);
  }

  async commitBatch(userId: string, batch: MutationBatch): Promise<CommitResult> {
    try {
      const states = await runTransaction(
        this.firestore,
        (transaction) => this.applyBatch(transaction, userId, batch),
        TRANSACTION_OPTIONS,
      );
      return { status: 'committed', states };
    } catch (error) {
      const isRefusal = error instanceof FirebaseError && REFUSAL_CODES.includes(error.code);
      return { status: isRefusal ? 'refused' : 'unavailable' };
    }
  }

  // The receipt makes a replay after a lost acknowledgement a no-op. Without it, the replay would
  // overwrite what another device wrote in between.
  private async applyBatch(
    transaction: Transaction,
    userId: string,
    batch: MutationBatch,
  ): Promise<RecordState[]> {
    const receiptRef = doc(this.firestore, 'users', userId, 'mutationReceipts', batch.id);
    const [receipt, currentStates] = await Promise.all([
      transaction.get(receiptRef),
      Promise.all(batch.mutations.map((mutation) => this.readState(transaction, userId, mutation))),
    ]);
    if (receipt.exists()) return currentStates;

    const { writes, resultingStates } = rebaseMutations(batch.mutations, currentStates);
    for (const write of writes) {
      const documentRef = this.getDocumentRef(userId, write);
      if (write.kind === 'create') transaction.set(documentRef, write.record);
      else if (write.kind === 'update') transaction.update(documentRef, write.patch);
      else transaction.delete(documentRef);
    }
    transaction.set(receiptRef, { expiresAt: addDays(new Date(), RECEIPT_RETENTION_DAYS) });
    return resultingStates;
  }

  private async readState(
    transaction: Transaction,
    userId: string,
    ref: RecordRef,
  ): Promise<RecordState> {
    const snapshot = await transaction.get(this.getDocumentRef(userId, ref));
    return { collection: ref.collection, id: ref.id, record: readRecord(ref.collection, snapshot) };
  }

  private getDocumentRef(userId: string, ref: RecordRef): DocumentReference {
    return doc(this.firestore, getCollectionPath(userId, ref.collection), ref.id);
  }

  private buildQuery<C extends CollectionName>(userId: string, recordQuery: RecordQuery<C>): Query {
    return query(
      collection(this.firestore, getCollectionPath(userId, recordQuery.collection)),
      ...recordQuery.filters.map(({ field, operator, value }) => where(field, operator, value)),
      ...recordQuery.orderBy.map(({ field, direction }) => orderBy(field, direction)),
      limit(recordQuery.limit),
    );
  }
}

export function createFirestoreRecordGateway(firestore: Firestore): RecordGateway {
  return new FirestoreRecordGateway(firestore);
}
