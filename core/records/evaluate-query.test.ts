import { buildTask } from '../testing/builders';

import { compareValues, evaluateQuery } from './evaluate-query';
import type { RecordQuery } from './record-query';

const tasks = [
  buildTask({ id: 'c', dueDate: '2027-03-11', priority: 'low', searchTokens: ['milk'] }),
  buildTask({ id: 'a', dueDate: '2027-03-12', priority: 'high', searchTokens: ['oat', 'milk'] }),
  buildTask({ id: 'b', dueDate: null }),
];

function listIds(query: Partial<RecordQuery<'tasks'>>): string[] {
  return evaluateQuery(tasks, {
    collection: 'tasks',
    filters: [],
    orderBy: [],
    limit: 10,
    ...query,
  }).map(({ id }) => id);
}

it.each([
  ['dueDate', '==', null, ['b']],
  ['dueDate', '<', '2027-03-12', ['c']],
  ['dueDate', '<=', '2027-03-12', ['a', 'c']],
  ['dueDate', '>', '2027-03-11', ['a']],
  ['dueDate', '>=', '2027-03-11', ['a', 'c']],
  ['priority', 'in', ['high', 'medium'], ['a', 'b']],
  ['searchTokens', 'array-contains', 'milk', ['a', 'c']],
  ['searchTokens', 'array-contains-any', ['oat', 'tea'], ['a']],
] as const)('filters by %s %s %j', (field, operator, value, expected) => {
  expect(listIds({ filters: [{ field, operator, value }] })).toEqual(expected);
});

it('sorts null before other values', () => {
  expect(listIds({ orderBy: [{ field: 'dueDate', direction: 'asc' }] })).toEqual(['b', 'c', 'a']);
});

it('breaks ties by id in the direction of the last ordering', () => {
  expect(listIds({ orderBy: [{ field: 'createdAt', direction: 'desc' }] })).toEqual([
    'c',
    'b',
    'a',
  ]);
});

it('applies the limit after sorting', () => {
  expect(listIds({ limit: 1 })).toEqual(['a']);
});

it('compares numbers by value, not as text', () => {
  expect(compareValues(2, 10)).toBeLessThan(0);
});
