import { addSeconds } from 'date-fns';

import { emulatorDependencies } from '../../../dev/admin-app';
import { AUTH_PORT, LOOPBACK_HOST } from '../../../dev/emulator-config';
import { createTestUser, type TestUser } from '../../../dev/testing/test-user';
import { getDeletedUserRef } from '../common/deleted-users';
import type { BaseDependencies } from '../common/dependencies';

import { issueLoginCode, redeemLoginCode } from './login-codes';

// The example pair in RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

function advanceClock(offsetSec: number): BaseDependencies {
  return { ...emulatorDependencies, getNow: () => addSeconds(new Date(), offsetSec).toISOString() };
}

function issueCode(user: TestUser): Promise<string> {
  return issueLoginCode(emulatorDependencies, user.idToken, CODE_CHALLENGE);
}

function redeemCode(
  code: string,
  dependencies = emulatorDependencies,
): Promise<{ customToken: string }> {
  return redeemLoginCode(dependencies, { code, codeVerifier: CODE_VERIFIER });
}

function redeemWithWrongVerifier(code: string): Promise<unknown> {
  return redeemLoginCode(emulatorDependencies, { code, codeVerifier: 'x'.repeat(43) });
}

async function fetchIdToken(customToken: string): Promise<string> {
  const url = `http://${LOOPBACK_HOST}:${AUTH_PORT}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token: customToken, returnSecureToken: true }),
  });
  return (await response.json()).idToken;
}

describe('issueLoginCode', () => {
  it('does not store the code itself', async () => {
    const user = await createTestUser();

    const code = await issueCode(user);

    const { docs } = await emulatorDependencies.firestore
      .collection('loginCodes')
      .where('userId', '==', user.userId)
      .get();
    expect(docs).toHaveLength(1);
    expect(JSON.stringify([docs[0].id, docs[0].data()])).not.toContain(code);
  });

  it('refuses a malformed ID token', async () => {
    await expect(issueLoginCode(emulatorDependencies, 'malformed', CODE_CHALLENGE)).rejects.toThrow(
      'idToken could not be verified',
    );
  });

  it('refuses a sign-in older than five minutes', async () => {
    const { idToken } = await createTestUser();

    await expect(issueLoginCode(advanceClock(302), idToken, CODE_CHALLENGE)).rejects.toThrow(
      'in the last 300 s',
    );
  });

  it('refuses the ID token of an app session', async () => {
    const { customToken } = await redeemCode(await issueCode(await createTestUser()));
    const idToken = await fetchIdToken(customToken);

    await expect(issueLoginCode(emulatorDependencies, idToken, CODE_CHALLENGE)).rejects.toThrow(
      'not from a password sign-in',
    );
  });
});

describe('redeemLoginCode', () => {
  it('returns a token that signs in the same user', async () => {
    const user = await createTestUser();

    const { customToken } = await redeemCode(await issueCode(user));

    const { uid } = await emulatorDependencies.auth.verifyIdToken(await fetchIdToken(customToken));
    expect(uid).toBe(user.userId);
  });

  it('serves one of two simultaneous redemptions', async () => {
    const code = await issueCode(await createTestUser());

    const results = await Promise.allSettled([redeemCode(code), redeemCode(code)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses a code after 60 seconds', async () => {
    const code = await issueCode(await createTestUser());

    await expect(redeemCode(code, advanceClock(61))).rejects.toThrow('code is older than 60 s');
  });

  it('refuses a wrong verifier', async () => {
    const code = await issueCode(await createTestUser());

    await expect(redeemWithWrongVerifier(code)).rejects.toThrow('codeVerifier does not match');
  });

  it('consumes the code in a failed attempt', async () => {
    const code = await issueCode(await createTestUser());
    await Promise.allSettled([redeemWithWrongVerifier(code)]);

    await expect(redeemCode(code)).rejects.toThrow('code is unknown or already used');
  });

  it('refuses a user who was deleted after the code was issued', async () => {
    const user = await createTestUser();
    const code = await issueCode(user);
    await getDeletedUserRef(emulatorDependencies.firestore, user.userId).set({});

    await expect(redeemCode(code)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
