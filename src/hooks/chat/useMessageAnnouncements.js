import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRealtime } from '../../providers/RealtimeProvider';
import { describeReceivedMessage } from '../../utils/conversationLabels';

/** Has the screen reader speak each message that arrives while the conversation is focused. */
export function useMessageAnnouncements({ id: conversationId, otherUser }) {
  const { socketClient } = useRealtime();

  const subscribeToMessages = useCallback(
    () =>
      socketClient.subscribe('message:new', (message) => {
        if (message.conversationId === conversationId && message.senderId === otherUser.id) {
          AccessibilityInfo.announceForAccessibility(describeReceivedMessage(message, otherUser));
        }
      }),
    [socketClient, conversationId, otherUser],
  );
  useFocusEffect(subscribeToMessages);
}
