import { type LoopbackServer, startLoopbackServer } from '../../../dev/testing/loopback-server';
import { createHttpLanguageModel } from '../model/http-language-model';

import { createModelPromptModerator } from './model-prompt-moderator';

jest.mock('firebase-functions/logger', () => ({ warn: jest.fn() }));

let server: LoopbackServer;

async function classifyPrompt(prompt: string, modelReply: string): Promise<string> {
  server = await startLoopbackServer(() => ({
    body: { choices: [{ message: { content: modelReply } }] },
  }));
  const languageModel = createHttpLanguageModel({ baseUrl: server.url, modelName: 'text-model' });
  return createModelPromptModerator(languageModel).classifyPrompt(prompt);
}

afterEach(() => server.close());

it.each([
  ['{"isSafe":true}', 'allowed'],
  ['{"isSafe":false}', 'refused'],
  ['{"isSafe":"probably"}', 'unavailable'],
  ['Sure, that looks fine', 'unavailable'],
])('reads the reply %s as %s', async (modelReply, expectedVerdict) => {
  expect(await classifyPrompt('A cat', modelReply)).toBe(expectedVerdict);
});

it('sends the prompt as data in the user turn', async () => {
  await classifyPrompt('A cat', '{"isSafe":true}');

  const { messages } = JSON.parse(String(server.requests[0]?.body));
  expect(messages[1]).toEqual({ role: 'user', content: '{"prompt":"A cat"}' });
});
