import { type CollectionName, parseRecord, type RecordOf } from '../records/collections';
import type { ActionRef, Message, RecordChange } from '../records/message';
import {
  buildCreateMutation,
  buildDeleteMutation,
  buildUpdateMutation,
  hasEffect,
  type Mutation,
} from '../records/mutation';

/** Returns a record's current state, or null if it does not exist. */
export type RecordLookup = <C extends CollectionName>(
  collection: C,
  id: string,
) => RecordOf<C> | null;

function revertChange(
  { collection, id, before, after }: RecordChange,
  getRecord: RecordLookup,
): Mutation[] {
  if (before === null) return [buildDeleteMutation(collection, id)];
  if (after === null) return [buildCreateMutation(collection, parseRecord(collection, before))];

  const record = getRecord(collection, id);
  if (record === null) return [];
  return [
    buildUpdateMutation(collection, record, parseRecord(collection, { ...record, ...before })),
  ];
}

/** Removing an event also removes a reminder that a later edit gave it. */
function deleteLaterReminder(
  { type, id, action, changes }: ActionRef,
  getRecord: RecordLookup,
): Mutation[] {
  if (type !== 'event' || action !== 'created') return [];
  const reminderId = getRecord('events', id)?.reminderId;
  if (!reminderId || changes.some((change) => change.id === reminderId)) return [];
  return [buildDeleteMutation('reminders', reminderId)];
}

/** Restores the records that one card's action changed. */
export function revertAction(actionRef: ActionRef, getRecord: RecordLookup): Mutation[] {
  return [
    ...actionRef.changes.flatMap((change) => revertChange(change, getRecord)),
    ...deleteLaterReminder(actionRef, getRecord),
  ].filter(hasEffect);
}

/** One batch that restores what the card at `cardIndex` changed and marks that card as undone. */
export function buildUndoMutations(
  message: Message,
  cardIndex: number,
  getRecord: RecordLookup,
): Mutation[] {
  const actionRef = message.actionRefs[cardIndex];
  if (!actionRef) throw new RangeError(`Message ${message.id} has no card at index ${cardIndex}`);

  return [
    ...revertAction(actionRef, getRecord),
    buildUpdateMutation('messages', message, {
      cardStates: { ...message.cardStates, [cardIndex]: 'undone' },
    }),
  ].filter(hasEffect);
}

function isChangeOverwritten(
  { collection, id, after }: RecordChange,
  getRecord: RecordLookup,
): boolean {
  const record = getRecord(collection, id);
  if (record === null) return false;
  if (after === null) return true;

  return Object.entries(record).some(([field, value]) => {
    // The server sets `sent` when a reminder fires, which is not an edit.
    if (field === 'status' && value === 'sent') return false;
    return field in after && JSON.stringify(value) !== JSON.stringify(after[field]);
  });
}

/** Whether Undo would discard an edit that was made after the action. */
export function hasLaterEdit(actionRef: ActionRef, getRecord: RecordLookup): boolean {
  return actionRef.changes.some((change) => isChangeOverwritten(change, getRecord));
}
