import {
  differenceInCalendarISOWeeks,
  differenceInCalendarMonths,
  getDaysInMonth,
  isFirstDayOfMonth,
  isMonday,
  parseISO,
} from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import { DateFormatter } from '../../formatting/date-formatter';
import type { Instant, Language, LocalDate, LocalTime } from '../../records/fields';
import {
  countDaysBetween,
  type DateRange,
  toLocalDate,
  toLocalTime,
} from '../../scheduling/local-time';
import type { TimeSlot } from '../planner/outcome';
import {
  getRecordDate,
  getRecordInstant,
  getRecordTitle,
  RECORD_TYPES,
  type TypedRecord,
} from '../planner/typed-record';

import type { Phrases } from './phrases';
import { ENGLISH_PHRASES } from './phrases-en';
import { KOREAN_PHRASES } from './phrases-ko';

const PHRASES_BY_LANGUAGE: Record<Language, Phrases> = { en: ENGLISH_PHRASES, ko: KOREAN_PHRASES };

/** Leaves an empty string empty. */
export function quoteText(text: string): string {
  return text && `“${text}”`;
}

/** Formats records and times for use inside a sentence that may be read aloud. */
export class ReplyFormatter {
  readonly phrases: Phrases;
  readonly dates: DateFormatter;
  readonly today: LocalDate;

  constructor(
    language: Language,
    readonly timeZone: string,
    now: Instant,
  ) {
    this.phrases = PHRASES_BY_LANGUAGE[language];
    this.today = toLocalDate(now, timeZone);
    this.dates = new DateFormatter(language, timeZone, this.today);
  }

  /** "tomorrow", "Friday, Mar 12". */
  formatDay(date: LocalDate): string {
    const text = this.dates.formatDay(date, 'long');
    return Math.abs(countDaysBetween(this.today, date)) <= 1 ? text.toLowerCase() : text;
  }

  /** "2 PM", "오후 2시 30분". */
  formatClock(time: LocalTime): string {
    return this.phrases.grammar.formatClock(Number(time.slice(0, 2)), Number(time.slice(3)));
  }

  formatTime(instant: Instant): string {
    return this.formatClock(toLocalTime(instant, this.timeZone));
  }

  formatSlot({ start, end }: TimeSlot): string {
    return this.phrases.grammar.formatSpan(this.formatTime(start), this.formatTime(end));
  }

  /** "tomorrow", "tomorrow from 12 PM to 6 PM", "this week", "from Mar 8 to Mar 14". */
  formatPeriod({ startDate, endDate }: DateRange, hours: TimeSlot | null = null): string {
    if (hours) return `${this.formatDay(startDate)} ${this.formatSlot(hours)}`;
    if (startDate === endDate) return this.formatDay(startDate);
    return (
      this.findPeriodName({ startDate, endDate }) ??
      this.phrases.grammar.formatSpan(
        this.dates.formatDate(startDate, 'monthDay'),
        this.dates.formatDate(endDate, 'monthDay'),
      )
    );
  }

  /** The record's day, with its time if it has one. Empty for a task with no due date. */
  formatWhen(item: TypedRecord): string {
    const date = getRecordDate(item, this.timeZone);
    if (!date) return '';
    const instant = getRecordInstant(item);
    return instant
      ? this.phrases.grammar.formatMoment(this.formatDay(date), this.formatTime(instant))
      : this.formatDay(date);
  }

  formatTitle(item: TypedRecord): string {
    return item.type === 'diary'
      ? this.phrases.changes.diaryEntry
      : quoteText(getRecordTitle(item));
  }

  /** "2 events and 1 task". */
  formatCounts(records: TypedRecord[]): string {
    const { grammar } = this.phrases;
    const counts = RECORD_TYPES.flatMap((type) => {
      const count = records.filter((item) => item.type === type).length;
      return count > 0 ? [grammar.formatCount(type, count)] : [];
    });
    return grammar.formatList(counts);
  }

  private findPeriodName({ startDate, endDate }: DateRange): string | undefined {
    const { week, month } = this.phrases.grammar.periodNames;
    const start = parseISO(startDate);
    const today = parseISO(this.today);
    const dayCount = countDaysBetween(startDate, endDate) + 1;
    if (isMonday(start) && dayCount === daysInWeek)
      return week[differenceInCalendarISOWeeks(start, today) + 1];
    const isWholeMonth = isFirstDayOfMonth(start) && dayCount === getDaysInMonth(start);
    return isWholeMonth ? month[differenceInCalendarMonths(start, today) + 1] : undefined;
  }
}
