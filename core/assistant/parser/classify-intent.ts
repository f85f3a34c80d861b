import { chooseCreation } from './choose-creation';
import { classifyStatement, classifyStory } from './classify-statement';
import type { Clause, IntentKind } from './clause';
import { hasExactTime, isOffTopic, isQuestion, isUnfamiliarOrder } from './clause-traits';
import { getDateDirection } from './date-direction';

/** Returns the kind of a clause that it recognises, or null to leave the clause to later rules. */
type Rule = (clause: Clause) => IntentKind | null;

/** Commands whose object is free text, in which any other command word may occur. */
function classifyDictation(clause: Clause): IntentKind | null {
  if (clause.hasSignal('diaryCommand')) return 'createDiaryEntry';
  if (clause.hasSignal('taskCommand')) return 'createTask';
  return clause.hasSignal('imageCommand') ? 'image' : null;
}

/** A time phrase can ask for a change by its own wording: "요가 7시로", "it ends at 5". */
function isNewTime(clause: Clause): boolean {
  const phraseText = clause.times.at(-1)?.sourceText ?? '';
  const isEndOnly = Boolean(clause.time?.endClock) && !clause.time?.clock;
  const isChange = isEndOnly || clause.vocabulary.references.newTime.test(phraseText);
  return isChange && clause.hasSignal('timeChoice');
}

function classifyEdit(clause: Clause): IntentKind | null {
  if (clause.hasSignal('completeCommand')) return 'complete';
  if (isOffTopic(clause)) return null;
  if (clause.vocabulary.references.reminderRemoval.test(clause.text)) return 'update';
  if (clause.hasSignal('deleteCommand')) return 'delete';
  return clause.hasSignal('updateCommand') || isNewTime(clause) ? 'update' : null;
}

function classifyReminder(clause: Clause): IntentKind | null {
  if (clause.time && clause.vocabulary.fields.eventReminder.test(clause.text)) return 'createEvent';
  if (clause.hasSignal('remindCommand')) return 'createReminder';
  if (isOffTopic(clause)) return null;
  if (clause.hasSignal('notifyCommand')) return 'createReminder';
  if (!clause.hasSignal('tellCommand')) return null;
  if (hasExactTime(clause) || clause.hasSignal('chore')) return 'createReminder';
  // "내일 아침에 우산 알려줘" names a moment, and nothing that could be looked up.
  const isLater = Boolean(clause.time?.dayPart) && getDateDirection(clause.time) === 'future';
  const isLookup = clause.hasSignal('recordNoun', 'agendaPhrase', 'generalQuestion');
  return isLater && !isLookup ? 'createReminder' : null;
}

function classifyAddition(clause: Clause): IntentKind | null {
  if (isOffTopic(clause)) return null;
  if (clause.hasSignal('addCommand')) return chooseCreation(clause);
  if (!clause.hasSignal('makeCommand') || isUnfamiliarOrder(clause)) return null;
  const hasRecordObject = clause.hasSignal('recordNoun', 'planNoun') || hasExactTime(clause);
  return hasRecordObject ? chooseCreation(clause) : null;
}

function classifyCommand(clause: Clause): IntentKind | null {
  if (clause.hasSignal('question')) return null;
  return classifyEdit(clause) ?? classifyReminder(clause) ?? classifyAddition(clause);
}

function isAboutWorld(clause: Clause): boolean {
  return clause.hasSignal('foreignTopic', 'generalQuestion') && !clause.hasSignal('ownRecord');
}

function classifyQuery(clause: Clause): IntentKind | null {
  const isInquiry = isQuestion(clause) || clause.hasSignal('lookupCommand');
  if (!isInquiry || isAboutWorld(clause)) return null;
  if (clause.vocabulary.references.discussedQuestion.test(clause.text)) return 'query';
  return clause.hasSignal('recordNoun', 'agendaPhrase', 'ownRecord') ? 'query' : null;
}

/** Any other mention of the records shows them, unless it speaks of deleting them. */
function classifyMention(clause: Clause): IntentKind | null {
  if (!clause.hasSignal('recordNoun') || isAboutWorld(clause)) return null;
  if (clause.hasSignal('deleteWord')) return 'delete';
  return clause.hasSignal('foreignCommand') && !clause.hasSignal('ownRecord') ? null : 'query';
}

/** In order of precedence. */
const RULES: Rule[] = [
  classifyDictation,
  classifyStory,
  classifyCommand,
  classifyQuery,
  classifyStatement,
  classifyMention,
];

/** The kind of request in a clause, or null when it is out of scope. */
export function classifyIntent(clause: Clause): IntentKind | null {
  for (const applyRule of RULES) {
    const kind = applyRule(clause);
    if (kind) return kind;
  }
  return null;
}
