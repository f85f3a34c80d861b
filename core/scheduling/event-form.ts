import { differenceInMinutes } from 'date-fns';
import { z } from 'zod';

import { DEFAULT_EVENT_DURATION_MIN, DEFAULT_REMINDER_OFFSET_MIN } from '../limits';
import {
  type EventFields,
  type EventTiming,
  locationSchema,
  reminderOffsetSchema,
} from '../records/event';
import {
  type Instant,
  type LocalDate,
  localDateSchema,
  type LocalTime,
  localTimeSchema,
  notesSchema,
  titleSchema,
} from '../records/fields';

import { buildAllDayTiming, buildTimedTiming } from './event-timing';
import { addInstantMinutes, getHourStart, toInstant, toLocalDate, toLocalTime } from './local-time';

const DEFAULT_START_TIME = '09:00';
const DEFAULT_END_TIME = '10:00';
const TIMING_FIELDS = ['allDay', 'startDate', 'startTime', 'endDate', 'endTime'] as const;

/** An event as its editor shows it: wall-clock values in the user's time zone. */
export const eventFormSchema = z
  .object({
    title: titleSchema,
    allDay: z.boolean(),
    startDate: localDateSchema,
    startTime: localTimeSchema,
    endDate: localDateSchema,
    endTime: localTimeSchema,
    reminderOffsetMin: reminderOffsetSchema.nullable(),
    location: locationSchema,
    notes: notesSchema,
  })
  .refine(
    ({ allDay, startDate, startTime, endDate, endTime }) =>
      startDate === endDate ? allDay || startTime <= endTime : startDate < endDate,
    { path: ['endDate'], params: { reason: 'endBeforeStart' } },
  );
export type EventFormValues = z.infer<typeof eventFormSchema>;

export function toEventFormValues(event: EventFields, timeZone: string): EventFormValues {
  return {
    title: event.title,
    allDay: event.allDay,
    startDate: event.startDate ?? toLocalDate(event.start, timeZone),
    startTime: event.allDay ? DEFAULT_START_TIME : toLocalTime(event.start, timeZone),
    endDate: event.endDate ?? toLocalDate(event.end, timeZone),
    endTime: event.allDay ? DEFAULT_END_TIME : toLocalTime(event.end, timeZone),
    reminderOffsetMin: event.reminderOffsetMin,
    location: event.location ?? '',
    notes: event.notes ?? '',
  };
}

/** Today, a new event starts at the first full hour whose reminder is still ahead. */
export function buildNewEventFormValues(
  date: LocalDate,
  now: Instant,
  timeZone: string,
): EventFormValues {
  const start =
    date === toLocalDate(now, timeZone)
      ? getHourStart(addInstantMinutes(now, 60 + DEFAULT_REMINDER_OFFSET_MIN), timeZone)
      : toInstant(date, DEFAULT_START_TIME, timeZone);
  const timing = buildTimedTiming(start, addInstantMinutes(start, DEFAULT_EVENT_DURATION_MIN));
  return toEventFormValues(
    {
      ...timing,
      title: '',
      location: null,
      notes: null,
      reminderOffsetMin: DEFAULT_REMINDER_OFFSET_MIN,
    },
    timeZone,
  );
}

/** Returns the end that keeps the event's wall-clock duration when it starts at `date` and `time`. */
export function getEndForStart(
  values: EventFormValues,
  date: LocalDate,
  time: LocalTime,
): Pick<EventFormValues, 'endDate' | 'endTime'> {
  const shiftMin = differenceInMinutes(
    toInstant(date, time, 'UTC'),
    toInstant(values.startDate, values.startTime, 'UTC'),
  );
  const end = addInstantMinutes(toInstant(values.endDate, values.endTime, 'UTC'), shiftMin);
  return { endDate: toLocalDate(end, 'UTC'), endTime: toLocalTime(end, 'UTC') };
}

function toEventTiming(values: EventFormValues, timeZone: string): EventTiming {
  if (values.allDay) return buildAllDayTiming(values, timeZone);
  const start = toInstant(values.startDate, values.startTime, timeZone);
  const end = toInstant(values.endDate, values.endTime, timeZone);
  // A time in the hour that daylight saving skips can reverse the order of two wall-clock times.
  return buildTimedTiming(start, end < start ? start : end);
}

export function toEventFields(values: EventFormValues, timeZone: string): EventFields {
  return {
    ...toEventTiming(values, timeZone),
    title: values.title,
    location: values.location || null,
    notes: values.notes || null,
    reminderOffsetMin: values.reminderOffsetMin,
  };
}

/** Returns only what the user edited, so that a save keeps what another device changed meanwhile. */
export function getEditedEventFields(
  initial: EventFormValues,
  edited: EventFormValues,
  timeZone: string,
): Partial<EventFields> {
  const { title, location, notes, reminderOffsetMin, ...timing } = toEventFields(edited, timeZone);
  const isEdited = (field: keyof EventFormValues): boolean => edited[field] !== initial[field];
  return {
    ...(TIMING_FIELDS.some(isEdited) && timing),
    ...(isEdited('title') && { title }),
    ...(isEdited('location') && { location }),
    ...(isEdited('notes') && { notes }),
    ...(isEdited('reminderOffsetMin') && { reminderOffsetMin }),
  };
}
