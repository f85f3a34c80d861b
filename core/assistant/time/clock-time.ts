import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { LocalTime } from '../../records/fields';

import type { ClockTime, DayPart, TimeExpression } from './time-expression';

// A "minute of day" counts from local midnight. Values from 1,440 fall on the following date.

const HALF_DAY_MIN = minutesInDay / 2;
const FIRST_AMBIGUOUS_HOUR = 6;
const NEARBY_RANGE_MIN = 3 * minutesInHour;

/** Each part of the day reads an hour within the 12 hours from its start: "밤 1시" is 25:00. */
const DAY_PART_START_HOURS: Record<DayPart, number> = {
  dawn: 0,
  morning: 0,
  midday: 8,
  afternoon: 12,
  evening: 13,
  night: 17,
};

export function fromMinuteOfDay(minuteOfDay: number): ClockTime {
  const hour = Math.floor(((minuteOfDay + minutesInDay) % minutesInDay) / minutesInHour);
  const minute = (minuteOfDay + minutesInDay) % minutesInHour;
  return { hour: hour % 12 || 12, minute, meridiem: hour < 12 ? 'am' : 'pm' };
}

/** Reads written digits. An hour above 12 or with a leading zero is on the 24-hour clock. */
export function buildClock(
  hourDigits: string,
  minute: number,
  meridiem?: ClockTime['meridiem'],
): ClockTime | null {
  const hour = Number(hourDigits);
  if (hour > 24 || minute >= minutesInHour) return null;
  if (hour > 12 || hour === 0) return fromMinuteOfDay(hour * minutesInHour + minute);
  if (meridiem) return { hour, minute, meridiem };
  return hourDigits.startsWith('0') ? { hour, minute, meridiem: 'am' } : { hour, minute };
}

/** A clock without a meridiem is read as AM. */
function toMinuteOfDay({ hour, minute, meridiem }: ClockTime): number {
  return (hour % 12) * minutesInHour + minute + (meridiem === 'pm' ? HALF_DAY_MIN : 0);
}

export function addClockMinutes(clock: ClockTime, minuteCount: number): ClockTime {
  const { hour, minute, meridiem } = fromMinuteOfDay(toMinuteOfDay(clock) + minuteCount);
  return clock.meridiem ? { hour, minute, meridiem } : { hour, minute };
}

export function formatMinuteOfDay(minuteOfDay: number): LocalTime {
  const hour = Math.floor((minuteOfDay % minutesInDay) / minutesInHour);
  return [hour, minuteOfDay % minutesInHour].map((part) => String(part).padStart(2, '0')).join(':');
}

export function parseMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

export function readInDayPart(clock: ClockTime, dayPart: DayPart): number {
  const startMinute = DAY_PART_START_HOURS[dayPart] * minutesInHour;
  return startMinute + ((toMinuteOfDay(clock) - startMinute + minutesInDay) % HALF_DAY_MIN);
}

export function isInDayPart(clock: ClockTime, dayPart: DayPart): boolean {
  return !clock.meridiem || readInDayPart(clock, dayPart) % minutesInDay === toMinuteOfDay(clock);
}

/** The AM and PM readings of a clock's hour and minute. */
export function getBothReadings(clock: ClockTime): { amMinute: number; pmMinute: number } {
  const amMinute = toMinuteOfDay(clock) % HALF_DAY_MIN;
  return { amMinute, pmMinute: amMinute + HALF_DAY_MIN };
}

/** Returns the minute of day that the words themselves fix, or null if AM or PM is open. */
export function getStatedMinute(clock: ClockTime, dayPart?: DayPart | null): number | null {
  if (dayPart && isInDayPart(clock, dayPart)) return readInDayPart(clock, dayPart);
  return clock.meridiem ? toMinuteOfDay(clock) : null;
}

/** `clock` with the AM or PM that `dayPart` gives it. */
export function applyDayPart(clock: ClockTime, dayPart?: DayPart | null): ClockTime {
  const minuteOfDay = getStatedMinute(clock, dayPart);
  return minuteOfDay === null ? clock : fromMinuteOfDay(minuteOfDay);
}

/** Whether the hour is 12 to 5, which is PM unless something says otherwise. */
export function isAfternoonHour(clock: ClockTime): boolean {
  return clock.hour % 12 < FIRST_AMBIGUOUS_HOUR;
}

/** Reads a clock that replaces `previousMinute`: after 6 AM, "5" is AM; after 9 AM, "4" is PM. */
export function readNear(clock: ClockTime, previousMinute: number): number {
  const { amMinute, pmMinute } = getBothReadings(clock);
  const amDistance = Math.abs(amMinute - previousMinute);
  const isAm = isAfternoonHour(clock)
    ? Math.min(amDistance, Math.abs(minutesInDay - amDistance)) <= NEARBY_RANGE_MIN
    : amDistance < Math.abs(pmMinute - previousMinute);
  return isAm ? amMinute : pmMinute;
}

/** The first reading of `endClock` after `startMinute`. */
export function readAfter(endClock: ClockTime, startMinute: number): number {
  const cycleMin = endClock.meridiem ? minutesInDay : HALF_DAY_MIN;
  const lengthMin = (toMinuteOfDay(endClock) - startMinute + 2 * minutesInDay) % cycleMin;
  return startMinute + (lengthMin || cycleMin);
}

/** The last reading of `startClock` before `endClock`: in "11 to 1pm", 11 is AM. */
export function readBefore(startClock: ClockTime, endClock: ClockTime): number {
  const endMinute = toMinuteOfDay(endClock);
  const lengthMin = (endMinute - toMinuteOfDay(startClock) + minutesInDay) % HALF_DAY_MIN;
  return (endMinute - (lengthMin || HALF_DAY_MIN) + minutesInDay) % minutesInDay;
}

/** The times of day that an expression can mean: none, the stated one, or both AM and PM. */
export function listClockReadings({ clock, dayPart }: TimeExpression): LocalTime[] {
  if (!clock) return [];
  const statedMinute = getStatedMinute(clock, dayPart);
  const minutes = statedMinute === null ? Object.values(getBothReadings(clock)) : [statedMinute];
  return minutes.map(formatMinuteOfDay);
}
