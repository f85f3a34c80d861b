import type { Reminder } from '../records/reminder';
import { addInstantMinutes } from '../scheduling/local-time';
import { buildProfile, buildReminder, TEST_NOW } from '../testing/builders';

import { type Alert, buildAlert } from './alert';
import { planAlerts } from './plan-alerts';

const EMPTY_STATE = { activeReminders: [], pendingAlerts: [], displayedAlerts: [], now: TEST_NOW };

function buildReminderIn(offsetMin: number): Reminder {
  return buildReminder({ id: `in-${offsetMin}`, fireAt: addInstantMinutes(TEST_NOW, offsetMin) });
}

function toAlert(reminder: Reminder): Alert {
  return buildAlert(reminder, null, buildProfile());
}

const FIFTY_REMINDERS = Array.from({ length: 50 }, (_, index) => buildReminderIn(index + 1));

it('schedules the nearest 48 reminders', () => {
  const plan = planAlerts({ ...EMPTY_STATE, activeReminders: FIFTY_REMINDERS });

  expect(plan.upcomingReminders.at(-1)?.id).toBe('in-48');
});

it('cancels an alarm that nearer reminders have displaced', () => {
  const pendingAlerts = [toAlert(buildReminderIn(49))];

  const plan = planAlerts({ ...EMPTY_STATE, activeReminders: FIFTY_REMINDERS, pendingAlerts });

  expect(plan.obsoleteAlerts).toMatchObject([{ reminderId: 'in-49' }]);
});

it('counts a late alarm towards the limit', () => {
  const lateReminder = buildReminderIn(-1);

  const plan = planAlerts({
    ...EMPTY_STATE,
    activeReminders: [lateReminder, ...FIFTY_REMINDERS],
    pendingAlerts: [toAlert(lateReminder)],
  });

  expect(plan.upcomingReminders).toHaveLength(47);
});

it('removes the notification of a reminder that is no longer active', () => {
  const plan = planAlerts({ ...EMPTY_STATE, displayedAlerts: [toAlert(buildReminderIn(-5))] });

  expect(plan.obsoleteAlerts).toHaveLength(1);
});

it('keeps a notification that is older than the queried window', () => {
  const plan = planAlerts({ ...EMPTY_STATE, displayedAlerts: [toAlert(buildReminderIn(-5_000))] });

  expect(plan.obsoleteAlerts).toEqual([]);
});
