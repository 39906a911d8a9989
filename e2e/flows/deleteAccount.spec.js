import { createClientAddressOptions, signInWithCode } from '../support/account';
import { createOfferScenario, createUser } from '../support/api';
import { getConversationPath } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/locators';

async function deleteAccount(page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByLabel('Your phone number')).toBeVisible();
}

test('the other participant keeps a read-only conversation with "Former neighbor"', async ({
  openApp,
}) => {
  const { requester, helper, conversation } = await createOfferScenario();

  await deleteAccount(await openApp({ user: requester }));

  const page = await openApp({ user: helper, path: getConversationPath(conversation) });
  await expect(page.getByText('Former neighbor', { exact: true })).toBeVisible();
  await expect(page.getByText('You can still read the chat.')).toBeVisible();
});

test('the number of a deleted account signs up as a new user', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, ...createClientAddressOptions() });
  await deleteAccount(page);

  await signInWithCode(page, user.phoneE164);

  await expect(page.getByLabel('Your name')).toHaveValue('');
});
