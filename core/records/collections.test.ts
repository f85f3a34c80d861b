import { buildEvent, buildReminder, buildTask } from '../testing/builders';

import { getCollectionPath, parseRecord } from './collections';

it.each([
  ['events', 'start', buildEvent({ start: '2027-03-11T14:00:00.000+09:00' })],
  ['reminders', 'fireAt', buildReminder({ fireAt: '2027-03-11T05:00:00Z' })],
  ['tasks', 'dueDate', buildTask({ dueDate: '2027-02-30' })],
  ['tasks', 'id', buildTask({ id: '../user-2' })],
  ['tasks', 'title', buildTask({ title: ' ' })],
] as const)('rejects a document of %s with a malformed %s', (collection, field, document) => {
  expect(() => parseRecord(collection, document)).toThrow(`"${field}"`);
});

it('reads an absent usage counter as zero', () => {
  expect(
    parseRecord('usageDays', { id: '2027-03-10', userId: 'user-1', date: '2027-03-10' }).chatCount,
  ).toBe(0);
});

it.each([
  ['users', 'users'],
  ['tasks', 'users/user-1/tasks'],
] as const)('stores %s under %s', (collection, expected) => {
  expect(getCollectionPath('user-1', collection)).toBe(expected);
});
