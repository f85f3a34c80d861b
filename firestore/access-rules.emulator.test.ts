import { assertFails } from '@firebase/rules-unit-testing';

import type { CollectionName } from '@core/records/collections';
import { TEST_USER_ID } from '@core/testing/builders';

import {
  connectAs,
  getRecordRef,
  seedDocument,
  seedRecord,
  setUpRulesEnvironment,
  VALID_RECORDS,
} from './rules-environment';

const OWNER_OPERATIONS: Record<CollectionName, string[]> = {
  users: ['create', 'get', 'update'],
  messages: ['get', 'list', 'update', 'delete'],
  diaryEntries: ['create', 'get', 'list', 'update', 'delete'],
  events: ['create', 'get', 'list', 'update', 'delete'],
  reminders: ['create', 'get', 'list', 'update', 'delete'],
  tasks: ['create', 'get', 'list', 'update', 'delete'],
  meetings: ['create', 'get', 'list', 'update', 'delete'],
  generatedImages: ['get', 'list', 'delete'],
  transcriptSegments: ['get', 'list'],
  usageDays: ['get', 'list'],
  supportRequests: ['get', 'list'],
};

async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

async function listAllowedOperations(
  collection: CollectionName,
  userId: string | null,
): Promise<string[]> {
  const ref = getRecordRef(collection, userId);
  const create = await isAllowed(ref.set(VALID_RECORDS[collection]));
  await seedRecord(collection);
  const results = {
    create,
    get: await isAllowed(ref.get()),
    list: await isAllowed(ref.parent.get()),
    update: await isAllowed(ref.update(VALID_RECORDS[collection])),
    delete: await isAllowed(ref.delete()),
  };
  return Object.keys(results).filter((operation) => results[operation]);
}

setUpRulesEnvironment();

describe.each(Object.keys(VALID_RECORDS))('%s', (collection: CollectionName) => {
  it(`allows the owner ${OWNER_OPERATIONS[collection].join(', ')}`, async () => {
    expect(await listAllowedOperations(collection, TEST_USER_ID)).toEqual(
      OWNER_OPERATIONS[collection],
    );
  });

  it('allows another user nothing', async () => {
    expect(await listAllowedOperations(collection, 'user-2')).toEqual([]);
  });

  it('allows a signed-out client nothing', async () => {
    expect(await listAllowedOperations(collection, null)).toEqual([]);
  });

  it('allows a deleted owner nothing', async () => {
    await seedDocument(`deletedUsers/${TEST_USER_ID}`, {});

    expect(await listAllowedOperations(collection, TEST_USER_ID)).toEqual([]);
  });
});

it('allows deleting a record that is already gone', async () => {
  expect(await isAllowed(getRecordRef('tasks').delete())).toBe(true);
});

it('denies a query across all users', async () => {
  await assertFails(connectAs(TEST_USER_ID).collectionGroup('reminders').get());
});

describe.each(['deletedUsers/user-1', 'unlisted/user-1', 'users/user-1/unlisted/1'])(
  '%s',
  (path) => {
    it('cannot be read', () => assertFails(connectAs(TEST_USER_ID).doc(path).get()));

    it('cannot be written', () => assertFails(connectAs(TEST_USER_ID).doc(path).set({})));

    it('cannot be deleted', () => assertFails(connectAs(TEST_USER_ID).doc(path).delete()));
  },
);

describe('mutationReceipts', () => {
  const path = 'users/user-1/mutationReceipts/batch-1';

  it.each([
    [TEST_USER_ID, true],
    ['user-2', false],
    [null, false],
  ])('a create by %s is allowed: %s', async (userId, expected) => {
    expect(await isAllowed(connectAs(userId).doc(path).set({ expiresAt: new Date() }))).toBe(
      expected,
    );
  });

  it('cannot be read by another user', () => assertFails(connectAs('user-2').doc(path).get()));

  it('cannot hold other data', () =>
    assertFails(connectAs(TEST_USER_ID).doc(path).set({ expiresAt: new Date(), text: 'extra' })));
});
