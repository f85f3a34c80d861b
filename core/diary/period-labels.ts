import { parseISO } from 'date-fns';

import type { DateFormatter } from '../formatting/date-formatter';
import type { DateRange } from '../scheduling/local-time';
import type { MoodScale } from './mood-trend';

function formatRange(
  formatter: DateFormatter,
  range: DateRange,
  style: 'monthDay' | 'monthYear',
): string {
  const labels = [range.startDate, range.endDate].map((date) => formatter.formatDate(date, style));
  return [...new Set(labels)].join(' – ');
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

/** "November 2026 – January 2027". The axis gives the days. */
export function formatChartRange(formatter: DateFormatter, range: DateRange): string {
  return formatRange(formatter, range, 'monthYear');
}

/** The two lines under a point: "8" and "Fri", "4" and "Jan", or "Jan" and "2027". */
export function formatAxisLabel(
  formatter: DateFormatter,
  scale: MoodScale,
  { startDate }: DateRange,
): [string, string] {
  const calendarDate = parseISO(startDate);
  const month = formatter.formatDate(startDate, 'shortMonth');
  if (scale === 'month') return [month, String(calendarDate.getFullYear())];
  return [
    String(calendarDate.getDate()),
    scale === 'week' ? month : formatter.formatDate(startDate, 'weekday'),
  ];
}
