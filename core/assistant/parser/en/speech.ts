import { compileEnglish, GAP, joinAlternatives, PLACEHOLDER, TIME, UNTIMED_GAP } from '../patterns';
import type { SpeechVocabulary } from '../vocabulary';

import {
  CALENDAR,
  COLLECTION,
  DELETE_VERB,
  I_WANT,
  IT_IS,
  ITEM,
  MOVE_VERB,
  PLAN,
  POLITE_REQUEST,
  PRONOUN,
  RECORD,
} from './words';

const WAKE_WORD = '(doran|siri|alexa|olly|(google|assistant)(?=,))';
const INTENTION = `(${I_WANT} to|(i|we) (have|need|want) to|i wanna|let'?s|can (i|we))`;
const EDIT_VERB = `(${DELETE_VERB}|${MOVE_VERB}|add|put|set|create|make|take|mark)`;
const SUBJECT = "(i|we)('m|'re|'ve got|'ll| am| are| have| will| also| need to)";
const SUBORDINATOR = '(do|that|me|what|if|when|as|and|but|so|forget|maybe|hope|hopefully|think)';
const NEW_REQUEST = `(remind me|wake me|don't forget|(set|add) (an?|the|my) ${RECORD})`;
const RETRACTION = '(no|oh|wait|sorry|actually|(cancel|scratch) that(?=,? make))';
const REPLACEMENT = "(i meant?|(let's )?make (it|that)|(or )?rather)";

/** A remark that names the plan which a later "it" refers to: "the vet called, …". */
const PLAN_REMARK = `^(?!remind|add|set)${UNTIMED_GAP}(?<plan>${PLAN})\\b${UNTIMED_GAP}(,| so)`;
const EDIT_AFTER_REMARK = compileEnglish(`${PLAN_REMARK} (?<verb>${MOVE_VERB}|${DELETE_VERB}) it`);
const REMOVAL_AFTER_REMARK = compileEnglish(`${PLAN_REMARK} take it (off|out)`);
const NEW_TIME_AFTER_REMARK = compileEnglish(
  `${PLAN_REMARK} it('s| is) (now|moved to)(?= ${TIME})`,
);
const EDIT_AFTER_COMMENT = compileEnglish(`^${PRONOUN}\\b${UNTIMED_GAP}, (?<edit>${EDIT_VERB} it)`);

const CLAUSE_BOUNDARY = joinAlternatives(
  // After punctuation, but not after "Dr." or an initial
  '(?<=[.!?;,\\n])(?<!\\b(dr|mr|mrs|ms|st|prof|[a-z])\\.) ',
  // Before a conjunction, but not inside "with Tom and Ann"
  ' (?=and )(?<!\\bwith \\w+ )',
  ` (?=and (${PLAN}|${TIME}|then|also|i|add|set|cancel|move|remind) )`,
  '(?<!\\b(and|but|i|we|oh)) (?=(then|also|but|plus|so|oh and) )',
  // Without punctuation: before a new request, a new subject, or a plan that follows a time
  ` (?=${NEW_REQUEST}\\b)(?<!\\b(and|then|also|please|you|to|that|me|so|don't|not) )`,
  ' (?=(can|could) you )(?<!\\b(and|so|please|also) )',
  ` (?=(${TIME} )?${SUBJECT} )(?<=\\w )(?<!\\b${SUBORDINATOR} )`,
  `(?<=${TIME})(?<!\\b(my|the|an?|our) .) (?=${PLAN})`,
);

export const speech: SpeechVocabulary = {
  filler: /(?<![\w'-])(?:[Uu]+[mh]+|U[MH]+|[Ee]rm?|[Hh]m+|[Mm]mm+|[Aa]h+)(?![\w'-])[,.…]*/g,
  padding: compileEnglish(
    `^(hey|hi|hiya|hello|yo|good (morning|afternoon|evening)|morning(?=,)|${WAKE_WORD})`,
    '^(ok(ay)?( google)?|yeah|yes|alright|all right|thanks|thank you|oh|ugh|well|like|you know)',
    '^(so|and|also|then|but|plus|now|by the way|btw|one more thing|after that|note that(?= i ))',
    `^(${POLITE_REQUEST}|you can|please|kindly|just|quickly)`,
    // Kept before a time alone, where it marks a follow-up: "actually 4pm"
    `^(no(?! more| need| reminder| ${PLAN})|nope|wait|actually|sorry|oops)(?!,? ${PLACEHOLDER}$)`,
    // "I need to cancel the dentist" is a request, whereas "I need to move house" is a task
    `^${INTENTION}(?= ${EDIT_VERB} ${GAP}\\b(${ITEM}|it|that)\\b)`,
    `^${INTENTION}(?= (schedule|hear|see (my|what|if)|check my|go over)\\b)`,
    `^${INTENTION}(?= do ${TIME} instead| get ${GAP}${CALENDAR})`,
    '(?<!say )(please|thanks|thank you|for me|if you (can|could)|will you|as well|actually|oh)$',
    `(?<=, )(ok|okay|${WAKE_WORD})$`,
  ),
  correction: compileEnglish(
    `(?<!can )(${RETRACTION},? ){1,4}(wait|sorry|actually|let's do|${REPLACEMENT}),?`,
    `(?<=\\S )(${RETRACTION}|${REPLACEMENT}),?(?= ${TIME})`,
    '(?<=, )(no|sorry),|i mean,?|scratch that,|or rather',
  ),
  reorderings: [
    [EDIT_AFTER_REMARK, '$<verb> $<plan>'],
    [REMOVAL_AFTER_REMARK, 'remove $<plan>'],
    [NEW_TIME_AFTER_REMARK, 'move $<plan> to'],
    [EDIT_AFTER_COMMENT, '$<edit>'],
  ],
  clauseBoundary: new RegExp(CLAUSE_BOUNDARY, 'i'),
  runOnEnd: compileEnglish(`${TIME}$`),
  runOnStart: compileEnglish(`^${PLAN}`),
  directRequest: compileEnglish(
    `${NEW_REQUEST}|(can|could) you|please|my (\\S+ ){0,2}(${COLLECTION}|${RECORD})`,
    `^((oh and|also),? )?(${EDIT_VERB}|schedule|draw)`,
  ),
  timeList: compileEnglish(
    `${TIME}(,? ${TIME}){0,6},? and( again)? ${TIME}(?=$|,| to | for | about )`,
  ),
  isVerbFinal: false,
  backReference: compileEnglish(
    `^(${EDIT_VERB}|name|call|label|title|save|schedule|book|note|block) ${PRONOUN}`,
    `^${IT_IS} (urgent|important|due|not urgent|\\w+ priority|at|in)`,
    `^remind me (of|about) ${PRONOUN}( ${TIME})?$`,
  ),
};
