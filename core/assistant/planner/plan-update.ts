import type { DiaryEntry } from '../../records/diary-entry';
import type { CalendarEvent } from '../../records/event';
import { buildUpdateMutation } from '../../records/mutation';
import type { Reminder } from '../../records/reminder';
import type { Task } from '../../records/task';
import { buildEventUpdate } from '../../scheduling/event-mutations';
import { buildTimedTiming } from '../../scheduling/event-timing';
import type { IntentOf } from '../intent';
import { resolveDueDate } from '../time/resolve-dates';

import { buildChange } from './build-change';
import { clipText } from './clip-text';
import { attachReminder, chooseReminderOffset, getRequestedOffset } from './event-reminder';
import { buildRejection, type Outcome } from './outcome';
import { getTimeContext, getToday, type PlanContext } from './plan-context';
import { resolveDiaryDate } from './plan-create';
import { askForTime, UNKNOWN_DATE } from './questions';
import { resolveNewTiming, shiftDate } from './resolve-new-timing';
import type { TypedRecord } from './typed-record';

type UpdateIntent = IntentOf<'update'>;

function planEventUpdate(
  intent: UpdateIntent,
  event: CalendarEvent,
  context: PlanContext,
): Outcome {
  const resolution = resolveNewTiming(intent, event, 'event', context);
  if (resolution.status !== 'resolved')
    return askForTime(intent, resolution, { type: 'event', record: event });

  const { timing } = resolution;
  const requestedOffsetMin = getRequestedOffset(intent.reminderOffsetMin, event.reminderOffsetMin);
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
  // A reminder has no length, so "make it 30 minutes" counts from now.
  const time = intent.time?.durationMin ? { offsetMin: intent.time.durationMin } : intent.time;
  const resolution = resolveNewTiming(
    { ...intent, time },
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

export function hasNewValue(intent: UpdateIntent): boolean {
  const { title, time, shiftMin, extensionMin, location, priority, reminderOffsetMin } = intent;
  return (
    [title, time, shiftMin, extensionMin, location, priority].some(Boolean) ||
    typeof reminderOffsetMin === 'number'
  );
}

export function planUpdate(
  intent: UpdateIntent,
  subject: TypedRecord,
  context: PlanContext,
): Outcome {
  if (subject.type === 'diary') return planDiaryUpdate(intent, subject.record, context);
  if (!hasNewValue(intent)) {
    return askForTime(intent, UNKNOWN_DATE, subject);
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
