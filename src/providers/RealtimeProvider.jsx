import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, useContext, useEffect, useState } from 'react';

import { listMessages } from '../api/conversations';
import { createRealtimeClient } from '../realtime/realtimeClient';
import { createSocketClient } from '../realtime/socketClient';
import { useServices } from './ServicesProvider';
import { useSession, useSessionManager } from './SessionProvider';

const RealtimeContext = createContext(null);

/** Must be mounted for the duration of exactly one session. */
export function RealtimeProvider({ children }) {
  const { apiUrl, createSocket } = useServices();
  const { token, user, userStore } = useSession();
  const { clearSession } = useSessionManager();
  const queryClient = useQueryClient();

  const [realtimeClient] = useState(() =>
    createRealtimeClient({
      userId: user.id,
      socketClient: createSocketClient({
        createSocket,
        url: apiUrl,
        token,
        onTokenRejected: clearSession,
      }),
      store: userStore,
      queryClient,
      listMessages,
      generateId: randomUUID,
    }),
  );

  useEffect(() => {
    function updateDeviceState() {
      realtimeClient.setDeviceState({
        isOnline: onlineManager.isOnline(),
        isForeground: focusManager.isFocused(),
      });
    }

    updateDeviceState();
    const unsubscribeFromNetwork = onlineManager.subscribe(updateDeviceState);
    const unsubscribeFromAppState = focusManager.subscribe(updateDeviceState);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
      realtimeClient.stop();
    };
  }, [realtimeClient]);

  return <RealtimeContext value={realtimeClient}>{children}</RealtimeContext>;
}

/** Returns `{socketClient, outbox, readReceipts, messageCache}`. */
export function useRealtime() {
  return useContext(RealtimeContext);
}
