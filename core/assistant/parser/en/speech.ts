import { compileEnglish, GAP, joinAlternatives, TIME, UNTIMED_GAP } from '../patterns';
import type { SpeechVocabulary } from '../vocabulary';
import { CALENDAR, DELETE_VERB, LIST, MOVE_VERB, PLAN, POLITE_REQUEST, RECORD } from './words';

const WAKE_WORD = 'doran|siri|alexa|olly|(?<=^)google(?=,)|assistant';
const GREETING = 'hey|hi|hiya|hello|yo|howdy|good (morning|afternoon|evening)';
const INTENTION = "(i|we)( want| need| have| would like|'d like) to|i wanna|let'?s|can (i|we)";
const EDIT_VERB = `(${DELETE_VERB}|${MOVE_VERB}|add|put|set|create|make|take|mark)`;
const EDIT_OBJECT = `\\b(${RECORD}|${CALENDAR}|${LIST}|${PLAN}|it|that)\\b`;
const SUBJECT = "(i|we)('m|'re|'ve got|'ll| am| are| have| will| also| need to)";
/** A remark that names the plan which a later "it" refers to: "the vet called, …". */
const PLAN_REMARK = `^(?!remind|add|set)${UNTIMED_GAP}\\b(?<plan>${PLAN})\\b${UNTIMED_GAP}(,| so| please)`;
const SUBORDINATOR = 'do|that|me|what|if|when|as|and|but|so|forget|maybe|hope|hopefully|think';
const NEW_REQUEST = `remind me|set (an?|the|my) ${RECORD}|wake me|add an? ${RECORD}|don't forget`;

const CLAUSE_BOUNDARY = joinAlternatives(
  '(?<=[.!?;,\\n])(?<!\\b(dr|mr|mrs|ms|st|prof|[a-z])\\.) ',
  '(?<!\\bwith \\w+) (?=and )',
  ` (?=and (${PLAN}|${TIME}|then|also|i|add|set|cancel|move|remind) )`,
  '(?<!\\b(and|but|i|we|oh)) (?=(then|also|but|plus|so|oh and) )',
  `(?<!\\b(and|then|also|please|you|to|that|me|so|don't|not)) (?=(${NEW_REQUEST})\\b)`,
  `(?<=\\w)(?<!\\b(${SUBORDINATOR})) (?=(${TIME} )?${SUBJECT} )`,
  `(?<=${TIME})(?<!\\b(my|the|an?|our) .) (?=${PLAN})`,
  '(?<=\\w)(?<!\\b(and|so|please|also)) (?=(can|could) you )',
);

export const speech: SpeechVocabulary = {
  filler: /(?<![\w'-])(?:[Uu]+[mh]+|U[MH]+|[Ee]rm?|[Hh]m+|[Mm]m+|[Aa]h+)(?![\w'-])[,.…]*/g,
  padding: compileEnglish(
    `^(${GREETING}|ok(ay)?( google)?|${WAKE_WORD}|thanks|thank you|yeah|yes|alright|all right)`,
    '^(so|well|and|also|then|but|plus|oh|now|just|please|kindly|quickly|by the way|btw|like)',
    '^(one more thing|after that|you know|you can|ugh|morning(?=,)|note that(?= i ))',
    `^(no(?! more| need)|nope|wait|actually|sorry|oops)(?!,? ${TIME}$)`,
    `^${POLITE_REQUEST}`,
    `^(${INTENTION})(?= ${EDIT_VERB} ${GAP}${EDIT_OBJECT}| schedule | see (my|what|if) | get ${GAP}${CALENDAR}| hear | check my| go over)`,
    `(?<!say )(please|thanks|thank you|for me|if you (can|could)|will you|ok|okay|as well|${WAKE_WORD})$`,
  ),
  correction: compileEnglish(
    "((no|oh|wait|sorry|actually),? )+(wait|sorry|actually|i meant?|(let's )?make (it|that)|let's do|rather),?",
    `(?<=\\S )(no|wait|sorry|actually|i meant?|make (it|that)|or rather),?(?= ${TIME})`,
    '(?<=, )(no|sorry),|i mean,?|scratch that,|or rather',
  ),
  reorderings: [
    [
      compileEnglish(`${PLAN_REMARK} (?<verb>${MOVE_VERB}|${DELETE_VERB}) (it|that)`),
      '$<verb> $<plan>',
    ],
    [
      compileEnglish(`${PLAN_REMARK} it('s| is| has)? (now|(been )?moved to)(?= ${TIME})`),
      'move $<plan> to',
    ],
    [compileEnglish(`^(that|it|this)\\b${UNTIMED_GAP}, (so )?(?<edit>${EDIT_VERB} it)`), '$<edit>'],
  ],
  clauseBoundary: new RegExp(CLAUSE_BOUNDARY, 'i'),
  connective: new RegExp(`(?<!${TIME})\\n|\\n(?!${PLAN})`, 'i'),
  directRequest: compileEnglish(
    `${NEW_REQUEST}|(can|could) you|please|my (\\S+ ){0,2}(${CALENDAR}|${LIST}|${RECORD})`,
    `^((oh and|also),? )?(${EDIT_VERB}|schedule|draw)`,
  ),
  timeList: compileEnglish(`${TIME}(, ${TIME})*,? and( again)? ${TIME}(?=$|,| to | for | about )`),
  isVerbFinal: false,
  backReference: compileEnglish(
    `^(${EDIT_VERB}|name|call|label|title|save|schedule|book|note|block) (it|them|that|this)`,
    "^(it|that)('s| is) (urgent|important|due|not urgent|\\w+ priority|at|in)",
    `^remind me (of|about) (it|that|this)( ${TIME})?$`,
  ),
  smallTalk: [
    [
      'name',
      compileEnglish("what('?s| is) (your|my) name$|who are you$|what (do|should) i call you"),
    ],
    ['name', compileEnglish('(tell me|say) your name|introduce yourself|what are you( called)?$')],
    ['help', compileEnglish('what (else )?(can|do) you (do|help( me)? with)( for me)?$')],
    ['help', compileEnglish('^help( me)?$|what can i (say|ask)|how (can you help|does this work)')],
    [
      'thanks',
      compileEnglish('^(\\w+,? )?(thanks|thank you|thx|cheers|appreciate it)(,? \\S+){0,3}$'),
    ],
    [
      'farewell',
      compileEnglish('^(\\w+,? )?(good ?bye|bye|(good ?)?night$|see you|talk (to you )?later)'),
    ],
    ['greeting', compileEnglish(`^(${GREETING}|morning)( there| again)?(,? doran)?$`)],
    ['greeting', compileEnglish("how are you( doing)?( today)?$|how's it going$|what'?s up$")],
  ],
};
