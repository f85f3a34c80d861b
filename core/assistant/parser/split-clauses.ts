import { classifyIntent } from './classify-intent';
import { type ClassifiedClause, createClause, type ParseContext } from './clause';
import { isDefinite, startsClause } from './clause-boundary';
import { listMaskedTimes } from './mask-times';

/** A clause's opening decides its kind. The bounds keep splitting linear in the text's length. */
const MAX_OPENING_LENGTH = 200;
const MAX_OPENING_FRAGMENT_COUNT = 12;
/** Well above the number of actions that a message may hold. The last clause takes the rest. */
const MAX_CANDIDATE_COUNT = 60;

function classifyText(maskedText: string, context: ParseContext): ClassifiedClause {
  const clause = createClause(maskedText, context);
  return { clause, kind: classifyIntent(clause) };
}

/** A cheap test that spares most fragments of a story or a long clause their classification. */
function mayInterrupt(fragment: string, context: ParseContext): boolean {
  if (!fragment.includes(' ')) return false;
  if (context.vocabulary.speech.directRequest.test(fragment)) return true;
  const times = listMaskedTimes(fragment, context.timesByPlaceholder);
  return (
    times.some(({ expression }) => expression.date) && isDefinite(createClause(fragment, context))
  );
}

function completeClause(opening: ClassifiedClause, text: string): ClassifiedClause {
  if (opening.clause.sourceText === text) return opening;
  if (opening.kind === 'query' || !opening.kind) return classifyText(text, opening.clause);
  return { kind: opening.kind, clause: createClause(text, opening.clause) };
}

/** Cuts at every possible boundary, then rejoins the fragments that cannot stand alone. */
export function splitClauses(maskedText: string, context: ParseContext): ClassifiedClause[] {
  const [firstFragment = '', ...fragments] = maskedText.split(
    context.vocabulary.speech.clauseBoundary,
  );
  const clauses: ClassifiedClause[] = [];
  let candidateCount = 0;
  let parts = [firstFragment];
  let opening = classifyText(firstFragment, context);
  for (const fragment of fragments) {
    const isLong =
      parts.length >= MAX_OPENING_FRAGMENT_COUNT ||
      opening.clause.sourceText.length >= MAX_OPENING_LENGTH;
    const isStory = isLong || opening.kind === 'createDiaryEntry';
    const isCandidate =
      candidateCount < MAX_CANDIDATE_COUNT && (!isStory || mayInterrupt(fragment, context));
    const candidate = isCandidate ? classifyText(fragment, context) : null;
    if (candidate) candidateCount += 1;
    if (candidate && startsClause(opening, candidate)) {
      clauses.push(completeClause(opening, parts.join(' ')));
      parts = [fragment];
      opening = candidate;
    } else {
      parts.push(fragment);
      if (!isLong) opening = classifyText(parts.join(' '), context);
    }
  }
  return [...clauses, completeClause(opening, parts.join(' '))];
}
