import { callApi, createUser } from '../support/api';
import { createRatedUser, PROFILE_CONTENT } from '../support/profileContent';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('user profile', async ({ openApp, captureScreen, t, language }) => {
  const ratedUser = await createRatedUser(language);
  const page = await openApp({ user: await createUser(), path: `/users/${ratedUser.id}` });
  const menuButton = page.getByRole('button', { name: t('userProfile.menu') });
  await page.getByText(t('userProfile.ratingsTitle')).waitFor();
  await captureScreen(page, 'user');

  await menuButton.click();
  await captureScreen(page, 'user-menu');
  await page.getByRole('button', { name: t('userProfile.report') }).click();
  await page.getByText(t('report.message')).waitFor();
  await captureScreen(page, 'report');
  await page.getByRole('radio', { name: t('report.reasons.scam') }).click();
  await captureScreen(page, 'report-details');
  await page.getByRole('button', { name: t('actions.cancel') }).click();

  await menuButton.click();
  await page.getByRole('button', { name: t('userProfile.block') }).click();
  await page.getByText(t('blocking.block.message')).waitFor();
  await captureScreen(page, 'block');
});

defineScreenshots('own user profile', async ({ openApp, captureScreen, t, language }) => {
  const user = await createUser({ displayName: PROFILE_CONTENT[language].displayName });
  const page = await openApp({ user, path: `/users/${user.id}` });
  await page.getByText(t('userProfile.ownNotice')).waitFor();
  await captureScreen(page, 'user-own');
});

defineScreenshots('blocked and deleted users', async ({ openApp, captureScreen, t, language }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/settings/blocked-users' });
  await page.getByText(t('blocking.emptyTitle')).waitFor();
  await captureScreen(page, 'blocked-users-empty');

  const blockedUser = await createUser({ displayName: PROFILE_CONTENT[language].longestName });
  await callApi(user, 'PUT', `/me/blocks/${blockedUser.id}`);
  await page.reload();
  await page.getByText(blockedUser.displayName).waitFor();
  await captureScreen(page, 'blocked-users');
  await page.getByRole('button', { name: t('blocking.unblock.action') }).click();
  await captureScreen(page, 'unblock');

  await page.goto(`/users/${blockedUser.id}`);
  await page.getByText(t('userProfile.blockedNotice')).waitFor();
  await captureScreen(page, 'user-blocked');

  await callApi(user, 'DELETE', `/me/blocks/${blockedUser.id}`);
  await callApi(blockedUser, 'DELETE', '/me');
  await page.reload();
  await page.getByText(t('user.deleted')).waitFor();
  await captureScreen(page, 'user-deleted');
});
