import type { TranscriptLine } from '@core/records/meeting';
import { splitWords } from '@core/records/search-tokens';

/** A line such as `[BLANK_AUDIO]` or `(음악)`. */
const SOUND_LABEL_PATTERN = /^[[(][^\])]*[\])]$/;

/** What speech models commonly output for silence, without spaces and punctuation. */
const SILENCE_PHRASES = new Set([
  'you',
  'thankyou',
  'thanksforwatching',
  'thankyouforwatching',
  '감사합니다',
  '시청해주셔서감사합니다',
]);

/**
 * Removes sound labels and lines without words from one segment. A segment that holds nothing but
 * `SILENCE_PHRASES` is silent; among other speech, they are kept.
 */
export function filterSpokenLines(lines: TranscriptLine[]): TranscriptLine[] {
  const spokenLines = lines.filter(
    ({ text }) => splitWords(text).length > 0 && !SOUND_LABEL_PATTERN.test(text),
  );
  const isSilent = spokenLines.every(({ text }) => SILENCE_PHRASES.has(splitWords(text).join('')));
  return isSilent ? [] : spokenLines;
}
