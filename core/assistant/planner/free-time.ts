import { differenceInMinutes } from 'date-fns';

import { DEFAULT_EVENT_DURATION_MIN } from '../../limits';
import type { CalendarEvent } from '../../records/event';
import type { LocalDate, LocalTime } from '../../records/fields';
import { getEventDateRange } from '../../scheduling/event-timing';
import {
  addInstantMinutes,
  addLocalDays,
  countDaysBetween,
  type DateRange,
  toInstant,
} from '../../scheduling/local-time';
import { listClockReadings } from '../time/clock-time';
import type { DayPart, TimeExpression } from '../time/time-expression';

import type { Answer, TimeSlot } from './outcome';
import { getToday, type PlanContext } from './plan-context';
import { isUpcoming } from './record-search';
import { listEvents, type TypedRecord } from './typed-record';

const MIN_FREE_SLOT_MIN = 30;
const WAKING_HOURS: [LocalTime, LocalTime] = ['08:00', '22:00'];
const DAY_PART_HOURS: Record<DayPart, [LocalTime, LocalTime]> = {
  dawn: ['00:00', '06:00'],
  morning: ['06:00', '12:00'],
  midday: ['11:30', '14:00'],
  afternoon: ['12:00', '18:00'],
  evening: ['17:00', '23:00'],
  night: ['18:00', '23:59'],
};

function buildSlot(
  date: LocalDate,
  [startTime, endTime]: [LocalTime, LocalTime],
  timeZone: string,
): TimeSlot {
  return { start: toInstant(date, startTime, timeZone), end: toInstant(date, endTime, timeZone) };
}

/** The hours of `date` that a question names ("at 3", "in the afternoon"), or null if it names none. */
export function resolveNamedHours(
  time: TimeExpression | null | undefined,
  date: LocalDate,
  userTimeZone: string,
): TimeSlot | null {
  if (!time) return null;
  const timeZone = time.timeZone ?? userTimeZone;
  const readings = listClockReadings(time);
  const startTime = readings.find((reading) => reading >= WAKING_HOURS[0]) ?? readings[0];
  if (!startTime)
    return time.dayPart ? buildSlot(date, DAY_PART_HOURS[time.dayPart], timeZone) : null;

  const endTime = listClockReadings({ clock: time.endClock }).find(
    (reading) => reading > startTime,
  );
  if (endTime) return buildSlot(date, [startTime, endTime], timeZone);
  const start = toInstant(date, startTime, timeZone);
  return { start, end: addInstantMinutes(start, time.durationMin ?? DEFAULT_EVENT_DURATION_MIN) };
}

/** A record with no time of day belongs to every hour of its day. */
export function isDuringSlot({ type, record }: TypedRecord, { start, end }: TimeSlot): boolean {
  if (type === 'reminder') return record.fireAt >= start && record.fireAt < end;
  if (type === 'event' && !record.allDay) return record.start < end && record.end > start;
  return true;
}

/** `events` must be in order of start. */
function listFreeSlots(window: TimeSlot, events: CalendarEvent[]): TimeSlot[] {
  const slots: TimeSlot[] = [];
  let start = window.start;
  for (const event of events.filter(({ allDay }) => !allDay)) {
    slots.push({ start, end: event.start });
    if (event.end > start) start = event.end;
  }
  if (slots.length === 0) return [window];
  return [...slots, { start, end: window.end }].filter(
    (slot) => differenceInMinutes(slot.end, slot.start) >= MIN_FREE_SLOT_MIN,
  );
}

function listFreeDays(
  range: DateRange,
  events: CalendarEvent[],
  context: PlanContext,
): LocalDate[] {
  const today = getToday(context);
  const busyRanges = events.map((event) => getEventDateRange(event, context.timeZone));
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) =>
    addLocalDays(range.startDate, index),
  ).filter(
    (date) =>
      date >= today &&
      !busyRanges.some(({ startDate, endDate }) => date >= startDate && date <= endDate),
  );
}

/** The free hours of one day, or the free days of a longer range. `records` are the range's events. */
export function answerFreeTime(
  time: TimeExpression | null | undefined,
  range: DateRange,
  records: TypedRecord[],
  context: PlanContext,
): Answer {
  if (range.startDate !== range.endDate) {
    const upcomingRecords = records.filter((item) => isUpcoming(item, context));
    return {
      kind: 'answer',
      topic: 'freeDays',
      range,
      records: upcomingRecords,
      dates: listFreeDays(range, listEvents(upcomingRecords), context),
    };
  }

  const { timeZone, sentAt } = context;
  const hours = resolveNamedHours(time, range.startDate, timeZone);
  const { start, end } = hours ?? buildSlot(range.startDate, WAKING_HOURS, timeZone);
  const window = { start: start < sentAt && sentAt < end ? sentAt : start, end };
  const busyRecords = records.filter((item) => isDuringSlot(item, window));
  return {
    kind: 'answer',
    topic: 'freeSlots',
    range,
    hours,
    records: busyRecords,
    slots: listFreeSlots(window, listEvents(busyRecords)),
  };
}
