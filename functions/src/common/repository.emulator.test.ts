import { buildTask, TEST_NOW } from '@core/testing/builders';

import {
  createTestUser,
  listRecords,
  seedRecords,
  type TestUser,
} from '../../../dev/testing/test-user';

import { getDeletedUserRef, isUserDeleted } from './deleted-users';

jest.mock('firebase-functions/logger');

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

it.each([{ title: ' ' }, { dueDate: '2027-02-30' }])(
  'omits a record with %j from a query',
  async (fields) => {
    await seedRecords(user, 'tasks', [
      buildTask({ id: 'malformed', ...fields }),
      buildTask({ id: 'valid' }),
    ]);

    expect(await listRecords(user, 'tasks')).toMatchObject([{ id: 'valid' }]);
  },
);

describe('a write for a deleted account', () => {
  let error: unknown;

  beforeEach(async () => {
    await getDeletedUserRef(user.repository.firestore, user.userId).set({ deletedAt: TEST_NOW });
    error = await seedRecords(user, 'tasks', [buildTask()]).catch((reason) => reason);
  });

  it('is refused', () => {
    expect(error).toMatchObject({ code: 'permission-denied' });
  });

  it('stores nothing', async () => {
    expect(await listRecords(user, 'tasks')).toEqual([]);
  });

  it('keeps the account listed as deleted', async () => {
    expect(await isUserDeleted(user.repository.firestore, user.userId)).toBe(true);
  });
});
