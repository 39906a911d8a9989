import { fireEvent, screen } from '@testing-library/react-native';

import { setDeviceLocale } from '../../support/deviceLocale';
import { buildError } from '../../support/factories';
import { API_URL } from '../../support/fakeServices';
import { enterText, pressButton, pressControl } from '../../support/interactions';
import { getRequestBodies, stallResponse } from '../../support/mockApi';
import { renderSignIn, submitPhoneNumber } from '../../support/signIn';
import { advanceTime } from '../../support/timers';

function getPhoneInput() {
  return screen.getByLabelText('Your phone number');
}

function getRequestedNumbers(api) {
  return getRequestBodies(api, 'post', '/auth/request-code').map((body) => body.phoneE164);
}

test.each(['050-234-5678', '+972 050 2345678'])('sends %s as +972502345678', async (text) => {
  const { api } = await renderSignIn();

  await submitPhoneNumber(text);

  expect(getRequestedNumbers(api)).toEqual(['+972502345678']);
});

test('refuses an incomplete number without a request', async () => {
  const { api } = await renderSignIn();

  await submitPhoneNumber('050-23');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter your full mobile number/);
  expect(getRequestedNumbers(api)).toEqual([]);
});

test.each([
  ['not_mobile', /looks like a landline/],
  ['region_not_allowed', /can’t text numbers from that country/],
  ['invalid', /Enter your full mobile number/],
])('explains the field error %s', async (fieldErrorCode, expectedMessage) => {
  const { api } = await renderSignIn();
  const error = buildError('validation_failed', { fieldErrors: { phoneE164: [fieldErrorCode] } });
  api.onPost('/auth/request-code').reply(400, error);

  await submitPhoneNumber();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('keeps the number for "Try again" after a network failure', async () => {
  const { api } = await renderSignIn();
  api.onPost('/auth/request-code').networkError();
  await submitPhoneNumber('050-234-5678');

  await pressButton('Try again');

  expect(getPhoneInput()).toHaveDisplayValue('050-234-5678');
  expect(getRequestedNumbers(api)).toEqual(['+972502345678', '+972502345678']);
});

test('shows the remaining lockout of a locked number', async () => {
  const { api } = await renderSignIn();
  const error = buildError('verification_locked', { retryAfterSeconds: 530 });
  api.onPost('/auth/request-code').reply(429, error);

  await submitPhoneNumber();

  expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 9 minutes/);
});

test('ignores the submit key while a request is pending', async () => {
  const { api } = await renderSignIn();
  api.onPost('/auth/request-code').reply(stallResponse);
  await submitPhoneNumber();

  fireEvent(getPhoneInput(), 'submitEditing');
  await advanceTime(0);

  expect(getRequestedNumbers(api)).toHaveLength(1);
});

test('uses the calling code of the country that was selected', async () => {
  const { api } = await renderSignIn();
  await pressButton('Country: Israel, +972');
  await enterText('Search by name or code', 'kingdom');
  await pressControl('radio', 'United Kingdom, +44');

  await submitPhoneNumber('07400 123456');

  expect(getRequestedNumbers(api)).toEqual(['+447400123456']);
});

test('moves the calling code of a pasted number to the country selector', async () => {
  await renderSignIn();

  await enterText('Your phone number', '+33 6 12 34 56 78');

  expect(screen.getByRole('button', { name: 'Country: France, +33' })).toBeOnTheScreen();
  expect(getPhoneInput()).toHaveDisplayValue('6 12 34 56 78');
});

test('requests the phone keypad and autofill', async () => {
  await renderSignIn();

  expect(getPhoneInput().props).toMatchObject({ inputMode: 'tel', autoComplete: 'tel' });
});

test('switches to Hebrew and a right-to-left layout', async () => {
  const { services } = await renderSignIn();

  await pressButton('עברית');

  expect(services.applyLayoutDirection).toHaveBeenLastCalledWith('rtl');
  expect(screen.getByRole('button', { name: 'שלחו לי קוד' })).toBeOnTheScreen();
});

test('keeps the number left to right in the Hebrew layout', async () => {
  setDeviceLocale('he-IL');
  await renderSignIn();

  expect(screen.getByLabelText('מספר הטלפון שלכם')).toHaveStyle({
    textAlign: 'left',
    writingDirection: 'ltr',
  });
});

test.each([
  ['Terms of use', 'terms'],
  ['Privacy policy', 'privacy'],
])('links to the %s', async (linkName, pageName) => {
  const { services } = await renderSignIn();

  await pressControl('link', linkName);

  expect(services.openWebPage).toHaveBeenCalledWith(`${API_URL}/legal/${pageName}?lang=en`);
});
