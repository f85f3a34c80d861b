import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../limits';
import { isKnownTimeZone } from '../scheduling/wall-clock';

import { type Instant, instantSchema, languageSchema, ownedRecordSchema } from './fields';

const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** `id`, `userId` and `authSubject` all hold the Firebase Auth uid. */
export const userProfileSchema = ownedRecordSchema.extend({
  authSubject: z.string(),
  assistantName: nameSchema,
  userCallName: nameSchema,
  language: languageSchema,
  /** The rules check only its form. An unknown zone reads as UTC, since every date operation would throw. */
  timeZone: z.string().refine(isKnownTimeZone).catch('UTC'),
  readRepliesAloud: z.boolean(),
  reviewBeforeSending: z.boolean(),
  pushToken: z.string().nullable(),
  /** Server-only. An absent plan is free. */
  plan: z.enum(['free', 'premium']).optional(),
  /** Server-only. */
  premiumUntil: instantSchema.nullish(),
});
export type UserProfile = z.infer<typeof userProfileSchema>;

export function isPremium({ plan, premiumUntil }: UserProfile, now: Instant): boolean {
  return plan === 'premium' && (!premiumUntil || premiumUntil > now);
}

export const profileNamesSchema = userProfileSchema.pick({
  assistantName: true,
  userCallName: true,
});
export type ProfileNames = z.infer<typeof profileNamesSchema>;
