import { createClientAddressOptions, signInWithCode } from '../support/account';
import { callApi, createOfferScenario, createUser } from '../support/api';
import { getConversationPath } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/locators';

async function signOut(page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out everywhere' }).click();
  await expect(page.getByLabel('Your phone number')).toBeVisible();
}

test('signing out ends the session on every device', async ({ openApp }) => {
  const user = await createUser();
  const otherDevicePage = await openApp({ user });
  await expect(otherDevicePage.getByText('No requests nearby yet')).toBeVisible();

  await signOut(await openApp({ user }));

  await expect(otherDevicePage.getByLabel('Your phone number')).toBeVisible();
});

test('after an offline sign-out, nothing of the user is shown or sent', async ({ openApp }) => {
  const { requester, helper, conversation } = await createOfferScenario();
  const nextUser = await createUser();
  const path = getConversationPath(conversation);
  const page = await openApp({ user: helper, path, ...createClientAddressOptions() });
  await page.getByRole('textbox', { name: 'Message' }).fill('The gate code is 1234');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await signOut(page);

  await page.context().setOffline(false);
  await signInWithCode(page, nextUser.phoneE164);
  await openTab(page, 'Inbox');

  await expect(page.getByText('No conversations yet')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(helper.id);
  const messages = await callApi(requester, 'GET', `${path}/messages`);
  expect(messages.results).toMatchObject([{ messageType: 'offered' }]);
  await expect(callApi(helper, 'GET', '/me')).rejects.toThrow('returned 401');
});
