import type { Intent } from '../intent';
import { mergeTimeExpressions } from '../time/merge-time-expressions';
import type { TimeExpression } from '../time/time-expression';

import { applyCorrections } from './apply-corrections';
import { listMaskedTimes, type MaskedTime, type TimesByPlaceholder } from './mask-times';
import { applyFirstRewrite, PLACEHOLDER, removeAffixes } from './patterns';
import type { Signals, Vocabulary } from './vocabulary';

const JOINED_PLACEHOLDER_PATTERN = new RegExp(
  `(?=${PLACEHOLDER})|(?<=${PLACEHOLDER})(?=[\\w가-힣])`,
  'g',
);

const SIGNAL_WINDOW_LENGTH = 400;
/** Later values win, so more phrases than this add nothing to a merged time. */
const MAX_MERGED_TIME_COUNT = 20;

/** Small talk and undo are recognised for a whole utterance, never for a clause. */
export type IntentKind = Exclude<Intent['kind'], 'smallTalk' | 'undo'>;

/** What all clauses of one utterance share. */
export interface ParseContext {
  vocabulary: Vocabulary;
  timesByPlaceholder: TimesByPlaceholder;
}

/** The part of an utterance that holds one request. Its time phrases are masked. */
export interface Clause extends ParseContext {
  /** As it was said. */
  sourceText: string;
  /** Without padding or closing punctuation, and with self-corrections applied. */
  text: string;
  /** In the order said. */
  times: MaskedTime[];
  /** All of `times` but reminder leads, merged. */
  time: TimeExpression | null;
  /** Whether `text` has any of the named signals. */
  hasSignal: (...names: (keyof Signals)[]) => boolean;
}

export interface ClassifiedClause {
  clause: Clause;
  /** Null when the clause is out of scope. */
  kind: IntentKind | null;
}

export function mergeTimes(times: MaskedTime[]): TimeExpression | null {
  return times
    .slice(-MAX_MERGED_TIME_COUNT)
    .reduce<TimeExpression | null>(
      (merged, { expression }) => mergeTimeExpressions(merged, expression),
      null,
    );
}

/** The two ends of a long clause show its kind, so signals skip the text between them. */
function omitMiddle(text: string): string {
  if (text.length <= 2 * SIGNAL_WINDOW_LENGTH) return text;
  return `${text.slice(0, SIGNAL_WINDOW_LENGTH)} ${text.slice(-SIGNAL_WINDOW_LENGTH)}`;
}

export function createClause(
  sourceText: string,
  { vocabulary, timesByPlaceholder }: ParseContext,
): Clause {
  const { padding, correction, reorderings } = vocabulary.speech;
  const spacedText = sourceText.replace(JOINED_PLACEHOLDER_PATTERN, ' ');
  const correctedText = applyCorrections(removeAffixes(spacedText, padding), correction);
  const text = applyFirstRewrite(correctedText, reorderings);
  const times = listMaskedTimes(correctedText, timesByPlaceholder);
  const signalText = omitMiddle(text);
  const signalCache: Partial<Record<keyof Signals, boolean>> = {};
  return {
    vocabulary,
    timesByPlaceholder,
    sourceText,
    text,
    times,
    time: mergeTimes(times.filter(({ role }) => role !== 'lead')),
    hasSignal: (...names) =>
      names.some((name) => (signalCache[name] ??= vocabulary.signals[name].test(signalText))),
  };
}

/** The minutes in "an hour before", or null when the clause has no such phrase. */
export function getLeadMin({ times }: Clause): number | null {
  const distanceMin = times.find(({ role }) => role === 'lead')?.distanceMin;
  return distanceMin ? -distanceMin : null;
}
