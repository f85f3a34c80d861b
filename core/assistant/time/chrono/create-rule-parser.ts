import type { Parser } from 'chrono-node/en';

import type { TimeGrammar, TimeRule } from '../time-grammar';

import { getSurroundings, isValidExpression, TimePart } from './time-part';

const ENDS_IN_NUMBER = /(?:[\d$#]|\d[.:/])$/;
const STARTS_WITH_DIGIT = /^\d/;

/** Adapts a rule to a chrono-node parser. A match never starts inside a word or number. */
export function createRuleParser(rule: TimeRule, { startsWord }: TimeGrammar): Parser {
  return {
    pattern: () => rule.pattern,
    extract: (context, match) => {
      const startIndex = match.index ?? 0;
      const endIndex = startIndex + match[0].length;
      const surroundings = getSurroundings(context.text, startIndex, endIndex);
      if (STARTS_WITH_DIGIT.test(match[0]) && ENDS_IN_NUMBER.test(surroundings.before)) return null;
      if (!startsWord(surroundings.before, match[0])) return null;

      const captures = match.slice(1);
      const expression = rule.read(captures, surroundings);
      if (!isValidExpression(expression)) return null;
      const isTentative = rule.isTentative?.(captures, surroundings);
      return new TimePart(context, { startIndex, endIndex, expression }, isTentative);
    },
  };
}
