import {
  DEFAULT_REMINDER_OFFSET_MIN,
  MAX_DIARY_TEXT_LENGTH,
  MAX_IMAGE_PROMPT_LENGTH,
} from '../../limits';
import type { Instant, Language, LocalDate } from '../../records/fields';
import { buildCreateMutation } from '../../records/mutation';
import { buildEventCreation } from '../../scheduling/event-mutations';
import { addInstantMinutes } from '../../scheduling/local-time';
import type { IntentOf } from '../intent';
import { resolveDueDate } from '../time/resolve-dates';
import { resolveTimeExpression } from '../time/resolve-time-expression';
import type { TimeExpression } from '../time/time-expression';

import { buildChange } from './build-change';
import { clipText } from './clip-text';
import { lacksDiscussedDate } from './discussed-date';
import { chooseReminderOffset, getRequestedOffset } from './event-reminder';
import { findAnchorInstant } from './find-targets';
import { buildRejection, type Outcome } from './outcome';
import { getTimeContext, getToday, type PlanContext, resolveNamedDays } from './plan-context';
import { askForTime, askForTitle, UNKNOWN_DATE } from './questions';

const UNTITLED_REMINDER_TEXTS: Record<Language, Record<'alarm' | 'reminder', string>> = {
  en: { alarm: 'Alarm', reminder: 'Reminder' },
  ko: { alarm: '알람', reminder: '알림' },
};

function buildRecordBase(
  id: string,
  { userId, now }: PlanContext,
): { id: string; userId: string; createdAt: Instant; searchTokens: string[] } {
  return { id, userId, createdAt: now, searchTokens: [] };
}

export function planEventCreation(
  intent: IntentOf<'createEvent'>,
  id: string,
  context: PlanContext,
): Outcome {
  const title = clipText(intent.title);
  if (!title) return askForTitle(intent);
  if (lacksDiscussedDate(intent)) return askForTime(intent, UNKNOWN_DATE);
  const location = clipText(intent.location);
  const resolution = resolveTimeExpression(intent.time, {
    ...getTimeContext(context),
    kind: 'event',
    subject: `${title} ${location}`,
    defaultDate: context.contextDate,
  });
  if (resolution.status !== 'resolved') return askForTime(intent, resolution);

  const requestedOffsetMin = getRequestedOffset(
    intent.reminderOffsetMin,
    DEFAULT_REMINDER_OFFSET_MIN,
  );
  const reminderOffsetMin = chooseReminderOffset(resolution.timing, requestedOffsetMin, context);
  const fields = {
    ...resolution.timing,
    title,
    location: location || null,
    notes: null,
    reminderOffsetMin,
  };
  return buildChange('created', buildEventCreation(id, fields, context), context, {
    isRepeating: Boolean(intent.time?.isRepeating),
    isReminderAdjusted: reminderOffsetMin !== requestedOffsetMin,
  });
}

function createReminder(
  intent: IntentOf<'createReminder'>,
  id: string,
  baseInstant: Instant,
  context: PlanContext,
): Outcome {
  const fireAt = addInstantMinutes(baseInstant, -(intent.leadMin ?? 0));
  if (fireAt <= context.now) return buildRejection('timePassed');

  const mutation = buildCreateMutation('reminders', {
    ...buildRecordBase(id, context),
    text:
      clipText(intent.title) ||
      UNTITLED_REMINDER_TEXTS[context.language][intent.isAlarm ? 'alarm' : 'reminder'],
    fireAt,
    status: 'scheduled',
    sourceEventId: null,
  });
  return buildChange('created', [mutation], context, {
    isRepeating: Boolean(intent.time?.isRepeating),
  });
}

export function planReminderCreation(
  intent: IntentOf<'createReminder'>,
  id: string,
  context: PlanContext,
): Outcome {
  if (!intent.title && !intent.time && !intent.isAlarm) return askForTitle(intent);
  if (lacksDiscussedDate(intent)) return askForTime(intent, UNKNOWN_DATE);
  const anchorInstant = findAnchorInstant(intent, context);
  if (anchorInstant) return createReminder(intent, id, anchorInstant, context);

  const resolution = resolveTimeExpression(intent.time, {
    ...getTimeContext(context),
    kind: intent.isAlarm ? 'alarm' : 'reminder',
    subject: intent.title,
    defaultDate: getUpcomingContextDate(context),
  });
  if (resolution.status !== 'resolved') return askForTime(intent, resolution);
  return createReminder(intent, id, resolution.timing.start, context);
}

/** A reminder or a task that comes up while talking about a past day does not belong to that day. */
function getUpcomingContextDate(context: PlanContext): LocalDate | null {
  const { contextDate } = context;
  return contextDate && contextDate > getToday(context) ? contextDate : null;
}

export function planTaskCreation(
  intent: IntentOf<'createTask'>,
  id: string,
  context: PlanContext,
): Outcome {
  const title = clipText(intent.title);
  if (!title) return askForTitle(intent);
  const resolution = resolveDueDate(intent.time, getTimeContext(context));
  if (resolution.status !== 'resolved') return askForTime(intent, resolution);

  const mutation = buildCreateMutation('tasks', {
    ...buildRecordBase(id, context),
    title,
    priority: intent.priority ?? 'medium',
    dueDate: resolution.date ?? getUpcomingContextDate(context),
    notes: null,
    status: 'open',
    completedAt: null,
    sourceMeetingId: null,
  });
  return buildChange('created', [mutation], context, {
    isRepeating: Boolean(intent.time?.isRepeating),
  });
}

/** The last day of the period that was named, and never a day after today. */
export function resolveDiaryDate(
  time: TimeExpression | null | undefined,
  context: PlanContext,
): LocalDate | null {
  const range = resolveNamedDays(time, 'past', context);
  if (!range) return null;
  const today = getToday(context);
  return range.endDate < today ? range.endDate : today;
}

export function planDiaryCreation(
  intent: IntentOf<'createDiaryEntry'>,
  id: string,
  context: PlanContext,
): Outcome {
  const mutation = buildCreateMutation('diaryEntries', {
    ...buildRecordBase(id, context),
    date: resolveDiaryDate(intent.time, context) ?? context.contextDate ?? getToday(context),
    rawText: context.transcript,
    polishedText: clipText(intent.polishedText, MAX_DIARY_TEXT_LENGTH) || context.transcript.trim(),
    mood: intent.mood ?? null,
    photoKeys: [],
    updatedAt: context.now,
  });
  return buildChange('created', [mutation], context);
}

export function planImage(intent: IntentOf<'image'>, id: string, context: PlanContext): Outcome {
  if (context.remainingImageCount <= 0) return buildRejection('imageLimit');
  const prompt = clipText(intent.prompt, MAX_IMAGE_PROMPT_LENGTH);
  return prompt ? { kind: 'image', id, prompt } : askForTitle(intent);
}
