import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { OtpInput } from 'react-native-otp-entry';

import { setDeviceLocale } from '../../support/deviceLocale';
import { buildCurrentUser, buildError } from '../../support/factories';
import { pressButton } from '../../support/interactions';
import { getRequestBodies } from '../../support/mockApi';
import { enterCode, renderSignIn, submitPhoneNumber } from '../../support/signIn';
import { advanceTime } from '../../support/timers';

async function renderCodeScreen(options) {
  const app = await renderSignIn(options);
  await submitPhoneNumber();
  return app;
}

function getSubmittedCodes(api) {
  return getRequestBodies(api, 'post', '/auth/verify').map((body) => body.code);
}

describe('code entry', () => {
  test.each([
    { displayName: '', expectedPath: '/name' },
    { displayName: 'Dana L.', expectedPath: '/' },
  ])('leads a user named $displayName to $expectedPath', async ({ displayName, expectedPath }) => {
    const app = await renderCodeScreen({ user: buildCurrentUser({ displayName }) });

    await enterCode(app.loggedCodes[0]);

    expect(app.getPathname()).toBe(expectedPath);
  });

  test.each(['481 902', '481902 is your Neighborly Help code.'])(
    'accepts a pasted "%s"',
    async (text) => {
      const { api } = await renderCodeScreen();

      await enterCode(text);

      expect(getSubmittedCodes(api)).toEqual(['481902']);
    },
  );

  test('shows the remaining attempts after a wrong code', async () => {
    const { api } = await renderCodeScreen();
    api.onPost('/auth/verify').reply(400, buildError('invalid_code', { remainingAttempts: 3 }));

    await enterCode('482913');

    expect(screen.getByRole('alert')).toHaveTextContent('That code isn’t right. 3 tries left.');
  });

  test('asks for a new code when the code is used or expired', async () => {
    const { api } = await renderCodeScreen();
    api.onPost('/auth/verify').reply(400, buildError('invalid_code'));

    await enterCode('482913');

    expect(screen.getByRole('alert')).toHaveTextContent(/Ask for a new one/);
  });

  test('starts a new code with a seventh digit, at no cost of an attempt', async () => {
    const { api } = await renderCodeScreen();
    api.onPost('/auth/verify').reply(400, buildError('invalid_code'));
    await enterCode('482913');

    await enterCode('4829137');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('7');
    expect(getSubmittedCodes(api)).toEqual(['482913']);
  });

  test('resubmits the same code with "Try again" after a network failure', async () => {
    const { api } = await renderCodeScreen();
    api.onPost('/auth/verify').networkError();
    await enterCode('481902');

    await pressButton('Try again');

    expect(getSubmittedCodes(api)).toEqual(['481902', '481902']);
  });

  test('requests the number keypad and SMS autofill', async () => {
    await renderCodeScreen();

    expect(screen.getByLabelText('6-digit code').props).toMatchObject({
      inputMode: 'numeric',
      autoComplete: Platform.select({ ios: 'one-time-code', android: 'sms-otp' }),
    });
  });

  test('keeps resend and "Change number" reachable with the keyboard open', async () => {
    await renderCodeScreen();

    const scrollView = screen.UNSAFE_getAllByType(KeyboardAwareScrollView).at(-1);

    expect(scrollView.props.keyboardShouldPersistTaps).toBe('handled');
    expect(within(scrollView).getByText(/Send a new code/)).toBeOnTheScreen();
    expect(within(scrollView).getByText('Change number')).toBeOnTheScreen();
  });

  test('returns to the typed number with "Change number"', async () => {
    await renderCodeScreen();

    await pressButton('Change number');

    expect(screen.getByLabelText('Your phone number')).toHaveDisplayValue('050-234-5678');
  });

  test('redirects to Sign-in when the route has no number', async () => {
    const app = await renderSignIn({ url: '/verify-code' });

    expect(app.getPathname()).toBe('/sign-in');
  });
});

describe('resend', () => {
  test('counts the time that passed while timers were suspended', async () => {
    await renderCodeScreen();

    jest.setSystemTime(Date.now() + 35_000);
    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('Send a new code in 0:24');
  });

  test('accepts the first code at 90 s after a resend at 60 s', async () => {
    const app = await renderCodeScreen();
    await advanceTime(60_000);
    await pressButton('Send a new code');
    await advanceTime(30_000);

    await enterCode(app.loggedCodes[0]);

    expect(app.loggedCodes).toHaveLength(2);
    expect(app.getPathname()).toBe('/');
  });

  test('accepts a delivered code after the same number is resubmitted too early', async () => {
    const app = await renderCodeScreen();
    const error = buildError('rate_limited', { retryAfterSeconds: 45 });
    app.api.onPost('/auth/request-code').reply(429, error);
    await pressButton('Change number');
    await pressButton('Send me a code');

    await enterCode(app.loggedCodes[0]);

    expect(app.getPathname()).toBe('/');
  });

  test('stays available after a gateway failure', async () => {
    const { api } = await renderCodeScreen();
    api.onPost('/auth/request-code').reply(503, buildError('service_unavailable'));
    await advanceTime(60_000);

    await pressButton('Send a new code');

    expect(screen.getByRole('alert')).toHaveTextContent(/Try again in a moment/);
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});

describe('lockout', () => {
  beforeEach(async () => {
    const { api } = await renderCodeScreen();
    const error = buildError('verification_locked', { retryAfterSeconds: 600 });
    api.onPost('/auth/verify').reply(429, error);
    await enterCode('482913');
  });

  test('replaces the code input with a countdown', () => {
    expect(screen.queryByLabelText('6-digit code')).toBeNull();
    expect(screen.getByRole('timer')).toHaveTextContent('Send a new code in 10:00');
  });

  test('allows a new code after the countdown', async () => {
    await advanceTime(600_000);

    await pressButton('Send a new code');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });
});

describe('Hebrew layout', () => {
  beforeEach(() => setDeviceLocale('he-IL'));

  test('shows the code left to right and sends it unchanged', async () => {
    const { api } = await renderCodeScreen();

    await enterCode('481902');

    const { containerStyle } = screen.UNSAFE_getByType(OtpInput).props.theme;
    expect(containerStyle.flexDirection).toBe('row-reverse');
    expect(getSubmittedCodes(api)).toEqual(['481902']);
  });

  test('isolates the phone number from the sentence around it', async () => {
    await renderCodeScreen();

    expect(screen.getByText('שלחנו 6 ספרות למספר \u2068+972 50 234 5678\u2069.')).toBeOnTheScreen();
  });
});
