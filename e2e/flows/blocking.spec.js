import { callApi, createOfferScenario } from '../support/api';
import { getConversationPath } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/locators';

test("blocking hides the user's posts and ends the conversation", async ({ openApp }) => {
  const { requester, helper, conversation } = await createOfferScenario();
  const page = await openApp({ user: helper, path: `/users/${requester.id}` });

  await page.getByRole('button', { name: 'Report or block' }).click();
  await page.getByRole('button', { name: 'Block this neighbor' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('You blocked this neighbor.')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No requests nearby yet')).toBeVisible();
  const blockedPage = await openApp({ user: requester, path: getConversationPath(conversation) });
  await expect(blockedPage.getByText('This chat is unavailable.')).toBeVisible();
});

test("unblocking from Profile returns the user's posts to the Feed", async ({ openApp }) => {
  const { requester, helper, post } = await createOfferScenario();
  await callApi(helper, 'PUT', `/me/blocks/${requester.id}`);
  const page = await openApp({ user: helper });
  await expect(page.getByText('No requests nearby yet')).toBeVisible();

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Blocked neighbors' }).click();
  await page.getByRole('button', { name: `Unblock, ${requester.displayName}` }).click();
  await page.getByRole('button', { name: 'Yes, unblock' }).click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Feed');
  await expect(page.getByRole('button', { name: post.title })).toBeVisible();
});
