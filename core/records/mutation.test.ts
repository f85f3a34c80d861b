import { buildEvent, buildTask } from '../testing/builders';

import { applyMutation, buildCreateMutation, buildUpdateMutation, hasEffect } from './mutation';

const task = buildTask({ title: 'Report', searchTokens: ['report'] });

it('derives search tokens from every text field of a new record', () => {
  const mutation = buildCreateMutation(
    'events',
    buildEvent({ title: 'Lunch', location: 'Seoul', notes: 'Gift' }),
  );

  expect(mutation).toHaveProperty('record.searchTokens', ['gift', 'lunch', 'seoul']);
});

it('patches only the fields that differ', () => {
  expect(buildUpdateMutation('tasks', task, { title: 'Report', priority: 'high' })).toHaveProperty(
    'patch',
    { priority: 'high' },
  );
});

it('patches the search tokens with the text', () => {
  expect(buildUpdateMutation('tasks', task, { title: 'Milk' })).toHaveProperty('patch', {
    title: 'Milk',
    searchTokens: ['milk'],
  });
});

it('finds no effect in an update to the same values', () => {
  expect(hasEffect(buildUpdateMutation('tasks', task, { title: 'Report' }))).toBe(false);
});

it('does not create a record from a patch', () => {
  expect(applyMutation(null, buildUpdateMutation('tasks', task, { title: 'Milk' }))).toBeNull();
});
