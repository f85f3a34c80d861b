import type { Intent } from '../intent';
import { detectLanguage } from '../parser/detect-language';
import { parseUtterance } from '../parser/parse-utterance';
import { extractTimeAnswer, extractTimes } from '../time/extract-times';
import { mergeTimeExpressions } from '../time/merge-time-expressions';
import type { TimeExpression } from '../time/time-expression';

import { ALL_WORDS, CANCEL_WORDS, DELETE_WORDS, NO_WORDS, YES_WORDS } from './answer-vocabulary';
import {
  consistsOf,
  findChosenOption,
  includesAny,
  isCancellation,
  listContentWords,
} from './choose-option';
import type { Conversation, PendingClarification } from './conversation';
import { readOffsetCorrection } from './correct-offset';
import { findTargets, pinTarget } from './find-targets';
import { buildRejection, isTimedIntent, type Outcome } from './outcome';
import type { PlanContext } from './plan-context';
import { findRecords, toRecordRef } from './typed-record';

/** What a message means: intents to plan in `context`, or an outcome that needs no planning. */
export type Interpretation = { intents: Intent[]; context: PlanContext } | { outcome: Outcome };

const MAX_BARE_TIME_WORD_COUNT = 2;
const TRAILING_PUNCTUATION_PATTERN = /[.!\s]+$/;
const POLITE_ENDING_PATTERN = /(?<=[가-힣]{2})(이요|요|으로|로)$/;

/** Separates the transcript's time phrases from its other content words. */
function splitTimeAndWords({ transcript, language }: PlanContext): {
  time: TimeExpression | null;
  words: string[];
} {
  let time: TimeExpression | null = null;
  let remainder = transcript;
  for (const { startIndex, endIndex, expression } of extractTimes(
    transcript,
    detectLanguage(transcript, language),
  )) {
    time = mergeTimeExpressions(time, expression);
    remainder = remainder.slice(0, startIndex).padEnd(endIndex) + remainder.slice(endIndex);
  }
  return {
    time,
    words: listContentWords(remainder).filter(
      (word) => !YES_WORDS.has(word) && !NO_WORDS.has(word),
    ),
  };
}

/** Null unless the transcript is a time and nothing else: "lunch at 1" is a new request. */
function readTimeAnswer(context: PlanContext): TimeExpression | null {
  const { time, words } = splitTimeAndWords(context);
  if (time) return words.length === 0 ? time : null;
  // A bare "evening" or "3" is a time here, unless it is part of something else: "good evening".
  const { transcript, language } = context;
  const isBare =
    !transcript.trim().includes(' ') ||
    (words.length <= MAX_BARE_TIME_WORD_COUNT &&
      parseUtterance(transcript, language).actions.length === 0);
  return isBare ? extractTimeAnswer(transcript, detectLanguage(transcript, language)) : null;
}

/** "Both", or a description that fits one of the offered records: "the Friday one". */
function applyRecordAnswer(
  { intent, options, recordRefs }: PendingClarification,
  context: PlanContext,
): Intent[] | null {
  if (!('target' in intent)) return null;
  const { time, words } = splitTimeAndWords(context);
  const keywords = words
    .filter((word) => intent.kind !== 'delete' || !includesAny([word], DELETE_WORDS, CANCEL_WORDS))
    .map((word) => word.replace(POLITE_ENDING_PATTERN, ''));
  if (!time && consistsOf(keywords, ALL_WORDS)) return options.flatMap(({ intents }) => intents);
  if (!time && keywords.length === 0) return null;

  const target = { recordType: intent.target.recordType, keywords, time };
  const { records, isPartialMatch } = findTargets(
    { ...intent, target },
    { ...context, records: findRecords(context.records, recordRefs) },
  );
  return records.length === 1 && !isPartialMatch
    ? records.map((item) => pinTarget(intent, toRecordRef(item)))
    : null;
}

/** The transcript as a title, with any time said along with it. Null if it is another kind of request. */
function readTitleAnswer({
  transcript,
  language,
}: PlanContext): { title: string; time?: TimeExpression | null } | null {
  const [action, ...otherActions] = parseUtterance(transcript, language).actions;
  if (otherActions.length > 0 || transcript.includes('?')) return null;
  if (!action) {
    const text = transcript.replace(TRAILING_PUNCTUATION_PATTERN, '').trim();
    return { title: text.charAt(0).toUpperCase() + text.slice(1) };
  }
  const { intent } = action;
  return intent.kind === 'createEvent' || intent.kind === 'createTask' ? intent : null;
}

function applyTitleAnswer({ intent }: PendingClarification, context: PlanContext): Intent[] | null {
  const { title, time } = readTitleAnswer(context) ?? {};
  if (!title) return null;
  if (intent.kind === 'image') return time ? null : [{ ...intent, prompt: title }];
  if (!isTimedIntent(intent)) return null;
  return [{ ...intent, title, time: time ? mergeTimeExpressions(intent.time, time) : intent.time }];
}

interface ClarifiedRequest {
  intents: Intent[];
  /** The answer named a day or an offset, which counts from the answer and not from the request. */
  hasOwnReferenceTime?: boolean;
}

function applyTimeAnswer(
  { intent }: PendingClarification,
  context: PlanContext,
): ClarifiedRequest | null {
  const time = readTimeAnswer(context);
  if (!time || !isTimedIntent(intent)) return null;
  return {
    intents: [{ ...intent, time: mergeTimeExpressions(intent.time, time) }],
    hasOwnReferenceTime: Boolean(time.date ?? time.offsetMin),
  };
}

function applyAnswer(pending: PendingClarification, context: PlanContext): ClarifiedRequest | null {
  const option = findChosenOption(pending, context.transcript);
  if (option) return option;
  if (pending.field === 'confirmation') return null;
  if (pending.field === 'time') return applyTimeAnswer(pending, context);
  const intents =
    pending.field === 'record'
      ? applyRecordAnswer(pending, context)
      : applyTitleAnswer(pending, context);
  return intents && { intents };
}

/**
 * Reads the transcript as a clarification of the previous request: the answer to the pending
 * question, or a number that corrects its offset. Null if it is neither.
 */
export function resumeClarification(
  conversation: Conversation,
  context: PlanContext,
): Interpretation | null {
  const pending = conversation.pendingClarification;
  if (!pending) {
    const correction = readOffsetCorrection(conversation, context);
    return correction && { intents: [correction], context };
  }
  // Also after the timeout, when "Cancel" would otherwise delete the record last discussed.
  if (isCancellation(pending, context.transcript)) return { outcome: buildRejection('cancelled') };

  const request = applyAnswer(pending, context);
  if (!request) return null;
  if (conversation.isClarificationExpired) {
    return pending.field === 'title' ? null : { outcome: buildRejection('expired') };
  }
  return {
    intents: [...request.intents, ...pending.queuedIntents],
    context: {
      ...context,
      sentAt: request.hasOwnReferenceTime ? context.sentAt : pending.sentAt,
      contextDate: pending.contextDate,
      confirmedRefs: pending.field === 'confirmation' ? pending.recordRefs : [],
    },
  };
}
