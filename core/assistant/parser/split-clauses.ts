import { classifyIntent } from './classify-intent';
import { type ClassifiedClause, createClause, type ParseContext } from './clause';
import { startsClause } from './clause-boundary';
import { listMaskedTimes } from './mask-times';

/** A clause's opening decides its kind. The bound keeps splitting linear in the text's length. */
const MAX_OPENING_LENGTH = 200;

function classifyText(maskedText: string, context: ParseContext): ClassifiedClause {
  const clause = createClause(maskedText, context);
  return { clause, kind: classifyIntent(clause) };
}

/** A cheap test that spares most fragments of a long story their classification. */
function mayInterruptStory(fragment: string, context: ParseContext): boolean {
  if (context.vocabulary.speech.directRequest.test(fragment)) return true;
  return listMaskedTimes(fragment, context.timesByPlaceholder).some(
    ({ expression }) => expression.date,
  );
}

/** The classified fragment if it starts a new clause after `opening`, else null. */
function findNextOpening(opening: ClassifiedClause, fragment: string): ClassifiedClause | null {
  if (opening.kind === 'createDiaryEntry' && !mayInterruptStory(fragment, opening.clause))
    return null;
  const candidate = classifyText(fragment, opening.clause);
  return startsClause(opening, candidate) ? candidate : null;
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
  let text = firstFragment;
  let opening = classifyText(text, context);
  for (const fragment of fragments) {
    const nextOpening = findNextOpening(opening, fragment);
    if (nextOpening) {
      clauses.push(completeClause(opening, text));
      text = fragment;
      opening = nextOpening;
      continue;
    }
    const isOpeningShort = text.length < MAX_OPENING_LENGTH;
    text += ` ${fragment}`;
    if (isOpeningShort) opening = classifyText(text, context);
  }
  return [...clauses, completeClause(opening, text)];
}
