import {
  getBothReadings,
  getStatedMinute,
  isAfternoonHour,
  parseMinuteOfDay,
  readBefore,
  readInDayPart,
  readNear,
} from './clock-time';
import type { TimeCues } from './find-time-cues';
import type { ClockTime, TimeExpression } from './time-expression';
import type { ScheduleContext } from './time-resolution';

const FIRST_DAYTIME_HOUR = 7;

interface StartContext extends Pick<ScheduleContext, 'kind' | 'defaultTime'> {
  cues: TimeCues;
  /** The current minute of day if the plan is for today or has no date; otherwise null. */
  elapsedMinute: number | null;
}

/** "9 to 5" crosses noon, so it starts in the morning. */
function isWorkingDayRange(clock: ClockTime, endClock: ClockTime): boolean {
  return clock.hour >= FIRST_DAYTIME_HOUR && endClock.hour % 12 < clock.hour % 12;
}

/** Settles AM or PM. Returns the minute of day, or null when the user must be asked. */
export function chooseStartMinute(
  clock: ClockTime,
  { date, dayPart, endClock }: TimeExpression,
  { kind, defaultTime, cues, elapsedMinute }: StartContext,
): number | null {
  const statedMinute = getStatedMinute(clock, dayPart);
  if (statedMinute !== null) return statedMinute;
  if (endClock?.meridiem) return readBefore(clock, endClock);
  if (cues.dayPart) return readInDayPart(clock, cues.dayPart);
  if (defaultTime) return readNear(clock, parseMinuteOfDay(defaultTime));
  if (kind === 'alarm' || cues.isAnyHour) return null;

  const { amMinute, pmMinute } = getBothReadings(clock);
  if (isAfternoonHour(clock)) return pmMinute;
  const isOnlyPmLeft =
    elapsedMinute !== null && amMinute <= elapsedMinute && elapsedMinute < pmMinute;
  // With "today", the daytime reading would be in the past.
  if (isOnlyPmLeft && date) return pmMinute;
  if (cues.isDaytime) return clock.hour >= FIRST_DAYTIME_HOUR ? amMinute : pmMinute;
  if (endClock && isWorkingDayRange(clock, endClock)) return amMinute;
  return isOnlyPmLeft ? pmMinute : null;
}
