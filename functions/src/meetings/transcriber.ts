import type { Language } from '@core/records/fields';
import type { TranscriptLine } from '@core/records/meeting';

export interface TranscriptionRequest {
  /** The bytes of an `.m4a` file. */
  audio: ArrayBuffer;
  language: Language;
}

/** Each `startSec` counts from the start of the request's audio. */
export type TranscriptionResult = { ok: true; lines: TranscriptLine[] } | { ok: false };

export interface Transcriber {
  transcribeAudio(request: TranscriptionRequest): Promise<TranscriptionResult>;
}
