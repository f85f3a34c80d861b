import { PLACEHOLDER, trimPunctuation } from './patterns';

const LEADING_PLACEHOLDER_PATTERN = new RegExp(`^${PLACEHOLDER}`);
const MAX_REPLACED_WORD_COUNT = 4;

function applyCorrection(originalText: string, correctionText: string): string {
  const words = trimPunctuation(originalText).split(' ');
  const correction = trimPunctuation(correctionText);
  // Both time phrases stay: merging them keeps the date of "Friday at 2, no, at 3".
  const isAroundTime = [correction, words.at(-1) ?? ''].some((text) =>
    LEADING_PLACEHOLDER_PATTERN.test(text),
  );
  if (isAroundTime || correction === '') return [...words, correction].join(' ');

  const firstWord = correction.split(' ', 1)[0]?.toLowerCase();
  const restartIndex = words.map((word) => word.toLowerCase()).lastIndexOf(firstWord ?? '');
  const isRestart = restartIndex >= Math.max(0, words.length - MAX_REPLACED_WORD_COUNT);
  return [...words.slice(0, isRestart ? restartIndex : -1), correction].join(' ');
}

/**
 * Applies self-corrections. One that repeats a recent word restarts from it ("with Tom Lee, no,
 * with Ann"); any other replaces the previous word ("call Mom, I mean Dad").
 */
export function applyCorrections(text: string, correctionPattern: RegExp): string {
  return text.split(correctionPattern).reduce(applyCorrection).trim();
}
