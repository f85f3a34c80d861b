import type { Language } from '@core/records/fields';

import type { PermissionSource } from '../permission';

export const SPEECH_LOCALES: Record<Language, string> = { en: 'en-US', ko: 'ko-KR' };

/** `interrupted` is worth a retry; with `unavailable` the user has to type. */
export type RecognitionError = 'interrupted' | 'unavailable';

export interface RecognitionOptions {
  language: Language;
  /** Names that the recognizer should prefer. */
  contextualStrings: string[];
  /** Receives everything recognized since the start, across segments and restarts. */
  onTranscript: (transcript: string) => void;
  /** Receives the input level, from 0 to 1. */
  onLevel: (level: number) => void;
  /** Called once, after `stop` or a failure. It is not called after `abort`. */
  onEnd: (error: RecognitionError | null) => void;
}

export interface RecognitionSession {
  /** Stops listening and waits for the final result. */
  stop(): void;
  abort(): void;
}

export interface SpeechRecognizer extends PermissionSource {
  /** Listens until the session is stopped, aborted or fails. */
  startRecognition(options: RecognitionOptions): RecognitionSession;
}
