import type { CollectionName, RecordOf } from './collections';

type FieldOf<C extends CollectionName> = {
  [Name in CollectionName]: keyof RecordOf<Name> & string;
}[C];
type FilterValue = string | number | boolean | null;

export interface QueryFilter<C extends CollectionName> {
  field: FieldOf<C>;
  operator: '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';
  value: FilterValue | FilterValue[];
}

interface QueryOrder<C extends CollectionName> {
  field: FieldOf<C>;
  direction: 'asc' | 'desc';
}

/**
 * A bounded query over one user's collection. It is data, so that Firestore, the app's cache and
 * the index tests all evaluate the same definition.
 */
export interface RecordQuery<C extends CollectionName = CollectionName> {
  collection: C;
  filters: QueryFilter<C>[];
  orderBy: QueryOrder<C>[];
  limit: number;
}
