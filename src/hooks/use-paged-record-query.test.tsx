import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createTestStore, type TestStore } from '@/store/testing/test-store';
import { buildOpenTasksQuery } from '@core/queries/tasks';
import { buildCreateMutation } from '@core/records/mutation';
import { buildTask } from '@core/testing/builders';

import { usePagedRecordQuery } from './use-paged-record-query';

let testStore: TestStore;

function renderPagesOfTwo() {
  return renderHook(() => usePagedRecordQuery(buildOpenTasksQuery, 2), {
    wrapper: ({ children }) => <Provider store={testStore.store}>{children}</Provider>,
  }).result;
}

beforeEach(async () => {
  testStore = await createTestStore();
  testStore.gateway.applyMutations(
    ['a', 'b', 'c'].map((id) => buildCreateMutation('tasks', buildTask({ id }))),
  );
});

afterEach(() => act(() => testStore.close()));

it('keeps the first page ready while the second loads', () => {
  const result = renderPagesOfTwo();
  testStore.gateway.setReachable(false);

  act(() => result.current.loadMore());

  expect(result.current).toMatchObject({
    status: 'ready',
    pageStatus: 'loading',
    records: [{ id: 'c' }, { id: 'b' }],
  });
});

it('has no more pages after the last record', () => {
  const result = renderPagesOfTwo();

  act(() => result.current.loadMore());

  expect(result.current).toMatchObject({
    hasMore: false,
    records: [{ id: 'c' }, { id: 'b' }, { id: 'a' }],
  });
});
