import { screen } from '@testing-library/react-native';

import { createFakePushService } from '../../dev/fakes/pushService';
import { buildCurrentUser, CURRENT_USER_ID } from '../support/factories';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { getRequestBodies, getRequests } from '../support/mockApi';
import { renderApp, SESSION_TOKEN } from '../support/renderApp';
import { pressMap } from '../support/StaticMapView';
import { advanceTime } from '../support/timers';

function renderProfile(options) {
  return renderApp({ url: '/profile', ...options });
}

describe('summary', () => {
  test('shows the name, neighborhood, rating and verified badge', async () => {
    await renderProfile({ user: buildCurrentUser({ ratingAverage: 5, ratingCount: 12 }) });

    for (const text of ['Dana L.', 'Florentin, Tel Aviv', '5.0 · 12 ratings', 'Phone verified']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows "New" without ratings', async () => {
    await renderProfile();

    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  test('shows a rating that arrived while another tab was open', async () => {
    const { api } = await renderProfile();
    await pressControl('tab', 'Inbox');
    api.onGet('/me').reply(200, buildCurrentUser({ ratingAverage: 4, ratingCount: 1 }));

    await pressControl('tab', 'Profile');

    expect(screen.getByText('4.0 · 1 rating')).toBeOnTheScreen();
  });

  test.each([
    ['granted', 'Notifications, On'],
    ['denied', 'Notifications, Off'],
  ])('with push %s, shows "%s"', async (initialStatus, expectedName) => {
    await renderProfile({ services: { pushService: createFakePushService({ initialStatus }) } });

    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  test.each([
    ['I can help with', '/settings/alerts'],
    ['My ratings', `/users/${CURRENT_USER_ID}`],
    ['Notifications, Off', '/settings/notifications'],
    ['Blocked neighbors', '/settings/blocked-users'],
    ['Safety and privacy', '/settings/safety'],
    ['Delete account', '/settings/delete-account'],
  ])('"%s" opens %s', async (buttonName, expectedPath) => {
    const app = await renderProfile();

    await pressButton(buttonName);

    expect(app.getPathname()).toBe(expectedPath);
  });
});

describe('editing', () => {
  async function saveName(displayName) {
    await pressButton('Edit name');
    await enterText('Your name', displayName);
    await pressButton('Save');
  }

  test('shows the saved name', async () => {
    await renderProfile();

    await saveName('Dana Levi');

    expect(screen.getByText('Dana Levi')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your name')).toBeNull();
  });

  test('keeps the typed name when saving fails', async () => {
    const { api } = await renderProfile();
    api.onPatch('/me').networkError();

    await saveName('Dana Levi');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach the server/);
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Dana Levi');
  });

  test('saves the home point picked on the map', async () => {
    const { api } = await renderProfile();
    const homePoint = { lat: 32.1, lng: 34.8 };
    await pressButton('Neighborhood, Florentin');
    await pressMap(homePoint);

    await pressButton('This is my neighborhood');

    expect(getRequestBodies(api, 'patch', '/me').at(-1)).toEqual({ homePoint });
    expect(screen.getByText('Neighborhood updated')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('states that it ends every device before it acts', async () => {
    const { api } = await renderProfile();

    await pressButton('Sign out');

    expect(screen.getByText(/signs you out on every device/)).toBeOnTheScreen();
    expect(getRequests(api, 'post', '/auth/logout')).toEqual([]);
  });

  test('returns to Sign-in while offline, and revokes the token on reconnect', async () => {
    const app = await renderProfile({ isOnline: false });
    app.api.onPost('/auth/logout').networkError();
    await pressButton('Sign out');
    await pressButton('Sign out everywhere');
    expect(app.getPathname()).toBe('/sign-in');

    app.api.resetHistory();
    await app.setOnline(true);
    await advanceTime(0);

    const [request] = getRequests(app.api, 'post', '/auth/logout');
    expect(request.headers.Authorization).toBe(`Token ${SESSION_TOKEN}`);
  });
});
