import { buildTask } from '@core/testing/builders';

import { createDemoUser } from '../../dev/seed/seed-accounts';
import { createTestUser, seedRecords } from '../../dev/testing/test-user';
import { getButton, openApp, openTab, setOffline } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

const LONG_TITLE_PARTS = {
  en: 'Compare the three quotes again ',
  ko: '견적서 세 개 다시 비교하기 ',
};

defineScreenshots('tasks', async ({ page, language, t, captureScreen }) => {
  await openApp(page, await createDemoUser(language));
  await openTab(page, t('common.tabs.tasks'));
  const overdueRow = getButton(page, new RegExp(t('tasks.overdue')));
  await overdueRow.waitFor();
  await captureScreen('tasks-open', { isMain: true });

  await overdueRow.click();
  await getButton(page, t('common.save')).waitFor();
  await captureScreen('tasks-editor', { isMain: true });

  await getButton(page, t('common.close')).click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('radio', { name: t('tasks.filters.done') }).click();
  await page.getByRole('checkbox', { checked: true }).first().waitFor();
  await captureScreen('tasks-done');
});

defineScreenshots('task states', async ({ page, language, t, captureScreen }) => {
  const user = await createTestUser({ language });
  await openApp(page, user);
  await openTab(page, t('common.tabs.tasks'));
  await getButton(page, t('tasks.add')).waitFor();
  await captureScreen('tasks-empty', { isMain: true });

  await seedRecords(user, 'tasks', [
    buildTask({ title: ''.padEnd(200, LONG_TITLE_PARTS[language]).trim(), dueDate: '2020-12-28' }),
  ]);
  await page.getByRole('checkbox').waitFor();
  await setOffline(page, true);
  await page.getByText(t('sync.offlineTitle')).last().waitFor();
  await captureScreen('tasks-offline');

  await getButton(page, t('tasks.editor.newTitle')).click();
  await getButton(page, t('common.save')).click();
  await page.getByText(t('common.validation.required')).waitFor();
  await captureScreen('tasks-editor-invalid');
});
