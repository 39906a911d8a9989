import { useEffect, useState } from 'react';

import { useRealtime } from '../../providers/RealtimeProvider';

export const TYPING_TIMEOUT_MS = 5000;

/** Returns whether the other participant of `conversation` is typing. */
export function useIsOtherUserTyping({ id: conversationId, otherUser }) {
  const { socketClient } = useRealtime();
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    let expiryTimer = null;

    const unsubscribeFromTyping = socketClient.subscribe('typing', (event) => {
      if (event.conversationId === conversationId) {
        setIsTyping(true);
        clearTimeout(expiryTimer);
        expiryTimer = setTimeout(() => setIsTyping(false), TYPING_TIMEOUT_MS);
      }
    });
    const unsubscribeFromMessages = socketClient.subscribe('message:new', (message) => {
      if (message.conversationId === conversationId && message.senderId === otherUser.id) {
        setIsTyping(false);
      }
    });

    return () => {
      clearTimeout(expiryTimer);
      unsubscribeFromTyping();
      unsubscribeFromMessages();
    };
  }, [socketClient, conversationId, otherUser.id]);

  return isTyping;
}
