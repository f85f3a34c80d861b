import type { ChatRequest } from '@core/api/chat';
import {
  type Conversation,
  listConversationRefs,
  readConversation,
} from '@core/assistant/planner/conversation';
import { buildEmptyContext, type PlanContext } from '@core/assistant/planner/plan-context';
import { toRecordRef } from '@core/assistant/planner/typed-record';
import { DAILY_IMAGE_LIMIT } from '@core/limits';
import type { Instant } from '@core/records/fields';
import type { Message } from '@core/records/message';
import type { UsageDay } from '@core/records/usage-day';
import type { UserProfile } from '@core/records/user-profile';

import { getRecords, type RecordReader } from './load-records';

export const RECENT_MESSAGE_COUNT = 6;

/** A message that the quota has admitted. */
export interface AdmittedMessage {
  request: ChatRequest;
  profile: UserProfile;
  /** Newest first. */
  recentMessages: Message[];
  usageDay: UsageDay;
  now: Instant;
}

export interface ChatContext extends Pick<AdmittedMessage, 'profile' | 'recentMessages'> {
  conversation: Conversation;
  planContext: PlanContext;
}

/** Reads the conversation's state, and the records that it refers to. */
export async function loadContext(
  reader: RecordReader,
  message: AdmittedMessage,
): Promise<ChatContext> {
  const { request, profile, recentMessages, usageDay, now } = message;
  const conversation = readConversation(recentMessages, now);
  const records = await getRecords(reader, listConversationRefs(conversation));
  const planContext: PlanContext = {
    ...buildEmptyContext({ text: request.text, contextDate: request.contextDate, profile, now }),
    messageId: request.messageId,
    sentAt: request.sentAt,
    remainingImageCount: DAILY_IMAGE_LIMIT - usageDay.imageCount,
    records,
    discussedRefs: conversation.discussedRefs,
    lastActionReply: conversation.lastActionReply,
    offeredRefs: records.map(toRecordRef),
  };
  return { profile, recentMessages, conversation, planContext };
}
