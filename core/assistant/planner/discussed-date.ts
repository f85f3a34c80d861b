import type { IntentOf } from '../intent';
import { buildCalendarDate } from '../time/date-expressions';

import type { PlanContext } from './plan-context';
import { findRecords, getRecordDate } from './typed-record';

type ScheduleIntent = IntentOf<'createEvent' | 'createReminder'>;

/** Whether `intent` says "that day" and that day is not known yet. */
export function lacksDiscussedDate({ isOnDiscussedDate, time }: ScheduleIntent): boolean {
  return Boolean(isOnDiscussedDate) && !time?.date && !time?.offsetMin;
}

/** Replaces "that day" with the date of the record last discussed, if there is one. */
export function applyDiscussedDate<T extends ScheduleIntent>(
  intent: T,
  { records, discussedRefs, timeZone }: PlanContext,
): T {
  const [item] = findRecords(records, discussedRefs);
  const date = item && getRecordDate(item, timeZone);
  if (!date || !lacksDiscussedDate(intent)) return intent;
  return { ...intent, time: { ...intent.time, date: buildCalendarDate(date) } };
}
