import { randomUUID } from 'node:crypto';

import type { ChatRequest, ChatResponse } from '@core/api/chat';
import type { Instant } from '@core/records/fields';
import { TEST_NOW } from '@core/testing/builders';

import { handleChat } from '../../functions/src/chat/handle-chat';
import type { LanguageModel } from '../../functions/src/model/language-model';
import { emulatorDependencies } from '../admin-app';

import type { TestUser } from './test-user';

interface SendOptions extends Partial<ChatRequest> {
  now?: Instant;
  languageModel?: LanguageModel | null;
}

/** Runs the `chat` handler in this process, on the Firestore emulator, with the server's clock at `now`. */
export function sendChatMessage(
  user: TestUser,
  text: string,
  { now = TEST_NOW, languageModel = null, ...overrides }: SendOptions = {},
): Promise<ChatResponse> {
  const dependencies = { ...emulatorDependencies, languageModel, getNow: () => now };
  return handleChat(dependencies, user.userId, {
    messageId: randomUUID(),
    text,
    sentAt: now,
    ...overrides,
  });
}
