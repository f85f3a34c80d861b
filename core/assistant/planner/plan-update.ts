import { differenceInMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';

import type { DiaryEntry } from '../../records/diary-entry';
import type { CalendarEvent, EventTiming } from '../../records/event';
import type { Instant, LocalDate } from '../../records/fields';
import { buildUpdateMutation } from '../../records/mutation';
import type { Reminder } from '../../records/reminder';
import type { Task } from '../../records/task';
import { buildEventUpdate } from '../../scheduling/event-mutations';
import {
  buildAllDayTiming,
  buildTimedTiming,
  getEventDateRange,
} from '../../scheduling/event-timing';
import {
  addInstantMinutes,
  addLocalDays,
  countDaysBetween,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../../scheduling/local-time';
import type { IntentOf } from '../intent';
import { mergeTimeExpressions } from '../time/merge-time-expressions';
import { resolveDueDate } from '../time/resolve-dates';
import { resolveTimeExpression } from '../time/resolve-time-expression';
import type { ResolvedTime, TimeResolution } from '../time/time-resolution';
import { buildChange } from './build-change';
import { clipText } from './clip-text';
import { attachReminder, chooseReminderOffset } from './event-reminder';
import { buildRejection, type Outcome } from './outcome';
import { getTimeContext, getToday, type PlanContext } from './plan-context';
import { resolveDiaryDate } from './plan-create';
import { askForTime } from './questions';
import type { TypedRecord } from './typed-record';

type UpdateIntent = IntentOf<'update'>;

function shiftDate(date: LocalDate, shiftMin: number): LocalDate {
  return addLocalDays(date, Math.round(shiftMin / minutesInDay));
}

/** A shift by whole days keeps the wall-clock time across a daylight saving change. */
function shiftInstant(instant: Instant, shiftMin: number, timeZone: string): Instant {
  if (shiftMin % minutesInDay !== 0) return addInstantMinutes(instant, shiftMin);
  return toInstant(
    shiftDate(toLocalDate(instant, timeZone), shiftMin),
    toLocalTime(instant, timeZone),
    timeZone,
  );
}

/** Moves `event` to `start` and keeps its length. */
function moveEvent(event: EventTiming, start: Instant, timeZone: string): EventTiming {
  if (!event.allDay)
    return buildTimedTiming(
      start,
      addInstantMinutes(start, differenceInMinutes(event.end, event.start)),
    );
  const range = getEventDateRange(event, timeZone);
  const startDate = toLocalDate(start, timeZone);
  const endDate = addLocalDays(startDate, countDaysBetween(range.startDate, range.endDate));
  return buildAllDayTiming({ startDate, endDate }, timeZone);
}

function toResolvedTime(timing: EventTiming): ResolvedTime {
  return { status: 'resolved', timing, hasEnd: true };
}

/** Whatever `intent` leaves unsaid of the date, the time and the length stays as in `current`. */
function resolveNewTiming(
  intent: UpdateIntent,
  current: EventTiming,
  kind: 'event' | 'reminder',
  context: PlanContext,
): TimeResolution {
  const { timeZone } = context;
  const { startDate } = getEventDateRange(current, timeZone);
  if (intent.shiftMin) {
    const start = current.allDay ? toInstant(startDate, '12:00', timeZone) : current.start;
    return toResolvedTime(
      moveEvent(current, shiftInstant(start, intent.shiftMin, timeZone), timeZone),
    );
  }
  if (!intent.time) return toResolvedTime(current);

  const resolution = resolveTimeExpression(
    current.allDay ? mergeTimeExpressions({ isAllDay: true }, intent.time) : intent.time,
    {
      ...getTimeContext(context),
      kind,
      subject: '',
      defaultDate: startDate,
      defaultTime: current.allDay ? null : toLocalTime(current.start, timeZone),
    },
  );
  const keepsLength =
    resolution.status === 'resolved' &&
    !resolution.hasEnd &&
    resolution.timing.allDay === current.allDay;
  return keepsLength
    ? toResolvedTime(moveEvent(current, resolution.timing.start, timeZone))
    : resolution;
}

function planEventUpdate(
  intent: UpdateIntent,
  event: CalendarEvent,
  context: PlanContext,
): Outcome {
  const resolution = resolveNewTiming(intent, event, 'event', context);
  if (resolution.status !== 'resolved')
    return askForTime(intent, resolution, { type: 'event', record: event });

  const { timing } = resolution;
  const requestedOffsetMin = intent.reminderOffsetMin ?? event.reminderOffsetMin;
  const isRescheduled =
    timing.start !== event.start || requestedOffsetMin !== event.reminderOffsetMin;
  const reminderOffsetMin = isRescheduled
    ? chooseReminderOffset(timing, requestedOffsetMin, context)
    : event.reminderOffsetMin;
  const fields = {
    ...timing,
    title: clipText(intent.title) || event.title,
    location: clipText(intent.location) || event.location,
    reminderOffsetMin,
  };
  return buildChange(
    'updated',
    buildEventUpdate(attachReminder(event, context), fields, context),
    context,
    {
      isRepeating: Boolean(intent.time?.isRepeating),
      isReminderAdjusted: reminderOffsetMin !== requestedOffsetMin,
    },
  );
}

function planReminderUpdate(
  intent: UpdateIntent,
  reminder: Reminder,
  context: PlanContext,
): Outcome {
  const text = clipText(intent.title) || reminder.text;
  if (!intent.time && !intent.shiftMin) {
    return buildChange('updated', [buildUpdateMutation('reminders', reminder, { text })], context);
  }

  // Postponing a reminder that has fired counts from now, as a snooze does.
  const baseInstant =
    intent.shiftMin && reminder.fireAt < context.sentAt ? context.sentAt : reminder.fireAt;
  const resolution = resolveNewTiming(
    intent,
    buildTimedTiming(baseInstant, baseInstant),
    'reminder',
    context,
  );
  if (resolution.status !== 'resolved')
    return askForTime(intent, resolution, { type: 'reminder', record: reminder });

  const fireAt = resolution.timing.start;
  if (fireAt <= context.now) return buildRejection('timePassed');
  return buildChange(
    'updated',
    [buildUpdateMutation('reminders', reminder, { text, fireAt, status: 'scheduled' })],
    context,
  );
}

function planTaskUpdate(intent: UpdateIntent, task: Task, context: PlanContext): Outcome {
  const resolution = resolveDueDate(intent.time, getTimeContext(context));
  if (resolution.status !== 'resolved')
    return askForTime(intent, resolution, { type: 'task', record: task });

  const shiftedDueDate = intent.shiftMin
    ? shiftDate(task.dueDate ?? getToday(context), intent.shiftMin)
    : null;
  const mutation = buildUpdateMutation('tasks', task, {
    title: clipText(intent.title) || task.title,
    priority: intent.priority ?? task.priority,
    dueDate: shiftedDueDate ?? resolution.date ?? task.dueDate,
  });
  return buildChange('updated', [mutation], context);
}

function planDiaryUpdate(intent: UpdateIntent, entry: DiaryEntry, context: PlanContext): Outcome {
  const date = resolveDiaryDate(intent.time, context) ?? entry.date;
  if (date === entry.date) return buildRejection('noChange');
  return buildChange(
    'updated',
    [buildUpdateMutation('diaryEntries', entry, { date, updatedAt: context.now })],
    context,
  );
}

export function hasNewValue({
  title,
  time,
  shiftMin,
  location,
  priority,
  reminderOffsetMin,
}: UpdateIntent): boolean {
  return [title, time, shiftMin, location, priority, reminderOffsetMin].some(Boolean);
}

export function planUpdate(
  intent: UpdateIntent,
  subject: TypedRecord,
  context: PlanContext,
): Outcome {
  if (subject.type === 'diary') return planDiaryUpdate(intent, subject.record, context);
  if (!hasNewValue(intent)) {
    return askForTime(intent, { status: 'ambiguous', reason: 'missingDate', options: [] }, subject);
  }
  switch (subject.type) {
    case 'event':
      return planEventUpdate(intent, subject.record, context);
    case 'reminder':
      return planReminderUpdate(intent, subject.record, context);
    case 'task':
      return planTaskUpdate(intent, subject.record, context);
  }
}
