import type { Instant } from '../records/fields';
import type { RecordQuery } from '../records/record-query';

const MAX_ACTIVE_REMINDER_COUNT = 500;

/** Includes `sent`, so that the server marking a reminder is not mistaken for its deletion. */
export function buildActiveRemindersQuery(since: Instant): RecordQuery<'reminders'> {
  return {
    collection: 'reminders',
    filters: [
      { field: 'status', operator: 'in', value: ['scheduled', 'sent'] },
      { field: 'fireAt', operator: '>=', value: since },
    ],
    orderBy: [{ field: 'fireAt', direction: 'asc' }],
    limit: MAX_ACTIVE_REMINDER_COUNT,
  };
}

/** Reminders that have alerted or are done, latest first. */
export function buildFinishedRemindersQuery(limit: number): RecordQuery<'reminders'> {
  return {
    collection: 'reminders',
    filters: [{ field: 'status', operator: 'in', value: ['sent', 'done'] }],
    orderBy: [{ field: 'fireAt', direction: 'desc' }],
    limit,
  };
}
