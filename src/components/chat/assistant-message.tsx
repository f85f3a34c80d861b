import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChatImageCard } from '@/components/images/chat-image-card';
import { AlertPermissionBanner } from '@/components/reminders/alert-permission-banner';
import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { useNow } from '@/hooks/use-now';
import { useAppDispatch } from '@/hooks/use-store';
import { sendMessage } from '@/store/chat/send-thunks';
import { type ActionRef, CLARIFICATION_TIMEOUT_MIN, type Message } from '@core/records/message';
import { addInstantMinutes } from '@core/scheduling/local-time';

import { ActionCard } from './action-card';
import { CitedCard } from './cited-card';
import { DiaryOffer } from './diary-offer';

/** The last option is always Cancel. */
function ClarificationOptions({ message }: { message: Message }): ReactElement | null {
  const dispatch = useAppDispatch();
  const isExpired = useNow() >= addInstantMinutes(message.createdAt, CLARIFICATION_TIMEOUT_MIN);
  if (!message.clarification || isExpired) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {message.clarification.options.map((text, index, options) => (
        <Chip
          key={index}
          role="button"
          label={text}
          isHighlighted={index < options.length - 1}
          onPress={() => dispatch(sendMessage({ text, isSpoken: false }))}
        />
      ))}
    </View>
  );
}

interface AssistantMessageProps {
  message: Message;
  /** The message that this one answers, if it is loaded. */
  userMessage: Message | undefined;
  /** Only the latest message's question can still be answered. */
  isLatest: boolean;
}

export function AssistantMessage({
  message,
  userMessage,
  isLatest,
}: AssistantMessageProps): ReactElement {
  const hasScheduledAlert = message.actionRefs.some(
    ({ type, action }) => action === 'created' && (type === 'event' || type === 'reminder'),
  );

  function renderCard({ type, ...actionRef }: ActionRef, index: number): ReactElement {
    if (type === 'image') {
      return (
        <View key={index} className="max-w-72">
          <ChatImageCard imageId={actionRef.id} prompt={actionRef.title} />
        </View>
      );
    }
    if (actionRef.action === 'cited')
      return <CitedCard key={index} cardRef={{ ...actionRef, type }} />;
    return (
      <ActionCard
        key={index}
        message={message}
        cardIndex={index}
        actionRef={{ ...actionRef, type }}
      />
    );
  }

  return (
    <View className="gap-3">
      {message.text !== '' && (
        <AppText selectable variant="input">
          {message.text}
        </AppText>
      )}
      {message.actionRefs.map(renderCard)}
      {isLatest && hasScheduledAlert && <AlertPermissionBanner />}
      {isLatest && <ClarificationOptions message={message} />}
      {message.offeredDiaryEntryId !== null && userMessage && (
        <DiaryOffer entryId={message.offeredDiaryEntryId} userMessage={userMessage} />
      )}
    </View>
  );
}
