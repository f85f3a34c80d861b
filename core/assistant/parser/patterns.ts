// Pattern sources for the private-use characters that `maskTimes` puts in place of time phrases.
/** A point in time: "Friday at 2", "in ten minutes". */
export const TIME = '[\\uE000-\\uE7FF]';
/** A length of time: "for an hour". */
export const AMOUNT = '[\\uE800-\\uEFFF]';
/** A length of time before something: "an hour before". */
export const LEAD = '[\\uF000-\\uF7FF]';
export const PLACEHOLDER = '[\\uE000-\\uF7FF]';

/** Pattern source for a run of any text. The bound keeps matching linear in the text's length. */
export const GAP = '.{0,80}?';

/** Like `GAP`, without crossing a time phrase. */
export const UNTIMED_GAP = '[^\\uE000-\\uF7FF]{0,60}?';

const UNNAMED_GROUP_PATTERN = /\((?!\?)/g;
const IRREGULAR_WHITESPACE_PATTERN = /\s{2,}|[^\S ]/g;
const LOWERCASE_START_PATTERN = /^[a-z](?![a-z]*[A-Z가-힣])/;
const EDGE_PUNCTUATION_PATTERN = /^[\s,.:;!?…~–—-]+|(?<![\s,.:;!?…~–—-])[\s,.:;!?…~–—-]+$/g;

/** Joins pattern sources into one group of alternatives. Only named groups capture. */
export function joinAlternatives(...sources: string[]): string {
  return `(${sources.join('|')})`.replace(UNNAMED_GROUP_PATTERN, '(?:');
}

/** Compiles alternatives that match whole words. */
export function compileEnglish(...sources: string[]): RegExp {
  return new RegExp(`(?<![\\w'])${joinAlternatives(...sources)}(?!\\w|['-]\\w)`, 'i');
}

/** Compiles alternatives in which a space is optional, because recognisers space Korean freely. */
export function compileKorean(...sources: string[]): RegExp {
  return new RegExp(joinAlternatives(...sources).replaceAll(' ', '\\s?'), 'i');
}

export function collapseWhitespace(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE_PATTERN, ' ').trim();
}

export function trimPunctuation(text: string): string {
  return collapseWhitespace(text).replace(EDGE_PUNCTUATION_PATTERN, '');
}

/** Removes every match. `pattern` must have no named group. */
export function removeMatches(text: string, pattern: RegExp): string {
  return trimPunctuation(text.split(pattern).join(' '));
}

const MAX_AFFIX_COUNT = 12;

/** Removes matches of a pattern anchored to either end of `text`, until the ends match no more. */
export function removeAffixes(text: string, pattern: RegExp): string {
  let remainder = trimPunctuation(text);
  for (let count = 0; count < MAX_AFFIX_COUNT && pattern.test(remainder); count += 1) {
    remainder = trimPunctuation(remainder.replace(pattern, ''));
  }
  return remainder;
}

/** Pairs of a value and the pattern that selects it, in order of precedence. */
export type PatternTable<Value> = readonly (readonly [Value, RegExp])[];

export function findTableValue<Value>(table: PatternTable<Value>, text: string): Value | undefined {
  return table.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Capitalises the first word, unless it has capitals of its own, as "iPhone" has. */
export function capitalizeText(text: string): string {
  return text.replace(LOWERCASE_START_PATTERN, (letter) => letter.toUpperCase());
}

/** Pairs of a pattern and its replacement for `String.replace`. */
export type Rewrites = readonly (readonly [RegExp, string])[];

export function applyFirstRewrite(text: string, rewrites: Rewrites): string {
  const rewrite = rewrites.find(([pattern]) => pattern.test(text));
  return rewrite ? text.replace(...rewrite) : text;
}
