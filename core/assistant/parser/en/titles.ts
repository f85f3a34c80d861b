import { compileEnglish, GAP, joinAlternatives, TIME } from '../patterns';
import type { TitleVocabulary } from '../vocabulary';

import {
  ALARM,
  CONTAINER,
  DO_NOT,
  I_WANT,
  MUST,
  PLAN,
  POLITE_REQUEST,
  PRONOUN,
  RECORD,
  REMINDER,
  START,
  TASK,
} from './words';

const ADD_VERB = '(add|schedule|create|put|set( up)?|make|insert|include|enter|save|mark|start)';
const ASK_FOR = `(${ADD_VERB}|give me|send me|${I_WANT})`;
const ALERT = '(alert|notification|nudge|warning|heads[- ]up)';
const RECORD_NAME = `(${REMINDER}|${ALARM}|${TASK}|${ALERT}|to do|event|note)`;
const NEW_RECORD = `((an?|the|my|another) )?(new )?(calendar )?${RECORD_NAME}`;
const OPENING_COMMAND = `${START}(remind me|(${ADD_VERB} )?${NEW_RECORD})( ${TIME})?`;
const ADD_IT = `((and |so )?(please )?${ADD_VERB} ${PRONOUN}|added|posted|put)`;
const COPULA = "((that |which )?(is|are)|it's|that's)";
const QUOTED_PATTERN = /^["'“](.*?)["'”]?$/;

const TITLE_OPENER = joinAlternatives(
  `${OPENING_COMMAND}(:| to(?! ${CONTAINER}| do list))`,
  `(${RECORD}|${PLAN})${GAP} (called|named|titled|labell?ed)`,
  '(name|call|label|title) it( as)?|^to do(?! list)',
);

export const titles: TitleVocabulary = {
  quotedTitle: compileEnglish(`${TITLE_OPENER} (?<title>.+)`),
  timeConnector: compileEnglish(
    // "Which is due Friday", "starts at 3", "tomorrow's"
    `(${COPULA} )?(due( on| by)?|scheduled for|starts|starting|happening)(?= ${TIME})`,
    `(is|are|for|at|by|from|before|until|around|every)(?= ${TIME})|(?<=${TIME} ?)'s`,
  ),
  noise: compileEnglish(
    // "Put it on my list", "and remind me of it", "as a task"
    `(${ADD_IT} )?(to|on|onto|in|into) ${CONTAINER}`,
    `(and |so )?(${POLITE_REQUEST} )?remind me (of|about) ${PRONOUN}$`,
    `as an? (new )?(${TASK}|${REMINDER}|event)|please`,
  ),
  affix: compileEnglish(
    // The record's name: "set a reminder", "new task"
    `^(${ASK_FOR}|new) ${NEW_RECORD}( for me)?|^note to self`,
    `^${NEW_RECORD}(?=$|[:,]| (to|for|about|that))|^(another )?(task|to-?do|reminder)`,
    `(and |so )?(remind me|${ASK_FOR} ${NEW_RECORD})$`,
    // The command
    '^(remind|notify|alert|ping|nudge|warn|tell) (me|us)|^be (reminded|notified|alerted)',
    '^(let me know|(wake|get) me( up)?|remember|make sure( i)?)',
    `^(so (that )?i )?${DO_NOT} (let me )?forget`,
    '^(add|schedule|pencil( me| us)?( in)?|jot down|note down|block( off| out)?( time)?|include)',
    `^(create|make|set( up)?|arrange|plan|mark|save)(?= ${GAP}${PLAN})`,
    '^(put|stick|throw)( in| down)?(?! (the|out|away|on) )',
    // The speaker: "I need to", "we have", "I'm going to the"
    `^(${MUST}|${I_WANT} to|i would need to)`,
    "^(i|we)('ve| have)? (booked|scheduled|got)|^(i|we)('ll| will)( be)?",
    "^(i|we)( also)? (should|have|need)|^there('s| is)|^it('s| is)(?= \\w+'s)",
    "^(i|we)('m|'re| am| are)( also)?( having| going( to( the)?| for)?| doing)?|^having",
    // Dangling words
    '^(to|for|about|of|that|and|an?|probably|really)|^(something|it|this)$',
    '(and|is|for|at|from|to|the|with|by|(?<!(is|are) )due|instead|too|sometime)$',
  ),
  eventAffix: compileEnglish(
    "^(book(?! (club|launch|fair|signing))( me| us)?|put|stick|slot|let's|have)(?= )",
    '^(the|an?|(off )?on)(?= )',
    `^my(?= (?!birthday)${PLAN})|(?<!-|check |drop )in$`,
  ),
  rewrites: [
    [QUOTED_PATTERN, '$1'],
    [compileEnglish('^off( work)?$'), 'day off'],
  ],
  imagePromptAffix: compileEnglish(
    '^(draw|sketch|illustrate|doodle|paint|generate|create|make|design|render|produce)( me| us)?',
    '^(an? )?(image|picture|drawing)( of| showing| with|$)',
  ),
};
