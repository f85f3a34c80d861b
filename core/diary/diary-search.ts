import type { DiaryEntry } from '../records/diary-entry';
import { buildKeywordTokens, buildSearchTokens, splitWords } from '../records/search-tokens';

import { getKoreanStem } from './korean-stem';

/** One Hangul letter: a syllable that the user is still composing. */
const INCOMPLETE_SYLLABLE_PATTERN = /^[\u1100-\u11FF]$/;
const WORD_CAPTURE_PATTERN = /([\p{L}\p{N}]+)/gu;
/** A match that starts within this many characters is visible without shortening the text. */
const MAX_VISIBLE_MATCH_OFFSET = 60;
/** Three words and their separators. */
const LEADING_SEGMENT_COUNT = 6;
const MAX_SEGMENT_COUNT = 160;

/** The search tokens of one keyword. */
export type SearchTerm = string[];

interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

export interface DiarySearch {
  terms: SearchTerm[];
  /** What the server filters by. It comes from the longest keyword, which is likely the rarest. */
  queryToken: string;
}

/** Returns null when `keywords` holds no word. */
export function parseDiarySearch(keywords: string): DiarySearch | null {
  const terms = splitWords(keywords.replace(WORD_CAPTURE_PATTERN, getKoreanStem))
    .filter((word) => !INCOMPLETE_SYLLABLE_PATTERN.test(word))
    .sort((first, second) => second.length - first.length)
    .map(buildKeywordTokens);
  const queryToken = terms[0]?.[0];
  return queryToken === undefined ? null : { terms, queryToken };
}

function containsTerm(tokens: string[], term: SearchTerm): boolean {
  return term.every((token) => tokens.includes(token));
}

export function matchesSearchTerms(entry: DiaryEntry, terms: SearchTerm[]): boolean {
  return terms.every((term) => containsTerm(entry.searchTokens, term));
}

/** Marks the words of `text` that match a term, and starts shortly before the first of them. */
export function buildSearchExcerpt(text: string, terms: SearchTerm[]): ExcerptSegment[] {
  const parts = text.split(WORD_CAPTURE_PATTERN).filter((part) => part !== '');
  const segments = parts.map((part) => {
    const tokens = buildSearchTokens(part);
    return { text: part, isMatch: terms.some((term) => containsTerm(tokens, term)) };
  });
  const matchIndex = Math.max(
    segments.findIndex(({ isMatch }) => isMatch),
    0,
  );
  const matchOffset = parts.slice(0, matchIndex).join('').length;
  const startIndex = matchIndex - LEADING_SEGMENT_COUNT;
  if (matchOffset <= MAX_VISIBLE_MATCH_OFFSET || startIndex <= 0)
    return segments.slice(0, MAX_SEGMENT_COUNT);
  return [
    { text: '…', isMatch: false },
    ...segments.slice(startIndex, startIndex + MAX_SEGMENT_COUNT),
  ];
}
