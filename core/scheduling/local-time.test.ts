import {
  addLocalDays,
  addLocalMonths,
  countDaysBetween,
  getHourStart,
  getMonthRange,
  getWeekRange,
  listDates,
  toInstant,
  toInterval,
  toLocalDate,
} from './local-time';

describe('toInstant', () => {
  it.each([
    ['2027-03-11', '14:00', 'Asia/Seoul', '2027-03-11T05:00:00.000Z'],
    ['2027-03-13', '09:00', 'America/New_York', '2027-03-13T14:00:00.000Z'],
    ['2027-03-14', '09:00', 'America/New_York', '2027-03-14T13:00:00.000Z'],
  ])('converts %s %s in %s', (date, time, timeZone, expected) => {
    expect(toInstant(date, time, timeZone)).toBe(expected);
  });

  it.each([
    ['2027-03-14', 'America/New_York', '2027-03-14T07:30:00.000Z'],
    ['2027-03-28', 'Europe/Berlin', '2027-03-28T01:30:00.000Z'],
  ])('moves the skipped 02:30 on %s in %s to 03:30', (date, timeZone, expected) => {
    expect(toInstant(date, '02:30', timeZone)).toBe(expected);
  });
});

describe('toInterval', () => {
  it.each([
    [
      'a 23-hour day',
      '2027-03-14',
      'America/New_York',
      '2027-03-14T05:00:00.000Z',
      '2027-03-15T04:00:00.000Z',
    ],
    [
      'a 25-hour day',
      '2027-11-07',
      'America/New_York',
      '2027-11-07T04:00:00.000Z',
      '2027-11-08T05:00:00.000Z',
    ],
    [
      'a day without a midnight',
      '2027-03-14',
      'America/Havana',
      '2027-03-14T05:00:00.000Z',
      '2027-03-15T04:00:00.000Z',
    ],
  ])('covers %s', (_name, date, timeZone, start, end) => {
    expect(toInterval({ startDate: date, endDate: date }, timeZone)).toEqual({ start, end });
  });
});

it.each([
  ['Asia/Seoul', '2027-03-11'],
  ['America/Los_Angeles', '2027-03-10'],
])('dates an instant by the day in %s', (timeZone, expected) => {
  expect(toLocalDate('2027-03-10T15:00:00.000Z', timeZone)).toBe(expected);
});

it('adds days across a leap day', () => {
  expect(addLocalDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('adds a month without overflowing a shorter one', () => {
  expect(addLocalMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it('counts days backwards as negative', () => {
  expect(countDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
});

it('puts Sunday at the end of its week', () => {
  expect(getWeekRange('2027-03-14')).toEqual({ startDate: '2027-03-08', endDate: '2027-03-14' });
});

it('gives a leap February 29 days', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

it('lists both ends of a range', () => {
  expect(listDates({ startDate: '2026-12-31', endDate: '2027-01-01' })).toEqual([
    '2026-12-31',
    '2027-01-01',
  ]);
});

it('starts the hour at half past in a half-hour zone', () => {
  expect(getHourStart('2027-03-10T01:10:45.123Z', 'Asia/Kolkata')).toBe('2027-03-10T00:30:00.000Z');
});
