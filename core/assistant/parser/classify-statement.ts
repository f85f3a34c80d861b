import { chooseCreation, hasTaskField } from './choose-creation';
import type { Clause, IntentKind } from './clause';
import {
  countWords,
  hasExactTime,
  hasFeeling,
  isCommand,
  isOffTopic,
  isQuestion,
  isUnfamiliarOrder,
} from './clause-traits';
import { getDateDirection } from './date-direction';
import { removePlaceholders } from './mask-times';

/** Requests to an assistant are shorter than this; longer speech is someone telling a story. */
const MIN_STORY_WORD_COUNT = 20;
/** A shorter remark in the present tense needs a feeling word to be a diary entry. */
const MIN_REFLECTION_WORD_COUNT = 10;
const MAX_NOTE_WORD_COUNT = 12;
const MAX_UNFAMILIAR_PLAN_WORD_COUNT = 4;

const STATEMENT_BREAK_PATTERN = /[a-z가-힣]{2}[.!]\s/;

/** Whether the clause shows a plan. The vaguer its time, the more its words must show. */
function isScheduled(clause: Clause): boolean {
  const { time } = clause;
  if (!time) return false;
  if (hasExactTime(clause) || time.isAllDay) return true;
  if (hasFeeling(clause) || clause.hasSignal('generalQuestion')) return false;
  if (clause.hasSignal('planNoun') || hasTaskField(clause)) return true;

  const isNamedDay = time.date?.kind === 'weekday' || time.date?.kind === 'calendar';
  const isAhead = getDateDirection(time) === 'future';
  if (clause.hasSignal('planStatement')) return isNamedDay || isAhead;
  const isShort = countWords(clause) <= MAX_UNFAMILIAR_PLAN_WORD_COUNT;
  return isShort && (isNamedDay || (isAhead && Boolean(time.dayPart)));
}

/** A plan or a chore that is only named: "Dentist Thursday at 2", "Buy milk". */
function isNote(clause: Clause): boolean {
  if (countWords(clause) > MAX_NOTE_WORD_COUNT || !removePlaceholders(clause.text)) return false;
  if (clause.hasSignal('chore')) return true;
  if (clause.hasSignal('pastTense') || !isScheduled(clause) || isUnfamiliarOrder(clause))
    return false;
  if (!clause.hasSignal('fullSentence')) return true;
  return hasExactTime(clause) && (Boolean(clause.time?.date) || clause.hasSignal('planNoun'));
}

function classifyPlan(clause: Clause): IntentKind | null {
  if (getDateDirection(clause.time) === 'past') return null;
  const isDatedObligation = clause.hasSignal('obligation') && clause.time !== null;
  if (isOffTopic(clause) && !isDatedObligation) return null;
  if (clause.hasSignal('obligation')) return chooseCreation(clause);
  if (clause.hasSignal('tentative')) return null;
  const isArrangement = clause.hasSignal('planStatement') && isScheduled(clause);
  return isArrangement || isNote(clause) ? chooseCreation(clause) : null;
}

/** "That was a great song" reacts to a service, whereas "I listened to songs" tells of the day. */
function isAboutOwnLife(clause: Clause): boolean {
  if (clause.hasSignal('addressee')) return false;
  return !clause.hasSignal('foreignTopic') || clause.hasSignal('narration');
}

/** A short diary entry is a statement that tells what happened or how the speaker feels. */
function isDescription(clause: Clause): boolean {
  if (!isAboutOwnLife(clause) || !clause.hasSignal('declarative')) return false;
  if (countWords(clause) === 1) return false;
  const direction = getDateDirection(clause.time);
  const isPast = clause.hasSignal('pastTense') || direction === 'past';
  const isPersonal = clause.hasSignal('personalStory');
  if (direction === 'future' && clause.hasSignal('recordNoun')) return hasFeeling(clause);
  if (isPast) return isPersonal || hasFeeling(clause);
  if (clause.hasSignal('foreignTopic')) return false;
  if (hasFeeling(clause)) return isPersonal || direction === 'today';
  const isReflection =
    countWords(clause) >= MIN_REFLECTION_WORD_COUNT && clause.hasSignal('narration');
  return isPersonal && isReflection && !clause.hasSignal('recordNoun');
}

function isPlainStory(clause: Clause): boolean {
  if (clause.hasSignal('recordNoun') && clause.hasSignal('lookupCommand', 'question')) return false;
  const isSeveralStatements =
    STATEMENT_BREAK_PATTERN.test(clause.text) && !clause.sourceText.endsWith('?');
  if (isSeveralStatements && clause.hasSignal('narration')) return true;
  if (isQuestion(clause)) return false;
  if (countWords(clause) >= MIN_STORY_WORD_COUNT) return true;
  return !clause.hasSignal('recordNoun') && hasFeeling(clause) && isDescription(clause);
}

/** A story that is plain even when it opens like a request: "Read a great book and loved it". */
export function classifyStory(clause: Clause): IntentKind | null {
  if (!clause.hasSignal('pastTense') || !clause.hasSignal('personalStory')) return null;
  return !isCommand(clause) && isPlainStory(clause) ? 'createDiaryEntry' : null;
}

/** A clause that neither commands nor asks: a finished chore, a plan or a diary entry. */
export function classifyStatement(clause: Clause): IntentKind | null {
  if (isQuestion(clause) || clause.hasSignal('foreignCommand')) return null;
  // "Open house Saturday at 2" only starts like a lookup.
  const isTimedNote = hasExactTime(clause) && !clause.hasSignal('addressee');
  if (clause.hasSignal('lookupCommand') && !isTimedNote) return null;

  if (countWords(clause) >= MIN_STORY_WORD_COUNT) return 'createDiaryEntry';
  if (clause.hasSignal('choreReport') && isAboutOwnLife(clause)) return 'complete';
  return classifyPlan(clause) ?? (isDescription(clause) ? 'createDiaryEntry' : null);
}
