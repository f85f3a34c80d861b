import {
  addDays,
  addMonths,
  addWeeks,
  parseISO,
  startOfDay,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';

import { type DiaryEntry, type Mood, MOODS, moodSchema } from '../records/diary-entry';
import type { LocalDate } from '../records/fields';
import { type DateRange, formatLocalDate } from '../scheduling/local-time';

export const MOODS_DESCENDING = [...MOODS].reverse();
export const MOOD_SCALES = ['day', 'week', 'month'] as const;
export type MoodScale = (typeof MOOD_SCALES)[number];

const SCALE_RULES = {
  day: { periodCount: 7, getPeriodStart: startOfDay, addPeriods: addDays },
  week: { periodCount: 8, getPeriodStart: startOfISOWeek, addPeriods: addWeeks },
  month: { periodCount: 6, getPeriodStart: startOfMonth, addPeriods: addMonths },
};

/** The dates that one chart covers, and its periods, oldest first. */
export interface ChartRange extends DateRange {
  periods: DateRange[];
}

export interface MoodPeriod extends DateRange {
  /** Null when no entry of the period has a mood. */
  meanMood: number | null;
  /** With or without a mood. */
  entryCount: number;
}

/** Page 0 ends with the period that contains `today`; each further page is the one before it. */
export function getChartRange(scale: MoodScale, today: LocalDate, pageIndex: number): ChartRange {
  const { periodCount, getPeriodStart, addPeriods } = SCALE_RULES[scale];
  const pageStart = addPeriods(getPeriodStart(parseISO(today)), 1 - (pageIndex + 1) * periodCount);

  function getRange(startIndex: number, endIndex: number): DateRange {
    return {
      startDate: formatLocalDate(addPeriods(pageStart, startIndex)),
      endDate: formatLocalDate(addDays(addPeriods(pageStart, endIndex), -1)),
    };
  }

  const periods = Array.from({ length: periodCount }, (_, index) => getRange(index, index + 1));
  return { ...getRange(0, periodCount), periods };
}

export function listMoods(entries: DiaryEntry[]): Mood[] {
  return entries.flatMap(({ mood }) => mood ?? []);
}

export function getMeanMood(moods: Mood[]): number | null {
  return moods.length === 0 ? null : moods.reduce((sum, mood) => sum + mood, 0) / moods.length;
}

export function summarizePeriod(period: DateRange, entries: DiaryEntry[]): MoodPeriod {
  const periodEntries = entries.filter(
    ({ date }) => date >= period.startDate && date <= period.endDate,
  );
  return {
    ...period,
    meanMood: getMeanMood(listMoods(periodEntries)),
    entryCount: periodEntries.length,
  };
}

export function formatMeanMood(meanMood: number): string {
  return meanMood.toFixed(1);
}

/** Rounds the displayed mean, so that one number always has the same face. */
export function roundMood(meanMood: number): Mood {
  return moodSchema.parse(Math.round(Number(formatMeanMood(meanMood))));
}

/** The difference of the displayed means, so that the figures on screen add up. */
export function getMoodChange(previousMean: number, mean: number): number {
  return Number(formatMeanMood(mean)) - Number(formatMeanMood(previousMean));
}
