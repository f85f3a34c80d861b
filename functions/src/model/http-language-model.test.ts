import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import {
  buildCompletionResponse,
  type LoopbackResponse,
  type LoopbackServer,
  startLoopbackServer,
} from '../../../dev/testing/loopback-server';

import { createHttpLanguageModel } from './http-language-model';
import type { CompletionResult } from './language-model';

jest.mock('firebase-functions/logger');

const schema = z.object({ title: z.string().max(5_000), count: z.int() });

let server: LoopbackServer;

async function generateReply(
  response: LoopbackResponse | null,
  timeoutMs = 30_000,
): Promise<CompletionResult<unknown>> {
  server = await startLoopbackServer(() => response);
  const model = createHttpLanguageModel({
    baseUrl: `${server.url}/v1/`,
    modelName: 'test-model',
    apiKey: 'test-key',
  });
  return model.generateJson({
    instructions: 'Extract the title.',
    input: { text: 'Dentist' },
    schema,
    timeoutMs,
  });
}

afterEach(() => server.close());

it('returns a valid reply', async () => {
  const result = await generateReply(buildCompletionResponse('{"title":"치과","count":1}'));

  expect(result).toEqual({ ok: true, value: { title: '치과', count: 1 } });
});

it('posts to chat/completions with the key', async () => {
  await generateReply({});

  expect(server.requests).toMatchObject([
    {
      method: 'POST',
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key', 'content-type': 'application/json' },
    },
  ]);
});

it('sends the input as JSON in the user turn', async () => {
  await generateReply({});

  expect(JSON.parse(String(server.requests[0]?.body)).messages).toEqual([
    { role: 'system', content: 'Extract the title.' },
    { role: 'user', content: '{"text":"Dentist"}' },
  ]);
});

it('sends the schema without length or safe-integer bounds', async () => {
  await generateReply({});

  const { json_schema: jsonSchema } = JSON.parse(String(server.requests[0]?.body)).response_format;
  expect(jsonSchema.schema.properties).toEqual({
    title: { type: 'string' },
    count: { type: 'integer' },
  });
});

it.each([
  ['status 429', { status: 429 }, 'unavailable'],
  ['status 503', { status: 503 }, 'unavailable'],
  ['a body that is not JSON', { body: '<html>' }, 'invalid-reply'],
  ['no choices', { body: { choices: [] } }, 'invalid-reply'],
  ['prose', buildCompletionResponse('Sure!'), 'invalid-reply'],
  ['truncated JSON', buildCompletionResponse('{"title":"Den'), 'invalid-reply'],
  ['JSON of another shape', buildCompletionResponse('{"title":1}'), 'invalid-reply'],
  [
    'a reply that hit the token limit',
    buildCompletionResponse('{"title":"","count":1}', 'length'),
    'invalid-reply',
  ],
])('reports %s', async (_description, response, reason) => {
  expect(await generateReply(response)).toEqual({ ok: false, reason });
});

it('reports a timeout', async () => {
  expect(await generateReply(null, 50)).toEqual({ ok: false, reason: 'timeout' });
});

it('logs only the status of an invalid reply', async () => {
  await generateReply(buildCompletionResponse('Today I walked by the river'));

  expect(logger.warn).toHaveBeenLastCalledWith('Language model returned no valid reply', {
    status: 200,
  });
});
