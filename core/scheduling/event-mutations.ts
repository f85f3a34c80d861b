import type { CalendarEvent, EventFields, EventTiming, ReminderOffsetMin } from '../records/event';
import type { Instant } from '../records/fields';
import {
  buildCreateMutation,
  buildDeleteMutation,
  buildUpdateMutation,
  hasEffect,
  type Mutation,
} from '../records/mutation';
import type { Reminder } from '../records/reminder';

import { addInstantMinutes, toInstant } from './local-time';

const ALL_DAY_REMINDER_BASE_TIME = '09:00';

interface MutationContext {
  userId: string;
  now: Instant;
  timeZone: string;
}

/** An event with the reminder that `event.reminderId` names, if that reminder exists. */
export interface EventWithReminder {
  event: CalendarEvent;
  reminder: Reminder | null;
}

/** Returns when the event's reminder fires, or null if it has none or that time has passed. */
export function getReminderFireAt(
  event: EventTiming & { reminderOffsetMin: ReminderOffsetMin | null },
  { now, timeZone }: Pick<MutationContext, 'now' | 'timeZone'>,
): Instant | null {
  if (event.reminderOffsetMin === null) return null;
  const baseInstant = event.startDate
    ? toInstant(event.startDate, ALL_DAY_REMINDER_BASE_TIME, timeZone)
    : event.start;
  const fireAt = addInstantMinutes(baseInstant, -event.reminderOffsetMin);
  return fireAt > now ? fireAt : null;
}

// The id derives from the event, so two devices cannot give one event two reminders.
function getEventReminderId(eventId: string): string {
  return `${eventId}-reminder`;
}

function buildEventReminderCreation(event: CalendarEvent, fireAt: Instant, now: Instant): Mutation {
  return buildCreateMutation('reminders', {
    id: getEventReminderId(event.id),
    userId: event.userId,
    text: event.title,
    fireAt,
    status: 'scheduled',
    sourceEventId: event.id,
    createdAt: now,
    searchTokens: [],
  });
}

function buildReminderCancellation(reminder: Reminder | null): Mutation[] {
  if (reminder === null) return [];
  return [buildUpdateMutation('reminders', reminder, { status: 'cancelled' })].filter(hasEffect);
}

export function buildEventCreation(
  id: string,
  fields: EventFields,
  context: MutationContext,
): Mutation[] {
  const fireAt = getReminderFireAt(fields, context);
  const event: CalendarEvent = {
    ...fields,
    id,
    userId: context.userId,
    reminderId: fireAt ? getEventReminderId(id) : null,
    createdAt: context.now,
    searchTokens: [],
  };
  const eventMutation = buildCreateMutation('events', event);
  return fireAt
    ? [eventMutation, buildEventReminderCreation(event, fireAt, context.now)]
    : [eventMutation];
}

/** A new start or offset reschedules the reminder. Other edits keep its status and any snooze. */
export function buildEventUpdate(
  { event, reminder }: EventWithReminder,
  changes: Partial<EventFields>,
  context: MutationContext,
): Mutation[] {
  const updatedEvent = { ...event, ...changes };
  const isRescheduled =
    (updatedEvent.startDate ?? updatedEvent.start) !== (event.startDate ?? event.start) ||
    updatedEvent.reminderOffsetMin !== event.reminderOffsetMin;

  if (!isRescheduled) {
    const reminderMutations = reminder
      ? [buildUpdateMutation('reminders', reminder, { text: updatedEvent.title })]
      : [];
    return [buildUpdateMutation('events', event, changes), ...reminderMutations].filter(hasEffect);
  }

  const fireAt = getReminderFireAt(updatedEvent, context);
  if (fireAt === null) {
    return [
      buildUpdateMutation('events', event, { ...changes, reminderId: null }),
      ...buildReminderCancellation(reminder),
    ];
  }
  return [
    buildUpdateMutation('events', event, { ...changes, reminderId: getEventReminderId(event.id) }),
    buildEventReminderCreation(updatedEvent, fireAt, context.now),
  ];
}

export function buildEventDeletion({ event, reminder }: EventWithReminder): Mutation[] {
  return [buildDeleteMutation('events', event.id), ...buildReminderCancellation(reminder)];
}

/** Reverses `buildEventDeletion`, given the records as they were before it. */
export function buildEventRestoration({ event, reminder }: EventWithReminder): Mutation[] {
  const eventMutation = buildCreateMutation('events', event);
  return reminder ? [eventMutation, buildCreateMutation('reminders', reminder)] : [eventMutation];
}
