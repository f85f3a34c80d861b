import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';

import type { ClockTime, DateExpressionOf, DayPart } from '../time-expression';
import { numberWords, splitWords } from '../word-lists';

export const DIGIT_WORDS = numberWords('one, two, three, four, five, six, seven, eight, nine');
export const TENS_WORDS: Record<string, number> = {
  twenty: 20,
  thirty: 30,
  forty: 40,
  fourty: 40,
  fifty: 50,
  sixty: 60,
  seventy: 70,
  eighty: 80,
  ninety: 90,
};
export const CARDINAL_WORDS: Record<string, number> = {
  zero: 0,
  ...DIGIT_WORDS,
  ...numberWords('ten, eleven, twelve, thirteen, fourteen', 10),
  ...numberWords('fifteen, sixteen, seventeen, eighteen, nineteen', 15),
  ...TENS_WORDS,
};
export const ORDINAL_WORDS: Record<string, number> = {
  ...numberWords(`first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth,
    eleventh, twelfth, thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth,
    nineteenth, twentieth`),
  thirtieth: 30,
};

export const MONTHS = numberWords(`january, february, march, april, may, june, july, august,
  september, october, november, december`);
export const MONTH_NAMES: Record<string, number> = {
  ...MONTHS,
  ...numberWords('jan, feb, mar, apr, may, jun, jul, aug, sep, oct, nov, dec'),
  sept: 9,
};

export const WEEKDAYS = numberWords(
  'monday, tuesday, wednesday, thursday, friday, saturday, sunday',
);
export const WEEKDAY_NAMES: Record<string, number> = {
  ...WEEKDAYS,
  ...numberWords('mon, tue, wed, thu, fri, sat, sun'),
  tues: 2,
  weds: 3,
  thur: 4,
  thurs: 4,
};
/** Weekday abbreviations that are also ordinary words. */
export const WEEKDAY_HOMONYMS = ['mon', 'wed', 'sat', 'sun'];

/** Names that contain a day or a number without meaning a time. */
export const PROPER_NAMES = splitWords(`good friday, black friday, cyber monday, ash wednesday,
  palm sunday, easter sunday, easter monday, saturday night live, tgi fridays, ruby tuesday,
  7 eleven, 7-eleven, seven-eleven, five guys`);

export const DAY_OFFSETS: Record<string, number> = { yesterday: -1, today: 0, tomorrow: 1 };
export const TOMORROW_SPELLINGS = splitWords('tomorow, tommorow, tommorrow, tmrw, tmr, tmw');

export const PERIOD_UNITS: Record<string, DateExpressionOf<'period'>['unit']> = {
  week: 'week',
  weekend: 'weekend',
  month: 'month',
  year: 'year',
};
export const PERIOD_OFFSETS: Record<string, number> = {
  last: -1,
  previous: -1,
  'this past': -1,
  this: 0,
  current: 0,
  next: 1,
  following: 1,
  coming: 1,
  upcoming: 1,
  'this coming': 1,
};
export const WEEKDAY_MODIFIERS: Record<string, DateExpressionOf<'weekday'>['modifier']> = {
  last: 'last',
  past: 'last',
  previous: 'last',
  next: 'next',
  following: 'next',
  coming: 'upcoming',
  upcoming: 'upcoming',
};

export const CALENDAR_UNITS: Record<string, DateExpressionOf<'relative'>['unit']> = {
  day: 'day',
  week: 'week',
  month: 'month',
  year: 'year',
};
export const UNIT_MINUTES: Record<string, number> = {
  minute: 1,
  hour: minutesInHour,
  day: minutesInDay,
  week: daysInWeek * minutesInDay,
};

export const MERIDIEMS: Record<string, ClockTime['meridiem']> = { am: 'am', pm: 'pm' };
export const DAY_PARTS: Record<string, DayPart> = {
  dawn: 'dawn',
  morning: 'morning',
  lunchtime: 'midday',
  'lunch time': 'midday',
  afternoon: 'afternoon',
  evening: 'evening',
  night: 'night',
};

export const HOLIDAYS: Record<string, { month: number; day: number }> = {
  "new year's day": { month: 1, day: 1 },
  'new years day': { month: 1, day: 1 },
  "valentine's day": { month: 2, day: 14 },
  'valentines day': { month: 2, day: 14 },
  halloween: { month: 10, day: 31 },
  'christmas eve': { month: 12, day: 24 },
  'christmas day': { month: 12, day: 25 },
  christmas: { month: 12, day: 25 },
  xmas: { month: 12, day: 25 },
  "new year's eve": { month: 12, day: 31 },
  'new years eve': { month: 12, day: 31 },
};

/** A number before one of these is an amount. */
export const AMOUNT_UNITS = splitWords(`percent, per cent, dollar, buck, cent, euro, pound, won,
  degree, point, people, person, guest, mile, km, kg, mg, lb, mph, hundred, thousand, million,
  second, minute, hour, day, week, month, year, time, star, different, other, more`);
/** A number after one of these is a label or a count. */
export const NUMBER_LABELS = splitWords(`table for, party of, room, gate, floor, platform, terminal,
  building, chapter, page, episode, season, number, take, buy`);
export const STREET_TYPES = splitWords(`street, st, avenue, ave, road, rd, boulevard, blvd, lane,
  plaza, square, broadway`);

/** Words that cannot be what a number counts, so a number before one stands alone. */
export const FUNCTION_WORDS = splitWords(`on, at, in, for, with, to, from, by, until, till, through,
  and, or, but, so, then, because, if, when, about, around, i, we, it, is, was, the, that, no, not,
  please, instead, sharp, actually, sorry, wait, today, tomorrow, tonight, yesterday, this, next,
  last, every, remind, add, set, schedule`);
export const CORRECTION_WORDS = splitWords(`no, nope, wait, sorry, actually, oh, oops, i mean,
  i meant, rather, or rather, make that, make it, scratch that, let's say, change that to`);
export const MOVE_VERBS = splitWords(`move, moved, change, changed, push, pushed, reschedule,
  rescheduled, postpone, postponed, shift, switch, swap, bump, delay, bring, snooze`);
