import AxiosMockAdapter from 'axios-mock-adapter';

import { apiClient } from '../../src/api/client';
import { buildPage } from './factories';

/** Mocks the responses of an account with no data. A test replaces the handlers that it needs. */
export function createMockApi(user) {
  const api = new AxiosMockAdapter(apiClient);
  let storedUser = user;

  api.onGet('/me').reply(() => [200, storedUser]);
  api.onPatch('/me').reply(({ data }) => {
    const { notificationSettings, ...changes } = JSON.parse(data);
    storedUser = {
      ...storedUser,
      ...changes,
      notificationSettings: { ...storedUser.notificationSettings, ...notificationSettings },
    };
    return [200, storedUser];
  });
  api.onGet('/capabilities').reply(200, { isPushAvailable: true, isEmailAvailable: true });
  api.onGet('/me/alerts').reply(200, { isEnabled: false, categories: [], radiusKm: 3 });
  api.onGet('/me/email').reply(200, { email: null, isConfirmed: false });
  api.onGet('/posts/pins').reply(200, { results: [], isTruncated: false });
  api.onGet('/conversations/unread-count').reply(200, { unreadCount: 0 });
  api.onGet('/neighborhoods/nearest').reply(200, {
    label: 'Florentin, Tel Aviv',
    neighborhood: 'Florentin',
    town: 'Tel Aviv',
  });
  api.onPost('/auth/logout').reply(204);
  for (const url of ['/posts', '/me/posts', '/me/blocks', '/conversations']) {
    api.onGet(url).reply(200, buildPage([]));
  }
  return api;
}

/** Returns the `{params, body, headers}` of each `method` request that the app sent to `url`. */
export function getRequests(api, method, url) {
  return api.history[method]
    .filter((request) => request.url === url)
    .map(({ params, data, headers }) => ({
      params,
      headers,
      body: typeof data === 'string' ? JSON.parse(data) : data,
    }));
}

export function getRequestBodies(api, method, url) {
  return getRequests(api, method, url).map((request) => request.body);
}

export function getLatestParams(api, url) {
  return getRequests(api, 'get', url).at(-1).params;
}

/** A reply handler that leaves its request pending. */
export function stallResponse() {
  return new Promise(() => {});
}
