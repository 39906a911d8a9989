import { screen } from '@testing-library/react-native';

import { createChatFixture } from '../../support/chat';
import { buildError, buildUser, CURRENT_USER_ID } from '../../support/factories';
import { pressAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { flushUpdates } from '../../support/timers';

const TEXT_FIELDS = { lastMessageType: 'text', lastMessagePreview: 'See you at 5!' };

test('shows the other user, the post, the last message and the unread count', async () => {
  await createChatFixture({ ...TEXT_FIELDS, unreadCount: 2 }).openApp({ url: '/inbox' });

  const row = screen.getByRole('button', { name: /Avi M\./ });
  expect(row).toHaveTextContent(/Two hands to carry a sofa.*See you at 5!/);
  expect(row).toContainElement(screen.getByLabelText('2 unread messages'));
});

test('prefixes the preview of an own message', async () => {
  await createChatFixture({ ...TEXT_FIELDS, lastMessageSenderId: CURRENT_USER_ID }).openApp({
    url: '/inbox',
  });

  expect(screen.getByText('You:')).toBeOnTheScreen();
});

test('describes a status event in the preview', async () => {
  await createChatFixture().openApp({ url: '/inbox' });

  expect(screen.getByText('\u2068Avi M.\u2069 offered to help')).toBeOnTheScreen();
});

test('keeps an English preview left to right under a Hebrew name', async () => {
  const otherUser = buildUser({ displayName: 'אבי מ.' });

  await createChatFixture({ ...TEXT_FIELDS, otherUser }).openApp({ url: '/inbox' });

  expect(screen.getByText('אבי מ.')).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText('See you at 5!')).toHaveStyle({ writingDirection: 'ltr' });
});

test('updates the row and the tab badge on a new message, without push', async () => {
  const chat = createChatFixture();
  await chat.openApp({ url: '/inbox' });

  Object.assign(chat.conversation, TEXT_FIELDS);
  chat.server.unreadCount = 1;
  await chat.receiveMessage({ text: 'See you at 5!' });

  expect(screen.getByText('See you at 5!')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
});

test('leads from the empty state to the Feed', async () => {
  const app = await renderApp({ url: '/inbox' });
  await flushUpdates();

  await pressAndFlush('See who needs help');

  expect(app.getPathname()).toBe('/');
});

test('offers a retry when the list fails to load', async () => {
  await renderApp({
    url: '/inbox',
    mockResponses: (api) => api.onGet('/conversations').reply(500, buildError('internal_error')),
  });
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
