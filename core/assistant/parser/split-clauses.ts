import { classifyIntent, type IntentKind } from './classify-intent';
import { type Clause, createClause, hasExactTime, type ParseContext } from './clause';
import { getDateDirection } from './date-direction';
import { extractTarget } from './extract-reference';
import { extractTitle } from './extract-title';

/** A clause's opening decides its kind. The bound keeps splitting linear in the text's length. */
const MAX_OPENING_LENGTH = 200;

function hasTitle({ text, vocabulary }: Clause): boolean {
  return extractTitle(text, vocabulary) !== '';
}

/** Two clock times or two dates cannot belong to one record, whereas a date and a clock time can. */
function hasCompetingTimes(left: Clause, right: Clause): boolean {
  return (
    (hasExactTime(left) && hasExactTime(right)) || Boolean(left.time?.date && right.time?.date)
  );
}

function isExplicitAddition(clause: Clause): boolean {
  return clause.hasSignal('remindCommand', 'notifyCommand', 'addCommand');
}

function isDefinitePlan(clause: Clause): boolean {
  const { date, isRepeating } = clause.time ?? {};
  if (!date || isRepeating) return false;
  return (
    clause.hasSignal('planStatement') ||
    (hasExactTime(clause) && getDateDirection(clause.time) !== 'today')
  );
}

/** Whether a fragment is a request by itself, and not a detail of the one before it. */
function isSelfContained(fragment: Clause, kind: IntentKind): boolean {
  const { speech, fields } = fragment.vocabulary;
  if (speech.backReference.test(fragment.text)) return false;
  if (kind === 'update' || kind === 'delete' || kind === 'complete') {
    const { keywords, recordType } = extractTarget(fragment.text, fragment);
    return keywords.length > 0 || Boolean(recordType);
  }
  return hasTitle(fragment) || kind === 'query' || fields.alarm.test(fragment.text);
}

function canInterruptStory(fragment: Clause, kind: IntentKind): boolean {
  if (kind === 'createDiaryEntry') return false;
  if (kind === 'query') return fragment.hasSignal('recordNoun');
  if (kind === 'complete') return fragment.hasSignal('completeCommand');
  if (kind === 'createEvent' && isDefinitePlan(fragment)) return true;
  return kind === 'createEvent' || kind === 'createTask' ? isExplicitAddition(fragment) : true;
}

function canFollowRequest(
  left: Clause,
  leftKind: IntentKind,
  right: Clause,
  rightKind: IntentKind,
): boolean {
  if (!leftKind.startsWith('create'))
    return rightKind !== 'createDiaryEntry' && (leftKind !== 'image' || isExplicitAddition(right));
  if (!hasTitle(left) && !left.vocabulary.fields.alarm.test(left.text)) return false;
  if (rightKind === 'createDiaryEntry')
    return Boolean(right.time?.date) && right.hasSignal('pastTense');
  // "Remind me to call the gym and cancel my membership" is one reminder.
  if (!rightKind.startsWith('create'))
    return leftKind === 'createEvent' || right.hasSignal('recordNoun', 'planNoun', 'question');
  return (
    isExplicitAddition(right) || right.hasSignal('obligation') || hasCompetingTimes(left, right)
  );
}

function startsNewClause(getLeft: () => Clause, right: Clause): boolean {
  const rightKind = classifyIntent(right);
  if (!rightKind || !isSelfContained(right, rightKind)) return false;
  const left = getLeft();
  const leftKind = classifyIntent(left);
  if (
    leftKind === 'createDiaryEntry' ||
    (leftKind === 'complete' && !left.hasSignal('completeCommand'))
  )
    return canInterruptStory(right, rightKind);
  if (!left.vocabulary.speech.connective.test(`${left.sourceText}\n${right.sourceText}`)) {
    const isPair =
      leftKind === 'createEvent' &&
      rightKind.startsWith('create') &&
      rightKind !== 'createDiaryEntry';
    return isPair && hasExactTime(left) && hasExactTime(right) && hasTitle(left);
  }
  if (!leftKind)
    return (
      !left.time &&
      !left.hasSignal('planNoun') &&
      right.hasSignal(
        'remindCommand',
        'addCommand',
        'makeCommand',
        'deleteCommand',
        'updateCommand',
        'recordNoun',
      )
    );
  return canFollowRequest(left, leftKind, right, rightKind);
}

/** Cuts at every possible boundary, then rejoins the fragments that are not requests of their own. */
export function splitClauses(maskedText: string, context: ParseContext): Clause[] {
  const clauseTexts: string[] = [];
  let currentText = '';
  for (const fragment of maskedText.split(context.vocabulary.speech.clauseBoundary)) {
    const opening = currentText.slice(0, MAX_OPENING_LENGTH);
    if (
      opening !== '' &&
      startsNewClause(() => createClause(opening, context), createClause(fragment, context))
    ) {
      clauseTexts.push(currentText);
      currentText = fragment;
    } else {
      currentText = currentText === '' ? fragment : `${currentText} ${fragment}`;
    }
  }
  return [...clauseTexts, currentText].map((text) => createClause(text, context));
}
