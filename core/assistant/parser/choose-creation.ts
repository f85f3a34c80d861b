import type { Clause, IntentKind } from './clause';
import { hasExactTime } from './clause-traits';
import { unmaskTimes } from './mask-times';
import { findTableValue } from './patterns';

/** Whether the clause gives a priority or a deadline, which only tasks have. */
export function hasTaskField({ text, vocabulary, timesByPlaceholder }: Clause): boolean {
  const { priorities, deadline } = vocabulary.fields;
  const hasPriority = findTableValue(priorities, text) !== undefined;
  return hasPriority || deadline.test(unmaskTimes(text, timesByPlaceholder));
}

/** The record that suits a clause which adds one without asking for a reminder. */
export function chooseCreation(clause: Clause): IntentKind {
  const recordType = findTableValue(clause.vocabulary.fields.recordTypes, clause.text);
  if (recordType === 'task') return 'createTask';
  if (clause.hasSignal('calendarCommand')) return 'createEvent';

  const isChore = clause.hasSignal('chore', 'obligation');
  if (!isChore && clause.hasSignal('planNoun') && hasExactTime(clause)) return 'createEvent';
  if (hasTaskField(clause)) return 'createTask';
  if (!isChore) return clause.time || clause.hasSignal('planNoun') ? 'createEvent' : 'createTask';

  // A task has no time of day, so a timed chore becomes a record that keeps its time.
  if (clause.time?.offsetMin) return 'createReminder';
  return clause.time?.clock ? 'createEvent' : 'createTask';
}
