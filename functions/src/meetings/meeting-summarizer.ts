import type { Language } from '@core/records/fields';

export interface MeetingNotes {
  title: string;
  summary: string;
  keyPoints: string[];
  decisions: string[];
  todos: string[];
}

export interface MeetingSummarizer {
  /** `lines` is not empty. Rejects with a `ProcessingError` when no notes can be written. */
  summarizeTranscript(lines: string[], language: Language): Promise<MeetingNotes>;
}
