import type { Language } from '../../records/fields';

const KOREAN_WORD_PATTERN = /[가-힣]+/g;
const ENGLISH_WORD_PATTERN = /[a-z]+/gi;

/** Korean sentences borrow English words far more often than the reverse. */
const KOREAN_WORD_WEIGHT = 2;

/** The language that `text` is written in, or `fallback` when its words do not tell. */
export function detectLanguage(text: string, fallback: Language): Language {
  const koreanScore = (text.match(KOREAN_WORD_PATTERN)?.length ?? 0) * KOREAN_WORD_WEIGHT;
  const englishScore = text.match(ENGLISH_WORD_PATTERN)?.length ?? 0;
  if (koreanScore === englishScore) return fallback;
  return koreanScore > englishScore ? 'ko' : 'en';
}
