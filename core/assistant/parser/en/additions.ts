import { compileEnglish, GAP, LEAD, TIME } from '../patterns';
import type { AdditionSignals } from '../vocabulary';

import {
  ALARM,
  CALENDAR,
  CONTAINER,
  DIARY,
  DO_NOT,
  I_WANT,
  LIST,
  PLAN,
  PRONOUN,
  RECALL_REQUEST,
  RECORD,
  REMINDER,
  START,
  TO_DO,
} from './words';

const PICTURE = '(image|picture|drawing|illustration|painting|sketch|portrait|wallpaper|logo)';
const WRITE_VERB = '(add|write|save|put|record|log|note|make|create|start)( down)?';
const SET_VERB = '(set|setup|create|make|add|schedule|put|start|keep|turn on|activate|enable)';
const PUT_VERB = '(add|put|save|note|mark|include|enter|place|write)';
const ASK_FOR = '(need|want|like|give me|send me|^have|^get|^open|how about)';
const TELL_ME = '(tell me|let me know)';
const TIMED_ALERT = `(${REMINDER}|${ALARM})`;

/** Where an imperative can start when it follows its subject: "lunch at 1, please set a reminder". */
const IMPERATIVE_START = `(?<=^|(please|so|,|${TIME}|${PLAN}) )`;

export const additionSignals: AdditionSignals = {
  diaryCommand: compileEnglish(
    `^(dear|new|for my) ${DIARY}|^(diary|journal) entry|^${DIARY}(?=[:,]| (for )?${TIME}.| i )`,
    `^${WRITE_VERB}( this| that)? (to|in|into) (my|the) ${DIARY}( that)?`,
    `^${WRITE_VERB} (an? |my )?(new )?${DIARY}( that| saying)?`,
    `(and )?${WRITE_VERB} ${PRONOUN} (to|in|into|as) (my |the |a )?${DIARY}$`,
  ),
  taskCommand: compileEnglish(
    '^(add|create|make) (an? )?((new|urgent|\\w+ priority) )*(task|to-?do)(?! list)',
    '^new (task|to-?do)(?! list)|^(task|to-?do)(?=:)',
    `^${PUT_VERB} ${GAP}(to|on) my (task|${TO_DO}) ${LIST}`,
  ),
  imageCommand: compileEnglish(
    '^(draw|sketch|illustrate|doodle)(?! (up|out|the (curtains|blinds))\\b)|^paint (me|an?)',
    `^(generate|create|make|design|render|produce)( me)? (an? |some )?(\\w+ ){0,2}${PICTURE}s?`,
  ),
  remindCommand: compileEnglish(
    `${START}(?!${RECALL_REQUEST})remind|^remember to remind me|(be|get) reminded`,
    // Later in the clause, but not "songs that remind me of home"
    '(?<!^|(that|which|they|always|would) )remind (me|us)(?! (of|how|why|what))',
    `remind me of ${PRONOUN}|${DO_NOT} let me forget|make sure (that )?i (remember|don't forget)`,
    // "Set an alarm", "I need a reminder", "Alarm 7am"
    `${IMPERATIVE_START}${SET_VERB} ${GAP}${TIMED_ALERT}`,
    `${ASK_FOR} an? (\\w+ ){0,2}${TIMED_ALERT}`,
    `${START}(an? |new )?(reminder|alarm|timer)(?! list)`,
    // Waking up
    `${START}(wake me|get me up)|^wake up ${TIME}|make sure i('m| am) (up|awake)`,
    `^i (need|want|have) to (wake|get|be) up ${TIME}`,
  ),
  notifyCommand: compileEnglish(
    '(notify|alert|ping|nudge|warn|buzz) me|be (notified|alerted)',
    `^(${SET_VERB}|give|send|${I_WANT}) ${GAP}(alert|notification)s?`,
    `(give|send) me ${GAP}(warning|heads[- ]up|nudge)`,
    `${TELL_ME} (${GAP}(${LEAD}|before (my|the))|when it('s| is) (time|${TIME}))`,
  ),
  tellCommand: compileEnglish(`${START}${TELL_ME} (${TIME} )?(to|about)`),
  addCommand: compileEnglish(
    `${START}(add|schedule(?= )|pencil|jot down|note to self|make a note|block (off|out))`,
    // "New event", "Urgent task: …"
    `^new ${RECORD}`,
    '^(an? |another )?(new |urgent |\\w+ priority )*(task|to[- ]?do|event)(?=$|[:,]| (?!list))',
    // "… so put it on my list", "Dusting needs to go on my list", "On my list, add milk"
    `(?<!\\b(i|we|he|she|to) )${PUT_VERB} ${GAP}(to|on|onto|in|into) ${CONTAINER}`,
    `(need|needs|want|should) ${GAP}(added|posted|placed|put|go) (to|on|in) ${CONTAINER}`,
    `^(on|to|in) ${CONTAINER},? (please )?${PUT_VERB}`,
    `^get ${GAP} (on|onto|into) ${CONTAINER}|^update ${CONTAINER} with`,
    `^mark ${TIME} (down )?(as|for)|^send ${GAP}(meeting|calendar) invit(e|ation)`,
  ),
  makeCommand: compileEnglish(
    `${START}(set|setup|create|make|put|book|arrange|plan|organi[sz]e|reserve|block|fix)`,
    '^(mark|save|note|enter|insert|include|log|record|register|throw|stick|pop|slot|keep|hold)',
    `^(start|${I_WANT}) an? (new )?(\\w+ )?(${LIST}(?! of)|${RECORD}|meeting)`,
  ),
  calendarCommand: compileEnglish(`${CALENDAR}|events?|^(pencil|block)`),
};
