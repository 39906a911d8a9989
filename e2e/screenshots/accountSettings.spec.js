import { createUser } from '../support/api';
import { confirmEmailAddress, createEmailAddress, waitForMail } from '../support/mail';
import { defineScreenshots } from '../support/screenshots';

for (const status of ['granted', 'undetermined', 'denied', 'unavailable']) {
  defineScreenshots(`notifications with push ${status}`, async ({ openApp, captureScreen, t }) => {
    const page = await openApp({
      user: await createUser(),
      path: '/settings/notifications',
      device: { push: { initialStatus: status } },
    });
    await page.getByText(t('emailSettings.invitation')).waitFor();
    await captureScreen(page, `notifications-${status}`);
  });
}

defineScreenshots('alert settings', async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ user: await createUser(), path: '/settings/alerts' });
  await page.getByText(t('emailSettings.invitation')).waitFor();
  await captureScreen(page, 'alerts-disabled');

  await page.getByRole('checkbox', { name: t('categories.tech') }).click();
  await page.getByRole('checkbox', { name: t('categories.moving') }).click();
  await page.getByRole('button', { name: t('notificationSettings.allow') }).click();
  await captureScreen(page, 'alerts');
});

defineScreenshots('email settings', async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ user: await createUser(), path: '/settings/email' });
  const emailInput = page.getByLabel(t('emailSettings.fieldLabel'));
  await emailInput.waitFor();
  await captureScreen(page, 'email');

  await emailInput.fill('dana@example');
  await emailInput.press('Enter');
  await page.getByText(t('emailSettings.invalid')).waitFor();
  await captureScreen(page, 'email-invalid');

  const email = createEmailAddress();
  await emailInput.fill(email);
  await emailInput.press('Enter');
  await page.getByText(t('emailSettings.unconfirmedState.title')).waitFor();
  await captureScreen(page, 'email-unconfirmed');

  await confirmEmailAddress(await waitForMail(email));
  await page.getByText(t('emailSettings.confirmedState.title')).waitFor();
  await captureScreen(page, 'email-confirmed');

  await page.getByRole('button', { name: t('emailSettings.remove') }).click();
  await captureScreen(page, 'email-remove');
});

defineScreenshots('safety and privacy', async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ user: await createUser(), path: '/settings/safety' });
  await page.getByText(t('legal.pages.terms')).waitFor();
  await captureScreen(page, 'safety');
});

defineScreenshots('account deletion', async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ user: await createUser(), path: '/settings/delete-account' });
  await page.getByText(t('deleteAccount.title')).waitFor();
  await captureScreen(page, 'delete-account');

  await page.getByRole('button', { name: t('deleteAccount.submit') }).click();
  await captureScreen(page, 'delete-account-confirmation');
});
