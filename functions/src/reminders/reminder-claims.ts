import type { DocumentReference, QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { addInstantMinutes } from '@core/scheduling/local-time';

import { ignoreWriteConflict } from '../common/write-conflict';

import type { ReminderDependencies } from './reminder-dependencies';

const CLAIM_COLLECTION = 'reminderClaims';
const MAX_EXPIRED_CLAIM_COUNT = 500;
/** A run is stopped at its timeout, so a claim older than this has no owner. */
export const REMINDER_RUN_TIMEOUT_MIN = 2;

interface ReminderClaim {
  ref: DocumentReference;
  /** The version of the reminder that was claimed. */
  reminderUpdateTime: Timestamp;
}

/** Rejects with a write conflict if another run holds the reminder or it changed since `snapshot`. */
export async function claimReminder(
  { firestore, getNow }: ReminderDependencies,
  snapshot: QueryDocumentSnapshot,
): Promise<ReminderClaim> {
  const ref = firestore.collection(CLAIM_COLLECTION).doc(encodeURIComponent(snapshot.ref.path));
  const [reminderWrite] = await firestore
    .batch()
    // Changes nothing. A batch can state a precondition only on a document that it writes.
    .update(snapshot.ref, { status: 'scheduled' }, { lastUpdateTime: snapshot.updateTime })
    .create(ref, { expiresAt: addInstantMinutes(getNow(), REMINDER_RUN_TIMEOUT_MIN) })
    .commit();
  return { ref, reminderUpdateTime: reminderWrite?.writeTime ?? snapshot.updateTime };
}

/** Frees the reminders that a crashed run had claimed. */
export async function releaseExpiredClaims({
  firestore,
  getNow,
}: ReminderDependencies): Promise<void> {
  const { docs } = await firestore
    .collection(CLAIM_COLLECTION)
    .where('expiresAt', '<=', getNow())
    .limit(MAX_EXPIRED_CLAIM_COUNT)
    .get();
  if (docs.length === 0) return;
  const batch = firestore.batch();
  for (const claim of docs) batch.delete(claim.ref, { lastUpdateTime: claim.updateTime });
  // An overlapping run may have released them.
  await batch.commit().catch(ignoreWriteConflict);
}
