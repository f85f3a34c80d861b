import { buildTask, TEST_NOW } from '../testing/builders';

import { buildTaskEdit, toTaskFormValues } from './task-form';

const INITIAL_VALUES = toTaskFormValues(buildTask());

it('keeps a field that another device changed during the edit', () => {
  const edited = { ...INITIAL_VALUES, title: 'Send the report' };

  const mutation = buildTaskEdit(buildTask({ priority: 'high' }), INITIAL_VALUES, edited, TEST_NOW);

  expect(mutation).not.toHaveProperty('patch.priority');
});

it('records when a task was marked done', () => {
  const mutation = buildTaskEdit(
    buildTask(),
    INITIAL_VALUES,
    { ...INITIAL_VALUES, isDone: true },
    TEST_NOW,
  );

  expect(mutation).toMatchObject({
    patch: { status: 'done', completedAt: '2027-03-10T01:00:00.000Z' },
  });
});
