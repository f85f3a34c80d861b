import { minutesInYear } from 'date-fns/constants';
import { z } from 'zod';

import { moodSchema } from '../records/diary-entry';
import { prioritySchema } from '../records/task';

import { timeExpressionSchema } from './time/time-expression';

const recordTypeSchema = z.enum(['event', 'reminder', 'task', 'diary']);
export type RecordType = z.infer<typeof recordTypeSchema>;

const taskFilterSchema = z.enum(['urgent', 'overdue']);
export type TaskFilter = z.infer<typeof taskFilterSchema>;

/** The bound keeps a model's output inside the range of `Date`. */
const minutesSchema = z.number().min(-minutesInYear).max(minutesInYear).nullish();

/** Minutes before the event. 0 asks for no reminder. */
const reminderOffsetSchema = minutesSchema;

/** "That morning": when `time` has no date, it is the day of the record last discussed. */
const isOnDiscussedDateSchema = z.boolean().nullish();

const timeSchema = timeExpressionSchema.nullish();

/** The record that an utterance refers to. With no id, keywords or time, it is the one last discussed. */
const targetSchema = z.object({
  /** Set by the model only, from the records that it was offered. */
  recordId: z.string().nullish(),
  recordType: recordTypeSchema.nullish(),
  /** Content words, without Korean particles. */
  keywords: z.array(z.string()),
  time: timeSchema,
  /** "All my events tomorrow". */
  isBulk: z.boolean().nullish(),
  /** "My next meeting": the soonest upcoming match. */
  isNext: z.boolean().nullish(),
});
export type Target = z.infer<typeof targetSchema>;

/** One requested action. An empty `title` means that none was said. */
export const intentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('createEvent'),
    title: z.string(),
    time: timeSchema,
    isOnDiscussedDate: isOnDiscussedDateSchema,
    location: z.string().nullish(),
    reminderOffsetMin: reminderOffsetSchema,
  }),
  z.object({
    kind: z.literal('createReminder'),
    title: z.string(),
    time: timeSchema,
    isOnDiscussedDate: isOnDiscussedDateSchema,
    isAlarm: z.boolean().nullish(),
    /** Minutes before `time`, or before the event that `title` names: "an hour before the dentist" is 60. */
    leadMin: minutesSchema,
  }),
  z.object({
    kind: z.literal('createTask'),
    title: z.string(),
    time: timeSchema,
    priority: prioritySchema.nullish(),
  }),
  z.object({
    kind: z.literal('createDiaryEntry'),
    polishedText: z.string(),
    time: timeSchema,
    mood: moodSchema.nullish(),
  }),
  z.object({
    kind: z.literal('update'),
    target: targetSchema,
    title: z.string().nullish(),
    time: timeSchema,
    /** Signed minutes from the record's current time: "push it back an hour" is 60. */
    shiftMin: minutesSchema,
    /** Signed minutes added to an event's length: "make it 10 minutes shorter" is -10. */
    extensionMin: minutesSchema,
    location: z.string().nullish(),
    priority: prioritySchema.nullish(),
    reminderOffsetMin: reminderOffsetSchema,
  }),
  z.object({
    kind: z.literal('complete'),
    target: targetSchema,
    /** Set for a report such as "I paid the gas bill", which is a diary entry when no record matches. */
    diaryText: z.string().nullish(),
  }),
  z.object({ kind: z.literal('delete'), target: targetSchema }),
  z.object({
    kind: z.literal('query'),
    topic: z.enum(['list', 'next', 'last', 'freeTime', 'mood']),
    /** Empty for every type. */
    recordTypes: z.array(recordTypeSchema),
    keywords: z.array(z.string()),
    time: timeSchema,
    /** Narrows a question about open tasks. */
    taskFilter: taskFilterSchema.nullish(),
    /** "Where is it?" asks about the record last discussed. */
    isAboutDiscussedRecord: z.boolean().nullish(),
    tense: z.enum(['past', 'future']),
  }),
  z.object({ kind: z.literal('image'), prompt: z.string() }),
  z.object({ kind: z.literal('undo') }),
  z.object({
    kind: z.literal('smallTalk'),
    topic: z.enum(['greeting', 'thanks', 'name', 'help', 'acknowledgement', 'farewell']),
  }),
]);
export type Intent = z.infer<typeof intentSchema>;
export type IntentOf<K extends Intent['kind']> = Extract<Intent, { kind: K }>;
