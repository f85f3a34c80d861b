import { TEST_NOW } from '@core/testing/builders';

import { seedUploadedMeeting } from '../../../dev/seed/meetings';
import type { LoopbackServer } from '../../../dev/testing/loopback-server';
import {
  buildMeetingDependencies,
  startMediaServer,
} from '../../../dev/testing/meeting-dependencies';
import { createTestUser, listRecords, type TestUser } from '../../../dev/testing/test-user';

import type { MeetingDependencies } from './meeting-dependencies';
import { MeetingRun } from './meeting-run';
import { processMeeting } from './process-meeting';

jest.mock('firebase-functions/logger');

let mediaServer: LoopbackServer;
let dependencies: MeetingDependencies;
let user: TestUser;

function runProcessing(now = TEST_NOW): Promise<unknown> {
  return processMeeting({ ...dependencies, getNow: () => now }, user.userId, {
    meetingId: 'meeting-1',
  });
}

function runDuringTranscription(operation: () => Promise<unknown>): void {
  jest.spyOn(dependencies.transcriber, 'transcribeAudio').mockImplementationOnce(async () => {
    await operation();
    return { ok: true, lines: [{ startSec: 2, text: 'Hello.' }] };
  });
}

beforeAll(async () => {
  mediaServer = await startMediaServer();
});

beforeEach(async () => {
  user = await createTestUser();
  dependencies = buildMeetingDependencies(mediaServer);
});

afterEach(() => jest.restoreAllMocks());
afterAll(() => mediaServer.close());

it('processes once for two simultaneous calls', async () => {
  await seedUploadedMeeting(user);
  const summarizeTranscript = jest.spyOn(dependencies.meetingSummarizer, 'summarizeTranscript');

  await Promise.all([runProcessing(), runProcessing()]);

  expect(summarizeTranscript).toHaveBeenCalledTimes(1);
});

it('takes no lease on a ready meeting', async () => {
  await seedUploadedMeeting(user, { status: 'ready', summary: 'Done.' });

  await runProcessing();

  expect(await listRecords(user, 'meetings')).toMatchObject([{ summary: 'Done.' }]);
});

it('takes over the lease of a run that died', async () => {
  await seedUploadedMeeting(user, {
    status: 'processing',
    leaseExpiresAt: '2027-03-10T00:59:00.000Z',
  });

  await runProcessing();

  expect(await listRecords(user, 'meetings')).toMatchObject([{ status: 'ready' }]);
});

it("stops a stalled run from overwriting its successor's result", async () => {
  await seedUploadedMeeting(user);
  runDuringTranscription(() => runProcessing('2027-03-10T01:10:00.000Z'));

  await expect(runProcessing()).rejects.toMatchObject({ code: 'aborted' });
  expect(await listRecords(user, 'meetings')).toMatchObject([{ status: 'ready' }]);
});

it('writes nothing after the meeting is deleted', async () => {
  await seedUploadedMeeting(user);
  runDuringTranscription(() => user.repository.getRef('meetings', 'meeting-1').delete());

  await expect(runProcessing()).rejects.toMatchObject({ code: 'not-found' });
  expect(await listRecords(user, 'transcriptSegments')).toEqual([]);
});

it.each([
  ['by three minutes', '2027-03-10T01:01:00.000Z', '2027-03-10T01:04:00.000Z'],
  ["up to the function's timeout", '2027-03-10T01:59:00.000Z', '2027-03-10T02:00:00.000Z'],
])('renews the lease %s', async (_description, renewedAt, expectedExpiry) => {
  await seedUploadedMeeting(user);
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  const getNow = jest.fn(() => TEST_NOW);
  const run = new MeetingRun(user.repository, 'meeting-1', getNow);
  await run.claimLease();
  const [renewLease] = setIntervalSpy.mock.lastCall;

  getNow.mockReturnValue(renewedAt);
  await renewLease();

  const meetings = await listRecords(user, 'meetings');
  await run.saveResult({ status: 'ready' });
  expect(meetings).toMatchObject([{ leaseExpiresAt: expectedExpiry }]);
});
