import { minutesInHour } from 'date-fns/constants';
import { z } from 'zod';

import {
  type Instant,
  type LocalDate,
  localDateSchema,
  localTimeSchema,
  type OwnedRecord,
  titleSchema,
} from '../records/fields';
import { buildCreateMutation, buildUpdateMutation, type Mutation } from '../records/mutation';
import type { Reminder } from '../records/reminder';

import {
  addInstantMinutes,
  addLocalDays,
  getHourStart,
  toInstant,
  toLocalDate,
  toLocalTime,
} from './local-time';
import { buildReminderReschedule } from './reminder-mutations';

const MORNING_TIME = '09:00';
const EVENING_TIME = '19:00';
/** Leaves time to fill in the form before its default time passes. */
const MIN_DEFAULT_LEAD_MIN = 10;

/** A reminder as its editor shows it: wall-clock values in the user's time zone. */
const reminderValuesSchema = z.object({
  text: titleSchema,
  date: localDateSchema,
  time: localTimeSchema,
});
export type ReminderFormValues = z.infer<typeof reminderValuesSchema>;
export type ReminderTime = Pick<ReminderFormValues, 'date' | 'time'>;

export function isSameReminderTime(first: ReminderTime, second: ReminderTime | null): boolean {
  return first.date === second?.date && first.time === second.time;
}

/** Rejects a time that has passed, except `savedTime`, so the text of a past reminder stays editable. */
export function createReminderFormSchema(
  savedTime: ReminderTime | null,
  timeZone: string,
  getNow: () => Instant,
): typeof reminderValuesSchema {
  return reminderValuesSchema.refine(
    (values) =>
      isSameReminderTime(values, savedTime) ||
      toInstant(values.date, values.time, timeZone) > getNow(),
    { path: ['time'], params: { reason: 'timePassed' } },
  );
}

function toReminderTime(instant: Instant, timeZone: string): ReminderTime {
  return { date: toLocalDate(instant, timeZone), time: toLocalTime(instant, timeZone) };
}

export function toReminderFormValues(
  { text, fireAt }: Reminder,
  timeZone: string,
): ReminderFormValues {
  return { text, ...toReminderTime(fireAt, timeZone) };
}

/** Today, a new reminder is set for the next full hour; on any other day, for the morning. */
export function buildNewReminderFormValues(
  date: LocalDate,
  now: Instant,
  timeZone: string,
): ReminderFormValues {
  if (date !== toLocalDate(now, timeZone)) return { text: '', date, time: MORNING_TIME };
  const fireAt = getHourStart(
    addInstantMinutes(now, minutesInHour + MIN_DEFAULT_LEAD_MIN),
    timeZone,
  );
  return { text: '', ...toReminderTime(fireAt, timeZone) };
}

interface ReminderPreset extends ReminderTime {
  name: 'inAnHour' | 'thisEvening' | 'tomorrowMorning';
}

export function listReminderPresets(now: Instant, timeZone: string): ReminderPreset[] {
  const today = toLocalDate(now, timeZone);
  const presets: ReminderPreset[] = [
    { name: 'inAnHour', ...toReminderTime(addInstantMinutes(now, minutesInHour), timeZone) },
    { name: 'thisEvening', date: today, time: EVENING_TIME },
    { name: 'tomorrowMorning', date: addLocalDays(today, 1), time: MORNING_TIME },
  ];
  return presets.filter(({ date, time }) => toInstant(date, time, timeZone) > now);
}

export function buildReminderCreation(
  record: OwnedRecord,
  { text, date, time }: ReminderFormValues,
  timeZone: string,
): Mutation {
  const fireAt = toInstant(date, time, timeZone);
  return buildCreateMutation('reminders', {
    ...record,
    text,
    fireAt,
    status: 'scheduled',
    sourceEventId: null,
    searchTokens: [],
  });
}

/** Patches only what the user edited. A new time schedules the reminder again. */
export function buildReminderEdit(
  reminder: Reminder,
  initial: ReminderFormValues,
  edited: ReminderFormValues,
  timeZone: string,
): Mutation[] {
  const { text, date, time } = edited;
  const mutations: Mutation[] = [];
  if (text !== initial.text) mutations.push(buildUpdateMutation('reminders', reminder, { text }));
  if (!isSameReminderTime(edited, initial)) {
    mutations.push(buildReminderReschedule(reminder.id, toInstant(date, time, timeZone)));
  }
  return mutations;
}
