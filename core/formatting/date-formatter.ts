import { format, parseISO } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

import type { EventTiming } from '../records/event';
import type { Instant, Language, LocalDate, LocalTime } from '../records/fields';
import { getEventDateRange } from '../scheduling/event-timing';
import { countDaysBetween, toLocalDate, toLocalTime } from '../scheduling/local-time';

const LOCALES = { en: enUS, ko };

const DATE_PATTERNS = {
  weekday: { en: 'EEE', ko: 'EEE' },
  month: { en: 'MMMM', ko: 'M월' },
  shortMonth: { en: 'MMM', ko: 'M월' },
  monthYear: { en: 'MMMM y', ko: 'y년 M월' },
  shortMonthYear: { en: 'MMM y', ko: 'y년 M월' },
  monthDay: { en: 'MMM d', ko: 'M월 d일' },
  short: { en: 'EEE, MMM d', ko: 'M월 d일 (EEE)' },
  shortWithYear: { en: 'EEE, MMM d, y', ko: 'y년 M월 d일 (EEE)' },
  long: { en: 'EEEE, MMM d', ko: 'M월 d일 EEEE' },
  longWithYear: { en: 'EEEE, MMM d, y', ko: 'y년 M월 d일 EEEE' },
};
export type DateStyle = keyof typeof DATE_PATTERNS;

const TIME_PATTERNS = { en: 'h:mm a', ko: 'a h:mm' };
const DATE_TIME_SEPARATORS = { en: ' · ', ko: ' ' };
const MERIDIEM_PATTERN = / [AP]M|오[전후] /;

/** Indexed by the offset from today plus one. */
const RELATIVE_DAY_NAMES = { en: ['Yesterday', 'Today', 'Tomorrow'], ko: ['어제', '오늘', '내일'] };

/** Formats dates and times for one language and time zone, relative to `today`. */
export class DateFormatter {
  constructor(
    private readonly language: Language,
    private readonly timeZone: string,
    private readonly today: LocalDate,
  ) {}

  formatDate(date: LocalDate, style: DateStyle): string {
    return format(parseISO(date), DATE_PATTERNS[style][this.language], {
      locale: LOCALES[this.language],
    });
  }

  /** "Tomorrow", "Thu, Jan 14", or with the year when it is not this year. */
  formatDay(date: LocalDate, style: 'short' | 'long' = 'short'): string {
    const relativeName = RELATIVE_DAY_NAMES[this.language][countDaysBetween(this.today, date) + 1];
    const isThisYear = date.slice(0, 4) === this.today.slice(0, 4);
    return relativeName ?? this.formatDate(date, isThisYear ? style : `${style}WithYear`);
  }

  /** "2:00 PM", "오후 2:00". */
  formatLocalTime(time: LocalTime): string {
    return format(parseISO(`2000-01-01T${time}`), TIME_PATTERNS[this.language], {
      locale: LOCALES[this.language],
    });
  }

  formatTime(instant: Instant): string {
    return this.formatLocalTime(toLocalTime(instant, this.timeZone));
  }

  /** "Tomorrow · 2:00 PM", "내일 오후 2:00". */
  formatDateTime(instant: Instant): string {
    return this.prefixDay(toLocalDate(instant, this.timeZone), this.formatTime(instant));
  }

  /** "2:00 – 3:00 PM", "오후 2:00 – 3:00": a shared meridiem appears once. */
  formatTimeRange(start: Instant, end: Instant): string {
    const startText = this.formatTime(start);
    const endText = this.formatTime(end);
    if (startText.match(MERIDIEM_PATTERN)?.[0] !== endText.match(MERIDIEM_PATTERN)?.[0]) {
      return `${startText} – ${endText}`;
    }
    return this.language === 'en'
      ? `${startText.replace(MERIDIEM_PATTERN, '')} – ${endText}`
      : `${startText} – ${endText.replace(MERIDIEM_PATTERN, '')}`;
  }

  /** "Tomorrow · 2:00 – 3:00 PM". An all-day event gives only its days. */
  formatEventTiming(event: EventTiming): string {
    const { startDate, endDate } = getEventDateRange(event, this.timeZone);
    if (event.allDay)
      return [...new Set([startDate, endDate])].map((date) => this.formatDay(date)).join(' – ');
    if (startDate === endDate)
      return this.prefixDay(startDate, this.formatTimeRange(event.start, event.end));
    return `${this.formatDateTime(event.start)} – ${this.formatDateTime(event.end)}`;
  }

  private prefixDay(date: LocalDate, timeText: string): string {
    return `${this.formatDay(date)}${DATE_TIME_SEPARATORS[this.language]}${timeText}`;
  }
}
