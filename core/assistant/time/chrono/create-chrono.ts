import { Chrono } from 'chrono-node/en';

import type { TimeGrammar } from '../time-grammar';

import { builtInResultRefiner } from './built-in-results';
import { createRuleParser } from './create-rule-parser';
import { createEndRefiner } from './end-refiner';
import {
  createAdjacencyRefiner,
  createCorrectionRefiner,
  createRangeRefiner,
  overlapRefiner,
} from './joining-refiners';

/** Extends a chrono-node locale with a grammar's rules. Every result is a `TimePart`. */
export function createChrono(grammar: TimeGrammar): Chrono {
  const adjacencyRefiner = createAdjacencyRefiner(grammar);
  return new Chrono({
    parsers: [
      ...grammar.rules.map((rule) => createRuleParser(rule, grammar)),
      ...grammar.builtInParsers,
    ],
    refiners: [
      builtInResultRefiner,
      overlapRefiner,
      adjacencyRefiner,
      createRangeRefiner(grammar),
      createCorrectionRefiner(grammar),
      // A range or a correction may have confirmed a tentative part: "Thursday" + "9-11am".
      adjacencyRefiner,
      createEndRefiner(grammar),
    ],
  });
}
