import type { ClassifiedClause, Clause } from './clause';
import { hasExactTime, isCommand, isNarrative } from './clause-traits';
import { getDateDirection } from './date-direction';
import { extractFields } from './extract-fields';

const SENTENCE_END_PATTERN = /[.!?]$/;

function isAddition({ kind }: ClassifiedClause): boolean {
  return kind === 'createEvent' || kind === 'createReminder' || kind === 'createTask';
}

/** Whether a request names its own subject, unlike "make it 3" or "remind me the day before". */
function isSelfContained({ kind, clause }: ClassifiedClause): boolean {
  if (!kind) return false;
  const intent = extractFields(kind, clause);
  if ('target' in intent)
    return intent.target.keywords.length > 0 || Boolean(intent.target.recordType);
  if (intent.kind === 'query') return clause.hasSignal('question', 'lookupCommand');
  if (intent.kind === 'createReminder' && intent.isAlarm) return true;
  return !('title' in intent) || intent.title !== '';
}

/** One record can have a date and a clock time, but not two of either. */
function hasCompetingTimes(left: Clause, right: Clause): boolean {
  return (
    (hasExactTime(left) && hasExactTime(right)) || Boolean(left.time?.date && right.time?.date)
  );
}

/** Whether a plan in the clause would be definite: it has a day, and an hour or a plan's wording. */
export function isDefinite(clause: Clause): boolean {
  const direction = getDateDirection(clause.time);
  if (!direction || direction === 'past' || clause.time?.isRepeating) return false;
  if (!clause.hasSignal('planStatement')) return hasExactTime(clause) && direction !== 'today';
  return hasExactTime(clause) || clause.hasSignal('planNoun');
}

function isDefinitePlan({ kind, clause }: ClassifiedClause): boolean {
  return kind === 'createEvent' && isDefinite(clause);
}

function canInterruptStory(right: ClassifiedClause): boolean {
  const { clause } = right;
  const isDirectRequest = clause.vocabulary.speech.directRequest.test(clause.sourceText);
  if (right.kind === 'query') return isDirectRequest || getDateDirection(clause.time) === 'future';
  return isCommand(clause) ? isDirectRequest : isDefinitePlan(right);
}

/** A remark is kept out of the title before it: "Dentist at 2. I hate going there." */
function startsRemark(left: ClassifiedClause, right: ClassifiedClause): boolean {
  if (!isAddition(left) || !(isCommand(left.clause) || isDefinitePlan(left))) return false;
  const isSentence =
    isNarrative(right) || (!right.clause.time && right.clause.hasSignal('fullSentence'));
  const isTimedEvent =
    left.kind === 'createEvent' &&
    (hasExactTime(left.clause) || getDateDirection(left.clause.time) !== 'today');
  const isTitleClosed = isTimedEvent || SENTENCE_END_PATTERN.test(left.clause.sourceText);
  return isSentence && isTitleClosed && isSelfContained(left);
}

/** With nothing between them, only two timed plans are told apart: "dentist at 2 dinner at 8". */
function isRunOnPair(left: ClassifiedClause, right: ClassifiedClause): boolean {
  const areTimed = hasExactTime(left.clause) && hasExactTime(right.clause);
  return areTimed && left.kind === 'createEvent' && isAddition(right) && isSelfContained(left);
}

function canFollowAddition(left: ClassifiedClause, right: ClassifiedClause): boolean {
  const { clause } = right;
  if (!isAddition(right)) {
    // "Remind me to call the shop and cancel the sofa" is one reminder.
    return left.kind === 'createEvent' || clause.hasSignal('recordNoun', 'planNoun', 'question');
  }
  if (isCommand(clause) || clause.hasSignal('obligation')) return true;
  return hasCompetingTimes(left.clause, clause);
}

/** An untimed sentence before a command or a plan is left out of it: "when you can, add milk". */
function isPreamble({ clause }: ClassifiedClause): boolean {
  return !clause.time && clause.hasSignal('fullSentence', 'foreignCommand', 'personalStory');
}

function startsRequest(left: ClassifiedClause, right: ClassifiedClause): boolean {
  if (isNarrative(left)) return canInterruptStory(right);
  const { runOnEnd, runOnStart } = left.clause.vocabulary.speech;
  const isRunOn = runOnEnd.test(left.clause.sourceText) && runOnStart.test(right.clause.sourceText);
  if (isRunOn) return isRunOnPair(left, right);
  if (!left.kind) return isPreamble(left) && (isCommand(right.clause) || isDefinitePlan(right));
  if (isAddition(left)) return canFollowAddition(left, right) && isSelfContained(left);
  return left.kind !== 'image' || isCommand(right.clause);
}

/** Whether the fragment `right` starts a new clause, or continues `left`. */
export function startsClause(left: ClassifiedClause, right: ClassifiedClause): boolean {
  if (right.clause.vocabulary.speech.backReference.test(right.clause.text)) return false;
  if (!right.kind || isNarrative(right)) return startsRemark(left, right);
  return startsRequest(left, right) && isSelfContained(right);
}
