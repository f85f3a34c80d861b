import type { Mood } from '../../records/diary-entry';
import type { Priority } from '../../records/task';
import type { IntentOf, RecordType, TaskFilter } from '../intent';
import type { Change, Rejection, TargetedIntent, TitledIntent } from '../planner/outcome';
import type { Tense } from '../time/time-resolution';

export interface Names {
  user: string;
  assistant: string;
}

/**
 * The assistant's wording in one language. A phrase is one sentence unless it returns several.
 * Titles and keywords arrive quoted; `day`, `when` and `period` arrive formatted.
 */
export interface Phrases {
  grammar: {
    formatUserName(callName: string): string;
    addressUser(sentence: string, userName: string): string;
    formatClock(hour: number, minute: number): string;
    formatMoment(day: string, clock: string): string;
    formatSpan(start: string, end: string): string;
    formatItem(title: string, when: string): string;
    formatCount(type: RecordType, count: number): string;
    formatList(items: string[]): string;
    /** The previous, current and next one. */
    periodNames: Record<'week' | 'month', string[]>;
  };
  persona: {
    introduce(assistantName: string): string;
    announceRename(assistantName: string): string;
    smallTalk: Record<IntentOf<'smallTalk'>['topic'], (names: Names) => string>;
  };
  changes: {
    created: Record<RecordType, (title: string, when: string) => string>;
    moved(title: string, when: string): string;
    resized(title: string, span: string): string;
    relocated(title: string, location: string): string;
    renamed(title: string): string;
    reprioritized(title: string, priority: Priority): string;
    updated(title: string): string;
    completed(title: string): string;
    deleted(title: string): string;
    several: Record<Change['action'], (count: number) => string>;
    /** By the action that a spoken undo reversed. */
    undone: {
      created(title: string): string;
      changed(title: string): string;
      several(count: number): string;
    };
    /** Stands in for a diary entry's title. */
    diaryEntry: string;
    drawing: string;
    overlap(title: string, conflictTitles: string): string;
    reminderAdjusted(title: string, offsetMin: number): string;
    reminderOmitted(title: string): string;
    reminderRemoved: string;
    notRepeating: string;
  };
  rejections: Record<Rejection['reason'], string[]>;
  questions: {
    title: Record<TitledIntent['kind'], string>;
    missingDate(title: string): string;
    missingTime(title: string): string;
    newTime(title: string): string;
    alternatives(title: string, labels: string[]): string;
    whichRecord: string;
    confirm: Record<TargetedIntent['kind'], (subject: string) => string>;
    finalDeletion: string;
    labels: Record<'yes' | 'delete' | 'cancel' | 'allDay', string>;
  };
  answers: {
    /** `keywords` and `period` are empty when the question had none. */
    noMatch(keywords: string, period: string): string;
    nothingPlanned(period: string): string;
    nothingUpcoming: string;
    noOpenTasks(filter: TaskFilter | 'open'): string;
    partialMatch(keywords: string): string;
    agenda(counts: string, period: string, tense: Tense): string;
    openTasks(count: number, filter: TaskFilter | 'open'): string;
    found: Record<Tense, string>;
    /** `hasMore` says that `items` are only the first few. */
    summary(items: string, hasMore: boolean): string;
    next(title: string, when: string): string;
    scheduled(title: string, when: string, tense: Tense): string;
    location(location: string): string;
    openTask(title: string, day: string): string;
    doneTask(title: string, day: string): string;
    diaryMention(keywords: string, day: string): string;
    free(when: string): string;
    freeSlots(slots: string, day: string): string;
    busy(titles: string): string;
    freeDays(days: string, hasMore: boolean): string;
    noFreeDay(period: string): string;
    mood(summary: { level: Mood; average: string; entryCount: number; period: string }): string[];
    moodExtremes: string;
    noMood(period: string): string;
  };
}
