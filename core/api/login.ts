import { z } from 'zod';

import { languageSchema } from '../records/fields';

/** Where the hosted login page returns to on a phone. */
export const APP_REDIRECT_URI = 'doran://auth-callback';

/** The query with which the app opens the hosted login page. */
export const loginRequestSchema = z.object({
  redirectUri: z.string(),
  /** The base64url SHA-256 digest of `codeVerifier` (RFC 7636, method S256). */
  codeChallenge: z.base64url().length(43),
  state: z.string().min(1).max(128),
  language: languageSchema,
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

/** The query with which the hosted login page returns to the app. */
export const loginCallbackSchema = z.object({ code: z.string(), state: z.string() });
export type LoginCallback = z.infer<typeof loginCallbackSchema>;
