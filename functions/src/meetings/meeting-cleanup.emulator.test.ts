import { existsSync } from 'node:fs';

import { buildMeeting } from '@core/testing/meeting-builders';

import { emulatorDependencies } from '../../../dev/admin-app';
import { diskMediaStore, getMediaPath } from '../../../dev/fakes/disk-media-store';
import { SAMPLE_MEETING } from '../../../dev/fakes/sample-meeting';
import { seedReadyMeeting, seedUploadedMeeting } from '../../../dev/seed/meetings';
import { createTestUser, listRecords, seedRecords } from '../../../dev/testing/test-user';

import { deleteMeetingContent, failExpiredMeetingRuns } from './meeting-cleanup';

// The sweep covers every user, so its clock precedes the leases of all other tests.
const dependencies = {
  ...emulatorDependencies,
  mediaStore: diskMediaStore,
  getNow: () => '2020-01-01T12:00:00.000Z',
};

describe('failExpiredMeetingRuns', () => {
  it.each([
    ['2020-01-01T11:59:00.000Z', { status: 'failed', error: 'interrupted' }],
    ['2020-01-01T12:01:00.000Z', { status: 'processing', error: null }],
  ])('at 12:00 leaves a run with a lease until %s as %j', async (leaseExpiresAt, expected) => {
    const user = await createTestUser();
    await seedRecords(user, 'meetings', [buildMeeting({ status: 'processing', leaseExpiresAt })]);

    await failExpiredMeetingRuns(dependencies);

    expect(await listRecords(user, 'meetings')).toMatchObject([expected]);
  });
});

describe('deleteMeetingContent', () => {
  it('deletes the audio', async () => {
    const meeting = await seedUploadedMeeting(await createTestUser());

    await deleteMeetingContent(dependencies, meeting);

    expect(existsSync(getMediaPath(meeting.audioKeys[0]))).toBe(false);
  });

  it('deletes the audio of a meeting with an impossible date', async () => {
    const meeting = await seedUploadedMeeting(await createTestUser());

    await deleteMeetingContent(dependencies, { ...meeting, startedAt: '2027-02-30T01:00:00.000Z' });

    expect(existsSync(getMediaPath(meeting.audioKeys[0]))).toBe(false);
  });

  it("deletes only that meeting's transcript", async () => {
    const user = await createTestUser();
    await seedReadyMeeting(user, SAMPLE_MEETING.en, { id: 'deleted' });
    await seedReadyMeeting(user, SAMPLE_MEETING.en, { id: 'kept' });

    await deleteMeetingContent(dependencies, buildMeeting({ id: 'deleted', userId: user.userId }));

    expect(await listRecords(user, 'transcriptSegments')).toMatchObject([{ meetingId: 'kept' }]);
  });
});
