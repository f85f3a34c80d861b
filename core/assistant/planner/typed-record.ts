import type { RecordOf } from '../../records/collections';
import type { COLLECTION_BY_ACTION_TYPE } from '../../records/message';
import type { RecordType } from '../intent';

/** A record that the assistant can read or change, tagged with its type. */
export type TypedRecord = {
  [T in RecordType]: { type: T; record: RecordOf<(typeof COLLECTION_BY_ACTION_TYPE)[T]> };
}[RecordType];
