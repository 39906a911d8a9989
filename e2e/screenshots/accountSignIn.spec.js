import { createClientAddressOptions } from '../support/account';
import { createPhoneNumber, getLatestCode } from '../support/api';
import { defineScreenshots, failRequests } from '../support/screenshots';

async function submitNumber(page, t, number) {
  await page.getByLabel(t('signIn.phoneLabel')).fill(number);
  await page.getByRole('button', { name: t('signIn.sendCode') }).click();
}

defineScreenshots('sign-in number', async ({ openApp, captureScreen, t }) => {
  const page = await openApp(createClientAddressOptions());
  await page.getByLabel(t('signIn.phoneLabel')).fill('50 234 5678');
  await captureScreen(page, 'sign-in');

  await page.getByRole('button', { name: '+972' }).click();
  await captureScreen(page, 'sign-in-country');
  await page.getByLabel(t('signIn.country.searchLabel')).fill('Atlantis');
  await captureScreen(page, 'sign-in-country-empty');
  await page.getByRole('button', { name: t('actions.dismiss') }).click();

  await submitNumber(page, t, '03-523-4567');
  await page.getByText(t('signIn.errors.not_mobile')).waitFor();
  await captureScreen(page, 'sign-in-landline');

  await page.context().setOffline(true);
  await submitNumber(page, t, '050-234-5678');
  await page.getByText(t('errors.network_error')).waitFor();
  await captureScreen(page, 'sign-in-offline');
});

defineScreenshots('sign-in code', async ({ openApp, captureScreen, t }) => {
  const page = await openApp(createClientAddressOptions());
  const codeInput = page.getByLabel(t('verification.codeLabel'));
  await submitNumber(page, t, createPhoneNumber());
  await codeInput.fill('482');
  await captureScreen(page, 'code');

  await page.context().setOffline(true);
  await codeInput.fill('482910');
  await page.getByText(t('errors.network_error')).waitFor();
  await captureScreen(page, 'code-offline');
  await page.context().setOffline(false);

  for (const count of [4, 3, 2, 1]) {
    await codeInput.fill(`48291${count}`);
    await page.getByText(t('verification.wrongCode', { count })).waitFor();
  }
  await captureScreen(page, 'code-wrong');

  await page.getByRole('button', { name: t('verification.changeNumber') }).click();
  await failRequests(page, '/auth/request-code', {
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds: 1500,
  });
  await page.getByRole('button', { name: t('signIn.sendCode') }).click();
  await codeInput.waitFor();
  await captureScreen(page, 'code-limit-reached');

  await codeInput.fill('482915');
  await page.getByText(t('verification.lockedTitle')).waitFor();
  await captureScreen(page, 'code-lockout');
});

defineScreenshots('sign-in name', async ({ openApp, captureScreen, t }) => {
  const page = await openApp(createClientAddressOptions());
  const phoneE164 = createPhoneNumber();
  await submitNumber(page, t, phoneE164);
  await page.getByLabel(t('verification.codeLabel')).waitFor();
  await page.getByLabel(t('verification.codeLabel')).fill(await getLatestCode(phoneE164));
  await page.getByText(t('displayName.title')).waitFor();
  await captureScreen(page, 'name');

  await page.getByRole('button', { name: t('actions.continue') }).click();
  await captureScreen(page, 'name-too-short');
});
