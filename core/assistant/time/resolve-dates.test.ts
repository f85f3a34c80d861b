import { extractTimeAnswer } from './extract-times';
import { resolveDateRange, resolveDueDate } from './resolve-dates';
import type { Tense } from './time-resolution';

// Wednesday, March 10, 21:00 in Los Angeles.
const CONTEXT = { now: '2027-03-11T05:00:00.000Z', timeZone: 'America/Los_Angeles' };

describe('resolveDateRange', () => {
  it.each<[string, Tense, string, string]>([
    ['on Monday', 'past', '2027-03-08', '2027-03-08'],
    ['on Monday', 'future', '2027-03-15', '2027-03-15'],
    ['last Wednesday', 'past', '2027-03-03', '2027-03-03'],
    ['this week', 'future', '2027-03-08', '2027-03-14'],
    ['over the weekend', 'past', '2027-03-06', '2027-03-07'],
    ['last month', 'past', '2027-02-01', '2027-02-28'],
    ['in December', 'past', '2026-12-01', '2026-12-31'],
    ['in the past two weeks', 'past', '2027-02-24', '2027-03-10'],
    ['from Friday to Monday', 'future', '2027-03-12', '2027-03-15'],
  ])('reads "%s" in the %s tense', (text, tense, startDate, endDate) => {
    const range = resolveDateRange(extractTimeAnswer(text, 'en'), { ...CONTEXT, tense });

    expect(range).toEqual({ startDate, endDate });
  });

  it('returns null when no date was said', () => {
    expect(resolveDateRange({ dayPart: 'morning' }, { ...CONTEXT, tense: 'past' })).toBeNull();
  });
});

describe('resolveDueDate', () => {
  it.each([
    ['today', '2027-03-10'],
    ['by 11pm', '2027-03-10'],
    ['by Friday', '2027-03-12'],
    ['next week', '2027-03-21'],
    ['whenever', null],
  ])('makes "%s" due on %s', (text, date) => {
    expect(resolveDueDate(extractTimeAnswer(text, 'en'), CONTEXT)).toEqual({
      status: 'resolved',
      date,
    });
  });

  it('asks which Friday is next Friday', () => {
    expect(resolveDueDate(extractTimeAnswer('next Friday', 'en'), CONTEXT)).toMatchObject({
      reason: 'nextWeekday',
    });
  });
});
