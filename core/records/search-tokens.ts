import { stemmer } from 'stemmer';

import { MAX_SEARCH_TOKEN_COUNT } from '../limits';

const WORD_PATTERN = /[가-힣]+|(?:(?![가-힣])[\p{L}\p{N}])+/gu;
const HANGUL_PATTERN = /^[가-힣]/;
const POSSESSIVE_PATTERN = /['’]s\b/g;
const MAX_TOKEN_LENGTH = 40;

export function splitWords(text: string): string[] {
  return (
    text.normalize('NFKC').toLowerCase().replace(POSSESSIVE_PATTERN, '').match(WORD_PATTERN) ?? []
  );
}

function listBigrams(word: string): string[] {
  return Array.from({ length: word.length - 1 }, (_, index) => word.slice(index, index + 2));
}

function tokenizeKeyword(word: string): string[] {
  if (!HANGUL_PATTERN.test(word)) return [stemmer(word.slice(0, MAX_TOKEN_LENGTH))];
  return word.length === 1 ? [word] : listBigrams(word);
}

/** A Korean word also yields its first syllable, so the keyword 약 matches 약을. */
function tokenizeStoredWord(word: string): string[] {
  const tokens = tokenizeKeyword(word);
  return HANGUL_PATTERN.test(word) ? [word.charAt(0), ...tokens] : tokens;
}

/** The tokens stored on a record: English stems and Korean bigrams. */
export function buildSearchTokens(text: string): string[] {
  return [...new Set(splitWords(text).flatMap(tokenizeStoredWord))].slice(
    0,
    MAX_SEARCH_TOKEN_COUNT,
  );
}

/** The tokens that a record must all have to match `keywords`. */
export function buildKeywordTokens(keywords: string): string[] {
  return [...new Set(splitWords(keywords).flatMap(tokenizeKeyword))];
}
