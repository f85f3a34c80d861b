import { z } from 'zod';

import { MAX_DIARY_TEXT_LENGTH, MAX_MESSAGE_LENGTH, MAX_PHOTO_COUNT } from '../limits';

import { instantSchema, localDateSchema, searchableRecordSchema } from './fields';

export const MOODS = [1, 2, 3, 4, 5] as const;
export const moodSchema = z.literal(MOODS);
export type Mood = z.infer<typeof moodSchema>;

export const diaryEntrySchema = searchableRecordSchema.extend({
  date: localDateSchema,
  /** The verbatim transcript. Immutable, and empty for an entry written in the editor. */
  rawText: z.string().max(MAX_MESSAGE_LENGTH),
  polishedText: z.string().max(MAX_DIARY_TEXT_LENGTH),
  mood: moodSchema.nullable(),
  photoKeys: z.array(z.string()).max(MAX_PHOTO_COUNT),
  updatedAt: instantSchema,
});
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;
