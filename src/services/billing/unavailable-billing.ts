import type { Billing } from './billing';

/** For a build with no billing vendor. */
export const unavailableBilling: Billing = {
  getStatus: async () => ({ isAvailable: false }),
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  openSubscriptionSettings() {},
};
