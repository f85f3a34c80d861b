import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

/** An ID token outlives its account by up to an hour, so deleted uids stay listed. */
export function getDeletedUserRef(firestore: Firestore, userId: string): DocumentReference {
  return firestore.doc(`deletedUsers/${userId}`);
}

export async function isUserDeleted(firestore: Firestore, userId: string): Promise<boolean> {
  return (await getDeletedUserRef(firestore, userId).get()).exists;
}

export async function assertUserNotDeleted(firestore: Firestore, userId: string): Promise<void> {
  if (await isUserDeleted(firestore, userId)) {
    throw new HttpsError('permission-denied', `User ${userId} is deleted`);
  }
}
