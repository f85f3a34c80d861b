import type { UsageCounter } from '@core/records/usage-day';
import type { UserProfile } from '@core/records/user-profile';
import { buildProfile, TEST_NOW } from '@core/testing/builders';

import {
  createTestUser,
  listRecords,
  seedUsage,
  type TestUser,
} from '../../../dev/testing/test-user';

import { type QuotaReservation, releaseQuota, reserveQuota } from './quota';

const EXHAUSTED = { code: 'resource-exhausted' };

function reserveForUser(
  user: TestUser,
  counter: UsageCounter,
  profile: Partial<UserProfile> = {},
  now = TEST_NOW,
): Promise<QuotaReservation> {
  return reserveQuota(
    user.repository,
    buildProfile({ ...profile, userId: user.userId }),
    counter,
    now,
  );
}

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
  await seedUsage(user, '2027-03-10', { chatCount: 30, imageCount: 5 });
});

it('starts a new count at local midnight', async () => {
  const { usageDay } = await reserveForUser(user, 'chatCount', {}, '2027-03-10T15:00:00.000Z');

  expect(usageDay).toMatchObject({ date: '2027-03-11', chatCount: 1 });
});

it('gives a premium user more than 30 messages', async () => {
  const { usageDay } = await reserveForUser(user, 'chatCount', { plan: 'premium' });

  expect(usageDay.chatCount).toBe(31);
});

it('limits a user whose premium plan has expired', async () => {
  const reservation = reserveForUser(user, 'chatCount', {
    plan: 'premium',
    premiumUntil: '2027-03-01T00:00:00.000Z',
  });

  await expect(reservation).rejects.toMatchObject(EXHAUSTED);
});

it('caps the images of a premium user', async () => {
  await expect(reserveForUser(user, 'imageCount', { plan: 'premium' })).rejects.toMatchObject(
    EXHAUSTED,
  );
});

it('shares one count between all time zones that have the same date', async () => {
  await expect(
    reserveForUser(user, 'chatCount', { timeZone: 'Europe/Paris' }),
  ).rejects.toMatchObject(EXHAUSTED);
});

it('releases a reservation and leaves the other counters alone', async () => {
  await releaseQuota(user.repository, await reserveForUser(user, 'uploadCount'));

  expect(await listRecords(user, 'usageDays')).toMatchObject([{ uploadCount: 0, chatCount: 30 }]);
});
