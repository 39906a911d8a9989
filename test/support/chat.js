import './messageList';

import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeSocketServer } from '../../dev/fakes/socketServer';
import { buildConversation, buildPage, CURRENT_USER_ID } from './factories';
import { pressAndFlush } from './interactions';
import { getMessagePage } from './realtime';
import { renderApp } from './renderApp';
import { flushUpdates, runAndFlush } from './timers';

export function typeDraft(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export function submitMessage(text) {
  typeDraft(text);
  return pressAndFlush('Send');
}

/**
 * A conversation that starts with an offer, served by the fake socket server and the mock API.
 * A test changes the server's state by assigning to `conversation`.
 */
export function createChatFixture(conversationFields) {
  const conversation = buildConversation(conversationFields);
  const server = createFakeSocketServer({ userId: CURRENT_USER_ID });
  const path = `/conversations/${conversation.id}`;

  /** Stores a message from the other user without a socket event. */
  function storeMessage(fields) {
    return server.addMessage({
      conversationId: conversation.id,
      senderId: conversation.otherUser.id,
      ...fields,
    });
  }

  function storeNumberedMessages(count) {
    for (let number = 1; number <= count; number += 1) {
      storeMessage({ text: `Message ${number}` });
    }
  }

  function emitEvent(event, payload) {
    return runAndFlush(() => server.emitEvent(event, payload));
  }

  function mockResponses(api) {
    api.onGet(path).reply(() => [200, conversation]);
    api.onGet('/conversations').reply(() => [200, buildPage([conversation])]);
    api
      .onGet('/conversations/unread-count')
      .reply(() => [200, { unreadCount: server.unreadCount }]);
    api
      .onGet(`${path}/messages`)
      .reply(({ params }) => [200, getMessagePage(server.getHistory(conversation.id), params)]);
  }

  async function openApp(options) {
    const app = await renderApp({ url: path, socketServer: server, mockResponses, ...options });
    await flushUpdates();
    return app;
  }

  storeMessage({ messageType: 'offered', senderId: conversation.helperId });
  return {
    conversation,
    server,
    path,
    openApp,
    storeMessage,
    storeNumberedMessages,
    emitEvent,
    receiveMessage: (fields) => emitEvent('message:new', storeMessage(fields)),
  };
}
