import { type Alert, buildAlert, getAlertWindowStart } from '@core/alerts/alert';
import { buildActiveRemindersQuery } from '@core/queries/alerts';
import { buildCreateMutation, buildDeleteMutation } from '@core/records/mutation';
import {
  buildReminderReschedule,
  buildReminderStatusChange,
} from '@core/scheduling/reminder-mutations';
import { buildProfile, buildReminder, TEST_NOW } from '@core/testing/builders';

import { InMemoryAlerts } from '../../../dev/fakes/in-memory-alerts';
import { documentsReceived } from '../cache/collection-cache';
import { loadQuery } from '../cache/load-query';
import { enqueueMutations, flushMutationQueue } from '../queue/queue-thunks';
import { selectProfile } from '../record-selectors';
import { createTestStore, type TestStore } from '../testing/test-store';

import { applyAlertAction, receivePush } from './alert-thunks';
import { clearPushToken } from './push-token-thunks';
import { clearAlerts, reconcileAlerts, refreshAlerts } from './reconcile-alerts';

const FIRE_AT = '2027-03-10T03:00:00.000Z';
const LATER = '2027-03-10T05:00:00.000Z';
const REMINDER = buildReminder({ fireAt: FIRE_AT });
const ALERT = buildAlert(REMINDER, null, buildProfile());

let now: string;
let fakeAlerts: InMemoryAlerts;
let testStore: TestStore;

function openStore(): Promise<TestStore> {
  return createTestStore({
    getNow: () => now,
    push: { registerToken: async () => 'this-phone', setMessageHandler: jest.fn() },
    notifications: {
      ...fakeAlerts.operations,
      getPermission: async () => 'granted',
      requestPermission: jest.fn(),
      canScheduleExactly: jest.fn(),
      openExactAlarmSettings: jest.fn(),
      setActionHandler: jest.fn(),
      subscribeToPresses: jest.fn(),
    },
  });
}

async function listPendingTimes(): Promise<string[]> {
  return (await fakeAlerts.operations.listPendingAlerts()).map(({ fireAt }) => fireAt);
}

function listDisplayedAlerts(): Promise<Alert[]> {
  return fakeAlerts.operations.listDisplayedAlerts();
}

function fireAlarm(): void {
  now = FIRE_AT;
  fakeAlerts.fireDueAlerts(now);
}

beforeEach(async () => {
  now = TEST_NOW;
  fakeAlerts = new InMemoryAlerts();
  testStore = await openStore();
  testStore.gateway.applyMutations([buildCreateMutation('reminders', REMINDER)]);
  await loadQuery(testStore.store, buildActiveRemindersQuery(getAlertWindowStart(now)));
  await testStore.store.dispatch(reconcileAlerts());
});

afterEach(async () => {
  jest.restoreAllMocks();
  await testStore.close();
});

describe('reconcileAlerts', () => {
  it("schedules an alarm for a reminder's time", async () => {
    expect(await listPendingTimes()).toEqual([FIRE_AT]);
  });

  it('moves the alarm with the reminder', async () => {
    await testStore.store.dispatch(enqueueMutations([buildReminderReschedule(REMINDER.id, LATER)]));

    await testStore.store.dispatch(reconcileAlerts());

    expect(await listPendingTimes()).toEqual([LATER]);
  });

  it.each([
    ['marked done', buildReminderStatusChange(REMINDER.id, 'done')],
    ['cancelled', buildReminderStatusChange(REMINDER.id, 'cancelled')],
    ['deleted', buildDeleteMutation('reminders', REMINDER.id)],
  ])('never alerts for a reminder %s offline', async (_change, mutation) => {
    testStore.setOnline(false);
    await testStore.store.dispatch(enqueueMutations([mutation]));
    await testStore.store.dispatch(reconcileAlerts());

    fireAlarm();
    await testStore.store.dispatch(receivePush(ALERT));

    expect(await listDisplayedAlerts()).toEqual([]);
  });

  it('keeps a late alarm when the server marks its reminder sent', async () => {
    now = '2027-03-10T03:01:00.000Z';
    testStore.store.dispatch(documentsReceived([buildReminderStatusChange(REMINDER.id, 'sent')]));

    await testStore.store.dispatch(reconcileAlerts('all'));

    expect(await listPendingTimes()).toEqual([FIRE_AT]);
  });

  it('keeps the alarms while the reminders are not cached', async () => {
    await testStore.close();
    testStore = await openStore();

    await testStore.store.dispatch(reconcileAlerts());

    expect(await listPendingTimes()).toEqual([FIRE_AT]);
  });

  it('does not reschedule an unchanged alarm', async () => {
    const scheduleAlert = jest.spyOn(testStore.services.notifications, 'scheduleAlert');

    await testStore.store.dispatch(reconcileAlerts());

    expect(scheduleAlert).not.toHaveBeenCalled();
  });

  it('replaces an unchanged alarm on return to the foreground', async () => {
    const scheduleAlert = jest.spyOn(testStore.services.notifications, 'scheduleAlert');

    await testStore.store.dispatch(refreshAlerts());

    expect(scheduleAlert).toHaveBeenCalledWith(ALERT);
  });

  it('schedules the other alarms when one fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest
      .spyOn(testStore.services.notifications, 'scheduleAlert')
      .mockRejectedValueOnce(new Error('timestamp has passed'));
    await testStore.store.dispatch(
      enqueueMutations([
        buildCreateMutation('reminders', buildReminder({ id: 'later', fireAt: LATER })),
      ]),
    );

    await testStore.store.dispatch(reconcileAlerts('all'));

    expect(await listPendingTimes()).toContain(LATER);
  });
});

describe('receivePush', () => {
  it('does not alert again after the alarm was shown and dismissed', async () => {
    fireAlarm();
    fakeAlerts.dismissAlert(REMINDER.id);
    await testStore.restart();
    await testStore.store.dispatch(reconcileAlerts());

    await testStore.store.dispatch(receivePush(ALERT));

    expect(await listDisplayedAlerts()).toEqual([]);
  });

  it('alerts in place of an alarm that is late', async () => {
    now = FIRE_AT;

    await testStore.store.dispatch(receivePush(ALERT));

    expect(await listDisplayedAlerts()).toEqual([ALERT]);
    expect(await listPendingTimes()).toEqual([]);
  });

  it('alerts for a reminder that this phone has not synced', async () => {
    await testStore.store.dispatch(receivePush({ ...ALERT, reminderId: 'from-tablet' }));

    expect(await listDisplayedAlerts()).toMatchObject([{ reminderId: 'from-tablet' }]);
  });
});

describe('applyAlertAction', () => {
  beforeEach(fireAlarm);

  it('syncs a Done that was pressed offline after a relaunch', async () => {
    testStore.setOnline(false);
    await testStore.store.dispatch(applyAlertAction('done', ALERT));

    await testStore.restart();
    testStore.setOnline(true);
    await testStore.store.dispatch(flushMutationQueue());

    expect(testStore.gateway.listRecords('reminders')).toMatchObject([{ status: 'done' }]);
  });

  it('removes the notification', async () => {
    await testStore.store.dispatch(applyAlertAction('done', ALERT));

    expect(await listDisplayedAlerts()).toEqual([]);
  });

  it('sets an alarm ten minutes after Snooze', async () => {
    await testStore.store.dispatch(applyAlertAction('snooze', ALERT));

    expect(await listPendingTimes()).toEqual(['2027-03-10T03:10:00.000Z']);
  });

  it('snoozes a reminder that the server marked sent while the app was closed', async () => {
    testStore.gateway.applyMutations([buildReminderStatusChange(REMINDER.id, 'sent')]);

    await testStore.store.dispatch(applyAlertAction('snooze', ALERT));

    expect(testStore.gateway.listRecords('reminders')).toMatchObject([
      { status: 'scheduled', fireAt: '2027-03-10T03:10:00.000Z' },
    ]);
  });
});

describe('sign-out', () => {
  it('cancels the alarms of a reconciliation in progress too', async () => {
    void testStore.store.dispatch(reconcileAlerts('all'));

    await clearAlerts(testStore.services);

    expect(await listPendingTimes()).toEqual([]);
  });

  it.each([
    ['this-phone', null],
    ['other-phone', 'other-phone'],
  ])('changes the push token %s to %s', async (pushToken, expected) => {
    testStore.store.dispatch(
      documentsReceived([buildCreateMutation('users', buildProfile({ pushToken }))]),
    );

    await testStore.store.dispatch(clearPushToken());

    expect(selectProfile(testStore.store.getState())?.pushToken).toBe(expected);
  });
});
