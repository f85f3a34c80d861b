import type { Page } from '@playwright/test';
import { json } from 'node:stream/consumers';

import { createTestUser } from '../dev/testing/test-user';

import { getButton, openApp, setPreviewSetting } from './support/app';
import { backgroundAndResumeApp } from './support/app-state';
import { createDiaryUser } from './support/diary';
import { expect, test } from './support/fixtures';

/** Ends on Settings, with every later authentication rejected. */
async function enableAppLock(page: Page): Promise<void> {
  await openApp(page, await createTestUser(), { deviceAuthentication: 'authenticated' });
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await setPreviewSetting(page, 'deviceAuthentication', 'rejected');
}

test('the app lock hides an open sheet until the owner unlocks', async ({ page }) => {
  await enableAppLock(page);
  await getButton(page, 'Export my data').click();

  await backgroundAndResumeApp(page);
  await expect(page.getByRole('button')).toHaveAccessibleName('Unlock');
  await setPreviewSetting(page, 'deviceAuthentication', 'authenticated');
  await getButton(page, 'Unlock').click();

  await expect(page.getByRole('dialog', { name: 'Export my data' })).toBeVisible();
});

test('the export holds records beyond the first page that the app never loaded', async ({
  page,
}) => {
  await openApp(page, await createDiaryUser(Array.from({ length: 230 }, () => ({}))));
  await getButton(page, 'Settings').click();
  await getButton(page, 'Export my data').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'All records, JSON').click(),
  ]);

  expect(await json(await download.createReadStream())).toHaveProperty('diaryEntries.length', 230);
});
