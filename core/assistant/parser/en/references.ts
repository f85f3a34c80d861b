import { compileEnglish, GAP, PLACEHOLDER, TIME } from '../patterns';
import type { ReferenceVocabulary } from '../vocabulary';

import { COLLECTION, DELETE_VERB, IT_IS, MOVE_VERB, RECORD, REMINDER } from './words';

const VALUE = '(?<value>.+)';
const TARGET = `(?<target>${GAP})`;
const LOCATION = '(location|place|venue)';
const VAGUE_TIME = '(after|before|later|earlier|sometime|another (day|time))\\b';
const PRIORITY = '(priority|urgent|\\b(high|medium|low)$)';
/** A new value that is neither a time nor a priority. */
const TEXT_VALUE = `(?!${VAGUE_TIME})(?!${GAP}(${PLACEHOLDER}|${PRIORITY}))${VALUE}`;

const MOOD_PATTERN = compileEnglish(
  'moods?|feel|felt|feeling|how have i been|(was i|i been) (happy|sad|stressed)',
);
const NEXT_PATTERN = compileEnglish(
  "(next|first)(?! \\w+s\\b)|^(when|what time|what day)('s| is| do| does| am)",
  'how (long|many days) (until|till)',
);

export const references: ReferenceVocabulary = {
  renames: [
    compileEnglish(`^(rename|retitle)${TARGET} (to|as) ${VALUE}`),
    compileEnglish(`^(change|update|set) the (name|title)${TARGET} to ${VALUE}`),
    compileEnglish(`^(change|update) ${TARGET} (name|title) to ${VALUE}`),
    compileEnglish(`^(call|name|rename) (it|that) ${VALUE}`),
    compileEnglish(`^change (?!${GAP}${LOCATION})${TARGET} to (say )?${TEXT_VALUE}`),
  ],
  relocations: [
    compileEnglish(`^(${MOVE_VERB}|set) the ${LOCATION}${TARGET} to ${VALUE}`),
    compileEnglish(`^(${MOVE_VERB}|set) ${TARGET} ${LOCATION} to ${VALUE}`),
    compileEnglish(`^(move|switch) ${TARGET} to ${TEXT_VALUE}`),
    compileEnglish(`^(make it|${IT_IS})( actually)? at ${TEXT_VALUE}`),
  ],
  shiftDirections: [
    [-1, compileEnglish('earlier|sooner|forward|up(?! to)')],
    [1, compileEnglish('later|back|postpone|delay|push|snooze|move|shift|bump')],
  ],
  resizeDirections: [
    [-1, compileEnglish('shorter|^shorten(?!.* to )')],
    [1, compileEnglish('longer|^extend(?!.* to )')],
  ],
  newTime: compileEnglish('^(no|actually)|not|instead'),
  newRange: compileEnglish(`(to|make it|make that|it's|be) ${TIME}$`),
  reminderChange: compileEnglish('remind|reminder|alert|notification'),
  reminderRemoval: compileEnglish(
    `^(${DELETE_VERB}|turn|no|i don't)${GAP} ${REMINDER}( off)? (for|on|from) (it|that)$`,
    `^no ${REMINDER}$`,
  ),
  bulk: compileEnglish(
    'all|every|everything|events|appointments|meetings|plans|reminders|alarms|tasks|entries',
  ),
  collection: compileEnglish(
    `^(?!${GAP}\\b(from|on|in|off|of|item|${RECORD})\\b)${GAP}${COLLECTION}`,
    `^(clear|free up) (my )?(${TIME}|day)`,
  ),
  next: compileEnglish('next|upcoming'),
  queryTopics: [
    ['mood', MOOD_PATTERN],
    [
      'freeTime',
      compileEnglish('free|availab(le|ility)|busy|(spare|have) time|gaps?|openings?|fit|squeeze'),
    ],
    ['last', compileEnglish('last|most recent(ly)?|^when (did|was|were)|how long (ago|since|has)')],
    ['next', NEXT_PATTERN],
  ],
  taskFilters: [
    ['overdue', compileEnglish('overdue|past due')],
    ['urgent', compileEnglish('urgent|(high|top)[- ]priority')],
  ],
  openRanges: [
    ['after', compileEnglish('after(?! tomorrow)')],
    ['before', compileEnglish('before(?! yesterday)')],
  ],
  discussedQuestion: compileEnglish(
    "^(where|when|how long|what day|who)('s| is| was) (it|that)( with| again)?$",
  ),
  pastQuestion: compileEnglish(
    // "What did I schedule" is about what lies ahead
    '(did|was|were)(?! (i|you) (set|add|schedule|ask|put|supposed|want|have to))',
    'had|happened|been|wrote|felt|last|ago|(done|completed|finished) tasks',
  ),
};
