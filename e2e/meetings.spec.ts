import type { Page } from '@playwright/test';
import { existsSync, readFileSync } from 'node:fs';

import { getMediaPath } from '../dev/fakes/disk-media-store';
import { SAMPLE_MEETING } from '../dev/fakes/sample-meeting';
import { seedReadyMeeting, seedUploadedMeeting } from '../dev/seed/meetings';
import { createTestUser, listRecords, type TestUser } from '../dev/testing/test-user';

import { getButton, openApp, openTab, setOffline, setPreviewSetting } from './support/app';
import { expect, test } from './support/fixtures';

const PROCESSING_TIMEOUT_MS = 60_000;

let user: TestUser;

async function advanceRecording(
  page: Page,
  durationSec: number,
  expectedTimer: RegExp,
): Promise<void> {
  await getButton(page, 'Pause').waitFor();
  await setPreviewSetting(page, 'recorderSkipSec', String(durationSec));
  await expect(page.getByRole('timer')).toHaveText(expectedTimer);
}

async function recordTwoMinutes(page: Page): Promise<void> {
  await getButton(page, 'Record a meeting').click();
  await getButton(page, 'Start recording').click();
  await advanceRecording(page, 120, /^2:/);
}

async function setPageVisibility(page: Page, visibility: 'visible' | 'hidden'): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}

async function expectReadyMeeting(page: Page, expectedMinutes: number): Promise<void> {
  await page.getByRole('tab', { name: 'Summary' }).waitFor({ timeout: PROCESSING_TIMEOUT_MS });
  const [meeting] = await listRecords(user, 'meetings');
  expect(Math.floor(meeting.durationSec / 60)).toBe(expectedMinutes);
}

test.beforeEach(async ({ page }) => {
  user = await createTestUser();
  await openApp(page, user);
  await openTab(page, 'Records');
});

test('acceptance check 10: a meeting recorded partly in the background fills all five tabs', async ({
  page,
}) => {
  await recordTwoMinutes(page);

  await setPageVisibility(page, 'hidden');
  await setPreviewSetting(page, 'recorderSkipSec', '60');
  await setPageVisibility(page, 'visible');
  await expect(page.getByRole('timer')).toHaveText(/^3:/);
  await getButton(page, 'Stop').click();

  await expectReadyMeeting(page, 3);
  for (const [tab, text] of [
    ['Summary', 'Sample: The launch moves back a week'],
    ['Key points', 'Eight out of ten beta testers'],
    ['Decisions', 'Move the launch back by one week.'],
    ['To-dos', 'Send the launch checklist by Friday'],
    ['Transcript', 'This is a sample transcript'],
  ]) {
    await openTab(page, tab);
    await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  }
});

test('dictation says why it is unavailable while recording', async ({ page }) => {
  await recordTwoMinutes(page);
  await getButton(page, 'Minimize').click();

  await getButton(page, 'Start talking').click();

  await expect(page.getByText('The microphone is recording your meeting.')).toBeVisible();
});

test('a meeting recorded offline uploads after a relaunch', async ({ page }) => {
  await setOffline(page, true);
  await recordTwoMinutes(page);
  await getButton(page, 'Stop').click();
  await expect(page.getByText('Waiting to upload')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await setOffline(page, false);

  await expectReadyMeeting(page, 2);
});

test('a killed recording is recovered and resumes from the recording bar', async ({ page }) => {
  await recordTwoMinutes(page);

  await page.goto('/');
  await getButton(page, 'Paused. Return to the recording').click();
  await getButton(page, 'Resume').click();
  await advanceRecording(page, 60, /^3:/);
  await getButton(page, 'Stop').click();

  await expectReadyMeeting(page, 3);
});

test('a failed upload is retried until the meeting is ready', async ({ page }) => {
  await page.route(/serveMedia/, (route) => route.abort());
  await recordTwoMinutes(page);
  await getButton(page, 'Stop').click();
  await expect(page.getByText('Couldn’t upload the audio')).toBeVisible();

  await page.unroute(/serveMedia/);

  await expectReadyMeeting(page, 2);
});

test('Retry takes a failed meeting to ready', async ({ page }) => {
  await seedUploadedMeeting(user, { status: 'failed', error: 'transcription' });
  await getButton(page, /Failed$/).click();

  await getButton(page, 'Retry').click();

  await expectReadyMeeting(page, 1);
});

test('a to-do becomes one task with its due date', async ({ page }) => {
  await seedReadyMeeting(user, SAMPLE_MEETING.en, { todos: ['Send the checklist by Friday'] });
  await getButton(page, /^Launch planning/).click();
  await openTab(page, 'To-dos');

  await getButton(page, 'Add as task').dblclick();

  await expect(getButton(page, 'Added to tasks')).toBeDisabled();
  await expect
    .poll(() => listRecords(user, 'tasks'))
    .toMatchObject([{ title: 'Send the checklist by Friday', dueDate: '2027-03-12' }]);
});

test('a renamed meeting is shared under its new title', async ({ page }) => {
  await seedReadyMeeting(user, SAMPLE_MEETING.en);
  await getButton(page, /^Launch planning/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Go or no go');
  await getButton(page, 'Save').click();
  await expect.poll(() => listRecords(user, 'meetings')).toMatchObject([{ title: 'Go or no go' }]);

  await getButton(page, 'Share').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share notes and transcript').click(),
  ]);

  expect(readFileSync(await download.path(), 'utf8')).toMatch(
    /^Go or no go\n.*\[0:09\] The beta went well/s,
  );
});

test('deleting a meeting deletes its audio', async ({ page }) => {
  const { audioKeys } = await seedUploadedMeeting(user, { title: 'Old call', status: 'ready' });
  await getButton(page, /^Old call/).click();

  await getButton(page, 'More options').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog', { name: 'Delete this meeting?' }), 'Delete').click();

  await expect(page.getByText('No meetings yet')).toBeVisible();
  await expect.poll(() => existsSync(getMediaPath(audioKeys[0]))).toBe(false);
});
