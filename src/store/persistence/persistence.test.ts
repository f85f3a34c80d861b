import { buildCreateMutation, buildUpdateMutation } from '@core/records/mutation';
import { buildProfile, buildTask, TEST_USER_ID } from '@core/testing/builders';

import { enqueueMutations, flushMutationQueue } from '../queue/queue-thunks';
import { selectProfile, selectRecord, selectRecordStatus } from '../record-selectors';
import { selectHasStorageError } from '../session-slice';
import { clearUserStore, openUserStore, purgeUserStore } from '../store-registry';
import { createMemoryStorage, createTestStore, type TestStore } from '../testing/test-store';

let storedValues: Map<string, string>;
let device: TestStore;

function createTask(id: string): Promise<void> {
  return device.store.dispatch(enqueueMutations([buildCreateMutation('tasks', buildTask({ id }))]));
}

async function restartWithFailingReads(): Promise<void> {
  const getItem = jest
    .spyOn(device.services.storage, 'getItem')
    .mockRejectedValue(new Error('I/O error'));
  await device.restart();
  getItem.mockRestore();
}

async function signOutAndIn(): Promise<void> {
  await device.close();
  await clearUserStore(device.services, TEST_USER_ID);
  await device.restart();
}

beforeEach(async () => {
  jest.useFakeTimers();
  storedValues = new Map();
  device = await createTestStore({ storage: createMemoryStorage(storedValues) });
  device.setOnline(false);
  await createTask('unsent');
});

afterEach(() => device.close());

describe('a failed storage read', () => {
  it('erases nothing', async () => {
    await restartWithFailingReads();
    const valuesBefore = new Map(storedValues);

    await createTask('later');
    await device.close();

    expect(storedValues).toEqual(valuesBefore);
  });

  it('is reported', async () => {
    await restartWithFailingReads();

    expect(selectHasStorageError(device.store.getState())).toBe(true);
  });

  it('does not stop new edits from syncing', async () => {
    await restartWithFailingReads();
    device.setOnline(true);

    await createTask('later');
    await device.store.dispatch(flushMutationQueue());

    expect(device.gateway.listRecords('tasks')).toMatchObject([{ id: 'later' }]);
  });
});

it('waits for a slow storage read', async () => {
  jest
    .spyOn(device.services.storage, 'getItem')
    .mockImplementation(
      (key) =>
        new Promise((resolve) => setTimeout(() => resolve(storedValues.get(key) ?? null), 20_000)),
    );

  await Promise.all([device.restart(), jest.advanceTimersByTimeAsync(20_000)]);

  expect(selectRecord(device.store.getState(), 'tasks', 'unsent')).not.toBeNull();
});

describe('a failed storage write', () => {
  beforeEach(async () => {
    jest.spyOn(device.services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await createTask('second');
  });

  it('is reported', () => {
    expect(selectHasStorageError(device.store.getState())).toBe(true);
  });

  it('is no longer reported after a successful write', async () => {
    await createTask('third');

    expect(selectHasStorageError(device.store.getState())).toBe(false);
  });
});

describe('signing out', () => {
  it('clears the cache', async () => {
    await signOutAndIn();

    expect(selectProfile(device.store.getState())).toBeNull();
  });

  it('keeps unsent mutations for the next sign-in', async () => {
    await signOutAndIn();

    device.setOnline(true);
    await device.store.dispatch(flushMutationQueue());

    expect(device.gateway.listRecords('tasks')).toMatchObject([{ id: 'unsent' }]);
  });

  it('does not make a profile with an unsent edit look absent', async () => {
    await device.store.dispatch(
      enqueueMutations([buildUpdateMutation('users', buildProfile(), { language: 'ko' })]),
    );

    await signOutAndIn();

    expect(selectRecordStatus(device.store.getState(), 'users', TEST_USER_ID)).toBe('uncached');
  });
});

it("shows a second user nothing of the first user's data", async () => {
  const secondStore = await openUserStore(device.services, 'user-2');

  expect(selectRecord(secondStore.getState(), 'tasks', 'unsent')).toBeNull();
});

it('gives the UI and a notification handler the same store', async () => {
  const [first, second] = await Promise.all([
    openUserStore(device.services, 'user-3'),
    openUserStore(device.services, 'user-3'),
  ]);

  expect(first).toBe(second);
});

it('leaves nothing on the device after a purge', async () => {
  await device.close();

  await purgeUserStore(device.services, TEST_USER_ID);
  await jest.runAllTimersAsync();

  expect([...storedValues.keys()]).toEqual([]);
});
