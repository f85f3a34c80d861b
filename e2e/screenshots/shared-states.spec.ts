import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '@core/limits';
import { addInstantMinutes, toLocalDate } from '@core/scheduling/local-time';
import { buildEvent, buildReminder, buildTask, TEST_TIME_ZONE } from '@core/testing/builders';

import { DEMO_NAMES } from '../../dev/seed/seed-accounts';
import { createTestUser, seedRecords, seedUsage } from '../../dev/testing/test-user';
import { blockDatabase, openSettings } from '../support/account';
import { getButton, openApp, openTab, setOffline } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

const LONG_TEXTS = {
  en: 'Quarterly planning with everyone ',
  ko: '모든 팀이 함께하는 분기 계획 회의 ',
};

const getToday = () => toLocalDate(new Date().toISOString(), TEST_TIME_ZONE);

defineScreenshots(
  'loading, failed and deleted records',
  async ({ page, language, t, captureScreen }) => {
    await openApp(page, await createTestUser({ language, ...DEMO_NAMES[language] }));
    await page.goto('/task-editor?id=deleted-task');
    await page.getByText(t('sync.deleted.title')).waitFor();
    await captureScreen('record-deleted');

    await blockDatabase(page);
    await page.goto('/diary');
    for (const tab of ['diary', 'records']) {
      await openTab(page, t(`common.tabs.${tab}`));
      await captureScreen(`${tab}-loading`);
    }
    await page.getByRole('heading', { name: t('sync.error.title') }).waitFor();
    await captureScreen('records-error');
    await openTab(page, t('common.tabs.diary'));
    await captureScreen('diary-error');
  },
);

defineScreenshots('the error boundary', async ({ page, language, t, captureScreen }) => {
  await openApp(page, await createTestUser({ language }));
  // This crash is deliberate, so its console error must not fail the test.
  await page.removeAllListeners('console');
  await page.evaluate(() => delete Intl.DateTimeFormat.prototype.formatToParts);
  await openTab(page, t('common.tabs.calendar'));
  await page.getByText(t('common.crash.title')).waitFor();
  await captureScreen('error-boundary');
});

defineScreenshots('account failures', async ({ page, language, t, captureScreen }) => {
  const user = await createTestUser({ language, ...DEMO_NAMES[language] });
  await seedUsage(user, getToday(), { supportRequestCount: 10 });
  await openApp(page, user);

  await page.goto('/settings/support');
  await page.getByRole('textbox').fill(LONG_TEXTS[language]);
  await getButton(page, t('settings.support.send')).click();
  await page.getByText(t('settings.support.limitReached.title')).waitFor();
  await captureScreen('support-limit');

  await page.goto('/settings/delete-account');
  await page.route('**/deleteAccount', (route) => route.abort());
  await getButton(page, t('settings.deleteAccount.action')).click();
  await getButton(page, t('settings.deleteAccount.confirmation.action')).click();
  await page.getByText(t('settings.deleteAccount.failed.title')).waitFor();
  await captureScreen('delete-account-failed');

  await page.goto('/premium');
  await getButton(page, t('settings.premium.restore')).click();
  await captureScreen('premium-nothing-to-restore');
  await setOffline(page, true);
  await captureScreen('premium-offline');
});

defineScreenshots('the longest titles and names', async ({ page, language, t, captureScreen }) => {
  const title = ''.padEnd(MAX_TITLE_LENGTH, LONG_TEXTS[language]);
  const name = title.slice(0, MAX_NAME_LENGTH);
  const user = await createTestUser({ language, assistantName: name, userCallName: name });
  const start = addInstantMinutes(new Date().toISOString(), 20);
  await seedRecords(user, 'events', [
    buildEvent({ title, location: title, start, end: addInstantMinutes(start, 60) }),
  ]);
  await seedRecords(user, 'reminders', [buildReminder({ text: title, fireAt: start })]);
  await seedRecords(user, 'tasks', [buildTask({ title, dueDate: getToday(), priority: 'high' })]);

  await openApp(page, user, { notifications: 'granted' });
  for (const tab of ['calendar', 'tasks', 'chat']) {
    await openTab(page, t(`common.tabs.${tab}`));
    await captureScreen(`long-text-${tab}`, { isMain: true });
  }
  await openSettings(page);
  await captureScreen('long-text-settings', { isMain: true });
});
