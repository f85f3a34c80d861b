import { useState } from 'react';

import { useAnnouncement } from '@/components/ui/use-announcement';
import { useProfile } from '@/hooks/use-profile';
import { useAppSelector } from '@/hooks/use-store';
import type { OutgoingMessage } from '@/store/chat/chat-slice';
import { selectRecord } from '@/store/record-selectors';
import { getReplyId } from '@core/records/message';

/** Has a screen reader speak the reply to the last outgoing message, unless the app reads it aloud. */
export function useReplyAnnouncement(outgoingMessage: OutgoingMessage | undefined): void {
  const { readRepliesAloud } = useProfile();
  // A message stops being outgoing before its reply is rendered.
  const [sentMessage, setSentMessage] = useState(outgoingMessage);
  if (outgoingMessage && outgoingMessage !== sentMessage) setSentMessage(outgoingMessage);

  const replyText = useAppSelector(
    (state) =>
      sentMessage && selectRecord(state, 'messages', getReplyId(sentMessage.messageId))?.text,
  );
  const isReadAloud = readRepliesAloud && sentMessage?.isSpoken;
  useAnnouncement(isReadAloud ? undefined : replyText);
}
