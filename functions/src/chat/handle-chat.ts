import { differenceInDays } from 'date-fns';
import { HttpsError } from 'firebase-functions/https';

import type { ChatRequest, ChatResponse } from '@core/api/chat';
import { buildRecentMessagesQuery } from '@core/queries/messages';
import type { Instant } from '@core/records/fields';
import { getReplyId } from '@core/records/message';
import { toLocalDate } from '@core/scheduling/local-time';

import type { BaseDependencies } from '../common/dependencies';
import { releaseQuota, reserveQuota } from '../common/quota';
import { UserRepository } from '../common/repository';
import { isWriteConflict } from '../common/write-conflict';
import type { LanguageModel } from '../model/language-model';

import { buildChatResponse, loadStoredResponse } from './chat-response';
import { RECENT_MESSAGE_COUNT } from './load-context';
import { type ProcessedMessage, processMessage } from './process-message';

export interface ChatDependencies extends BaseDependencies {
  /** Without a model, the built-in parser interprets every message. */
  languageModel: LanguageModel | null;
}

const MAX_SENT_AT_SKEW_DAYS = 365;

function assertPlausibleSentAt(sentAt: Instant, now: Instant): void {
  if (Math.abs(differenceInDays(sentAt, now)) > MAX_SENT_AT_SKEW_DAYS) {
    throw new HttpsError(
      'invalid-argument',
      `sentAt ${sentAt} is more than ${MAX_SENT_AT_SKEW_DAYS} days from the server time`,
    );
  }
}

/** Creating the messages fails if they exist, so of two calls with one `messageId` only the first writes. */
function commitMessage(
  repository: UserRepository,
  { userMessage, reply, mutations }: ProcessedMessage,
): Promise<void> {
  const batch = repository
    .buildBatch(mutations)
    .create(repository.getRef('messages', userMessage.id), userMessage)
    .create(repository.getRef('messages', reply.id), reply);
  return repository.commitBatch(batch);
}

/** Handles one message exactly once. A call that stores nothing uses no quota. */
export async function handleChat(
  { firestore, languageModel, getNow }: ChatDependencies,
  userId: string,
  request: ChatRequest,
): Promise<ChatResponse> {
  const now = getNow();
  assertPlausibleSentAt(request.sentAt, now);
  const repository = new UserRepository(firestore, userId);
  const [profile, storedReply, recentMessages] = await Promise.all([
    repository.getProfile(),
    repository.getRecord('messages', getReplyId(request.messageId)),
    repository.queryRecords(buildRecentMessagesQuery(RECENT_MESSAGE_COUNT)),
  ]);

  if (!storedReply) {
    const reservation = await reserveQuota(repository, profile, 'chatCount', now);
    const { usageDay } = reservation;
    try {
      const processed = await processMessage(repository, languageModel, {
        request,
        profile,
        recentMessages,
        usageDay,
        now,
      });
      await commitMessage(repository, processed);
      const { reply, documents } = buildChatResponse(processed, processed.records, usageDay);
      return { reply, documents: [...processed.undoMutations, ...documents] };
    } catch (error) {
      await releaseQuota(repository, reservation);
      if (!isWriteConflict(error)) throw error;
    }
  }

  const storedResponse = await loadStoredResponse(
    repository,
    request.messageId,
    toLocalDate(now, profile.timeZone),
  );
  if (storedResponse) return storedResponse;
  throw new HttpsError(
    'unavailable',
    `A record changed while message ${request.messageId} was processed`,
  );
}
