import isEqual from 'fast-deep-equal';
import type { z } from 'zod';

import { type DiaryEntry, diaryEntrySchema } from '../records/diary-entry';
import type { LocalDate } from '../records/fields';

/** The fields of an entry that the editor changes. A mood alone is a valid entry. */
export const diaryValuesSchema = diaryEntrySchema
  .pick({ date: true, mood: true, photoKeys: true })
  .extend({ polishedText: diaryEntrySchema.shape.polishedText.trim() })
  .refine(
    ({ polishedText, mood, photoKeys }) =>
      polishedText !== '' || mood !== null || photoKeys.length > 0,
    { path: ['polishedText'], params: { reason: 'emptyEntry' } },
  );
export type DiaryValues = z.infer<typeof diaryValuesSchema>;

/** What the editor was opened for: an existing entry, or a new one on a date. */
export type DiaryEditorTarget = { id: string } | { date: LocalDate };

export interface DiaryDraft {
  target: DiaryEditorTarget;
  /** Only the edited fields, so that saving keeps what another device changed in the rest. */
  changes: Partial<DiaryValues>;
}

export function getDiaryValues(entry: DiaryEntry | null, defaultDate: LocalDate): DiaryValues {
  if (!entry) return { date: defaultDate, polishedText: '', mood: null, photoKeys: [] };
  const { date, polishedText, mood, photoKeys } = entry;
  return { date, polishedText, mood, photoKeys };
}

export function diffDiaryValues(
  initialValues: Record<string, unknown>,
  values: DiaryValues,
): Partial<DiaryValues> {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => !isEqual(value, initialValues[field])),
  );
}
