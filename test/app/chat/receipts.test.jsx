import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { TYPING_TIMEOUT_MS } from '../../../src/hooks/chat/useIsOtherUserTyping';
import { TYPING_THROTTLE_MS } from '../../../src/hooks/chat/useTypingNotifier';
import { PING_INTERVAL_MS } from '../../../src/realtime/realtimeClient';
import { setAppState } from '../../support/appState';
import { createChatFixture, submitMessage, typeDraft } from '../../support/chat';
import { pressAndFlush } from '../../support/interactions';
import { scrollMessageList } from '../../support/messageList';
import { stallResponse } from '../../support/mockApi';
import { advanceTime, flushUpdates, runAndFlush } from '../../support/timers';

function isLastMessageConfirmed({ server }, event) {
  return server.getPayloads(event).at(-1)?.upToMessageId === server.messages.at(-1).id;
}

describe('delivery status', () => {
  test.each(['delivered', 'read'])('becomes %s only up to the receipt', async (status) => {
    const chat = createChatFixture();
    await chat.openApp();
    await submitMessage('first');
    await submitMessage('second');

    await chat.emitEvent(`message:${status}`, {
      conversationId: chat.conversation.id,
      upToSequenceNumber: 2,
    });

    expect(screen.getByLabelText(/^You: first/)).toHaveAccessibleName(new RegExp(`, ${status}$`));
    expect(screen.getByLabelText(/^You: second/)).toHaveAccessibleName(/, sent$/);
  });

  test('ignores a receipt that arrives after a later one', async () => {
    const chat = createChatFixture({ lastReadSequenceNumber: 2 });
    await chat.openApp();
    await submitMessage('first');

    await chat.emitEvent('message:read', {
      conversationId: chat.conversation.id,
      upToSequenceNumber: 1,
    });

    expect(screen.getByLabelText(/^You: first/)).toHaveAccessibleName(/, read$/);
  });
});

describe('a received message', () => {
  test('is delivered but not read on another screen', async () => {
    const chat = createChatFixture();
    await chat.openApp({ url: '/inbox' });

    await chat.receiveMessage({ text: 'Hello' });

    expect(isLastMessageConfirmed(chat, 'message:delivered')).toBe(true);
    expect(isLastMessageConfirmed(chat, 'message:read')).toBe(false);
  });

  test('is read when it replaces the typing indicator on screen', async () => {
    const chat = createChatFixture();
    await chat.openApp();
    await scrollMessageList(0);
    await chat.emitEvent('typing', { conversationId: chat.conversation.id });

    await chat.receiveMessage({ text: 'Hello' });

    expect(isLastMessageConfirmed(chat, 'message:read')).toBe(true);
  });

  test('is not read until a locked phone returns to the foreground', async () => {
    const chat = createChatFixture();
    await chat.openApp();
    await scrollMessageList(0);
    await setAppState('background');
    await chat.receiveMessage({ text: 'Hello' });
    expect(isLastMessageConfirmed(chat, 'message:read')).toBe(false);

    await setAppState('active');

    expect(isLastMessageConfirmed(chat, 'message:read')).toBe(true);
  });

  test('is not read while another screen covers the conversation', async () => {
    const chat = createChatFixture();
    await chat.openApp();
    await scrollMessageList(0);
    await runAndFlush(() => router.push('/posts/new'));

    await chat.receiveMessage({ text: 'Hello' });

    expect(isLastMessageConfirmed(chat, 'message:read')).toBe(false);
  });

  test('is not read while an earlier message is missing', async () => {
    const chat = createChatFixture();
    const { api } = await chat.openApp();
    api.onGet(`${chat.path}/messages`).reply(stallResponse);
    chat.storeMessage({ text: 'Missed' });

    await chat.receiveMessage({ text: 'Hello' });

    expect(isLastMessageConfirmed(chat, 'message:read')).toBe(false);
  });

  test('is counted as new and not read while the list is scrolled up', async () => {
    const chat = createChatFixture();
    chat.storeNumberedMessages(17);
    await chat.openApp();
    await scrollMessageList(0);
    await scrollMessageList(600);
    await scrollMessageList(0);

    await chat.receiveMessage({ text: 'Hello' });

    expect(screen.getByRole('button', { name: '1 new message' })).toBeOnTheScreen();
    expect(isLastMessageConfirmed(chat, 'message:read')).toBe(false);
  });

  test('that was read offline is reported after reconnect on another screen', async () => {
    const chat = createChatFixture();
    const app = await chat.openApp({ url: '/inbox' });
    await chat.receiveMessage({ text: 'Hello' });
    await app.setOnline(false);
    await pressAndFlush(/Avi M\./);
    await pressAndFlush('Back');

    await app.setOnline(true);
    await flushUpdates();

    expect(isLastMessageConfirmed(chat, 'message:read')).toBe(true);
  });
});

describe('typing indicator', () => {
  test('is shown until it expires', async () => {
    const chat = createChatFixture();
    await chat.openApp();
    await scrollMessageList(0);
    await chat.emitEvent('typing', { conversationId: chat.conversation.id });
    expect(screen.getByText('typing…')).toBeOnTheScreen();

    await advanceTime(TYPING_TIMEOUT_MS);

    expect(screen.queryByText('typing…')).toBeNull();
  });

  test('of another conversation is ignored', async () => {
    const chat = createChatFixture();
    await chat.openApp();

    await chat.emitEvent('typing', { conversationId: 'other' });

    expect(screen.queryByText('typing…')).toBeNull();
  });

  test('is throttled when sent', async () => {
    const chat = createChatFixture();
    await chat.openApp();

    typeDraft('O');
    typeDraft('On');
    await advanceTime(TYPING_THROTTLE_MS);
    typeDraft('On my');

    expect(chat.server.getPayloads('typing')).toHaveLength(2);
  });
});

describe('presence', () => {
  test('stays current while the conversation is open', async () => {
    const chat = createChatFixture({ presence: 'online' });
    await chat.openApp();
    expect(screen.getByText('online')).toBeOnTheScreen();

    chat.conversation.presence = 'recent';
    await advanceTime(PING_INTERVAL_MS);

    expect(screen.getByText('seen recently')).toBeOnTheScreen();
  });

  test('is hidden offline, where the cached value cannot be refreshed', async () => {
    const app = await createChatFixture({ presence: 'online' }).openApp();

    await app.setOnline(false);

    expect(screen.queryByText('online')).toBeNull();
  });

  test('is sent on connect and every 30 s, in the foreground only', async () => {
    const chat = createChatFixture();
    await chat.openApp();
    await advanceTime(PING_INTERVAL_MS);

    await setAppState('background');
    await advanceTime(2 * PING_INTERVAL_MS);

    expect(chat.server.getPayloads('presence:ping')).toHaveLength(2);
  });
});
