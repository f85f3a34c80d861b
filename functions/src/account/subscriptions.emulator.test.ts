import { randomUUID } from 'node:crypto';

import type { UserProfile } from '@core/records/user-profile';
import { TEST_NOW } from '@core/testing/builders';

import { emulatorDependencies } from '../../../dev/admin-app';
import { buildFakeReceipt, fakeReceiptVerifier } from '../../../dev/fakes/fake-receipt';
import { createTestUser, type TestUser } from '../../../dev/testing/test-user';

import { redeemReceipt } from './subscriptions';

const APRIL = '2027-04-10T01:00:00.000Z';
const MAY = '2027-05-10T01:00:00.000Z';

const dependencies = {
  ...emulatorDependencies,
  receiptVerifier: fakeReceiptVerifier,
  getNow: () => TEST_NOW,
};

function redeemSubscription(
  user: TestUser,
  expiresAt: string,
  subscriptionId: string = randomUUID(),
): Promise<UserProfile> {
  return redeemReceipt(dependencies, user.userId, {
    receipt: buildFakeReceipt({ subscriptionId, expiresAt }),
  });
}

describe('redeemReceipt', () => {
  it('grants Premium until the subscription expires', async () => {
    const user = await createTestUser();

    await redeemSubscription(user, APRIL);

    expect(await user.repository.getProfile()).toMatchObject({
      plan: 'premium',
      premiumUntil: APRIL,
    });
  });

  it('extends the plan when the subscription renews', async () => {
    const user = await createTestUser();
    const subscriptionId = randomUUID();
    await redeemSubscription(user, APRIL, subscriptionId);

    await redeemSubscription(user, MAY, subscriptionId);

    expect((await user.repository.getProfile()).premiumUntil).toBe(MAY);
  });

  it('does not shorten the plan for an older receipt', async () => {
    const user = await createTestUser({ plan: 'premium', premiumUntil: MAY });

    await redeemSubscription(user, APRIL);

    expect((await user.repository.getProfile()).premiumUntil).toBe(MAY);
  });

  it('serves one of two accounts that redeem a subscription at once', async () => {
    const users = [await createTestUser(), await createTestUser()];
    const subscriptionId = randomUUID();

    const results = await Promise.allSettled(
      users.map((user) => redeemSubscription(user, APRIL, subscriptionId)),
    );

    const profiles = await Promise.all(users.map((user) => user.repository.getProfile()));
    expect(profiles.filter(({ plan }) => plan === 'premium')).toHaveLength(1);
    expect(results.find(({ status }) => status === 'rejected')).toMatchObject({
      reason: { code: 'already-exists' },
    });
  });

  it('refuses an expired receipt', async () => {
    const user = await createTestUser();

    await expect(redeemSubscription(user, TEST_NOW)).rejects.toThrow(
      'receipt expired at 2027-03-10T01:00:00.000Z',
    );
  });

  it('refuses a receipt that the store does not recognize', async () => {
    const { userId } = await createTestUser();

    await expect(redeemReceipt(dependencies, userId, { receipt: 'unknown' })).rejects.toThrow(
      'receipt failed verification',
    );
  });

  it('is unavailable without a verifier', async () => {
    const { userId } = await createTestUser();
    const receipt = buildFakeReceipt({ subscriptionId: randomUUID(), expiresAt: APRIL });

    await expect(
      redeemReceipt({ ...dependencies, receiptVerifier: null }, userId, { receipt }),
    ).rejects.toMatchObject({ code: 'unavailable' });
  });
});
