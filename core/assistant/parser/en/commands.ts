import { AMOUNT, compileEnglish, GAP, LEAD, TIME } from '../patterns';
import type { CommandSignals } from '../vocabulary';
import {
  ALARM,
  AMBIGUOUS_CHORE_VERB,
  CALENDAR,
  CONTAINER,
  DELETE_VERB,
  DIARY,
  LIST,
  MOVE_VERB,
  PLAN,
  RECALL_REQUEST,
  RECORD,
  REMINDER,
  TASK,
} from './words';

const PICTURE =
  '(image|picture|drawing|illustration|painting|sketch|portrait|wallpaper|logo|photo)';
const DISCARD =
  '(drop|trash|ditch|nix|eliminate|kill|purge|forget|skip|abort|disregard|nuke|destroy|dump|omit|exclude|throw (away|out))';
const SET = '(set|setup|create|make|add|schedule|put|start|keep|turn on|activate|enable)';
const DONE = '(done|complete|completed|finished)';
const WRITE = '(add|write|save|put|record|log|note|make|create|start)( down)?';
const REFERENCE = `(it|that|this|(the|my) ${GAP}(${PLAN}|${RECORD}))`;

export const commandSignals: CommandSignals = {
  diaryCommand: compileEnglish(
    `^(dear|new) ${DIARY}|^${DIARY}(?=[:,]| (for )?${TIME}.| i )|^(diary|journal) entry`,
    `^${WRITE}( this| that)? (to|in|into) (my|the) ${DIARY}( that)?|^for my ${DIARY}`,
    `^${WRITE} (an? |my )?(new )?${DIARY}( that| saying)?`,
    `(and )?${WRITE} (this|that|it) (to|in|into|as) (my |the |a )?${DIARY}$`,
  ),
  taskCommand: compileEnglish(
    `^((add|create|make) (an? )?((new|urgent|\\w+ priority) )*|new )(task|to-?do)(?! list)`,
    '^(task|to-?do)(?=:)',
  ),
  imageCommand: compileEnglish(
    '^(draw|sketch|illustrate|doodle)(?! (up|out|the (curtains|blinds)|a bath|blood)\\b)',
    '^paint (me|an?)',
    `^(generate|create|make|design|render|produce)( me)? (an? |some )?(\\w+ ){0,2}${PICTURE}s?`,
  ),
  deleteCommand: compileEnglish(
    `^(${TIME} )?(\\w+ly )?${DELETE_VERB}s?(?!${GAP}(membership|subscription))`,
    `(${RECORD}|${PLAN}|${CALENDAR}|${LIST})\\b${GAP} ${DELETE_VERB}( (it|them|that|this)( all)?)?$`,
    `${DELETE_VERB} (it|them|that|this) (from|off) ${CONTAINER}`,
    `^(take|get|knock|edit|strike|scratch|pull|cut) ${GAP}(off|out|from)( of| from)? ${CONTAINER}`,
    `^${DISCARD} (?!off)${GAP}(${RECORD}|${PLAN}|${LIST}|${CALENDAR})(?<! (at|to) (the )?\\w+)`,
    `^(empty|clean|reset|blank|free up)( out| up| off)? ((all|everything) ${GAP})?${CONTAINER}`,
    `^make ${GAP}(blank|empty|clear)\\b${GAP}(${CALENDAR}|${LIST})`,
    `^make ${GAP}(${CALENDAR}|${LIST}) ${GAP}(blank|empty|clear|cleared)`,
    `^((turn|switch|shut|take) off|stop|disable|deactivate|silence|dismiss|unset) ${GAP}${RECORD}`,
    `^(turn|switch|shut|take) ${GAP}${RECORD} off`,
    `(${RECORD}|${PLAN}|${CALENDAR}) ${GAP}be (\\w+ly )?(deleted|removed|cancell?ed|cleared|silenced)`,
    `^i (need|want|would like) ${GAP}(deleted|removed|cancell?ed|cleared|erased|taken off)`,
    `^i (don't|do not|no longer|won't) (need|want) ${GAP}(${RECORD}|${LIST}|${CALENDAR})`,
    `^(?!inform|tell|let|email|text)(\\S+ ){1,5}(is|has been) (off|cancell?ed|called off)( ${TIME})?$`,
    '^(scratch|drop|undo) (it|that)$',
    `^(deleted|removed) (the|my|all) ${GAP}${RECORD}$|^no more ${GAP}${RECORD}|^free up (my )?${TIME}`,
    "^(don't|do not|no need to|stop) (wake|waking|remind|reminding|alert) me",
    `(take|get|strike|scratch) (it|them|that) (off|out)( of)? ${CONTAINER}`,
    `^(open|go to|check|find) ${GAP} ${DELETE_VERB} ${GAP}(${RECORD}|${PLAN})`,
    "^(i )?(don't|no longer) need (it|that)( any ?more)?$",
  ),
  deleteWord: compileEnglish(`${DELETE_VERB}(?<!(n't|not|never) ${GAP})`),
  completeCommand: compileEnglish(
    `^(mark|set|flag) ${GAP}(${DONE}|off)( (on|in|from) ${CONTAINER})?$|^mark (as )?${DONE}`,
    `^(check|tick|cross) (${GAP} )?off|^(cross out|tick)`,
    `^(complete|close|finish) (it|that)$|^(complete|close|finish) ${GAP}${TASK}$`,
    `^${DONE}$|^(it|that)('s| is) ${DONE}$|^(i )?(did|finished) (it|that)$`,
    `(${TASK}|${REMINDER}) (is|are) ${DONE}$|(mark|check|tick|cross) (it|that) (off|(as )?${DONE})$`,
  ),
  updateCommand: compileEnglish(
    '^(reschedule|postpone|rename|retitle|(re|de)?prioriti[sz]e|snooze)',
    `^${MOVE_VERB} (it|that|this|the (time|date|name|title|location|place|venue|priority|due date))`,
    `^(${MOVE_VERB}|bring|pull) ${GAP}((to|until|till) ${TIME}|${AMOUNT}|${LEAD}|priority|urgent)`,
    `^${MOVE_VERB} ${GAP}(${PLAN}|${RECORD})`,
    `^(make|set|mark|flag) (it|that)(?! (to|on|in) ${CONTAINER}| (loud|quiet|bright|dark|warm|cool)er| ${RECORD}| an? ${RECORD})`,
    `^(make|set|mark|flag|raise|lower) (?!an? )${GAP}(priority|urgent|important)`,
    `^make (the|my) ${GAP}(${TIME}|${AMOUNT})( long| longer| shorter| later| earlier| instead)$`,
    `^(call|name) (it|that)|^(no|nope|wait|actually|sorry|oops|i meant?),? ${TIME}$`,
    `^(do |put it )?${TIME} instead|^(it|that)('s| is| should be)( actually)? (due )?(${TIME}|at .*)$`,
    "^(it|that)('s| is) (not |really |very )?(urgent|important|\\w+ priority)$",
    `^${REFERENCE} (is now|(is|was|got|has been|has)? ?(moved|pushed|postponed|rescheduled) to) ${TIME}`,
    `^remind me ${LEAD}( it| that| instead)?$`,
    `^${MOVE_VERB} (my |the )?${TIME}$|^(it|that) (was|happened)( actually)? ${TIME}$`,
  ),
  remindCommand: compileEnglish(
    `^(${TIME},? )?(?!${RECALL_REQUEST})remind`,
    `(?<!^|(that|which|they|always) )remind (me|us)(?! (of|how|why|what))|remind me of (it|this|that)`,
    `(be|get) reminded|(don't|do not) let me forget|wake me|^get me up|make sure i('m| am) (up|awake)`,
    `(^|(?<=(please|and|so|to|,|${TIME}|${PLAN}) ))${SET} ${GAP}(${REMINDER}|${ALARM})`,
    `^(an? |new )?(reminder|alarm|timer)(?! list)|^${TIME} (alarm|timer|reminder)|^wake up ${TIME}`,
    `^i (need|want|have) to (wake|get|be) up ${TIME}`,
    `(need|want|like|give me|send me|^have|^get|^open|how about) an? (\\w+ ){0,2}(${REMINDER}|${ALARM})`,
    "make sure (that )?i (remember|don't forget)|^remember to remind me",
  ),
  notifyCommand: compileEnglish(
    '(notify|alert|ping|nudge|warn|buzz) me|be (notified|alerted)',
    `^(set|create|make|add|schedule|put|give|send|i need|i want) ${GAP}(alert|notification)s?`,
    `(give|send) me ${GAP}(warning|heads[- ]up|nudge)|(tell me|let me know) ${GAP}(${LEAD}|before (my|the))|let me know when it('s| is) (time|${TIME})`,
  ),
  tellCommand: compileEnglish(`^(${TIME} )?(tell me|let me know) (${TIME} )?(to|about|${LEAD})`),
  addCommand: compileEnglish(
    `^(${TIME},? )?(add|schedule(?= )|pencil|jot down|note to self|block (off|out))`,
    `^(an? )?(new |urgent |\\w+ priority )*(task|to[- ]?do|event)(?=[:,]| (?!list))|^new ${RECORD}`,
    `(add|put|save|note|mark|include|enter|place|write) ${GAP}(to|on|onto|in|into) ${CONTAINER}`,
    `(added|posted|placed|put|go|goes) (to|on|in) ${CONTAINER}`,
    `^(on|to|in) ${CONTAINER},? (please )?(add|put|include)`,
    `^mark ${TIME} (down )?(as|for)|^update ${CONTAINER} with`,
    `^get ${GAP} (on|onto|into) ${CONTAINER}|^send ${GAP}(meeting|calendar) invit(e|ation)`,
  ),
  makeCommand: compileEnglish(
    `^(${TIME},? )?(set|setup|create|make|put|book|arrange|plan|organi[sz]e|reserve|block|fix)`,
    '^(mark|save|note|enter|insert|include|log|record|register|throw|stick|pop|slot|keep|hold)',
    `^(start|i need|i want|i'd like|i would like) an? (new )?(\\w+ )?(${LIST}(?! of)|${RECORD}|meeting)`,
  ),
  calendarCommand: compileEnglish(`${CALENDAR}|events?|^(pencil|block)`),
  foreignCommand: compileEnglish(
    `^(${TIME},? )?(turn|switch|dim|brighten|mute|unmute|pause|resume|skip|shuffle|stop(?! by))`,
    '^play(?! (tennis|golf|soccer|football|basketball|badminton|squash|date)\\b)',
    '^(search|google|find|recommend|suggest|let me)',
    `^(start|launch|set|make|put|change)(?!${GAP}${TIME})`,
    '^(navigate|translate|define|spell|calculate|convert|explain|describe|compare|tweet|post)',
    '^(increase|decrease|raise|lower|reduce|tune|brew|sing|listen)',
    '^(buy|get|order|book|send|call|text|email|bring|take|keep|teach|update|write) (me|us)',
    "^i( want| need| would like|'d like| have) to (know|hear|listen|see (if|what|the)|find|learn)",
    `^${AMBIGUOUS_CHORE_VERB}(?!${GAP}(${TIME}|priority|urgent))`,
    `^(email|text)(?! ${PLAN})|^(send|reply) ${GAP}(that|saying)|^(complain|compose|(un)?lock)`,
    '^(message|inform|tell|let) (?!me |us )\\w+|^(continue|replay|share|update|track|deliver)',
  ),
};
