import isEqual from 'fast-deep-equal';

import type { CollectionName, RecordOf } from './collections';
import { buildSearchTokens } from './search-tokens';

export type MutationOf<C extends CollectionName> =
  | { kind: 'create'; collection: C; id: string; record: RecordOf<C> }
  | { kind: 'update'; collection: C; id: string; patch: Partial<RecordOf<C>> }
  | { kind: 'delete'; collection: C; id: string };

/** One write to one record. An array of mutations is committed atomically. */
export type Mutation = MutationOf<CollectionName>;

const SEARCHABLE_FIELDS = ['title', 'text', 'polishedText', 'location', 'notes'];

function refreshSearchTokens<R extends object>(record: R): R {
  if (!('searchTokens' in record)) return record;
  const texts = Object.entries(record)
    .filter(([field]) => SEARCHABLE_FIELDS.includes(field))
    .map(([, value]) => value ?? '');
  return { ...record, searchTokens: buildSearchTokens(texts.join(' ')).sort() };
}

/** Derives `searchTokens` from the record's text, so callers pass an empty array. */
export function buildCreateMutation<C extends CollectionName>(
  collection: C,
  record: RecordOf<C>,
): MutationOf<C> {
  return { kind: 'create', collection, id: record.id, record: refreshSearchTokens(record) };
}

/** Patches only the fields that differ from `record`, so edits from other devices survive. */
export function buildUpdateMutation<C extends CollectionName>(
  collection: C,
  record: RecordOf<C>,
  changes: Partial<RecordOf<C>>,
): MutationOf<C> {
  const updatedRecord: RecordOf<C> = refreshSearchTokens({ ...record, ...changes });
  const patch: Partial<RecordOf<C>> = {};
  for (const field in updatedRecord) {
    if (!isEqual(updatedRecord[field], record[field])) patch[field] = updatedRecord[field];
  }
  return { kind: 'update', collection, id: record.id, patch };
}

export function buildDeleteMutation<C extends CollectionName>(
  collection: C,
  id: string,
): MutationOf<C> {
  return { kind: 'delete', collection, id };
}

export function hasEffect(mutation: Mutation): boolean {
  return mutation.kind !== 'update' || Object.keys(mutation.patch).length > 0;
}

/** Returns the record after `mutation`; null means that it does not exist. */
export function applyMutation<C extends CollectionName>(
  record: RecordOf<C> | null,
  mutation: MutationOf<C>,
): RecordOf<C> | null {
  if (mutation.kind === 'create') return mutation.record;
  if (mutation.kind === 'delete' || record === null) return null;
  return { ...record, ...mutation.patch };
}

export function filterMutations<C extends CollectionName>(
  mutations: Mutation[],
  collection: C,
): MutationOf<C>[] {
  return mutations.filter(
    (mutation): mutation is Mutation & MutationOf<C> => mutation.collection === collection,
  );
}
