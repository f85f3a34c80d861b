import { z } from 'zod';

import { instantSchema } from '@core/records/fields';

import type { ReceiptVerifier, Subscription } from '../../functions/src/account/receipt-verifier';

const RECEIPT_PREFIX = 'sample-receipt';
const SEPARATOR = '|';

const receiptPartsSchema = z.tuple([z.literal(RECEIPT_PREFIX), z.string(), instantSchema]);

export function buildFakeReceipt({ subscriptionId, expiresAt }: Subscription): string {
  return [RECEIPT_PREFIX, subscriptionId, expiresAt].join(SEPARATOR);
}

/** Accepts the receipts of `buildFakeReceipt`. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    const parts = receiptPartsSchema.safeParse(receipt.split(SEPARATOR)).data;
    if (!parts) return null;
    const [, subscriptionId, expiresAt] = parts;
    return { subscriptionId, expiresAt };
  },
};
