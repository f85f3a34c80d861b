import type { Page } from '@playwright/test';

import { addInstantMinutes } from '@core/scheduling/local-time';
import { buildReminder } from '@core/testing/builders';

import { emulatorDependencies } from '../dev/admin-app';
import { createFakePushSender } from '../dev/fakes/fake-push-sender';
import { createTestUser, listRecords, seedRecords, type TestUser } from '../dev/testing/test-user';
import { sendDueReminders } from '../functions/src/reminders/send-due-reminders';

import { getButton, openApp, openTab } from './support/app';
import { speakSentence } from './support/chat';
import { expect, test } from './support/fixtures';
import { swipeRow } from './support/reminders';

/** Opens the list with one reminder, "Call Mom", which is due in an hour. */
async function openReminders(
  page: Page,
  notifications = 'granted',
): Promise<{ user: TestUser; fireAt: string }> {
  const user = await createTestUser();
  const fireAt = addInstantMinutes(new Date().toISOString(), 60);
  await seedRecords(user, 'reminders', [buildReminder({ fireAt })]);
  await openApp(page, user, { notifications });
  await openTab(page, 'Tasks');
  await openTab(page, 'Reminders');
  await getButton(page, /^Call Mom/).waitFor();
  return { user, fireAt };
}

test('acceptance check 3: a spoken reminder arrives as a push and becomes sent', async ({
  page,
}) => {
  const user = await createTestUser();
  await openApp(page, user, { notifications: 'granted' });
  await speakSentence(page, 'Remind me to take medicine in 2 minutes');
  await expect(getButton(page, /^Undo/)).toBeVisible();

  const { firestore, getNow } = emulatorDependencies;
  await sendDueReminders({
    firestore,
    pushService: createFakePushSender(firestore),
    getNow: () => addInstantMinutes(getNow(), 3),
  });

  await expect(page.getByRole('alertdialog', { name: 'Take medicine' })).toBeVisible();
  expect(await listRecords(user, 'reminders')).toMatchObject([{ status: 'sent' }]);
});

test("pressing an alarm's notification opens its reminder", async ({ page }) => {
  const { fireAt } = await openReminders(page);
  await page.clock.setSystemTime(fireAt);

  await page.getByRole('alertdialog').getByText('Call Mom').click();

  await expect(page.getByRole('textbox', { name: 'Remind me to' })).toHaveValue('Call Mom');
});

test('swiping right marks a reminder done', async ({ page }) => {
  const { user } = await openReminders(page);

  await swipeRow(getButton(page, /^Call Mom/), 'right');

  await expect(page.getByRole('radio', { name: 'Done 1' })).toBeVisible();
  await expect.poll(() => listRecords(user, 'reminders')).toMatchObject([{ status: 'done' }]);
});

test('swiping left deletes a reminder', async ({ page }) => {
  const { user } = await openReminders(page);

  await swipeRow(getButton(page, /^Call Mom/), 'left');

  await expect(page.getByText('No reminders coming up')).toBeVisible();
  await expect.poll(() => listRecords(user, 'reminders')).toEqual([]);
});

test('with notifications denied, a reminder still saves under a warning', async ({ page }) => {
  await openReminders(page, 'denied');
  await getButton(page, 'New reminder').click();

  await page.getByRole('textbox', { name: 'Remind me to' }).fill('Stretch');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Stretch, 9:00 AM')).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'Notifications are off' })).toBeVisible();
});
