import type { Instant } from '@core/records/fields';

export interface Subscription {
  /** The same for every renewal of one purchase. */
  subscriptionId: string;
  expiresAt: Instant;
}

export interface ReceiptVerifier {
  /** Resolves to null if the store does not recognize `receipt`. Rejects if the store is unreachable. */
  verifyReceipt(receipt: string): Promise<Subscription | null>;
}
