import { screen } from '@testing-library/react-native';

import { buildCurrentUser, buildError } from '../support/factories';
import { pressButton } from '../support/interactions';
import { getRequests, stallResponse } from '../support/mockApi';
import { renderApp } from '../support/renderApp';

const PICKED_PHOTO = {
  status: 'picked',
  file: { uri: 'file:///square.jpg', name: 'photo.jpg', type: 'image/jpeg' },
};
const USER_WITH_PHOTO = buildCurrentUser({ photoUrl: 'https://help.example.org/media/dana.jpg' });

async function renderProfile({ pickResult = PICKED_PHOTO, user } = {}) {
  const app = await renderApp({ url: '/profile', user });
  app.services.pickSquarePhoto.mockResolvedValue(pickResult);
  app.api.onPut('/me/photo').reply(200, USER_WITH_PHOTO);
  return app;
}

test('uploads the picked photo as multipart form data', async () => {
  const { api } = await renderProfile();

  await pressButton('Add a profile photo');

  const [{ headers, body }] = getRequests(api, 'put', '/me/photo');
  expect(headers['Content-Type']).toBe('multipart/form-data');
  expect(body.getAll('photo')).toHaveLength(1);
});

test('shows the upload progress', async () => {
  const { api } = await renderProfile();
  api.onPut('/me/photo').reply(({ onUploadProgress }) => {
    onUploadProgress({ progress: 0.4 });
    return stallResponse();
  });

  await pressButton('Add a profile photo');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('uploads nothing when the picker is canceled', async () => {
  const { api } = await renderProfile({ pickResult: { status: 'canceled' } });

  await pressButton('Add a profile photo');

  expect(getRequests(api, 'put', '/me/photo')).toEqual([]);
});

test('offers the system settings when photo access is denied', async () => {
  const { services } = await renderProfile({ pickResult: { status: 'denied' } });
  await pressButton('Add a profile photo');

  await pressButton('Open Settings');

  expect(screen.getByRole('alert')).toHaveTextContent(/allow Neighborly Help to access Photos/);
  expect(services.openAppSettings).toHaveBeenCalled();
});

test('retries a failed upload without reopening the picker', async () => {
  const { api, services } = await renderProfile();
  api.onPut('/me/photo').networkError();
  await pressButton('Add a profile photo');
  api.onPut('/me/photo').reply(200, USER_WITH_PHOTO);

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Change profile photo' })).toBeOnTheScreen();
  expect(services.pickSquarePhoto).toHaveBeenCalledTimes(1);
});

test('explains a photo that the server cannot read', async () => {
  const { api } = await renderProfile();
  const error = buildError('validation_failed', { fieldErrors: { photo: ['invalid_image'] } });
  api.onPut('/me/photo').reply(400, error);

  await pressButton('Add a profile photo');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t read that photo/);
});

test('explains a photo that the device cannot read', async () => {
  const { services } = await renderProfile();
  services.pickSquarePhoto.mockRejectedValue(new Error('Cannot decode the image'));

  await pressButton('Add a profile photo');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t read that photo/);
});

test('replaces an existing photo', async () => {
  const { api } = await renderProfile({ user: USER_WITH_PHOTO });
  await pressButton('Change profile photo');

  await pressButton('Choose a new photo');

  expect(getRequests(api, 'put', '/me/photo')).toHaveLength(1);
});

test('removes the photo after a confirmation', async () => {
  const { api } = await renderProfile({ user: USER_WITH_PHOTO });
  api.onDelete('/me/photo').reply(200, buildCurrentUser());
  await pressButton('Change profile photo');
  await pressButton('Remove photo');

  await pressButton('Remove');

  expect(screen.getByRole('button', { name: 'Add a profile photo' })).toBeOnTheScreen();
});
