import {
  type CalendarEvent,
  type EventTiming,
  REMINDER_OFFSETS_MIN,
  type ReminderOffsetMin,
} from '../../records/event';
import { type EventWithReminder, getReminderFireAt } from '../../scheduling/event-mutations';

import type { PlanContext } from './plan-context';

const [SHORTEST_OFFSET_MIN] = REMINDER_OFFSETS_MIN;

function findNearestOffset(requestedMin: number): ReminderOffsetMin {
  return REMINDER_OFFSETS_MIN.reduce((nearest, offset) =>
    Math.abs(offset - requestedMin) <= Math.abs(nearest - requestedMin) ? offset : nearest,
  );
}

/** The offset that was said, where 0 means no reminder; else `defaultMin`. */
export function getRequestedOffset(
  spokenMin: number | null | undefined,
  defaultMin: number | null,
): number | null {
  return spokenMin === 0 ? null : (spokenMin ?? defaultMin);
}

/** The supported offset nearest to `requestedMin`; if that moment has passed, the shortest; else none. */
export function chooseReminderOffset(
  timing: EventTiming,
  requestedMin: number | null,
  context: PlanContext,
): ReminderOffsetMin | null {
  if (requestedMin === null) return null;
  const offsets = [findNearestOffset(requestedMin), SHORTEST_OFFSET_MIN];
  return (
    offsets.find((reminderOffsetMin) =>
      getReminderFireAt({ ...timing, reminderOffsetMin }, context),
    ) ?? null
  );
}

export function attachReminder(event: CalendarEvent, { records }: PlanContext): EventWithReminder {
  const reminders = records.filter((item) => item.type === 'reminder');
  return {
    event,
    reminder: reminders.find(({ record }) => record.id === event.reminderId)?.record ?? null,
  };
}
