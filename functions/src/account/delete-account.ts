import { addHours } from 'date-fns';
import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { Instant } from '@core/records/fields';
import { getUserMediaPrefix } from '@core/records/media-key';

import { getDeletedUserRef } from '../common/deleted-users';
import type { BaseDependencies } from '../common/dependencies';
import { UserRepository } from '../common/repository';
import type { MediaStore } from '../media/media-store';

import { releaseSubscriptions } from './subscriptions';

/** Longer than any function runs and than any upload URL or token is valid. */
const PURGE_DELAY_HOURS = 2;
const MAX_PURGE_COUNT_PER_RUN = 100;

export interface DeletionDependencies extends BaseDependencies {
  mediaStore: Pick<MediaStore, 'deleteByPrefix'>;
}

function getNextPurgeTime(now: Instant): Instant {
  return addHours(now, PURGE_DELAY_HOURS).toISOString();
}

async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) throw error;
  }
}

/** Removes everything that the user owns, and resolves to whether every step succeeded. */
async function purgeAccount(
  { auth, firestore, mediaStore }: DeletionDependencies,
  userId: string,
): Promise<boolean> {
  const results = await Promise.allSettled([
    deleteAuthUser(auth, userId),
    firestore.recursiveDelete(new UserRepository(firestore, userId).getRef('users', userId)),
    mediaStore.deleteByPrefix(getUserMediaPrefix(userId)),
    releaseSubscriptions(firestore, userId),
  ]);
  const failures = results.filter((result) => result.status === 'rejected');
  for (const { reason } of failures) logger.error(`Purging user ${userId} failed`, reason);
  return failures.length === 0;
}

/**
 * Idempotent. The tombstone commits the deletion: it blocks every later write to Firestore, and it
 * schedules a second purge for whatever an interruption or a late upload leaves behind.
 */
export async function deleteAccount(
  dependencies: DeletionDependencies,
  userId: string,
): Promise<void> {
  const now = dependencies.getNow();
  await getDeletedUserRef(dependencies.firestore, userId).set({
    deletedAt: now,
    purgeAt: getNextPurgeTime(now),
  });
  await purgeAccount(dependencies, userId);
}

/** Runs each purge that is due, and reschedules those that fail. */
export async function purgeDeletedAccounts(dependencies: DeletionDependencies): Promise<void> {
  const now = dependencies.getNow();
  const tombstones = await dependencies.firestore
    .collection('deletedUsers')
    .where('purgeAt', '<=', now)
    .limit(MAX_PURGE_COUNT_PER_RUN)
    .get();
  for (const tombstone of tombstones.docs) {
    const isPurged = await purgeAccount(dependencies, tombstone.id);
    await tombstone.ref.update({ purgeAt: isPurged ? FieldValue.delete() : getNextPurgeTime(now) });
  }
}
