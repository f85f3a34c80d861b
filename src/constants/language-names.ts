import type { Language } from '@core/records/fields';

/** Each language is named in itself, so its speakers can find it whatever the UI's language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ko: '한국어' };
