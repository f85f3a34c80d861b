import type { CollectionName, RecordOf } from './collections';
import type { QueryFilter, RecordQuery } from './record-query';

type FieldValues = Record<string, unknown>;

/** Firestore's order for the types that queries sort by: null, then numbers, then strings. */
export function compareValues(first: unknown, second: unknown): number {
  if (first === second) return 0;
  if (first === null) return -1;
  if (second === null) return 1;
  if (typeof first === 'number' && typeof second === 'number') return first - second;
  return String(first) < String(second) ? -1 : 1;
}

function includesValue(list: unknown, value: unknown): boolean {
  return Array.isArray(list) && list.includes(value);
}

function matchesFilter<C extends CollectionName>(
  record: FieldValues,
  { field, operator, value }: QueryFilter<C>,
): boolean {
  const actual = record[field];
  // A range filter matches only values of its own type, so it never matches null.
  const isComparable = typeof actual === typeof value;
  switch (operator) {
    case '==':
      return actual === value;
    case '<':
      return isComparable && compareValues(actual, value) < 0;
    case '<=':
      return isComparable && compareValues(actual, value) <= 0;
    case '>':
      return isComparable && compareValues(actual, value) > 0;
    case '>=':
      return isComparable && compareValues(actual, value) >= 0;
    case 'in':
      return includesValue(value, actual);
    case 'array-contains':
      return includesValue(actual, value);
    case 'array-contains-any':
      return Array.isArray(value) && value.some((element) => includesValue(actual, element));
  }
}

export function matchesQuery<C extends CollectionName>(
  record: RecordOf<C>,
  query: RecordQuery<C>,
): boolean {
  return query.filters.every((filter) => matchesFilter(record, filter));
}

/** As in Firestore, ties are broken by id in the direction of the last ordering. */
export function compareRecords<C extends CollectionName>(
  first: FieldValues,
  second: FieldValues,
  query: RecordQuery<C>,
): number {
  let sign = 1;
  for (const { field, direction } of query.orderBy) {
    sign = direction === 'asc' ? 1 : -1;
    const order = compareValues(first[field], second[field]);
    if (order !== 0) return sign * order;
  }
  return sign * compareValues(first.id, second.id);
}

/** Returns what Firestore would return for `query` if the collection held only `records`. */
export function evaluateQuery<C extends CollectionName>(
  records: RecordOf<C>[],
  query: RecordQuery<C>,
): RecordOf<C>[] {
  return records
    .filter((record) => matchesQuery(record, query))
    .sort((first, second) => compareRecords(first, second, query))
    .slice(0, query.limit);
}
