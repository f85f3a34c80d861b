import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  WriteBatch,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import {
  type CollectionName,
  getCollectionPath,
  RECORD_SCHEMAS,
  type RecordOf,
} from '@core/records/collections';
import type { Mutation } from '@core/records/mutation';
import type { RecordQuery } from '@core/records/record-query';
import type { UserProfile } from '@core/records/user-profile';

import { assertUserNotDeleted, getDeletedUserRef } from './deleted-users';
import { isWriteConflict } from './write-conflict';

/**
 * The rules accept some values that the schemas reject, such as February 30. Such a document reads
 * as absent, as it does in the app, so that it cannot fail every call that comes across it.
 */
export function readRecord<C extends CollectionName>(
  collection: C,
  snapshot: DocumentSnapshot,
): RecordOf<C> | null {
  if (!snapshot.exists) return null;
  const record = RECORD_SCHEMAS[collection].safeParse(snapshot.data()).data;
  if (!record) logger.warn(`Document ${snapshot.ref.path} does not match its schema`);
  return record ?? null;
}

/** Typed access to one user's records. */
export class UserRepository {
  constructor(
    readonly firestore: Firestore,
    readonly userId: string,
  ) {}

  getRef(collection: CollectionName, id: string): DocumentReference {
    return this.firestore.collection(getCollectionPath(this.userId, collection)).doc(id);
  }

  async getRecord<C extends CollectionName>(
    collection: C,
    id: string,
  ): Promise<RecordOf<C> | null> {
    return readRecord(collection, await this.getRef(collection, id).get());
  }

  async getProfile(): Promise<UserProfile> {
    const profile = await this.getRecord('users', this.userId);
    if (!profile) throw new HttpsError('failed-precondition', `User ${this.userId} has no profile`);
    return profile;
  }

  async queryRecords<C extends CollectionName>(
    recordQuery: RecordQuery<C>,
  ): Promise<RecordOf<C>[]> {
    const { docs } = await this.buildQuery(recordQuery).get();
    return docs.flatMap((snapshot) => readRecord(recordQuery.collection, snapshot) ?? []);
  }

  /** Unlike `queryRecords`, it counts a malformed document. */
  async hasMatch(recordQuery: RecordQuery): Promise<boolean> {
    return !(await this.buildQuery(recordQuery).select().get()).empty;
  }

  /** The batch fails once the account is deleted, so a call in flight cannot leave data behind. */
  buildBatch(mutations: Mutation[] = []): WriteBatch {
    const batch = this.firestore.batch();
    // Deletes nothing. A batch can state a precondition only on a document that it writes.
    batch.delete(getDeletedUserRef(this.firestore, this.userId), { exists: false });
    for (const mutation of mutations) {
      const ref = this.getRef(mutation.collection, mutation.id);
      if (mutation.kind === 'create') batch.set(ref, mutation.record);
      else if (mutation.kind === 'update') batch.update(ref, mutation.patch);
      else batch.delete(ref);
    }
    return batch;
  }

  /** Commits a batch from `buildBatch`. Throws `permission-denied` if the account is deleted. */
  async commitBatch(batch: WriteBatch): Promise<void> {
    try {
      await batch.commit();
    } catch (error) {
      if (isWriteConflict(error)) await assertUserNotDeleted(this.firestore, this.userId);
      throw error;
    }
  }

  commitMutations(mutations: Mutation[]): Promise<void> {
    return this.commitBatch(this.buildBatch(mutations));
  }

  private buildQuery<C extends CollectionName>({
    collection,
    filters,
    orderBy,
    limit,
  }: RecordQuery<C>): Query {
    let query: Query = this.firestore.collection(getCollectionPath(this.userId, collection));
    for (const { field, operator, value } of filters) query = query.where(field, operator, value);
    for (const { field, direction } of orderBy) query = query.orderBy(field, direction);
    return query.limit(limit);
  }
}
