import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { expoSpeechRecognizer } from '@/services/speech/expo-speech-recognizer';
import type {
  RecognitionOptions,
  RecognitionSession,
  SpeechRecognizer,
} from '@/services/speech/speech-recognizer';

import { createPreviewPermission } from './preview-permission';
import { readPreviewSetting } from './preview-settings';
import { getNextSampleSentence, playSentence } from './sample-recognition';

// An automated browser has the API, but no microphone or recognition service behind it.
let isBrowserRecognitionUsable =
  ExpoSpeechRecognitionModule.isRecognitionAvailable() && !navigator.webdriver;

function playNextSample(options: RecognitionOptions): RecognitionSession {
  return playSentence(getNextSampleSentence(options.language), options);
}

/** Some browsers reveal only by failing that they cannot recognize speech; a sample then takes over. */
function startBrowserRecognition(options: RecognitionOptions): RecognitionSession {
  let hasTranscript = false;
  let session = expoSpeechRecognizer.startRecognition({
    ...options,
    onTranscript(transcript) {
      hasTranscript = true;
      options.onTranscript(transcript);
      // The Web Speech API reports no input level.
      options.onLevel(0.4 + Math.random() * 0.6);
    },
    onEnd(error) {
      if (error === null || hasTranscript) return options.onEnd(error);
      isBrowserRecognitionUsable = false;
      session = playNextSample(options);
    },
  });
  return { stop: () => session.stop(), abort: () => session.abort() };
}

export const webSpeechRecognizer: SpeechRecognizer = {
  ...createPreviewPermission('microphone'),
  startRecognition(options) {
    const chosenSentence = readPreviewSetting('sentence');
    if (chosenSentence !== null) return playSentence(chosenSentence, options);
    return isBrowserRecognitionUsable ? startBrowserRecognition(options) : playNextSample(options);
  },
};
