import type { DocumentReference, Firestore, Query, WriteBatch } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import {
  type CollectionName,
  getCollectionPath,
  parseRecord,
  type RecordOf,
} from '@core/records/collections';
import type { Mutation } from '@core/records/mutation';
import type { RecordQuery } from '@core/records/record-query';
import type { UserProfile } from '@core/records/user-profile';

import { assertUserNotDeleted, getDeletedUserRef } from './deleted-users';
import { isWriteConflict } from './write-conflict';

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
    const snapshot = await this.getRef(collection, id).get();
    return snapshot.exists ? parseRecord(collection, snapshot.data()) : null;
  }

  async getProfile(): Promise<UserProfile> {
    const profile = await this.getRecord('users', this.userId);
    if (!profile) throw new HttpsError('failed-precondition', `User ${this.userId} has no profile`);
    return profile;
  }

  async queryRecords<C extends CollectionName>(
    recordQuery: RecordQuery<C>,
  ): Promise<RecordOf<C>[]> {
    const { collection, filters, orderBy, limit } = recordQuery;
    let query: Query = this.firestore.collection(getCollectionPath(this.userId, collection));
    for (const { field, operator, value } of filters) query = query.where(field, operator, value);
    for (const { field, direction } of orderBy) query = query.orderBy(field, direction);
    const snapshot = await query.limit(limit).get();
    return snapshot.docs.map((document) => parseRecord(collection, document.data()));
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
}
