import { compileEnglish, GAP, PLACEHOLDER, TIME } from '../patterns';
import type { ReferenceVocabulary } from '../vocabulary';
import {
  CALENDAR,
  DELETE_VERB,
  DIARY,
  LIST,
  MOVE_VERB,
  QUESTION_WORD,
  RECORD,
  REMINDER,
} from './words';

const VALUE = '(?<value>.+)';
const LOCATION = '(location|place|venue)';

export const references: ReferenceVocabulary = {
  renames: [
    compileEnglish(`^(rename|retitle) (?<target>.*?) ?\\b(to|as) ${VALUE}`),
    compileEnglish(`^(change|update|set) the (name|title)(?<target>.*?) to ${VALUE}`),
    compileEnglish(`^(change|update) (?<target>.+?) (name|title) to ${VALUE}`),
    compileEnglish(`^(call|name|rename) (?<target>it|that) ${VALUE}`),
    compileEnglish(
      `^change (?<target>(?!.*${LOCATION}).+?) to (say )?(?!.*(${PLACEHOLDER}|((high|medium|low|top)[- ])?priority|urgent|\\b(high|medium|low)$))${VALUE}`,
    ),
  ],
  relocations: [
    compileEnglish(`^(${MOVE_VERB}|set) the ${LOCATION}(?<target>.*?) to ${VALUE}`),
    compileEnglish(`^(${MOVE_VERB}|set) (?<target>.+?) ${LOCATION} to ${VALUE}`),
    compileEnglish(`^(move|switch) (?<target>.+?) to (?!.*(${PLACEHOLDER}|priority))${VALUE}`),
    compileEnglish(`^(make )?(?<target>it|that)('s| is)?( actually)? at (?!.*${TIME})${VALUE}`),
  ],
  shiftDirections: [
    [-1, compileEnglish('earlier|sooner|forward|up(?! to)')],
    [1, compileEnglish('later|back|postpone|delay|push|snooze|move|shift|bump')],
  ],
  newTime: compileEnglish('^(no|actually)|not|instead'),
  newRange: compileEnglish(`(to|make it|make that|it's|be) ${TIME}$`),
  bulk: compileEnglish(
    'all|every|everything|events|appointments|meetings|plans|reminders|alarms|tasks|entries',
  ),
  collection: compileEnglish(
    `^(?!${GAP}\\b(from|on|in|off|of|${RECORD}|item)\\b)${GAP}(${CALENDAR}|${LIST})`,
    `^(clear|free up) (my )?(${TIME}|day|morning|afternoon|evening)`,
  ),
  reminderRemoval: compileEnglish(
    `^(${DELETE_VERB}|turn|no|i don't)${GAP} ${REMINDER}( off)? (for|on|from) (it|that)$`,
    `^no ${REMINDER}$`,
  ),
  reminderChange: compileEnglish('remind|reminder|alert|notification'),
  next: compileEnglish('next|upcoming'),
  queryTopics: [
    [
      'mood',
      compileEnglish(
        'moods?|feel|felt|feeling|how have i been|(was i|i been) (happy|sad|stressed)',
      ),
    ],
    [
      'freeTime',
      compileEnglish('free|available|availability|busy|spare time|have time|gaps?|openings?'),
    ],
    [
      'last',
      compileEnglish('last|most recent(ly)?|^when (did|was|were)|how long (ago|since|has it been)'),
    ],
    [
      'next',
      compileEnglish(
        `next(?! \\w+s\\b)|^(when|what time|what day)('s| is| do| does| am)|how (long|many days) (until|till)`,
      ),
    ],
  ],
  discussedQuestion: compileEnglish(
    "^(where|when|how long|what day|who)('s| is| was) (it|that)( with| again)?$",
  ),
  pastQuestion: compileEnglish(
    '(did|was|were)(?! (i|you) (set|add|schedule|ask|put|supposed|want|have to))|had|happened|been|wrote|felt|last|ago',
    '(done|completed|finished) tasks',
  ),
  stopWord: compileEnglish(
    `(to do|to-do|shopping|grocery) ${LIST}|${RECORD}|${CALENDAR}|${LIST}|${DIARY}`,
    'entry|entries|items?|things?|stuff|plans?|meetings|details?|info(rmation)?|locations?|(?<!one on )ones?(?! on one)',
    `^(${DELETE_VERB}|${MOVE_VERB}|mark|check|tick|cross|take|turn|drop|bring|pull|read|open|find)`,
    '^(empty|clean|reset|stop|disable|dismiss|silence|scratch|strike|search|look|give|snooze|close)',
    '^(display|view|repeat|recite|provide|confirm|describe|summari[sz]e|recap|speak|let|run|review)',
    `${QUESTION_WORD}|whether|if|many|much|long|time('?s)?|date|days?|week|again|same|ever|ago|since|often`,
    "i|i'(m|ve|d|ll)|me|my|mine|we|us|our|you|your|it|it's|its|them|that|that's|this|these|those",
    'an?|the|any|anything|some|something|all|every|everything|else|other|there|here|not|no|please',
    "am|is|are|was|were|be|been|do|does|did|doing|have|has|had|got|get|will|would|can|could|don't",
    'to|of|in|on|at|for|from|with|about|by|as|off|out|up|back|over|until|till|and|or|so|like|into',
    'should|must|need|needs|want|wanted|supposed|know|see|saw|hear|tell|show|say|said|make|set|put|add',
    'go|going|went|gone|happen(ed|ing|s)?|look(s|ing)?|coming|planned|scheduled|booked|lined|left',
    'next|last|first|upcoming|current(ly)?|pending|due|overdue|still|already|just|now|yet|instead',
    'done|completed?|finish(ed)?|bought|deleted?|removed?|cancel(l?ed)?|moved|postponed|rescheduled',
    'later|earlier|sooner|forward|longer|shorter|recent(ly)?|lately|most|anymore|priority|urgent|important|actually|sorry|nope|oops|meant|wait|starts?',
    'free|busy|available|spare|moods?|feel|felt|feeling|write|wrote|remember|remind|mention(ed)?',
    "(?<=(am i|are we) )(meeting|seeing|having)|(?<=(i|we|last) )(meet|met|visit|eat|ate)|'s",
    "(?<=my )(morning|afternoon|evening)|can't|won't|after|before|until|anyone",
  ),
  keywordRewrites: [
    [/^paid$/i, 'pay'],
    [/^sent$/i, 'send'],
    [/^took$/i, 'take'],
    [/^fed$/i, 'feed'],
  ],
};
