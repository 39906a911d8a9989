import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MessageBubble } from '../../../src/components/chat/MessageBubble';
import { createChatFixture, submitMessage, typeDraft } from '../../support/chat';
import { buildError, buildUser, CURRENT_USER_ID } from '../../support/factories';
import { pressAndFlush } from '../../support/interactions';
import { getRequestBodies } from '../../support/mockApi';
import { flushUpdates } from '../../support/timers';

jest.mock('../../../src/components/chat/MessageBubble', () => ({
  MessageBubble: jest.fn(
    jest.requireActual('../../../src/components/chat/MessageBubble').MessageBubble,
  ),
}));

const IN_PROGRESS_FIELDS = { post: { status: 'in_progress' }, isAssignedHelper: true };

describe('rendering', () => {
  async function openChatWithBubbles() {
    const chat = createChatFixture();
    chat.storeNumberedMessages(4);
    await chat.openApp();
    await submitMessage('Own text');
    MessageBubble.mockClear();
    return chat;
  }

  test('a keystroke re-renders no bubble', async () => {
    await openChatWithBubbles();

    typeDraft('a');
    await flushUpdates();

    expect(MessageBubble).not.toHaveBeenCalled();
  });

  test('a new message renders only its own bubble', async () => {
    const chat = await openChatWithBubbles();
    chat.conversation.lastMessagePreview = 'New text';

    await chat.receiveMessage({ text: 'New text' });

    expect(MessageBubble.mock.calls.map(([props]) => props.message.text)).toEqual(['New text']);
  });
});

test('shows Hebrew text right to left in the English layout', async () => {
  const chat = createChatFixture();
  const { text } = chat.storeMessage({ text: 'צריך מברג Phillips קטן' });

  await chat.openApp();

  expect(screen.getByText(text)).toHaveStyle({ writingDirection: 'rtl' });
});

test('makes the text of a message selectable', async () => {
  const chat = createChatFixture();
  const { text } = chat.storeMessage({ text: '12 Herzl Street' });

  await chat.openApp();

  expect(screen.getByText(text)).toHaveProp('selectable', true);
});

test('announces a new message to the screen reader', async () => {
  const chat = createChatFixture();
  await chat.openApp();

  await chat.receiveMessage({ text: 'Hello' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Avi M.: Hello');
});

test('opens the profile from the header', async () => {
  const chat = createChatFixture();
  const app = await chat.openApp();

  await pressAndFlush('Avi M.');

  expect(app.getPathname()).toBe(`/users/${chat.conversation.otherUser.id}`);
});

describe('post header', () => {
  test('opens the post', async () => {
    const chat = createChatFixture();
    const app = await chat.openApp();

    await pressAndFlush(/Two hands to carry a sofa/);

    expect(app.getPathname()).toBe(`/posts/${chat.conversation.post.id}`);
  });

  test.each([
    { label: 'Choose as helper', fields: {}, confirmLabel: 'Yes, choose' },
    { label: 'Mark done', fields: IN_PROGRESS_FIELDS, confirmLabel: 'Yes, it’s done' },
  ])('asks to confirm "$label"', async ({ label, fields, confirmLabel }) => {
    await createChatFixture(fields).openApp();

    await pressAndFlush(label);

    expect(screen.getByRole('button', { name: confirmLabel })).toBeOnTheScreen();
  });

  test('leads to Rate once the post is done', async () => {
    const chat = createChatFixture({ post: { status: 'done' }, isAssignedHelper: true });
    const app = await chat.openApp();

    await pressAndFlush('Rate');

    expect(app.getPathname()).toBe(`${chat.path}/rate`);
  });

  test('shows "Another neighbor is helping" on post:updated', async () => {
    const chat = createChatFixture({ helperId: CURRENT_USER_ID });
    await chat.openApp();

    chat.conversation.post.status = 'in_progress';
    await chat.emitEvent('post:updated', { postId: chat.conversation.post.id });

    expect(screen.getByText('Another neighbor is helping')).toBeOnTheScreen();
  });

  test('shows "Post removed" on post:removed', async () => {
    const chat = createChatFixture();
    await chat.openApp();

    Object.assign(chat.conversation.post, { isRemoved: true, title: '', status: 'closed' });
    await chat.emitEvent('post:removed', { postId: chat.conversation.post.id });

    expect(screen.getByRole('button', { name: /Post removed/ })).toBeDisabled();
  });
});

describe('menu', () => {
  test('asks to confirm unassigning the helper', async () => {
    await createChatFixture(IN_PROGRESS_FIELDS).openApp();

    await pressAndFlush('Chat options');
    await pressAndFlush('Find another helper');

    expect(screen.getByRole('button', { name: 'Reopen request' })).toBeOnTheScreen();
  });

  test('reports the chosen message', async () => {
    const chat = createChatFixture();
    const message = chat.storeMessage({ text: 'Send me the code' });
    const { api } = await chat.openApp();
    api.onPost('/reports').reply(201);

    await pressAndFlush('Chat options');
    await pressAndFlush('Report a message');
    await pressAndFlush('Report this message');
    fireEvent.press(screen.getByRole('radio', { name: /scam/i }));
    await pressAndFlush('Send report');

    expect(getRequestBodies(api, 'post', '/reports')).toMatchObject([
      { targetType: 'message', targetId: message.id },
    ]);
  });

  test('blocks the other user', async () => {
    const chat = createChatFixture();
    const { api } = await chat.openApp();
    api.onPut(`/me/blocks/${chat.conversation.otherUser.id}`).reply(() => {
      Object.assign(chat.conversation, { canSend: false, isBlockedByMe: true });
      return [204];
    });

    await pressAndFlush('Chat options');
    await pressAndFlush('Block');
    await pressAndFlush(/block/i);

    expect(screen.getByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
  });
});

test('tells a blocked user only that the chat is unavailable', async () => {
  await createChatFixture({ canSend: false }).openApp();

  expect(screen.getByText('This chat is unavailable.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('opens as "Former neighbor" and clears the badge after the sender was deleted', async () => {
  const chat = createChatFixture({
    otherUser: buildUser({ displayName: '', isDeleted: true }),
    canSend: false,
  });
  const message = chat.storeMessage({ text: 'Goodbye' });
  chat.server.unreadCount = 2;
  await chat.openApp({ url: '/inbox' });
  chat.server.unreadCount = 0;

  await pressAndFlush(/Former neighbor/);
  expect(screen.getByText(/deleted their account/)).toBeOnTheScreen();
  await pressAndFlush('Back');

  expect(chat.server.getPayloads('message:read')).toMatchObject([{ upToMessageId: message.id }]);
  expect(screen.getByRole('tab', { name: /Inbox/ })).toHaveAccessibleName('Inbox');
});

test('leads from an unknown conversation to the Inbox', async () => {
  const chat = createChatFixture();
  const app = await chat.openApp({
    mockResponses: (api) => api.onGet(chat.path).reply(404, buildError('not_found')),
  });

  await pressAndFlush('Open the Inbox');

  expect(app.getPathname()).toBe('/inbox');
});
