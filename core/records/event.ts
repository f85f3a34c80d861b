import { z } from 'zod';

import { MAX_TITLE_LENGTH } from '../limits';

import {
  idSchema,
  instantSchema,
  localDateSchema,
  notesSchema,
  searchableRecordSchema,
  titleSchema,
} from './fields';

export const REMINDER_OFFSETS_MIN = [5, 15, 30, 60] as const;
export const reminderOffsetSchema = z.literal(REMINDER_OFFSETS_MIN);
export type ReminderOffsetMin = z.infer<typeof reminderOffsetSchema>;

export const locationSchema = z.string().trim().max(MAX_TITLE_LENGTH);

export const eventSchema = searchableRecordSchema.extend({
  title: titleSchema,
  start: instantSchema,
  end: instantSchema,
  allDay: z.boolean(),
  /** First and last day of an all-day event, so a time zone change does not move it; else null. */
  startDate: localDateSchema.nullable(),
  endDate: localDateSchema.nullable(),
  location: locationSchema.nullable(),
  notes: notesSchema.nullable(),
  reminderOffsetMin: reminderOffsetSchema.nullable(),
  reminderId: idSchema.nullable(),
});
export type CalendarEvent = z.infer<typeof eventSchema>;

export type EventTiming = Pick<CalendarEvent, 'start' | 'end' | 'allDay' | 'startDate' | 'endDate'>;

/** The fields that the user sets, by speech or in the editor. */
export type EventFields = EventTiming &
  Pick<CalendarEvent, 'title' | 'location' | 'notes' | 'reminderOffsetMin'>;
