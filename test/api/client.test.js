import AxiosMockAdapter from 'axios-mock-adapter';

import { revokeToken } from '../../src/api/auth';
import { apiClient, setAuthentication } from '../../src/api/client';
import { i18n } from '../../src/utils/i18n';
import { buildError } from '../support/factories';

const api = new AxiosMockAdapter(apiClient);
const onRejected = jest.fn();

beforeEach(() => {
  api.reset();
  api.onGet('/me').reply(200, { displayName: 'Dana L.' });
  setAuthentication({ token: 'current-token', onRejected });
});

async function getSentHeaders() {
  await apiClient.get('/me');
  return api.history.get[0].headers;
}

test('resolves to the response body', async () => {
  await expect(apiClient.get('/me')).resolves.toEqual({ displayName: 'Dana L.' });
});

test("sends the session's token", async () => {
  expect((await getSentHeaders()).Authorization).toBe('Token current-token');
});

test('sends no token without a session', async () => {
  setAuthentication(null);

  expect((await getSentHeaders()).Authorization).toBeUndefined();
});

test("sends the app's language", async () => {
  await i18n.changeLanguage('he');

  expect((await getSentHeaders())['Accept-Language']).toBe('he');
});

test("rejects with the fields of the server's error body", async () => {
  api.onGet('/me').reply(429, buildError('rate_limited', { retryAfterSeconds: 30 }));

  await expect(apiClient.get('/me')).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 30,
  });
});

test.each([
  [413, 'payload_too_large'],
  [502, 'service_unavailable'],
  [500, 'internal_error'],
])('maps status %i without an error body to %s', async (status, expectedCode) => {
  api.onGet('/me').reply(status, '<html>nginx</html>');

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: expectedCode });
});

test('maps a timeout to network_error', async () => {
  api.onGet('/me').timeout();

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'network_error' });
});

test('reports a 401 for the current token', async () => {
  api.onGet('/me').reply(401, buildError('not_authenticated'));

  await expect(apiClient.get('/me')).rejects.toThrow();

  expect(onRejected).toHaveBeenCalledTimes(1);
});

test("does not report a 401 for an earlier session's token", async () => {
  api.onPost('/auth/logout').reply(401, buildError('not_authenticated'));

  await expect(revokeToken('earlier-token')).rejects.toThrow();

  expect(onRejected).not.toHaveBeenCalled();
});
