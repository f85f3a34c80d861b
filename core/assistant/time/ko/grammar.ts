import { strict } from 'chrono-node/ko';

import { buildPattern } from '../build-pattern';
import type { TimeGrammar } from '../time-grammar';

import { KO_CLOCK_RULES } from './clock-rules';
import { KO_DATE_RULES } from './date-rules';
import { KO_LENGTH_RULES } from './length-rules';
import { AT_WORD_START } from './patterns';
import { KO_REWRITES } from './rewrites';
import { CORRECTION_WORDS, PARTICLES } from './vocabulary';

const ADJACENT_GAP = /^ ?날? ?(?:에는|에|엔|은|는|의|(?:로|으로)?부터)?,? ?$/;
const PAUSE = /[ ,.…]*/;
const CORRECTION = buildPattern`${PAUSE}(?:${CORRECTION_WORDS}${PAUSE}){1,3}`;
const CORRECTION_GAP = buildPattern`^(?:${PARTICLES}|[이가])?${CORRECTION}$`;
const RANGE_GAP = /^ ?(?:-|부터|에서부터|에서)(?: ?(?:다음 ?날|익일))? ?$/;
const AND_GAP = /^(?:와|과|이?랑|하고) ?$/;
const BEFORE_BETWEEN = /^ ?사이/;
/** No subject precedes: "수업은 5시에 끝나" is about something else. */
const END_PREFIX = /(?:시작(?:해서|하고) )?$(?<![은는] )/;
const END_VERB = /(?:쯤|쯤에|에)? ?(?:끝나요?|끝난[다대]|끝납니다|끝날 ?거야|종료)/;
const END_SUFFIX = buildPattern`^ ?(?:${END_VERB}|까지(?:야|예요|입니다))(?![가-힣])`;
const DEADLINE_WORD = / ?(?:이?전|이?내|안|중)(?=에|까지|으?로)| ?(?:때|무렵|정도|사이|이후)/;
// Recognisers sometimes put a space before a particle: "다섯 시 에".
const SUFFIX = buildPattern`^${DEADLINE_WORD}?(?: ?${PARTICLES}{1,3})?(?![가-힣])|^(?:에|까지|부터)`;
const HAS_DIGIT = /\d/;

export const KO_GRAMMAR: TimeGrammar = {
  rewrites: KO_REWRITES,
  builtInParsers: strict.parsers,
  rules: [...KO_LENGTH_RULES, ...KO_DATE_RULES, ...KO_CLOCK_RULES],
  startsWord: (before, match) => HAS_DIGIT.test(match) || AT_WORD_START.test(before),
  adjacentGap: ADJACENT_GAP,
  correctionGap: CORRECTION_GAP,
  isRangeGap: (gap, { after }) =>
    RANGE_GAP.test(gap) || (AND_GAP.test(gap) && BEFORE_BETWEEN.test(after)),
  endWording: { before: END_PREFIX, after: END_SUFFIX },
  allowsTrailingDate: false,
  findPreposition: () => '',
  suffix: SUFFIX,
};
