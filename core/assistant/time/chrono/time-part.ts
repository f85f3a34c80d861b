import { type Parser, ParsingResult } from 'chrono-node/en';

import { type TimeExpression, timeExpressionSchema, type TimePhrase } from '../time-expression';
import type { Surroundings } from '../time-grammar';

// chrono-node's locale entry points do not export this class.
export type ParsingContext = Parameters<Parser['pattern']>[0];

// A fixed bound keeps extraction linear in the length of the text.
const SURROUNDINGS_LENGTH = 60;

export function getSurroundings(text: string, startIndex: number, endIndex: number): Surroundings {
  return {
    before: text.slice(Math.max(0, startIndex - SURROUNDINGS_LENGTH), startIndex),
    after: text.slice(endIndex, endIndex + SURROUNDINGS_LENGTH),
  };
}

/** A chrono-node result that keeps the time as it was said, independent of any reference date. */
export class TimePart extends ParsingResult {
  readonly endIndex: number;
  readonly expression: TimeExpression;
  /** See `TimeRule.isTentative`. */
  readonly isTentative: boolean;

  constructor(context: ParsingContext, phrase: TimePhrase, isTentative = false) {
    const { startIndex, endIndex, expression } = phrase;
    super(context.reference, startIndex, context.text.slice(startIndex, endIndex));
    this.endIndex = endIndex;
    this.expression = expression;
    this.isTentative = isTentative;
  }
}

export function isTimePart(result: unknown): result is TimePart {
  return result instanceof TimePart;
}

/** Rejects values outside their range, such as the 45th day of a month. */
export function isValidExpression(expression: TimeExpression | null): expression is TimeExpression {
  return expression !== null && timeExpressionSchema.safeParse(expression).success;
}
