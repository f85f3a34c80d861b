import { GAP, joinAlternatives, TIME } from '../patterns';

/** Alternatives that start a word, so that `LIST` is not found in "playlist". */
function joinWords(...sources: string[]): string {
  return `(?:\\b${joinAlternatives(...sources)})`;
}

/** The start of a clause, with the time phrase that may open it. */
export const START = `^(${TIME},? )?`;
export const PRONOUN = '(it|that|this|them)';
export const IT_IS = "(it|that)('s| is)";
export const I_WANT = "i( want| need|( would|'d) (like|love))";
export const DO_NOT = "(don't|do not)";
export const QUESTION_WORD = joinAlternatives("(what|when|where|who|how)('?s|'re|'d)?|which|why");

const ADVERB = '(really|still|also|just)';
export const MUST = `((i|we)('ve)? )?(${ADVERB} )?((need|have|ought) to|got to(?! see| spend)|gotta|must)`;

export const POLITE_REQUEST = joinAlternatives(
  '(can|could|would|will) (you|u)( mind)?|are you able to|is it possible to|is there a way to',
  `${I_WANT} (for )?you to|help me( to)?|go ahead and|be sure to`,
);

export const CALENDAR = joinWords('calend[ae]rs?|schedules?|agenda|planner|itinerary');
export const EVENT = joinWords('events?|appointments?|appts?|engagements?');
export const ALARM = joinWords('alarms?( clock)?|timers?|wake[- ]?up (call|alarm)s?');
/** Recognisers often write "remainder" for "reminder". */
export const REMINDER = joinWords('rema?inders?|(?<=my )(notifications|alerts)');
export const TO_DO = joinWords("to-?do'?s?|to do'?s|(?<=(my|a|the|new) )to do");
export const TASK = joinWords('tasks?|chores?|errands?', TO_DO);
export const LIST = joinWords('(check)?lists?');
export const DIARY = joinWords('(diary|journal)( entry| entries)?');
export const RECORD = joinAlternatives(EVENT, ALARM, REMINDER, TASK);
export const COLLECTION = joinAlternatives(CALENDAR, LIST);

/** A whole noun phrase for a collection: "my calendar", "the grocery list", "my list of chores". */
export const CONTAINER = joinAlternatives(
  `((my|the|our|a) )?([\\w'-]+ ){0,2}?${LIST}( of (things to do|\\w+)( to do)?| to do)?`,
  `((my|the|our) )?([\\w'-]+ )??(${CALENDAR}|tasks|chores|reminders|${TO_DO})( app)?`,
);

export const PLAN = joinWords(
  // Work
  'meetings?|interviews?|conference|presentations?|workshop|seminar|webinar|demo|sessions?|shift',
  'stand-?up|sync|catch-?up|one[- ]on[- ]one|1:1|review|retro|planning|kick-?off|offsite',
  '(phone|video|zoom|conference|team|client|sales|a|my|the) call|call with|recording|deadline',
  // Meals and occasions
  'breakfast|brunch|lunch|dinner|supper|drinks|coffee with|barbecue|bbq|picnic|reservation',
  'party|parties|birthdays?|b-?day|anniversary|wedding|funeral|reunion|graduation|ceremony',
  'baby shower|get[- ]together|gathering|meet-?up|play ?date|date night|date with|book club|visit',
  // Appointments
  "appointments?|dentist|dental|doctor'?s?|vet|clinic|check-?up|therapy|physio|surgery",
  '(eye|blood|driving) test|inspection|haircut|massage|salon',
  // Learning, sport and travel
  'class|classes|lessons?|lecture|exams?|practice|rehearsal|recital|tournament|church|concert',
  `gym|yoga|pilates|workout|tennis|golf|swim|hike|flight|trip|vacation|day off|holiday(?= ${TIME})`,
);

/** Anything that a user can ask to change. */
export const ITEM = joinAlternatives(RECORD, COLLECTION, PLAN);

/** Cancelling one of these is a chore, and not a change to a record. */
export const CONTRACT = '(membership|subscription)';

/** Words that are verbs before "the" or "my", and otherwise often nouns: "water the plants". */
const NOUN_OR_VERB = '(phone|ring|iron|water|pack|sign|file|mail|ship|review|register|cook|help)';

/** Verbs that open a chore, but as often a search or a request for another service. */
export const AMBIGUOUS_CHORE_VERB = joinAlternatives(
  // "Book a meeting on Friday" is a plan
  `book(?! (me|us) | ${GAP}${PLAN}${GAP}${TIME})`,
  'order|email|text|send|clean|write|organi[sz]e|prepare|draft|print|charge|fix|study',
  `go to|get|take(?! out)|bring|reply to|cancel(?=${GAP}${CONTRACT})`,
  `${NOUN_OR_VERB}(?! (the|my) )`,
);

export const CHORE_VERB = joinAlternatives(
  'buy|pay(?! attention)|renew|return(?! to)|submit|finish|repair|replace|collect|refill|revise',
  'pick up(?! (from )?where)|drop off|take out|call|wash|feed|mow|apply for|follow up|tidy|sort out',
  `(${NOUN_OR_VERB}|do|walk|drive|catch|grab|bake)(?= (the|my) )`,
  AMBIGUOUS_CHORE_VERB,
);

export const DELETE_VERB = joinWords(
  'delete|remove|cancel|erase|clear(?! up)|wipe|scrap|discard|unschedule|get rid off?|call off',
);

export const MOVE_VERB = joinAlternatives(
  'move|reschedule|postpone|push|delay|shift|bump|change|switch|swap|update|edit|extend|shorten',
);

/** "Remind me" that asks for a fact, and not for a reminder. */
export const RECALL_REQUEST = joinAlternatives(
  `remind me,? (again )?(of )?(${QUESTION_WORD}(?= (?!i get|it's time))|the (date|time) of)`,
  `remind me (of|about) (all )?(my|the) (reminders|tasks|things|items|${TO_DO})(?!${GAP}${TIME})`,
);
