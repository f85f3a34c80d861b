import { compileEnglish, GAP, joinAlternatives, TIME } from '../patterns';
import type { StatementSignals } from '../vocabulary';

import { FEELING } from './diary';
import {
  CALENDAR,
  CHORE_VERB,
  DIARY,
  DO_NOT,
  I_WANT,
  LIST,
  MUST,
  PLAN,
  RECORD,
  START,
} from './words';

const IRREGULAR_PAST = joinAlternatives(
  "(was|were|had|did|could)(n'?t)?|went|(?<!'ve |have )got|felt|made|took|saw|came|ate|drank|met",
  'slept|woke|spent|ran|swam|rode|drove|flew|sat|stood|bought|brought|paid|sold|gave|found|lost',
  'won|told|said|spoke|heard|wrote|thought|knew|kept|began|became|broke|built|caught|taught',
  'fell|forgot|fought|hung|sang|quit|sent|threw|wore|drew|grew|held|chose|fed',
  'been|gotten|gone|seen|eaten',
);
const PARTICIPLE_ADJECTIVE = '(hundred|called|named|titled|advanced|guided|united)';
/** A word in -ed, except an adjective ("a guided tour") or a passive ("is booked"). */
const REGULAR_PAST = `(?<!\\b(an?|the|be|get|is|are) )(?!${PARTICIPLE_ADJECTIVE})\\w{2,}[^e\\W]ed`;
const PAST_VERB = joinAlternatives(IRREGULAR_PAST, REGULAR_PAST);

const PAST_CHORE_VERB = joinAlternatives(
  'finished|completed|(?<!^)did|did my|done with|bought|paid|renewed|returned|submitted|fixed|collected|sent',
  'picked up|dropped off|took|called|emailed|texted|booked|ordered|washed|watered|fed|cleaned',
  'printed|signed|filed|mailed|posted|packed|reviewed|replied to|phoned',
);
const CHORE_STATE = '(done|finished|completed?|paid|sorted|booked|sent|fixed)';
const DAY_ADJECTIVE = '(an?|another|\\w+ing|good|great|bad|long|rough|busy|quiet|normal)';
const SPEAKER = `${START}(i|we)`;
const WORD = "[\\w'-]+";

const UNCHANGED_PAST = '(called|put|set|read|hit|cut|hurt|left|beat)';
const DETERMINER = '(the|an?|my|our|his|her|their|this|that|some|all|another)';
const PREPOSITION = '(at|in|on|for|with|of|to|from|after|before|during|by|over|despite)';
/** Words that can open a statement, but not an order or a search phrase. */
const STATEMENT_OPENER = joinAlternatives(
  `(i|we|he|she|they|it|that|there)('\\w+)?|im|ive|(all |both )?(the|my|our)|${PREPOSITION}`,
  'when|while|since|as|because|although|even|what|not|so|very|such|still|once|sometimes',
  '\\w+[^p]ly|(?!bring)\\w{2,}ing',
  `(?!(did|was|were)\\b)${PAST_VERB}`,
);
/** "Dinner with my parents", "Tom and I". An object or a second subject cannot be part of it. */
const SUBJECT_PART = joinAlternatives(
  `(${PREPOSITION}|and) (${DETERMINER}|i)`,
  `(?!(${DETERMINER}|i|me|him|them)\\b)\\S+`,
);
const FINITE_VERB = `(${PAST_VERB}|${UNCHANGED_PAST}|is|are|has|have|always|makes?|feels?|gives?|helps?)`;

export const statementSignals: StatementSignals = {
  recordNoun: compileEnglish(
    `${RECORD}|${DIARY}|calend[ae]rs?|agenda`,
    // "Schedule" and "list" are verbs too, and others have them: "a list of films"
    `(my|our|${TIME}('s)?)( \\w+)? ${CALENDAR}|the schedule( ${TIME})?$|schedule for ${TIME}`,
    `(?<!^|\\ba |play )${LIST}(?! of)|my ${LIST}(?! of (\\w+ )?(contacts|songs))|${LIST} of things`,
  ),
  planNoun: compileEnglish(PLAN),
  planStatement: compileEnglish(
    // "I've got a class", "we're having dinner", "I'm off", "I booked a massage for Friday"
    `${SPEAKER}( also)?( have| have got|'ve got| got) (an?|my|our|the|${PLAN})`,
    `${SPEAKER}('m|'re| am| are)( also)? (?!feeling|being|getting)\\w+ing|${SPEAKER}('ll| will)`,
    `${SPEAKER}('m|'re| am| are) (off|away|on (vacation|holiday|leave))`,
    `${SPEAKER}('ve| have)? (just )?(booked|scheduled) ${GAP}${PLAN}${GAP}${TIME}$`,
    // "There's a party", "the exam starts at 9", "Mom is coming"
    `${START}((there|it)('s| is)(?= an?| \\w+'s)|(meet|visit|see|watch|attend|join|host|tour|present|teach)(ing)?)`,
    `${PLAN}\\b${GAP} (is|starts|begins|will be|is scheduled for) ${TIME}`,
    `(is|are) (coming|visiting|arriving|landing)|(arrives|lands|leaves|comes|starts) ${TIME}`,
  ),
  tentative: compileEnglish(
    'maybe|might|perhaps|probably|hope|hoping|hopefully|wish|thinking (of|about)|someday|if',
    `(${DO_NOT}|won't|no longer) (have|be)|not (going|meeting)|${START}(${DO_NOT}|never|no)`,
  ),
  obligation: compileEnglish(
    `${START}${MUST}`,
    `${START}((i|we) should|${DO_NOT} forget|remember (to|that(?=${GAP}(${TIME}|${MUST})))|make sure (to|i))`,
    `(is|are) due|due ${TIME}|needs? to be (done|\\w+ed)`,
  ),
  chore: compileEnglish(`${START}(add |urgent:? )?${CHORE_VERB} (?!with |club )\\S+`),
  choreReport: compileEnglish(
    // "I just paid the rent", "the report is done", "I've mended the fence"
    `^(i('ve|'m| have| am)? )?((just|already) )?${PAST_CHORE_VERB}( (?!and |but )${WORD}){1,5}$`,
    `^(${WORD} ){1,4}(is|are) (all )?${CHORE_STATE}( now)?$|^(${WORD} ){1,3}done$`,
    `^i've (just )?(?!cancel|mov|delet|remov)\\w+ed (the|my)( ${WORD}){1,3}$`,
  ),
  pastTense: compileEnglish(
    PAST_VERB,
    `(?<=\\b(i|we|he|she|mom|dad) )${UNCHANGED_PAST}`,
    // "It was a" is implied: "long day, mostly errands"
    `^${DAY_ADJECTIVE} day(?=[,.])`,
  ),
  personalStory: compileEnglish(
    "i|i'(m|ve|d|ll)|im|we|we'(re|ve)|my|our|me|myself|family|friends?|kids|wife|husband|mom|dad",
    // The speaker is implied: "went to church", "work was busy", "feeling low"
    `^(${TIME} |\\w+ly |just |nothing \\w+ )?${PAST_VERB}`,
    `^(${TIME}|it|work|school|sleep|the \\w+|${PLAN})( ${TIME})? (was|went|has been)`,
    '^(feeling|good|great|bad|nice|lovely|terrible|awful|rough|what a)|^\\w+ing (time|with|to)',
    `${DAY_ADJECTIVE} (day|night|morning|evening|week)`,
  ),
  narration: compileEnglish(
    `(^|(i|we) (\\w+ly |just )?)${PAST_VERB}|^(the )?weather was`,
    // A habit or a reflection
    'always|lately|because|myself|my (life|family|day)|(spend|waste)s?',
  ),
  addressee: compileEnglish(
    // "Could you…", "I want to know…", "text Sam that…"
    `you|yours?|^\\w+ me|^${I_WANT}(?!${GAP}\\. )|^i (was wondering|wanna)`,
    '(want|need) to (find|know|learn|hear)|(that|this) one$|tweet',
    "^i (didn't|did not) (say|mean|ask for|catch|understand) (that|it)",
    '^(post|email|text|send|reply|complain|tell|play)',
    // A problem for another service: "I forgot my password"
    `^(\\S+ ){0,5}my (\\w+ )?(password|pin|account|order|card)(?!${GAP}\\. )`,
  ),
  fullSentence: compileEnglish("i|i'm|you|it|it's|that's|is|are|am|will|was|were|not|don't"),
  declarative: compileEnglish(
    `${START}(${STATEMENT_OPENER}|${UNCHANGED_PAST}|${TIME},? (${FINITE_VERB}|\\w+ i))`,
    `^(?!(did|was|were) )\\S+( ${SUBJECT_PART}){0,5} ${FINITE_VERB}`,
    '(?<=[,.:!] )(i|we|it|my)|^\\S+( \\S+)?(?<!s) (i|we)',
    // The subject is left out: "did some yoga", "was really tired", "great workout"
    `^did (${DETERMINER}|${PLAN}|not|\\d+|\\w+(ing|s|y))`,
    `^was (an?|${PREPOSITION}|not|so|up|able|late|stuck|${FEELING}|\\w+(ing|ed|y))`,
    `^(\\w+ ){1,3}(day|night|morning|evening|week)|^feel|^${FEELING}(?! \\w+[^s]s\\b)`,
  ),
  imperative: compileEnglish(
    `${START}(?!${STATEMENT_OPENER} )\\w+( up| down| on| off)? ${DETERMINER}`,
  ),
};
