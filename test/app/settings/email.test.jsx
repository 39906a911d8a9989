import { screen } from '@testing-library/react-native';

import { buildError } from '../../support/factories';
import { enterText, pressButton } from '../../support/interactions';
import { getRequestBodies } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/timers';

const NO_ADDRESS = { email: null, isConfirmed: false };
const UNCONFIRMED_ADDRESS = { email: 'dana@example.com', isConfirmed: false };
const CONFIRMED_ADDRESS = { email: 'dana@example.com', isConfirmed: true };

function renderEmailScreen(address) {
  return renderApp({
    url: '/settings/email',
    mockResponses: (api) => {
      api.onGet('/me/email').reply(200, address);
      api
        .onPut('/me/email')
        .reply(({ data }) => [200, { ...JSON.parse(data), isConfirmed: false }]);
      api.onDelete('/me/email').reply(200, NO_ADDRESS);
    },
  });
}

async function submitEmail(text) {
  await enterText('Your email', text);
  await pressButton('Send me a link');
}

test('saves a pasted address without its spaces and direction marks', async () => {
  const { api } = await renderEmailScreen(NO_ADDRESS);

  await submitEmail('\u202Adana@example.com\u202C ');

  expect(getRequestBodies(api, 'put', '/me/email')[0]).toEqual({ email: 'dana@example.com' });
});

test('keeps an invalid address beside its error', async () => {
  const { api } = await renderEmailScreen(NO_ADDRESS);
  const error = buildError('validation_failed', { fieldErrors: { email: ['invalid'] } });
  api.onPut('/me/email').reply(400, error);

  await submitEmail('dana@example');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a full address/);
  expect(screen.getByLabelText('Your email')).toHaveDisplayValue('dana@example');
});

test('requests the email keyboard without capitalization', async () => {
  await renderEmailScreen(NO_ADDRESS);

  const input = await screen.findByLabelText('Your email');

  expect(input.props).toMatchObject({ inputMode: 'email', autoCapitalize: 'none' });
});

test('shows a confirmation that happened outside the app', async () => {
  const { api } = await renderEmailScreen(UNCONFIRMED_ADDRESS);
  await screen.findByText('Check your email');

  api.onGet('/me/email').reply(200, CONFIRMED_ADDRESS);
  await advanceTime(5000);

  expect(await screen.findByText('Your email is confirmed')).toBeOnTheScreen();
});

test('resends the confirmation link', async () => {
  const { api } = await renderEmailScreen(UNCONFIRMED_ADDRESS);

  await pressButton('Send the link again');

  expect(getRequestBodies(api, 'put', '/me/email')[0]).toEqual({ email: 'dana@example.com' });
});

test('shows the retry time of a rate-limited resend', async () => {
  const { api } = await renderEmailScreen(UNCONFIRMED_ADDRESS);
  api.onPut('/me/email').reply(429, buildError('rate_limited', { retryAfterSeconds: 7200 }));

  await pressButton('Send the link again');

  expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 2 hours/);
});

test('a changed address awaits confirmation', async () => {
  await renderEmailScreen(CONFIRMED_ADDRESS);
  await pressButton('Change email');

  await submitEmail('levi@example.com');

  expect(screen.getByText(/Open the link we sent to .levi@example\.com/)).toBeOnTheScreen();
});

test('removes the address after a confirmation', async () => {
  await renderEmailScreen(CONFIRMED_ADDRESS);
  await pressButton('Remove email');

  await pressButton('Remove');

  expect(screen.getByLabelText('Your email')).toHaveDisplayValue('');
});
