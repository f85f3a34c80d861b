import type { MeetingSummarizer } from './meeting-summarizer';
import type { Transcriber } from './transcriber';
import type { BaseDependencies } from '../common/dependencies';
import type { MediaStore } from '../media/media-store';

export interface MeetingDependencies extends BaseDependencies {
  mediaStore: MediaStore;
  transcriber: Transcriber;
  meetingSummarizer: MeetingSummarizer;
}
