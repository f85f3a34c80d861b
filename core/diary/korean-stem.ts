import { hasBatchim } from 'es-hangul';

/** Particles, and the forms of 하다 that make a noun a verb. */
const INVARIANT_SUFFIXES =
  '에서는 에서도 에서 에게 한테 에는 에도 에 부터 까지 처럼 하고 하다 하기 했다 했던 했어 했어요'.split(
    ' ',
  );
const SUFFIXES_AFTER_CONSONANT = '이랑 으로 을 은 이 과'.split(' ');
const SUFFIXES_AFTER_VOWEL = '랑 를 는 가 와'.split(' ');
/** After one syllable these usually end a noun: 회의, 포도, 도로. */
const SUFFIXES_AFTER_LONG_STEM = '의 도 만 로'.split(' ');
/** Words that would otherwise read as one syllable and a particle. */
const INDIVISIBLE_WORDS = '휴가 요가 추가 놀이 종이 같이 많이 결과 성과 안과 사랑 자랑'.split(' ');
const HANGUL_ENDING_PATTERN = /[가-힣]$/;

/** The spelling of a Latin word or a number does not show its last sound, so it takes either form. */
function listAgreeingSuffixes(stem: string): string[] {
  if (!HANGUL_ENDING_PATTERN.test(stem))
    return [...SUFFIXES_AFTER_CONSONANT, ...SUFFIXES_AFTER_VOWEL];
  return hasBatchim(stem) ? SUFFIXES_AFTER_CONSONANT : SUFFIXES_AFTER_VOWEL;
}

function isSuffixOf(stem: string, suffix: string): boolean {
  if (INVARIANT_SUFFIXES.includes(suffix) || listAgreeingSuffixes(stem).includes(suffix))
    return true;
  return stem.length > 1 && SUFFIXES_AFTER_LONG_STEM.includes(suffix);
}

/**
 * Removes the longest particle from `word`: 한강에서 gives 한강. The stem is a prefix of the word, so
 * a wrong guess (고양이 gives 고양) can add search results but never loses one.
 */
export function getKoreanStem(word: string): string {
  if (INDIVISIBLE_WORDS.includes(word)) return word;
  for (let stemLength = 1; stemLength < word.length; stemLength++) {
    const stem = word.slice(0, stemLength);
    if (isSuffixOf(stem, word.slice(stemLength))) return stem;
  }
  return word;
}
