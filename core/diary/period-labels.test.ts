import { DateFormatter } from '../formatting/date-formatter';
import { TEST_TIME_ZONE } from '../testing/builders';

import { formatPeriod } from './period-labels';

it.each([
  ['en', 'day', '2027-03-09', '2027-03-09', 'Yesterday'],
  ['en', 'week', '2027-03-01', '2027-03-07', 'Mar 1 – Mar 7'],
  ['en', 'month', '2027-02-01', '2027-02-28', 'February 2027'],
  ['ko', 'week', '2026-12-28', '2027-01-03', '12월 28일 – 1월 3일'],
  ['ko', 'month', '2027-02-01', '2027-02-28', '2027년 2월'],
] as const)(
  'formatPeriod in %s names the %s from %s to %s "%s"',
  (language, scale, startDate, endDate, expected) => {
    const formatter = new DateFormatter(language, TEST_TIME_ZONE, '2027-03-10');

    expect(formatPeriod(formatter, scale, { startDate, endDate })).toBe(expected);
  },
);
