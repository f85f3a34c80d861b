import { randomUUID } from 'node:crypto';

import type { Language } from '@core/records/fields';

import { DEMO_NAMES } from '../../dev/seed/seed-accounts';
import { createTestUser, type TestUser } from '../../dev/testing/test-user';
import { openSettings } from '../support/account';
import { getButton, openApp, setOffline, setPreviewSetting } from '../support/app';
import { typeMessage } from '../support/chat';
import { defineScreenshots } from '../support/screenshots';

const SUPPORT_BODIES = {
  en: 'Could the week start on Monday in the calendar?',
  ko: '캘린더에서 한 주를 월요일부터 볼 수 있을까요?',
};

function createUser(language: Language): Promise<TestUser> {
  return createTestUser(
    { ...DEMO_NAMES[language], language },
    `mina.${randomUUID().slice(0, 6)}@doran.test`,
  );
}

defineScreenshots('Settings and support', async ({ page, language, t, captureScreen }) => {
  await openApp(page, await createUser(language), { notifications: 'granted' });
  await typeMessage(page, t('chat.examples.event'));
  await page.getByText(t('chat.card.created.event')).waitFor();
  await openSettings(page);
  await captureScreen('settings', { isMain: true });
  await page.getByRole('button', { name: t('settings.userCallName') }).click();
  await captureScreen('settings-names');
  await getButton(page, t('common.back')).click();
  await page.getByRole('button', { name: t('settings.language') }).click();
  await captureScreen('settings-language');
  await page.getByRole('radio', { checked: true }).click();
  await getButton(page, t('settings.deleteAccount.title')).scrollIntoViewIfNeeded();
  await captureScreen('settings-account');

  await getButton(page, t('settings.support.standard.title')).click();
  await captureScreen('support', { isMain: true });
  await page.getByRole('textbox').fill(SUPPORT_BODIES[language]);
  await page.route('**/contactSupport', (route) => route.abort(), { times: 1 });
  await getButton(page, t('settings.support.send')).click();
  await page.getByText(t('settings.support.failed.title')).waitFor();
  await captureScreen('support-failed');
  await getButton(page, t('settings.support.send')).click();
  await page.getByText(t('settings.support.sent.title')).waitFor();
  await captureScreen('support-sent');
  await getButton(page, t('common.confirm')).click();

  await setOffline(page, true);
  await page.getByRole('switch', { name: t('settings.readRepliesAloud') }).click();
  await getButton(page, t('settings.signOut.action')).click();
  await captureScreen('settings-sign-out', { isMain: true });
});

defineScreenshots('Premium and account deletion', async ({ page, language, t, captureScreen }) => {
  await openApp(page, await createUser(language), { purchase: 'unavailable' });
  await openSettings(page);
  await page.getByRole('button', { name: t('settings.plan.upgrade') }).click();
  await captureScreen('premium-unavailable');
  await getButton(page, t('common.back')).click();
  await setPreviewSetting(page, 'purchase', 'purchased');
  await page.getByRole('button', { name: t('settings.plan.upgrade') }).click();
  await captureScreen('premium', { isMain: true });
  for (const outcome of ['pending', 'cancelled', 'failed']) {
    await setPreviewSetting(page, 'purchase', outcome);
    await getButton(page, t('settings.premium.upgrade')).click();
    await captureScreen(`premium-${outcome}`);
  }

  await setPreviewSetting(page, 'purchase', 'purchased');
  await getButton(page, t('settings.premium.upgrade')).click();
  await openSettings(page);
  await page.getByText(t('settings.premium.upgraded')).waitFor({ state: 'hidden' });
  await captureScreen('settings-premium');
  await page.getByRole('button', { name: t('settings.plan.manage') }).click();
  await captureScreen('premium-active', { isMain: true });
  await getButton(page, t('settings.support.priority.title')).click();
  await captureScreen('support-priority');

  await page.goto('/settings/delete-account');
  await getButton(page, t('settings.plan.manage')).waitFor();
  await captureScreen('delete-account', { isMain: true });
  await getButton(page, t('settings.deleteAccount.action')).click();
  await captureScreen('delete-account-confirmation');
  await getButton(page, t('settings.deleteAccount.confirmation.action')).click();
  await page.getByText(t('settings.deleteAccount.deleted')).waitFor();
  await captureScreen('sign-in-account-deleted');
});
