import type { Clause, IntentKind } from './clause';
import { hasExactTime } from './clause-traits';
import { unmaskTimes } from './mask-times';
import { findTableValue } from './patterns';

function hasDeadline({ text, time, vocabulary, timesByPlaceholder }: Clause): boolean {
  if (time?.endClock) return false;
  return vocabulary.fields.deadline.test(unmaskTimes(text, timesByPlaceholder));
}

/** Whether the clause gives a priority or a deadline, which only tasks have. */
export function hasTaskField(clause: Clause): boolean {
  const priority = findTableValue(clause.vocabulary.fields.priorities, clause.text);
  return priority !== undefined || hasDeadline(clause);
}

/** The record that suits a clause which adds one without asking for a reminder. */
export function chooseCreation(clause: Clause): IntentKind {
  const recordType = findTableValue(clause.vocabulary.fields.recordTypes, clause.text);
  if (recordType === 'task') return 'createTask';
  if (clause.hasSignal('calendarCommand')) return 'createEvent';

  const isChore = clause.hasSignal('chore', 'obligation');
  const isPlan = !isChore && clause.hasSignal('planNoun');
  if (isPlan && clause.time && (hasExactTime(clause) || !hasDeadline(clause))) return 'createEvent';
  if (hasTaskField(clause)) return 'createTask';
  if (!isChore) return clause.time || isPlan ? 'createEvent' : 'createTask';

  // A task has no time of day, so a timed chore becomes a record that keeps its time.
  if (clause.time?.offsetMin) return 'createReminder';
  return clause.time?.clock ? 'createEvent' : 'createTask';
}
