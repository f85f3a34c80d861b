import { onDocumentDeleted, onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import {
  createUploadUrlRequestSchema,
  GENERATE_IMAGE_TIMEOUT_SEC,
  generateImageRequestSchema,
  getMediaUrlsRequestSchema,
} from '@core/api/media';

import { defineUserCallable } from '../common/callable';

import { deleteUnusedMedia } from './delete-unused-media';
import { generateImage } from './generate-image';
import type { MediaDependencies } from './media-dependencies';
import { createUploadUrl, getMediaUrls } from './media-urls';
import { deleteOrphanedUploads } from './upload-checks';

const ENTRY_TRIGGER_OPTIONS = { document: 'users/{userId}/diaryEntries/{id}', retry: true };
const IMAGE_TRIGGER_OPTIONS = { document: 'users/{userId}/generatedImages/{id}', retry: true };

export function createMediaFunctions(getDependencies: () => MediaDependencies): object {
  return {
    createUploadUrl: defineUserCallable(
      getDependencies,
      createUploadUrlRequestSchema,
      createUploadUrl,
    ),
    getMediaUrls: defineUserCallable(getDependencies, getMediaUrlsRequestSchema, getMediaUrls),
    generateImage: defineUserCallable(getDependencies, generateImageRequestSchema, generateImage, {
      timeoutSeconds: GENERATE_IMAGE_TIMEOUT_SEC,
      concurrency: 20,
    }),
    deleteEntryPhotos: onDocumentDeleted(ENTRY_TRIGGER_OPTIONS, ({ data }) =>
      deleteUnusedMedia(getDependencies().mediaStore, data),
    ),
    deleteRemovedPhotos: onDocumentUpdated(ENTRY_TRIGGER_OPTIONS, ({ data }) =>
      deleteUnusedMedia(getDependencies().mediaStore, data?.before, data?.after),
    ),
    deleteImageFile: onDocumentDeleted(IMAGE_TRIGGER_OPTIONS, ({ data }) =>
      deleteUnusedMedia(getDependencies().mediaStore, data),
    ),
    deleteOrphanedUploads: onSchedule('every 15 minutes', () =>
      deleteOrphanedUploads(getDependencies()),
    ),
  };
}
