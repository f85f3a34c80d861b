import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  localDateSchema,
  notesSchema,
  searchableRecordSchema,
  titleSchema,
} from './fields';

/** In sort order. */
export const PRIORITIES = ['high', 'medium', 'low'] as const;
export const prioritySchema = z.enum(PRIORITIES);
export type Priority = z.infer<typeof prioritySchema>;

export const taskSchema = searchableRecordSchema.extend({
  title: titleSchema,
  priority: prioritySchema,
  dueDate: localDateSchema.nullable(),
  notes: notesSchema.nullable(),
  status: z.enum(['open', 'done']),
  completedAt: instantSchema.nullable(),
  sourceMeetingId: idSchema.nullable(),
});
export type Task = z.infer<typeof taskSchema>;
