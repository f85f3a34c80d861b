import * as logger from 'firebase-functions/logger';
import { FormData } from 'undici';
import { z } from 'zod';

import type { TranscriptLine } from '@core/records/meeting';

import { postModelRequest } from '../model/post-model-request';

import type { Transcriber, TranscriptionRequest } from './transcriber';

const DEFAULT_TIMEOUT_MS = 15 * 60 * 1000;

// Whisper's own thresholds for a window without speech.
const NO_SPEECH_PROBABILITY_THRESHOLD = 0.6;
const LOG_PROBABILITY_THRESHOLD = -1;

export interface TranscriptionServerConfig {
  /** The whole address, because servers differ in its path. */
  url: string;
  modelName: string;
  apiKey?: string;
  timeoutMs?: number;
}

const phraseSchema = z.object({
  start: z.number(),
  text: z.string(),
  no_speech_prob: z.number().catch(0),
  avg_logprob: z.number().catch(0),
});
const transcriptionSchema = z.object({
  text: z.string(),
  segments: z.array(phraseSchema).nullish(),
});

function isSpeech(phrase: z.infer<typeof phraseSchema>): boolean {
  return (
    phrase.no_speech_prob <= NO_SPEECH_PROBABILITY_THRESHOLD ||
    phrase.avg_logprob >= LOG_PROBABILITY_THRESHOLD
  );
}

function listLines({ text, segments }: z.infer<typeof transcriptionSchema>): TranscriptLine[] {
  const phrases = segments?.length ? segments.filter(isSpeech) : [{ start: 0, text }];
  return phrases
    .map((phrase) => ({ startSec: phrase.start, text: phrase.text.trim() }))
    .filter((line) => line.text !== '');
}

function buildForm(modelName: string, { audio, language }: TranscriptionRequest): FormData {
  const form = new FormData();
  form.set('file', new Blob([audio], { type: 'audio/mp4' }), 'segment.m4a');
  form.set('model', modelName);
  form.set('language', language);
  form.set('response_format', 'verbose_json');
  return form;
}

/** A `Transcriber` on any server that implements the `audio/transcriptions` protocol. */
export function createHttpTranscriber({
  url,
  modelName,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: TranscriptionServerConfig): Transcriber {
  return {
    async transcribeAudio(request) {
      const form = buildForm(modelName, request);
      const { status, body } = await postModelRequest({ url, apiKey, body: form, timeoutMs });
      const transcription = transcriptionSchema.safeParse(body).data;
      if (status === 200 && transcription) return { ok: true, lines: listLines(transcription) };
      logger.warn('Transcription server returned no transcript', { status });
      return { ok: false };
    },
  };
}
