import { createClientAddressOptions, signInWithCode } from '../support/account';
import { callApi, createIsolatedPoint, createPhoneNumber, createUser } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/locators';

test('a new account reaches the empty Feed', async ({ openApp }) => {
  const page = await openApp({
    ...createClientAddressOptions(),
    device: { location: { point: createIsolatedPoint() } },
  });

  await signInWithCode(page, createPhoneNumber());
  await page.getByLabel('Your name').fill('Dana L.');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByText('No requests nearby yet')).toBeVisible();
});

test('the local form of a number signs in to the same account', async ({ openApp }) => {
  const { phoneE164 } = await createUser({ displayName: 'Miriam K.' });
  const page = await openApp(createClientAddressOptions());

  await signInWithCode(page, phoneE164, phoneE164.replace(/^\+972(\d\d)/, '0$1-'));
  await openTab(page, 'Profile');

  await expect(page.getByText('Miriam K.')).toBeVisible();
});

test('a code that has already arrived works within the resend interval', async ({ openApp }) => {
  const phoneE164 = createPhoneNumber();
  const page = await openApp(createClientAddressOptions());
  await callApi(null, 'POST', '/auth/request-code', { phoneE164 });

  await signInWithCode(page, phoneE164);

  await expect(page.getByText('What’s your name?')).toBeVisible();
});
