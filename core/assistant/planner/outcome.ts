import type { Mood } from '../../records/diary-entry';
import type { CalendarEvent } from '../../records/event';
import type { Instant, LocalDate } from '../../records/fields';
import type { ActionRef, RecordChange } from '../../records/message';
import type { Mutation } from '../../records/mutation';
import type { DateRange } from '../../scheduling/local-time';
import type { Intent, IntentOf } from '../intent';
import type { TimeAmbiguity, TimeOption } from '../time/time-resolution';

import type { TypedRecord } from './typed-record';

export type TargetedIntent = IntentOf<'update' | 'complete' | 'delete'>;
export type TitledIntent = IntentOf<'createEvent' | 'createReminder' | 'createTask' | 'image'>;
export type TimedIntent = IntentOf<'createEvent' | 'createReminder' | 'createTask' | 'update'>;

export interface Change {
  kind: 'change';
  action: Exclude<ActionRef['action'], 'cited'>;
  /** The record after the change, or before it for a deletion. */
  subject: TypedRecord;
  mutations: Mutation[];
  /** What Undo reverses. */
  changes: RecordChange[];
  conflicts: CalendarEvent[];
  /** The user asked for a repeating plan and got its first occurrence. */
  isRepeating?: boolean;
  /** The event's reminder differs from the requested or default one. */
  isReminderAdjusted?: boolean;
}

/** A clarifying question about `intent`. `records` are the stored records that it concerns. */
export type Question = { kind: 'question'; records: TypedRecord[] } & (
  | { field: 'title'; intent: TitledIntent }
  | {
      field: 'time';
      intent: TimedIntent;
      title: string;
      reason: TimeAmbiguity['reason'];
      options: TimeOption[];
    }
  | { field: 'record' | 'confirmation'; intent: TargetedIntent }
);

export interface TimeSlot {
  start: Instant;
  end: Instant;
}

/** The answer to a question about the user's records. `records` are the evidence, most relevant first. */
export type Answer = { kind: 'answer'; records: TypedRecord[] } & (
  | {
      topic: 'records';
      query: IntentOf<'query'>;
      range: DateRange | null;
      hours: TimeSlot | null;
      isPartialMatch: boolean;
    }
  | { topic: 'freeSlots'; range: DateRange; hours: TimeSlot | null; slots: TimeSlot[] }
  | { topic: 'freeDays'; range: DateRange; dates: LocalDate[] }
  | { topic: 'mood'; range: DateRange; moods: Mood[] }
);
export type AnswerOf<T extends Answer['topic']> = Extract<Answer, { topic: T }>;

export interface Rejection {
  kind: 'rejection';
  reason:
    | 'timePassed'
    | 'invalidTime'
    | 'noMatch'
    | 'noChange'
    | 'nothingToUndo'
    | 'editedSinceAction'
    | 'imageLimit'
    | 'tooManyActions'
    | 'cancelled'
    | 'expired'
    | 'unrecognized';
}

/** Text that the model wrote after reading `sourceRecords`. It cites `records`. */
interface ModelText {
  kind: 'modelText';
  text: string;
  records: TypedRecord[];
  sourceRecords: TypedRecord[];
}

/** A spoken undo of `cards`. `records` are the ones that it restored. */
export interface Undo {
  kind: 'undo';
  cards: ActionRef[];
  mutations: Mutation[];
  /** Marks `cards` as undone on their message. */
  messageMutation: Mutation;
  records: TypedRecord[];
}

/** What came of one intent. Only a `Change` or an `Undo` writes records. */
export type Outcome =
  | Change
  | Undo
  | Question
  | Answer
  | Rejection
  | ModelText
  | { kind: 'image'; id: string; prompt: string }
  | IntentOf<'smallTalk'>;

export function buildRejection(reason: Rejection['reason']): Rejection {
  return { kind: 'rejection', reason };
}

export function isTimedIntent(intent: Intent): intent is TimedIntent {
  return ['createEvent', 'createReminder', 'createTask', 'update'].includes(intent.kind);
}
