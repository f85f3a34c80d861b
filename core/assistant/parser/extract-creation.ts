import type { IntentOf } from '../intent';
import { type Clause, getLeadMin, mergeTimes } from './clause';
import { extractTitle } from './extract-title';
import type { MaskedTime } from './mask-times';
import {
  capitalizeText,
  findTableValue,
  removeAffixes,
  removeMatches,
  trimPunctuation,
} from './patterns';

function restoreTimes(maskedText: string, times: MaskedTime[]): string {
  return times.reduce((text, time) => text.replace(time.placeholder, time.sourceText), maskedText);
}

export function extractEvent(clause: Clause): IntentOf<'createEvent'> {
  const { vocabulary } = clause;
  const text = removeMatches(clause.text, vocabulary.fields.eventReminder);
  const location = vocabulary.fields.location.exec(text)?.groups?.location;
  const title = extractTitle(text.replace(vocabulary.fields.location, ' '), vocabulary);
  return {
    kind: 'createEvent',
    title: capitalizeText(
      removeAffixes(title || (location ?? ''), vocabulary.fields.eventTitleAffix),
    ),
    time: clause.time,
    location: location ? trimPunctuation(location) : null,
    reminderOffsetMin: getLeadMin(clause),
  };
}

/**
 * A reminder has one moment and no length, so other time phrases belong to its text:
 * "remind me at 4 about the 5pm call", "remind me at 6 to walk for 20 minutes".
 */
export function extractReminder(clause: Clause): IntentOf<'createReminder'> {
  const { text, times, vocabulary } = clause;
  const moments = times.filter(
    ({ role, expression }) => role === 'time' && (expression.clock ?? expression.offsetMin),
  );
  const amounts = times.filter(({ role }) => role === 'amount');
  const isTimer =
    amounts.length > 0 && amounts.length === times.length && vocabulary.fields.alarm.test(text);
  const isCorrected = vocabulary.speech.correction.test(clause.sourceText);
  const quotedTimes = isTimer ? [] : [...amounts, ...(isCorrected ? [] : moments.slice(1))];
  return {
    kind: 'createReminder',
    title: extractTitle(restoreTimes(text, quotedTimes), vocabulary),
    time: isTimer
      ? { offsetMin: clause.time?.durationMin }
      : mergeTimes(times.filter((time) => time.role !== 'lead' && !quotedTimes.includes(time))),
    isAlarm: vocabulary.fields.alarm.test(text),
    leadMin: getLeadMin(clause),
  };
}

export function extractTask({ text, times, vocabulary }: Clause): IntentOf<'createTask'> {
  const { priorities } = vocabulary.fields;
  const titleText = priorities.reduce(
    (result, [, pattern]) => removeMatches(result, pattern),
    text,
  );
  return {
    kind: 'createTask',
    title: extractTitle(
      restoreTimes(
        titleText,
        times.filter(({ role }) => role !== 'time'),
      ),
      vocabulary,
    ),
    time: mergeTimes(times.filter(({ role }) => role === 'time')),
    priority: findTableValue(priorities, text) ?? null,
  };
}
