import { buildCreateMutation, buildUpdateMutation } from '@core/records/mutation';
import { buildProfile, buildTask, TEST_USER_ID } from '@core/testing/builders';

import { enqueueMutations, flushMutationQueue } from '../queue/queue-thunks';
import { selectProfile, selectRecord, selectRecordStatus } from '../record-selectors';
import { selectHasStorageError } from '../session-slice';
import { clearUserStore, openUserStore, purgeUserStore } from '../store-registry';
import { createMemoryStorage, createTestStore, type TestStore } from '../testing/test-store';

let storedValues: Map<string, string>;
let testStore: TestStore;

function createTask(id: string): Promise<void> {
  return testStore.store.dispatch(
    enqueueMutations([buildCreateMutation('tasks', buildTask({ id }))]),
  );
}

async function restartWithFailingReads(): Promise<void> {
  const getItem = jest
    .spyOn(testStore.services.storage, 'getItem')
    .mockRejectedValue(new Error('I/O error'));
  await testStore.restart();
  getItem.mockRestore();
}

async function signOutAndIn(): Promise<void> {
  await testStore.close();
  await clearUserStore(testStore.services, TEST_USER_ID);
  await testStore.restart();
}

beforeEach(async () => {
  jest.useFakeTimers();
  storedValues = new Map();
  testStore = await createTestStore({ storage: createMemoryStorage(storedValues) });
  testStore.setOnline(false);
  await createTask('unsent');
});

afterEach(() => testStore.close());

describe('a failed storage read', () => {
  it('erases nothing', async () => {
    await restartWithFailingReads();
    const valuesBefore = new Map(storedValues);

    await createTask('later');
    await testStore.close();

    expect(storedValues).toEqual(valuesBefore);
  });

  it('is reported', async () => {
    await restartWithFailingReads();

    expect(selectHasStorageError(testStore.store.getState())).toBe(true);
  });

  it('does not stop new edits from syncing', async () => {
    await restartWithFailingReads();
    testStore.setOnline(true);

    await createTask('later');
    await testStore.store.dispatch(flushMutationQueue());

    expect(testStore.gateway.listRecords('tasks')).toMatchObject([{ id: 'later' }]);
  });
});

it('waits for a slow storage read', async () => {
  jest
    .spyOn(testStore.services.storage, 'getItem')
    .mockImplementation(
      (key) =>
        new Promise((resolve) => setTimeout(() => resolve(storedValues.get(key) ?? null), 20_000)),
    );

  await Promise.all([testStore.restart(), jest.advanceTimersByTimeAsync(20_000)]);

  expect(selectRecord(testStore.store.getState(), 'tasks', 'unsent')).not.toBeNull();
});

describe('a failed storage write', () => {
  beforeEach(async () => {
    jest.spyOn(testStore.services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await createTask('second');
  });

  it('is reported', () => {
    expect(selectHasStorageError(testStore.store.getState())).toBe(true);
  });

  it('is no longer reported after a successful write', async () => {
    await createTask('third');

    expect(selectHasStorageError(testStore.store.getState())).toBe(false);
  });
});

describe('signing out', () => {
  it('clears the cache', async () => {
    await signOutAndIn();

    expect(selectProfile(testStore.store.getState())).toBeNull();
  });

  it('keeps unsent mutations for the next sign-in', async () => {
    await signOutAndIn();

    testStore.setOnline(true);
    await testStore.store.dispatch(flushMutationQueue());

    expect(testStore.gateway.listRecords('tasks')).toMatchObject([{ id: 'unsent' }]);
  });

  it('does not make a profile with an unsent edit look absent', async () => {
    await testStore.store.dispatch(
      enqueueMutations([buildUpdateMutation('users', buildProfile(), { language: 'ko' })]),
    );

    await signOutAndIn();

    expect(selectRecordStatus(testStore.store.getState(), 'users', TEST_USER_ID)).toBe('uncached');
  });
});

it("shows a second user nothing of the first user's data", async () => {
  const secondStore = await openUserStore(testStore.services, 'user-2');

  expect(selectRecord(secondStore.getState(), 'tasks', 'unsent')).toBeNull();
});

it('gives the UI and a notification handler the same store', async () => {
  const [first, second] = await Promise.all([
    openUserStore(testStore.services, 'user-3'),
    openUserStore(testStore.services, 'user-3'),
  ]);

  expect(first).toBe(second);
});

it('leaves nothing on the device after a purge', async () => {
  await testStore.close();

  await purgeUserStore(testStore.services, TEST_USER_ID);
  await jest.runAllTimersAsync();

  expect([...storedValues.keys()]).toEqual([]);
});
