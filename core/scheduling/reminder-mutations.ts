import type { CalendarEvent } from '../records/event';
import type { Instant } from '../records/fields';
import {
  buildCreateMutation,
  buildDeleteMutation,
  type Mutation,
  type MutationOf,
} from '../records/mutation';
import type { Reminder } from '../records/reminder';

export function buildReminderStatusChange(
  id: string,
  status: Reminder['status'],
): MutationOf<'reminders'> {
  return { kind: 'update', collection: 'reminders', id, patch: { status } };
}

/** Always writes the status: the server may have marked the reminder `sent` since it was cached. */
export function buildReminderReschedule(id: string, fireAt: Instant): MutationOf<'reminders'> {
  return { kind: 'update', collection: 'reminders', id, patch: { fireAt, status: 'scheduled' } };
}

function buildEventLink({
  id,
  reminderId,
  reminderOffsetMin,
}: Pick<CalendarEvent, 'id' | 'reminderId' | 'reminderOffsetMin'>): MutationOf<'events'> {
  return { kind: 'update', collection: 'events', id, patch: { reminderId, reminderOffsetMin } };
}

/** Deleting an event's reminder also sets the event to have none. */
export function buildReminderDeletion(reminder: Reminder, event: CalendarEvent | null): Mutation[] {
  const deletion = buildDeleteMutation('reminders', reminder.id);
  if (event?.reminderId !== reminder.id) return [deletion];
  return [deletion, buildEventLink({ id: event.id, reminderId: null, reminderOffsetMin: null })];
}

/** Reverses `buildReminderDeletion`, given the same arguments. */
export function buildReminderRestoration(
  reminder: Reminder,
  event: CalendarEvent | null,
): Mutation[] {
  const creation = buildCreateMutation('reminders', reminder);
  return event?.reminderId === reminder.id ? [creation, buildEventLink(event)] : [creation];
}
