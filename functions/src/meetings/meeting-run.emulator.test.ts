import { buildMeeting } from '@core/testing/meeting-builders';

import { createTestUser, listRecords, seedRecords } from '../../../dev/testing/test-user';

import { MeetingRun } from './meeting-run';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['by three minutes', '2027-03-10T01:01:00.000Z', '2027-03-10T01:04:00.000Z'],
  [
    "no further than the function's timeout",
    '2027-03-10T01:59:00.000Z',
    '2027-03-10T02:00:00.000Z',
  ],
])('renews the lease %s', async (_description, renewedAt, expectedExpiry) => {
  const user = await createTestUser();
  await seedRecords(user, 'meetings', [buildMeeting()]);
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  const getNow = jest.fn(() => '2027-03-10T01:00:00.000Z');
  const run = new MeetingRun(user.repository, 'meeting-1', getNow);
  await run.claim();
  const [renewLease] = setIntervalSpy.mock.lastCall;

  getNow.mockReturnValue(renewedAt);
  await renewLease();

  const meetings = await listRecords(user, 'meetings');
  await run.finish({ status: 'ready' });
  expect(meetings).toMatchObject([{ leaseExpiresAt: expectedExpiry }]);
});
