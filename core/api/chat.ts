import { z } from 'zod';

import { MAX_MESSAGE_LENGTH } from '../limits';
import { idSchema, instantSchema, localDateSchema } from '../records/fields';
import type { Message } from '../records/message';
import type { Mutation } from '../records/mutation';

export const chatRequestSchema = z.object({
  messageId: idSchema.max(64),
  text: z.string().max(MAX_MESSAGE_LENGTH).regex(/\S/, 'text must not be blank'),
  sentAt: instantSchema,
  contextDate: localDateSchema.nullish(),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export interface ChatResponse {
  reply: Message;
  /**
   * Brings the app's cache up to date without a refetch: a `create` with the whole document for
   * both messages, the usage day and each written or cited record, and a `delete` for each removed one.
   * A spoken undo adds its own mutations.
   */
  documents: Mutation[];
}

export interface ChatCallables {
  chat: { request: ChatRequest; response: ChatResponse };
}
