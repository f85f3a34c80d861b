import {
  AMOUNT,
  compileEnglish,
  GAP,
  joinAlternatives,
  LEAD,
  PLACEHOLDER,
  TIME,
  UNTIMED_GAP,
} from '../patterns';
import type { FieldVocabulary } from '../vocabulary';
import {
  ALARM,
  CALENDAR,
  CONTAINER,
  DIARY,
  EVENT,
  LIST,
  PLAN,
  POLITE_REQUEST,
  REMINDER,
  TASK,
} from './words';

const PRIORITY_OPENER = "((and )?(make it|mark it|it's|it is) )?((as|with|at|to) )?(an? )?";
const ADD_VERB = '(add|schedule|create|put|set( up)?|make|insert|include|enter|save|mark|start)';
const NOTIFICATION = `(${REMINDER}|${ALARM}|alert|notification|nudge|heads[- ]up)`;
const NEW_RECORD = `((an?|the|my|another) )?(new )?(calendar )?(${NOTIFICATION}|${TASK}|to do|event|note)`;
const TITLE_OPENER = joinAlternatives(
  '((?<!\\b(i|we|he|she) )(called|named|titled|labell?ed)|(name|call|label|title) it)( as)?',
  `^(${TIME},? )?(remind me|(${ADD_VERB} )?${NEW_RECORD})( ${TIME})?( to(?! ${CONTAINER}| do list)|:)`,
);
const LOCATION_END = `(?=,| ${PLACEHOLDER}| (with|for|to|about|and (?=remind))\\b|$)`;
const VENUE = joinAlternatives(
  'room|office|hall|lobby|building|park|library|cafe|cafeteria|studio|gym|cent(er|re)|town',
);

const LOCATION_OPENER = joinAlternatives(
  '(?<!^|(look|looking|arrive|good|stay|be) )at|on(?= (zoom|teams|skype)\\b)',
  `(in|(?<=,))(?= (\\w+ ){0,3}${VENUE}\\b)`,
);

function compilePriority(level: string, ...synonyms: string[]): RegExp {
  const phrase = joinAlternatives(
    `(${level})[- ]priority`,
    `priority:? (to |is )?(${level})`,
    ...synonyms,
  );
  return compileEnglish(`${PRIORITY_OPENER}${phrase}`, `to (${level})$(?<=priority ${GAP})`);
}

export const fields: FieldVocabulary = {
  recordTypes: [
    ['diary', compileEnglish(`${DIARY}|entry|entries|(did i|i) (write|wrote)`)],
    ['reminder', compileEnglish(`${REMINDER}|${ALARM}|to remember|remind me (of|about)$`)],
    [
      'task',
      compileEnglish(
        `${TASK}|(?<!^)${LIST}(?! of)|${LIST} of \\w+$|(need|have|got|things|left) to do|overdue`,
      ),
    ],
    ['event', compileEnglish(`${EVENT}|calend[ae]rs?|meetings|(to|from|clear) my ${CALENDAR}`)],
  ],
  priorities: [
    [
      'low',
      compilePriority(
        'low|lowest|lower',
        'not (very |that )?(urgent|important)|no (rush|hurry)',
        '^deprioriti[sz]e|^lower the priority',
      ),
    ],
    ['medium', compilePriority('medium|normal|regular')],
    [
      'high',
      compilePriority(
        'high|highest|higher|top',
        `((very|really|super) )?(urgent(ly)?|important(?! (?!${TASK}|to |and |due |by )\\w))|asap`,
        '^prioriti[sz]e|^raise the priority',
      ),
    ],
  ],
  deadline: compileEnglish('due|(?<!(stop|drop|swing|come) )by|no later than'),
  distancePhrase: compileEnglish('(before|beforehand|earlier|later|ahead|prior|in advance)$'),
  wakeUp: { pattern: compileEnglish('wake (me|up)|get (me )?up|be up'), title: 'Wake up' },
  noReminder: compileEnglish(`(with no|without an?|no) ${NOTIFICATION}`),
  discussedDate: compileEnglish('(on )?(that|the same) (day|morning|afternoon|evening|night)'),
  alarm: compileEnglish(ALARM),
  eventReminder: compileEnglish(
    `(?<!^)(and )?(remind|alert|notify|ping) me ${LEAD}( it| that)?$`,
    `(with|and set|and add|and) an? ${NOTIFICATION} (for )?${LEAD}`,
    `with an? ${AMOUNT} ${NOTIFICATION}`,
  ),
  location: compileEnglish(`${LOCATION_OPENER} (?<location>\\w${UNTIMED_GAP})${LOCATION_END}`),
  quotedTitle: compileEnglish(`${TITLE_OPENER} (?<title>.+)`),
  timeConnector: compileEnglish(
    `((that |which )?(is|are|it's|that's) )?(due( on| by)?|scheduled for|starts|starting|happening)(?= ${TIME})`,
    `(is|are|for|at|by|from|before|until|around|every)(?= ${TIME})|(?<=${TIME} ?)'s`,
  ),
  titleNoise: compileEnglish(
    `((and |so )?(please )?${ADD_VERB} (it|that|this) |(added|posted|put) )?(to|on|onto|in|into) ${CONTAINER}`,
    `as an? (new )?(${TASK}|${REMINDER}|event)|please`,
    `(and |so )?(${POLITE_REQUEST} )?remind me (of|about) (it|that|this)$`,
  ),
  titleAffix: compileEnglish(
    `^(${ADD_VERB}|give me|send me|i need|i want|i'd like|i would like) ${NEW_RECORD}( for me)?`,
    `^note to self|^${NEW_RECORD}(?=$|[:,]| (to|for|about|that))|^new ${NEW_RECORD}|^(task|to-?do|reminder)`,
    '^(remind|notify|alert|ping|nudge|warn|tell) (me|us)|^let me know|^(wake|get) me( up)?',
    "^(don't|do not) (let me )?forget|^remember|^make sure( i)?|^so (that )?i (don't|do not) forget",
    '^(add|schedule|pencil( in)?|jot down|note down|block( off| out)?( time)?|include)',
    `^(create|make|set( up)?|arrange|plan|mark|save)(?= ${GAP}${PLAN})|^(put|stick|throw)( in| down)?(?! (the|out|away|on) )|^be (reminded|notified|alerted)`,
    "^((i|we)('ve| would)? )?((really|still|also|just) )?((need|have|got|ought|want) to|gotta|must)",
    "^(i|we)( also)?( should|('ve| have)? (booked|scheduled)| have got|'ve got| have| got|'ll be|'ll| will be| will| need)|^there('s| is)",
    "^(i|we)('m|'re| am| are)( also)?( having| going( to( the)?| for)?| doing)?|^having",
    '^(to|for|about|of|that|and|an?|probably|really)|^(something|it|this)$',
    `(and |so )?(remind me|(${ADD_VERB}|give me|send me) ${NEW_RECORD})$`,
    '(and|is|for|at|from|to|the|an?|with|by|due|instead|too|sometime)$',
  ),
  eventTitleAffix: compileEnglish(
    "^(book(?! (club|launch|fair|signing))( me| us)?|put|stick|slot|let's|have|the|an?)(?= )|(?<!-|check |drop )in$",
    `^my(?= (?!birthday)${PLAN})`,
  ),
  titleRewrites: [[/^["'“](.*?)["'”]?$/, '$1']],
  imagePromptAffix: compileEnglish(
    '^(draw|sketch|illustrate|doodle|paint|generate|create|make|design|render|produce)( me| us)?',
    '^(an? )?(image|picture|drawing)( of| showing| with|$)',
  ),
};
