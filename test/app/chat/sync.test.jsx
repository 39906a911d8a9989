import { screen } from '@testing-library/react-native';

import { MAX_BACKOFF_DELAY_MS } from '../../../src/realtime/backoff';
import { MAX_PERSISTED_MESSAGE_COUNT } from '../../../src/realtime/messageCache';
import { PING_INTERVAL_MS } from '../../../src/realtime/realtimeClient';
import { returnToForeground } from '../../support/appState';
import { createChatFixture } from '../../support/chat';
import { getListedTexts, scrollMessageList } from '../../support/messageList';
import { advanceTime, flushUpdates } from '../../support/timers';

describe('a message whose event was lost appears', () => {
  async function openChatAndLoseEvent() {
    const chat = createChatFixture();
    await chat.openApp();
    chat.storeMessage({ text: 'Missed' });
    return chat;
  }

  test('on reconnect', async () => {
    const chat = await openChatAndLoseEvent();

    chat.server.disconnectSockets();
    await advanceTime(MAX_BACKOFF_DELAY_MS);

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  test('on return to the foreground', async () => {
    await openChatAndLoseEvent();

    await returnToForeground();

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  test('on a sequence gap', async () => {
    const chat = await openChatAndLoseEvent();

    await chat.receiveMessage({ text: 'Next' });

    expect(getListedTexts()).toEqual(['Missed', 'Next']);
  });

  test('when the unreadCount of a ping differs', async () => {
    const chat = await openChatAndLoseEvent();

    chat.server.unreadCount = 1;
    await advanceTime(PING_INTERVAL_MS);

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  test('when the conversation reports a later lastSequenceNumber', async () => {
    const chat = await openChatAndLoseEvent();

    chat.conversation.lastSequenceNumber = 2;
    await advanceTime(PING_INTERVAL_MS);
    await flushUpdates();

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });
});

test('loads older history at the top of the list', async () => {
  const chat = createChatFixture();
  chat.storeNumberedMessages(30);
  await chat.openApp();
  expect(getListedTexts()).toHaveLength(20);

  await scrollMessageList(0);

  expect(getListedTexts()).toHaveLength(30);
});

test('shows a message that was delivered on the Inbox after an offline restart', async () => {
  const chat = createChatFixture();
  const app = await chat.openApp({ url: '/inbox' });
  await chat.receiveMessage({ text: 'The gate is the green one' });
  await flushUpdates();
  app.unmount();

  await chat.openApp({ isOnline: false });

  expect(screen.getByText('The gate is the green one')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. We’ll send when you’re back.')).toBeOnTheScreen();
});

test('persists only the newest messages of a conversation', async () => {
  const chat = createChatFixture();
  const app = await chat.openApp();
  chat.storeNumberedMessages(2 * MAX_PERSISTED_MESSAGE_COUNT);
  await chat.receiveMessage({ text: 'Newest' });
  await flushUpdates();
  app.unmount();

  await chat.openApp({ isOnline: false });

  expect(getListedTexts()).toHaveLength(MAX_PERSISTED_MESSAGE_COUNT);
  expect(getListedTexts().at(-1)).toBe('Newest');
});

test('returns to Sign-in when the handshake refuses the token', async () => {
  const chat = createChatFixture();
  const app = await chat.openApp();
  chat.server.handshakeErrorCode = 'not_authenticated';

  chat.server.disconnectSockets();
  await advanceTime(MAX_BACKOFF_DELAY_MS);

  expect(app.getPathname()).toBe('/sign-in');
});
