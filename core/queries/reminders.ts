import type { RecordQuery } from '../records/record-query';

const MAX_SCHEDULED_REMINDER_COUNT = 500;

/** Soonest first. */
export function buildScheduledRemindersQuery(
  limit: number = MAX_SCHEDULED_REMINDER_COUNT,
): RecordQuery<'reminders'> {
  return {
    collection: 'reminders',
    filters: [{ field: 'status', operator: '==', value: 'scheduled' }],
    orderBy: [{ field: 'fireAt', direction: 'asc' }],
    limit,
  };
}
