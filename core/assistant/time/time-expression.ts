import { z } from 'zod';

import { isTimeZone } from './named-time-zones';

// The bounds keep a model's output inside the range of `Date`.
const MAX_UNIT_COUNT = 1_000;
const MAX_MINUTE_COUNT = MAX_UNIT_COUNT * 24 * 60;

const offsetSchema = z.int().min(-MAX_UNIT_COUNT).max(MAX_UNIT_COUNT);
const monthSchema = z.int().min(1).max(12);
/** 1 is Monday. */
const weekdaySchema = z.int().min(1).max(7);

/** A year or a month is either named, or an offset from the current one: "next month" is 1. */
const yearFields = {
  year: z.int().min(1900).max(2200).nullish(),
  yearOffset: offsetSchema.nullish(),
};
const monthFields = {
  ...yearFields,
  month: monthSchema.nullish(),
  monthOffset: offsetSchema.nullish(),
};

const dateExpressionSchema = z.discriminatedUnion('kind', [
  /** "March 14", "the 3rd", "the 20th of next month". */
  z.object({ kind: z.literal('calendar'), ...monthFields, day: z.int().min(1).max(31) }),
  /** "The first Friday of July". `ordinal` -1 is the last; with no `weekday` it counts days. */
  z.object({
    kind: z.literal('ordinal'),
    ...monthFields,
    ordinal: z.int().min(-1).max(5),
    weekday: weekdaySchema.nullish(),
  }),
  /** "Today" is 0 days, "yesterday" is -1 day, "in two weeks" is 2 weeks. */
  z.object({
    kind: z.literal('relative'),
    unit: z.enum(['day', 'week', 'month', 'year']),
    offset: offsetSchema,
  }),
  /** `weekOffset` is set only when the week was named; `modifier` is "next", "last" or "coming". */
  z.object({
    kind: z.literal('weekday'),
    weekday: weekdaySchema,
    weekOffset: offsetSchema.nullish(),
    modifier: z.enum(['next', 'last', 'upcoming']).nullish(),
  }),
  /** The days of a repeating plan: "on weekdays", "every Monday and Thursday". */
  z.object({ kind: z.literal('weekdays'), weekdays: z.array(weekdaySchema) }),
  /** "This week", "last month". */
  z.object({
    kind: z.literal('period'),
    unit: z.enum(['week', 'weekend', 'month', 'year']),
    offset: offsetSchema,
  }),
  /** "In March". */
  z.object({ kind: z.literal('month'), ...yearFields, month: monthSchema }),
]);
export type DateExpression = z.infer<typeof dateExpressionSchema>;
export type DateExpressionOf<K extends DateExpression['kind']> = Extract<
  DateExpression,
  { kind: K }
>;

/** `hour` is 1 to 12. A missing `meridiem` means that AM or PM was not said. */
const clockTimeSchema = z.object({
  hour: z.int().min(1).max(12),
  minute: z.int().min(0).max(59),
  meridiem: z.enum(['am', 'pm']).nullish(),
});
export type ClockTime = z.infer<typeof clockTimeSchema>;

const dayPartSchema = z.enum(['dawn', 'morning', 'midday', 'afternoon', 'evening', 'night']);
export type DayPart = z.infer<typeof dayPartSchema>;

/** A time as it was said. `resolveTimeExpression` turns it into dates and instants. */
export const timeExpressionSchema = z.object({
  date: dateExpressionSchema.nullish(),
  /** Signed days from `date`: "a week from Friday" is 7. */
  shiftDays: offsetSchema.nullish(),
  endDate: dateExpressionSchema.nullish(),
  clock: clockTimeSchema.nullish(),
  endClock: clockTimeSchema.nullish(),
  dayPart: dayPartSchema.nullish(),
  /** The IANA zone of `clock` and `endClock`, when one was named: "4pm EST". */
  timeZone: z.string().refine(isTimeZone).nullish(),
  durationMin: z.number().min(0).max(MAX_MINUTE_COUNT).nullish(),
  /** Signed minutes from the moment of speaking: "in half an hour" is 30. */
  offsetMin: z.number().min(-MAX_MINUTE_COUNT).max(MAX_MINUTE_COUNT).nullish(),
  isAllDay: z.boolean().nullish(),
  isRepeating: z.boolean().nullish(),
});
export type TimeExpression = z.infer<typeof timeExpressionSchema>;

/** A time phrase and its half-open span in the text, with its prepositions and particles. */
export interface TimePhrase {
  startIndex: number;
  endIndex: number;
  expression: TimeExpression;
}
