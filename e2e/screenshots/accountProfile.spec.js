import { pickPhoto } from '../support/account';
import { createRatedUser, createTelAvivUser, PROFILE_CONTENT } from '../support/profileContent';
import { defineScreenshots, failRequests, stallRequests } from '../support/screenshots';

const PHOTO_PATH = 'assets/images/icon.png';

defineScreenshots('profile', async ({ openApp, captureScreen, t, language }) => {
  const page = await openApp({
    user: await createRatedUser(language),
    path: '/profile',
    device: { push: { initialStatus: 'granted' } },
  });
  await page.getByText('4.7').waitFor();
  await captureScreen(page, 'profile');

  const sheetButtonKeys = {
    'profile-edit-name': 'displayName.edit',
    'profile-language': 'languageSetting.title',
    'profile-sign-out': 'signOut.action',
  };
  for (const [screenName, buttonKey] of Object.entries(sheetButtonKeys)) {
    await page.getByRole('button', { name: t(buttonKey) }).click();
    await captureScreen(page, screenName);
    await page.getByRole('button', { name: t('actions.dismiss') }).click();
  }
});

defineScreenshots('profile notices', async ({ openApp, captureScreen, t, language }) => {
  const page = await openApp({
    user: await createTelAvivUser(PROFILE_CONTENT[language].longestName),
    path: '/profile',
    device: { isPhotoAccessDenied: true },
  });
  await page.getByRole('button', { name: t('photo.add') }).click();
  await captureScreen(page, 'profile-photo-denied');

  await page.context().setOffline(true);
  await captureScreen(page, 'profile-offline');
});

defineScreenshots('profile photo', async ({ openApp, captureScreen, t, language }) => {
  const user = await createTelAvivUser(PROFILE_CONTENT[language].displayName);
  const page = await openApp({ user, path: '/profile' });
  await pickPhoto(page.getByRole('button', { name: t('photo.add') }), PHOTO_PATH);
  await page.getByRole('button', { name: t('photo.change') }).click();
  await captureScreen(page, 'profile-photo-menu');

  await page.getByRole('button', { name: t('photo.remove') }).click();
  await page.getByText(t('photo.removeTitle')).waitFor();
  await captureScreen(page, 'profile-photo-remove');
  await page.getByRole('button', { name: t('actions.cancel') }).click();

  await failRequests(page, '/me/photo');
  await page.getByRole('button', { name: t('photo.change') }).click();
  await pickPhoto(page.getByRole('button', { name: t('photo.choose') }), PHOTO_PATH);
  await page.getByText(t('errors.internal_error')).waitFor();
  await captureScreen(page, 'profile-photo-error');

  await stallRequests(page, '/me/photo');
  await page.getByRole('button', { name: t('actions.retry') }).click();
  await captureScreen(page, 'profile-photo-uploading');
});
