import { screen } from '@testing-library/react-native';

import { createFakePushService } from '../../../dev/fakes/pushService';
import { pressButton, pressControl } from '../../support/interactions';
import { getRequests, stallResponse } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';

function renderNotifications({ pushStatus = 'granted', mockResponses } = {}) {
  const pushService = createFakePushService({ initialStatus: pushStatus });
  return renderApp({ url: '/settings/notifications', services: { pushService }, mockResponses });
}

function mockServerWithoutSenders(api) {
  api.onGet('/capabilities').reply(200, { isPushAvailable: false, isEmailAvailable: false });
}

test.each([
  ['Offers of help', 'offersEnabled'],
  ['Messages', 'messagesEnabled'],
  ['Request updates', 'statusChangesEnabled'],
])('the "%s" switch saves %s', async (switchName, settingName) => {
  const { api } = await renderNotifications();

  await pressControl('switch', switchName);

  const { body } = getRequests(api, 'patch', '/me').at(-1);
  expect(body).toEqual({ notificationSettings: { [settingName]: false } });
  expect(screen.getByRole('switch', { name: switchName })).not.toBeChecked();
});

test('shows a change before the server responds', async () => {
  const { api } = await renderNotifications();
  api.onPatch('/me').reply(stallResponse);

  await pressControl('switch', 'Messages');

  expect(screen.getByRole('switch', { name: 'Messages' })).not.toBeChecked();
});

test('reverts a change that failed to save', async () => {
  const { api } = await renderNotifications();
  api.onPatch('/me').networkError();

  await pressControl('switch', 'Messages');

  expect(screen.getByRole('switch', { name: 'Messages' })).toBeChecked();
  expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
});

test('requests an undetermined push permission', async () => {
  await renderNotifications({ pushStatus: 'undetermined' });

  await pressButton('Turn on notifications');

  expect(screen.getByText('Notifications are on for this phone.')).toBeOnTheScreen();
});

test('offers the system settings when push is denied', async () => {
  const { services } = await renderNotifications({ pushStatus: 'denied' });

  await pressButton('Open Settings');

  expect(services.openAppSettings).toHaveBeenCalled();
});

test('states that the build has no push', async () => {
  await renderNotifications({ pushStatus: 'unavailable' });

  expect(await screen.findByText(/This phone can’t receive notifications/)).toBeOnTheScreen();
});

test('offers neither channel on a server without push and mail', async () => {
  await renderNotifications({
    pushStatus: 'undetermined',
    mockResponses: mockServerWithoutSenders,
  });

  expect(await screen.findByText(/doesn’t send phone notifications/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Turn on notifications|Email/ })).toBeNull();
});

test('marks an unconfirmed email address', async () => {
  const address = { email: 'dana@example.com', isConfirmed: false };
  await renderNotifications({ mockResponses: (api) => api.onGet('/me/email').reply(200, address) });

  expect(await screen.findByRole('button', { name: 'Email, Not confirmed' })).toBeOnTheScreen();
});
