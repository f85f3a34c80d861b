import { z } from 'zod';

import { DateFormatter } from '../formatting/date-formatter';
import type { CalendarEvent } from '../records/event';
import { type Instant, instantSchema, languageSchema } from '../records/fields';
import type { Reminder } from '../records/reminder';
import type { UserProfile } from '../records/user-profile';
import { addLocalDays, toInstant, toLocalDate } from '../scheduling/local-time';

export const SNOOZE_DURATION_MIN = 10;

/** One firing of a reminder. A snooze or a new time makes another. */
export const occurrenceSchema = z.object({ reminderId: z.string(), fireAt: instantSchema });
export type Occurrence = z.infer<typeof occurrenceSchema>;

/** The notification for an occurrence. */
export const alertSchema = occurrenceSchema.extend({
  userId: z.string(),
  sourceEventId: z.string().nullable(),
  /** The language of the notification's buttons. */
  language: languageSchema,
  title: z.string(),
  body: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;

const DEFAULT_BODIES = {
  en: { reminder: 'You asked me to remind you.', event: 'Coming up soon.' },
  ko: { reminder: '알려 달라고 하신 시간이에요.', event: '곧 시작해요.' },
};

function buildBody(
  reminder: Reminder,
  event: CalendarEvent | null,
  { language, timeZone }: UserProfile,
): string {
  if (!event) return DEFAULT_BODIES[language][reminder.sourceEventId ? 'event' : 'reminder'];
  // "Today" is the day on which the alert shows.
  const formatter = new DateFormatter(language, timeZone, toLocalDate(reminder.fireAt, timeZone));
  return [formatter.formatEventTiming(event), event.location].filter(Boolean).join(' · ');
}

/** `event` is the reminder's source event, if it has one and that event is at hand. */
export function buildAlert(
  reminder: Reminder,
  event: CalendarEvent | null,
  profile: UserProfile,
): Alert {
  const { id, userId, sourceEventId, fireAt, text } = reminder;
  const body = buildBody(reminder, event, profile);
  return {
    reminderId: id,
    userId,
    sourceEventId,
    fireAt,
    language: profile.language,
    title: text,
    body,
  };
}

export function isSameOccurrence(first: Occurrence, second: Occurrence): boolean {
  return first.reminderId === second.reminderId && first.fireAt === second.fireAt;
}

/** Occurrences before this instant, the start of yesterday in UTC, are too old to alert for. */
export function getAlertWindowStart(now: Instant): Instant {
  return toInstant(addLocalDays(toLocalDate(now, 'UTC'), -1), '00:00', 'UTC');
}
