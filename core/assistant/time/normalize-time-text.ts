import type { TextRewrite } from './time-grammar';

export interface NormalizedText {
  text: string;
  /** Maps an index of `text`, or its length, to the index in the original text. */
  toSourceIndex: (index: number) => number;
}

function applyRewrite(input: NormalizedText, { pattern, replace }: TextRewrite): NormalizedText {
  const matches = [...input.text.matchAll(pattern)];
  if (matches.length === 0) return input;

  const inputIndexes: number[] = [];
  let text = '';
  let cursor = 0;
  function copyUntil(endIndex: number): void {
    text += input.text.slice(cursor, endIndex);
    for (; cursor < endIndex; cursor += 1) inputIndexes.push(cursor);
  }

  for (const match of matches) {
    copyUntil(match.index);
    text += replace(match.slice(1));
    while (inputIndexes.length < text.length) inputIndexes.push(match.index);
    cursor += match[0].length;
  }
  copyUntil(input.text.length);

  return {
    text,
    toSourceIndex: (index) => input.toSourceIndex(inputIndexes[index] ?? input.text.length),
  };
}

const COMMON_REWRITES: TextRewrite[] = [
  { pattern: /\s{2,}|[^\S ]/, replace: () => ' ' },
  { pattern: /[–—~～]/, replace: () => '-' },
  { pattern: /’/, replace: () => "'" },
  // No time is this long, and each digit of the run would be a candidate.
  { pattern: /[\d:./-]{40,}/, replace: () => '#' },
];

// `toLowerCase` changes the length of some letters outside ASCII, which would shift the spans.
const ASCII_UPPERCASE = /[A-Z]+/g;

/** Returns a function that lowercases a text, collapses its whitespace and applies `rewrites`. */
export function createNormalizer(rewrites: TextRewrite[]): (text: string) => NormalizedText {
  const globalRewrites = [...COMMON_REWRITES, ...rewrites].map(({ pattern, replace }) => ({
    pattern: new RegExp(pattern.source, 'g'),
    replace,
  }));
  return (text) =>
    globalRewrites.reduce(applyRewrite, {
      text: text.replace(ASCII_UPPERCASE, (letters) => letters.toLowerCase()),
      toSourceIndex: (index) => index,
    });
}
