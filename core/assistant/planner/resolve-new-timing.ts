import { differenceInMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';

import type { EventTiming } from '../../records/event';
import type { Instant, LocalDate } from '../../records/fields';
import {
  buildAllDayTiming,
  buildTimedTiming,
  getEventDateRange,
} from '../../scheduling/event-timing';
import {
  addInstantMinutes,
  addLocalDays,
  countDaysBetween,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../../scheduling/local-time';
import type { IntentOf } from '../intent';
import { mergeTimeExpressions } from '../time/merge-time-expressions';
import { resolveTimeExpression } from '../time/resolve-time-expression';
import type { TimeResolution } from '../time/time-resolution';

import { getTimeContext, type PlanContext } from './plan-context';

export function shiftDate(date: LocalDate, shiftMin: number): LocalDate {
  return addLocalDays(date, Math.round(shiftMin / minutesInDay));
}

/** A shift by whole days keeps the wall-clock time across a daylight saving change. */
function shiftInstant(instant: Instant, shiftMin: number, timeZone: string): Instant {
  if (shiftMin % minutesInDay !== 0) return addInstantMinutes(instant, shiftMin);
  return toInstant(
    shiftDate(toLocalDate(instant, timeZone), shiftMin),
    toLocalTime(instant, timeZone),
    timeZone,
  );
}

/** Moves `event` to `start` and keeps its length. */
function moveEvent(event: EventTiming, start: Instant, timeZone: string): EventTiming {
  if (!event.allDay)
    return buildTimedTiming(
      start,
      addInstantMinutes(start, differenceInMinutes(event.end, event.start)),
    );
  const range = getEventDateRange(event, timeZone);
  const startDate = toLocalDate(start, timeZone);
  const endDate = addLocalDays(startDate, countDaysBetween(range.startDate, range.endDate));
  return buildAllDayTiming({ startDate, endDate }, timeZone);
}

function toResolvedTime(timing: EventTiming): TimeResolution {
  return { status: 'resolved', timing, hasEnd: true };
}

function extendEvent(event: EventTiming, extensionMin: number, timeZone: string): TimeResolution {
  const { startDate, endDate } = getEventDateRange(event, timeZone);
  const timing = event.allDay
    ? buildAllDayTiming({ startDate, endDate: shiftDate(endDate, extensionMin) }, timeZone)
    : buildTimedTiming(event.start, addInstantMinutes(event.end, extensionMin));
  return timing.end > timing.start ? toResolvedTime(timing) : { status: 'invalid' };
}

/** Whatever `intent` leaves unsaid of the date, the time and the length stays as in `current`. */
export function resolveNewTiming(
  intent: IntentOf<'update'>,
  current: EventTiming,
  kind: 'event' | 'reminder',
  context: PlanContext,
): TimeResolution {
  const { timeZone } = context;
  const { startDate } = getEventDateRange(current, timeZone);
  if (intent.shiftMin) {
    const start = current.allDay ? toInstant(startDate, '12:00', timeZone) : current.start;
    return toResolvedTime(
      moveEvent(current, shiftInstant(start, intent.shiftMin, timeZone), timeZone),
    );
  }
  if (intent.extensionMin) return extendEvent(current, intent.extensionMin, timeZone);
  if (!intent.time) return toResolvedTime(current);

  const resolution = resolveTimeExpression(
    current.allDay ? mergeTimeExpressions({ isAllDay: true }, intent.time) : intent.time,
    {
      ...getTimeContext(context),
      kind,
      subject: '',
      defaultDate: startDate,
      defaultTime: current.allDay ? null : toLocalTime(current.start, timeZone),
    },
  );
  const keepsLength =
    resolution.status === 'resolved' &&
    !resolution.hasEnd &&
    resolution.timing.allDay === current.allDay;
  return keepsLength
    ? toResolvedTime(moveEvent(current, resolution.timing.start, timeZone))
    : resolution;
}
