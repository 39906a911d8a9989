import { APP_URL } from '../support/addresses';
import { createOfferScenario } from '../support/api';
import { getConversationPath, getOwnBubble, sendMessages, submitMessage } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/locators';

/** A phone has the app installed, so its files are served from outside the offline browser. */
async function restartOffline(page) {
  await page.route(`${APP_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await page.reload();
}

function getPersistedCache(page, user) {
  return page.evaluate((key) => localStorage.getItem(key), `user:${user.id}:queryCache`);
}

test('shows "sending" offline and delivers on reconnect', async ({ openApp }) => {
  const { requester, helper, conversation } = await createOfferScenario();
  const requesterPage = await openApp({ user: requester, path: getConversationPath(conversation) });
  const helperPage = await openApp({ user: helper, path: getConversationPath(conversation) });
  await expect(helperPage.getByText('You offered to help')).toBeVisible();

  await helperPage.context().setOffline(true);
  await submitMessage(helperPage, 'I am downstairs');
  await expect(helperPage.getByText('sending', { exact: true })).toBeVisible();
  await expect(requesterPage.getByText('I am downstairs')).toBeHidden();
  await helperPage.context().setOffline(false);

  await expect(getOwnBubble(helperPage, 'I am downstairs', 'read')).toBeVisible();
  await expect(requesterPage.getByText('I am downstairs')).toHaveCount(1);
});

test('starts offline with the cached Feed, Inbox and conversation', async ({ openApp }) => {
  const { requester, helper, post, conversation } = await createOfferScenario();
  await sendMessages(requester, conversation, ['The gate is the green one']);
  const page = await openApp({ user: helper });
  const postCard = page.getByRole('button', { name: post.title });
  const inboxRow = page.getByRole('button', { name: 'The gate is the green one' });
  await expect(postCard).toBeVisible();
  await openTab(page, 'Inbox');
  await inboxRow.click();
  await expect.poll(() => getPersistedCache(page, helper)).toContain('"text":"The gate');

  await restartOffline(page);

  await expect(page.getByText('You’re offline. We’ll send when you’re back.')).toBeVisible();
  await expect(page.getByLabel(/^Dana L\.: The gate is the green one/)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(postCard).toBeVisible();
  await openTab(page, 'Inbox');
  await expect(inboxRow).toBeVisible();
});
