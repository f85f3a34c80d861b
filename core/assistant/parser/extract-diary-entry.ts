import type { IntentOf } from '../intent';
import type { TimeExpression } from '../time/time-expression';

import type { Clause } from './clause';
import { getDateDirection } from './date-direction';
import { detectMood } from './detect-mood';
import { unmaskTimes } from './mask-times';
import { removeMatches } from './patterns';
import { polishText } from './polish-text';

const SENTENCE_END_PATTERN = /[.!?]\s/;

/** The day that the entry describes: the first date of its first sentence, if that lies behind. */
function findEntryTime({ text, times, vocabulary, hasSignal }: Clause): TimeExpression | null {
  const phrase = times.find(({ expression }) => expression.date);
  if (!phrase) return null;
  const precedingText = text.slice(0, text.indexOf(phrase.placeholder));
  if (SENTENCE_END_PATTERN.test(precedingText) || vocabulary.diary.comparedTime.test(text))
    return null;

  const { date, shiftDays } = phrase.expression;
  const isOneDay =
    date?.kind === 'weekday' ||
    date?.kind === 'calendar' ||
    (date?.kind === 'relative' && date.unit === 'day');
  const direction = getDateDirection(phrase.expression);
  if (!isOneDay || direction === 'future') return null;
  const isDating = precedingText === '' || vocabulary.diary.datingPhrase.test(phrase.sourceText);
  return direction !== 'open' || (isDating && hasSignal('pastTense')) ? { date, shiftDays } : null;
}

export function extractDiaryText(clause: Clause): string {
  const { vocabulary, timesByPlaceholder } = clause;
  const maskedText = clause.hasSignal('diaryCommand')
    ? removeMatches(clause.text, vocabulary.signals.diaryCommand)
    : clause.sourceText;
  return polishText(unmaskTimes(maskedText, timesByPlaceholder), vocabulary.language);
}

export function extractDiaryEntry(clause: Clause): IntentOf<'createDiaryEntry'> {
  return {
    kind: 'createDiaryEntry',
    polishedText: extractDiaryText(clause),
    time: findEntryTime(clause),
    mood: detectMood(clause.text, clause.vocabulary),
  };
}
