import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';

import { QueryBoundary } from '@/components/sync/query-boundary';
import { AppText } from '@/components/ui/app-text';
import { Skeleton } from '@/components/ui/skeleton';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { usePagedRecordQuery } from '@/hooks/use-paged-record-query';
import { useProfile } from '@/hooks/use-profile';
import { useAppSelector } from '@/hooks/use-store';
import { selectOutgoingMessages } from '@/store/chat/chat-slice';
import type { QueryStatus } from '@/store/record-selectors';
import { buildRecentMessagesQuery } from '@core/queries/messages';
import { getReplyId, type Message } from '@core/records/message';
import { toLocalDate } from '@core/scheduling/local-time';

import { AssistantMessage } from './assistant-message';
import { OutgoingBubble } from './outgoing-bubble';
import { useConversationScroll } from './use-conversation-scroll';
import { useReplyAnnouncement } from './use-reply-announcement';
import { UserBubble } from './user-bubble';

export const MESSAGE_PAGE_SIZE = 30;

function ListCaption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textMuted" className="pt-3 text-center">
      {text}
    </AppText>
  );
}

interface MessageRowProps {
  message: Message;
  previousMessage: Message | undefined;
  isLatest: boolean;
}

const MessageRow = memo(function MessageRow({
  message,
  previousMessage,
  isLatest,
}: MessageRowProps): ReactElement {
  const formatter = useDateFormatter();
  const { timeZone } = useProfile();
  const date = toLocalDate(message.createdAt, timeZone);
  const isFirstOfDay =
    !previousMessage || toLocalDate(previousMessage.createdAt, timeZone) !== date;
  const isReplyToPrevious =
    previousMessage !== undefined && getReplyId(previousMessage.id) === message.id;

  return (
    <View className="gap-3 pt-3">
      {isFirstOfDay && <ListCaption text={formatter.formatDay(date, 'long')} />}
      {message.role === 'user' ? (
        <UserBubble text={message.text} />
      ) : (
        <AssistantMessage
          message={message}
          userMessage={isReplyToPrevious ? previousMessage : undefined}
          isLatest={isLatest}
        />
      )}
    </View>
  );
});

function EarlierPageStatus({ status }: { status: QueryStatus }): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'ready') return null;
  return status === 'loading' ? (
    <Skeleton cardCount={1} />
  ) : (
    <ListCaption text={t('chat.earlierMessagesUnavailable')} />
  );
}

/** The conversation, newest at the bottom. The list is inverted, so its header is below its footer. */
export const MessageList = memo(function MessageList(): ReactElement {
  const {
    records: messages,
    status,
    pageStatus,
    retry,
    loadMore,
  } = usePagedRecordQuery(buildRecentMessagesQuery, MESSAGE_PAGE_SIZE);
  const outgoingMessages = useAppSelector(selectOutgoingMessages);
  const { listRef, handleListLayout, revealMessageStart } = useConversationScroll(
    outgoingMessages.at(-1)?.messageId,
  );
  useReplyAnnouncement(outgoingMessages.at(-1));

  function renderMessage({ item, index }: ListRenderItemInfo<Message>): ReactElement {
    return (
      <View onLayout={(event) => index === 0 && revealMessageStart(item.id, event)}>
        <MessageRow
          message={item}
          previousMessage={messages[index + 1]}
          isLatest={index === 0 && outgoingMessages.length === 0}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      onLayout={handleListLayout}
      inverted
      data={messages}
      renderItem={renderMessage}
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerClassName="px-gutter py-2"
      ListHeaderComponent={
        <View>
          {outgoingMessages.map((message) => (
            <OutgoingBubble key={message.messageId} message={message} />
          ))}
        </View>
      }
      ListFooterComponent={
        <QueryBoundary status={status} onRetry={retry}>
          <EarlierPageStatus status={pageStatus} />
        </QueryBoundary>
      }
    />
  );
});
