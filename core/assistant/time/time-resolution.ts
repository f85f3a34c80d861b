import type { EventTiming } from '../../records/event';
import type { Instant, LocalDate, LocalTime } from '../../records/fields';

import type { TimeExpression } from './time-expression';

export interface TimeContext {
  /** The moment of speaking. */
  now: Instant;
  timeZone: string;
}

export type Tense = 'past' | 'future';

export interface ScheduleContext extends TimeContext {
  kind: 'event' | 'reminder' | 'alarm';
  /** The title or the whole clause, searched for cue words such as "dinner", "flight" or "생일". */
  subject: string;
  /** Applies when no date was said: the day being talked about, or the date of a moved record. */
  defaultDate?: LocalDate | null;
  /** The time of a moved record. It is kept when none was said, and settles AM or PM. */
  defaultTime?: LocalTime | null;
}

/** One answer to a clarifying question. `date`, `time` and `isAllDay` are what its label shows. */
export interface TimeOption {
  date: LocalDate | null;
  time: LocalTime | null;
  isAllDay: boolean;
  /** The whole expression with this answer applied. Resolving it may raise another question. */
  expression: TimeExpression;
}

export interface TimeAmbiguity {
  status: 'ambiguous';
  reason: 'missingDate' | 'missingTime' | 'meridiem' | 'nextWeekday' | 'afterMidnight';
  options: TimeOption[];
}

/** The date does not exist ("February 30"), or the end precedes the start. */
export interface InvalidTime {
  status: 'invalid';
}

interface ResolvedTime {
  status: 'resolved';
  /** A reminder fires at `timing.start`, which may have passed. */
  timing: EventTiming;
  /** Whether an end or a duration was said. If not, `timing` has the default length. */
  hasEnd: boolean;
}

export type TimeResolution = ResolvedTime | TimeAmbiguity | InvalidTime;

export type DueDateResolution =
  { status: 'resolved'; date: LocalDate | null } | TimeAmbiguity | InvalidTime;
