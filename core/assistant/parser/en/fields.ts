import { compileEnglish, GAP, joinAlternatives, LEAD, PLACEHOLDER, UNTIMED_GAP } from '../patterns';
import type { FieldVocabulary } from '../vocabulary';

import { ALARM, CALENDAR, DIARY, EVENT, LIST, REMINDER, TASK } from './words';

const NOTIFICATION = `(${REMINDER}|${ALARM}|alert|notification)`;
const VENUE = '(room|office|hall|lobby|building|park|library|cafe|studio|gym|cent(er|re)|town)';
/** "At Luigi's", "on Zoom", "in the main hall". */
const LOCATION_OPENER = joinAlternatives(
  '(?<!^|(look|looking|arrive|good|stay|be) )at|on(?= (zoom|teams|skype)\\b)',
  `(in|(?<=,))(?= (\\w+ ){0,3}${VENUE}\\b)`,
);
const LOCATION_END = `(?=$|,| ${PLACEHOLDER}| (with|for|to|about)\\b)`;

/** Matches a priority together with the words that attach it, so that a title can lose both. */
function compilePriority(level: string, ...synonyms: string[]): RegExp {
  const opener = "((and )?(make it|mark it|it's|it is) )?((as|with|at|to) )?(an? )?";
  const phrase = joinAlternatives(
    `${level}[- ]priority|priority:? (to |is )?${level}`,
    ...synonyms,
  );
  return compileEnglish(`${opener}${phrase}`, `to ${level}$(?<=priority ${GAP})`);
}

const LOW_PRIORITY_PATTERN = compilePriority(
  '(low|lower|lowest)',
  'not (very |that )?(urgent|important)|no (rush|hurry)|^deprioriti[sz]e|^lower the priority',
);
const HIGH_PRIORITY_PATTERN = compilePriority(
  '(high|higher|highest|top)',
  '((very|really|super) )?urgent(ly)?|asap|^prioriti[sz]e|^raise the priority',
  // Not as part of the title: "read the important papers"
  `((very|really|super) )?important(?! (?!${TASK}|to |and |due |by )\\w)`,
);
const TASK_PATTERN = compileEnglish(
  `${TASK}|(?<!^)${LIST}(?! of)|${LIST} of \\w+$|(need|have|got|things|left) to do|overdue`,
);

export const fields: FieldVocabulary = {
  recordTypes: [
    ['diary', compileEnglish(`${DIARY}|entry|entries|(did i|i) (write|wrote)`)],
    ['reminder', compileEnglish(`${REMINDER}|${ALARM}|to remember|remind me (of|about)$`)],
    ['task', TASK_PATTERN],
    ['event', compileEnglish(`${EVENT}|calend[ae]rs?|meetings|(to|from|clear) my ${CALENDAR}`)],
  ],
  priorities: [
    ['low', LOW_PRIORITY_PATTERN],
    ['medium', compilePriority('(medium|normal|regular)')],
    ['high', HIGH_PRIORITY_PATTERN],
  ],
  deadline: compileEnglish('due|(?<!(stop|drop|swing|come) )by|no later than'),
  distancePhrase: compileEnglish('(before|beforehand|earlier|later|ahead|prior|in advance)$'),
  topicTime: compileEnglish("^\\S* for|^(the|my|our)|\\w+'s$"),
  discussedDate: compileEnglish('(on )?(that|the same) (day|morning|afternoon|evening|night)'),
  alarm: compileEnglish(ALARM),
  wakeUp: { pattern: compileEnglish('wake (me|up)|get (me )?up|be up'), title: 'Wake up' },
  noReminder: compileEnglish(`(with no|without an?|no) ${NOTIFICATION}`),
  eventReminder: compileEnglish(
    `(?<!^)(and )?(remind|alert|notify|ping) me ${LEAD}( it| that)?$`,
    `(with|and set|and add|and) an? ${NOTIFICATION} (for )?${LEAD}`,
  ),
  location: compileEnglish(`${LOCATION_OPENER} (?<location>\\w${UNTIMED_GAP})${LOCATION_END}`),
};
