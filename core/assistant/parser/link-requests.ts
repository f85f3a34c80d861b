import type { IntentKind } from './classify-intent';
import { type Clause, countWords } from './clause';
import { detectMood } from './detect-mood';

export interface Request {
  kind: IntentKind;
  clause: Clause;
}

const MIN_ENTRY_WORD_COUNT = 15;

/** "My plans changed, cancel the dentist" gives a reason and is no diary entry. */
function isAside({ kind, clause }: Request): boolean {
  if (kind === 'query') return !clause.time && !clause.hasSignal('question');
  if (kind !== 'createDiaryEntry' || clause.hasSignal('diaryCommand')) return false;
  const describesDay = Boolean(clause.time?.date) && clause.hasSignal('pastTense');
  return (
    !describesDay &&
    countWords(clause) < MIN_ENTRY_WORD_COUNT &&
    detectMood(clause.text, clause.vocabulary) === null
  );
}

function isTimed({ kind }: Request): boolean {
  return kind === 'createEvent' || kind === 'createReminder';
}

/** "Remind me to call Mom at 3 and take my pills at 5" says its command once for two reminders. */
function shareCommand(request: Request, index: number, requests: Request[]): Request {
  const { clause } = request;
  const neighbor = requests[clause.vocabulary.speech.isVerbFinal ? index + 1 : index - 1];
  const isBare = !clause.hasSignal(
    'addCommand',
    'makeCommand',
    'planNoun',
    'planStatement',
    'obligation',
  );
  const isShared = request.kind === 'createEvent' && neighbor?.kind === 'createReminder' && isBare;
  return isShared ? { kind: 'createReminder', clause } : request;
}

function carryDate(request: Request, previous: Request | undefined): Request {
  const { time } = request.clause;
  const date = previous && isTimed(previous) ? previous.clause.time?.date : null;
  if (!date || !isTimed(request) || !time || time.date || time.offsetMin) return request;
  return { ...request, clause: { ...request.clause, time: { ...time, date } } };
}

/** Applies what the requests of one utterance mean for each other. */
export function linkRequests(requests: Request[]): Request[] {
  const mainRequests = requests.filter(
    (request, index) => index === requests.length - 1 || !isAside(request),
  );
  const linkedRequests: Request[] = [];
  for (const request of mainRequests.map(shareCommand)) {
    linkedRequests.push(carryDate(request, linkedRequests.at(-1)));
  }
  return linkedRequests;
}
