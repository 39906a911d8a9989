import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createFakeLocationService } from '../../dev/fakes/locationService';
import { buildPage } from './factories';
import { getRequests } from './mockApi';
import { advanceTime, renderApp } from './renderApp';

// Long enough for a chain of requests and renders, and shorter than any timeout or debounce.
const FLUSH_DURATION_MS = 20;
const FLUSH_STEP_COUNT = 4;
const PERSIST_THROTTLE_MS = 1000;

/** Runs the position read, the requests that depend on it, and the renders between them. */
export async function flushQueries() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await advanceTime(FLUSH_DURATION_MS / FLUSH_STEP_COUNT);
  }
}

export function getLatestParams({ api }, url) {
  return getRequests(api, 'get', url).at(-1).params;
}

export async function returnToForeground() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await flushQueries();
}

/** Starts the app with `posts` around the viewer. `location` configures the fake service. */
export async function renderNearby({
  posts = [],
  location,
  windowSize = { width: 390, height: 844, fontScale: 1 },
  mockResponses,
  ...options
} = {}) {
  Dimensions.set({ window: { ...windowSize, scale: 2 } });
  const app = await renderApp({
    ...options,
    services: { locationService: createFakeLocationService(location) },
    mockResponses(api) {
      api.onGet('/posts').reply(200, buildPage(posts));
      api.onGet('/posts/pins').reply(200, { results: posts, isTruncated: false });
      posts.forEach((post) => api.onGet(`/posts/${post.id}`).reply(200, post));
      mockResponses?.(api);
    },
  });
  await flushQueries();
  return app;
}

/** Waits for the query cache to be stored, then starts the app again with `options`. */
export async function restartNearby(app, options) {
  await advanceTime(2 * PERSIST_THROTTLE_MS);
  app.unmount();
  return renderNearby(options);
}

export function stallResponses(api, url) {
  api.onGet(url).reply(() => new Promise(() => {}));
}
