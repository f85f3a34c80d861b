import { DEMO_NAMES } from '../../dev/seed/seed-accounts';
import { createTestUser } from '../../dev/testing/test-user';
import { getButton, openApp, setOffline, setPreviewSetting } from '../support/app';
import { backgroundAndResumeApp } from '../support/app-state';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('app lock and export', async ({ page, language, t, captureScreen }) => {
  await openApp(page, await createTestUser({ ...DEMO_NAMES[language], language }), {
    deviceAuthentication: 'unavailable',
  });
  await getButton(page, t('settings.title')).click();
  const lockLabel = t('privacy.appLock.label');
  await page.getByRole('switch', { name: lockLabel }).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen('app-lock-unavailable');
  await getButton(page, t('common.cancel')).click();

  await getButton(page, t('privacy.export.label')).click();
  await captureScreen('export-formats', { isMain: true });
  await setOffline(page, true);
  await getButton(page, /JSON$/).click();
  await page.getByText(t('privacy.export.offline')).waitFor();
  await captureScreen('export-offline');

  await setPreviewSetting(page, 'deviceAuthentication', 'authenticated');
  await page.getByRole('switch', { name: lockLabel }).click();
  await page.getByRole('switch', { name: lockLabel, checked: true }).waitFor();
  await setPreviewSetting(page, 'deviceAuthentication', 'rejected');
  await backgroundAndResumeApp(page);
  await captureScreen('app-lock-locked', { isMain: true });
});
