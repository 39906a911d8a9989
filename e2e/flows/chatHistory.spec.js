import { callApi, createOfferScenario } from '../support/api';
import {
  createNumberedTexts,
  getConversationPath,
  scrollMessageList,
  sendMessages,
  submitMessage,
} from '../support/chat';
import { expect, test } from '../support/fixtures';

// FlashList repeats its initial scroll to the end until this timer fires.
const INITIAL_SCROLL_DURATION_MS = 100;
const MAX_SHIFT_PIXELS = 2;

async function openLongConversation(openApp) {
  const { requester, helper, conversation } = await createOfferScenario();
  await sendMessages(requester, conversation, createNumberedTexts('Message', 50));
  const page = await openApp({ user: requester, path: 'about:blank' });
  await page.clock.install();
  await page.goto(getConversationPath(conversation));
  await expect(page.getByText('Message 50')).toBeInViewport();
  await page.clock.runFor(INITIAL_SCROLL_DURATION_MS);
  return { page, requester, helper, conversation };
}

test('prepends older history without moving the visible messages', async ({ openApp }) => {
  const { page } = await openLongConversation(openApp);
  const pendingRoutes = [];
  await page.route(/beforeSequenceNumber/, (route) => pendingRoutes.push(route));
  const oldestMessage = page.getByText('Message 32', { exact: true });
  await scrollMessageList(page, -5000);
  await expect(page.getByRole('button', { name: 'Load earlier messages' })).toBeInViewport({
    ratio: 1,
  });
  await expect.poll(() => pendingRoutes).toHaveLength(1);
  const initialBox = await oldestMessage.boundingBox();

  await pendingRoutes[0].continue();

  await expect(page.getByText('Message 31', { exact: true })).toBeInViewport();
  const finalBox = await oldestMessage.boundingBox();
  expect(Math.abs(finalBox.y - initialBox.y)).toBeLessThanOrEqual(MAX_SHIFT_PIXELS);
});

test('pages back to the start of the conversation', async ({ openApp }) => {
  const { page } = await openLongConversation(openApp);

  await expect(async () => {
    await scrollMessageList(page, -5000);
    await expect(page.getByText('offered to help')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('shows the new message count instead of scrolling away from older history', async ({
  openApp,
}) => {
  const { page, helper, conversation } = await openLongConversation(openApp);
  await scrollMessageList(page, -400);
  await expect(page.getByRole('button', { name: 'Go to the latest message' })).toBeVisible();

  await sendMessages(helper, conversation, ['Are you home?', 'I am outside']);
  await page.getByRole('button', { name: '2 new messages' }).click();

  await expect(page.getByText('I am outside')).toBeInViewport();
  await expect(page.getByRole('button', { name: /new message/ })).toBeHidden();
});

test('scrolls to a message that is sent from older history', async ({ openApp }) => {
  const { page } = await openLongConversation(openApp);
  await scrollMessageList(page, -600);
  await expect(page.getByRole('button', { name: 'Go to the latest message' })).toBeVisible();

  await submitMessage(page, 'One more thing');

  await expect(page.getByLabel(/^You: One more thing/)).toBeInViewport({ ratio: 1 });
});

test('follows a burst of messages and marks them read', async ({ openApp }) => {
  const { page, requester, helper, conversation } = await openLongConversation(openApp);

  await sendMessages(helper, conversation, createNumberedTexts('Burst', 15));

  await expect(page.getByText('Burst 15')).toBeInViewport({ ratio: 1 });
  await expect
    .poll(() => callApi(requester, 'GET', '/conversations/unread-count'))
    .toEqual({ unreadCount: 0 });
});

test('syncs several pages of messages that arrived while offline', async ({ openApp }) => {
  const { page, helper, conversation } = await openLongConversation(openApp);
  await page.context().setOffline(true);
  await sendMessages(helper, conversation, createNumberedTexts('Missed', 45));

  await page.context().setOffline(false);

  await expect(page.getByText('Missed 45')).toBeInViewport();
});
