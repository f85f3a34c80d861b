import { buildDiaryEntry } from '../testing/builders';

import { getChartRange, getMoodChange, roundMood, summarizePeriod } from './mood-trend';

const WEEK = { startDate: '2027-03-08', endDate: '2027-03-14' };

describe('getChartRange', () => {
  it.each([
    ['day', 0, '2027-03-04', '2027-03-10'],
    ['day', 1, '2027-02-25', '2027-03-03'],
    ['week', 0, '2027-01-18', '2027-03-14'],
    ['week', 1, '2026-11-23', '2027-01-17'],
    ['month', 0, '2026-10-01', '2027-03-31'],
    ['month', 1, '2026-04-01', '2026-09-30'],
  ] as const)('spans %s page %d from %s to %s', (scale, pageIndex, startDate, endDate) => {
    expect(getChartRange(scale, '2027-03-10', pageIndex)).toMatchObject({ startDate, endDate });
  });

  it('puts Sunday in the week that began on Monday', () => {
    expect(getChartRange('week', '2027-03-14', 0).periods.at(-1)).toEqual(WEEK);
  });

  it('ends February of a leap year on the 29th', () => {
    expect(getChartRange('month', '2028-03-31', 0).periods.at(-2)).toEqual({
      startDate: '2028-02-01',
      endDate: '2028-02-29',
    });
  });
});

describe('summarizePeriod', () => {
  it('weights every entry equally, however many share a day', () => {
    const entries = [
      buildDiaryEntry({ date: '2027-03-08', mood: 5 }),
      buildDiaryEntry({ date: '2027-03-08', mood: 5 }),
      buildDiaryEntry({ date: '2027-03-14', mood: 2 }),
    ];

    expect(summarizePeriod(WEEK, entries).meanMood).toBe(4);
  });

  it('counts an entry without a mood but leaves it out of the mean', () => {
    const entries = [buildDiaryEntry({ mood: 4 }), buildDiaryEntry({ mood: null })];

    expect(summarizePeriod(WEEK, entries)).toMatchObject({ meanMood: 4, entryCount: 2 });
  });

  it('has no mean when no entry has a mood', () => {
    expect(summarizePeriod(WEEK, [buildDiaryEntry({ mood: null })]).meanMood).toBeNull();
  });

  it.each(['2027-03-07', '2027-03-15'])('ignores an entry dated %s, outside the period', (date) => {
    expect(summarizePeriod(WEEK, [buildDiaryEntry({ date, mood: 1 })]).entryCount).toBe(0);
  });
});

it.each([
  [1, 1],
  [3.44, 3],
  [3.46, 4],
  [5, 5],
])('roundMood rounds %d to %d', (meanMood, expected) => {
  expect(roundMood(meanMood)).toBe(expected);
});

it('getMoodChange is zero for two means that display alike', () => {
  expect(getMoodChange(3.46, 3.54)).toBe(0);
});
