import * as logger from 'firebase-functions/logger';

import { measureAudioDuration } from '../../../dev/fakes/fake-transcriber';
import { buildSampleAudio } from '../../../dev/fakes/sample-audio';
import {
  type LoopbackResponse,
  type LoopbackServer,
  startLoopbackServer,
} from '../../../dev/testing/loopback-server';

import { createHttpTranscriber, type TranscriptionServerConfig } from './http-transcriber';
import { splitAudio } from './split-audio';
import type { TranscriptionResult } from './transcriber';

jest.mock('firebase-functions/logger');

let server: LoopbackServer;

async function transcribeSample(
  response: LoopbackResponse | null,
  config: Partial<TranscriptionServerConfig> = {},
): Promise<TranscriptionResult> {
  server = await startLoopbackServer(() => response);
  const { value: clip } = await splitAudio(buildSampleAudio(8)).next();
  const transcriber = createHttpTranscriber({
    url: `${server.url}/inference`,
    modelName: 'speech-model',
    ...config,
  });
  return transcriber.transcribeAudio({ audio: await clip.buildFile(), language: 'ko' });
}

async function readSentForm() {
  const [{ body, headers }] = server.requests;
  const form = await new Response(body, {
    headers: { 'content-type': String(headers['content-type']) },
  }).formData();
  return Object.fromEntries(form);
}

afterEach(() => server.close());

describe('the request', () => {
  it('holds the AAC audio as a readable .m4a file', async () => {
    await transcribeSample({ body: { text: '' } });

    const { file } = await readSentForm();
    expect(file.name).toBe('segment.m4a');
    expect(await measureAudioDuration(new Uint8Array(await file.arrayBuffer()))).toBeCloseTo(8);
  });

  it('names the model and the language, and asks for timestamps', async () => {
    await transcribeSample({ body: { text: '' } });

    expect(await readSentForm()).toMatchObject({
      model: 'speech-model',
      language: 'ko',
      response_format: 'verbose_json',
    });
  });

  it('is posted to the configured address', async () => {
    await transcribeSample({ body: { text: '' } });

    expect(server.requests).toMatchObject([{ method: 'POST', url: '/inference' }]);
  });

  it.each([
    ['secret', 'Bearer secret'],
    [undefined, undefined],
  ])('with apiKey %s has the authorization %s', async (apiKey, expectedHeader) => {
    await transcribeSample({ body: { text: '' } }, { apiKey });

    expect(server.requests[0].headers.authorization).toBe(expectedHeader);
  });
});

describe('the result', () => {
  it('has a line for each timed phrase', async () => {
    const segments = [
      { start: 0.4, text: ' 안녕하세요.' },
      { start: 3.2, text: ' 시작할게요.' },
    ];

    expect(await transcribeSample({ body: { text: '안녕하세요. 시작할게요.', segments } })).toEqual(
      {
        ok: true,
        lines: [
          { startSec: 0.4, text: '안녕하세요.' },
          { startSec: 3.2, text: '시작할게요.' },
        ],
      },
    );
  });

  it('has one line when the server gives no timestamps', async () => {
    expect(await transcribeSample({ body: { text: '안녕하세요.' } })).toEqual({
      ok: true,
      lines: [{ startSec: 0, text: '안녕하세요.' }],
    });
  });

  it('omits a phrase that the model rates as silence', async () => {
    const segments = [{ start: 0, text: '뉴스였습니다.', no_speech_prob: 0.9, avg_logprob: -1.4 }];

    expect(await transcribeSample({ body: { text: '뉴스였습니다.', segments } })).toEqual({
      ok: true,
      lines: [],
    });
  });

  it.each([
    ['an unsupported format', { status: 415 }],
    ['a server error', { status: 500 }],
    ['a body that is not JSON', { body: '<html>' }],
    ['JSON without text', { body: { error: 'failed to read audio' } }],
  ])('is a failure after %s', async (_description, response) => {
    expect(await transcribeSample(response)).toEqual({ ok: false });
  });

  it('is a failure when the server never answers', async () => {
    expect(await transcribeSample(null, { timeoutMs: 50 })).toEqual({ ok: false });
  });
});

it('logs only the status of a failure', async () => {
  await transcribeSample({ body: 'A transcript as plain text' });

  expect(logger.warn).toHaveBeenLastCalledWith('Transcription server returned no transcript', {
    status: 200,
  });
});
