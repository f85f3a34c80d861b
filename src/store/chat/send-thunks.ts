import { MAX_MESSAGE_LENGTH } from '@core/limits';
import type { Message } from '@core/records/message';

import { documentsReceived } from '../cache/collection-cache';
import { requestImage } from '../images/image-thunks';
import { flushMutationQueue } from '../queue/queue-thunks';
import { selectProfile } from '../record-selectors';
import { selectIsOnline } from '../session-slice';
import type { AppThunk } from '../types';

import {
  draftCleared,
  limitPromptRequested,
  messageDelivered,
  messageQueued,
  messageReturnedToDraft,
  type OutgoingMessage,
  selectOutgoingMessages,
  selectSendingMessageIds,
  sendAttemptEnded,
} from './chat-slice';

function presentReply(reply: Message, isSpoken: boolean): AppThunk {
  return (dispatch, getState, { services }) => {
    const profile = selectProfile(getState());
    services.haptics.playSuccess();
    if (isSpoken && profile?.readRepliesAloud)
      services.speechSynthesizer.speakText(reply.text, profile.language);
    for (const { type, id, title } of reply.actionRefs) {
      if (type === 'image') void dispatch(requestImage({ imageId: id, prompt: title }));
    }
  };
}

function deliverMessage(message: OutgoingMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { isSpoken, ...request } = message;
    // The assistant reads the server's records, so pending edits and settings go first.
    const isSynced = selectIsOnline(getState()) && (await dispatch(flushMutationQueue()));
    const result = isSynced ? await services.api.call('chat', request) : null;

    if (result?.ok) {
      dispatch(documentsReceived(result.data.documents));
      dispatch(messageDelivered(request.messageId));
      dispatch(presentReply(result.data.reply, isSpoken));
      return;
    }
    services.haptics.playWarning();
    if (result?.code === 'resource-exhausted') {
      dispatch(messageReturnedToDraft(message));
      dispatch(limitPromptRequested());
    }
  };
}

/** Messages go one at a time, so that a follow-up never overtakes the message that it refers to. */
export function enqueueMessage(message: OutgoingMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushStorage }) => {
    const isSenderRunning = selectSendingMessageIds(getState()).length > 0;
    dispatch(messageQueued(message));
    void flushStorage();
    if (isSenderRunning) return;

    while (selectSendingMessageIds(getState()).length > 0) {
      const [nextId] = selectSendingMessageIds(getState());
      const nextMessage = selectOutgoingMessages(getState()).find(
        ({ messageId }) => messageId === nextId,
      );
      if (nextMessage) await dispatch(deliverMessage(nextMessage));
      dispatch(sendAttemptEnded());
    }
  };
}

export function sendMessage(
  content: Pick<OutgoingMessage, 'text' | 'isSpoken' | 'contextDate'>,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) => {
    services.haptics.playImpact();
    return dispatch(
      enqueueMessage({ ...content, messageId: services.createId(), sentAt: services.getNow() }),
    );
  };
}

export function isSendableText(text: string): boolean {
  return text.trim() !== '' && text.length <= MAX_MESSAGE_LENGTH;
}

/** A draft that is blank, too long or written offline stays in the text field. */
export function sendDraft(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { draft, isDraftSpoken, contextDate } = getState().chat;
    if (!isSendableText(draft) || !selectIsOnline(getState())) return;
    dispatch(draftCleared());
    await dispatch(sendMessage({ text: draft.trim(), isSpoken: isDraftSpoken, contextDate }));
  };
}
