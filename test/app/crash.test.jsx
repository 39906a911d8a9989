import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildPost } from '../support/factories';
import { renderWithPosts, restartWithPosts } from '../support/feed';
import { pressButton } from '../support/interactions';
import { flushQueries } from '../support/timers';

const post = buildPost();
// An unknown category has no icon, so the public preview throws while it renders.
const PUBLIC_POST = buildPost({ category: 'unknown' });
const MALFORMED_POST = buildPost({ title: null });
const POST_PATH = `/posts/${MALFORMED_POST.id}`;
const LINK_PATH = `/p/${PUBLIC_POST.publicSlug}`;

function mockResponses(api) {
  api.onGet(POST_PATH).reply(200, MALFORMED_POST);
  api.onGet(`/public/posts/${PUBLIC_POST.publicSlug}`).reply(200, PUBLIC_POST);
}

async function recoverFromCrash() {
  await screen.findByRole('heading', { name: 'Something went wrong' });
  await pressButton('Continue');
  await flushQueries();
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('leads to the Feed from a screen that a link opened', async () => {
  const app = await renderWithPosts({ posts: [post], url: POST_PATH, mockResponses });

  await recoverFromCrash();

  expect(app.getPathname()).toBe('/');
  expect(screen.getByText(post.title)).toBeOnTheScreen();
});

test('leads to the Feed from a screen that the user opened', async () => {
  const app = await renderWithPosts({ posts: [post], mockResponses });
  await act(async () => router.navigate(POST_PATH));

  await recoverFromCrash();

  expect(app.getPathname()).toBe('/');
  expect(screen.getByText(post.title)).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('leads to Sign-in without a session', async () => {
  const app = await renderWithPosts({ isSignedIn: false, url: LINK_PATH, mockResponses });

  await recoverFromCrash();

  expect(app.getPathname()).toBe('/sign-in');
  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  expect(console.error).toHaveBeenCalledTimes(1);
});

test('discards the cached response that caused the error', async () => {
  const posts = [MALFORMED_POST];
  await renderWithPosts({ posts });
  posts[0] = post;

  await recoverFromCrash();

  expect(screen.getByText(post.title)).toBeOnTheScreen();
});

test('navigates after the recovery', async () => {
  const app = await renderWithPosts({ posts: [post], url: POST_PATH, mockResponses });
  await recoverFromCrash();

  await pressButton(new RegExp(post.title));

  expect(app.getPathname()).toBe(`/posts/${post.id}`);
});

test('leads to the Feed when the first render after a start throws', async () => {
  const options = { posts: [post], url: POST_PATH, mockResponses };
  const app = await restartWithPosts(await renderWithPosts(options), options);

  await recoverFromCrash();

  expect(app.getPathname()).toBe('/');
  expect(screen.getByText(post.title)).toBeOnTheScreen();
});
