import { splitWords } from '../../records/search-tokens';

import {
  ALL_WORDS,
  CANCEL_WORDS,
  DELETE_WORDS,
  DISMISS_WORDS,
  FILLER_WORDS,
  LAST_WORDS,
  NO_WORDS,
  ORDINAL_WORDS,
  YES_WORDS,
} from './answer-vocabulary';
import type { ClarificationOption, PendingClarification } from './conversation';

/** Its "all" ends the conversation and selects no records. */
const SIGN_OFF_PATTERN = /\bthat(['’]?s| is|['’]ll be) all\b/i;

export function listContentWords(text: string): string[] {
  return splitWords(text.replace(SIGN_OFF_PATTERN, '')).filter((word) => !FILLER_WORDS.has(word));
}

export function consistsOf(words: string[], ...vocabularies: Set<string>[]): boolean {
  return (
    words.length > 0 &&
    words.every((word) => vocabularies.some((vocabulary) => vocabulary.has(word)))
  );
}

export function includesAny(words: string[], ...vocabularies: Set<string>[]): boolean {
  return words.some((word) => vocabularies.some((vocabulary) => vocabulary.has(word)));
}

function isConfirmation(
  { field, intent, recordRefs }: PendingClarification,
  words: string[],
): boolean {
  if (field !== 'confirmation') return false;
  if (intent.kind !== 'delete') return consistsOf(words, YES_WORDS, ALL_WORDS);
  // "Okay, cancel" can mean either, so it confirms only a deletion that has Undo.
  const mayUseCancel =
    includesAny(words, YES_WORDS) && recordRefs.every(({ type }) => type !== 'diary');
  return consistsOf(
    words,
    YES_WORDS,
    ALL_WORDS,
    DELETE_WORDS,
    ...(mayUseCancel ? [CANCEL_WORDS] : []),
  );
}

export function isCancellation(pending: PendingClarification, text: string): boolean {
  const words = listContentWords(text);
  const negatives = [NO_WORDS, CANCEL_WORDS, DISMISS_WORDS];
  return (
    includesAny(words, ...negatives) &&
    consistsOf(words, ...negatives, YES_WORDS, DELETE_WORDS) &&
    !isConfirmation(pending, words)
  );
}

/** The option that was tapped, repeated, or chosen by "yes" or "the second one". */
export function findChosenOption(
  pending: PendingClarification,
  text: string,
): ClarificationOption | undefined {
  const { options } = pending;
  const spelling = splitWords(text).join('');
  const repeatedOption = options.find(({ label }) => splitWords(label).join('') === spelling);
  if (repeatedOption) return repeatedOption;

  const words = listContentWords(text);
  if (pending.field === 'confirmation')
    return isConfirmation(pending, words) ? options[0] : undefined;
  if (consistsOf(words, LAST_WORDS)) return options.at(-1);
  return options[ORDINAL_WORDS.findIndex((vocabulary) => consistsOf(words, vocabulary))];
}
