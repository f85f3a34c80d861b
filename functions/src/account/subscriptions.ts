import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { RedeemReceiptRequest } from '@core/api/account';
import { isPremium, type UserProfile } from '@core/records/user-profile';

import type { BaseDependencies } from '../common/dependencies';
import { UserRepository } from '../common/repository';
import { isWriteConflict } from '../common/write-conflict';

import { computeDigest } from './digest';
import type { ReceiptVerifier } from './receipt-verifier';

/** Server-only. Each document names the one account that a subscription serves. */
const CLAIMS_COLLECTION = 'subscriptionClaims';

export interface SubscriptionDependencies extends BaseDependencies {
  /** Null when the deployment has no billing vendor. */
  receiptVerifier: ReceiptVerifier | null;
}

async function claimSubscription(
  repository: UserRepository,
  subscriptionId: string,
): Promise<void> {
  const { firestore, userId } = repository;
  const claimRef = firestore.collection(CLAIMS_COLLECTION).doc(computeDigest(subscriptionId));
  try {
    await repository.commitBatch(repository.buildBatch().create(claimRef, { userId }));
  } catch (error) {
    if (!isWriteConflict(error)) throw error;
    const claim = await claimRef.get();
    if (claim.get('userId') !== userId)
      throw new HttpsError('already-exists', 'receipt is claimed by another user');
  }
}

/** Grants Premium until the receipt's subscription expires. Redeeming again picks up a renewal. */
export async function redeemReceipt(
  { firestore, receiptVerifier, getNow }: SubscriptionDependencies,
  userId: string,
  { receipt }: RedeemReceiptRequest,
): Promise<UserProfile> {
  if (!receiptVerifier) throw new HttpsError('unavailable', 'No receiptVerifier is configured');
  const subscription = await receiptVerifier.verifyReceipt(receipt);
  if (!subscription) throw new HttpsError('invalid-argument', 'receipt failed verification');
  const { subscriptionId, expiresAt } = subscription;
  if (expiresAt <= getNow())
    throw new HttpsError('invalid-argument', `receipt expired at ${expiresAt}`);

  const repository = new UserRepository(firestore, userId);
  const profile = await repository.getProfile();
  await claimSubscription(repository, subscriptionId);
  const outlastsReceipt = isPremium(profile, expiresAt);
  if (outlastsReceipt) return profile;

  const patch = { plan: 'premium', premiumUntil: expiresAt } as const;
  await repository.commitMutations([{ kind: 'update', collection: 'users', id: userId, patch }]);
  return { ...profile, ...patch };
}

/** Lets the subscriptions of a deleted account be restored on a new one. */
export async function releaseSubscriptions(firestore: Firestore, userId: string): Promise<void> {
  const claims = await firestore.collection(CLAIMS_COLLECTION).where('userId', '==', userId).get();
  await Promise.all(claims.docs.map(({ ref }) => ref.delete()));
}
