import { weakMapMemoize } from '@reduxjs/toolkit';

import type { CollectionName, RecordOf } from '@core/records/collections';
import { compareValues, matchesQuery } from '@core/records/evaluate-query';
import type { RecordQuery } from '@core/records/record-query';

import type { RecordsById } from './collection-cache';

type FieldValues = Record<string, unknown>;

const RANGE_OPERATORS = ['<', '<=', '>', '>='];

function sortByField<Item extends FieldValues>(
  records: Record<string, Item>,
  field: string,
): Item[] {
  return Object.values(records).sort((first, second) => compareValues(first[field], second[field]));
}

/** Built on first use, once for each version of a collection's cache. */
const getFieldIndex = weakMapMemoize(sortByField);

/** Binary search for the first item that satisfies `predicate`, which all later items satisfy too. */
function findFirstIndex<Item>(items: Item[], predicate: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const item = items[middle];
    if (item && predicate(item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The records whose `field` lies within the query's bounds on it, both taken as inclusive. */
function listRecordsInBounds<C extends CollectionName>(
  records: RecordsById<C>,
  query: RecordQuery<C>,
  field: string,
): RecordOf<C>[] {
  const index = getFieldIndex(records, field);
  const filters = query.filters.filter((filter) => filter.field === field);
  const lower = filters.find(({ operator }) => operator.startsWith('>'));
  const upper = filters.find(({ operator }) => operator.startsWith('<'));
  return index.slice(
    lower &&
      findFirstIndex<FieldValues>(index, (item) => compareValues(item[field], lower.value) >= 0),
    upper &&
      findFirstIndex<FieldValues>(index, (item) => compareValues(item[field], upper.value) > 0),
  );
}

/** Returns the cached records that match `query`, unordered. A range query scans only its range. */
export function findMatchingRecords<C extends CollectionName>(
  records: RecordsById<C>,
  query: RecordQuery<C>,
): RecordOf<C>[] {
  const [candidates = Object.values(records)] = query.filters
    .filter(({ operator }) => RANGE_OPERATORS.includes(operator))
    .map(({ field }) => listRecordsInBounds(records, query, field))
    .sort((first, second) => first.length - second.length);
  return candidates.filter((record) => matchesQuery(record, query));
}
