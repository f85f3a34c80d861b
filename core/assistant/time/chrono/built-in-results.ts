import type { ParsingComponents, ParsingResult, Refiner } from 'chrono-node/en';
import {
  differenceInCalendarDays,
  differenceInCalendarMonths,
  differenceInSeconds,
} from 'date-fns';
import { daysInWeek, minutesInDay, secondsInMinute } from 'date-fns/constants';

import { buildDayOffset } from '../date-expressions';
import type { DateExpression, TimeExpression } from '../time-expression';

import { isTimePart, isValidExpression, type ParsingContext, TimePart } from './time-part';

/** chrono-node resolves offsets against a date. Subtracting this one recovers the offset. */
export const REFERENCE_DATE = new Date(2001, 0, 1, 12);

const RELATIVE_DATE_TAG = 'result/relativeDate';
const RELATIVE_TIME_TAG = 'result/relativeDateAndTime';
const DURATION_PREFIX = /^for\b/;
// "In the day", "2 hours from home", "10 minutes after lunch".
const OFFSET_FROM_ELSEWHERE = /\bthe\b|(?:from|after)$/;
const TRAILING_PUNCTUATION = /[ ,.]+$/;

function readCalendarDate(components: ParsingComponents): DateExpression | null {
  const day = components.get('day');
  if (day === null || !components.isCertain('day') || !components.isCertain('month')) return null;
  const date = { kind: 'calendar', month: components.get('month'), day } as const;
  return components.isCertain('year') ? { ...date, year: components.get('year') } : date;
}

function readOffset({ start, text }: ParsingResult): TimeExpression | null {
  if (OFFSET_FROM_ELSEWHERE.test(text)) return null;
  const isDuration = DURATION_PREFIX.test(text);
  if (start.tags().has(RELATIVE_TIME_TAG)) {
    const minuteCount = differenceInSeconds(start.date(), REFERENCE_DATE) / secondsInMinute;
    return isDuration ? { durationMin: minuteCount } : { offsetMin: minuteCount };
  }
  const dayCount = differenceInCalendarDays(start.date(), REFERENCE_DATE);
  if (isDuration) return { durationMin: dayCount * minutesInDay };
  if (!start.isCertain('day')) {
    const offset = differenceInCalendarMonths(start.date(), REFERENCE_DATE);
    return { date: { kind: 'relative', unit: 'month', offset } };
  }
  // chrono-node leaves the weekday implied when the offset was said in weeks.
  if (!start.isCertain('weekday') && dayCount % daysInWeek === 0) {
    return { date: { kind: 'relative', unit: 'week', offset: dayCount / daysInWeek } };
  }
  return { date: buildDayOffset(dayCount) };
}

function readResult(result: ParsingResult): TimeExpression | null {
  if (result.tags().has(RELATIVE_DATE_TAG)) return readOffset(result);
  const date = readCalendarDate(result.start);
  const endDate = result.end && readCalendarDate(result.end);
  if (!date) return null;
  return endDate ? { date, endDate } : { date };
}

function convertResult(context: ParsingContext, result: ParsingResult): TimePart[] {
  if (isTimePart(result)) return [result];
  const expression = readResult(result);
  if (!isValidExpression(expression)) return [];
  const endIndex = result.index + result.text.replace(TRAILING_PUNCTUATION, '').length;
  return [new TimePart(context, { startIndex: result.index, endIndex, expression })];
}

/**
 * Converts the calendar dates and offsets that chrono-node's own parsers found. Its weekdays and
 * clock times are dropped for the rules' own, which keep "next" and the part of the day.
 */
export const builtInResultRefiner: Refiner = {
  refine: (context, results) => results.flatMap((result) => convertResult(context, result)),
};
