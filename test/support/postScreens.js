import { buildCurrentUser, buildPost } from './factories';
import { enterText, pressControl } from './interactions';
import { renderApp } from './renderApp';
import { advanceTime } from './timers';

const INITIAL_LOAD_DURATION_MS = 200;

export function buildOwnPost(overrides) {
  return buildPost({ author: buildCurrentUser(), ...overrides });
}

/** Starts the app with `post` on the server, by default at its Post Detail. */
export async function renderPost(post, { mockResponses, ...options } = {}) {
  const app = await renderApp({
    url: `/posts/${post.id}`,
    mockResponses: (api) => {
      api.onGet(`/posts/${post.id}`).reply(200, post);
      mockResponses?.(api);
    },
    ...options,
  });
  await advanceTime(INITIAL_LOAD_DURATION_MS);
  return app;
}

/** Returns a reply handler that responds with `post` and makes later reads return it too. */
export function createWriteReply(api, post) {
  return () => {
    api.onGet(`/posts/${post.id}`).reply(200, post);
    return [200, post];
  };
}

/** Opens the Post Editor with the category and title of `post`, which publishing returns. */
export async function renderFilledEditor(post, options) {
  const app = await renderPost(post, { url: '/posts/new', ...options });
  app.api.onPost('/posts').reply(201, post);
  await pressControl('radio', 'Moving');
  await enterText('Title', post.title);
  return app;
}
