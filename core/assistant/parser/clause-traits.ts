import type { ClassifiedClause, Clause } from './clause';
import { getDateDirection } from './date-direction';
import { detectMood } from './detect-mood';

const SINGLE_QUESTION_PATTERN = /^(?:[^.!]|\.(?! [A-Z가-힣])){0,300}\?$/;

export function countWords({ text }: Clause): number {
  return text.split(' ').length;
}

/** Whether the clause names an exact moment: a clock time or an offset from now. */
export function hasExactTime({ time }: Clause): boolean {
  return Boolean(time?.clock ?? time?.offsetMin);
}

export function hasFeeling({ text, vocabulary }: Clause): boolean {
  return detectMood(text, vocabulary) !== null;
}

/** Whether the clause tells the assistant to write or change a record. */
export function isCommand(clause: Clause): boolean {
  return (
    clause.hasSignal('addCommand', 'remindCommand', 'notifyCommand', 'tellCommand') ||
    clause.hasSignal('updateCommand', 'completeCommand', 'deleteCommand', 'imageCommand')
  );
}

export function isQuestion(clause: Clause): boolean {
  if (clause.hasSignal('question') || SINGLE_QUESTION_PATTERN.test(clause.sourceText)) return true;
  return clause.hasSignal('impliedQuestion') && !hasExactTime(clause);
}

/** "Add this song to my favourites" is off topic, whereas "add buy a lamp" notes a chore. */
export function isOffTopic(clause: Clause): boolean {
  if (!clause.hasSignal('foreignTopic') || clause.hasSignal('recordNoun')) return false;
  if (clause.hasSignal('chore') && isCommand(clause)) return false;
  // "Add the news at 6" is a plan, whereas "schedule a taxi at 6" is an order.
  return (
    !hasExactTime(clause) || !clause.hasSignal('addCommand') || clause.hasSignal('calendarCommand')
  );
}

/**
 * "Heat the house at 6" has only a time to suggest a plan, and orders to devices have one too.
 * An order is a plan only if it also names a later day, a known chore, a plan or a record.
 */
export function isUnfamiliarOrder(clause: Clause): boolean {
  const direction = getDateDirection(clause.time);
  if (!clause.hasSignal('imperative') || (direction && direction !== 'today')) return false;
  return !clause.hasSignal('chore', 'planNoun', 'planStatement', 'recordNoun');
}

/** A diary entry, or a report such as "I paid the gas bill". */
export function isNarrative({ kind, clause }: ClassifiedClause): boolean {
  return kind === 'createDiaryEntry' || (kind === 'complete' && !isCommand(clause));
}
