import type { Route } from '@playwright/test';

import { addInstantMinutes } from '@core/scheduling/local-time';
import { buildMeeting } from '@core/testing/meeting-builders';

import { SAMPLE_MEETING } from '../../dev/fakes/sample-meeting';
import { createDemoUser } from '../../dev/seed/seed-accounts';
import { createTestUser, seedRecords } from '../../dev/testing/test-user';
import { getButton, openApp, openTab, setOffline, setPreviewSetting } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

const TITLES = { en: 'Weekly sync', ko: '주간 회의' };

defineScreenshots('meeting recorder', async ({ page, language, t, captureScreen }) => {
  await openApp(page, await createTestUser({ language }), { microphone: 'denied' });
  await openTab(page, t('common.tabs.records'));
  await page.getByText(t('meetings.empty.title')).waitFor();
  await captureScreen('meetings-empty', { isMain: true });

  await getButton(page, t('meetings.record.title')).click();
  await captureScreen('recorder-idle');
  await getButton(page, t('meetings.recorder.start')).click();
  await captureScreen('recorder-microphone-denied', { isMain: true });

  await setPreviewSetting(page, 'microphone', 'granted');
  await setPreviewSetting(page, 'recorder', 'storage-full');
  await getButton(page, t('meetings.recorder.start')).click();
  await captureScreen('recorder-storage-full');

  await setPreviewSetting(page, 'recorder', '');
  await setPreviewSetting(page, 'recorderSkipSec', '1435');
  await getButton(page, t('meetings.recorder.start')).click();
  await page.getByRole('timer').getByText(/^24:/).waitFor();
  await captureScreen('recorder-recording', { isMain: true });

  await page.getByRole('textbox').fill(TITLES[language]);
  await getButton(page, t('common.minimize')).click();
  await captureScreen('recorder-bar', { isMain: true });

  await getButton(page, t('meetings.record.returnLabel')).click();
  await setPreviewSetting(page, 'recorder', 'interrupted');
  await getButton(page, t('meetings.recorder.resume')).waitFor();
  await captureScreen('recorder-interrupted', { isMain: true });

  await setPreviewSetting(page, 'recorder', 'foreground-only');
  await getButton(page, t('meetings.recorder.resume')).click();
  await captureScreen('recorder-foreground-only');

  await setOffline(page, true);
  await getButton(page, t('meetings.recorder.stop')).click();
  await page.getByText(t('meetings.stages.waiting.title')).waitFor();
  await captureScreen('meeting-waiting');

  // A context route outlasts `setOffline`, which removes the page's routes.
  const uploadRoute = new Promise<Route>(
    (resolve) => void page.context().route(/serveMedia/, resolve),
  );
  await setOffline(page, false);
  const pendingUpload = await uploadRoute;
  await captureScreen('meeting-uploading');

  await page.route(/createUploadUrl/, (route) => route.abort());
  await pendingUpload.abort();
  await page.getByText(t('meetings.stages.upload-failed.title')).waitFor();
  await captureScreen('meeting-upload-failed');
});

defineScreenshots('meeting notes', async ({ page, language, t, captureScreen }) => {
  const user = await createDemoUser(language);
  const now = new Date().toISOString();
  const meeting = buildMeeting({ title: TITLES[language], startedAt: now, durationSec: 1_447 });
  await seedRecords(user, 'meetings', [
    { ...meeting, status: 'processing', progress: 0.6, leaseExpiresAt: addInstantMinutes(now, 10) },
  ]);
  await openApp(page, user);
  await openTab(page, t('common.tabs.records'));
  const readyCard = getButton(page, new RegExp(SAMPLE_MEETING[language].notes.title));
  await readyCard.waitFor();
  await captureScreen('meetings-list', { isMain: true });

  await readyCard.click();
  await openTab(page, t('meetings.tabs.todos.label'));
  await getButton(page, t('meetings.todo.add')).first().click();
  for (const tab of ['summary', 'keyPoints', 'decisions', 'todos', 'transcript'] as const) {
    await openTab(page, t(`meetings.tabs.${tab}.label`));
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await captureScreen(`meeting-${tab}`, { isMain: true });
  }
  await getButton(page, t('meetings.more')).click();
  await getButton(page, t('meetings.rename.label')).click();
  await captureScreen('meeting-rename');
  await getButton(page, t('common.dismiss')).click();

  await getButton(page, t('common.back')).click();
  await getButton(page, new RegExp(TITLES[language])).click();
  await captureScreen('meeting-processing', { isMain: true });

  const longTitle = SAMPLE_MEETING[language].notes.summary;
  for (const [name, fields, expectedText] of [
    [
      'failed',
      { status: 'failed', error: 'transcription', title: longTitle },
      t('meetings.stages.failed.title'),
    ],
    ['no-speech', { status: 'ready', error: 'no-speech' }, t('meetings.stages.no-speech.title')],
    ['empty-tab', { status: 'ready' }, t('meetings.tabs.summary.emptyTitle')],
  ] as const) {
    await seedRecords(user, 'meetings', [{ ...meeting, ...fields }]);
    await page.getByText(expectedText).waitFor();
    await captureScreen(`meeting-${name}`, { isMain: true });
  }
});
