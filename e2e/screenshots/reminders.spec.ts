import { addDays } from 'date-fns';

import { buildScheduledRemindersQuery } from '@core/queries/reminders';

import { createDemoUser } from '../../dev/seed/seed-accounts';
import { createTestUser } from '../../dev/testing/test-user';
import { getButton, openApp, openTab } from '../support/app';
import { dragRow } from '../support/reminders';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('reminders', async ({ page, language, t, captureScreen }) => {
  const user = await createDemoUser(language);
  await openApp(page, user, { notifications: 'granted' });
  await openTab(page, t('common.tabs.tasks'));
  await openTab(page, t('reminders.title'));
  const eventRow = getButton(page, new RegExp(t('reminders.forEvent'))).first();
  await eventRow.waitFor();
  await captureScreen('reminders-upcoming', { isMain: true });

  await eventRow.click();
  await page.getByText(t('reminders.editor.eventHint')).waitFor();
  await captureScreen('reminders-editor', { isMain: true });

  await getButton(page, t('common.close')).click();
  await dragRow(eventRow, 130);
  await captureScreen('reminders-swipe');

  await page.mouse.up();
  await page.getByRole('radio', { name: t('reminders.filters.done') }).click();
  await page.getByText(t('reminders.statuses.alerted')).first().waitFor();
  await captureScreen('reminders-done');

  const [nextReminder] = await user.repository.queryRecords(buildScheduledRemindersQuery());
  await page.clock.setSystemTime(nextReminder?.fireAt ?? Date.now());
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('reminders-alert');
});

defineScreenshots('reminder states', async ({ page, language, t, captureScreen }) => {
  await openApp(page, await createTestUser({ language }), { exactAlarms: 'denied' });
  await openTab(page, t('common.tabs.tasks'));
  await openTab(page, t('reminders.title'));
  await getButton(page, t('reminders.add')).waitFor();
  await captureScreen('reminders-empty', { isMain: true });

  await getButton(page, t('reminders.banner.turnOn')).click();
  await getButton(page, t('reminders.add')).click();
  await page.clock.setSystemTime(addDays(new Date(), 1));
  await getButton(page, t('common.save')).click();
  await page.getByText(t('common.validation.timePassed')).waitFor();
  await captureScreen('reminders-editor-invalid');
});
