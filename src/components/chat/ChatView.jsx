import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useChatOverlays } from '../../hooks/chat/useChatOverlays';
import { useIsOtherUserTyping } from '../../hooks/chat/useIsOtherUserTyping';
import { useMessageAnnouncements } from '../../hooks/chat/useMessageAnnouncements';
import { useMessages } from '../../hooks/chat/useMessages';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { shouldSuggestReplies } from '../../utils/conversationRules';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { QueryState } from '../ui/QueryState';
import { ChatHeader } from './ChatHeader';
import { ChatMenu } from './ChatMenu';
import { ChatSheet } from './ChatSheet';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessagesSkeleton } from './MessagesSkeleton';
import { PostHeader } from './PostHeader';
import { ReadOnlyNotice } from './ReadOnlyNotice';

export function ChatView({ conversation }) {
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  const overlays = useChatOverlays();
  const { history, historyQuery, outboxEntries } = useMessages(conversation);
  const isTyping = useIsOtherUserTyping(conversation);
  const isCompact = useIsCompactLayout();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isPostHeaderShown = !isCompact || !isKeyboardVisible;
  useMessageAnnouncements(conversation);

  // The keyboard covers the bottom inset. Everything above the footer shrinks to make room for it.
  return (
    <KeyboardAvoidingView
      testID="chat-keyboard-view"
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <View className="flex-1 overflow-hidden">
        <ChatHeader
          conversation={conversation}
          isTyping={isTyping}
          onOpenMenu={overlays.openMenu}
        />
        {isPostHeaderShown && (
          <PostHeader conversation={conversation} onOpenSheet={overlays.openSheet} />
        )}
        <View className="flex-1 bg-background pt-3">
          <HistoryState query={historyQuery}>
            <MessageList
              listRef={listRef}
              conversation={conversation}
              history={history}
              outboxEntries={outboxEntries}
              isTyping={isTyping}
              isReportMode={overlays.isReportMode}
              onOpenSheet={overlays.openSheet}
            />
          </HistoryState>
        </View>
      </View>
      <ChatFooter
        conversation={conversation}
        overlays={overlays}
        hasSuggestedReplies={shouldSuggestReplies({ conversation, history, outboxEntries })}
        onSend={() => listRef.current?.scrollToEnd()}
      />
      {overlays.isMenuOpen && (
        <ChatMenu
          conversation={conversation}
          history={history}
          onOpenSheet={overlays.openSheet}
          onStartReportMode={overlays.startReportMode}
          onClose={overlays.closeOverlay}
        />
      )}
      {overlays.sheet && (
        <ChatSheet
          sheet={overlays.sheet}
          conversation={conversation}
          onClose={overlays.closeOverlay}
        />
      )}
    </KeyboardAvoidingView>
  );
}

function HistoryState({ query, children }) {
  const { t } = useTranslation();

  return (
    <QueryState query={query} skeleton={<MessagesSkeleton />} offlineMessage={t('chat.offline')}>
      {() => children}
    </QueryState>
  );
}

function ChatFooter({ conversation, overlays, ...composerProps }) {
  const { t } = useTranslation();

  if (overlays.isReportMode) {
    return (
      <Footer>
        <Banner icon="flag" message={t('chat.reportModeHint')} />
        <Button
          isCompact
          variant="secondary"
          label={t('actions.cancel')}
          onPress={overlays.closeOverlay}
        />
      </Footer>
    );
  }
  if (!conversation.canSend) {
    return (
      <ReadOnlyNotice
        conversation={conversation}
        onUnblock={() => overlays.openSheet({ name: 'block' })}
      />
    );
  }
  return <Composer conversation={conversation} {...composerProps} />;
}
