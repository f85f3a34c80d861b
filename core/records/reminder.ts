import { z } from 'zod';

import { idSchema, instantSchema, searchableRecordSchema, titleSchema } from './fields';

export const reminderSchema = searchableRecordSchema.extend({
  text: titleSchema,
  fireAt: instantSchema,
  status: z.enum(['scheduled', 'sent', 'done', 'cancelled']),
  sourceEventId: idSchema.nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;
