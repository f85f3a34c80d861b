import { minutesInDay } from 'date-fns/constants';

import { DEFAULT_EVENT_DURATION_MIN } from '../../limits';
import type { Instant, LocalDate } from '../../records/fields';
import { buildAllDayTiming, buildTimedTiming } from '../../scheduling/event-timing';
import { addInstantMinutes, addLocalDays, type DateRange } from '../../scheduling/local-time';

import { chooseStartMinute } from './choose-start-minute';
import {
  getBothReadings,
  parseMinuteOfDay,
  readAfter,
  readInDayPart,
  getStatedMinute,
} from './clock-time';
import { buildCalendarDate } from './date-expressions';
import { findDays } from './find-days';
import { findTimeCues, type TimeCues } from './find-time-cues';
import { fromLocalMoment, isAfterMidnight, type LocalMoment, toLocalMoment } from './local-moment';
import type { ClockTime, TimeExpression } from './time-expression';
import {
  askForDate,
  buildAllDayOption,
  buildClockOption,
  findDateAmbiguity,
  listLikelyTimes,
} from './time-questions';
import type { ScheduleContext, TimeResolution } from './time-resolution';

const DATE_OPTION_COUNT = 5;

interface Scope extends ScheduleContext {
  localNow: LocalMoment;
  cues: TimeCues;
}

function findDaysFrom(
  expression: TimeExpression,
  fromDate: LocalDate,
  scope: Scope,
): DateRange | null {
  const datedExpression = { ...expression, date: expression.date ?? buildCalendarDate(fromDate) };
  return findDays(datedExpression, { today: scope.localNow.date, fromDate, tense: 'future' });
}

function listDatesFrom(startDate: LocalDate): LocalDate[] {
  return Array.from({ length: DATE_OPTION_COUNT }, (_, index) => addLocalDays(startDate, index));
}

function resolveByDuration(start: Instant, durationMin?: number | null): TimeResolution {
  const end = addInstantMinutes(start, durationMin || DEFAULT_EVENT_DURATION_MIN);
  return { status: 'resolved', timing: buildTimedTiming(start, end), hasEnd: Boolean(durationMin) };
}

function getEndMoment(days: DateRange, startMinute: number, endClock: ClockTime): LocalMoment {
  const minuteOfDay =
    days.endDate === days.startDate
      ? readAfter(endClock, startMinute)
      : (getStatedMinute(endClock) ?? readInDayPart(endClock, 'midday'));
  return { date: days.endDate, minuteOfDay };
}

function resolveAtMinute(
  expression: TimeExpression,
  minuteOfDay: number,
  scope: Scope,
): TimeResolution {
  const timeZone = expression.timeZone ?? scope.timeZone;
  const localNow = toLocalMoment(scope.now, timeZone);
  const { date, endClock } = expression;
  // Said at 00:30, "tonight at 1" is half an hour away.
  const isToday = date?.kind === 'relative' && date.offset === 0;
  const isThisNight =
    isToday && isAfterMidnight(localNow) && minuteOfDay % minutesInDay > localNow.minuteOfDay;
  const startMinute = !date || isThisNight ? minuteOfDay % minutesInDay : minuteOfDay;

  const fromDate = addLocalDays(localNow.date, startMinute > localNow.minuteOfDay ? 0 : 1);
  const days = findDaysFrom(expression, fromDate, scope);
  if (!days) return { status: 'invalid' };
  const start = fromLocalMoment({ date: days.startDate, minuteOfDay: startMinute }, timeZone);
  if (!endClock) return resolveByDuration(start, expression.durationMin);

  const end = fromLocalMoment(getEndMoment(days, startMinute, endClock), timeZone);
  if (end < start) return { status: 'invalid' };
  return { status: 'resolved', timing: buildTimedTiming(start, end), hasEnd: true };
}

function resolveAllDay(expression: TimeExpression, days: DateRange, scope: Scope): TimeResolution {
  if (!expression.date) return askForDate('missingDate', expression, listDatesFrom(days.startDate));
  const dayCount = Math.ceil((expression.durationMin ?? 0) / minutesInDay);
  const endDate = dayCount > 1 ? addLocalDays(days.startDate, dayCount - 1) : days.endDate;
  const timing = buildAllDayTiming({ startDate: days.startDate, endDate }, scope.timeZone);
  return { status: 'resolved', timing, hasEnd: endDate > days.startDate };
}

function resolveWithoutClock(
  expression: TimeExpression,
  days: DateRange,
  scope: Scope,
): TimeResolution {
  const { kind, cues, defaultTime, localNow } = scope;
  const { dayPart, endDate, durationMin } = expression;
  if (kind === 'event' && expression.isAllDay) return resolveAllDay(expression, days, scope);
  if (defaultTime && !dayPart)
    return resolveAtMinute(expression, parseMinuteOfDay(defaultTime), scope);

  const spansDays = Boolean(endDate) || (durationMin ?? 0) >= minutesInDay;
  if (kind === 'event' && !dayPart && (cues.isAllDay || spansDays)) {
    return resolveAllDay(expression, days, scope);
  }
  const options = listLikelyTimes(expression, {
    date: expression.date ? days.startDate : null,
    dayPart: dayPart ?? cues.dayPart,
    now: localNow,
  });
  if (kind === 'event') options.push(buildAllDayOption(expression));
  return { status: 'ambiguous', reason: 'missingTime', options };
}

function resolveOnDays(expression: TimeExpression, days: DateRange, scope: Scope): TimeResolution {
  const { clock } = expression;
  if (!clock) return resolveWithoutClock(expression, days, scope);

  const { localNow } = scope;
  const isToday = days.startDate === localNow.date && expression.date?.kind !== 'weekday';
  const isLocalOneOff = !expression.isRepeating && !expression.timeZone;
  const elapsedMinute = isToday && isLocalOneOff ? localNow.minuteOfDay : null;
  const startMinute = chooseStartMinute(clock, expression, { ...scope, elapsedMinute });
  if (startMinute !== null) return resolveAtMinute(expression, startMinute, scope);

  const minutes = Object.values(getBothReadings(clock));
  const options = minutes.map((minute) => buildClockOption(expression, minute));
  return { status: 'ambiguous', reason: 'meridiem', options };
}

/** A trip fills the week or weekend that was named. Any other plan needs one of its days. */
function resolveInPeriod(
  expression: TimeExpression,
  period: DateRange,
  scope: Scope,
): TimeResolution {
  const { date, clock } = expression;
  const today = scope.localNow.date;
  const includesToday = period.startDate <= today && today <= period.endDate;
  const days = includesToday ? { ...period, startDate: today } : period;

  const isWithinWeek = date?.kind === 'period' && (date.unit === 'week' || date.unit === 'weekend');
  if (scope.kind === 'event' && scope.cues.isMultiDay && isWithinWeek && !clock) {
    return resolveAllDay(expression, days, scope);
  }
  if (days.startDate === days.endDate) {
    return resolveOnDays({ ...expression, date: buildCalendarDate(days.startDate) }, days, scope);
  }
  const dates = listDatesFrom(days.startDate).filter((option) => option <= days.endDate);
  return askForDate('missingDate', { ...expression, shiftDays: null }, dates);
}

/** Turns the time of an event or a reminder into instants, or into the question to ask. */
export function resolveTimeExpression(
  spokenExpression: TimeExpression | null | undefined,
  context: ScheduleContext,
): TimeResolution {
  const { offsetMin, durationMin, date, clock } = spokenExpression ?? {};
  if (offsetMin) return resolveByDuration(addInstantMinutes(context.now, offsetMin), durationMin);
  // "An alarm for 20 minutes" is a timer.
  if (context.kind === 'alarm' && durationMin && !date && !clock) {
    return resolveByDuration(addInstantMinutes(context.now, durationMin));
  }

  const defaultDate = context.defaultDate ? buildCalendarDate(context.defaultDate) : null;
  const expression = { ...spokenExpression, date: date ?? defaultDate };
  const localNow = toLocalMoment(context.now, context.timeZone);
  const dateAmbiguity = findDateAmbiguity(expression, localNow);
  if (dateAmbiguity) return dateAmbiguity;

  const scope = { ...context, localNow, cues: findTimeCues(context.subject) };
  const days = findDaysFrom(expression, localNow.date, scope);
  if (!days) return { status: 'invalid' };
  const isPeriod = (date?.kind === 'period' || date?.kind === 'month') && !expression.endDate;
  return isPeriod
    ? resolveInPeriod(expression, days, scope)
    : resolveOnDays(expression, days, scope);
}
