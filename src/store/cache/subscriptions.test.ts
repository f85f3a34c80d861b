import { buildTasksDueInRangeQuery } from '@core/queries/calendar';
import { buildOpenTasksQuery } from '@core/queries/tasks';
import { buildCreateMutation, buildDeleteMutation } from '@core/records/mutation';
import type { RecordQuery } from '@core/records/record-query';
import { addLocalDays } from '@core/scheduling/local-time';
import { buildTask } from '@core/testing/builders';

import {
  createQuerySelector,
  selectHasAllMatches,
  selectQueryStatus,
  selectRecordStatus,
} from '../record-selectors';
import { createTestStore, type TestStore } from '../testing/test-store';

import { documentsReceived } from './collection-cache';
import {
  restartFailedSubscriptions,
  subscribeToQuery,
  subscribeToRecord,
} from './subscription-thunks';

const openTasksQuery = buildOpenTasksQuery();
const marchQuery = buildTasksDueInRangeQuery({ startDate: '2027-03-01', endDate: '2027-03-31' });

let testStore: TestStore;

function addServerTasks(...ids: string[]): void {
  testStore.gateway.applyMutations(
    ids.map((id) => buildCreateMutation('tasks', buildTask({ id }))),
  );
}

function listCachedIds(): string[] {
  return createQuerySelector(openTasksQuery)(testStore.store.getState()).map(({ id }) => id);
}

function getStatus(query: RecordQuery, requiredCount?: number) {
  return selectQueryStatus(testStore.store.getState(), query, requiredCount);
}

function subscribeToManyRanges(): void {
  for (let dayCount = 0; dayCount < 150; dayCount += 1) {
    const date = addLocalDays('2020-01-01', dayCount);
    testStore.store.dispatch(
      subscribeToQuery(buildTasksDueInRangeQuery({ startDate: date, endDate: date })),
    );
  }
}

/** Subscribes with a listener that delivers only what the test sends to the returned observer. */
function subscribeManually() {
  const subscribe = jest
    .spyOn(testStore.gateway, 'subscribeToQuery')
    .mockReturnValueOnce(jest.fn());
  testStore.store.dispatch(subscribeToQuery(openTasksQuery));
  return subscribe.mock.calls[0][2];
}

beforeEach(async () => {
  jest.useFakeTimers();
  testStore = await createTestStore();
});

afterEach(() => testStore.close());

describe('snapshots', () => {
  it('removes a record that was deleted while the app was closed', async () => {
    addServerTasks('a', 'b');
    testStore.store.dispatch(subscribeToQuery(openTasksQuery));
    await testStore.restart();
    testStore.gateway.applyMutations([buildDeleteMutation('tasks', 'a')]);

    testStore.store.dispatch(subscribeToQuery(openTasksQuery));

    expect(listCachedIds()).toEqual(['b']);
  });

  it('keeps a record that only moved past the limit', () => {
    addServerTasks('a', 'b');
    testStore.store.dispatch(subscribeToQuery(buildOpenTasksQuery(2)));

    addServerTasks('c');

    expect(listCachedIds()).toEqual(['c', 'b', 'a']);
  });

  it("keeps a callable's result when the listener lags behind it", () => {
    const observer = subscribeManually();
    observer.onSnapshot([]);
    testStore.store.dispatch(
      documentsReceived([buildCreateMutation('tasks', buildTask({ id: 'b' }))]),
    );

    observer.onSnapshot([buildTask({ id: 'a' })]);

    expect(listCachedIds()).toEqual(['b', 'a']);
  });

  it('keeps the identity of a result when an unrelated record changes', () => {
    addServerTasks('a');
    testStore.store.dispatch(subscribeToQuery(openTasksQuery));
    const selectOpenTasks = createQuerySelector(openTasksQuery);
    const resultBefore = selectOpenTasks(testStore.store.getState());

    testStore.store.dispatch(
      documentsReceived([buildCreateMutation('tasks', buildTask({ status: 'done' }))]),
    );

    expect(selectOpenTasks(testStore.store.getState())).toBe(resultBefore);
  });
});

describe('query status', () => {
  it('is loading until the first snapshot', () => {
    subscribeManually();

    expect(getStatus(openTasksQuery)).toBe('loading');
  });

  it('is error when no snapshot arrives within 15 seconds', () => {
    subscribeManually();

    jest.advanceTimersByTime(15_000);

    expect(getStatus(openTasksQuery)).toBe('error');
  });

  it('recovers from an error on Retry', () => {
    subscribeManually().onError(new Error('permission-denied'));

    testStore.store.dispatch(restartFailedSubscriptions());

    expect(getStatus(openTasksQuery)).toBe('ready');
  });

  it('recovers from an error after the retry delay', () => {
    subscribeManually().onError(new Error('permission-denied'));

    jest.advanceTimersByTime(1_000);

    expect(getStatus(openTasksQuery)).toBe('ready');
  });

  it.each([
    ['2027-03-08', '2027-03-14', 'ready'],
    ['2027-03-29', '2027-04-04', 'uncached'],
  ])('offline with March cached, %s to %s is %s', async (startDate, endDate, expected) => {
    testStore.store.dispatch(subscribeToQuery(marchQuery));
    testStore.setOnline(false);

    await testStore.restart();

    expect(getStatus(buildTasksDueInRangeQuery({ startDate, endDate }))).toBe(expected);
  });

  it('stays ready for the first page while the second loads', () => {
    addServerTasks('a', 'b', 'c');

    testStore.store.dispatch(subscribeToQuery(buildOpenTasksQuery(2)));

    expect(getStatus(buildOpenTasksQuery(4), 2)).toBe('ready');
  });

  it.each([
    [3, false],
    [4, true],
  ])('with 3 matches and a limit of %i, knowing all matches is %s', (limit, expected) => {
    addServerTasks('a', 'b', 'c');

    testStore.store.dispatch(subscribeToQuery(buildOpenTasksQuery(limit)));

    expect(selectHasAllMatches(testStore.store.getState(), buildOpenTasksQuery(limit))).toBe(
      expected,
    );
  });

  it('stays ready for an open range however many others are opened', () => {
    testStore.store.dispatch(subscribeToQuery(marchQuery));

    subscribeToManyRanges();

    expect(getStatus(marchQuery)).toBe('ready');
  });

  it('keeps the open tasks cached however many ranges are opened', async () => {
    testStore.store.dispatch(subscribeToQuery(openTasksQuery));
    subscribeToManyRanges();

    await testStore.restart();

    expect(getStatus(openTasksQuery)).toBe('ready');
  });
});

describe('record status', () => {
  it.each([
    ['deleted', 'ready'],
    ['unknown', 'uncached'],
  ])('offline, the %s record is %s', async (id, expected) => {
    testStore.store.dispatch(subscribeToRecord('tasks', 'deleted'));
    testStore.setOnline(false);

    await testStore.restart();

    expect(selectRecordStatus(testStore.store.getState(), 'tasks', id)).toBe(expected);
  });
});

describe('listeners', () => {
  it('reconnects as soon as the phone is back online', () => {
    const reconnectListeners = jest.spyOn(testStore.gateway, 'reconnectListeners');
    testStore.setOnline(false);

    testStore.setOnline(true);

    expect(reconnectListeners).toHaveBeenCalledTimes(1);
  });

  it('shares one listener between equal queries', () => {
    const subscribe = jest.spyOn(testStore.gateway, 'subscribeToQuery');

    testStore.store.dispatch(subscribeToQuery(buildOpenTasksQuery()));
    testStore.store.dispatch(subscribeToQuery(buildOpenTasksQuery()));

    expect(subscribe).toHaveBeenCalledTimes(1);
  });

  it.each([
    [29_000, ['a']],
    [30_000, []],
  ])('%i ms after the last subscriber left, a new record leaves %j cached', (idleMs, expected) => {
    const unsubscribe = testStore.store.dispatch(subscribeToQuery(openTasksQuery));
    unsubscribe();
    jest.advanceTimersByTime(idleMs);

    addServerTasks('a');

    expect(listCachedIds()).toEqual(expected);
  });
});
