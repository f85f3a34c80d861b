import { TEST_NOW } from '@core/testing/builders';
import { buildMeeting } from '@core/testing/meeting-builders';

import { getMeetingStatus } from './meeting-status';

const PROCESSING = {
  status: 'processing',
  progress: 0.4,
  leaseExpiresAt: '2027-03-10T01:02:00.000Z',
};
const EXPIRED = { ...PROCESSING, leaseExpiresAt: '2027-03-10T00:59:00.000Z' };

it.each([
  [
    'a running upload',
    {},
    { uploadState: { status: 'running', fraction: 0.5 } },
    { stage: 'uploading', fraction: 0.5 },
  ],
  ['a failed upload', {}, { uploadState: { status: 'failed' } }, { stage: 'upload-failed' }],
  [
    'an upload while offline',
    {},
    { uploadState: { status: 'failed' }, isOnline: false },
    { stage: 'waiting' },
  ],
  ["another device's upload", {}, {}, { stage: 'waiting' }],
  ['an active run', PROCESSING, {}, { stage: 'processing', fraction: 0.4 }],
  ['an expired lease', EXPIRED, {}, { stage: 'failed', error: 'interrupted' }],
  [
    'an expired lease while offline',
    EXPIRED,
    { isOnline: false },
    { stage: 'processing', fraction: 0.4 },
  ],
  [
    'a failed run',
    { status: 'failed', error: 'summary' },
    {},
    { stage: 'failed', error: 'summary' },
  ],
  ['a silent recording', { status: 'ready', error: 'no-speech' }, {}, { stage: 'no-speech' }],
])('derives the status of %s', (_description, meetingFields, context, expectedStatus) => {
  const status = getMeetingStatus(buildMeeting(meetingFields), {
    uploadState: null,
    isOnline: true,
    now: TEST_NOW,
    ...context,
  });

  expect(status).toEqual(expectedStatus);
});
