import type { ChatResponse } from '@core/api/chat';
import { listCardRefs } from '@core/assistant/planner/conversation';
import {
  findRecord,
  getRecordType,
  type RecordRef,
  type TypedRecord,
} from '@core/assistant/planner/typed-record';
import type { Exchange } from '@core/assistant/reply/build-exchange';
import type { LocalDate } from '@core/records/fields';
import { COLLECTION_BY_ACTION_TYPE, getReplyId, type Message } from '@core/records/message';
import { buildCreateMutation } from '@core/records/mutation';
import { toDocument } from '@core/records/rebase-mutations';
import type { UsageDay } from '@core/records/usage-day';

import { getRecords, type RecordReader } from './load-records';

/** The records on the reply's cards, and the linked records that those actions changed. */
function listAffectedRefs(reply: Message): RecordRef[] {
  const linkedChanges = reply.actionRefs.flatMap((card) =>
    card.changes.filter(({ id }) => id !== card.id),
  );
  return [
    ...listCardRefs(reply),
    ...linkedChanges.map(({ collection, id }) => ({ type: getRecordType(collection), id })),
  ];
}

export function buildChatResponse(
  { userMessage, reply }: Exchange,
  records: TypedRecord[],
  usageDay: UsageDay | null,
): ChatResponse {
  const recordDocuments = listAffectedRefs(reply).map((ref) =>
    toDocument({
      collection: COLLECTION_BY_ACTION_TYPE[ref.type],
      id: ref.id,
      record: findRecord(records, ref)?.record ?? null,
    }),
  );
  return {
    reply,
    documents: [
      buildCreateMutation('messages', userMessage),
      buildCreateMutation('messages', reply),
      ...(usageDay ? [buildCreateMutation('usageDays', usageDay)] : []),
      ...recordDocuments,
    ],
  };
}

/** The response to a message that is already stored, with its records as they are now. Else null. */
export async function loadStoredResponse(
  reader: RecordReader,
  messageId: string,
  today: LocalDate,
): Promise<ChatResponse | null> {
  const [userMessage, reply, usageDay] = await Promise.all([
    reader.getRecord('messages', messageId),
    reader.getRecord('messages', getReplyId(messageId)),
    reader.getRecord('usageDays', today),
  ]);
  if (!userMessage || !reply) return null;
  return buildChatResponse(
    { userMessage, reply },
    await getRecords(reader, listAffectedRefs(reply)),
    usageDay,
  );
}
