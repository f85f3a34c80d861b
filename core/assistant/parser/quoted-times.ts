import { joinParts } from '../time/join-time-expressions';

import type { Clause } from './clause';
import type { MaskedTime } from './mask-times';

function isExact({ expression }: MaskedTime): boolean {
  return Boolean(expression.clock ?? expression.offsetMin);
}

function mayBeTopic(
  { placeholder, sourceText }: MaskedTime,
  { text, vocabulary }: Clause,
): boolean {
  const previousWord = text.slice(0, text.indexOf(placeholder)).trim().split(' ').at(-1);
  return vocabulary.fields.topicTime.test(`${previousWord} ${sourceText}`);
}

/** Side by side, "tomorrow" and "Friday" are one day. With words between them they are two. */
function isConflicting(
  { expression: first }: MaskedTime,
  { expression: second }: MaskedTime,
): boolean {
  const dates = [first.date, second.date];
  const hasNamedDay = dates.some((date) => date?.kind === 'relative' && date.unit === 'day');
  return (hasNamedDay && dates.every(Boolean)) || !joinParts(first, second);
}

/** The phrase that says when a new record is. A self-correction has none: all its phrases merge. */
function findMainTime(clause: Clause): MaskedTime | undefined {
  const { times, sourceText, vocabulary } = clause;
  if (vocabulary.speech.correction.test(sourceText)) return undefined;
  const phrases = times.filter(({ role }) => role === 'time');
  const candidates = phrases.some(isExact) ? phrases.filter(isExact) : phrases.reverse();
  return candidates.find((phrase) => !mayBeTopic(phrase, clause)) ?? candidates[0];
}

/** Phrases that contradict the main one belong to the title: "tomorrow at 2 about Friday's launch". */
export function listQuotedTimes(clause: Clause): MaskedTime[] {
  const mainTime = findMainTime(clause);
  if (!mainTime) return [];
  return clause.times
    .filter((phrase) => phrase.role === 'time' && phrase !== mainTime)
    .filter((phrase) => isConflicting(mainTime, phrase));
}

/**
 * A reminder's text also keeps a length, and a topic that follows its time: "at 6 to walk for 20
 * minutes", "at 5 to book a table for Saturday".
 */
export function listReminderTextTimes(clause: Clause): MaskedTime[] {
  const { text, times } = clause;
  const mainTime = findMainTime(clause);
  const laterText = mainTime ? text.slice(text.indexOf(mainTime.placeholder) + 1) : '';
  const topics = times.filter(
    (phrase) =>
      phrase.role === 'time' &&
      laterText.includes(phrase.placeholder) &&
      mayBeTopic(phrase, clause),
  );
  const amounts = times.filter(({ role }) => role === 'amount');
  return [...listQuotedTimes(clause), ...topics, ...amounts];
}
