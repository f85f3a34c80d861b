import type { Language } from '../../records/fields';

import { detectLanguage } from './detect-language';
import { englishVocabulary } from './en';
import { koreanVocabulary } from './ko';
import type { Vocabulary } from './vocabulary';

export function getVocabulary(text: string, fallback: Language): Vocabulary {
  return detectLanguage(text, fallback) === 'ko' ? koreanVocabulary : englishVocabulary;
}
