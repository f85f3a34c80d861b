import { z } from 'zod';

import { eventSchema } from './event';
import { idSchema, ownedRecordSchema } from './fields';

const fieldValuesSchema = z.record(z.string(), z.unknown());

/** The fields that an action changed in one record. `before` is null for a create, `after` for a delete. */
const recordChangeSchema = z.object({
  collection: z.enum(['events', 'reminders', 'tasks', 'diaryEntries']),
  id: idSchema,
  before: fieldValuesSchema.nullable(),
  after: fieldValuesSchema.nullable(),
});
export type RecordChange = z.infer<typeof recordChangeSchema>;

export const conflictSchema = eventSchema.pick({
  id: true,
  title: true,
  start: true,
  end: true,
  allDay: true,
  startDate: true,
  endDate: true,
});
export type EventConflict = z.infer<typeof conflictSchema>;

/** One card under an assistant message. */
const actionRefSchema = z.object({
  type: z.enum(['event', 'reminder', 'task', 'diary', 'image']),
  id: idSchema,
  action: z.enum(['created', 'updated', 'completed', 'deleted', 'cited']),
  /** The title when the action ran; an image's prompt; empty for a diary entry. */
  title: z.string(),
  /** What Undo reverses. Empty when the action has no Undo. */
  changes: z.array(recordChangeSchema),
  conflicts: z.array(conflictSchema),
});
export type ActionRef = z.infer<typeof actionRefSchema>;

const clarificationSchema = z.object({
  /** Tapping an option sends it as the next message. The last option cancels. */
  options: z.array(z.string()),
  /** JSON of what the planner already understood. The app does not read it. */
  state: z.string(),
});

export const messageSchema = ownedRecordSchema.extend({
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** On a reply, the assistant's name at the time. A different name on the next reply means a rename. */
  assistantName: z.string().optional(),
  actionRefs: z.array(actionRefSchema),
  clarification: clarificationSchema.nullable(),
  /** When set, the app offers "Save to diary" for the user's message, as an entry with this id. */
  offeredDiaryEntryId: idSchema.nullable(),
  /** Entries whose text this message may contain. Deleting one of them deletes the message. */
  diaryEntryIds: z.array(idSchema),
  /** Keyed by index in `actionRefs`. The only field that the owner writes. */
  cardStates: z.record(z.string(), z.enum(['undone', 'overlapAccepted'])),
});
export type Message = z.infer<typeof messageSchema>;

export const COLLECTION_BY_ACTION_TYPE = {
  event: 'events',
  reminder: 'reminders',
  task: 'tasks',
  diary: 'diaryEntries',
  image: 'generatedImages',
} as const;

export const CLARIFICATION_TIMEOUT_MIN = 30;

export function getReplyId(userMessageId: string): string {
  return `${userMessageId}-reply`;
}
