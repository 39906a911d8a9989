import { screen } from '@testing-library/react-native';

import { buildCurrentUser, buildError } from '../support/factories';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { advanceTime } from '../support/timers';

test('opens Sign-in without a session', async () => {
  const app = await renderApp({ isSignedIn: false });

  expect(app.getPathname()).toBe('/sign-in');
});

test('resumes onboarding at the name step', async () => {
  const app = await renderApp({ user: buildCurrentUser({ displayName: '', homePoint: null }) });

  expect(app.getPathname()).toBe('/name');
});

test('resumes onboarding at the location step', async () => {
  const app = await renderApp({ user: buildCurrentUser({ homePoint: null }) });

  expect(app.getPathname()).toBe('/location');
});

test('returns to Sign-in when the server rejects the token', async () => {
  const app = await renderApp({
    mockResponses: (api) => api.onGet('/me').reply(401, buildError('not_authenticated')),
  });
  await advanceTime(0);

  expect(app.getPathname()).toBe('/sign-in');
});

test('marks the pressed tab as selected', async () => {
  await renderApp();

  await pressControl('tab', 'Profile');

  expect(await screen.findByRole('tab', { name: 'Profile', selected: true })).toBeOnTheScreen();
});

test.each([
  { isSignedIn: true, expectedPath: '/' },
  { isSignedIn: false, expectedPath: '/sign-in' },
])('leads from an unknown route to $expectedPath', async ({ isSignedIn, expectedPath }) => {
  const app = await renderApp({ url: '/unknown/route', isSignedIn });

  await pressButton('Continue');

  expect(app.getPathname()).toBe(expectedPath);
});
