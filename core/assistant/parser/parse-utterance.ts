import type { Language } from '../../records/fields';
import type { Intent } from '../intent';
import { extractTimes } from '../time/extract-times';

import { buildActions, type ParsedAction } from './build-actions';
import { getVocabulary } from './get-vocabulary';
import { linkRequests } from './link-requests';
import { maskTimes } from './mask-times';
import { normalizeText } from './normalize-text';
import { findTableValue, removeAffixes, trimPunctuation } from './patterns';
import { splitClauses } from './split-clauses';
import type { Vocabulary } from './vocabulary';

export type { TimeSpan } from './build-actions';

const MAX_SET_PHRASE_LENGTH = 40;

export interface ParsedUtterance {
  /** Empty when the utterance is out of scope. */
  actions: ParsedAction[];
}

/** The intent of an utterance that is one set phrase: "undo that", "thank you". */
function parseSetPhrase(
  text: string,
  { speech, smallTalk, undoCommand }: Vocabulary,
): Intent | null {
  if (text.length > MAX_SET_PHRASE_LENGTH) return null;
  const phrase = removeAffixes(text, speech.padding);
  if (undoCommand.test(phrase)) return { kind: 'undo' };
  const topic =
    findTableValue(smallTalk, phrase) ?? findTableValue(smallTalk, trimPunctuation(text));
  return topic ? { kind: 'smallTalk', topic } : null;
}

/**
 * Turns a transcript into intents. The text's own language is used; `language` only settles text
 * that shows none. `assistantName` is ignored where the speaker uses it as a form of address.
 */
export function parseUtterance(
  text: string,
  language: Language,
  assistantName?: string,
): ParsedUtterance {
  const vocabulary = getVocabulary(text, language);
  const normalizedText = normalizeText(text, vocabulary, assistantName);
  const intent = parseSetPhrase(normalizedText, vocabulary);
  if (intent) return { actions: [{ intent, timeSpans: [] }] };

  const phrases = extractTimes(normalizedText, vocabulary.language);
  const { maskedText, timesByPlaceholder } = maskTimes(normalizedText, phrases, vocabulary);
  const clauses = splitClauses(maskedText, {
    vocabulary,
    timesByPlaceholder,
  });
  return { actions: buildActions(linkRequests(clauses)) };
}
