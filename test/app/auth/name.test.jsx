import { screen } from '@testing-library/react-native';

import { buildCurrentUser } from '../../support/factories';
import { enterText, pressButton } from '../../support/interactions';
import { getRequestBodies, getRequests } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';

function renderNameScreen() {
  return renderApp({ user: buildCurrentUser({ displayName: '', homePoint: null }) });
}

async function submitName(displayName) {
  await enterText('Your name', displayName);
  await pressButton('Continue');
}

test('saves the trimmed name and continues to Location Permission', async () => {
  const app = await renderNameScreen();

  await submitName('  דנה ל. ');

  expect(getRequestBodies(app.api, 'patch', '/me')).toMatchObject([{ displayName: 'דנה ל.' }]);
  expect(app.getPathname()).toBe('/location');
});

test.each([
  ['one letter', 'D', 'Use at least 2 characters.'],
  ['only invisible marks', '\u200F \u200E', 'Use at least 2 characters.'],
  ['41 letters', 'a'.repeat(41), 'Keep it to 40 characters.'],
])('refuses a name of %s', async (_description, displayName, expectedMessage) => {
  const { api } = await renderNameScreen();

  await submitName(displayName);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getRequests(api, 'patch', '/me')).toEqual([]);
});

test('keeps the name when saving fails', async () => {
  const { api } = await renderNameScreen();
  api.onPatch('/me').networkError();

  await submitName('Dana L.');

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach the server/);
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Dana L.');
});

test('returns to Sign-in with "Change number"', async () => {
  const app = await renderNameScreen();

  await pressButton('Change number');

  expect(app.getPathname()).toBe('/sign-in');
});
