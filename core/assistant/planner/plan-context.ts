import { DAILY_IMAGE_LIMIT } from '../../limits';
import type { Instant, Language, LocalDate } from '../../records/fields';
import type { Message } from '../../records/message';
import type { UserProfile } from '../../records/user-profile';
import { type DateRange, toLocalDate } from '../../scheduling/local-time';
import { resolveDateRange } from '../time/resolve-dates';
import type { TimeExpression } from '../time/time-expression';
import type { Tense, TimeContext } from '../time/time-resolution';

import type { RecordRef, TypedRecord } from './typed-record';

export interface PlanContext {
  userId: string;
  language: Language;
  timeZone: string;
  /** The server's clock. It stamps records and decides whether a time has passed. */
  now: Instant;
  /** When the request was spoken. Relative times count from it, so a retry keeps its meaning. */
  sentAt: Instant;
  /** The ids of new records derive from it. */
  messageId: string;
  transcript: string;
  /** The day that the user opened Chat to talk about. */
  contextDate: LocalDate | null;
  remainingImageCount: number;
  /** Every stored record that the planner can see. */
  records: TypedRecord[];
  /** What "it" and "that" refer to. */
  discussedRefs: RecordRef[];
  /** The only records that an intent may name by id. */
  offeredRefs: RecordRef[];
  /** Records whose change the user has just confirmed. */
  confirmedRefs: RecordRef[];
  /** The reply that "undo" refers to. */
  lastActionReply: Message | null;
}

export interface Utterance {
  text: string;
  profile: UserProfile;
  now: Instant;
  contextDate?: LocalDate | null;
}

/** The context of an account with no records and no conversation. */
export function buildEmptyContext({ text, profile, now, contextDate }: Utterance): PlanContext {
  return {
    userId: profile.userId,
    language: profile.language,
    timeZone: profile.timeZone,
    now,
    sentAt: now,
    messageId: 'preview',
    transcript: text,
    contextDate: contextDate ?? null,
    remainingImageCount: DAILY_IMAGE_LIMIT,
    records: [],
    discussedRefs: [],
    offeredRefs: [],
    confirmedRefs: [],
    lastActionReply: null,
  };
}

export function getTimeContext({ sentAt, timeZone }: PlanContext): TimeContext {
  return { now: sentAt, timeZone };
}

export function getToday({ sentAt, timeZone }: PlanContext): LocalDate {
  return toLocalDate(sentAt, timeZone);
}

/** The days that `time` names, or null if it names none. */
export function resolveNamedDays(
  time: TimeExpression | null | undefined,
  tense: Tense,
  context: PlanContext,
): DateRange | null {
  return time?.date ? resolveDateRange(time, { ...getTimeContext(context), tense }) : null;
}
