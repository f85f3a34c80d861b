import { parseISO } from 'date-fns';

import type { DateFormatter, DateStyle } from '../formatting/date-formatter';
import type { LocalDate } from '../records/fields';
import type { DateRange } from '../scheduling/local-time';

import type { MoodScale } from './mood-trend';

function formatEnds(
  { startDate, endDate }: DateRange,
  formatEnd: (date: LocalDate) => string,
): string {
  return [...new Set([formatEnd(startDate), formatEnd(endDate)])].join(' – ');
}

function formatRange(formatter: DateFormatter, range: DateRange, style: DateStyle): string {
  return formatEnds(range, (date) => formatter.formatDate(date, style));
}

function formatYear(date: LocalDate): string {
  return String(parseISO(date).getFullYear());
}

/** "Yesterday", "Jan 4 – Jan 10" or "January 2027". */
export function formatPeriod(
  formatter: DateFormatter,
  scale: MoodScale,
  period: DateRange,
): string {
  if (scale === 'day') return formatter.formatDay(period.startDate);
  return formatRange(formatter, period, scale === 'week' ? 'monthDay' : 'monthYear');
}

/** The two lines above a chart: "Nov 16 – Jan 10" and "2026 – 2027". */
export function formatChartRange(
  formatter: DateFormatter,
  scale: MoodScale,
  range: DateRange,
): [string, string] {
  return [
    formatRange(formatter, range, scale === 'month' ? 'month' : 'monthDay'),
    formatEnds(range, formatYear),
  ];
}

/** The two lines under a point: "8" and "Fri", "4" and "Jan", or "Jan" and "2027". */
export function formatAxisLabel(
  formatter: DateFormatter,
  scale: MoodScale,
  { startDate }: DateRange,
): [string, string] {
  const month = formatter.formatDate(startDate, 'shortMonth');
  if (scale === 'month') return [month, formatYear(startDate)];
  return [
    String(parseISO(startDate).getDate()),
    scale === 'week' ? month : formatter.formatDate(startDate, 'weekday'),
  ];
}
