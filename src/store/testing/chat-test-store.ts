import type { RecognitionOptions } from '@/services/speech/speech-recognizer';
import { buildMessage } from '@core/testing/builders';

import { createTestStore, type TestStore } from './test-store';

interface ChatTestStore extends TestStore {
  /** Answers "Done." unless a test overrides it. */
  callApi: jest.Mock;
  speakText: jest.Mock;
  /** The callbacks through which the running recognition reports. */
  getRecognition: () => RecognitionOptions | undefined;
}

export async function createChatTestStore(): Promise<ChatTestStore> {
  const reply = buildMessage({ role: 'assistant', text: 'Done.' });
  const callApi = jest.fn().mockResolvedValue({ ok: true, data: { reply, documents: [] } });
  const speakText = jest.fn();
  const startRecognition = jest.fn((options: RecognitionOptions) => ({
    stop: () => options.onEnd(null),
    abort: jest.fn(),
  }));

  const testStore = await createTestStore({
    api: { call: callApi },
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() },
    speechRecognizer: { startRecognition, getPermission: jest.fn(), requestPermission: jest.fn() },
    speechSynthesizer: { speakText, stopSpeaking: jest.fn() },
  });
  return Object.assign(testStore, {
    callApi,
    speakText,
    getRecognition: () => startRecognition.mock.lastCall?.[0],
  });
}
