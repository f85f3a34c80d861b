import { josa } from 'es-hangul';

type ParticlePair = Parameters<typeof josa>[1];

const DIGIT_READINGS = '영일이삼사오육칠팔구';
const LAST_WORD_PATTERN = /([가-힣]|\d|[A-Za-z]+)[^가-힣\dA-Za-z]*$/;
const ACRONYM_PATTERN = /^([A-Z]{2,4}|[A-Za-z])$/;

// Syllables that stand for the three endings which decide a particle.
const VOWEL_ENDING = '아';
const RIEUL_ENDING = '알';
const CONSONANT_ENDING = '안';

/** Letters read by name: 엘, 알, 엠, 엔. */
const ACRONYM_ENDINGS = [
  { pattern: /[lr]$/i, syllable: RIEUL_ENDING },
  { pattern: /[mn]$/i, syllable: CONSONANT_ENDING },
];

/** Spellings whose Korean transcription has a final consonant: 폴, 톰, 제인, 잭, 맷. */
const WORD_ENDINGS = [
  { pattern: /le?$/i, syllable: RIEUL_ENDING },
  { pattern: /(m|n|ng|[aeiouy][mn]e)$/i, syllable: CONSONANT_ENDING },
  { pattern: /(ck|ook|pp|tt|(?<![aeiou])[aeiou][bckpt])$/i, syllable: CONSONANT_ENDING },
];

/** A Hangul syllable that ends in the same sound as `text` read aloud. */
function getFinalSyllable(text: string): string {
  const word = LAST_WORD_PATTERN.exec(text)?.[1] ?? VOWEL_ENDING;
  if (/[가-힣]/.test(word)) return word;
  if (/\d/.test(word)) return DIGIT_READINGS.charAt(Number(word));
  const endings = ACRONYM_PATTERN.test(word) ? ACRONYM_ENDINGS : WORD_ENDINGS;
  return endings.find(({ pattern }) => pattern.test(word))?.syllable ?? VOWEL_ENDING;
}

/** Appends the form of the particle that fits `text`, which may end in a digit, a Latin word or a quote. */
export function appendParticle(text: string, particles: ParticlePair): string {
  return text + josa.pick(getFinalSyllable(text), particles);
}
