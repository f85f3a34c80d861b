import { z } from 'zod';

import { idSchema, localDateSchema } from './fields';

const countSchema = z.int().default(0);

/** Server-only counters for one local date, which is also the `id`. */
export const usageDaySchema = z.object({
  id: localDateSchema,
  userId: idSchema,
  date: localDateSchema,
  chatCount: countSchema,
  imageCount: countSchema,
  refusedPromptCount: countSchema,
  uploadCount: countSchema,
  meetingRunCount: countSchema,
  supportRequestCount: countSchema,
});
export type UsageDay = z.infer<typeof usageDaySchema>;
export type UsageCounter = Exclude<keyof UsageDay, 'id' | 'userId' | 'date'>;
