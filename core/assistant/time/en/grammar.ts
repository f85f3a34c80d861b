import { strict } from 'chrono-node/en';

import { buildPattern } from '../build-pattern';
import type { TimeGrammar } from '../time-grammar';
import { splitWords } from '../word-lists';

import { EN_CLOCK_RULES } from './clock-rules';
import { EN_DATE_RULES } from './date-rules';
import { EN_LENGTH_RULES } from './length-rules';
import { CORRECTION } from './patterns';
import { EN_REWRITES } from './rewrites';

const PREPOSITIONS = splitWords(`at, for, by, from, between, until, till, before, after, around,
  over, during, no later than`);
const QUALIFIERS = splitWords('about, around, approximately, exactly, like');
const LINKING_WORDS = [...PREPOSITIONS, ...QUALIFIERS, ...splitWords('on, in, of, the, starting')];

const ENDS_IN_WORD = /\w$/;
const PART_TAIL = /'s|\.?,| ,| -| of the month| sharp/;
const LINK = buildPattern`(?!about |until |till )(?:${LINKING_WORDS} ){0,3}`;
const ADJACENT_GAP = buildPattern`^${PART_TAIL}? ${LINK}(?:@ ?)?$`;
const CORRECTION_GAP = buildPattern`^${CORRECTION}(?:${LINKING_WORDS} ){0,2}$`;
const RANGE_GAP =
  /^(?: ?- ?| (?:to|until|till|til|through|thru) (?:the )?|,? (?:and )?(?:it )?end(?:s|ing) at )$/;
const END_VERB = /(?:end|finish|wrap)(?:s|es|ing)?(?: up)? (?:at|by|around)/;
const CONTINUE_VERB = /(?:go|run|last)(?:s|es|n?ing)? (?:until|till)/;
/** The subject is a pronoun or is left out. "The sale ends at 5" is about something else. */
const END_SUBJECT =
  /\b(?:and )?(?:it|which|that)(?:'ll| will| should)? |\band |(?<=, )|\b(?=\w+ing)/;
const END_PREFIX = buildPattern`${END_SUBJECT}(?:${END_VERB}|${CONTINUE_VERB}) (?:${QUALIFIERS} )?$`;
const AFTER_BETWEEN = /\bbetween\b[^.]*$/;

const LEAD_IN = /(?:(?:starting|beginning|sometime) )?/;
const NOT_PHRASAL_VERB = /(?<!\b(?:stop|come|drop|swing|sleep|look|go) (?=by|over|around|after))/;
const TIME_PREPOSITION = buildPattern`\b${LEAD_IN}${NOT_PHRASAL_VERB}${PREPOSITIONS} `;
const QUALIFIER = buildPattern`(?:${QUALIFIERS} )?(?:the )?`;
const PREPOSITION = buildPattern`(?:${TIME_PREPOSITION}|@ ?|\bstarting )${QUALIFIER}$`;
const DATE_PREPOSITION = buildPattern`\b(?:${LEAD_IN}on (?:the )?|the )$`;
// In "turn the oven on tomorrow" and "check in tomorrow", the preposition belongs to the verb.
const TAKES_NO_ON =
  /^(?:to(?:day|night|morrow)|yesterday|in |at |for |every |[\d:.]+(?:[ap]m| min| hour))/;
const OFFSET_FROM_NOW = /from (?:now|today)/;
const OFFSET_PREPOSITION = /\bin (?:about )?$/;

function findPreposition(before: string, phrase: string): string {
  const patterns = [PREPOSITION];
  if (!TAKES_NO_ON.test(phrase)) patterns.push(DATE_PREPOSITION);
  if (OFFSET_FROM_NOW.test(phrase)) patterns.push(OFFSET_PREPOSITION);
  return patterns.map((pattern) => pattern.exec(before)?.[0]).find(Boolean) ?? '';
}

export const EN_GRAMMAR: TimeGrammar = {
  rewrites: EN_REWRITES,
  builtInParsers: strict.parsers,
  rules: [...EN_DATE_RULES, ...EN_CLOCK_RULES, ...EN_LENGTH_RULES],
  startsWord: (before) => !ENDS_IN_WORD.test(before),
  adjacentGap: ADJACENT_GAP,
  correctionGap: CORRECTION_GAP,
  isRangeGap: (gap, { before }) =>
    RANGE_GAP.test(gap) || (gap === ' and ' && AFTER_BETWEEN.test(before)),
  endWording: { before: END_PREFIX, after: /^/ },
  allowsTrailingDate: true,
  findPreposition,
  suffix:
    /^(?:'s?(?: time)?(?!\w)| (?:sharp|on the dot|or so|of the month)\b| time(?=[,.]|$| to ))/,
};
