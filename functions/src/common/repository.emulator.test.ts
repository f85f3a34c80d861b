import { buildTask, TEST_NOW } from '@core/testing/builders';

import { createTestUser, listRecords, seedRecords } from '../../../dev/testing/test-user';

import { getDeletedUserRef, isUserDeleted } from './deleted-users';

it('refuses a write for a deleted account and keeps the account listed as deleted', async () => {
  const user = await createTestUser();
  const { firestore } = user.repository;
  await getDeletedUserRef(firestore, user.userId).set({ deletedAt: TEST_NOW });

  await expect(seedRecords(user, 'tasks', [buildTask()])).rejects.toMatchObject({
    code: 'permission-denied',
  });

  expect(await listRecords(user, 'tasks')).toEqual([]);
  expect(await isUserDeleted(firestore, user.userId)).toBe(true);
});
