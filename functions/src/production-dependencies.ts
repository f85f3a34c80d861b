import { initializeApp } from 'firebase-admin/app';
import { defineSecret } from 'firebase-functions/params';
import path from 'node:path';
import { z } from 'zod';

import { APP_REDIRECT_URI } from '@core/api/login';

import { createBaseDependencies } from './common/admin-dependencies';
import { parseJson } from './common/parse-json';
import { readSetting } from './common/settings';
import {
  createConfiguredImageGenerator,
  createConfiguredLanguageModel,
  createConfiguredTranscriber,
} from './configured-adapters';
import type { Dependencies } from './create-functions';
import { createModelPromptModerator } from './media/model-prompt-moderator';
import { createS3MediaStore } from './media/s3-media-store';
import { createModelMeetingSummarizer } from './meetings/model-meeting-summarizer';

/**
 * One JSON secret, because a deployment cannot leave a declared secret unset. `defineJsonSecret`
 * would quote a malformed value in its error.
 */
export const serviceKeysSecret = defineSecret('SERVICE_KEYS');

const serviceKeysSchema = z.object({
  MEDIA_STORE_ACCESS_KEY_ID: z.string(),
  MEDIA_STORE_SECRET_ACCESS_KEY: z.string(),
  MODEL_API_KEY: z.string().optional(),
  IMAGE_API_KEY: z.string().optional(),
  TRANSCRIPTION_API_KEY: z.string().optional(),
});

const adminApp = initializeApp();

function readServiceKeys(): z.infer<typeof serviceKeysSchema> {
  const keys = parseJson(serviceKeysSecret.value());
  if (keys === null) throw new Error('Secret SERVICE_KEYS is not set or is not valid JSON');
  return serviceKeysSchema.parse(keys);
}

export function createProductionDependencies(): Dependencies {
  const keys = readServiceKeys();
  const languageModel = createConfiguredLanguageModel(keys.MODEL_API_KEY);
  return {
    ...createBaseDependencies(adminApp),
    imageGenerator: createConfiguredImageGenerator(keys.IMAGE_API_KEY),
    languageModel,
    loginConfig: {
      apiKey: readSetting('LOGIN_API_KEY'),
      redirectUris: [APP_REDIRECT_URI],
      pageDirectory: path.join(__dirname, 'login-page'),
    },
    mediaStore: createS3MediaStore({
      endpoint: readSetting('MEDIA_STORE_URL'),
      region: process.env.MEDIA_STORE_REGION,
      accessKeyId: keys.MEDIA_STORE_ACCESS_KEY_ID,
      secretAccessKey: keys.MEDIA_STORE_SECRET_ACCESS_KEY,
    }),
    meetingSummarizer: createModelMeetingSummarizer(languageModel),
    promptModerator: createModelPromptModerator(languageModel),
    pushService: null,
    receiptVerifier: null,
    transcriber: createConfiguredTranscriber(keys.TRANSCRIPTION_API_KEY),
  };
}
