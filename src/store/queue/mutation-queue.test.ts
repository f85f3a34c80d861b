import { buildOpenTasksQuery } from '@core/queries/tasks';
import {
  buildCreateMutation,
  buildDeleteMutation,
  buildUpdateMutation,
  type Mutation,
} from '@core/records/mutation';
import { buildTask } from '@core/testing/builders';

import { subscribeToQuery } from '../cache/subscription-thunks';
import { selectRecord, selectRefusedTitles } from '../record-selectors';
import { createTestStore, type TestStore } from '../testing/test-store';

import { selectPendingBatchCount, selectRefusedBatchCount } from './queue-slice';
import {
  discardRefusedBatches,
  enqueueMutations,
  flushMutationQueue,
  retryRefusedBatches,
} from './queue-thunks';

const task = buildTask({ id: 'report', title: 'Report' });
const otherTask = buildTask({ id: 'milk', title: 'Milk' });
const titleMutation = buildUpdateMutation('tasks', task, { title: 'Final report' });
const priorityMutation = buildUpdateMutation('tasks', task, { priority: 'high' });

let testStore: TestStore;

async function submitMutation(mutation: Mutation): Promise<void> {
  await testStore.store.dispatch(enqueueMutations([mutation]));
  await jest.advanceTimersByTimeAsync(0);
}

async function restoreConnection(): Promise<void> {
  testStore.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
}

function getVisibleTask() {
  return selectRecord(testStore.store.getState(), 'tasks', 'report');
}

beforeEach(async () => {
  jest.useFakeTimers();
  testStore = await createTestStore();
  testStore.gateway.applyMutations([buildCreateMutation('tasks', task)]);
  testStore.store.dispatch(subscribeToQuery(buildOpenTasksQuery()));
});

afterEach(() => testStore.close());

describe('offline', () => {
  beforeEach(() => testStore.setOnline(false));

  it('shows an edit at once', () => {
    void testStore.store.dispatch(enqueueMutations([titleMutation]));

    expect(getVisibleTask()?.title).toBe('Final report');
  });

  it('keeps an edit across a relaunch', async () => {
    await submitMutation(titleMutation);

    await testStore.restart();

    expect(getVisibleTask()?.title).toBe('Final report');
  });

  it('sends edits in order on reconnecting', async () => {
    await submitMutation(buildCreateMutation('tasks', otherTask));
    await submitMutation(buildUpdateMutation('tasks', otherTask, { title: 'Oat milk' }));

    await restoreConnection();

    expect(testStore.gateway.listRecords('tasks')).toMatchObject([
      { title: 'Report' },
      { title: 'Oat milk' },
    ]);
  });

  it('keeps both changes when two devices edit different fields', async () => {
    await submitMutation(titleMutation);
    testStore.gateway.applyMutations([priorityMutation]);

    await restoreConnection();

    expect(getVisibleTask()).toMatchObject({ title: 'Final report', priority: 'high' });
  });

  it('is not blocked by an edit to a record that was deleted elsewhere', async () => {
    await submitMutation(titleMutation);
    await submitMutation(buildCreateMutation('tasks', otherTask));
    testStore.gateway.applyMutations([buildDeleteMutation('tasks', 'report')]);

    await restoreConnection();

    expect(testStore.gateway.listRecords('tasks')).toMatchObject([{ title: 'Milk' }]);
  });

  it('reports that a flush left a batch unsent', async () => {
    await submitMutation(titleMutation);

    expect(await testStore.store.dispatch(flushMutationQueue())).toBe(false);
  });

  it('does not queue an edit that changes nothing', async () => {
    await submitMutation({ kind: 'update', collection: 'tasks', id: 'report', patch: {} });

    expect(selectPendingBatchCount(testStore.store.getState())).toBe(0);
  });
});

describe('sending', () => {
  it('stores a batch on the device before sending it', async () => {
    let storedQueue: string | null = null;
    jest.spyOn(testStore.gateway, 'commitBatch').mockImplementation(async () => {
      storedQueue = await testStore.services.storage.getItem('doran:user-1:queue');
      return { status: 'unavailable' };
    });

    await submitMutation(titleMutation);

    expect(storedQueue).toContain('Final report');
  });

  it('doubles the retry delay up to a minute', async () => {
    const startMs = Date.now();
    const attemptTimesSec: number[] = [];
    jest.spyOn(testStore.gateway, 'commitBatch').mockImplementation(async () => {
      attemptTimesSec.push((Date.now() - startMs) / 1_000);
      return { status: 'unavailable' };
    });

    await submitMutation(titleMutation);
    await jest.advanceTimersByTimeAsync(200_000);

    expect(attemptTimesSec).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  it('keeps a newer snapshot that arrives before the acknowledgement', async () => {
    const commitBatch = testStore.gateway.commitBatch.bind(testStore.gateway);
    jest.spyOn(testStore.gateway, 'commitBatch').mockImplementation(async (userId, batch) => {
      const result = await commitBatch(userId, batch);
      testStore.gateway.applyMutations([priorityMutation]);
      return result;
    });

    await submitMutation(titleMutation);

    expect(getVisibleTask()).toMatchObject({ title: 'Final report', priority: 'high' });
  });
});

describe('a refused batch', () => {
  beforeEach(async () => {
    jest.spyOn(testStore.gateway, 'commitBatch').mockResolvedValueOnce({ status: 'refused' });
    await submitMutation(titleMutation);
  });

  it('stays queued without being sent again', async () => {
    await jest.advanceTimersByTimeAsync(200_000);

    expect(selectRefusedBatchCount(testStore.store.getState())).toBe(1);
  });

  it('stays visible', () => {
    expect(getVisibleTask()?.title).toBe('Final report');
  });

  it('is listed by the title of its record', () => {
    expect(selectRefusedTitles(testStore.store.getState())).toEqual(['Final report']);
  });

  it('blocks a later edit of the same record', async () => {
    await submitMutation(priorityMutation);

    expect(testStore.gateway.listRecords('tasks')).toMatchObject([{ priority: 'medium' }]);
  });

  it('does not block other records', async () => {
    await submitMutation(buildCreateMutation('tasks', otherTask));

    expect(testStore.gateway.listRecords('tasks')).toMatchObject([
      { title: 'Report' },
      { title: 'Milk' },
    ]);
  });

  it('is sent again on Retry', async () => {
    await testStore.store.dispatch(retryRefusedBatches());

    expect(testStore.gateway.listRecords('tasks')).toMatchObject([{ title: 'Final report' }]);
  });

  it('is reverted on Discard', async () => {
    await testStore.store.dispatch(discardRefusedBatches());

    expect(getVisibleTask()?.title).toBe('Report');
  });

  it('unblocks later edits on Discard', async () => {
    await submitMutation(priorityMutation);

    await testStore.store.dispatch(discardRefusedBatches());

    expect(testStore.gateway.listRecords('tasks')).toMatchObject([
      { title: 'Report', priority: 'high' },
    ]);
  });
});
