import { compileEnglish, joinAlternatives, TIME } from '../patterns';
import type { DiaryVocabulary } from '../vocabulary';

const ELATED = joinAlternatives(
  'amazing|wonderful|fantastic|awesome|incredible|perfect|thrilled|ecstatic|elated|overjoyed',
  'best (day|time|night)|(so|really|very|super) (happy|great|excited|proud)|brilliant|excellent',
);
const PLEASED = joinAlternatives(
  'good|great|nice|lovely|fun|happy|glad|proud|pleased|grateful|thankful|blessed|relieved|relief|joy',
  'enjoy(ed|able|ing)?|love[ds]?|relax(ed|ing)|calm|peaceful|excit(ed|ing)|satisf(ied|ying)',
  'productive|refresh(ed|ing)|energi[sz]ed|delicious|laughed|(went|slept) (\\w+ )?well|better|blast|thank god',
);
const UNHAPPY = joinAlternatives(
  'bad|sad|upset|angry|annoy(ed|ing)|frustrat(ed|ing)|disappoint(ed|ing)|stress(ed|ful)?|lonely',
  'tir(ed|ing)|exhaust(ed|ing)|drain(ed|ing)|anxious|worried|nervous|scared|afraid|sick|unwell',
  'rough|tough|bor(ed|ing)|overwhelm(ed|ing)|cried|argued|unhappy|knackered|ashamed|guilty|(feel|felt|feeling)( a bit)? down|pressure|headache',
);
const MISERABLE = joinAlternatives(
  'terrible|awful|horrible|miserable|devastat(ed|ing)|heartbroken|depress(ed|ing)|worst|furious',
);
const NEGATION =
  "(not|never|\\w+n't)( (a|an|so|very|that|too|really|feel|feeling|been|have|much)){0,3}";

/** Words after which "I" continues the sentence. */
const CONNECTIVE = joinAlternatives(
  'and|but|so|or|because|that|when|while|after|before|if|as|than|then|since|until|though|where',
  'what|how|why|which|who|like|think|thought|said|know|knew|guess|hope|wish|felt|glad|sure|time',
  'today|yesterday|tonight|tomorrow|morning|afternoon|evening|night|later|finally|now|afterwards',
  'everything|something|things?|all|reali[sz]ed|maybe|anyway|\\w+ly|(after|at|for) \\w+|\\w+day',
);
const SENTENCE_OPENER = "I|I'm|we|it was|then|after that|afterwards|anyway|tomorrow I";

export const diary: DiaryVocabulary = {
  moods: [
    [3, compileEnglish(`${NEGATION} (${UNHAPPY}|${MISERABLE})`)],
    [2, compileEnglish(`${NEGATION} (${PLEASED}|${ELATED}|(go |sleep )?well)`)],
    [5, compileEnglish(ELATED)],
    [1, compileEnglish(MISERABLE)],
    [4, compileEnglish(PLEASED)],
    [2, compileEnglish(UNHAPPY)],
    [
      3,
      compileEnglish(
        '(was|felt|an) (just )?(okay|ok|fine|alright|average|ordinary)|so-so|uneventful|meh',
      ),
    ],
  ],
  datingPhrase: compileEnglish('^on'),
  comparedTime: compileEnglish(`(than|since|unlike|from) ${TIME}`),
  cleanups: [
    [/(?:^|,) ?(?:you know|I mean|like|basically),/gi, ''],
    [/(?<!\b(?:do|did|if|as|that|let)) you know(?= (?:I|it|we|and|the)\b|[.,]|$)/gi, ''],
    [/^(?:(?:so|well|okay|ok|yeah),? )+(?=I\b|we\b|today|yesterday|it\b|this\b|the\b|my\b)/i, ''],
    [/\b(\w{1,3})-(?=\1\w)/gi, ''],
    [/\b(?!(?:had|that|very|really|so|bye|no)\b)([a-z']+(?: [a-z']+)?)(?:,? \1(?![\w']))+/gi, '$1'],
    [/\bi\b(?!\.\w)/g, 'I'],
  ],
  properNoun:
    /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|january|february|april|june|july|(?:septem|octo|novem|decem)ber)\b/g,
  sentenceBoundary: new RegExp(
    ` (?=(?:${SENTENCE_OPENER}) )(?<=\\w+ \\w+ \\w+ )(?<!\\b${CONNECTIVE} )`,
    'i',
  ),
  paragraphOpener: compileEnglish(
    '^(later|after (that|lunch|dinner|work)|afterwards|in the (afternoon|evening)|tonight)',
    '^(this (afternoon|evening)|tomorrow|anyway|overall|all in all)',
  ),
};
