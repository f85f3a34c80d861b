import { z } from 'zod';

import { type Instant, instantSchema, localDateSchema } from '../../records/fields';
import { type ActionRef, CLARIFICATION_TIMEOUT_MIN, type Message } from '../../records/message';
import { addInstantMinutes } from '../../scheduling/local-time';
import { intentSchema } from '../intent';

import { type RecordRef, recordRefSchema } from './typed-record';

const clarificationOptionSchema = z.object({ label: z.string(), intents: z.array(intentSchema) });
export type ClarificationOption = z.infer<typeof clarificationOptionSchema>;

/** What was already understood when a clarifying question was asked. Stored on the question's message. */
const pendingClarificationSchema = z.object({
  field: z.enum(['title', 'time', 'record', 'confirmation']),
  intent: intentSchema,
  options: z.array(clarificationOptionSchema),
  /** The records that the question concerns. */
  recordRefs: z.array(recordRefSchema),
  /** Other unclear requests of the same utterance, asked about in turn. */
  queuedIntents: z.array(intentSchema),
  queuedRefs: z.array(recordRefSchema),
  sentAt: instantSchema,
  contextDate: localDateSchema.nullable(),
});
export type PendingClarification = z.infer<typeof pendingClarificationSchema>;

/** What the recent messages contribute to the next one. */
export interface Conversation {
  /** The newest reply that asked, or did something not yet undone. A spoken undo reverses it. */
  lastActionReply: Message | null;
  discussedRefs: RecordRef[];
  /** What the user said to get each reply that has cards, newest first. */
  topicTranscripts: string[];
  pendingClarification: PendingClarification | null;
  isClarificationExpired: boolean;
  /** Null when the assistant has not replied yet. */
  previousAssistantName: string | null;
}

/** The records on the message's cards, without images and undone cards. */
export function listCardRefs({ actionRefs, cardStates }: Message): RecordRef[] {
  return actionRefs.flatMap(({ type, id }, index) =>
    type === 'image' || cardStates[index] === 'undone' ? [] : [{ type, id }],
  );
}

/** The cards of the message's actions that are not undone, each with its index in `actionRefs`. */
export function listActionCards({
  actionRefs,
  cardStates,
}: Message): (ActionRef & { index: number })[] {
  return actionRefs
    .map((card, index) => ({ ...card, index }))
    .filter(({ action, index }) => action !== 'cited' && cardStates[index] !== 'undone');
}

/** A state that an older release stored in another shape counts as no question. */
function readPendingClarification(reply: Message | undefined): PendingClarification | null {
  if (!reply?.clarification) return null;
  return pendingClarificationSchema.safeParse(JSON.parse(reply.clarification.state)).data ?? null;
}

/** The records on a reply's cards, and those that it asked the user to choose from. */
function listTopicRefs(reply: Message): RecordRef[] {
  return [...listCardRefs(reply), ...(readPendingClarification(reply)?.recordRefs ?? [])];
}

/** `recentMessages` are newest first. */
export function readConversation(recentMessages: Message[], now: Instant): Conversation {
  const replies = recentMessages.filter(({ role }) => role === 'assistant');
  const [lastReply] = replies;
  const lastTopicReply = replies.find(
    ({ actionRefs, clarification }) => actionRefs.length > 0 || clarification,
  );
  return {
    lastActionReply:
      replies.find((reply) => reply.clarification ?? listActionCards(reply).length > 0) ?? null,
    discussedRefs: lastTopicReply ? listTopicRefs(lastTopicReply) : [],
    topicTranscripts: recentMessages
      .filter(({ role }, index) => role === 'user' && recentMessages[index - 1]?.actionRefs.length)
      .map(({ text }) => text),
    pendingClarification: readPendingClarification(lastReply),
    isClarificationExpired:
      lastReply !== undefined &&
      addInstantMinutes(lastReply.createdAt, CLARIFICATION_TIMEOUT_MIN) < now,
    previousAssistantName: lastReply?.assistantName ?? null,
  };
}

/** Every record that the next message can refer to without describing it. */
export function listConversationRefs({
  discussedRefs,
  pendingClarification,
}: Conversation): RecordRef[] {
  return [...discussedRefs, ...(pendingClarification?.queuedRefs ?? [])];
}
