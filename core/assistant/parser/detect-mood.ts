import { type Mood, MOODS } from '../../records/diary-entry';

import type { Vocabulary } from './vocabulary';

const NEUTRAL_MOOD = 3;

/** The average of the feeling words in `text`, or null when it has none. */
export function detectMood(text: string, vocabulary: Vocabulary): Mood | null {
  let remainingText = text;
  let matchCount = 0;
  let totalDeviation = 0;
  for (const [mood, pattern] of vocabulary.diary.moods) {
    const parts = remainingText.split(pattern);
    matchCount += parts.length - 1;
    totalDeviation += (parts.length - 1) * (mood - NEUTRAL_MOOD);
    remainingText = parts.join(' ');
  }
  if (matchCount === 0) return null;
  const deviation = Math.sign(totalDeviation) * Math.round(Math.abs(totalDeviation) / matchCount);
  return MOODS.find((mood) => mood === NEUTRAL_MOOD + deviation) ?? null;
}
