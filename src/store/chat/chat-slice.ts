import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ChatRequest } from '@core/api/chat';
import { joinTexts } from '@core/formatting/join-texts';
import type { LocalDate } from '@core/records/fields';

/** A message that the server has not answered yet. */
export interface OutgoingMessage extends ChatRequest {
  isSpoken: boolean;
}

interface ChatState {
  /** The text field. Dictation writes here too, so a transcript survives a relaunch. */
  draft: string;
  isDraftSpoken: boolean;
  /** The day that the next message is about. */
  contextDate: LocalDate | null;
  outgoingMessages: OutgoingMessage[];
  /** In sending order. Not persisted: an outgoing message that is not listed has failed. */
  sendingMessageIds: string[];
  isDictationRequested: boolean;
  isLimitPromptRequested: boolean;
}

const EMPTY_DRAFT = { draft: '', isDraftSpoken: false, contextDate: null };

const initialState: ChatState = {
  ...EMPTY_DRAFT,
  outgoingMessages: [],
  sendingMessageIds: [],
  isDictationRequested: false,
  isLimitPromptRequested: false,
};

function removeOutgoingMessage(state: ChatState, messageId: string): void {
  state.outgoingMessages = state.outgoingMessages.filter(
    (message) => message.messageId !== messageId,
  );
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    draftTyped(state, { payload: draft }: PayloadAction<string>) {
      state.draft = draft;
      state.isDraftSpoken &&= draft !== '';
    },
    draftSpoken(state, { payload: draft }: PayloadAction<string>) {
      state.draft = draft;
      state.isDraftSpoken = true;
    },
    draftCleared: (state) => ({ ...state, ...EMPTY_DRAFT }),
    contextDateCleared(state) {
      state.contextDate = null;
    },
    dictationRequested(state, { payload: contextDate }: PayloadAction<LocalDate | null>) {
      state.isDictationRequested = true;
      state.contextDate = contextDate;
    },
    dictationRequestHandled(state) {
      state.isDictationRequested = false;
    },
    messageQueued(state, { payload: message }: PayloadAction<OutgoingMessage>) {
      removeOutgoingMessage(state, message.messageId);
      state.outgoingMessages.push(message);
      state.sendingMessageIds.push(message.messageId);
    },
    sendAttemptEnded(state) {
      state.sendingMessageIds.shift();
    },
    messageDelivered(state, { payload: messageId }: PayloadAction<string>) {
      removeOutgoingMessage(state, messageId);
    },
    messageReturnedToDraft(state, { payload: message }: PayloadAction<OutgoingMessage>) {
      removeOutgoingMessage(state, message.messageId);
      state.draft = joinTexts(message.text, state.draft);
      state.isDraftSpoken = message.isSpoken;
      state.contextDate = message.contextDate ?? null;
    },
    limitPromptRequested(state) {
      state.isLimitPromptRequested = true;
    },
    limitPromptShown(state) {
      state.isLimitPromptRequested = false;
    },
  },
  selectors: {
    selectDraft: (state) => state.draft,
    selectContextDate: (state) => state.contextDate,
    selectOutgoingMessages: (state) => state.outgoingMessages,
    selectSendingMessageIds: (state) => state.sendingMessageIds,
    selectIsDictationRequested: (state) => state.isDictationRequested,
    selectIsLimitPromptRequested: (state) => state.isLimitPromptRequested,
  },
});

export const {
  draftTyped,
  draftSpoken,
  draftCleared,
  contextDateCleared,
  dictationRequested,
  dictationRequestHandled,
  messageQueued,
  sendAttemptEnded,
  messageDelivered,
  messageReturnedToDraft,
  limitPromptRequested,
  limitPromptShown,
} = chatSlice.actions;

export const {
  selectDraft,
  selectContextDate,
  selectOutgoingMessages,
  selectSendingMessageIds,
  selectIsDictationRequested,
  selectIsLimitPromptRequested,
} = chatSlice.selectors;
