import { compileEnglish, GAP, TIME } from '../patterns';
import type { QuestionSignals } from '../vocabulary';

import {
  ALARM,
  CALENDAR,
  COLLECTION,
  DIARY,
  I_WANT,
  LIST,
  PLAN,
  QUESTION_WORD,
  RECALL_REQUEST,
  RECORD,
  REMINDER,
  START,
  TO_DO,
} from './words';

const AUXILIARY = '(is|are|was|were|am|do|does|did|will|would|can|could|should|has|have)';
const WHAT_IS = "(what'?s|what is)";
const RECORDS = '(events|appointments|meetings|plans|reminders|alarms|tasks|to[- ]?dos)';
const ARRANGED = '(planned|scheduled|set|booked|lined up|coming up|due|overdue|pending|urgent)';
const STATE = '(upcoming|pending|open|overdue|scheduled|missed|completed)';
const SELECTOR = `(my|all|any|next|current|${STATE}|${TIME}( ?'s)?)`;
const HAPPENING = '(on|up|first|next|left|happening|going( on)?)';
const FOR_TIME = `( for)? ${TIME}`;

/** Openings with a question word that ask nothing: "what a day", "when I got home". */
const FALSE_QUESTION = '(what an?|how about an?|when (i|we|he|she|they|my|it|the)) ';

export const questionSignals: QuestionSignals = {
  question: compileEnglish(
    `${START}(at |on |in |for )?(?!${FALSE_QUESTION})${QUESTION_WORD}|^(got )?any(thing)?`,
    // An auxiliary needs its subject, because a diary drops "I": "did some yoga"
    `${START}${AUXILIARY}(n't)? (i|we|you|there|anyone|anything|someone)|^(is|are|does|will|has)`,
    '^(was|were|did|can|should) (it|he|she|they)|^(was|were) (the|my)',
    '^did (the|(\\w+ ){2,3}me)',
    // A question that follows a remark
    `^${GAP}\\b${AUXILIARY} i (have|free|busy)|^i ${GAP} how (long|much|many|far) ${AUXILIARY}`,
    `^(?!remind)${GAP} (${QUESTION_WORD}( time| day)? ${AUXILIARY} (i|it)|(can|should) (i|it))`,
    `^(?!remind)${GAP} (is|are) (it|that|there) \\w+$`,
    `^(?!remind)${GAP} (is|are|at|remember) (what|when|where)( again| time)?$`,
    `^i have ${GAP} (right|correct)$`,
    // A plural names no single plan: "meetings between 2 and 5"
    `^(my )?(events|appointments|meetings|plans)${FOR_TIME}$`,
  ),
  impliedQuestion: compileEnglish(
    `^(${SELECTOR} )+(\\w+ ){0,2}?(${RECORDS}|${COLLECTION})(${FOR_TIME})?$`,
    `^(${RECORDS}|agenda|calendar)(${FOR_TIME})?$|^(my )?next (${RECORD}|meeting)$`,
  ),
  lookupCommand: compileEnglish(
    '^(show|display|view|see|open|look|list|check(out)?|find|search|give|provide)',
    '^(confirm|verify|details|information|(address|location|time|summary|status) of)',
    '^(tell|read|say|speak|hear|repeat|recite|state|name|inform|brief|describe|summari[sz]e|recap)',
    '^((pull|bring) up|(go|run|walk me) (over|through|down)|let me (know|see|hear))',
    `^(update me|catch me up|recall|(refresh|jog) my memory|${RECALL_REQUEST})`,
    `^(${I_WANT} to|i wanna) (know|hear|check|find out)|^i (wonder|forg[eo]t wh\\w+)`,
    `^(get|review) (me )?(my|all|the) ${GAP}(${RECORDS}|${COLLECTION})`,
  ),
  ownRecord: compileEnglish(
    `my( [\\w-]+){0,2} (${RECORD}|${CALENDAR}|${DIARY})|${TO_DO} ${LIST}|${REMINDER}|${ALARM}`,
    'did i last|last time i',
  ),
  agendaPhrase: compileEnglish(
    // The agenda: "what do I have", "what's on Friday", "how's my day"
    `(i|we)('ve)? (have|got|have got)( on| going on| left| next)?(${FOR_TIME})?$`,
    '(i|we) (have|got) (anything|something|plans|time|a lot|much)|(my|any) plans?',
    `(have|got|(any|some|every)thing|else|what|${WHAT_IS})( \\w+)? ${ARRANGED}`,
    `(${WHAT_IS}|(any|some|every)thing( \\w+)?)( ${HAPPENING})?${FOR_TIME}$`,
    `^${WHAT_IS} (next|left|urgent|the plan)|^((what|how|tell me) about |show me )?${TIME}$`,
    `my (day|week|weekend|month|morning|afternoon|evening|${TIME})|${TIME} look(ing)?`,
    `^${WHAT_IS} (${TIME} like|(after|before) ${PLAN})|on my plate`,
    `^(walk me through|go over|summari[sz]e|recap) ${TIME}$`,
    // Free time
    "(am i|i am|i'm|are we|will i be) (free|busy|available|booked|doing|meeting|seeing)",
    `(free|spare) (time|slots?)|how busy|(^is ${TIME}|${TIME} is) (free|open|clear|busy)`,
    '(can|could) i (fit|squeeze)|(a|any) (conflict|clash|overlap)s?',
    // Things to do or remember
    `(i|we) (still )?(have|need|got|(am )?supposed|meant) to (do|get done|buy|be)( ${TIME})?$`,
    `^what (should|must) i (do|be doing|work on)( first| next| now| ${TIME})$|(is|are)${GAP} due`,
    '(to|i|should) (remember|recall|forget)|(remind|reminded)( me)? (of|about|to)|asked you to',
    // The past, and mood
    '(did|have|had) (i|we)|was i|were we|last time (i|we)|what (i|we) (did|wrote|said)',
    `my moods?|(i|i've) (been )?(feel|felt|feeling)|^(what happened|how was) ${TIME}$`,
    // One plan: "when is the dentist"
    `(my|our|i|we|any|next|many) ${GAP}${PLAN}|${PLAN}\\b${GAP} (i|${TIME}|${ARRANGED})`,
    `(when|where|who|what time|(what|which) da(y|te)|how long)('?s)? ${GAP}${PLAN}`,
    `(about|details|(after|before|did) the) ${GAP}${PLAN}`,
    "(when|what time|what day)('s| is| are| do| am) (my|i)",
    "^(when|what time)('s| is) (the )?(?!it)\\w+( \\w+)?( again)?$",
  ),
};
