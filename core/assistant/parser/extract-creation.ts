import type { IntentOf } from '../intent';
import { extractTimeAnswer } from '../time/extract-times';
import { mergeTimeExpressions } from '../time/merge-time-expressions';
import type { TimeExpression } from '../time/time-expression';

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
import { listQuotedTimes, listReminderTextTimes } from './quoted-times';

function restoreTimes(maskedText: string, times: MaskedTime[]): string {
  return times.reduce((text, time) => text.replace(time.placeholder, time.sourceText), maskedText);
}

/** Adds what "that morning" says to `time`. Its date is known only to the planner. */
function applyDiscussedDate(
  time: TimeExpression | null,
  { text, vocabulary }: Clause,
): { time: TimeExpression | null; isOnDiscussedDate: boolean } {
  const phrase = vocabulary.fields.discussedDate.exec(text)?.[0];
  if (!phrase) return { time, isOnDiscussedDate: false };
  const lastWord = phrase.slice(phrase.lastIndexOf(' ') + 1);
  const dayPart = extractTimeAnswer(lastWord, vocabulary.language)?.dayPart;
  return { time: mergeTimeExpressions({ dayPart }, time), isOnDiscussedDate: true };
}

export function extractEvent(clause: Clause): IntentOf<'createEvent'> {
  const { vocabulary } = clause;
  const { fields } = vocabulary;
  const quotedTimes = listQuotedTimes(clause);
  const ownTimes = clause.times.filter(
    (phrase) => phrase.role !== 'lead' && !quotedTimes.includes(phrase),
  );
  const text = [fields.eventReminder, fields.noReminder, fields.discussedDate].reduce(
    removeMatches,
    restoreTimes(clause.text, quotedTimes),
  );
  const location = trimPunctuation(fields.location.exec(text)?.groups?.location ?? '');
  const title = extractTitle(text.replace(fields.location, ' '), vocabulary) || location;
  return {
    kind: 'createEvent',
    title: capitalizeText(removeAffixes(title, vocabulary.titles.eventAffix)),
    ...applyDiscussedDate(mergeTimes(ownTimes), clause),
    location: location || null,
    reminderOffsetMin: fields.noReminder.test(clause.text) ? 0 : getLeadMin(clause),
  };
}

export function extractReminder(clause: Clause): IntentOf<'createReminder'> {
  const { text, times, vocabulary } = clause;
  const { alarm, wakeUp, discussedDate } = vocabulary.fields;
  const isWakeUp = wakeUp.pattern.test(text);
  const isAlarm = isWakeUp || alarm.test(text);
  const isTimer = isAlarm && times.length === 1 && times[0]?.role === 'amount';
  const quotedTimes = isTimer ? [] : listReminderTextTimes(clause);
  const ownTimes = times.filter(
    (phrase) => phrase.role === 'time' && !quotedTimes.includes(phrase),
  );
  const time = isTimer ? { offsetMin: clause.time?.durationMin } : mergeTimes(ownTimes);
  const title = extractTitle(
    restoreTimes(removeMatches(text, discussedDate), quotedTimes),
    vocabulary,
  );
  return {
    kind: 'createReminder',
    title: isWakeUp ? title || wakeUp.title : title,
    ...applyDiscussedDate(time, clause),
    isAlarm,
    leadMin: getLeadMin(clause),
  };
}

export function extractTask(clause: Clause): IntentOf<'createTask'> {
  const { text, times, vocabulary } = clause;
  const { priorities } = vocabulary.fields;
  const titleText = priorities.reduce(
    (result, [, pattern]) => removeMatches(result, pattern),
    text,
  );
  const quotedTimes = [...times.filter(({ role }) => role !== 'time'), ...listQuotedTimes(clause)];
  return {
    kind: 'createTask',
    title: extractTitle(restoreTimes(titleText, quotedTimes), vocabulary),
    time: mergeTimes(times.filter((phrase) => !quotedTimes.includes(phrase))),
    priority: findTableValue(priorities, text) ?? null,
  };
}
