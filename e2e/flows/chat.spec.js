import { callApi, createNearbyUser, createOffer, createOfferScenario } from '../support/api';
import { getConversationPath, getOwnBubble, sendMessages, submitMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';

const READ_RECEIPT_TIMEOUT_MS = 3000;

test('shows the status "read" within 3 s of the recipient opening the conversation', async ({
  openApp,
}) => {
  const { requester, helper, conversation } = await createOfferScenario();
  const requesterPage = await openApp({ user: requester, path: '/inbox' });
  const helperPage = await openApp({ user: helper, path: getConversationPath(conversation) });
  await submitMessage(helperPage, 'I can come at five');
  await expect(getOwnBubble(helperPage, 'I can come at five', 'delivered')).toBeVisible();

  await requesterPage.getByRole('button', { name: /Avi M\./ }).click();
  await expect(requesterPage.getByLabel(/^Avi M\.: I can come at five/)).toBeVisible();

  await expect(getOwnBubble(helperPage, 'I can come at five', 'read')).toBeVisible({
    timeout: READ_RECEIPT_TIMEOUT_MS,
  });
});

test('shows only the status "sent" while the recipient has no connection', async ({ openApp }) => {
  const { helper, conversation } = await createOfferScenario();
  const page = await openApp({ user: helper, path: getConversationPath(conversation) });

  await submitMessage(page, 'I can come at five');

  await expect(getOwnBubble(page, 'I can come at five', 'sent')).toBeVisible();
});

test('shows that the other user is online, then typing', async ({ openApp }) => {
  const { requester, helper, conversation } = await createOfferScenario();
  const path = getConversationPath(conversation);
  const helperPage = await openApp({ user: helper, path });
  await expect.poll(() => callApi(requester, 'GET', path)).toMatchObject({ presence: 'online' });
  const requesterPage = await openApp({ user: requester, path });
  await expect(requesterPage.getByText('online', { exact: true })).toBeVisible();
  await expect.poll(() => callApi(helper, 'GET', path)).toMatchObject({ presence: 'online' });

  await helperPage.getByRole('textbox').fill('On my');

  await expect(requesterPage.getByText('typing…')).toBeVisible();
  await expect(requesterPage.getByText('typing…')).toBeHidden();
});

test('updates the Inbox and its badge live with push denied', async ({ openApp }) => {
  const { requester, post } = await createOfferScenario();
  const device = { push: { initialStatus: 'denied' } };
  const page = await openApp({ user: requester, path: '/inbox', device });
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();

  const secondHelper = await createNearbyUser(requester, 'Noa S.');
  const conversation = await createOffer(secondHelper, post);
  await sendMessages(secondHelper, conversation, ['I have a van']);

  await expect(page.getByRole('tab', { name: 'Inbox, 3 unread' })).toBeVisible();
  // FlashList recycles its rows, so their DOM order is not their order on screen.
  await expect(async () => {
    const newRowBox = await page.getByRole('button', { name: 'I have a van' }).boundingBox();
    const oldRowBox = await page.getByRole('button', { name: 'Avi M.' }).boundingBox();
    expect(newRowBox.y).toBeLessThan(oldRowBox.y);
  }).toPass();
});

test('shows "Post removed" in an open conversation, which stays writable', async ({ openApp }) => {
  const { requester, helper, post, conversation } = await createOfferScenario();
  const page = await openApp({ user: helper, path: getConversationPath(conversation) });
  await expect(page.getByText('You offered to help')).toBeVisible();

  await callApi(requester, 'DELETE', `/posts/${post.id}`);

  await expect(page.getByText('Post removed')).toBeVisible();
  await submitMessage(page, 'Good luck');
  await expect(getOwnBubble(page, 'Good luck', 'sent')).toBeVisible();
});
