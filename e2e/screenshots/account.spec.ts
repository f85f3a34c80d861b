import { randomUUID } from 'node:crypto';

import { LANGUAGE_NAMES } from '@/constants/language-names';

import { DEMO_NAMES } from '../../dev/seed/seed-accounts';
import { createTestUser } from '../../dev/testing/test-user';
import { openLoginPage, signInWithoutDatabase, submitLoginForm } from '../support/account';
import { getButton, setOffline, setPreviewSetting } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('sign-in and Onboarding', async ({ page, language, t, captureScreen }) => {
  const email = `mina.${randomUUID().slice(0, 6)}@doran.test`;
  await page.goto('/');
  await page.getByRole('radio', { name: LANGUAGE_NAMES[language] }).click();
  await captureScreen('sign-in', { isMain: true });

  await setOffline(page, true);
  await getButton(page, t('account.signIn.action')).click();
  await getButton(page, t('account.signIn.retry')).waitFor();
  await captureScreen('sign-in-unreachable', { isMain: true });
  await setOffline(page, false);
  await page.reload();

  await openLoginPage(page);
  await captureScreen('login', { isMain: true });
  await submitLoginForm(page, email);
  await page.getByRole('alert').waitFor();
  await captureScreen('login-error');
  await page.getByRole('link', { name: /Forgot|잊으셨나요/ }).click();
  await captureScreen('login-reset');
  await page.getByRole('button').click();
  await page.getByRole('textbox').waitFor({ state: 'hidden' });
  await captureScreen('login-reset-sent');
  await page.getByRole('link').click();
  await page.getByRole('link', { name: /Create account|회원가입/ }).click();
  await captureScreen('login-create-account', { isMain: true });
  await submitLoginForm(page, email);

  await getButton(page, t('account.onboarding.continue')).waitFor();
  await captureScreen('onboarding-region', { isMain: true });
  await getButton(page, /^(Seoul|서울)/).click();
  await captureScreen('onboarding-time-zone', { isMain: true });
  await getButton(page, t('common.confirm')).click();
  await getButton(page, t('account.onboarding.continue')).click();
  await getButton(page, t('account.onboarding.continue')).click();
  await captureScreen('onboarding-names-invalid');
  await page.getByRole('textbox').last().fill(DEMO_NAMES[language].userCallName);
  await captureScreen('onboarding-names', { isMain: true });
  await getButton(page, t('account.onboarding.continue')).click();
  await captureScreen('onboarding-permissions', { isMain: true });
  await setPreviewSetting(page, 'notifications', 'denied');
  await getButton(page, t('account.permissions.microphone.action')).click();
  await getButton(page, t('account.permissions.notifications.action')).click();
  await captureScreen('onboarding-permissions-answered');
});

defineScreenshots('sign-in failures', async ({ page, language, t, captureScreen }) => {
  await page.goto('/auth-callback');
  await page.getByRole('radio', { name: LANGUAGE_NAMES[language] }).click();
  await captureScreen('sign-in-refused');

  await signInWithoutDatabase(page, await createTestUser());
  await page.getByText(t('account.profileUnavailable.uncached')).waitFor();
  await captureScreen('sign-in-profile-unavailable');
});
