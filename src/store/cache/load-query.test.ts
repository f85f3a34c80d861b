import { buildOpenTasksQuery } from '@core/queries/tasks';
import { buildCreateMutation } from '@core/records/mutation';
import { buildTask } from '@core/testing/builders';

import { createTestStore, type TestStore } from '../testing/test-store';

import { loadQuery } from './load-query';

let device: TestStore;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createTestStore();
  device.gateway.applyMutations([buildCreateMutation('tasks', buildTask())]);
  device.gateway.setReachable(false);
});

afterEach(() => device.close());

it('waits for the server when the query is not cached', async () => {
  const result = loadQuery(device.store, buildOpenTasksQuery());

  device.gateway.setReachable(true);

  expect(await result).toMatchObject({ status: 'ready', records: [{ id: 'task-1' }] });
});

it('stops waiting after five seconds', async () => {
  const result = loadQuery(device.store, buildOpenTasksQuery());

  jest.advanceTimersByTime(5_000);

  expect(await result).toEqual({ status: 'loading', records: [] });
});

it('does not wait offline', async () => {
  device.setOnline(false);

  expect(await loadQuery(device.store, buildOpenTasksQuery())).toEqual({
    status: 'uncached',
    records: [],
  });
});
