import type { Language } from '../../records/fields';
import type { Intent } from '../intent';
import { extractTimes } from '../time/extract-times';
import { classifyIntent } from './classify-intent';
import { extractFields } from './extract-fields';
import { getVocabulary } from './get-vocabulary';
import { linkRequests } from './link-requests';
import { maskTimes } from './mask-times';
import { normalizeText } from './normalize-text';
import { findTableValue, removeAffixes, trimPunctuation } from './patterns';
import { splitClauses } from './split-clauses';
import type { Vocabulary } from './vocabulary';

const MAX_SMALL_TALK_LENGTH = 40;
const SPACE_RUN_PATTERN = / +/g;

export interface TimeSpan {
  startIndex: number;
  endIndex: number;
}

export interface ParsedAction {
  intent: Intent;
  /** The action's time phrases, as indexes into the parsed text. */
  timeSpans: TimeSpan[];
}

export interface ParsedUtterance {
  /** Empty when the utterance is out of scope. */
  actions: ParsedAction[];
}

function findSmallTalk(text: string, { speech }: Vocabulary): Intent | null {
  if (text.length > MAX_SMALL_TALK_LENGTH) return null;
  const topic =
    findTableValue(speech.smallTalk, removeAffixes(text, speech.padding)) ??
    findTableValue(speech.smallTalk, trimPunctuation(text));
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
  const smallTalk = findSmallTalk(normalizedText, vocabulary);
  if (smallTalk) return { actions: [{ intent: smallTalk, timeSpans: [] }] };

  const phrases = extractTimes(normalizedText, vocabulary.language);
  const { maskedText, timesByPlaceholder } = maskTimes(normalizedText, phrases);
  const clauses = splitClauses(maskedText.replace(SPACE_RUN_PATTERN, ' ').trim(), {
    vocabulary,
    timesByPlaceholder,
  });
  const requests = clauses.flatMap((clause) => {
    const kind = classifyIntent(clause);
    return kind ? [{ kind, clause }] : [];
  });
  const actions = linkRequests(requests).map(({ kind, clause }) => ({
    intent: extractFields(kind, clause),
    timeSpans: clause.times.map(({ startIndex, endIndex }) => ({ startIndex, endIndex })),
  }));
  return { actions };
}
