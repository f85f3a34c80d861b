import * as logger from 'firebase-functions/logger';

import {
  type LoopbackResponse,
  type LoopbackServer,
  startLoopbackServer,
} from '../../../dev/testing/loopback-server';

import { createHttpImageGenerator } from './http-image-generator';
import type { GenerationResult } from './image-generator';

jest.mock('firebase-functions/logger', () => ({ warn: jest.fn() }));

const PNG_BYTES = Buffer.from('89504e470d0a1a0a', 'hex');

let server: LoopbackServer;

function buildImageResponse(bytes: Buffer): LoopbackResponse {
  return { body: { data: [{ b64_json: bytes.toString('base64') }] } };
}

async function generateImage(
  response: LoopbackResponse | null,
  prompt = 'A cat',
  apiKey?: string,
): Promise<GenerationResult> {
  server = await startLoopbackServer(() => response);
  const generator = createHttpImageGenerator({
    baseUrl: `${server.url}/v1/`,
    modelName: 'image-model',
    apiKey,
  });
  return generator.generateImage(prompt);
}

function readRequestBody(): unknown {
  return JSON.parse(String(server.requests[0]?.body));
}

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

it('requests one base64 image from images/generations', async () => {
  await generateImage(buildImageResponse(PNG_BYTES));

  expect(server.requests).toMatchObject([{ method: 'POST', url: '/v1/images/generations' }]);
  expect(readRequestBody()).toEqual({
    model: 'image-model',
    prompt: 'A cat',
    n: 1,
    size: '1024x1024',
    response_format: 'b64_json',
  });
});

it.each([
  ['secret', 'Bearer secret'],
  [undefined, undefined],
])('sends the API key %s as the authorization %s', async (apiKey, expectedHeader) => {
  await generateImage(buildImageResponse(PNG_BYTES), 'A cat', apiKey);

  expect(server.requests[0]?.headers.authorization).toBe(expectedHeader);
});

it('removes the negative-prompt separator', async () => {
  await generateImage(buildImageResponse(PNG_BYTES), '고양이|모자');

  expect(readRequestBody()).toMatchObject({ prompt: '고양이 모자' });
});

it.each([
  ['png', PNG_BYTES],
  ['jpeg', Buffer.from('ffd8ffe0', 'hex')],
  ['webp', Buffer.from('RIFF0000WEBP')],
])('returns a %s image', async (format, bytes) => {
  expect(await generateImage(buildImageResponse(bytes))).toEqual({
    ok: true,
    file: { bytes, format },
  });
});

it.each(['content_policy_violation', 'moderation_blocked'])(
  'reports %s as a refusal',
  async (code) => {
    const result = await generateImage({ status: 400, body: { error: { code } } });

    expect(result).toEqual({ ok: false, reason: 'refused' });
  },
);

it.each<[string, LoopbackResponse]>([
  ['a server error', { status: 500, body: 'Internal error' }],
  ['a rejected API key', { status: 401, body: { error: { code: 'invalid_api_key' } } }],
  ['a body that is not JSON', { body: '<html>' }],
  ['an empty list', { body: { data: [] } }],
  ['a URL in place of the image', { body: { data: [{ url: '/generated/1.png' }] } }],
  ['bytes that are not an image', buildImageResponse(Buffer.from('<svg/>'))],
])('reports %s as unavailable', async (_description, response) => {
  expect(await generateImage(response)).toEqual({ ok: false, reason: 'unavailable' });
});

it('reports a timeout as unavailable', async () => {
  const shortTimeoutSignal = AbortSignal.timeout(50);
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(shortTimeoutSignal);

  expect(await generateImage(null)).toEqual({ ok: false, reason: 'unavailable' });
});

it('logs only the status of a failure', async () => {
  await generateImage({ status: 503, body: { error: { message: 'Cannot draw "A cat"' } } });

  expect(logger.warn).toHaveBeenLastCalledWith('Image server returned no image', { status: 503 });
});
