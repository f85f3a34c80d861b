import type { z } from 'zod';

import { diaryEntrySchema } from './diary-entry';
import { eventSchema } from './event';
import { generatedImageSchema } from './generated-image';
import { meetingSchema, transcriptSegmentSchema } from './meeting';
import { messageSchema } from './message';
import { reminderSchema } from './reminder';
import { supportRequestSchema } from './support-request';
import { taskSchema } from './task';
import { usageDaySchema } from './usage-day';
import { userProfileSchema } from './user-profile';

const schemas = {
  users: userProfileSchema,
  messages: messageSchema,
  diaryEntries: diaryEntrySchema,
  events: eventSchema,
  reminders: reminderSchema,
  tasks: taskSchema,
  generatedImages: generatedImageSchema,
  meetings: meetingSchema,
  transcriptSegments: transcriptSegmentSchema,
  usageDays: usageDaySchema,
  supportRequests: supportRequestSchema,
};

export type CollectionName = keyof typeof schemas;
type RecordByCollection = { [C in CollectionName]: z.infer<(typeof schemas)[C]> };
export type RecordOf<C extends CollectionName> = RecordByCollection[C];

export const RECORD_SCHEMAS: { [C in CollectionName]: z.ZodType<RecordOf<C>> } = schemas;

/** Validates a document where it leaves Firestore. */
export function parseRecord<C extends CollectionName>(collection: C, data: unknown): RecordOf<C> {
  return RECORD_SCHEMAS[collection].parse(data);
}

/** Every collection but `users` is a subcollection of the owner's profile. */
export function getCollectionPath(userId: string, collection: CollectionName): string {
  return collection === 'users' ? collection : `users/${userId}/${collection}`;
}
