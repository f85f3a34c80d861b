import { addSeconds, differenceInSeconds, fromUnixTime } from 'date-fns';
import { type DocumentReference, type Firestore, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { randomBytes } from 'node:crypto';
import { z } from 'zod';

import type { RedeemLoginCodeRequest } from '@core/api/account';

import { assertUserNotDeleted } from '../common/deleted-users';
import type { BaseDependencies } from '../common/dependencies';

import { computeDigest } from './digest';

const CODE_SIZE_BYTES = 32;
const CODE_LIFETIME_SEC = 60;
const MAX_AUTHENTICATION_AGE_SEC = 5 * 60;

const storedCodeSchema = z.object({
  userId: z.string(),
  codeChallenge: z.string(),
  /** A timestamp rather than a string, because the TTL policy on this field requires one. */
  expiresAt: z.custom<Timestamp>((value) => value instanceof Timestamp),
});

function getCodeRef(firestore: Firestore, code: string): DocumentReference {
  return firestore.doc(`loginCodes/${computeDigest(code)}`);
}

/** Exchanges the ID token of a recent password sign-in for a single-use code bound to `codeChallenge`. */
export async function issueLoginCode(
  { auth, firestore, getNow }: BaseDependencies,
  idToken: string,
  codeChallenge: string,
): Promise<string> {
  const now = getNow();
  const token = await auth.verifyIdToken(idToken, true).catch(() => {
    throw new HttpsError('unauthenticated', 'idToken could not be verified');
  });
  const isRecent =
    differenceInSeconds(now, fromUnixTime(token.auth_time)) <= MAX_AUTHENTICATION_AGE_SEC;
  // The app's own tokens are refused too, so a leaked one cannot be exchanged for a new session.
  if (!isRecent || token.firebase.sign_in_provider !== 'password') {
    throw new HttpsError(
      'unauthenticated',
      `idToken is not from a password sign-in in the last ${MAX_AUTHENTICATION_AGE_SEC} s`,
    );
  }

  const code = randomBytes(CODE_SIZE_BYTES).toString('base64url');
  const expiresAt = addSeconds(now, CODE_LIFETIME_SEC);
  await getCodeRef(firestore, code).create({ userId: token.uid, codeChallenge, expiresAt });
  return code;
}

/** Exchanges a code for a custom token. Every attempt consumes the code, even a failed one. */
export async function redeemLoginCode(
  { auth, firestore, getNow }: BaseDependencies,
  { code, codeVerifier }: RedeemLoginCodeRequest,
): Promise<{ customToken: string }> {
  const storedCode = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getCodeRef(firestore, code));
    if (!snapshot.exists)
      throw new HttpsError('unauthenticated', 'code is unknown or already used');
    transaction.delete(snapshot.ref);
    return storedCodeSchema.parse(snapshot.data());
  });

  if (storedCode.expiresAt.toMillis() < Date.parse(getNow())) {
    throw new HttpsError('unauthenticated', `code is older than ${CODE_LIFETIME_SEC} s`);
  }
  if (computeDigest(codeVerifier) !== storedCode.codeChallenge) {
    throw new HttpsError('unauthenticated', 'codeVerifier does not match codeChallenge');
  }
  // Signing in with a custom token would recreate a deleted auth user.
  await assertUserNotDeleted(firestore, storedCode.userId);
  return { customToken: await auth.createCustomToken(storedCode.userId) };
}
