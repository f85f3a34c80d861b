import { addLocalDays, toLocalDate } from '@core/scheduling/local-time';

import { createDemoUser } from '../../dev/seed/seed-accounts';
import { getButton, openApp, openTab, setOffline } from '../support/app';
import { pickDateTime } from '../support/calendar';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('calendar', async ({ page, language, t, captureScreen }) => {
  const user = await createDemoUser(language);
  const { timeZone } = await user.repository.getProfile();
  const today = toLocalDate(new Date().toISOString(), timeZone);
  const eventsHeading = page.getByRole('heading', {
    name: t('calendar.sections.event'),
    exact: true,
  });

  await openApp(page, user);
  await openTab(page, t('common.tabs.calendar'));
  await eventsHeading.waitFor();
  await captureScreen('calendar-day', { isMain: true });

  await getButton(page, t('common.add')).click();
  await captureScreen('calendar-add-menu');
  await getButton(page, t('calendar.addMenu.event')).click();
  await pickDateTime(page, t('calendar.editor.startDate'), today, t('common.confirm'));
  await pickDateTime(page, t('calendar.editor.startTime'), '11:30', t('common.confirm'));
  await captureScreen('calendar-new-event', { isMain: true });
  await pickDateTime(page, t('calendar.editor.endTime'), '10:00', t('common.confirm'));
  await getButton(page, t('common.save')).click();
  await captureScreen('calendar-invalid-event');

  await page
    .getByRole('textbox', { name: t('calendar.editor.title') })
    .fill({ en: 'Team meeting', ko: '팀 회의' }[language]);
  await pickDateTime(page, t('calendar.editor.endTime'), '12:30', t('common.confirm'));
  await getButton(page, t('common.save')).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen('calendar-overlap', { isMain: true });

  await page.route(/documents:commit/, (route) =>
    route.fulfill({
      status: 403,
      json: { error: { status: 'PERMISSION_DENIED', message: 'Denied' } },
    }),
  );
  await getButton(page, t('calendar.overlap.saveAnyway')).click();
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('calendar-refused-change', { isMain: true });
  await getButton(page, t('common.discard')).click();
  await captureScreen('calendar-discard-change');
  await getButton(page.getByRole('dialog'), t('common.discard')).click();

  await page.goto(`/calendar?date=${addLocalDays(today, 10)}`);
  await eventsHeading.waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureScreen('calendar-multi-day', { isMain: true });
  await eventsHeading.locator('..').getByRole('button').first().click();
  await captureScreen('calendar-all-day-event');
  await getButton(page, t('common.close')).click();
  await eventsHeading.locator('..').getByRole('button').last().click();
  await captureScreen('calendar-timed-event', { isMain: true });
  await getButton(page, t('common.close')).click();

  await getButton(page, t('calendar.goToToday')).click();
  await getButton(page, t('calendar.openMonth')).click();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureScreen('calendar-month', { isMain: true });

  await page.goto(`/calendar?date=${addLocalDays(today, 250)}`);
  await getButton(page, t('calendar.empty.action')).waitFor();
  await setOffline(page, true);
  await captureScreen('calendar-empty-offline', { isMain: true });
  await page.goto('/calendar?date=2020-09-15');
  await page.getByText(t('sync.uncached.title')).waitFor();
  await captureScreen('calendar-uncached-day', { isMain: true });
  await getButton(page, t('calendar.openMonth')).click();
  await captureScreen('calendar-uncached-month', { isMain: true });
});
