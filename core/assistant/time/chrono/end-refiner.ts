import type { Refiner } from 'chrono-node/en';

import { applyDayPart } from '../clock-time';
import type { TimeGrammar } from '../time-grammar';

import { getSurroundings, isTimePart, type ParsingContext, TimePart } from './time-part';

/** `part` as an end time whose span includes its wording, or null if it is not worded as one. */
function readEnd(context: ParsingContext, part: TimePart, grammar: TimeGrammar): TimePart | null {
  const { clock, dayPart, date, endClock } = part.expression;
  if (!clock || date || endClock) return null;
  const { before, after } = getSurroundings(context.text, part.index, part.endIndex);
  const prefix = grammar.endWording.before.exec(before);
  const suffix = grammar.endWording.after.exec(after);
  if (!prefix || !suffix) return null;
  return new TimePart(context, {
    startIndex: part.index - prefix[0].length,
    endIndex: part.endIndex + suffix[0].length,
    expression: { endClock: applyDayPart(clock, dayPart) },
  });
}

/** "It ends at 5", "5시에 끝나": after a start time, or opening a follow-up message. */
export function createEndRefiner(grammar: TimeGrammar): Refiner {
  return {
    refine: (context, results) =>
      results.filter(isTimePart).map((part, index, parts) => {
        const end = readEnd(context, part, grammar);
        const followsStart = Boolean(parts[index - 1]?.expression.clock);
        return end && (followsStart || end.index === 0) ? end : part;
      }),
  };
}
