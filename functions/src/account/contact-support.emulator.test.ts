import { randomUUID } from 'node:crypto';

import type { SupportRequest } from '@core/records/support-request';

import {
  callFunction,
  createTestUser,
  listRecords,
  type TestUser,
} from '../../../dev/testing/test-user';

function sendRequest(user: TestUser | null, overrides: object = {}): Promise<SupportRequest> {
  return callFunction(user, 'contactSupport', {
    requestId: randomUUID(),
    body: 'Hello',
    ...overrides,
  });
}

describe('contactSupport', () => {
  it.each([
    ['free', false, {}],
    ['premium', true, { plan: 'premium', premiumUntil: '2999-01-01T00:00:00.000Z' }],
    ['expired premium', false, { plan: 'premium', premiumUntil: '2020-01-01T00:00:00.000Z' }],
  ] as const)(
    'stores a request on the %s plan with priority %s',
    async (_plan, priority, profile) => {
      const user = await createTestUser(profile);

      await sendRequest(user);

      expect(await listRecords(user, 'supportRequests')).toMatchObject([
        { body: 'Hello', priority },
      ]);
    },
  );

  it('ignores a priority that the client claims', async () => {
    const supportRequest = await sendRequest(await createTestUser(), { priority: true });

    expect(supportRequest.priority).toBe(false);
  });

  it('counts a repeated requestId once', async () => {
    const user = await createTestUser();

    await sendRequest(user, { requestId: 'request-1' });
    await sendRequest(user, { requestId: 'request-1' });

    expect(await listRecords(user, 'usageDays')).toMatchObject([{ supportRequestCount: 1 }]);
  });

  it('refuses the eleventh request of a day', async () => {
    const user = await createTestUser();
    for (let index = 0; index < 10; index += 1) await sendRequest(user);

    await expect(sendRequest(user)).rejects.toThrow('RESOURCE_EXHAUSTED');
  });

  it.each([
    ['blank', '  '],
    ['over 5,000 characters', 'a'.repeat(5_001)],
  ])('refuses a body that is %s', async (_description, body) => {
    await expect(sendRequest(await createTestUser(), { body })).rejects.toThrow('INVALID_ARGUMENT');
  });

  it('refuses a signed-out caller', async () => {
    await expect(sendRequest(null)).rejects.toThrow('UNAUTHENTICATED');
  });
});
