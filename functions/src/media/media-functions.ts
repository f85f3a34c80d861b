import {
  createUploadUrlRequestSchema,
  GENERATE_IMAGE_TIMEOUT_SEC,
  generateImageRequestSchema,
  getMediaUrlsRequestSchema,
} from '@core/api/media';

import { defineUserCallable } from '../common/callable';
import { generateImage } from './generate-image';
import { defineMediaCleanup } from './media-cleanup';
import type { MediaDependencies } from './media-dependencies';
import { createUploadUrl, getMediaUrls } from './media-urls';

export type { MediaDependencies };

export function createMediaFunctions(getDependencies: () => MediaDependencies): object {
  const photoCleanup = defineMediaCleanup(
    getDependencies,
    'diaryEntries',
    (entry) => entry.photoKeys,
  );
  const imageCleanup = defineMediaCleanup(getDependencies, 'generatedImages', (image) => [
    image.imageKey,
  ]);
  return {
    createUploadUrl: defineUserCallable(
      getDependencies,
      createUploadUrlRequestSchema,
      createUploadUrl,
    ),
    getMediaUrls: defineUserCallable(getDependencies, getMediaUrlsRequestSchema, getMediaUrls),
    generateImage: defineUserCallable(getDependencies, generateImageRequestSchema, generateImage, {
      timeoutSeconds: GENERATE_IMAGE_TIMEOUT_SEC,
      memory: '512MiB',
      concurrency: 20,
    }),
    deleteEntryPhotos: photoCleanup.onDelete,
    deleteRemovedPhotos: photoCleanup.onUpdate,
    deleteImageFile: imageCleanup.onDelete,
  };
}
