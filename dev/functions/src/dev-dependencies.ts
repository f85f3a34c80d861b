import {
  createConfiguredImageGenerator,
  createConfiguredLanguageModel,
  createConfiguredTranscriber,
} from '../../../functions/src/configured-adapters';
import type { Dependencies } from '../../../functions/src/create-functions';
import { createModelPromptModerator } from '../../../functions/src/media/model-prompt-moderator';
import { createModelMeetingSummarizer } from '../../../functions/src/meetings/model-meeting-summarizer';
import { emulatorDependencies } from '../../admin-app';
import { diskMediaStore } from '../../fakes/disk-media-store';
import { fakeImageGenerator } from '../../fakes/fake-image-generator';
import { fakeMeetingSummarizer } from '../../fakes/fake-meeting-summarizer';
import { fakePromptModerator } from '../../fakes/fake-prompt-moderator';
import { createFakePushSender } from '../../fakes/fake-push-sender';
import { fakeReceiptVerifier } from '../../fakes/fake-receipt';
import { fakeTranscriber } from '../../fakes/fake-transcriber';

import { devLoginConfig } from './dev-login-config';

/** Uses the real adapter for each AI server whose address is set, and a stand-in for everything else. */
export function createDevDependencies(): Dependencies {
  const { env } = process;
  const languageModel = env.MODEL_BASE_URL
    ? createConfiguredLanguageModel(env.MODEL_API_KEY)
    : null;
  return {
    ...emulatorDependencies,
    imageGenerator: env.IMAGE_BASE_URL
      ? createConfiguredImageGenerator(env.IMAGE_API_KEY)
      : fakeImageGenerator,
    languageModel,
    loginConfig: devLoginConfig,
    mediaStore: diskMediaStore,
    meetingSummarizer: languageModel
      ? createModelMeetingSummarizer(languageModel)
      : fakeMeetingSummarizer,
    promptModerator: languageModel
      ? createModelPromptModerator(languageModel)
      : fakePromptModerator,
    pushService: createFakePushSender(emulatorDependencies.firestore),
    receiptVerifier: fakeReceiptVerifier,
    transcriber: env.TRANSCRIPTION_URL
      ? createConfiguredTranscriber(env.TRANSCRIPTION_API_KEY)
      : fakeTranscriber,
  };
}
