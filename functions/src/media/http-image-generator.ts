import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import {
  buildEndpointUrl,
  type ModelServerConfig,
  postModelRequest,
} from '../model/post-model-request';

import type { ImageFile, ImageGenerator } from './image-generator';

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

function buildRequestBody(modelName: string, prompt: string): object {
  return {
    model: modelName,
    // LocalAI reads the text after `|` as a negative prompt.
    prompt: prompt.replaceAll('|', ' '),
    n: 1,
    size: IMAGE_SIZE,
    response_format: 'b64_json',
  };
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

/** An `ImageGenerator` on any server that implements the `images/generations` protocol. */
export function createHttpImageGenerator({
  baseUrl,
  modelName,
  apiKey,
}: ModelServerConfig): ImageGenerator {
  return {
    async generateImage(prompt) {
      const { status, body } = await postModelRequest({
        url: buildEndpointUrl(baseUrl, 'images/generations'),
        apiKey,
        body: buildRequestBody(modelName, prompt),
        timeoutMs: TIMEOUT_MS,
      });
      if (refusalResponseSchema.safeParse(body).success) return { ok: false, reason: 'refused' };
      const file = decodeImage(body);
      if (file) return { ok: true, file };
      logger.warn('Image server returned no image', { status });
      return { ok: false, reason: 'unavailable' };
    },
  };
}
