import { buildMeeting } from '@core/testing/meeting-builders';

import { getMeetingStatus } from './meeting-status';

it.each([
  ['a running upload', { status: 'running', fraction: 0.5 }, true, 'uploading'],
  ['a failed upload', { status: 'failed' }, true, 'upload-failed'],
  ['an upload while offline', { status: 'failed' }, false, 'waiting'],
  ["another device's upload", null, true, 'waiting'],
])('derives the stage of %s', (_description, uploadState, isOnline, expectedStage) => {
  const meeting = buildMeeting({ status: 'uploading' });

  expect(getMeetingStatus(meeting, { uploadState, isOnline }).stage).toBe(expectedStage);
});

it.each([
  [
    { status: 'processing', progress: 0.4 },
    { stage: 'processing', fraction: 0.4 },
  ],
  [
    { status: 'failed', error: 'summary' },
    { stage: 'failed', error: 'summary' },
  ],
  [{ status: 'ready', error: 'no-speech' }, { stage: 'no-speech' }],
])('shows the stored %j as %j', (fields, expectedStatus) => {
  const status = getMeetingStatus(buildMeeting(fields), { uploadState: null, isOnline: true });

  expect(status).toEqual(expectedStatus);
});
