import type { Page } from '@playwright/test';
import { isFriday, parseISO } from 'date-fns';

import type { Task } from '@core/records/task';
import { buildTask } from '@core/testing/builders';

import { createTestUser, listRecords, seedRecords, type TestUser } from '../dev/testing/test-user';

import { getButton, openApp, openTab, setOffline } from './support/app';
import { speakSentence } from './support/chat';
import { expect, test } from './support/fixtures';

async function openTasks(page: Page, tasks: Task[]): Promise<TestUser> {
  const user = await createTestUser();
  await seedRecords(user, 'tasks', tasks);
  await openApp(page, user);
  await openTab(page, 'Tasks');
  return user;
}

test('acceptance check 6: a spoken high-priority task tops the list and moves to Done', async ({
  page,
}) => {
  const user = await createTestUser();
  await seedRecords(user, 'tasks', [
    buildTask({ title: 'Water the plants', dueDate: '2020-01-01' }),
  ]);
  await openApp(page, user);

  await speakSentence(page, 'Add finish the report as high priority, due Friday');
  await expect(getButton(page, /^Undo/)).toBeVisible();
  await openTab(page, 'Tasks');

  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('Finish the report');
  const task = (await listRecords(user, 'tasks')).find(({ priority }) => priority === 'high');
  expect(isFriday(parseISO(task?.dueDate ?? ''))).toBe(true);

  await page.getByRole('checkbox', { name: 'Finish the report' }).click();
  await page.getByRole('radio', { name: 'Done 1' }).click();

  await expect(page.getByRole('checkbox', { name: 'Finish the report' })).toBeChecked();
});

test('acceptance check 12: an offline edit shows at once and syncs after reconnecting', async ({
  page,
}) => {
  const user = await openTasks(page, [buildTask()]);
  await getButton(page, 'Finish the report').click();
  await setOffline(page, true);

  await page.getByRole('textbox', { name: 'Title' }).fill('Send the report');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Send the report')).toBeVisible();
  expect(await listRecords(user, 'tasks')).toMatchObject([{ title: 'Finish the report' }]);

  await page.reload();
  await expect(getButton(page, 'Send the report')).toBeVisible();
  await setOffline(page, false);

  await expect.poll(() => listRecords(user, 'tasks')).toMatchObject([{ title: 'Send the report' }]);
});

test('the editor saves a new task with its priority, due date and notes', async ({ page }) => {
  const user = await openTasks(page, []);
  await getButton(page, 'Add a task').click();

  await page.getByRole('textbox', { name: 'Title' }).fill('Renew passport');
  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Two photos');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Renew passport, Tomorrow')).toBeVisible();
  await expect
    .poll(() => listRecords(user, 'tasks'))
    .toMatchObject([{ priority: 'high', notes: 'Two photos' }]);
});

test('Undo restores a deleted task', async ({ page }) => {
  await openTasks(page, [buildTask()]);
  await getButton(page, 'Finish the report').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Nothing to do')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Finish the report')).toBeVisible();
});
