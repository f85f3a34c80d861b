import { z } from 'zod';

import { MAX_NOTES_LENGTH, MAX_SEARCH_TOKEN_COUNT, MAX_TITLE_LENGTH } from '../limits';

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** ISO 8601 in UTC with milliseconds, so string order is time order. */
export const instantSchema = z.iso.datetime({ precision: 3 });
export type Instant = string;

/** `YYYY-MM-DD` in the user's time zone. */
export const localDateSchema = z.iso.date();
export type LocalDate = string;

/** `HH:mm` in the user's time zone. */
export const localTimeSchema = z.iso.time({ precision: -1 });
export type LocalTime = string;

export const LANGUAGES = ['en', 'ko'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const titleSchema = z.string().trim().min(1).max(MAX_TITLE_LENGTH);
export const notesSchema = z.string().trim().max(MAX_NOTES_LENGTH);

export const ownedRecordSchema = z.object({
  id: idSchema,
  userId: idSchema,
  createdAt: instantSchema,
});
export type OwnedRecord = z.infer<typeof ownedRecordSchema>;

export const searchableRecordSchema = ownedRecordSchema.extend({
  searchTokens: z.array(z.string()).max(MAX_SEARCH_TOKEN_COUNT),
});
