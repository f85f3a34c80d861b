import * as logger from 'firebase-functions/logger';

import { buildCreateMutation } from '@core/records/mutation';
import type { Reminder } from '@core/records/reminder';
import {
  buildReminderReschedule,
  buildReminderStatusChange,
} from '@core/scheduling/reminder-mutations';
import {
  buildEvent,
  buildProfile,
  buildReminder,
  TEST_NOW,
  TEST_USER_ID,
} from '@core/testing/builders';

import { createIsolatedFirestore } from '../../../dev/testing/isolated-firestore';
import { UserRepository } from '../common/repository';

import { claimReminder } from './reminder-claims';
import type { ReminderDependencies } from './reminder-dependencies';
import { sendDueReminders } from './send-due-reminders';

jest.mock('firebase-functions/logger');

const send = jest.fn();
let dependencies: ReminderDependencies;
let repository: UserRepository;

beforeEach(async () => {
  send.mockReset().mockResolvedValue(undefined);
  dependencies = {
    firestore: createIsolatedFirestore(),
    getNow: () => TEST_NOW,
    pushService: { send },
  };
  repository = new UserRepository(dependencies.firestore, TEST_USER_ID);
  await repository.commitMutations([
    buildCreateMutation('users', buildProfile({ pushToken: 'token-1' })),
  ]);
});

function seedReminder(overrides: Partial<Reminder> = {}): Promise<void> {
  return repository.commitMutations([
    buildCreateMutation('reminders', buildReminder({ fireAt: TEST_NOW, ...overrides })),
  ]);
}

async function getStatus(id = 'reminder-1'): Promise<string | undefined> {
  return (await repository.getRef('reminders', id).get()).get('status');
}

it("pushes a due reminder to its owner's token", async () => {
  await seedReminder();

  await sendDueReminders(dependencies);

  expect(send.mock.calls).toMatchObject([
    ['token-1', 'Call Mom', 'You asked me to remind you.', { reminderId: 'reminder-1' }],
  ]);
});

it('marks a pushed reminder sent', async () => {
  await seedReminder();

  await sendDueReminders(dependencies);

  expect(await getStatus()).toBe('sent');
});

it.each<[string, Partial<Reminder>]>([
  ['not due yet', { fireAt: '2027-03-10T01:00:00.001Z' }],
  ['done', { status: 'done' }],
  ['cancelled', { status: 'cancelled' }],
  ['already sent', { status: 'sent' }],
  ['days overdue', { fireAt: '2027-03-07T01:00:00.000Z' }],
])('does not push a reminder that is %s', async (_description, overrides) => {
  await seedReminder(overrides);

  await sendDueReminders(dependencies);

  expect(send).not.toHaveBeenCalled();
});

it('only marks the reminder of a user with no push token', async () => {
  await repository.commitMutations([buildCreateMutation('users', buildProfile())]);
  await seedReminder();

  await sendDueReminders(dependencies);

  expect(send).not.toHaveBeenCalled();
  expect(await getStatus()).toBe('sent');
});

it.each([{ text: ' ' }, { fireAt: '2027-02-30T01:00:00.000Z' }])(
  'takes a reminder with %j out of later runs',
  async (fields) => {
    await seedReminder(fields);

    await sendDueReminders(dependencies);

    expect(await getStatus()).toBe('sent');
  },
);

it.each([{ timeZone: 'Mars/Olympus' }, { assistantName: ' ' }])(
  'finishes the event reminder of a profile with %j',
  async (fields) => {
    await repository.commitMutations([
      buildCreateMutation('users', buildProfile({ pushToken: 'token-1', ...fields })),
      buildCreateMutation('events', buildEvent()),
    ]);
    await seedReminder({ sourceEventId: 'event-1' });

    await sendDueReminders(dependencies);

    expect(await getStatus()).toBe('sent');
  },
);

it("does not log the push service's error", async () => {
  await seedReminder();
  send.mockRejectedValue(new Error('Cannot send "Call Mom" to token-1'));

  await sendDueReminders(dependencies);

  expect(logger.error).toHaveBeenLastCalledWith(
    'Sending users/user-1/reminders/reminder-1 failed',
    new Error('pushService rejected the message'),
  );
});

it('leaves only the reminder whose push failed scheduled', async () => {
  await seedReminder({ id: 'failing', text: 'Failing' });
  await seedReminder({ id: 'working' });
  send.mockImplementation(async (_token, title) => {
    if (title === 'Failing') throw new Error('Push service unavailable');
  });

  await sendDueReminders(dependencies);

  expect([await getStatus('failing'), await getStatus('working')]).toEqual(['scheduled', 'sent']);
});

it('retries a failed push on the next run', async () => {
  await seedReminder();
  send.mockRejectedValueOnce(new Error('Push service unavailable'));
  await sendDueReminders(dependencies);

  await sendDueReminders(dependencies);

  expect(send).toHaveBeenCalledTimes(2);
  expect(await getStatus()).toBe('sent');
});

it('sends once when runs start together', async () => {
  await seedReminder();

  await Promise.all([1, 2, 3].map(() => sendDueReminders(dependencies)));

  expect(send).toHaveBeenCalledTimes(1);
});

it("sends once when a run starts during another's send", async () => {
  await seedReminder();
  send.mockImplementationOnce(() => sendDueReminders(dependencies));

  await sendDueReminders(dependencies);

  expect(send).toHaveBeenCalledTimes(1);
});

it('takes over the expired claim of a crashed run', async () => {
  await seedReminder();
  const { docs } = await dependencies.firestore.collectionGroup('reminders').get();
  await Promise.all(docs.map((snapshot) => claimReminder(dependencies, snapshot)));

  await sendDueReminders({ ...dependencies, getNow: () => '2027-03-10T01:02:00.000Z' });

  expect(await getStatus()).toBe('sent');
});

it.each([
  ['Done', buildReminderStatusChange('reminder-1', 'done'), 'done'],
  ['Snooze', buildReminderReschedule('reminder-1', '2027-03-10T01:10:00.000Z'), 'scheduled'],
])('keeps a %s that arrives during the send', async (_action, mutation, expected) => {
  await seedReminder();
  send.mockImplementationOnce(() => repository.commitMutations([mutation]));

  await sendDueReminders(dependencies);

  expect(await getStatus()).toBe(expected);
});
