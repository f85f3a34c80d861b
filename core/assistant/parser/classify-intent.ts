import type { Intent } from '../intent';
import { type Clause, countWords, hasExactTime, hasFeeling, isCommand } from './clause';
import { getDateDirection } from './date-direction';
import { removePlaceholders, unmaskTimes } from './mask-times';
import { findTableValue } from './patterns';

export type IntentKind = Exclude<Intent['kind'], 'smallTalk'>;

/** Returns the kind of a clause that it recognises, or null to leave the clause to later rules. */
type Rule = (clause: Clause) => IntentKind | null;

/** Requests to an assistant are shorter than this; longer speech is someone telling a story. */
const MIN_STORY_WORD_COUNT = 20;
const MIN_REFLECTION_WORD_COUNT = 10;
const MAX_BARE_PLAN_WORD_COUNT = 12;

const SINGLE_QUESTION_PATTERN = /^(?:[^.!]|\.(?! [A-Z가-힣]))*\?$/;

function isQuestion(clause: Clause): boolean {
  if (clause.hasSignal('question') || hasQuestionMark(clause)) return true;
  return clause.hasSignal('impliedQuestion') && !hasExactTime(clause);
}

function hasQuestionMark(clause: Clause): boolean {
  return SINGLE_QUESTION_PATTERN.test(clause.sourceText);
}

function isOffTopic(clause: Clause): boolean {
  if (!clause.hasSignal('foreignTopic') || clause.hasSignal('recordNoun', 'planNoun')) return false;
  const isNotedChore =
    clause.hasSignal('chore') && clause.hasSignal('addCommand', 'tellCommand', 'notifyCommand');
  return !isNotedChore;
}

function hasTaskField({ text, vocabulary, timesByPlaceholder }: Clause): boolean {
  const { priorities, deadline } = vocabulary.fields;
  return (
    findTableValue(priorities, text) !== undefined ||
    deadline.test(unmaskTimes(text, timesByPlaceholder))
  );
}

function chooseEventOrTask(clause: Clause): IntentKind {
  const recordType = findTableValue(clause.vocabulary.fields.recordTypes, clause.text);
  if (recordType === 'task') return 'createTask';
  if (clause.hasSignal('calendarCommand')) return 'createEvent';
  const isChore = clause.hasSignal('chore', 'obligation');
  if (!isChore && clause.hasSignal('planNoun') && hasExactTime(clause)) return 'createEvent';
  if (hasTaskField(clause)) return 'createTask';
  if (isChore && clause.time?.offsetMin) return 'createReminder';
  if (hasExactTime(clause)) return 'createEvent';
  if (isChore) return 'createTask';
  return clause.time || clause.hasSignal('planNoun') ? 'createEvent' : 'createTask';
}

function classifyDictation(clause: Clause): IntentKind | null {
  if (clause.hasSignal('diaryCommand')) return 'createDiaryEntry';
  return clause.hasSignal('imageCommand') ? 'image' : null;
}

/** Runs early because a story may open like a command: "Read a great book and loved it". */
function classifyStory(clause: Clause): IntentKind | null {
  if (!clause.hasSignal('pastTense') || !clause.hasSignal('personalStory')) return null;
  if (clause.hasSignal('question') || isCommand(clause)) return null;
  if (countWords(clause) >= MIN_STORY_WORD_COUNT && !clause.hasSignal('lookupCommand'))
    return 'createDiaryEntry';
  const isRequest = clause.hasSignal('recordNoun', 'addressee') || hasQuestionMark(clause);
  return !isRequest && hasFeeling(clause) ? 'createDiaryEntry' : null;
}

function classifyEdit(clause: Clause): IntentKind | null {
  if (clause.hasSignal('question')) return null;
  if (clause.hasSignal('completeCommand')) return 'complete';
  if (isOffTopic(clause)) return null;
  if (clause.hasSignal('deleteCommand')) return 'delete';
  return clause.hasSignal('updateCommand') ? 'update' : null;
}

function classifyReminder(clause: Clause): IntentKind | null {
  if (clause.hasSignal('question')) return null;
  if (clause.time && clause.vocabulary.fields.eventReminder.test(clause.text)) return 'createEvent';
  if (clause.hasSignal('remindCommand')) return 'createReminder';
  if (isOffTopic(clause)) return null;
  if (clause.hasSignal('notifyCommand')) return 'createReminder';
  return clause.hasSignal('tellCommand') && (hasExactTime(clause) || clause.hasSignal('chore'))
    ? 'createReminder'
    : null;
}

function classifyAddition(clause: Clause): IntentKind | null {
  if (clause.hasSignal('question')) return null;
  if (clause.hasSignal('addCommand')) {
    return isOffTopic(clause) && !clause.time ? null : chooseEventOrTask(clause);
  }
  if (!clause.hasSignal('makeCommand') || isOffTopic(clause)) return null;
  return clause.hasSignal('recordNoun', 'planNoun') || hasExactTime(clause)
    ? chooseEventOrTask(clause)
    : null;
}

function isAboutWorld(clause: Clause): boolean {
  return clause.hasSignal('foreignTopic', 'generalQuestion') && !clause.hasSignal('ownRecord');
}

function classifyQuery(clause: Clause): IntentKind | null {
  const isInquiry = isQuestion(clause) || clause.hasSignal('lookupCommand');
  if (!isInquiry || isAboutWorld(clause)) return null;
  return clause.hasSignal('recordNoun', 'agendaPhrase', 'ownRecord') ? 'query' : null;
}

function classifyChoreReport(clause: Clause): IntentKind | null {
  return clause.hasSignal('choreReport') && !clause.hasSignal('planStatement') ? 'complete' : null;
}

/** A plan or a chore that is only named: "Dentist Thursday at 2", "Buy milk". */
function classifyNote(clause: Clause): IntentKind | null {
  if (countWords(clause) > MAX_BARE_PLAN_WORD_COUNT || removePlaceholders(clause.text) === '')
    return null;
  if (clause.hasSignal('chore')) return chooseEventOrTask(clause);
  const isFullyTimed =
    hasExactTime(clause) && Boolean(clause.time?.date ?? clause.hasSignal('planNoun'));
  if (clause.hasSignal('pastTense') || (clause.hasSignal('fullSentence') && !isFullyTimed))
    return null;
  if (!hasExactTime(clause) && hasFeeling(clause)) return null;
  return isSpecific(clause) || (clause.time && hasTaskField(clause))
    ? chooseEventOrTask(clause)
    : null;
}

function isSpecific(clause: Clause): boolean {
  if (!clause.time) return false;
  return hasExactTime(clause) || Boolean(clause.time.isAllDay) || clause.hasSignal('planNoun');
}

function classifyPlan(clause: Clause): IntentKind | null {
  if (getDateDirection(clause.time) === 'past' || countWords(clause) >= MIN_STORY_WORD_COUNT)
    return null;
  if (clause.hasSignal('obligation')) return chooseEventOrTask(clause);
  if (clause.hasSignal('tentative') || isOffTopic(clause)) return null;
  return clause.hasSignal('planStatement') && isSpecific(clause)
    ? 'createEvent'
    : classifyNote(clause);
}

function classifyDescription(clause: Clause): IntentKind | null {
  const wordCount = countWords(clause);
  if (wordCount >= MIN_STORY_WORD_COUNT) return 'createDiaryEntry';
  const isPast = clause.hasSignal('pastTense');
  if (
    clause.hasSignal('addressee') ||
    (clause.hasSignal('foreignTopic') && !(isPast && clause.hasSignal('narration')))
  )
    return null;
  if (!clause.hasSignal('personalStory'))
    return isPast && hasFeeling(clause) ? 'createDiaryEntry' : null;
  return isPast || wordCount >= MIN_REFLECTION_WORD_COUNT || hasFeeling(clause)
    ? 'createDiaryEntry'
    : null;
}

function classifyStatement(clause: Clause): IntentKind | null {
  if (isQuestion(clause) || clause.hasSignal('foreignCommand')) return null;
  // "Open house Saturday at 2" only starts like a lookup.
  if (clause.hasSignal('lookupCommand') && (!hasExactTime(clause) || clause.hasSignal('addressee')))
    return null;
  return classifyChoreReport(clause) ?? classifyPlan(clause) ?? classifyDescription(clause);
}

/** Showing the records is the safe reading of any other mention of them. */
function classifyMention(clause: Clause): IntentKind | null {
  return clause.hasSignal('recordNoun') &&
    !clause.hasSignal('foreignCommand') &&
    !isAboutWorld(clause)
    ? 'query'
    : null;
}

/** In order of precedence: explicit commands, then questions, then plain statements. */
const RULES: Rule[] = [
  classifyDictation,
  classifyStory,
  classifyEdit,
  classifyReminder,
  classifyAddition,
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
