import type { Locator, Page } from '@playwright/test';

import { toLocalDate } from '@core/scheduling/local-time';
import {
  buildDiaryEntry,
  buildEvent,
  buildReminder,
  buildTask,
  TEST_TIME_ZONE,
} from '@core/testing/builders';

import { createTestUser, listRecords, seedRecords, type TestUser } from '../dev/testing/test-user';

import { getButton, openApp, openTab, setOffline } from './support/app';
import { pickDateTime } from './support/calendar';
import { expect, test } from './support/fixtures';

// A Thursday whose reminders are always ahead.
const DATE = '2040-03-15';
const DENTIST = buildEvent({
  start: `${DATE}T05:00:00.000Z`,
  end: `${DATE}T06:00:00.000Z`,
  reminderOffsetMin: 15,
  reminderId: 'event-1-reminder',
});
const DENTIST_REMINDER = buildReminder({
  id: 'event-1-reminder',
  text: 'Dentist',
  fireAt: `${DATE}T04:45:00.000Z`,
  sourceEventId: 'event-1',
});

let user: TestUser;

function getSection(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true }).locator('..');
}

async function openDay(page: Page): Promise<void> {
  await openApp(page, user);
  await page.goto(`/calendar?date=${DATE}`);
}

async function openDentistEditor(page: Page): Promise<void> {
  await openDay(page);
  await getButton(getSection(page, 'Events'), /^Dentist/).click();
}

test.beforeEach(async () => {
  user = await createTestUser();
  await seedRecords(user, 'events', [DENTIST]);
  await seedRecords(user, 'reminders', [DENTIST_REMINDER]);
});

test('acceptance check 9: the Day view shows each kind of record in its section', async ({
  page,
}) => {
  await seedRecords(user, 'diaryEntries', [buildDiaryEntry({ date: DATE })]);
  await seedRecords(user, 'tasks', [buildTask({ dueDate: DATE })]);
  await seedRecords(user, 'reminders', [buildReminder({ fireAt: `${DATE}T03:00:00.000Z` })]);

  await openDay(page);

  await expect(getSection(page, 'Events')).toContainText('Dentist');
  await expect(getSection(page, 'Diary')).toContainText('I walked by the river.');
  await expect(getSection(page, 'Tasks due')).toContainText('Finish the report');
  await expect(getSection(page, 'Reminders')).toContainText('Call Mom');
});

test('swiping the week strip selects the same weekday of the next week', async ({ page }) => {
  await openDay(page);

  await getButton(page, 'Sunday, Mar 18').dragTo(getButton(page, 'Monday, Mar 12'), {
    steps: 10,
    force: true,
  });

  await expect(getButton(page, 'Thursday, Mar 22')).toHaveAttribute('aria-selected', 'true');
});

test('a day chosen in another month opens in the Day view', async ({ page }) => {
  await openDay(page);

  await getButton(page, 'Month').click();
  await getButton(page, 'Next month').click();
  await getButton(page, 'Tuesday, Apr 17').click();

  await expect(getButton(page, 'Tuesday, Apr 17')).toHaveAttribute('aria-selected', 'true');
  await expect(getButton(page, 'Talk about this day')).toBeVisible();
});

test('an overlapping event is saved after a warning that names the conflict', async ({ page }) => {
  await openDay(page);
  await getButton(page, 'Add').click();
  await getButton(page, 'Event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Team meeting');
  await pickDateTime(page, 'Start time', '14:30');

  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog', { name: 'This time is already taken' })).toContainText(
    'Dentist',
  );
  await getButton(page, 'Save anyway').click();

  await expect
    .poll(() => listRecords(user, 'events'))
    .toContainEqual(
      expect.objectContaining({
        title: 'Team meeting',
        start: '2040-03-15T05:30:00.000Z',
        end: '2040-03-15T06:30:00.000Z',
      }),
    );
});

test('moving an event reschedules its reminder', async ({ page }) => {
  await openDentistEditor(page);

  await pickDateTime(page, 'Start time', '16:00');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => listRecords(user, 'reminders'))
    .toMatchObject([{ fireAt: '2040-03-15T06:45:00.000Z', status: 'scheduled' }]);
});

test('deleting an event cancels its reminder', async ({ page }) => {
  await openDentistEditor(page);

  await getButton(page, 'Delete').click();

  await expect.poll(() => listRecords(user, 'reminders')).toMatchObject([{ status: 'cancelled' }]);
});

test('the Day view opens from the cache after a cold start offline', async ({ page }) => {
  await seedRecords(user, 'diaryEntries', [
    buildDiaryEntry({ date: toLocalDate(new Date().toISOString(), TEST_TIME_ZONE) }),
  ]);
  await openApp(page, user);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('by the river'));
  await setOffline(page, true);

  await page.reload();
  await openTab(page, 'Calendar');

  await expect(getSection(page, 'Diary')).toContainText('I walked by the river.');
});

test('a day that is not cached says so until the phone is back online', async ({ page }) => {
  await openApp(page, user);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('assistantName'));
  await setOffline(page, true);

  await page.goto('/calendar?date=2020-01-01');

  await expect(page.getByRole('heading', { name: 'Not available offline' })).toBeVisible();
  await setOffline(page, false);
  await expect(page.getByRole('heading', { name: 'Nothing on this day' })).toBeVisible();
});
