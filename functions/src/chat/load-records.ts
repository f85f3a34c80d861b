import type { Intent } from '@core/assistant/intent';
import { planActions } from '@core/assistant/planner/plan-actions';
import type { PlanContext } from '@core/assistant/planner/plan-context';
import { listUndoRefs } from '@core/assistant/planner/plan-undo';
import {
  listLinkedRefs,
  listOverlapQueries,
  listSearchQueries,
} from '@core/assistant/planner/required-records';
import {
  findRecord,
  getRecordType,
  mergeRecords,
  parseTypedRecord,
  type RecordRef,
  type TypedRecord,
} from '@core/assistant/planner/typed-record';
import { COLLECTION_BY_ACTION_TYPE } from '@core/records/message';
import type { RecordQuery } from '@core/records/record-query';

import type { UserRepository } from '../common/repository';

export type RecordReader = Pick<UserRepository, 'getRecord' | 'queryRecords'>;

/** Skips records that no longer exist. */
export async function getRecords(reader: RecordReader, refs: RecordRef[]): Promise<TypedRecord[]> {
  const lists = await Promise.all(
    refs.map(async ({ type, id }) => {
      const record = await reader.getRecord(COLLECTION_BY_ACTION_TYPE[type], id);
      return record ? [parseTypedRecord(type, record)] : [];
    }),
  );
  return mergeRecords(...lists);
}

export async function runQueries(
  reader: RecordReader,
  queries: RecordQuery[],
): Promise<TypedRecord[]> {
  const lists = await Promise.all(
    queries.map(async (query) => {
      const records = await reader.queryRecords(query);
      return records.map((record) => parseTypedRecord(getRecordType(query.collection), record));
    }),
  );
  return mergeRecords(...lists);
}

/** Returns `context` with every stored record that planning `intents` depends on. */
export async function loadRequiredRecords(
  reader: RecordReader,
  intents: Intent[],
  context: PlanContext,
): Promise<PlanContext> {
  const isUndo = intents.some(({ kind }) => kind === 'undo');
  const matches = await Promise.all([
    runQueries(reader, listSearchQueries(intents, context)),
    getRecords(reader, isUndo ? listUndoRefs(context) : []),
  ]);
  const draftContext = { ...context, records: mergeRecords(context.records, ...matches) };

  // Only a draft plan can tell which records change and where events land.
  const { outcomes } = planActions(intents, draftContext);
  const linkedRefs = listLinkedRefs(outcomes, draftContext).filter(
    (ref) => !findRecord(draftContext.records, ref),
  );
  const relatedRecords = await Promise.all([
    getRecords(reader, linkedRefs),
    runQueries(reader, listOverlapQueries(outcomes, context.timeZone)),
  ]);
  return { ...context, records: mergeRecords(draftContext.records, ...relatedRecords) };
}
