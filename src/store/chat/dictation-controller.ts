import type { Services } from '@/services/services';
import type { RecognitionError, RecognitionSession } from '@/services/speech/speech-recognizer';
import { previewActions } from '@core/assistant/preview-actions';
import { joinTexts } from '@core/formatting/join-texts';
import { MAX_MESSAGE_LENGTH } from '@core/limits';
import type { UserProfile } from '@core/records/user-profile';

import type { AppStore } from '../types';

import {
  contextDateCleared,
  draftSpoken,
  draftTyped,
  selectContextDate,
  selectDraft,
} from './chat-slice';
import { sendDraft } from './send-thunks';

const SEND_ON_SILENCE_DELAY_MS = 2_000;
/** Closes a microphone that was left open. The text stays in the draft. */
const IDLE_TIMEOUT_MS = 90_000;

export type DictationNotice = RecognitionError | 'noSpeech' | 'lengthLimit';

interface DictationCallbacks {
  onLevel: (level: number) => void;
  onEnd: (notice: DictationNotice | null) => void;
}

/** One press of the mic: appends speech to the draft, then sends, keeps or discards it. */
export class DictationController {
  private readonly session: RecognitionSession;
  /** The draft without this dictation's transcript. */
  private baseDraft: string;
  private lastWrittenDraft: string;
  private transcript = '';
  private phase: 'listening' | 'finishing' | 'ended' = 'listening';
  private isHeld = false;
  private silenceTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: AppStore,
    private readonly services: Services,
    private readonly profile: UserProfile,
    private readonly callbacks: DictationCallbacks,
  ) {
    this.baseDraft = selectDraft(store.getState());
    this.lastWrittenDraft = this.baseDraft;
    services.speechSynthesizer.stopSpeaking();
    services.haptics.playImpact();
    this.restartSilenceTimer();
    this.session = services.speechRecognizer.startRecognition({
      language: profile.language,
      contextualStrings: [profile.assistantName, profile.userCallName],
      onLevel: callbacks.onLevel,
      onTranscript: (transcript) => this.handleTranscript(transcript),
      onEnd: (error) => this.handleRecognitionEnd(error),
    });
  }

  /** While the mic is held, only its release sends. */
  markHeld(): void {
    this.isHeld = true;
  }

  /** Waits for the final transcript and sends it, unless the user reviews before sending. */
  finish(): void {
    if (this.phase !== 'listening') return;
    this.phase = 'finishing';
    this.session.stop();
  }

  /** Stops at once and leaves the transcript in the draft. */
  interrupt(notice: DictationNotice | null = null): void {
    if (this.phase !== 'listening') return;
    this.session.abort();
    this.endDictation(notice);
  }

  /** Stops at once and restores the draft. */
  cancel(): void {
    if (this.phase === 'ended') return;
    this.session.abort();
    this.updateBaseDraft();
    this.store.dispatch(draftTyped(this.baseDraft));
    this.store.dispatch(contextDateCleared());
    this.endDictation(null);
  }

  private handleTranscript(transcript: string): void {
    if (transcript === this.transcript) return;
    this.transcript = transcript;
    this.restartSilenceTimer();
    this.updateBaseDraft();
    const draft = joinTexts(this.baseDraft, transcript);
    this.lastWrittenDraft = draft.slice(0, Math.max(MAX_MESSAGE_LENGTH, this.baseDraft.length));
    this.store.dispatch(draftSpoken(this.lastWrittenDraft));
    if (draft.length >= MAX_MESSAGE_LENGTH) this.interrupt('lengthLimit');
  }

  /** A message that the server refuses during dictation returns to the start of the draft. */
  private updateBaseDraft(): void {
    const draft = selectDraft(this.store.getState());
    if (draft === this.lastWrittenDraft) return;
    const returnedText = draft.slice(0, draft.length - this.lastWrittenDraft.trim().length);
    this.baseDraft = joinTexts(returnedText, this.baseDraft);
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(() => this.handleSilence(), SEND_ON_SILENCE_DELAY_MS);
  }

  private handleSilence(): void {
    if (!this.isHeld && this.isCommandComplete()) return this.finish();
    this.silenceTimer = setTimeout(() => this.interrupt('interrupted'), IDLE_TIMEOUT_MS);
  }

  private isCommandComplete(): boolean {
    const state = this.store.getState();
    const context = {
      profile: this.profile,
      now: this.services.getNow(),
      contextDate: selectContextDate(state),
    };
    return this.transcript !== '' && previewActions(selectDraft(state), context).isComplete;
  }

  private handleRecognitionEnd(error: RecognitionError | null): void {
    if (error) return this.endDictation(error);
    if (this.transcript === '') return this.endDictation('noSpeech');
    if (!this.profile.reviewBeforeSending) void this.store.dispatch(sendDraft());
    this.endDictation(null);
  }

  private endDictation(notice: DictationNotice | null): void {
    this.phase = 'ended';
    clearTimeout(this.silenceTimer);
    this.callbacks.onEnd(notice);
  }
}
