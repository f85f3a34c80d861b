import { COLLECTION_BY_ACTION_TYPE, type RecordChange } from '../../records/message';
import { applyMutation, hasEffect, type Mutation } from '../../records/mutation';

import { buildRejection, type Change, type Rejection } from './outcome';
import type { PlanContext } from './plan-context';
import {
  findRecord,
  getRecordType,
  parseTypedRecord,
  type RecordRef,
  type TypedRecord,
} from './typed-record';

// Diary text is left out so that a card never holds a copy of it; `updatedAt` reveals an edit.
const UNTRACKED_FIELDS = ['id', 'userId', 'createdAt', 'searchTokens', 'rawText', 'polishedText'];

// These are valid only together, so Undo restores all of a group when the action changed part of it.
const FIELD_GROUPS = [
  ['start', 'end', 'allDay', 'startDate', 'endDate'],
  ['fireAt', 'status'],
];

type FieldValues = Record<string, unknown>;

function getMutationRef({ collection, id }: Mutation): RecordRef {
  return { type: getRecordType(collection), id };
}

/** Returns `records` after `mutations`. Throws if a mutation would store an invalid record. */
export function applyMutations(records: TypedRecord[], mutations: Mutation[]): TypedRecord[] {
  return mutations.reduce((currentRecords, mutation) => {
    const ref = getMutationRef(mutation);
    const before = findRecord(currentRecords, ref);
    const after = applyMutation(before?.record ?? null, mutation);
    const otherRecords = currentRecords.filter((item) => item !== before);
    return after ? [...otherRecords, parseTypedRecord(ref.type, after)] : otherRecords;
  }, records);
}

function pickFields(values: FieldValues, fields: string[]): FieldValues {
  return Object.fromEntries(Object.entries(values).filter(([field]) => fields.includes(field)));
}

function diffRecords(
  before?: FieldValues,
  after?: FieldValues,
): Pick<RecordChange, 'before' | 'after'> {
  if (!after) return { before: { ...before, searchTokens: [] }, after: null };
  const trackedFields = Object.keys(after).filter((field) => !UNTRACKED_FIELDS.includes(field));
  if (!before) return { before: null, after: pickFields(after, trackedFields) };

  const changedFields = trackedFields
    .filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]))
    .flatMap((field) => FIELD_GROUPS.find((group) => group.includes(field)) ?? field);
  return { before: pickFields(before, changedFields), after: pickFields(after, changedFields) };
}

/** The outcome of `mutations`. Its subject is the record that the first of them writes. */
export function buildChange(
  action: Change['action'],
  mutations: Mutation[],
  { records }: PlanContext,
  notes: Pick<Change, 'isRepeating' | 'isReminderAdjusted'> = {},
): Change | Rejection {
  const effectiveMutations = mutations.filter(hasEffect);
  const refs = effectiveMutations.map(getMutationRef);
  const updatedRecords = applyMutations(records, effectiveMutations);
  const [subject] = refs.map((ref) => findRecord(updatedRecords, ref) ?? findRecord(records, ref));

  const changes = refs.map((ref) => ({
    collection: COLLECTION_BY_ACTION_TYPE[ref.type],
    id: ref.id,
    ...diffRecords(findRecord(records, ref)?.record, findRecord(updatedRecords, ref)?.record),
  }));
  const isVisible = changes.some(({ after }) => after === null || Object.keys(after).length > 0);
  if (!subject || !isVisible) return buildRejection('noChange');

  const isFinal = subject.type === 'diary' && action === 'deleted';
  return {
    kind: 'change',
    action,
    subject,
    mutations: effectiveMutations,
    changes: isFinal ? [] : changes,
    conflicts: [],
    ...notes,
  };
}

/** Whether the change gave its subject's `field` a new value. */
export function hasChangedField({ changes: [change] }: Change, field: string): boolean {
  return change?.after?.[field] !== change?.before?.[field];
}
