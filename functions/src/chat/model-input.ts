import { formatInTimeZone } from 'date-fns-tz';

import type { TypedRecord } from '@core/assistant/planner/typed-record';
import type { Instant } from '@core/records/fields';

import type { ChatContext } from './load-context';

const LANGUAGE_NAMES = { en: 'English', ko: 'Korean' };

/** The model sees only wall-clock times, so it never converts between zones. */
function formatLocalMoment(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'EEEE yyyy-MM-dd HH:mm');
}

/** The input fields that every chat prompt has. */
export function buildCommonInput({ profile, planContext }: ChatContext): object {
  return {
    language: LANGUAGE_NAMES[profile.language],
    assistantName: profile.assistantName,
    userCallName: profile.userCallName,
    localTime: formatLocalMoment(planContext.sentAt, profile.timeZone),
    transcript: planContext.transcript,
  };
}

/** A record as the model sees it, without diary text or notes. */
export function summarizeRecord({ type, record }: TypedRecord, timeZone: string): object {
  const identity = { id: record.id, type };
  switch (type) {
    case 'event':
      return {
        ...identity,
        title: record.title,
        start: record.startDate ?? formatLocalMoment(record.start, timeZone),
        end: record.endDate ?? formatLocalMoment(record.end, timeZone),
        location: record.location,
      };
    case 'reminder':
      return {
        ...identity,
        title: record.text,
        time: formatLocalMoment(record.fireAt, timeZone),
        status: record.status,
      };
    case 'task':
      return {
        ...identity,
        title: record.title,
        priority: record.priority,
        dueDate: record.dueDate,
        completedAt: record.completedAt && formatLocalMoment(record.completedAt, timeZone),
      };
    case 'diary':
      return { ...identity, date: record.date, mood: record.mood };
  }
}
