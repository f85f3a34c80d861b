import { z } from 'zod';

import type { CollectionName } from '../../records/collections';
import { diaryEntrySchema } from '../../records/diary-entry';
import { type CalendarEvent, eventSchema } from '../../records/event';
import type { Instant, LocalDate } from '../../records/fields';
import { COLLECTION_BY_ACTION_TYPE } from '../../records/message';
import { reminderSchema } from '../../records/reminder';
import { taskSchema } from '../../records/task';
import { getEventDateRange } from '../../scheduling/event-timing';
import { toLocalDate } from '../../scheduling/local-time';
import type { RecordType } from '../intent';

export const RECORD_TYPES = ['event', 'reminder', 'task', 'diary'] as const;

const typedRecordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('event'), record: eventSchema }),
  z.object({ type: z.literal('reminder'), record: reminderSchema }),
  z.object({ type: z.literal('task'), record: taskSchema }),
  z.object({ type: z.literal('diary'), record: diaryEntrySchema }),
]);

/** A record that the assistant can read or change, tagged with its type. */
export type TypedRecord = z.infer<typeof typedRecordSchema>;

export const recordRefSchema = z.object({ type: z.enum(RECORD_TYPES), id: z.string() });
export type RecordRef = z.infer<typeof recordRefSchema>;

export function parseTypedRecord(type: RecordType, record: unknown): TypedRecord {
  return typedRecordSchema.parse({ type, record });
}

export function getRecordType(collection: CollectionName): RecordType {
  const type = RECORD_TYPES.find(
    (candidate) => COLLECTION_BY_ACTION_TYPE[candidate] === collection,
  );
  if (!type) throw new Error(`Collection ${collection} has no RecordType`);
  return type;
}

export function toRecordRef({ type, record }: TypedRecord): RecordRef {
  return { type, id: record.id };
}

export function findRecord(records: TypedRecord[], ref: RecordRef): TypedRecord | undefined {
  return records.find(({ type, record }) => type === ref.type && record.id === ref.id);
}

export function findRecords(records: TypedRecord[], refs: RecordRef[]): TypedRecord[] {
  return mergeRecords(refs.flatMap((ref) => findRecord(records, ref) ?? []));
}

export function listEvents(records: TypedRecord[]): CalendarEvent[] {
  return records.filter((item) => item.type === 'event').map(({ record }) => record);
}

/** Concatenates `lists`, keeping the last version of each record. */
export function mergeRecords(...lists: TypedRecord[][]): TypedRecord[] {
  const recordsByKey = new Map(
    lists.flat().map((item) => [`${item.type}/${item.record.id}`, item]),
  );
  return [...recordsByKey.values()];
}

/** Empty for a diary entry, whose words are never copied into a card or a reply. */
export function getRecordTitle({ type, record }: TypedRecord): string {
  if (type === 'diary') return '';
  return type === 'reminder' ? record.text : record.title;
}

/** The record's first local day. Null for a task with no due date. */
export function getRecordDate({ type, record }: TypedRecord, timeZone: string): LocalDate | null {
  switch (type) {
    case 'event':
      return getEventDateRange(record, timeZone).startDate;
    case 'reminder':
      return toLocalDate(record.fireAt, timeZone);
    case 'task':
      return record.completedAt ? toLocalDate(record.completedAt, timeZone) : record.dueDate;
    case 'diary':
      return record.date;
  }
}

/** Null for a record that has no time of day. */
export function getRecordInstant({ type, record }: TypedRecord): Instant | null {
  if (type === 'reminder') return record.fireAt;
  return type === 'event' && !record.allDay ? record.start : null;
}

export function isEventReminder({ type, record }: TypedRecord): boolean {
  return type === 'reminder' && record.sourceEventId !== null;
}

/** An event's reminder, or a reminder's event. */
export function getLinkedRef({ type, record }: TypedRecord): RecordRef | null {
  if (type === 'event' && record.reminderId) return { type: 'reminder', id: record.reminderId };
  if (type === 'reminder' && record.sourceEventId)
    return { type: 'event', id: record.sourceEventId };
  return null;
}
