import { type ClassifiedClause, type Clause, createClause, type IntentKind } from './clause';
import { countWords, hasFeeling, isCommand, isNarrative } from './clause-traits';

export interface Request {
  clause: Clause;
  kind: IntentKind;
}

const MIN_ENTRY_WORD_COUNT = 15;
/** A full stop, which the next sentence's conjunction may follow. */
const SENTENCE_END_PATTERN = /\.( \S+)?$/;

/** A reason or a step beside the request: "my plans changed, …", "open my calendar and …". */
function isAside({ kind, clause }: ClassifiedClause): boolean {
  if (kind === 'query') return !clause.time && !clause.hasSignal('question');
  if (kind !== 'createDiaryEntry' || clause.hasSignal('diaryCommand')) return false;
  const describesDay = Boolean(clause.time?.date) && clause.hasSignal('pastTense');
  return !describesDay && countWords(clause) < MIN_ENTRY_WORD_COUNT && !hasFeeling(clause);
}

/** "Remind me to call Mom at 3 and take my pills at 5" says its command once for two reminders. */
function shareCommands(requests: Request[]): Request[] {
  const isVerbFinal = requests[0]?.clause.vocabulary.speech.isVerbFinal;
  const sharedRequests: Request[] = [];
  for (const { kind, clause } of isVerbFinal ? [...requests].reverse() : requests) {
    const isBare =
      !isCommand(clause) && !clause.hasSignal('makeCommand', 'planNoun', 'planStatement');
    const neighbor = sharedRequests.at(-1);
    const earlierClause = isVerbFinal ? clause : neighbor?.clause;
    const isOneSentence = !SENTENCE_END_PATTERN.test(earlierClause?.sourceText ?? '');
    const isShared =
      kind === 'createEvent' && isBare && isOneSentence && neighbor?.kind === 'createReminder';
    sharedRequests.push({ kind: isShared ? 'createReminder' : kind, clause });
  }
  return isVerbFinal ? sharedRequests.reverse() : sharedRequests;
}

/** An utterance has one diary entry, which keeps all that was told, mentioned plans included. */
function mergeStory(requests: Request[], clauses: ClassifiedClause[]): Request[] {
  const entry = requests.find(({ kind }) => kind === 'createDiaryEntry');
  if (!entry || clauses.length === 1) return requests;
  const storyText = clauses
    .filter((part) => isNarrative(part) || (part.kind !== 'query' && !isCommand(part.clause)))
    .map(({ clause }) => clause.sourceText)
    .join(' ');
  // The entry keeps its own times, so that a plan's date cannot date it.
  const clause = { ...createClause(storyText, entry.clause), times: entry.clause.times };
  return [{ ...entry, clause }, ...requests.filter((request) => !isNarrative(request))];
}

/** The requests of one utterance, after applying what its clauses mean for each other. */
export function linkRequests(clauses: ClassifiedClause[]): Request[] {
  const requests = clauses.flatMap(({ kind, clause }) => (kind ? [{ kind, clause }] : []));
  const mainRequests =
    requests.length > 1 ? requests.filter((request) => !isAside(request)) : requests;
  return mergeStory(
    shareCommands(mainRequests.length > 0 ? mainRequests : requests.slice(-1)),
    clauses,
  );
}
