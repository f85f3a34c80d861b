import { classifyIntent } from './classify-intent';
import { type Clause, createClause, type IntentKind, type ParseContext } from './clause';
import { hasExactTime, isCommand } from './clause-traits';
import { getDateDirection } from './date-direction';
import { extractFields } from './extract-fields';

/** A clause and its kind of request, which is null when it is out of scope. */
export interface ClassifiedClause {
  clause: Clause;
  kind: IntentKind | null;
}

/** A clause's opening decides its kind. The bound keeps splitting linear in the text's length. */
const MAX_OPENING_LENGTH = 200;
const SENTENCE_END_PATTERN = /[.!?]$/;

function classifyText(maskedText: string, context: ParseContext): ClassifiedClause {
  const clause = createClause(maskedText, context);
  return { clause, kind: classifyIntent(clause) };
}

function isAddition({ kind }: ClassifiedClause): boolean {
  return kind === 'createEvent' || kind === 'createReminder' || kind === 'createTask';
}

/** A diary entry, or a report such as "I paid the gas bill". */
export function isNarrative({ kind, clause }: ClassifiedClause): boolean {
  return kind === 'createDiaryEntry' || (kind === 'complete' && !isCommand(clause));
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

/** Two clock times or two dates cannot belong to one record, whereas a date and a clock time can. */
function hasCompetingTimes(left: Clause, right: Clause): boolean {
  return (
    (hasExactTime(left) && hasExactTime(right)) || Boolean(left.time?.date && right.time?.date)
  );
}

function isDefinitePlan({ kind, clause }: ClassifiedClause): boolean {
  const direction = getDateDirection(clause.time);
  if (kind !== 'createEvent' || !direction || clause.time?.isRepeating) return false;
  return clause.hasSignal('planStatement') || (hasExactTime(clause) && direction !== 'today');
}

function canInterruptStory(right: ClassifiedClause): boolean {
  if (right.kind === 'query')
    return (
      right.clause.hasSignal('recordNoun', 'ownRecord') ||
      getDateDirection(right.clause.time) === 'future'
    );
  return isCommand(right.clause) || isDefinitePlan(right);
}

/** A remark is kept out of the title before it: "Dentist at 2. I hate going there." */
function startsRemark(left: ClassifiedClause, right: ClassifiedClause): boolean {
  if (!isAddition(left) || !isSelfContained(left)) return false;
  const isSentence =
    isNarrative(right) || (!right.clause.time && right.clause.hasSignal('fullSentence'));
  return (
    isSentence && (left.kind === 'createEvent' || SENTENCE_END_PATTERN.test(left.clause.sourceText))
  );
}

function startsRequest(left: ClassifiedClause, right: ClassifiedClause): boolean {
  if (isNarrative(left)) return canInterruptStory(right);
  const { connective } = left.clause.vocabulary.speech;
  if (!connective.test(`${left.clause.sourceText}\n${right.clause.sourceText}`)) {
    const isTimedPair = hasExactTime(left.clause) && hasExactTime(right.clause);
    return isTimedPair && left.kind === 'createEvent' && isAddition(right) && isSelfContained(left);
  }
  if (!left.kind)
    return (
      !left.clause.time &&
      left.clause.hasSignal('fullSentence', 'foreignCommand') &&
      isCommand(right.clause)
    );
  if (!isAddition(left)) return left.kind !== 'image' || isCommand(right.clause);
  if (!isSelfContained(left)) return false;
  // "Remind me to call the gym and cancel my order" is one reminder.
  if (!isAddition(right))
    return (
      left.kind === 'createEvent' || right.clause.hasSignal('recordNoun', 'planNoun', 'question')
    );
  return (
    isCommand(right.clause) ||
    right.clause.hasSignal('obligation') ||
    hasCompetingTimes(left.clause, right.clause)
  );
}

function startsClause(left: ClassifiedClause, right: ClassifiedClause): boolean {
  if (right.clause.vocabulary.speech.backReference.test(right.clause.text)) return false;
  if (!right.kind || isNarrative(right)) return startsRemark(left, right);
  return startsRequest(left, right) && isSelfContained(right);
}

/** Cuts at every possible boundary, then rejoins the fragments that are not clauses of their own. */
export function splitClauses(maskedText: string, context: ParseContext): ClassifiedClause[] {
  const [firstFragment = '', ...fragments] = maskedText.split(
    context.vocabulary.speech.clauseBoundary,
  );
  const clauses: ClassifiedClause[] = [];
  let text = firstFragment;
  let opening = classifyText(text, context);
  const closeClause = (): ClassifiedClause =>
    opening.clause.sourceText === text ? opening : classifyText(text, context);

  for (const fragment of fragments) {
    const next = classifyText(fragment, context);
    if (startsClause(opening, next)) {
      clauses.push(closeClause());
      text = fragment;
      opening = next;
    } else {
      text += ` ${fragment}`;
      if (opening.clause.sourceText.length < MAX_OPENING_LENGTH)
        opening = classifyText(text, context);
    }
  }
  return [...clauses, closeClause()];
}
