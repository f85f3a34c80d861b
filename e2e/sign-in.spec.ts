import { randomUUID } from 'node:crypto';

import { buildMessage } from '@core/testing/builders';

import { createTestUser, seedRecords, signInTestUser } from '../dev/testing/test-user';

import {
  openLoginPage,
  openSettings,
  pressAndConfirm,
  signInWithoutDatabase,
  submitLoginForm,
} from './support/account';
import { getButton, openApp, setOffline, setPreviewSetting } from './support/app';
import { getMessageField } from './support/chat';
import { expect, test } from './support/fixtures';

test('a new user creates an account and finishes Onboarding with a permission denied', async ({
  page,
}) => {
  const email = `${randomUUID()}@doran.test`;
  await page.goto('/');
  await setPreviewSetting(page, 'microphone', 'denied');

  await openLoginPage(page);
  await page.getByRole('link', { name: 'Create account' }).click();
  await submitLoginForm(page, email);
  await getButton(page, /^Seoul/).click();
  await page.getByLabel('Search by city or country').fill('france');
  await getButton(page, 'Done').click();
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Haru' }).click();
  await page.getByLabel('What should Haru call you?').fill('Jun');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Allow notifications').click();
  await getButton(page, 'Get started').click();

  await expect(getMessageField(page)).toBeVisible();
  const { repository, userId } = await signInTestUser(email);
  await expect
    .poll(() => repository.getRecord('users', userId))
    .toMatchObject({
      assistantName: 'Haru',
      userCallName: 'Jun',
      language: 'en',
      timeZone: 'Europe/Paris',
    });
});

test('an unreachable login service leaves the user on Sign-in until a retry works', async ({
  page,
}) => {
  await page.goto('/');
  await setOffline(page, true);

  await getButton(page, 'Sign in or create an account').click();
  await expect(page.getByText('Can’t reach Doran.')).toBeVisible();
  await setOffline(page, false);
  await getButton(page, 'Try again').click();

  await expect(page.getByRole('heading', { name: 'Sign in to Doran' })).toBeVisible();
});

test('a refused login code leaves the user on Sign-in with a retry message', async ({ page }) => {
  await page.goto('/');
  await openLoginPage(page);
  const state = new URL(page.url()).searchParams.get('state');

  await page.goto(`/auth-callback?code=unknown&state=${state}`);

  await expect(page.getByText('Sign-in didn’t go through.')).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeEnabled();
});

test('the sign-in and a changed setting survive a relaunch offline', async ({ page }) => {
  await openApp(page, await createTestUser());
  await openSettings(page);
  await setOffline(page, true);
  await page.getByRole('switch', { name: 'Read replies aloud' }).click();

  await page.reload();

  await expect(page.getByRole('switch', { name: 'Read replies aloud' })).toBeChecked();
});

test('Onboarding does not start while the profile cannot be read', async ({ page }) => {
  const user = await createTestUser();
  await page.goto('/');

  await signInWithoutDatabase(page, user);

  await expect(page.getByText(/Connect once to load your account/)).toBeVisible();
});

test('a second user on the same phone sees nothing of the first', async ({ page }) => {
  const firstUser = await createTestUser({ userCallName: 'Mina' });
  const secondUser = await createTestUser({ userCallName: 'Jun' });
  await seedRecords(firstUser, 'messages', [buildMessage({ text: 'A private message' })]);
  await openApp(page, firstUser);
  await expect(page.getByText('A private message')).toBeVisible();

  await openSettings(page);
  await pressAndConfirm(page, 'Sign out');
  await openLoginPage(page);
  await submitLoginForm(page, secondUser.email);

  await expect(page.getByText(/Jun/)).toBeVisible();
  await expect(page.getByText(/A private message|Mina/)).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /A private message|Mina/,
  );
});
