import type { Language } from '@core/records/fields';

export interface SpeechSynthesizer {
  speakText(text: string, language: Language): void;
  stopSpeaking(): void;
}
