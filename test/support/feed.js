import { Dimensions } from 'react-native';

import { createFakeLocationService } from '../../dev/fakes/locationService';
import { buildPage } from './factories';
import { renderApp } from './renderApp';
import { flushCacheWrites, flushQueries } from './timers';

/** Starts the app with `posts` around the viewer. `location` configures the fake service. */
export async function renderWithPosts({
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
export async function restartWithPosts(app, options) {
  await flushCacheWrites();
  app.unmount();
  return renderWithPosts(options);
}
