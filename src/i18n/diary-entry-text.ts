import type { TFunction } from 'i18next';

import type { DiaryEntry } from '@core/records/diary-entry';

import { joinDetails } from './join-parts';

const WHITESPACE_PATTERN = /\s+/g;

/** "Mood: Good · 2 photos"; empty when the entry has neither. */
export function formatEntryDetails({ mood, photoKeys }: DiaryEntry, t: TFunction): string {
  return joinDetails(
    mood !== null && t('diary.moodDetail', { mood: t(`common.moods.${mood}`) }),
    photoKeys.length > 0 && t('diary.photoCount', { count: photoKeys.length }),
  );
}

/** The entry's text as one paragraph, or its details when it has no text. */
export function formatEntryPreview(entry: DiaryEntry, t: TFunction): string {
  return entry.polishedText.replace(WHITESPACE_PATTERN, ' ') || formatEntryDetails(entry, t);
}
