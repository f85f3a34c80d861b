import type { IntentOf, Target } from '../intent';
import type { ClockTime, TimeExpression } from '../time/time-expression';

import { type Clause, mergeTimes, type ParseContext } from './clause';
import { getDateDirection } from './date-direction';
import { listMaskedTimes, removePlaceholders, unmaskTimes } from './mask-times';
import { applyFirstRewrite, findTableValue, removeMatches } from './patterns';
import type { Vocabulary } from './vocabulary';

const WORD_PATTERN = /[\p{L}\p{N}]+(?:['-][\p{L}\p{N}]+)*/gu;
const DAY_START: ClockTime = { hour: 6, minute: 0, meridiem: 'am' };
const DAY_END: ClockTime = { hour: 11, minute: 59, meridiem: 'pm' };

function extractKeywords(maskedText: string, { keywords }: Vocabulary): string[] {
  const content = removeMatches(removePlaceholders(maskedText), keywords.stopWord);
  const words = content.match(WORD_PATTERN) ?? [];
  return words.map((word) => applyFirstRewrite(word, keywords.rewrites));
}

/** The record that `maskedText` names. */
export function extractTarget(
  maskedText: string,
  { vocabulary, timesByPlaceholder }: ParseContext,
): Target {
  const { references, fields } = vocabulary;
  const keywords = extractKeywords(maskedText, vocabulary);
  const isWholeCollection = keywords.length === 0 && references.collection.test(maskedText);
  return {
    recordType: findTableValue(fields.recordTypes, maskedText) ?? null,
    keywords,
    time: mergeTimes(
      listMaskedTimes(maskedText, timesByPlaceholder).filter(
        ({ role, expression }) => role === 'time' || expression.date,
      ),
    ),
    isBulk: isWholeCollection || references.bulk.test(maskedText),
    isNext: references.next.test(maskedText),
  };
}

/** Widens "after 5" or "before noon" to the rest of the day on that side. */
function applyOpenRange(time: Target['time'], clause: Clause): TimeExpression | null {
  if (!time?.clock || time.endClock) return time ?? null;
  const text = unmaskTimes(clause.text, clause.timesByPlaceholder);
  const side = findTableValue(clause.vocabulary.references.openRanges, text);
  if (side === 'before') return { ...time, clock: DAY_START, endClock: time.clock };
  return side === 'after' ? { ...time, endClock: DAY_END } : time;
}

export function extractQuery(clause: Clause): IntentOf<'query'> {
  const { queryTopics, taskFilters, pastQuestion, discussedQuestion } =
    clause.vocabulary.references;
  const { recordType, keywords, time } = extractTarget(clause.text, clause);
  const topic = findTableValue(queryTopics, clause.text) ?? 'list';
  const taskFilter = findTableValue(taskFilters, clause.text);
  const queriedType = recordType ?? (taskFilter && 'task');
  // "What's my last meeting on Friday" looks ahead.
  const isLastPlan = topic === 'last' && Boolean(time?.date) && !clause.hasSignal('pastTense');
  const isPast =
    topic === 'mood' ||
    topic === 'last' ||
    recordType === 'diary' ||
    getDateDirection(clause.time) === 'past' ||
    pastQuestion.test(clause.text);
  return {
    kind: 'query',
    topic,
    recordTypes: queriedType ? [queriedType] : [],
    taskFilter,
    keywords: topic === 'mood' || topic === 'freeTime' ? [] : keywords,
    time: applyOpenRange(time, clause),
    isAboutDiscussedRecord: discussedQuestion.test(clause.text),
    tense: isPast && !isLastPlan ? 'past' : 'future',
  };
}
