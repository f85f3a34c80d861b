import { buildTask } from '@core/testing/builders';

import { createTestUser, listRecords, seedRecords } from '../dev/testing/test-user';

import { openSettings, pressAndConfirm } from './support/account';
import { getButton, openApp } from './support/app';
import { getMessageField, getSendButton, seedMessageCount, typeMessage } from './support/chat';
import { expect, test } from './support/fixtures';

test('acceptance check 11: the UI and the next reply follow a new language and assistant name', async ({
  page,
}) => {
  await openApp(page, await createTestUser());
  await typeMessage(page, 'Add buy oat milk to my tasks');
  await expect(page.getByText('Task added')).toBeVisible();

  await openSettings(page);
  await getButton(page, 'Language, English').click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await getButton(page, '이름, Bomi').click();
  await page.getByRole('textbox', { name: '비서 이름' }).fill('하루');
  await getButton(page, '저장').click();
  await expect(getButton(page, '이름, 하루')).toBeVisible();
  await getButton(page, '뒤로').click();
  await typeMessage(page, '내일 오후 2시에 치과');

  await expect(page.getByRole('tab', { name: '캘린더' })).toBeVisible();
  await expect(page.getByText(/이제 제 이름은 하루예요/)).toBeVisible();
});

test('a message blocked by the daily limit can be sent after an upgrade', async ({ page }) => {
  const user = await createTestUser();
  await seedMessageCount(user, 30);
  await openApp(page, user);

  await typeMessage(page, 'Add buy oat milk to my tasks');
  await getButton(page.getByRole('dialog'), 'Upgrade to Premium').click();
  await getButton(page, 'Upgrade to Premium').click();
  await expect(getMessageField(page)).toHaveValue('Add buy oat milk to my tasks');
  await getSendButton(page).click();

  await expect(page.getByText('Task added')).toBeVisible();
});

test('a premium user’s support request is sent with priority', async ({ page }) => {
  const user = await createTestUser({ plan: 'premium' });
  await openApp(page, user);

  await openSettings(page);
  await getButton(page, 'Priority support').click();
  await page.getByRole('textbox', { name: 'How can we help?' }).fill('My reminder was late.');
  await getButton(page, 'Send').click();

  await expect(page.getByText('Sent with priority')).toBeVisible();
  expect(await listRecords(user, 'supportRequests')).toMatchObject([
    { body: 'My reminder was late.', priority: true },
  ]);
});

test('deleting the account leaves nothing on the server or the phone', async ({ page }) => {
  const user = await createTestUser();
  await seedRecords(user, 'tasks', [buildTask()]);
  await openApp(page, user);

  await openSettings(page);
  await getButton(page, 'Delete account').click();
  await pressAndConfirm(page, 'Delete my account', 'Delete for good');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect(await listRecords(user, 'tasks')).toEqual([]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(user.userId);
});
