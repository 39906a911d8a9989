import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { END_THRESHOLD_RATIO, useMessageViewport } from '../../hooks/chat/useMessageViewport';
import { useOlderMessages } from '../../hooks/chat/useOlderMessages';
import { useReadReceipt } from '../../hooks/chat/useReadReceipt';
import { buildMessageRows } from '../../utils/messageRows';
import { Button } from '../ui/Button';
import { MessageRow } from './MessageRow';
import { ScrollToEndButton } from './ScrollToEndButton';

const VISIBLE_CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD_RATIO,
  // An animated scroll falls behind during a burst of messages or a keyboard resize.
  animateAutoScrollToBottom: false,
};

// FlashList starts from an estimated offset, which only a scroll event corrects. This padding makes
// a short list scrollable too; without it, FlashList misjudges which rows are on screen.
const CONTENT_STYLE = { paddingBottom: 4 };

export function MessageList({
  listRef,
  conversation,
  history,
  outboxEntries,
  isTyping,
  isReportMode,
  onOpenSheet,
}) {
  const rows = useMemo(
    () => buildMessageRows({ conversation, history, outboxEntries, isTyping }),
    [conversation, history, outboxEntries, isTyping],
  );
  const { viewedSequenceNumber, isAtEnd, handleViewableItemsChanged, handleScroll } =
    useMessageViewport(rows);
  const { unseenCount } = useReadReceipt({ conversation, history, viewedSequenceNumber });
  const olderMessages = useOlderMessages(conversation.id, history);

  const renderRow = useCallback(
    ({ item: { key, ...row } }) => (
      <MessageRow
        {...row}
        otherUser={conversation.otherUser}
        isReportMode={isReportMode}
        onOpenSheet={onOpenSheet}
      />
    ),
    [conversation.otherUser, isReportMode, onOpenSheet],
  );

  // The negative margin cancels the gap above the list, so rows scroll up to the header or banner.
  return (
    <View className="-mt-3 flex-1">
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={<HistoryHeader {...olderMessages} />}
        onStartReached={olderMessages.loadPage}
        onViewableItemsChanged={handleViewableItemsChanged}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {!isAtEnd && (
        <ScrollToEndButton
          unseenCount={unseenCount}
          onPress={() => listRef.current.scrollToEnd()}
        />
      )}
    </View>
  );
}

// Keeps its height when empty, because FlashList does not compensate for a header that resizes.
function HistoryHeader({ canLoad, isLoading, loadPage }) {
  const { t } = useTranslation();

  return (
    <View className="min-h-11 items-center">
      {canLoad && (
        <Button
          isCompact
          variant="text"
          label={t('chat.actions.loadOlder')}
          isLoading={isLoading}
          onPress={loadPage}
        />
      )}
    </View>
  );
}
