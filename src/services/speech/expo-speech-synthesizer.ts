import * as Speech from 'expo-speech';

import { SPEECH_LOCALES } from './speech-recognizer';
import type { SpeechSynthesizer } from './speech-synthesizer';

export const expoSpeechSynthesizer: SpeechSynthesizer = {
  speakText(text, language) {
    // Recognition leaves the app's iOS audio session in a mode that plays very quietly.
    Speech.speak(text, { language: SPEECH_LOCALES[language], useApplicationAudioSession: false });
  },
  stopSpeaking: () => void Speech.stop(),
};
