import { buildOpenTasksQuery } from '@core/queries/tasks';
import { buildCreateMutation } from '@core/records/mutation';
import { buildTask } from '@core/testing/builders';

import { createTestStore, type TestStore } from '../testing/test-store';

import { loadQuery } from './load-query';

let testStore: TestStore;

beforeEach(async () => {
  jest.useFakeTimers();
  testStore = await createTestStore();
  testStore.gateway.applyMutations([buildCreateMutation('tasks', buildTask())]);
  testStore.gateway.setReachable(false);
});

afterEach(() => testStore.close());

it('waits for the server when the query is not cached', async () => {
  const result = loadQuery(testStore.store, buildOpenTasksQuery());

  testStore.gateway.setReachable(true);

  expect(await result).toMatchObject({ status: 'ready', records: [{ id: 'task-1' }] });
});

it('stops waiting after five seconds', async () => {
  const result = loadQuery(testStore.store, buildOpenTasksQuery());

  jest.advanceTimersByTime(5_000);

  expect(await result).toEqual({ status: 'loading', records: [] });
});

it('does not wait offline', async () => {
  testStore.setOnline(false);

  expect(await loadQuery(testStore.store, buildOpenTasksQuery())).toEqual({
    status: 'uncached',
    records: [],
  });
});
