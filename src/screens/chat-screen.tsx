import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ChatHeader } from '@/components/chat/chat-header';
import { Composer } from '@/components/chat/composer';
import { EmptyChat } from '@/components/chat/empty-chat';
import { ListeningPanel } from '@/components/chat/listening-panel';
import { MESSAGE_PAGE_SIZE, MessageList } from '@/components/chat/message-list';
import { useDictation } from '@/components/chat/use-dictation';
import { useDictationLifecycle } from '@/components/chat/use-dictation-lifecycle';
import { useLimitPrompt } from '@/components/chat/use-limit-prompt';
import { Screen } from '@/components/ui/screen';
import { useRecordQuery } from '@/hooks/use-record-query';
import { useAppSelector } from '@/hooks/use-store';
import { selectOutgoingMessages } from '@/store/chat/chat-slice';
import { buildRecentMessagesQuery } from '@core/queries/messages';

export function ChatScreen(): ReactElement {
  const dictation = useDictation();
  useDictationLifecycle(dictation);
  useLimitPrompt();

  const history = useRecordQuery(buildRecentMessagesQuery(MESSAGE_PAGE_SIZE));
  const outgoingMessages = useAppSelector(selectOutgoingMessages);
  const isEmpty =
    history.status === 'ready' && history.records.length + outgoingMessages.length === 0;
  const isListening = dictation.status !== 'idle';

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen isTab isScrollable={false} header={<ChatHeader />}>
        <View aria-hidden={isListening} collapsable={false} className="flex-1">
          <View className="flex-1">
            {isEmpty ? <EmptyChat dictation={dictation} /> : <MessageList />}
          </View>
          <Composer dictation={dictation} isChatEmpty={isEmpty} />
        </View>
        {isListening && <ListeningPanel dictation={dictation} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}
