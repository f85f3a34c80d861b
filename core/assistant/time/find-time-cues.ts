import { EN_CUE_WORDS } from './en/cue-words';
import { KO_CUE_WORDS } from './ko/cue-words';
import type { DayPart } from './time-expression';
import type { CueWords } from './time-grammar';

// A title may mix both languages, and their scripts cannot collide.
const CUE_WORDS = [EN_CUE_WORDS, KO_CUE_WORDS];
const DAY_PART_CUES = CUE_WORDS.flatMap(({ dayParts }) => dayParts);

/** What a title implies about its time. See `CueWords`. */
export interface TimeCues {
  dayPart: DayPart | null;
  isDaytime: boolean;
  isAnyHour: boolean;
  isAllDay: boolean;
  isMultiDay: boolean;
}

export function findTimeCues(subject: string): TimeCues {
  const text = subject.toLowerCase();
  function hasCue(name: Exclude<keyof CueWords, 'dayParts'>): boolean {
    return CUE_WORDS.some((cueWords) => cueWords[name].test(text));
  }
  const dayPart = DAY_PART_CUES.find(({ pattern }) => pattern.test(text))?.dayPart ?? null;
  const isDaytime = hasCue('daytime');
  const isAnyHour = hasCue('anyHour');
  const needsHour = dayPart !== null || isAnyHour || hasCue('timed');
  const isMultiDay = !needsHour && hasCue('multiDay');
  const isAllDay = isMultiDay || (!needsHour && hasCue('allDay'));
  return { dayPart, isDaytime, isAnyHour, isAllDay, isMultiDay };
}
