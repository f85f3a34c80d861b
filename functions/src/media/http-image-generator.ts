import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import type { ModelServerConfig } from '../model/http-language-model';
import { postModelRequest } from '../model/post-model-request';

import type { GenerationResult, ImageFile, ImageGenerator } from './image-generator';

// Leaves time within GENERATE_IMAGE_TIMEOUT_SEC to moderate, store the image or release the quota.
const TIMEOUT_MS = 200_000;
const IMAGE_SIZE = '1024x1024';

const FORMAT_SIGNATURES = [
  { format: 'png', offset: 0, signature: '\x89PNG' },
  { format: 'jpeg', offset: 0, signature: '\xff\xd8\xff' },
  { format: 'webp', offset: 8, signature: 'WEBP' },
] as const;

const imageResponseSchema = z.object({
  data: z.tuple([z.object({ b64_json: z.string() })], z.unknown()),
});
const refusalResponseSchema = z.object({
  error: z.object({ code: z.enum(['content_policy_violation', 'moderation_blocked']) }),
});

function postGeneration(config: ModelServerConfig, prompt: string): Promise<Response> {
  const body = {
    // LocalAI reads the text after `|` as a negative prompt.
    prompt: prompt.replaceAll('|', ' '),
    n: 1,
    size: IMAGE_SIZE,
    response_format: 'b64_json',
  };
  return postModelRequest(config, 'images/generations', body, TIMEOUT_MS);
}

function decodeImage(body: unknown): ImageFile | null {
  const response = imageResponseSchema.safeParse(body).data;
  if (!response) return null;
  const bytes = Buffer.from(response.data[0].b64_json, 'base64');
  const match = FORMAT_SIGNATURES.find(
    ({ offset, signature }) =>
      bytes.toString('latin1', offset, offset + signature.length) === signature,
  );
  return match ? { bytes, format: match.format } : null;
}

// A response body or an error message can quote the prompt, so neither is logged.
function reportFailure(status: number | null): GenerationResult {
  logger.warn('Image server returned no image', { status });
  return { ok: false, reason: 'unavailable' };
}

/** An `ImageGenerator` on any server that implements the `images/generations` protocol. */
export function createHttpImageGenerator(config: ModelServerConfig): ImageGenerator {
  return {
    async generateImage(prompt) {
      const response = await postGeneration(config, prompt).catch(() => null);
      if (!response) return reportFailure(null);
      const body: unknown = await response.json().catch(() => null);
      if (refusalResponseSchema.safeParse(body).success) return { ok: false, reason: 'refused' };
      const file = response.ok ? decodeImage(body) : null;
      return file ? { ok: true, file } : reportFailure(response.status);
    },
  };
}
