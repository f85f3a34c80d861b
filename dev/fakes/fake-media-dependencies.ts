import type { MediaDependencies } from '../../functions/src/media/media-dependencies';
import { emulatorDependencies } from '../admin-app';

import { diskMediaStore } from './disk-media-store';
import { fakeImageGenerator } from './fake-image-generator';
import { fakePromptModerator } from './fake-prompt-moderator';

/** For seeds and tests that call a media handler in their own process. */
export const fakeMediaDependencies: MediaDependencies = {
  ...emulatorDependencies,
  imageGenerator: fakeImageGenerator,
  mediaStore: diskMediaStore,
  promptModerator: fakePromptModerator,
};
