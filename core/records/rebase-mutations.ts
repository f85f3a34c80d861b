import type { CollectionName, RecordOf } from './collections';
import { applyMutation, buildUpdateMutation, hasEffect, type Mutation } from './mutation';

type AnyRecord = RecordOf<CollectionName>;

export interface RecordRef {
  collection: CollectionName;
  id: string;
}

/** A record's state on the server; null means that it does not exist. */
export interface RecordState extends RecordRef {
  record: AnyRecord | null;
}

export function getRecordKey({ collection, id }: RecordRef): string {
  return `${collection}/${id}`;
}

/** Expresses a record's state as the mutation that brings a cache up to date with it. */
export function toDocument({ collection, id, record }: RecordState): Mutation {
  return record ? { kind: 'create', collection, id, record } : { kind: 'delete', collection, id };
}

function getSourceEventKey(mutation: Mutation): string | null {
  if (mutation.kind !== 'create' || !('sourceEventId' in mutation.record)) return null;
  const { sourceEventId } = mutation.record;
  return sourceEventId && getRecordKey({ collection: 'events', id: sourceEventId });
}

function rebaseMutation(mutation: Mutation, states: Map<string, RecordState>): Mutation | null {
  const sourceEventKey = getSourceEventKey(mutation);
  if (sourceEventKey && states.get(sourceEventKey)?.record === null) return null;
  if (mutation.kind !== 'update') return mutation;

  const record = states.get(getRecordKey(mutation))?.record;
  return record ? buildUpdateMutation(mutation.collection, record, mutation.patch) : null;
}

/**
 * Adapts a queued batch to the server's current records, which another device may have changed.
 * It drops the update of a deleted record and the reminder of a deleted event, keeps the rest, and
 * derives search tokens from the merged text.
 */
export function rebaseMutations(
  mutations: Mutation[],
  currentStates: RecordState[],
): { writes: Mutation[]; resultingStates: RecordState[] } {
  const states = new Map(currentStates.map((state) => [getRecordKey(state), state]));
  const writes: Mutation[] = [];
  for (const mutation of mutations) {
    const write = rebaseMutation(mutation, states);
    if (!write || !hasEffect(write)) continue;
    const key = getRecordKey(write);
    const record = applyMutation(states.get(key)?.record ?? null, write);
    states.set(key, { collection: write.collection, id: write.id, record });
    writes.push(write);
  }
  return { writes, resultingStates: [...states.values()] };
}
