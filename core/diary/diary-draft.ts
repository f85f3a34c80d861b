import type { z } from 'zod';

import { diaryEntrySchema } from '../records/diary-entry';

/** The fields of an entry that the editor changes. A mood alone is a valid entry. */
export const diaryDraftSchema = diaryEntrySchema
  .pick({ date: true, polishedText: true, mood: true, photoKeys: true })
  .refine(
    ({ polishedText, mood, photoKeys }) =>
      polishedText.trim() !== '' || mood !== null || photoKeys.length > 0,
    { path: ['polishedText'], params: { reason: 'emptyEntry' } },
  );
export type DiaryDraft = z.infer<typeof diaryDraftSchema>;
