import { buildDiaryMessagesQuery } from '@core/queries/assistant';
import { getReplyId, type Message } from '@core/records/message';
import { buildDeleteMutation } from '@core/records/mutation';

import { isUserDeleted } from '../common/deleted-users';
import type { UserRepository } from '../common/repository';

function hasUndoneCreation({ actionRefs, cardStates }: Message, entryId: string): boolean {
  return actionRefs.some(
    ({ id, action }, index) =>
      id === entryId && action === 'created' && cardStates[index] === 'undone',
  );
}

/** Undo means "that was not a diary entry", so its exchange stays and the transcript is not lost. */
async function isUndoneExchange(
  repository: UserRepository,
  message: Message,
  entryId: string,
): Promise<boolean> {
  const reply =
    message.role === 'assistant'
      ? message
      : await repository.getRecord('messages', getReplyId(message.id));
  return reply !== null && hasUndoneCreation(reply, entryId);
}

/** Deletes the chat messages that hold the words of a deleted diary entry. */
export async function deleteDiaryMessages(
  repository: UserRepository,
  entryId: string,
): Promise<void> {
  if (await isUserDeleted(repository.firestore, repository.userId)) return;

  const query = buildDiaryMessagesQuery(entryId);
  let messages: Message[];
  do {
    messages = await repository.queryRecords(query);
    const isKept = await Promise.all(
      messages.map((message) => isUndoneExchange(repository, message, entryId)),
    );
    const deletions = messages
      .filter((_, index) => !isKept[index])
      .map(({ id }) => buildDeleteMutation('messages', id));
    if (deletions.length > 0) await repository.commitMutations(deletions);
  } while (messages.length === query.limit);
}
