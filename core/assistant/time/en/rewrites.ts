import { buildPattern } from '../build-pattern';
import type { TextRewrite } from '../time-grammar';

import {
  CORRECTION,
  DAY_AND_MONTH,
  DAY_NAME,
  DAY_NUMBER,
  MONTH_AND_DAY,
  ORDINAL_SUFFIX,
} from './patterns';
import {
  AMOUNT_UNITS,
  CARDINAL_WORDS,
  DAY_PARTS,
  DIGIT_WORDS,
  FUNCTION_WORDS,
  MONTH_NAMES,
  MOVE_VERBS,
  NUMBER_LABELS,
  ORDINAL_WORDS,
  PROPER_NAMES,
  TENS_WORDS,
  TOMORROW_SPELLINGS,
} from './vocabulary';

const COMPOUND_CARDINAL = buildPattern`\b(${TENS_WORDS})[ -]?(${DIGIT_WORDS})\b`;
const ORDINAL = buildPattern`\b(?:(${TENS_WORDS})[ -]?)?(${ORDINAL_WORDS})\b`;
const PRONOUN_ONE = /(?:the|that|this|which|[ap]m|\dth) one(?! [ap]\.? ?m)/;
const CARDINAL = buildPattern`\b(${CARDINAL_WORDS})\b(?<!${PRONOUN_ONE})`;
const FULL_DATE = buildPattern`(?:${MONTH_AND_DAY}|${DAY_AND_MONTH}),?`;
const YEAR_IN_THOUSANDS = /\b2 thousand (?:and )?(\d\d)\b/;
const YEAR_IN_PAIRS = buildPattern` 20 (?<=${FULL_DATE} 20 )([1-4]\d)\b`;

function addWordValues(...values: (number | undefined)[]): number {
  return values.reduce<number>((sum, value) => sum + (value ?? 0), 0);
}

const NUMBER_REWRITES: TextRewrite[] = [
  {
    pattern: ORDINAL,
    replace: ([tens = '', unit = '']) =>
      `${addWordValues(TENS_WORDS[tens], ORDINAL_WORDS[unit])}th`,
  },
  {
    pattern: COMPOUND_CARDINAL,
    replace: ([tens = '', unit = '']) => `${addWordValues(TENS_WORDS[tens], DIGIT_WORDS[unit])}`,
  },
  { pattern: CARDINAL, replace: ([word = '']) => `${CARDINAL_WORDS[word]}` },
  { pattern: YEAR_IN_THOUSANDS, replace: ([year]) => `20${year}` },
  { pattern: YEAR_IN_PAIRS, replace: ([year]) => ` 20${year}` },
];

const TIME_UNIT = /(?:second|minute|hour|day|week|month|quarter|year)s?/;
const HALF = /(?:a |1 )?(?:half|1\/2|½)/;
// "In 1h30".
const HOURS_AND_MINUTES = /h(?<=\b(?:in|for) \dh)([0-5]\d)m?\b/;
const SHORT_HOURS = /(?<=\d|\ban)(?:[ -]?hrs?|h|-hours?)\b/;
const SHORT_MINUTES = /(?<=\d)(?:[ -]?mins?|-minutes?)\b|m\b(?<=(?:\bin|hours) ?\d{1,3}m)/;
// "2 and a half hours", then "an hour and a half".
const HALF_BEFORE_UNIT = buildPattern`(?<=\d)(?: and ${HALF}| 1/2| ?½)(?= (?:minute|hour|day))`;
const HALF_AFTER_UNIT = buildPattern`\b(an?|\d{1,2}) (minute|hour)s? and ${HALF}`;
const THREE_QUARTERS_OF_HOUR = /\b(?:3[ -]quarters?|3\/4) (?:of )?(?:an )?hours?/;
const QUARTER_OF_HOUR = /\b(?:a |1 )?(?:quarter|1\/4)[ -](?:of )?(?:an )?hours?/;
const HALF_OF_HOUR = buildPattern`(?<!\w)${HALF}[ -](?:of )?(?:an? )?hours?`;
const COUPLE = /\b(?:a )?couple(?: of)?(?= (?:minute|hour|day|week|month)s)/;
const ONE_UNIT = /\b(?:an?|another)(?= (?:minute|hour)\b)/;
const AFTER_AMOUNT = /\bafter(?= (?:a|[\d.]{1,4}) (?:second|minute|hour|day|week)s?\b)/;
const BARE_NUMBER_END = /(?<=\d)(?=[,.](?!\d)|$| to )/;
// "Remind me in 10", "push it back by 15".
const ALERT_LEAD = /\b(?:me|up|alarm|again|remind me [^.]{1,60}) in/;
const MINUTES_LEAD = buildPattern`${ALERT_LEAD}|\b${MOVE_VERBS} [^.]{1,40} (?:by|back)`;
const IMPLIED_MINUTES = buildPattern`${BARE_NUMBER_END}(?<=${MINUTES_LEAD} \d{1,2})`;
// The unit that one side of a correction omits: "10 minutes, no, 15", "10, no, 15 minutes".
const CORRECTED_AMOUNT = buildPattern`${BARE_NUMBER_END}(?<=(minutes|hours?)${CORRECTION}\d{1,3})`;
const RETRACTED_AMOUNT = buildPattern`(?<=\b(?:in|for) \d{1,3})(?=${CORRECTION}\d{1,3} (minutes|hours))`;

const AMOUNT_END = buildPattern`(?:\d|an?) ?${TIME_UNIT}`;
// chrono-node backtracks exponentially over a run of amounts, so a long run is cut.
const AMOUNT_RUN = buildPattern`(?=,? )(?<=(?:${AMOUNT_END},? (?:and )?\d*){3}${AMOUNT_END})`;

const DURATION_REWRITES: TextRewrite[] = [
  { pattern: HOURS_AND_MINUTES, replace: ([minutes]) => ` hours ${minutes} minutes` },
  { pattern: SHORT_HOURS, replace: () => ' hours' },
  { pattern: SHORT_MINUTES, replace: () => ' minutes' },
  { pattern: HALF_BEFORE_UNIT, replace: () => '.5' },
  { pattern: HALF_AFTER_UNIT, replace: ([count, unit]) => `${Number(count) || 1}.5 ${unit}s` },
  { pattern: THREE_QUARTERS_OF_HOUR, replace: () => '45 minutes' },
  { pattern: QUARTER_OF_HOUR, replace: () => '15 minutes' },
  { pattern: HALF_OF_HOUR, replace: () => '30 minutes' },
  { pattern: COUPLE, replace: () => '2' },
  { pattern: ONE_UNIT, replace: () => '1' },
  { pattern: /\b(?:a|1) fortnight\b/, replace: () => '2 weeks' },
  { pattern: AFTER_AMOUNT, replace: () => 'in' },
  { pattern: AMOUNT_RUN, replace: () => ';' },
  { pattern: RETRACTED_AMOUNT, replace: ([unit]) => ` ${unit}` },
  { pattern: IMPLIED_MINUTES, replace: () => ' minutes' },
  { pattern: CORRECTED_AMOUNT, replace: ([unit]) => ` ${unit}` },
];

const OCLOCK = /(?<=\d) ?o ?'? ?clock\b/;
const MERIDIEM = /(?<=\d|oclock) ?([ap])(?: ?\. ?m\b(?: ?\.)?| ?m\b)/;
const LONE_MERIDIEM = /\b([ap])\. ?m\b\.?/;
// "At 3p", "oh 8 hundred hours", "15h30".
const MERIDIEM_LETTER = /([ap])\b(?<=(?:\d:\d\d|\b(?:at|from|to) \d{1,2})[ap])/;
const HUNDRED_HOURS = /\b(?:oh? |0 )?(\d{1,2}) hundred hours/;
const HOUR_LETTER = /(?<=\d)h(?=[0-5]\d\b)/;
const NOON = /\b(?:12(?: oclock)? ?|high )?(?:noon(?:time)?|mid-?day)(?=ish\b|\b)/;
const HOUR = /\b(?:[01]?\d|2[0-3])/;
// "7 45" is one clock time after a lead ("at") or before a tail ("pm"), but not in "room 7 45".
const CLOCK_LEAD = buildPattern`(?:\b(?:at|for|from|to|until|till|by|around|it)|${DAY_NAME}) `;
const CLOCK_TAIL = buildPattern`[ap]m\b| (?:in the |this |at )${DAY_PARTS}| ${DAY_NAME}| oclock`;
const SPOKEN_MINUTES = buildPattern`(?:oh?|0)[ -](\d)|([0-5]\d)(?![\d:]| ${AMOUNT_UNITS})`;
const MONTH_WITHOUT_DAY = buildPattern`(?<!\d${ORDINAL_SUFFIX} (?:of )?)\b${MONTH_NAMES}`;
const OTHER_NUMBER_LEAD = buildPattern`(?:${MONTH_WITHOUT_DAY}|${NUMBER_LABELS}|on the) |[:/-]`;
const NOT_AFTER_OTHER_NUMBER = buildPattern`(?<!${OTHER_NUMBER_LEAD}\d{1,2}[ -])`;
const MINUTES_AFTER_LEAD = buildPattern`(?<=\d) (?<=${CLOCK_LEAD}${HOUR} )${SPOKEN_MINUTES}\b`;
const SPACE_AFTER_HOUR = buildPattern`(?<=${HOUR}) ${NOT_AFTER_OTHER_NUMBER}`;
const MINUTES_BEFORE_TAIL = buildPattern`${SPACE_AFTER_HOUR}${SPOKEN_MINUTES}(?=${CLOCK_TAIL}|$)`;
// "Five-thirty". Up to 12, the second number ends a range instead.
const HYPHEN_BEFORE_MINUTES = buildPattern`-(?=fifteen|oh?-|${TENS_WORDS})(?<=${CARDINAL_WORDS}-)`;
const CLOCK_END = buildPattern`${CLOCK_TAIL}| ?$|[,.!?](?!\d)| ${FUNCTION_WORDS}\b`;
// "340" or "3.40".
const COMPACT_CLOCK = buildPattern`(${HOUR})\.?([0-5]\d)`;
const MERIDIEM_TAIL = buildPattern`[ap]m\b| in the ${DAY_PARTS}`;
const COMPACT_BEFORE_MERIDIEM = buildPattern`(?<![:/.])${COMPACT_CLOCK}(?=${MERIDIEM_TAIL})`;
const COMPACT_AFTER_AT = buildPattern`(?<=\bat |alarm for )${COMPACT_CLOCK}(?=${CLOCK_END})`;

const CLOCK_REWRITES: TextRewrite[] = [
  { pattern: OCLOCK, replace: () => ' oclock' },
  { pattern: MERIDIEM, replace: ([letter]) => `${letter}m` },
  { pattern: LONE_MERIDIEM, replace: ([letter]) => `${letter}m` },
  { pattern: MERIDIEM_LETTER, replace: ([letter]) => `${letter}m` },
  { pattern: /(?<=12:\d\d) noon\b/, replace: () => 'pm' },
  { pattern: HUNDRED_HOURS, replace: ([hour = '']) => `${hour.padStart(2, '0')}:00` },
  { pattern: HOUR_LETTER, replace: () => ':' },
  { pattern: NOON, replace: () => '12:00pm' },
  ...[MINUTES_AFTER_LEAD, MINUTES_BEFORE_TAIL].map<TextRewrite>((pattern) => ({
    pattern,
    replace: ([digit, minutes]) => `:${minutes ?? `0${digit}`}`,
  })),
  { pattern: COMPACT_BEFORE_MERIDIEM, replace: ([hour, minutes]) => `${hour}:${minutes}` },
  { pattern: COMPACT_AFTER_AT, replace: ([hour, minutes]) => `${hour}:${minutes}` },
];

// Words to drop: "March the 5th", "March. 5", "the 5th day of March", "March 5 of 2028".
const ARTICLE_AFTER_MONTH = buildPattern` the(?= ${DAY_NUMBER}\b)(?<=\b${MONTH_NAMES},? the)`;
const PAUSE_AFTER_MONTH = buildPattern`\.(?<=\b${MONTH_NAMES}\.)(?= ${DAY_NUMBER}(?:${CLOCK_END}))`;
const DAY_OF = buildPattern` day(?= of )(?<=\d${ORDINAL_SUFFIX} day)`;
const WORD_BEFORE_YEAR = buildPattern` (?:in|of)(?= 20\d\d\b)(?<=${FULL_DATE} ..)`;
// chrono-node would read "at 3 March 5" as March 3, and the 11 of "March 5 11 at night" as a year.
const HOUR_BEFORE_DATE = buildPattern`(?<=\d)(?= ${MONTH_AND_DAY}\b(?!:| oclock|-))`;
const HOUR_AFTER_DATE = buildPattern` (?=\d\d\b(?!:))(?<=${FULL_DATE} )(?<!, ${MONTH_NAMES} )`;
const FRACTION =
  /(?<!\b(?:on|by|due|until|from|to) |[\d/])(?:[123]\/[2348]|24\/7)(?![\d/]| at | \d)/;
// "Clear my evening", but not "my evening class".
const OWN_PERIOD = buildPattern`(?:${DAY_PARTS}|week|weekend|month)(?:$|[,.!?]| like| look)`;
const MY_BEFORE_PERIOD = buildPattern`\bmy(?= ${OWN_PERIOD})(?<!(?:made|ruined|of) my)`;
const MODAL_MAY = /\bmay(?= (?:be|have|not|need|want|i|we|you)\b)(?<!(?:of|in|\dth) may)/;
// The second half of "Saturday, not Sunday" or "at 3, not 4".
const DAY_OR_CLOCK = buildPattern`${DAY_NAME}|\b\d{1,2}(?::\d\d)?(?:[ap]m)?\b`;
const REJECTED_TIME = buildPattern`(?=,? not )(?<=${DAY_OR_CLOCK}),? not (?:on |at )?${DAY_OR_CLOCK}`;

const DATE_REWRITES: TextRewrite[] = [
  { pattern: ARTICLE_AFTER_MONTH, replace: () => '' },
  { pattern: PAUSE_AFTER_MONTH, replace: () => '' },
  { pattern: DAY_OF, replace: () => '' },
  { pattern: WORD_BEFORE_YEAR, replace: () => '' },
  { pattern: HOUR_BEFORE_DATE, replace: () => ',' },
  { pattern: HOUR_AFTER_DATE, replace: () => ' at ' },
  { pattern: FRACTION, replace: () => 'fraction' },
  { pattern: MY_BEFORE_PERIOD, replace: () => 'this' },
  { pattern: MODAL_MAY, replace: () => 'might' },
  { pattern: REJECTED_TIME, replace: () => '' },
];

/** Turns number words and speech-recogniser spellings into the forms that the parsers read. */
export const EN_REWRITES: TextRewrite[] = [
  { pattern: buildPattern`\b${TOMORROW_SPELLINGS}\b`, replace: () => 'tomorrow' },
  { pattern: buildPattern`\b(?<!\ba )${PROPER_NAMES}\b`, replace: () => 'name' },
  { pattern: /\bfirst thing\b/, replace: () => 'early' },
  { pattern: /\btonite\b/, replace: () => 'tonight' },
  { pattern: HYPHEN_BEFORE_MINUTES, replace: () => ' ' },
  ...NUMBER_REWRITES,
  ...DURATION_REWRITES,
  ...CLOCK_REWRITES,
  ...DATE_REWRITES,
];
