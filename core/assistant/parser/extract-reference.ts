import type { IntentOf, Target } from '../intent';

import { type Clause, mergeTimes, type ParseContext } from './clause';
import { getDateDirection } from './date-direction';
import { listMaskedTimes, removePlaceholders } from './mask-times';
import { applyFirstRewrite, findTableValue, removeMatches } from './patterns';
import type { Vocabulary } from './vocabulary';

const WORD_PATTERN = /[\p{L}\p{N}]+(?:['-][\p{L}\p{N}]+)*/gu;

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

export function extractQuery(clause: Clause): IntentOf<'query'> {
  const { queryTopics, pastQuestion, discussedQuestion } = clause.vocabulary.references;
  const { recordType, keywords, time } = extractTarget(clause.text, clause);
  const topic = findTableValue(queryTopics, clause.text) ?? 'list';
  const isPast =
    topic === 'mood' ||
    topic === 'last' ||
    recordType === 'diary' ||
    getDateDirection(clause.time) === 'past' ||
    pastQuestion.test(clause.text);
  return {
    kind: 'query',
    topic,
    recordTypes: recordType ? [recordType] : [],
    keywords: topic === 'mood' || topic === 'freeTime' ? [] : keywords,
    time,
    isAboutDiscussedRecord: discussedQuestion.test(clause.text),
    tense: isPast ? 'past' : 'future',
  };
}
