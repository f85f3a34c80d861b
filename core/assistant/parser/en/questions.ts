import { compileEnglish, GAP, TIME } from '../patterns';
import type { QuestionSignals } from '../vocabulary';
import {
  ALARM,
  CALENDAR,
  DIARY,
  LIST,
  PLAN,
  QUESTION_WORD,
  RECALL_REQUEST,
  RECORD,
  REMINDER,
  TO_DO,
} from './words';

const AUXILIARY = '(is|are|was|were|am|do|does|did|will|would|can|could|should|has|have)';
const PLURAL_RECORD = '(events|appointments|meetings|plans|reminders|alarms|tasks|to[- ]?dos)';
const SELECTOR = `(my|all|any|upcoming|pending|open|next|current|overdue|${TIME}( ?'s)?)`;
const ARRANGED = '(planned|scheduled|set|booked|lined up|coming up|due|overdue|pending)';

export const questionSignals: QuestionSignals = {
  question: compileEnglish(
    `^(${TIME},? )?(at |on |in |for )?(?!what an? |how about an? |when (i|we|he|she|they|my|it|the) )${QUESTION_WORD}`,
    `^(${TIME},? )?${AUXILIARY}(n't)? (i|we|you|there|anyone|anything|someone)`,
    '^(is|are|does|will|has) |^(is|are|does|will|has)|^(was|were|did|can|should) (it|he|she|they)',
    `^(was|were) (the|my)|^did (the|\\w+ (send|email|call|reply|win))|^any(thing)?`,
    `^${GAP}\\b${AUXILIARY} i (have|free|busy)|what again$|^i have ${GAP} (right|correct)$`,
    `^${GAP} (what|how|where) (should|do|can) i`,
    `^${GAP}, ${QUESTION_WORD} ${AUXILIARY} i`,
    `^i ${GAP} how (long|much|many|far) ${AUXILIARY}`,
  ),
  impliedQuestion: compileEnglish(
    `^(${SELECTOR} )+(\\w+ ){0,2}?(${PLURAL_RECORD}|${CALENDAR}|${LIST})(( for)? ${TIME})?$`,
    `^(${PLURAL_RECORD}|agenda|calendar)(( for)? ${TIME})?$|^(my )?next (${RECORD}|meeting)$`,
  ),
  lookupCommand: compileEnglish(
    '^(show|tell|read|list|check(out)?|give|display|view|see|hear|find|search|open|repeat|recite|say)',
    '^(provide|confirm|describe|summari[sz]e|recap|recall|speak|state|name|inform|brief|verify)',
    '^((pull|bring) up|look|(go|run|walk me) (over|through|down)|let me (know|see|hear)|update me)',
    "^i(( want| need| would like|'d like) to| wanna) (know|hear|see|check|find out)|^i (wonder|forg[eo]t wh\\w+)",
    `^${RECALL_REQUEST}`,
    `^(get|review) (me )?(my|all|the) ${GAP}(${PLURAL_RECORD}|${CALENDAR}|${LIST})`,
    '^(refresh|jog) my memory|^catch me up',
  ),
  generalQuestion: compileEnglish(
    'how (do|can|should|would) (i|you|we)|how to|(where|can|should) i (go|get|buy|find|cook|wear)',
    'near(by| me| here)|around (me|here)|area|in (my |the )?(town|city)|local|downtown|best|costs?|ideas|specials',
    `(events?|happening|going on)( ${TIME})? (in|at|around|near) (?!(my |the )?${CALENDAR})\\w+`,
    '(my|the|an) (order|package|delivery)|account|password|credit|balance|calories|steps|delayed',
    'christmas|easter|halloween|thanksgiving|sunrise|election|(next|last|first) (train|bus|holiday)',
  ),
  ownRecord: compileEnglish(
    `my( [\\w-]+){0,2} (${RECORD}|${CALENDAR}|${DIARY})|${TO_DO} ${LIST}|${REMINDER}|${ALARM}`,
    'did i last|last time i',
  ),
  agendaPhrase: compileEnglish(
    `(i|we)('ve)? (have|got|have got)( on| going on| left| next)?( for)?( ${TIME})?$`,
    `(i|we) (have|got) (anything|something|any plans|plans|time|a lot|much)|(my|any) plans?`,
    `(i|we) (still )?(have|need|got|am supposed|supposed|meant) to (do|get done|buy|be)( ${TIME})?$`,
    `(have|got|anything|what|what'?s|what is|else|something)( \\w+)? ${ARRANGED}`,
    `(am i|i am|i'm|are we|will i be) (free|busy|available|booked|doing|meeting|seeing)|(free|spare) (time|slots?)|how busy`,
    `(what'?s|what is|anything|something) (on|up|next|left|happening|going( on)?)( for)? ${TIME}$`,
    `^(what'?s|what is) (next|left|urgent|the plan|${TIME}$)|^anything (for )?${TIME}$|^is ${TIME} (free|open|clear)`,
    `(my (day|week|weekend|month|morning|afternoon|evening)|my ${TIME}|${TIME} look(ing)?)`,
    `^what (should|must) i (do|work on)( first| next| ${TIME})$|^((what|how|tell me) about |show me )?${TIME}$`,
    `(did|have|had) (i|we)|(was i|were we)|last time (i|we)|what (i|we) (did|wrote|said)`,
    `my moods?|(i|i've) (been )?(feel|felt|feeling)|^(what happened|how was) ${TIME}$`,
    '(to|i|should) (remember|recall|forget)|(remind|reminded)( me)? (of|about|to)|asked you to',
    `(my|our|i|we|any|next|many) ${GAP}${PLAN}|${PLAN}\\b${GAP} (i|${TIME}|${ARRANGED})`,
    `(when|where|what time|what day|how long|who|about|details|(after|before|did) the)('?s)? ${GAP}${PLAN}`,
    `(when|what time|what day)('s| is| are| do| am) (my|i)|(is|are) ${GAP} due`,
    `^(when|what time)('s| is) (the )?(?!it|${TIME})\\w+( \\w+)?( again)?$`,
  ),
};
