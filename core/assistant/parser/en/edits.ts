import {
  AMOUNT,
  compileEnglish,
  GAP,
  joinAlternatives,
  LEAD,
  PLACEHOLDER,
  TIME,
} from '../patterns';
import type { EditSignals } from '../vocabulary';

import {
  COLLECTION,
  CONTAINER,
  CONTRACT,
  DELETE_VERB,
  DO_NOT,
  I_WANT,
  IT_IS,
  ITEM,
  MOVE_VERB,
  PLAN,
  PRONOUN,
  RECORD,
  REMINDER,
  START,
  TASK,
} from './words';

/** These delete only when their object is an item. */
const DISCARD_VERB = joinAlternatives(
  'drop(?! off)|trash|ditch|dump|nix|skip|omit|exclude|forget|disregard|throw (away|out)',
  'kill|nuke|destroy|eliminate|purge|abort|no more',
);
const TAKE_VERB = '(take|get|knock|edit|strike|scratch|pull|cut)';
const TURN_VERB = '(turn|switch|shut|take)';
const MARK_VERB = '(make|set|mark|flag)';
const DELETED = '(deleted|removed|cancell?ed|cleared|erased|silenced|taken off)';
const EMPTY = '\\b(blank|empty|clear|cleared)\\b';
const DONE = '\\b(done|complete|completed|finished)';
const MOVED = '((is|was|got|has been|has) )?(moved|pushed|postponed|rescheduled)';
const FIELD = '(time|date|name|title|location|place|venue|priority|due date)';
const URGENCY = '(urgent|important|\\w+ priority)';

/** Any opening words, unless they make the rest a reminder's text. */
const LEAD_IN = `^(?!(${TIME},? )?remind)${GAP}`;

export const editSignals: EditSignals = {
  deleteCommand: compileEnglish(
    `${START}(\\w+ly )?${DELETE_VERB}s?(?!${GAP}${CONTRACT})`,
    `^${DISCARD_VERB} ${GAP}${ITEM}(?<! (at|to) (the )?\\w+)`,
    `^(scratch|drop) (${PRONOUN}|(my )?${TIME})$`,
    // The verb comes after its object: "find the meeting and delete it"
    `${LEAD_IN}${ITEM}\\b${GAP}(?<! to) ${DELETE_VERB}( ${PRONOUN}( all)?)?$`,
    `^(open|go to|check) ${GAP} ${DELETE_VERB} ${GAP}${ITEM}`,
    // "Take milk off my list"
    `^${TAKE_VERB} ${GAP}(off|out|from)( of| from)? ${CONTAINER}`,
    `${LEAD_IN}(${DELETE_VERB}|${TAKE_VERB}) ${PRONOUN} (from|off|out)( of)? ${CONTAINER}`,
    // "Empty my list", "make my calendar blank"
    `^(empty|clean|reset|blank|free up)( out| up| off)? ((all|everything) ${GAP})?${CONTAINER}`,
    `^make (?=${GAP}${EMPTY})${GAP}${COLLECTION}|^free up (my )?${TIME}`,
    // "Turn off my alarm", "don't wake me"
    `^(${TURN_VERB} off|stop|disable|deactivate|silence|dismiss|unset) ${GAP}${RECORD}`,
    `^${TURN_VERB} ${GAP}${RECORD} off`,
    `^(${DO_NOT}|no need to|stop) (wake|waking|remind|reminding|alert) me`,
    // "The alarm should be removed", "I want it deleted", "I no longer need that", "lunch is off"
    `${LEAD_IN}${ITEM} ${GAP}(?<!had to )be (\\w+ly )?${DELETED}|^${I_WANT} ${GAP}${DELETED}`,
    `^(i )?(${DO_NOT}|no longer|won't) (need|want) ${GAP}(${RECORD}|${COLLECTION})`,
    `^(i )?(${DO_NOT}|no longer) need ${PRONOUN}( any ?more)?$`,
    `^(\\S+ ){0,3}\\S+?('s| is| has been) (off|cancell?ed|called off)( ${TIME})?$`,
  ),
  deleteWord: compileEnglish(`${DELETE_VERB}(?<!(n't|not|never) ${GAP})`),
  completeCommand: compileEnglish(
    `^(mark|set|flag) ${GAP}(${DONE}|\\boff)( (on|in|from) ${CONTAINER})?$|^mark (as )?${DONE}`,
    `^(check|tick|cross) (${GAP} )?off|^(cross out|tick)`,
    `^(complete|close|finish) (${PRONOUN}|${GAP}${TASK})$`,
    `^(${IT_IS} )?${DONE}$|^(i )?(did|finished) ${PRONOUN}$`,
    `${LEAD_IN}(${TASK}|${REMINDER}) (is|are) ${DONE}$`,
    `${LEAD_IN}(mark|check|tick|cross) ${PRONOUN} (off|(as )?${DONE})$`,
  ),
  updateCommand: compileEnglish(
    '^(reschedule|postpone|rename|retitle|(re|de)?prioriti[sz]e|snooze)|^(call|name) (it|that)',
    // A verb of change counts with a record, a field or a new value
    `^${MOVE_VERB} (${PRONOUN}|everything|the ${FIELD}|(my |the )?${TIME}$)`,
    `^${MOVE_VERB} ${GAP}(${PLAN}|${RECORD})`,
    `^(${MOVE_VERB}|bring|pull) ${GAP}((to|until|till) ${TIME}|${AMOUNT}|${LEAD}|priority|urgent)`,
    // "Make it 4pm", "make the report urgent", "make my lunch an hour longer"
    `^${MARK_VERB} (it|that)(?! (to|on|in) ${CONTAINER}| (an? )?${RECORD})`,
    `^(${MARK_VERB}|raise|lower) (?!an? )${GAP}(priority|urgent|important)`,
    `^make (the|my) ${GAP}(${TIME}|${AMOUNT}) (long|longer|shorter|later|earlier|instead)$`,
    // Follow-ups with no verb of change: "no, Friday", "it's at the Crown", "that was yesterday"
    `^(no|nope|wait|actually|sorry|oops|i meant?),? ${PLACEHOLDER}$`,
    `^(do |put it )?${TIME} instead`,
    `^make (the |my )?(?!appointment|meeting)${PLAN} ${TIME}$`,
    `^(${IT_IS}|it should be)( actually)? (due )?(${TIME}|at .*)$`,
    `^${IT_IS} (not |really |very )?${URGENCY}$|^(it|that) (was|happened)( actually)? ${TIME}$`,
    `^remind me ${LEAD}( it| that| instead)?$`,
    // "The dentist moved to 4"
    `^(${PRONOUN}|${LEAD_IN}(${PLAN}|${RECORD})) (is now|${MOVED} to) ${TIME}`,
  ),
  timeChoice: compileEnglish(`^${TIME}$`),
};

export const undoCommand = compileEnglish(
  `^(undo|revert|restore)( ${PRONOUN}| (the|that|my) last \\w+| what you (just )?did)?$`,
  `^(take|bring|put|change|move) ${PRONOUN} back$|^scratch that$`,
);
