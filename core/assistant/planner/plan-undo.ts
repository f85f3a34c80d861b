import { parseRecord } from '../../records/collections';
import { buildUpdateMutation, type Mutation } from '../../records/mutation';
import { hasLaterEdit, type RecordLookup, revertAction } from '../undo';

import { applyMutations } from './build-change';
import { listActionCards, listCardRefs } from './conversation';
import { buildRejection, type Outcome } from './outcome';
import type { PlanContext } from './plan-context';
import {
  findRecord,
  findRecords,
  getRecordType,
  type RecordRef,
  type TypedRecord,
} from './typed-record';

function createRecordLookup(records: TypedRecord[]): RecordLookup {
  return (collection, id) => {
    const item = findRecord(records, { type: getRecordType(collection), id });
    return item ? parseRecord(collection, item.record) : null;
  };
}

/** The stored records that `planUndo` reads. */
export function listUndoRefs({ lastActionReply }: PlanContext): RecordRef[] {
  return (lastActionReply?.actionRefs ?? [])
    .flatMap(({ changes }) => changes)
    .map(({ collection, id }) => ({ type: getRecordType(collection), id }));
}

/** Does what Undo does on every card of the last reply that acted, last card first. */
export function planUndo(context: PlanContext): Outcome {
  const reply = context.lastActionReply;
  const cards = reply ? listActionCards(reply).filter(({ changes }) => changes.length > 0) : [];
  if (!reply || cards.length === 0) return buildRejection('nothingToUndo');

  const mutations: Mutation[] = [];
  const cardStates = { ...reply.cardStates };
  let { records } = context;
  for (const card of [...cards].reverse()) {
    const getRecord = createRecordLookup(records);
    if (hasLaterEdit(card, getRecord)) return buildRejection('editedSinceAction');
    const cardMutations = revertAction(card, getRecord);
    mutations.push(...cardMutations);
    records = applyMutations(records, cardMutations);
    cardStates[card.index] = 'undone';
  }
  return {
    kind: 'undo',
    cards,
    mutations,
    messageMutation: buildUpdateMutation('messages', reply, { cardStates }),
    records: findRecords(records, listCardRefs(reply)),
  };
}
