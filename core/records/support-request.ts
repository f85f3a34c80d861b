import { z } from 'zod';

import { MAX_SUPPORT_BODY_LENGTH } from '../limits';

import { ownedRecordSchema } from './fields';

export const supportBodySchema = z.string().trim().min(1).max(MAX_SUPPORT_BODY_LENGTH);

/** Server-only: `priority` comes from the user's plan. */
export const supportRequestSchema = ownedRecordSchema.extend({
  priority: z.boolean(),
  body: supportBodySchema,
});
export type SupportRequest = z.infer<typeof supportRequestSchema>;
