import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { joinTexts } from '@core/formatting/join-texts';

import { createExpoPermission } from '../expo-permission';

import { RecognitionTask } from './recognition-task';
import {
  type RecognitionError,
  type RecognitionOptions,
  type RecognitionSession,
  SPEECH_LOCALES,
  type SpeechRecognizer,
} from './speech-recognizer';

const SILENCE_ERROR_CODES = ['no-speech', 'speech-timeout'];
const UNAVAILABLE_ERROR_CODES = ['not-allowed', 'service-not-allowed', 'language-not-supported'];

/** Recognizes Korean without a downloaded model. app.config.ts declares it. */
const ANDROID_NETWORK_SERVICE = 'com.google.android.tts';
const ANDROID_13_API_LEVEL = 33;
/** iOS ends a task with an error at about one minute. */
const TASK_LIMIT_THRESHOLD_MS = 55_000;
const MAX_CONSECUTIVE_SILENT_TASK_COUNT = 20;
const LEVEL_INTERVAL_MS = 100;
const KEEP_AWAKE_TAG = 'dictation';

function buildNativeOptions({
  language,
  contextualStrings,
}: RecognitionOptions): ExpoSpeechRecognitionOptions {
  const isAndroid12OrLower = Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL;
  return {
    lang: SPEECH_LOCALES[language],
    contextualStrings,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
    continuous: !isAndroid12OrLower,
    // Keeps `rawText` verbatim. Android 12 fails to start with a key that it does not know.
    androidIntentOptions: isAndroid12OrLower ? undefined : { EXTRA_MASK_OFFENSIVE_WORDS: false },
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
  };
}

/** Returns a function that undoes what recognition does to the iOS audio session. */
function saveIosAudioSession(): () => void {
  const category = ExpoSpeechRecognitionModule.getAudioSessionCategoryAndOptionsIOS();
  return () => {
    try {
      ExpoSpeechRecognitionModule.setCategoryIOS(category);
      ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, {
        notifyOthersOnDeactivation: true,
      });
    } catch (error) {
      console.warn('Restoring the iOS audio session failed', error);
    }
  };
}

/** Chains recognition tasks, because the system ends one on silence or after a minute. */
class ContinuousRecognition implements RecognitionSession {
  private transcript = '';
  private silentTaskCount = 0;
  private isStopRequested = false;
  private androidService: string | undefined;
  private task: RecognitionTask;
  private readonly restoreAudioSession = Platform.OS === 'ios' ? saveIosAudioSession() : null;

  constructor(private readonly options: RecognitionOptions) {
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(console.warn);
    this.task = this.startTask();
  }

  stop(): void {
    this.isStopRequested = true;
    this.task.stop();
  }

  abort(): void {
    // The native abort is asynchronous, and iOS rejects deactivating an audio session that is in use.
    const subscription = ExpoSpeechRecognitionModule.addListener('end', () => {
      subscription.remove();
      this.releaseDevice();
    });
    this.task.abort();
  }

  private startTask(): RecognitionTask {
    const startMs = Date.now();
    return new RecognitionTask(
      {
        ...buildNativeOptions(this.options),
        androidRecognitionServicePackage: this.androidService,
      },
      {
        onLevel: this.options.onLevel,
        onTranscript: (transcript) =>
          this.options.onTranscript(joinTexts(this.transcript, transcript)),
        onEnd: ({ transcript, errorCode }) => {
          this.transcript = joinTexts(this.transcript, transcript);
          this.silentTaskCount = transcript ? 0 : this.silentTaskCount + 1;
          this.handleTaskEnd(errorCode, Date.now() - startMs);
        },
      },
    );
  }

  private handleTaskEnd(errorCode: string | null, durationMs: number): void {
    if (this.isStopRequested) return this.endSession(null);
    if (this.silentTaskCount >= MAX_CONSECUTIVE_SILENT_TASK_COUNT)
      return this.endSession('interrupted');

    if (
      errorCode === 'language-not-supported' &&
      Platform.OS === 'android' &&
      !this.androidService
    ) {
      this.androidService = ANDROID_NETWORK_SERVICE;
    } else {
      const error = classifyError(errorCode, durationMs);
      if (error) return this.endSession(error);
    }
    this.task = this.startTask();
  }

  private endSession(error: RecognitionError | null): void {
    this.releaseDevice();
    this.options.onEnd(error);
  }

  private releaseDevice(): void {
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(console.warn);
    this.restoreAudioSession?.();
  }
}

/** Returns null for a routine end, after which listening continues. */
function classifyError(errorCode: string | null, durationMs: number): RecognitionError | null {
  if (errorCode === null || SILENCE_ERROR_CODES.includes(errorCode)) return null;
  if (UNAVAILABLE_ERROR_CODES.includes(errorCode)) return 'unavailable';
  const hasReachedTaskLimit = durationMs >= TASK_LIMIT_THRESHOLD_MS && errorCode !== 'interrupted';
  return hasReachedTaskLimit ? null : 'interrupted';
}

export const expoSpeechRecognizer: SpeechRecognizer = {
  ...createExpoPermission({
    getResponse: () => ExpoSpeechRecognitionModule.getPermissionsAsync(),
    requestResponse: () => ExpoSpeechRecognitionModule.requestPermissionsAsync(),
  }),
  startRecognition: (options) => new ContinuousRecognition(options),
};
