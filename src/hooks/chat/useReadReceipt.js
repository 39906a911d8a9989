import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useRealtime } from '../../providers/RealtimeProvider';
import { hasSequenceGap } from '../../realtime/messageHistory';
import { useIsForeground } from '../useIsForeground';

/**
 * Marks the received messages up to `viewedSequenceNumber` as read, while the screen is focused
 * and the app is in the foreground. Returns the number of received messages after it.
 */
export function useReadReceipt({ conversation, history, viewedSequenceNumber }) {
  const { readReceipts } = useRealtime();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  const unreadMessages = history.filter(
    (message) => message.senderId === conversation.otherUser.id && !message.readAt,
  );
  const viewedMessages = unreadMessages.filter(
    (message) => message.sequenceNumber <= viewedSequenceNumber,
  );
  const upToMessageId = viewedMessages.at(-1)?.id;
  // A receipt covers every earlier message, including any that are still missing.
  const canMarkRead = isFocused && isForeground && !hasSequenceGap(history);

  useEffect(() => {
    if (canMarkRead && upToMessageId) {
      readReceipts.markRead(conversation.id, upToMessageId);
    }
  }, [canMarkRead, upToMessageId, conversation.id, readReceipts]);

  return { unseenCount: unreadMessages.length - viewedMessages.length };
}
