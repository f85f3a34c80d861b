import { compileEnglish, GAP, joinAlternatives, TIME, UNTIMED_GAP } from '../patterns';
import type { StatementSignals } from '../vocabulary';
import { CALENDAR, CHORE_VERB, DELETE_VERB, DIARY, LIST, MOVE_VERB, PLAN, RECORD } from './words';

const IRREGULAR_PAST = joinAlternatives(
  "(was|were|had|did|could)(n'?t)?|went|(?<!'ve |have )got|felt|made|took|saw|came|ate|drank|met",
  'slept|woke|spent|ran|swam|rode|drove|flew|sat|stood|bought|brought|paid|sold|gave|found|lost',
  'won|told|said|spoke|heard|wrote|thought|knew|kept|began|became|broke|built|caught|taught|been',
  'fell|forgot|fought|hung|sang|quit|sent|threw|wore|drew|grew|held|chose|fed|gotten|gone|seen|eaten',
);
const REGULAR_PAST =
  '(?<!(an?|the|be|get|is|are) )(?!hundred|called|named|titled|advanced|guided|united)\\w{2,}[^e\\W]ed';

const FOREIGN_TOPIC = joinAlternatives(
  'weather|forecast|temperature|rain(ing|y)?|snow(ing)?|sunny|humid(ity)?|fog|degrees|sunset',
  'news|headlines?|stocks?|shares|exchange rate|traffic|directions|recipes?|jokes?|time zones?|time in|eastern|pacific',
  'music|songs?|play ?lists?|albums?|radio|podcasts?|audio ?books?|episodes?',
  'volume|lights?(?! bulb)|the mood|lighting|lamps?|brightness|thermostat|sockets?|plug|(the|robot) vacuum|vacuum cleaner|roomba',
  '(?<!^|(need|have|got) to )e-?mails?|inbox|contacts?|phone number|tweets?|twitter|facebook|instagram|apps|voicemail',
  'taxi|cab|uber|train (tickets?|times?|schedules?)|(bus|tv|movie) schedules?|take-?(away|out)',
  'stains?|\\d+ (plus|minus|times|and) \\d+|divided by|coffee (maker|machine)',
  `^(${DELETE_VERB}|${MOVE_VERB}) ${GAP}(order|account|password|history|cache|files?|photos?)`,
  `(make|brew|start|prepare|set|have the) ?${GAP}coffee(?! with)|(this|that) (band|artist|singer|track|tune)`,
  `(book|reserve|buy|get) ${GAP}(train|ride)|trains|buses|flights|movies|concerts|favou?rites|queue`,
  `^i (\\w+ly )?(love|like|enjoy|prefer|hate)(?! ${GAP}\\b(my|our|time|it)\\b)`,
  'windy?|showers|storms?|umbrella|(quiet|silent) mode|sound|scores|gmail|status|complaint',
  `(order|ordered|deliver) ${GAP}(food|pizza|sushi|lunch|dinner)|pick me up|find a train`,
  `^add ${UNTIMED_GAP} to (the|my) \\w+$|^(days|date)( until)? ${TIME}$`,
);

const CHORE_DONE = joinAlternatives(
  'finished|completed|did|done with|bought|paid|renewed|returned|submitted|fixed|collected|sent',
  'picked up|dropped off|took|called|emailed|texted|booked|ordered|washed|watered|fed|cleaned',
  'printed|signed|filed|mailed|posted|packed|reviewed|replied to',
);

export const statementSignals: StatementSignals = {
  recordNoun: compileEnglish(
    `${RECORD}|${DIARY}|calend[ae]rs?|agenda|(my|our|${TIME}('s)?)( \\w+)? ${CALENDAR}`,
    `the schedule( for)?( ${TIME})?$|schedule for ${TIME}`,
    `(?<!^|\\ba |play )${LIST}(?! of)|my ${LIST}(?! of (\\w+ )?(contacts|songs))|${LIST} of things`,
  ),
  planNoun: compileEnglish(PLAN),
  foreignTopic: compileEnglish(
    `${FOREIGN_TOPIC}(?! ${PLAN})(?<!${PLAN} (about|with|to discuss) ${GAP})`,
  ),
  planStatement: compileEnglish(
    `^(${TIME},? )?(i|we)( also)?( have| have got|'ve got| got) (an?|my|our|the|${PLAN})`,
    `^(${TIME},? )?(i|we)('m|'re| am| are|'ll be| will be)( also)? (?!feeling|being|getting)\\w+ing`,
    `^(${TIME},? )?((i|we)('ll| will)|(there|it)('s| is)(?= an?| \\w+'s)|meet|meeting|visit|visiting|see|seeing)`,
    `${PLAN}\\b${GAP} (is|starts|begins|will be|is scheduled for) ${TIME}`,
    `(is|are) (coming|visiting|arriving|landing)|(arrives|lands|leaves|comes|starts) ${TIME}`,
    `^(i|we)('ve| have)? (just )?(booked|scheduled) ${GAP}${PLAN}${GAP}${TIME}$`,
  ),
  tentative: compileEnglish(
    'maybe|might|perhaps|probably|hope|hoping|hopefully|wish|thinking (of|about)|someday|if',
    "(don't|do not|won't|no longer) (have|be)|(not|no) (going|meeting)",
  ),
  obligation: compileEnglish(
    `^(${TIME},? )?((i|we)('ve)? )?((really|still|also|just) )?((need|have|got|ought) to|gotta|must)`,
    `^(${TIME},? )?((i|we) should|(don't|do not) forget|remember (to|that)|make sure (to|i))`,
    `(is|are) due|due ${TIME}|needs? to be (done|\\w+ed)`,
  ),
  chore: compileEnglish(`^(${TIME},? )?(add |urgent:? )?${CHORE_VERB} (?!with |club )\\S+`),
  choreReport: compileEnglish(
    `^(i('ve|'m| have| am)? )?((just|already) )?${CHORE_DONE}( (?!and|but)[\\w'-]+){1,5}$`,
    "^([\\w'-]+ ){1,4}(is|are) (all )?(done|finished|complete|completed|paid|sorted|booked|sent|fixed)( now)?$",
    "^([\\w'-]+ ){1,3}done$",
  ),
  pastTense: compileEnglish(
    IRREGULAR_PAST,
    REGULAR_PAST,
    '(?<=\\b(i|we|he|she|mom|dad) )(called|put|set|read|hit|cut|hurt)',
  ),
  personalStory: compileEnglish(
    "i|i'(m|ve|d|ll)|im|we|we'(re|ve)|my|our|me|myself|family|friends?|kids|wife|husband",
    `^(${TIME} |\\w+ly |just |nothing \\w+ )?(${IRREGULAR_PAST}|${REGULAR_PAST})`,
    `^(${TIME}|it|work|school|sleep|the \\w+|${PLAN})( ${TIME})? (was|went|has been)`,
    `(an?|another|\\w+ing|good|great|bad|long|rough|busy|quiet|normal) (day|night|morning|evening|week)`,
    '^(feeling|good|great|bad|nice|lovely|what a)|^\\w+ing (time|with|to)',
  ),
  narration: compileEnglish(
    `(i|we) (\\w+ly |just )?(${IRREGULAR_PAST}|${REGULAR_PAST})`,
    `^(the )?weather was|^(${IRREGULAR_PAST}|${REGULAR_PAST})`,
  ),
  addressee: compileEnglish(
    "^\\w+ me|^i( want| need| would like|'d like)(?!.*\\. )|you|your",
    '(want|need) to (find|know|learn|hear)|^(post|tweet|email|text|send|reply|complain|tell|play)',
    '^i (was wondering|wanna)|tweet|(where|how) can i',
    '(that|this) one$|hear that|would love|put on|can i',
  ),
  fullSentence: compileEnglish("i|i'm|you|it|it's|that's|is|are|am|will|was|were|not|don't"),
};
