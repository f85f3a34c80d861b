import type { BaseDependencies } from '../common/dependencies';
import type { MediaStore } from '../media/media-store';

import type { MeetingSummarizer } from './meeting-summarizer';
import type { Transcriber } from './transcriber';

export interface MeetingDependencies extends BaseDependencies {
  mediaStore: MediaStore;
  transcriber: Transcriber;
  meetingSummarizer: MeetingSummarizer;
}
