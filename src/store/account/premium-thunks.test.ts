import type { Billing } from '@/services/billing/billing';
import { unavailableBilling } from '@/services/billing/unavailable-billing';
import { buildProfile } from '@core/testing/builders';

import { selectProfile } from '../record-selectors';
import { createTestStore } from '../testing/test-store';

import { syncReceipt, upgradePlan } from './premium-thunks';

const PURCHASE = { status: 'purchased', receipt: 'receipt-1' } as const;

async function createFixture(billing: Partial<Billing>) {
  const call = jest.fn().mockResolvedValue({ ok: true, data: buildProfile({ plan: 'premium' }) });
  const { store } = await createTestStore({
    api: { call },
    billing: { ...unavailableBilling, ...billing },
  });
  return { store, call };
}

describe('upgradePlan', () => {
  it.each(['purchase', 'restore'] as const)(
    'shows the plan that the server grants after a %s',
    async (method) => {
      const { store } = await createFixture({ [method]: async () => PURCHASE });

      expect(await store.dispatch(upgradePlan(method))).toBe('upgraded');
      expect(selectProfile(store.getState())?.plan).toBe('premium');
    },
  );

  it.each(['pending', 'cancelled', 'failed', 'unavailable'] as const)(
    'does not call the server for a purchase that is %s',
    async (status) => {
      const { store, call } = await createFixture({ purchase: async () => ({ status }) });

      expect(await store.dispatch(upgradePlan('purchase'))).toBe(status);
      expect(call).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['already-exists', 'alreadyRedeemed'],
    ['invalid-argument', 'rejected'],
    ['unavailable', 'unverified'],
  ])('reports the server error %s as %s', async (code, expectedResult) => {
    const { store, call } = await createFixture({ purchase: async () => PURCHASE });
    call.mockResolvedValue({ ok: false, code });

    expect(await store.dispatch(upgradePlan('purchase'))).toBe(expectedResult);
  });
});

describe('syncReceipt', () => {
  it('redeems the receipt that the store holds', async () => {
    const { store, call } = await createFixture({
      getStatus: async () => ({ isAvailable: true, monthlyPrice: '$1', receipt: 'receipt-2' }),
    });

    await store.dispatch(syncReceipt());

    expect(call).toHaveBeenCalledWith('redeemReceipt', { receipt: 'receipt-2' });
  });

  it('does not call the server without a receipt', async () => {
    const { store, call } = await createFixture({
      getStatus: async () => ({ isAvailable: true, monthlyPrice: '$1', receipt: null }),
    });

    await store.dispatch(syncReceipt());

    expect(call).not.toHaveBeenCalled();
  });
});
