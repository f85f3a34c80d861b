import { addHours } from 'date-fns';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';

import { buildMediaKey, getUserMediaPrefix } from '@core/records/media-key';
import { buildTask } from '@core/testing/builders';

import { emulatorDependencies } from '../../../dev/admin-app';
import { diskMediaStore, getMediaPath } from '../../../dev/fakes/disk-media-store';
import { buildFakeReceipt, fakeReceiptVerifier } from '../../../dev/fakes/fake-receipt';
import { createDemoUser } from '../../../dev/seed/seed-accounts';
import {
  callFunction,
  createTestUser,
  seedRecords,
  type TestUser,
} from '../../../dev/testing/test-user';

import { contactSupport } from './contact-support';
import { deleteAccount, type DeletionDependencies, purgeDeletedAccounts } from './delete-account';
import { redeemReceipt } from './subscriptions';

jest.mock('firebase-functions/logger');

// In the past, so the purges of this file never reach another test's tombstone.
const DELETED_AT = '2020-01-01T00:00:00.000Z';
const NO_DATA = { hasAuthUser: false, hasProfile: false, hasMedia: false, collectionCount: 0 };

const { auth, firestore } = emulatorDependencies;
const dependencies = {
  ...emulatorDependencies,
  mediaStore: diskMediaStore,
  receiptVerifier: fakeReceiptVerifier,
  getNow: () => DELETED_AT,
};
const mediaOutageDependencies = {
  ...dependencies,
  mediaStore: { deleteByPrefix: () => Promise.reject(new Error('Connection refused')) },
};

async function uploadMedia({ userId }: TestUser): Promise<void> {
  for (const kind of ['photos', 'images', 'audio'] as const) {
    await diskMediaStore.put(
      buildMediaKey(userId, kind, 'file-1.bin'),
      new Uint8Array(1),
      'application/octet-stream',
    );
  }
}

async function createUserWithData(): Promise<TestUser> {
  const user = await createTestUser();
  await seedRecords(user, 'tasks', [buildTask()]);
  await uploadMedia(user);
  return user;
}

async function getStoredData({ userId, repository }: TestUser): Promise<typeof NO_DATA> {
  const profileRef = repository.getRef('users', userId);
  return {
    hasAuthUser: (await auth.getUsers([{ uid: userId }])).users.length > 0,
    hasProfile: (await profileRef.get()).exists,
    hasMedia: existsSync(getMediaPath(getUserMediaPrefix(userId))),
    collectionCount: (await profileRef.listCollections()).length,
  };
}

function runScheduledPurge(
  elapsedHours: number,
  baseDependencies: DeletionDependencies = dependencies,
): Promise<void> {
  return purgeDeletedAccounts({
    ...baseDependencies,
    getNow: () => addHours(DELETED_AT, elapsedHours).toISOString(),
  });
}

describe('deleteAccount', () => {
  it('removes every record, all media and the auth user', async () => {
    const user = await createDemoUser('en');
    await contactSupport(emulatorDependencies, user.userId, {
      requestId: 'request-1',
      body: 'Hello',
    });

    await callFunction(user, 'deleteAccount', null);

    expect(await getStoredData(user)).toEqual(NO_DATA);
  });

  it('leaves another account untouched', async () => {
    const otherUser = await createUserWithData();
    const { userId } = await createTestUser();

    await deleteAccount(dependencies, userId);

    expect(await getStoredData(otherUser)).toEqual({
      hasAuthUser: true,
      hasProfile: true,
      hasMedia: true,
      collectionCount: 1,
    });
  });

  it('succeeds when the app repeats the call', async () => {
    const user = await createTestUser();
    await callFunction(user, 'deleteAccount', null);

    await expect(callFunction(user, 'deleteAccount', null)).resolves.toBeNull();
  });

  it('refuses a signed-out caller', async () => {
    await expect(callFunction(null, 'deleteAccount', null)).rejects.toThrow('UNAUTHENTICATED');
  });

  it('blocks a late write from a running function', async () => {
    const user = await createTestUser();

    await deleteAccount(dependencies, user.userId);

    await expect(seedRecords(user, 'tasks', [buildTask()])).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('blocks a late call from a device whose ID token is still valid', async () => {
    const user = await createTestUser();

    await deleteAccount(dependencies, user.userId);

    await expect(
      callFunction(user, 'contactSupport', { requestId: 'request-1', body: 'Hello' }),
    ).rejects.toThrow('PERMISSION_DENIED');
  });

  it('lets a new account restore the subscription', async () => {
    const [deletedUser, newUser] = [await createTestUser(), await createTestUser()];
    const receipt = buildFakeReceipt({
      subscriptionId: randomUUID(),
      expiresAt: '2020-02-01T00:00:00.000Z',
    });
    await redeemReceipt(dependencies, deletedUser.userId, { receipt });

    await deleteAccount(dependencies, deletedUser.userId);

    expect(await redeemReceipt(dependencies, newUser.userId, { receipt })).toMatchObject({
      plan: 'premium',
    });
  });
});

describe('purgeDeletedAccounts', () => {
  it('finishes a deletion that was interrupted before it removed anything', async () => {
    const user = await createUserWithData();
    jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Interrupted'));
    jest.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Interrupted'));
    await deleteAccount(mediaOutageDependencies, user.userId);

    await runScheduledPurge(2);

    expect(await getStoredData(user)).toEqual(NO_DATA);
  });

  it('removes media that was uploaded after the deletion', async () => {
    const user = await createTestUser();
    await deleteAccount(dependencies, user.userId);
    await uploadMedia(user);

    await runScheduledPurge(2);

    expect(await getStoredData(user)).toEqual(NO_DATA);
  });

  it('repeats a purge that failed', async () => {
    const user = await createTestUser();
    await uploadMedia(user);
    await deleteAccount(mediaOutageDependencies, user.userId);
    await runScheduledPurge(2, mediaOutageDependencies);

    await runScheduledPurge(4);

    expect(await getStoredData(user)).toEqual(NO_DATA);
  });

  it('keeps only the deletion time once a purge succeeds', async () => {
    const { userId } = await createTestUser();
    await deleteAccount(dependencies, userId);

    await runScheduledPurge(2);

    expect((await firestore.doc(`deletedUsers/${userId}`).get()).data()).toEqual({
      deletedAt: DELETED_AT,
    });
  });
});
