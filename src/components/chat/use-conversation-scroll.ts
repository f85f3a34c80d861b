import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

import type { Message } from '@core/records/message';

interface ConversationScroll {
  listRef: RefObject<FlatList<Message> | null>;
  handleListLayout: (event: LayoutChangeEvent) => void;
  /** Scrolls to the first line of a message that is taller than the list, once for each message. */
  revealMessageStart: (messageId: string, event: LayoutChangeEvent) => void;
}

/** Scrolls the inverted conversation to its end whenever the user sends a message. */
export function useConversationScroll(outgoingMessageId: string | undefined): ConversationScroll {
  const listRef = useRef<FlatList<Message>>(null);
  const listHeightRef = useRef(Infinity);
  const revealedIdRef = useRef<string>(null);

  useEffect(() => {
    if (outgoingMessageId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [outgoingMessageId]);

  return {
    listRef,
    handleListLayout({ nativeEvent }) {
      listHeightRef.current = nativeEvent.layout.height;
    },
    revealMessageStart(messageId, { nativeEvent }) {
      const offset = nativeEvent.layout.height - listHeightRef.current;
      if (offset > 0 && revealedIdRef.current !== messageId)
        listRef.current?.scrollToOffset({ offset });
      revealedIdRef.current = messageId;
    },
  };
}
