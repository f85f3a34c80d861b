import { onDocumentDeleted } from 'firebase-functions/firestore';

import { chatRequestSchema } from '@core/api/chat';

import { defineUserCallable } from '../common/callable';
import { UserRepository } from '../common/repository';

import { deleteDiaryMessages } from './delete-diary-messages';
import { type ChatDependencies, handleChat } from './handle-chat';

export function createChatFunctions(getDependencies: () => ChatDependencies): object {
  return {
    chat: defineUserCallable(getDependencies, chatRequestSchema, handleChat),
    deleteDiaryMessages: onDocumentDeleted(
      { document: 'users/{userId}/diaryEntries/{entryId}', retry: true },
      ({ params }) =>
        deleteDiaryMessages(
          new UserRepository(getDependencies().firestore, params.userId),
          params.entryId,
        ),
    ),
  };
}
