import { z } from 'zod';

import { idSchema } from '../records/fields';
import { supportBodySchema, type SupportRequest } from '../records/support-request';
import type { UserProfile } from '../records/user-profile';

const MAX_RECEIPT_LENGTH = 100_000;

export const redeemLoginCodeRequestSchema = z.object({
  code: z.string().min(1).max(128),
  codeVerifier: z.string().min(43).max(128),
});
export type RedeemLoginCodeRequest = z.infer<typeof redeemLoginCodeRequestSchema>;

export const redeemReceiptRequestSchema = z.object({
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
export type RedeemReceiptRequest = z.infer<typeof redeemReceiptRequestSchema>;

export const contactSupportRequestSchema = z.object({
  requestId: idSchema,
  body: supportBodySchema,
});
export type ContactSupportRequest = z.infer<typeof contactSupportRequestSchema>;

export interface AccountCallables {
  redeemLoginCode: { request: RedeemLoginCodeRequest; response: { customToken: string } };
  redeemReceipt: { request: RedeemReceiptRequest; response: UserProfile };
  contactSupport: { request: ContactSupportRequest; response: SupportRequest };
  deleteAccount: { request: null; response: null };
}
