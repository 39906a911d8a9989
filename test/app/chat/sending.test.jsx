import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { router } from 'expo-router';

import { createChatFixture, submitMessage } from '../../support/chat';
import { buildCurrentUser, buildError } from '../../support/factories';
import { pressAndFlush } from '../../support/interactions';
import { getListedTexts } from '../../support/messageList';
import { getTexts } from '../../support/realtime';
import { flushUpdates, runAndFlush } from '../../support/timers';

test('shows a sent message once, with the delivery status "sent"', async () => {
  await createChatFixture().openApp();

  await submitMessage('On my way');

  expect(screen.getByLabelText(/^You: On my way/)).toHaveAccessibleName(/, sent$/);
});

test('shows "sending" offline and sends on reconnect', async () => {
  const app = await createChatFixture().openApp();
  await app.setOnline(false);
  await submitMessage('On my way');
  expect(screen.getByText('sending')).toBeOnTheScreen();

  await app.setOnline(true);
  await flushUpdates();

  expect(screen.getByLabelText(/^You: On my way/)).toHaveAccessibleName(/, sent$/);
});

test('shows a queued message in a conversation whose history was never loaded', async () => {
  const app = await createChatFixture().openApp({ url: '/inbox' });
  await app.setOnline(false);
  await pressAndFlush(/Avi M\./);

  await submitMessage('On my way');

  expect(screen.getByLabelText(/^You: On my way/)).toHaveAccessibleName(/, sending$/);
});

test('shows a queued message after the history failed to load', async () => {
  const chat = createChatFixture();
  const app = await chat.openApp({ url: '/inbox' });
  app.api.onGet(`${chat.path}/messages`).reply(500, buildError('internal_error'));
  await pressAndFlush(/Avi M\./);
  await screen.findByText('That didn’t load');
  await app.setOnline(false);

  await submitMessage('On my way');

  expect(screen.getByLabelText(/^You: On my way/)).toHaveAccessibleName(/, sending$/);
});

test('sends queued messages in order after a restart on the Feed', async () => {
  const chat = createChatFixture();
  const app = await chat.openApp();
  const texts = ['first', 'second', 'third'];
  await app.setOnline(false);
  for (const text of texts) {
    await submitMessage(text);
  }
  app.unmount();

  await chat.openApp({ url: '/' });

  expect(getTexts(chat.server.getPayloads('message:send'))).toEqual(texts);
});

test('keeps the server order when the clock is an hour fast for one message', async () => {
  const chat = createChatFixture();
  await chat.openApp();
  jest.setSystemTime(Date.now() + millisecondsInHour);
  await submitMessage('Text 1');
  jest.setSystemTime(Date.now() - millisecondsInHour);

  await chat.receiveMessage({ text: 'Text 2' });

  expect(getListedTexts()).toEqual(['Text 1', 'Text 2']);
});

test('neither keeps nor sends a queued message after an offline sign-out', async () => {
  const chat = createChatFixture();
  const app = await chat.openApp();
  await app.setOnline(false);
  await submitMessage('Private text');
  await runAndFlush(() => router.dismissTo('/profile'));
  await pressAndFlush('Sign out');
  await pressAndFlush('Sign out everywhere');
  app.unmount();

  await chat.openApp({ url: '/inbox', user: buildCurrentUser({ id: randomUUID() }) });

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toContain('Private text');
  expect(screen.queryByText('Private text')).toBeNull();
  expect(chat.server.getPayloads('message:send')).toEqual([]);
});

describe('a refused message', () => {
  async function submitRefusedMessage() {
    const chat = createChatFixture();
    await chat.openApp();
    chat.server.sendError = buildError('rate_limited', { retryAfterSeconds: 12 });
    await submitMessage('On my way');
    chat.server.sendError = null;
  }

  test('shows "failed, tap to retry" with the reason', async () => {
    await submitRefusedMessage();

    expect(screen.getByText('failed, tap to retry')).toBeOnTheScreen();
    expect(screen.getByText(/Try again in 12 seconds/)).toBeOnTheScreen();
  });

  test('is sent on tap', async () => {
    await submitRefusedMessage();

    await pressAndFlush(/failed, tap to retry/);

    expect(screen.getByLabelText(/^You: On my way/)).toHaveAccessibleName(/, sent$/);
  });

  test('is discarded after a confirmation', async () => {
    await submitRefusedMessage();

    await pressAndFlush('Discard');
    await pressAndFlush('Yes, discard');

    expect(screen.queryByText('On my way')).toBeNull();
  });

  test('is marked in the Inbox', async () => {
    await submitRefusedMessage();

    await runAndFlush(() => router.dismissTo('/inbox'));

    expect(screen.getByRole('button', { name: /Avi M\./ })).toHaveTextContent(/Not sent:On my way/);
  });
});
