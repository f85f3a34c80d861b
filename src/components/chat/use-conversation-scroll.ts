import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

import type { Message } from '@core/records/message';

interface ConversationScroll {
  listRef: RefObject<FlatList<Message> | null>;
  handleListLayout: (event: LayoutChangeEvent) => void;
  /** Scrolls once to the latest message: to its first line if it is taller than the list. */
  revealMessageStart: (messageId: string, event: LayoutChangeEvent) => void;
}

/** Scrolls the inverted conversation to its end whenever the user sends a message. */
export function useConversationScroll(outgoingMessageId: string | undefined): ConversationScroll {
  const listRef = useRef<FlatList<Message>>(null);
  const listHeightRef = useRef(Infinity);
  const revealedIdRef = useRef<string>(null);

  useEffect(() => {
    if (outgoingMessageId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [outgoingMessageId]);

  return {
    listRef,
    handleListLayout({ nativeEvent }) {
      listHeightRef.current = nativeEvent.layout.height;
    },
    revealMessageStart(messageId, { nativeEvent }) {
      if (revealedIdRef.current === messageId) return;
      revealedIdRef.current = messageId;
      const offset = Math.max(nativeEvent.layout.height - listHeightRef.current, 0);
      listRef.current?.scrollToOffset({ offset, animated: false });
    },
  };
}
