import { buildAllDayTiming, buildTimedTiming } from '../scheduling/event-timing';

import { DateFormatter } from './date-formatter';

const createFormatter = (language) => new DateFormatter(language, 'Asia/Seoul', '2027-03-10');

it.each([
  ['en', '2027-03-09', 'Yesterday'],
  ['en', '2027-03-12', 'Fri, Mar 12'],
  ['en', '2026-12-31', 'Thu, Dec 31, 2026'],
  ['ko', '2027-03-11', '내일'],
  ['ko', '2027-03-12', '3월 12일 (금)'],
])('formats a day in %s: %s is "%s"', (language, date, expected) => {
  expect(createFormatter(language).formatDay(date)).toBe(expected);
});

it.each([
  ['en', '05:00', '06:00', 'Tomorrow · 2:00 – 3:00 PM'],
  ['ko', '05:00', '06:00', '내일 오후 2:00 – 3:00'],
  ['en', '02:00', '03:00', 'Tomorrow · 11:00 AM – 12:00 PM'],
  ['en', '14:00', '16:00', 'Tomorrow · 11:00 PM – Fri, Mar 12 · 1:00 AM'],
])('formats an event in %s from %s to %s UTC as "%s"', (language, startTime, endTime, expected) => {
  const timing = buildTimedTiming(
    `2027-03-11T${startTime}:00.000Z`,
    `2027-03-11T${endTime}:00.000Z`,
  );

  expect(createFormatter(language).formatEventTiming(timing)).toBe(expected);
});

it('names the day of a one-day all-day event once', () => {
  const timing = buildAllDayTiming(
    { startDate: '2027-03-12', endDate: '2027-03-12' },
    'Asia/Seoul',
  );

  expect(createFormatter('en').formatEventTiming(timing)).toBe('Fri, Mar 12');
});
