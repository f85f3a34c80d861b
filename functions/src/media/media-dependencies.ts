import type { BaseDependencies } from '../common/dependencies';

import type { ImageGenerator } from './image-generator';
import type { MediaStore } from './media-store';
import type { PromptModerator } from './prompt-moderator';

export interface MediaDependencies extends BaseDependencies {
  imageGenerator: ImageGenerator;
  mediaStore: MediaStore;
  promptModerator: PromptModerator;
}
