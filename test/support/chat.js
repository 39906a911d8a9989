import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeSocketServer } from '../../dev/fakes/socketServer';
import { buildConversation, buildPage, CURRENT_USER_ID } from './factories';
import { pressButton } from './interactions';
import { getMessagePage } from './realtime';
import { advanceTime, renderApp } from './renderApp';

const mockListLayout = { x: 0, y: 0, width: 390, height: 600 };
const mockRowLayout = { ...mockListLayout, height: 60 };

// Jest has no layout, and FlashList needs sizes to tell which rows are on screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => mockListLayout,
  measureFirstChildLayout: () => mockListLayout,
  measureItemLayout: () => mockRowLayout,
}));

const UPDATE_STEP_MS = 300;
const UPDATE_STEP_COUNT = 5;

beforeEach(() => focusManager.setFocused(true));

/** Advances in steps, because React renders between `act` calls and each render starts timers. */
export async function flushUpdates() {
  for (let stepIndex = 0; stepIndex < UPDATE_STEP_COUNT; stepIndex += 1) {
    await advanceTime(UPDATE_STEP_MS);
  }
}

export async function runAndFlush(action) {
  await act(async () => action());
  await flushUpdates();
}

export async function pressAndFlush(name) {
  await pressButton(name);
  await flushUpdates();
}

export function typeDraft(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export function submitMessage(text) {
  typeDraft(text);
  return pressAndFlush('Send');
}

function getListRows() {
  return screen.UNSAFE_getByProps({ testID: 'message-list' }).props.data;
}

/** Returns the texts in list order, including those that FlashList has not mounted. */
export function getListedTexts() {
  return getListRows().flatMap((row) => row.message?.text || []);
}

/** FlashList knows its real offset only after a scroll event, which a device sends on mount. */
export async function scrollMessageList(offsetY) {
  fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: { y: offsetY },
      contentSize: { height: getListRows().length * mockRowLayout.height },
      layoutMeasurement: mockListLayout,
    },
  });
  await flushUpdates();
}

export function setAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  return runAndFlush(() => listeners.forEach((listener) => listener(appState)));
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
