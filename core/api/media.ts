import { z } from 'zod';

import { idSchema } from '../records/fields';
import { type GeneratedImage, imagePromptSchema } from '../records/generated-image';

export const MAX_MEDIA_URL_BATCH_SIZE = 200;
export const GENERATE_IMAGE_TIMEOUT_SEC = 300;

export const createUploadUrlRequestSchema = z.object({
  key: z.string(),
  sizeBytes: z.int().positive(),
});
export const getMediaUrlsRequestSchema = z.object({
  keys: z.array(z.string()).max(MAX_MEDIA_URL_BATCH_SIZE),
});
/** `imageId` is the idempotency key and the id of the new record. */
export const generateImageRequestSchema = z.object({
  imageId: idSchema,
  prompt: imagePromptSchema,
});

export interface MediaCallables {
  createUploadUrl: {
    request: z.infer<typeof createUploadUrlRequestSchema>;
    /** `url` accepts a PUT of exactly `sizeBytes` with this `contentType`. */
    response: { url: string; contentType: string };
  };
  getMediaUrls: {
    request: z.infer<typeof getMediaUrlsRequestSchema>;
    /** Short-lived read URLs, in the order of `keys`. */
    response: { urls: string[] };
  };
  generateImage: {
    request: z.infer<typeof generateImageRequestSchema>;
    response: { status: 'generated'; image: GeneratedImage } | { status: 'refused' };
  };
}
