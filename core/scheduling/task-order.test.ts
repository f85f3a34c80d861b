import { buildTask } from '../testing/builders';

import { sortTasks } from './task-order';

it.each([
  ['a higher priority before an earlier due date', { priority: 'high' }, { dueDate: '2027-03-01' }],
  ['medium priority before low', { priority: 'medium' }, { priority: 'low' }],
  ['an earlier due date first', { dueDate: '2027-03-01' }, { dueDate: '2027-03-02' }],
  ['a dated task before an undated one', { dueDate: '2030-01-01' }, { dueDate: null }],
  ['the older of two equal tasks first', { createdAt: '2027-01-01T00:00:00.000Z' }, {}],
] as const)('puts %s', (_rule, firstFields, secondFields) => {
  const tasks = [buildTask({ id: 'a', ...secondFields }), buildTask({ id: 'b', ...firstFields })];

  expect(sortTasks(tasks).map(({ id }) => id)).toEqual(['b', 'a']);
});
