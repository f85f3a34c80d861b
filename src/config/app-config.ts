import { z } from 'zod';

const requiredStringSchema = z.string().min(1);

/** Keys are environment variable names, so a validation error names the setting. */
const appConfigSchema = z.object({
  FIREBASE_API_KEY: requiredStringSchema,
  FIREBASE_PROJECT_ID: requiredStringSchema,
  FIREBASE_APP_ID: requiredStringSchema,
  LOGIN_URL: z.url(),
  FIRESTORE_FORCE_LONG_POLLING: z.enum(['true', 'false']).optional(),
});
export type AppConfig = z.infer<typeof appConfigSchema>;

export function parseAppConfig(settings: unknown): AppConfig {
  const result = appConfigSchema.safeParse(settings);
  if (!result.success)
    throw new Error(`Invalid app settings; see .env.example\n${z.prettifyError(result.error)}`);
  return result.data;
}
