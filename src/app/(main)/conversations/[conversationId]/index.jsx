import { useLocalSearchParams } from 'expo-router';

import { ChatView } from '../../../../components/chat/ChatView';
import { ConversationNotFound } from '../../../../components/chat/ConversationNotFound';
import { MessagesSkeleton } from '../../../../components/chat/MessagesSkeleton';
import { QueryState } from '../../../../components/ui/QueryState';
import { Screen } from '../../../../components/ui/Screen';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';
import { useConversation } from '../../../../hooks/chat/useConversation';

export default function ChatScreen() {
  const { conversationId } = useLocalSearchParams();
  const conversationQuery = useConversation(conversationId);

  if (conversationQuery.data) {
    return (
      <Screen isSurface>
        <ChatView key={conversationId} conversation={conversationQuery.data} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader />
      {conversationQuery.error?.code === 'not_found' ? (
        <ConversationNotFound />
      ) : (
        <QueryState query={conversationQuery} skeleton={<MessagesSkeleton />} />
      )}
    </Screen>
  );
}
