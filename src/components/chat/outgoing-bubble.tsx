import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { Pulse } from '@/components/ui/pulse';
import { useProfile } from '@/hooks/use-profile';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import {
  messageDelivered,
  messageReturnedToDraft,
  type OutgoingMessage,
  selectSendingMessageIds,
} from '@/store/chat/chat-slice';
import { enqueueMessage } from '@/store/chat/send-thunks';
import { selectRecord } from '@/store/record-selectors';

import { UserBubble } from './user-bubble';

function SendingIndicator(): ReactElement {
  const { t } = useTranslation();
  const { assistantName } = useProfile();
  return (
    <Pulse>
      <View role="status" className="flex-row items-center gap-2">
        <Logo size={18} />
        <AppText color="textMuted">{t('chat.thinking', { assistantName })}</AppText>
      </View>
    </Pulse>
  );
}

function FailureActions({ message }: { message: OutgoingMessage }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2">
      <Icon name="alert-circle" size={16} color="danger" />
      <FieldError message={t('chat.notSent')} />
      <Chip
        role="button"
        label={t('common.edit')}
        onPress={() => dispatch(messageReturnedToDraft(message))}
      />
      <Chip
        role="button"
        isHighlighted
        label={t('common.retry')}
        onPress={() => dispatch(enqueueMessage(message))}
      />
    </View>
  );
}

export function OutgoingBubble({ message }: { message: OutgoingMessage }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { messageId } = message;
  const isSending = useAppSelector(selectSendingMessageIds).includes(messageId);
  // The history can hold the message before the response arrives, or after a response that was lost.
  const isInHistory = useAppSelector(
    (state) => selectRecord(state, 'messages', messageId) !== null,
  );

  useEffect(() => {
    if (isInHistory) dispatch(messageDelivered(messageId));
  }, [dispatch, isInHistory, messageId]);

  if (isInHistory) return null;
  return (
    <View className="gap-3 pt-3">
      <UserBubble text={message.text} />
      {isSending ? <SendingIndicator /> : <FailureActions message={message} />}
    </View>
  );
}
