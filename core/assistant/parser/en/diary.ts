import { compileEnglish, joinAlternatives, TIME } from '../patterns';
import type { DiaryVocabulary } from '../vocabulary';

const ELATED = joinAlternatives(
  'amazing|wonderful|fantastic|awesome|incredible|perfect|thrilled|ecstatic|elated|overjoyed',
  'best (day|time|night)|(so|really|very|super) (happy|great|excited|proud)|brilliant|excellent',
);
const PLEASED = joinAlternatives(
  'good|great|nice|lovely|fun|blast|happy|glad|joy|proud|pleased|relieved|relief|better',
  'grateful|thankful|thank god|blessed|enjoy(ed|able|ing)?|love[ds]?|delicious|laughed',
  'relax(ed|ing)|calm|peaceful|excit(ed|ing)|satisf(ied|ying)|productive',
  'refresh(ed|ing)|energi[sz]ed|(went|slept) (\\w+ )?well',
);
const INDIFFERENT = joinAlternatives(
  '(was|felt|an) (just )?(okay|ok|fine|alright|average|ordinary)|so-so|uneventful|meh',
);
const UNHAPPY = joinAlternatives(
  'bad(ly)?|sad|i miss|unhappy|upset|lonely|cried|ashamed|guilty',
  '(feel|felt|feeling)( \\w+){0,2} (down|low)',
  'angry|argued|annoy(ed|ing)|frustrat(ed|ing)|disappoint(ed|ing)|bor(ed|ing)|rough|tough|rubbish',
  'stress(ed|ful)?|pressure|overwhelm(ed|ing)|anxious|worr(y|ied|ying)|nervous|scared|afraid',
  'tir(ed|ing)|exhaust(ed|ing)|drain(ed|ing)|knackered|sick|unwell|headache',
);
const MISERABLE = joinAlternatives(
  'terrible|awful|horrible|miserable|devastat(ed|ing)|heartbroken|depress(ed|ing)|worst|furious',
);
export const FEELING = joinAlternatives(ELATED, PLEASED, UNHAPPY, MISERABLE);
const NEGATION =
  "(not|never|\\w+n't)( (an?|so|very|that|too|really|feel(ing)?|been|have|much)){0,3}";

/** Words after which "I" continues the sentence. */
const CONNECTIVE = joinAlternatives(
  'and|but|so|or|because|that|when|while|after|before|if|as|than|then|since|until|though|where',
  'what|how|why|which|who|like|think|thought|said|know|knew|guess|hope|wish|felt|glad|sure|time',
  'tonight|tomorrow|morning|afternoon|evening|night|later|now|afterwards|\\w+day',
  'everything|something|things?|all|reali[sz]ed|maybe|anyway|\\w+ly|(after|at|for) \\w+',
  'am|was|do|did|can|could|should|would|will',
);
const SENTENCE_OPENER = joinAlternatives("I|I'm|we|it was|then|after that|anyway|tomorrow I");
const CALENDAR_NAME = joinAlternatives(
  '(mon|tues|wednes|thurs|fri|satur|sun)day',
  'january|february|april|june|july|(septem|octo|novem|decem)ber',
);

const SET_OFF_FILLER_PATTERN = /(?:^|,) ?(?:you know|I mean|like|basically),/gi;
const YOU_KNOW_PATTERN = /(?<!\b(?:do|did|if|as|that|let)) you know(?= (?:I|it|we|and)\b|[.,]|$)/gi;
const OPENING_FILLER_PATTERN =
  /^(?:(?:so|well|okay|ok|yeah),? )+(?=(?:I|we|it|the|this|my|\w+day)\b)/i;
const BROKEN_WORD_PATTERN = /\b([a-z]{1,2})-(?=\1[a-z])(?<!re-|co-|de-)/gi;
const REPEAT_PATTERN =
  /\b(?!(?:had|that|very|really|so)\b)([a-z']+(?: [a-z']+)?)(?: \1(?![\w']))+/gi;
const LOWERCASE_I_PATTERN = /\bi\b(?!\.\w)/g;

export const diary: DiaryVocabulary = {
  moods: [
    [3, compileEnglish(`${NEGATION} (${UNHAPPY}|${MISERABLE})`, INDIFFERENT)],
    [2, compileEnglish(`${NEGATION} (${PLEASED}|${ELATED}|(go |sleep )?well)`)],
    [5, compileEnglish(ELATED)],
    [1, compileEnglish(MISERABLE)],
    [4, compileEnglish(PLEASED)],
    [2, compileEnglish(UNHAPPY)],
  ],
  datingPhrase: compileEnglish('^on'),
  comparedTime: compileEnglish(`(than|since|unlike|from) ${TIME}`),
  cleanups: [
    [SET_OFF_FILLER_PATTERN, ''],
    [YOU_KNOW_PATTERN, ''],
    [OPENING_FILLER_PATTERN, ''],
    [BROKEN_WORD_PATTERN, ''],
    [REPEAT_PATTERN, '$1'],
    [LOWERCASE_I_PATTERN, 'I'],
  ],
  properNoun: new RegExp(`\\b${CALENDAR_NAME}\\b`, 'g'),
  sentenceBoundary: new RegExp(
    ` (?=${SENTENCE_OPENER} )(?<=(?:\\w+ ){3})(?<!\\b${CONNECTIVE} )`,
    'i',
  ),
  paragraphOpener: compileEnglish(
    '^(later|after (that|lunch|dinner|work)|afterwards|in the (afternoon|evening)|tonight)',
    '^(this (afternoon|evening)|tomorrow|anyway|overall|all in all)',
  ),
};
