import {
  buildEventCreation,
  buildEventDeletion,
  buildEventUpdate,
} from '../scheduling/event-mutations';
import {
  buildEvent,
  buildReminder,
  buildTask,
  TEST_NOW,
  TEST_TIME_ZONE,
  TEST_USER_ID,
} from '../testing/builders';

import { buildUpdateMutation, type Mutation } from './mutation';
import { rebaseMutations } from './rebase-mutations';

const context = { userId: TEST_USER_ID, now: TEST_NOW, timeZone: TEST_TIME_ZONE };

function rebaseOnEmptyServer(mutations: Mutation[]): Mutation[] {
  return rebaseMutations(
    mutations,
    mutations.map(({ collection, id }) => ({ collection, id, record: null })),
  ).writes;
}

it("derives search tokens from both devices' text", () => {
  const rename = buildUpdateMutation('tasks', buildTask(), { title: 'Milk' });

  const { writes } = rebaseMutations(
    [rename],
    [{ collection: 'tasks', id: 'task-1', record: buildTask({ notes: 'Oat' }) }],
  );

  expect(writes).toMatchObject([{ patch: { searchTokens: ['milk', 'oat'] } }]);
});

it('deletes an event whose reminder was deleted elsewhere', () => {
  const mutations = buildEventDeletion({ event: buildEvent(), reminder: buildReminder() });

  expect(rebaseOnEmptyServer(mutations)).toEqual([
    { kind: 'delete', collection: 'events', id: 'event-1' },
  ]);
});

it('schedules no reminder for an event that was deleted elsewhere', () => {
  const mutations = buildEventUpdate(
    { event: buildEvent(), reminder: null },
    { reminderOffsetMin: 30 },
    context,
  );

  expect(rebaseOnEmptyServer(mutations)).toEqual([]);
});

it('keeps the reminder of an event created in the same batch', () => {
  const mutations = buildEventCreation('event-1', buildEvent({ reminderOffsetMin: 15 }), context);

  expect(rebaseOnEmptyServer(mutations)).toMatchObject([
    { collection: 'events' },
    { collection: 'reminders' },
  ]);
});
