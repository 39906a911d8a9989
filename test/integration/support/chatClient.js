import { randomUUID } from 'node:crypto';

import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { create as createAxios } from 'axios';
import { io } from 'socket.io-client';

import { createRealtimeClient } from '../../../src/realtime/realtimeClient';
import { createSocketClient } from '../../../src/realtime/socketClient';
import { createMemoryStore } from '../../support/memoryStore';
import { startTcpProxy } from './tcpProxy';
import { waitUntil } from './waitUntil';

/** Runs the app's realtime client with `conversation` open, behind its own TCP proxy. */
export async function startChatClient({ user, conversation, serverPort }) {
  const proxy = await startTcpProxy(serverPort);
  const httpClient = createAxios({
    baseURL: proxy.url,
    headers: { Authorization: `Token ${user.token}` },
    proxy: false,
  });
  httpClient.interceptors.response.use((response) => response.data);

  const queryClient = new QueryClient();
  const onTokenRejected = jest.fn();
  const socketClient = createSocketClient({
    createSocket: io,
    url: proxy.url,
    token: user.token,
    onTokenRejected,
  });
  const realtimeClient = createRealtimeClient({
    userId: user.id,
    socketClient,
    store: createMemoryStore(),
    queryClient,
    listMessages: (conversationId, params) =>
      httpClient.get(`/conversations/${conversationId}/messages`, { params }),
    generateId: randomUUID,
  });
  const { outbox, messageCache } = realtimeClient;

  const observer = new QueryObserver(queryClient, messageCache.getQueryOptions(conversation.id));
  const unsubscribe = observer.subscribe(() => {});
  realtimeClient.setDeviceState({ isOnline: true, isForeground: true });
  await waitUntil(socketClient.isConnected);

  return {
    user,
    proxy,
    onTokenRejected,
    sendText: (text) => outbox.enqueueMessage(conversation.id, text),
    getUnsentCount: () => outbox.getEntries().length,

    getTexts() {
      const history = observer.getCurrentResult().data ?? [];
      return history.filter((message) => message.messageType === 'text').map(({ text }) => text);
    },

    stop() {
      unsubscribe();
      realtimeClient.stop();
      queryClient.clear();
      proxy.stop();
    },
  };
}
