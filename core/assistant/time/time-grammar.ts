import type { Parser } from 'chrono-node/en';

import type { DayPart, TimeExpression } from './time-expression';

/** The capture groups of a match, in order. */
export type Captures = (string | undefined)[];

/** The normalised text on each side of a match, cut to a bounded length. */
export interface Surroundings {
  before: string;
  after: string;
}

/** Replaces every match of `pattern`. Context goes in lookarounds, to keep spans exact. */
export interface TextRewrite {
  pattern: RegExp;
  replace: (captures: Captures) => string;
}

/** Reads one part of a time phrase from normalised text. */
export interface TimeRule {
  pattern: RegExp;
  /** Returns null when the match is not a time. */
  read: (captures: Captures, surroundings: Surroundings) => TimeExpression | null;
  /** A tentative part, such as a bare "3", counts only in a range, a correction or an answer. */
  isTentative?: (captures: Captures, surroundings: Surroundings) => boolean;
}

/** Everything that `extractTimes` knows about one language. */
export interface TimeGrammar {
  /** Applied in order, before any parser. */
  rewrites: TextRewrite[];
  /** chrono-node's own parsers, which read calendar dates and offsets. */
  builtInParsers: Parser[];
  rules: TimeRule[];
  /** Whether `match` begins a word. chrono-node cuts the text, so a rule's pattern cannot tell. */
  startsWord: (before: string, match: string) => boolean;
  /** Each gap pattern matches the whole text between two parts that it joins. */
  adjacentGap: RegExp;
  correctionGap: RegExp;
  isRangeGap: (gap: string, surroundings: Surroundings) => boolean;
  /** The words on each side of a clock time that make it the end of an earlier plan. */
  endWording: Record<keyof Surroundings, RegExp>;
  /** Whether a date may follow its clock time, as in "at 3 tomorrow". */
  allowsTrailingDate: boolean;
  /** Returns the preposition that ends `before` and belongs to `phrase`, or an empty string. */
  findPreposition: (before: string, phrase: string) => string;
  /** Matches the particles or adverbs that directly follow a phrase. */
  suffix: RegExp;
}

/** Words of a title that imply a time. */
export interface CueWords {
  dayParts: { pattern: RegExp; dayPart: DayPart }[];
  /** Plans that are kept within business hours. */
  daytime: RegExp;
  /** Plans that happen at any hour, where a wrong guess is costly. */
  anyHour: RegExp;
  allDay: RegExp;
  /** All-day plans that fill a named week or weekend. */
  multiDay: RegExp;
  /** Words that give an all-day plan an hour again, as in "birthday party". */
  timed: RegExp;
}
