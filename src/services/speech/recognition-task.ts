import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';

import { joinTexts } from '@core/formatting/join-texts';

import type { RecognitionOptions } from './speech-recognizer';

/** How long to wait for `end` after `stop` or an error. One iOS setup failure never emits it. */
const END_TIMEOUT_MS = 2_000;
/** `volumechange` reports roughly -2 to 10; values below 0 are inaudible. */
const MAX_VOLUME = 10;

interface TaskCallbacks extends Pick<RecognitionOptions, 'onTranscript' | 'onLevel'> {
  onEnd: (result: { transcript: string; errorCode: string | null }) => void;
}

/** iOS starts asynchronously, so an aborted task can still start and hold the microphone. */
let lateStartSubscription: { remove(): void } | undefined;

/** One run of the native recognizer, from `start` to `end`. */
export class RecognitionTask {
  private finalTranscript = '';
  private interimTranscript = '';
  private errorCode: string | null = null;
  private isEndExpected = false;
  private endTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly subscriptions: { remove(): void }[];

  constructor(
    options: ExpoSpeechRecognitionOptions,
    private readonly callbacks: TaskCallbacks,
  ) {
    lateStartSubscription?.remove();
    this.subscriptions = [
      ExpoSpeechRecognitionModule.addListener('start', () => {
        this.isEndExpected = true;
      }),
      ExpoSpeechRecognitionModule.addListener('result', (event) => this.handleResult(event)),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => this.handleError(error)),
      ExpoSpeechRecognitionModule.addListener('end', () => this.handleEnd()),
      ExpoSpeechRecognitionModule.addListener('volumechange', ({ value }) =>
        callbacks.onLevel(Math.min(Math.max(value / MAX_VOLUME, 0), 1)),
      ),
    ];
    ExpoSpeechRecognitionModule.start(options);
  }

  stop(): void {
    this.expectEnd();
    ExpoSpeechRecognitionModule.stop();
  }

  abort(): void {
    this.removeListeners();
    lateStartSubscription?.remove();
    lateStartSubscription = ExpoSpeechRecognitionModule.addListener('start', () =>
      ExpoSpeechRecognitionModule.abort(),
    );
    ExpoSpeechRecognitionModule.abort();
  }

  private getTranscript(): string {
    return joinTexts(this.finalTranscript, this.interimTranscript);
  }

  private handleResult({ isFinal, results }: ExpoSpeechRecognitionResultEvent): void {
    // An empty result must not erase the words that the last interim result reported.
    this.interimTranscript = results[0]?.transcript.trim() || this.interimTranscript;
    if (isFinal) {
      this.finalTranscript = this.getTranscript();
      this.interimTranscript = '';
    }
    this.callbacks.onTranscript(this.getTranscript());
  }

  private handleError(errorCode: string): void {
    if (errorCode === 'aborted') return;
    this.errorCode = errorCode;
    this.expectEnd();
  }

  /** An `end` that precedes this task's own events belongs to an earlier, aborted task. */
  private handleEnd(): void {
    if (!this.isEndExpected) return;
    this.removeListeners();
    this.callbacks.onEnd({ transcript: this.getTranscript(), errorCode: this.errorCode });
  }

  private expectEnd(): void {
    this.isEndExpected = true;
    this.endTimer ??= setTimeout(() => {
      this.abort();
      this.handleEnd();
    }, END_TIMEOUT_MS);
  }

  private removeListeners(): void {
    clearTimeout(this.endTimer);
    for (const subscription of this.subscriptions.splice(0)) subscription.remove();
  }
}
