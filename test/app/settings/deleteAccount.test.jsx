import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/interactions';
import { getRequests } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';

async function renderConfirmation() {
  const app = await renderApp({ url: '/settings/delete-account' });
  app.api.onDelete('/me').reply(204);
  await pressButton('Delete my account');
  return app;
}

test('deletes nothing when the confirmation is declined', async () => {
  const { api } = await renderConfirmation();

  await pressButton('Keep my account');

  expect(getRequests(api, 'delete', '/me')).toEqual([]);
});

test('returns to Sign-in with a notice', async () => {
  const app = await renderConfirmation();

  await pressButton('Delete for good');

  expect(app.getPathname()).toBe('/sign-in');
  expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
});

test("erases the user's data from the device", async () => {
  await renderConfirmation();

  await pressButton('Delete for good');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('keeps the session when the request fails', async () => {
  const app = await renderConfirmation();
  app.api.onDelete('/me').networkError();

  await pressButton('Delete for good');

  expect(app.getPathname()).toBe('/settings/delete-account');
  expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach the server/);
});
