export type BillingStatus =
  | { isAvailable: false }
  | {
      isAvailable: true;
      /** Formatted by the store in the buyer's currency. */
      monthlyPrice: string;
      /** The latest receipt of an active subscription that this phone knows of. */
      receipt: string | null;
    };

export type PurchaseResult =
  | { status: 'purchased'; receipt: string }
  /** `pending` awaits an approval or a payment outside the app. Only `restore` reports `notFound`. */
  | { status: 'pending' | 'cancelled' | 'failed' | 'unavailable' | 'notFound' };

/** The phone's app store. No method rejects. A receipt grants nothing until the server verifies it. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  /** Opens the store's page for changing or cancelling the subscription. */
  openSubscriptionSettings(): void;
}
