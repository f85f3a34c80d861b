import type { Refiner } from 'chrono-node/en';

import { joinParts, joinRange } from '../join-time-expressions';
import { mergeTimeExpressions } from '../merge-time-expressions';
import type { TimeExpression } from '../time-expression';
import type { Surroundings, TimeGrammar } from '../time-grammar';

import { getSurroundings, isTimePart, type ParsingContext, TimePart } from './time-part';

const MAX_GAP_LENGTH = 40;

interface Neighbors {
  first: TimePart;
  second: TimePart;
  gap: string;
  surroundings: Surroundings;
}

/** Returns the expression of two neighbouring parts together, or null to leave them apart. */
type JoinNeighbors = (neighbors: Neighbors) => TimeExpression | null;

function joinPair(
  context: ParsingContext,
  first: TimePart,
  second: TimePart,
  join: JoinNeighbors,
): TimePart | null {
  if (second.index - first.endIndex > MAX_GAP_LENGTH) return null;
  const gap = context.text.slice(first.endIndex, second.index);
  const surroundings = getSurroundings(context.text, first.endIndex, second.endIndex);
  const expression = join({ first, second, gap, surroundings });
  if (!expression) return null;
  return new TimePart(context, { startIndex: first.index, endIndex: second.endIndex, expression });
}

function createJoiningRefiner(join: JoinNeighbors): Refiner {
  return {
    refine: (context, results) => {
      const parts: TimePart[] = [];
      for (const part of results.filter(isTimePart)) {
        const previous = parts.at(-1);
        const joined = previous && joinPair(context, previous, part, join);
        if (joined) parts.pop();
        parts.push(joined ?? part);
      }
      return parts;
    },
  };
}

/** Of two overlapping parts, keeps the longer; at equal length, the one that was found first. */
export const overlapRefiner: Refiner = {
  refine: (_context, results) => {
    const parts: TimePart[] = [];
    for (const part of results.filter(isTimePart)) {
      const previous = parts.at(-1);
      if (!previous || part.index >= previous.endIndex) parts.push(part);
      else if (part.text.length > previous.text.length) parts.splice(-1, 1, part);
    }
    return parts;
  },
};

/** "Thursday" + "2:30pm" + "for an hour". */
export function createAdjacencyRefiner(grammar: TimeGrammar): Refiner {
  return createJoiningRefiner(({ first, second, gap }) => {
    if (first.isTentative || second.isTentative || !grammar.adjacentGap.test(gap)) return null;
    if (!grammar.allowsTrailingDate && first.expression.clock && second.expression.date)
      return null;
    return joinParts(first.expression, second.expression);
  });
}

/** "3 to 4pm", "월요일부터 수요일까지". */
export function createRangeRefiner(grammar: TimeGrammar): Refiner {
  return createJoiningRefiner(({ first, second, gap, surroundings }) => {
    if (first.isTentative && second.isTentative) return null;
    if (!grammar.isRangeGap(gap, surroundings)) return null;
    return joinRange(first.expression, second.expression, grammar.allowsTrailingDate);
  });
}

function hasTimeOfDay({ clock, offsetMin }: TimeExpression): boolean {
  return Boolean(clock ?? offsetMin);
}

/** "At 2, no, 3". A correction replaces something, so both parts must have a field in common. */
export function createCorrectionRefiner(grammar: TimeGrammar): Refiner {
  return createJoiningRefiner(({ first, second, gap }) => {
    if (first.isTentative && second.isTentative) return null;
    if (!grammar.correctionGap.test(gap)) return null;
    // "In 10 minutes, no, 20 minutes".
    const { durationMin, offsetMin } = second.expression;
    if (first.expression.offsetMin && durationMin) return { offsetMin: durationMin };
    if (first.expression.durationMin && offsetMin) return { offsetMin };
    const replacesValue =
      Object.keys(second.expression).some((field) => field in first.expression) ||
      (!second.isTentative && hasTimeOfDay(first.expression) && hasTimeOfDay(second.expression));
    return replacesValue ? mergeTimeExpressions(first.expression, second.expression) : null;
  });
}
