import { useRef } from 'react';

import { useRealtime } from '../../providers/RealtimeProvider';

// Shorter than the recipient's TYPING_TIMEOUT_MS, so the hint stays on during continuous typing.
export const TYPING_THROTTLE_MS = 3000;

/** Sends the current user's typing indicator, at most once in TYPING_THROTTLE_MS. */
export function useTypingNotifier(conversationId) {
  const { socketClient } = useRealtime();
  const lastSentAtMs = useRef(0);

  return {
    notifyTyping() {
      if (Date.now() - lastSentAtMs.current >= TYPING_THROTTLE_MS) {
        lastSentAtMs.current = Date.now();
        socketClient.sendBestEffort('typing', { conversationId });
      }
    },

    resetThrottle() {
      lastSentAtMs.current = 0;
    },
  };
}
