import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildCurrentUser, buildError, buildPost } from '../../support/factories';
import { enterText, pressButton } from '../../support/interactions';
import { getRequests } from '../../support/mockApi';
import { buildOwnPost, renderPost } from '../../support/postScreens';

const post = buildPost({ neededBy: '2099-01-10' });
const LINK_PATH = `/p/${post.publicSlug}`;
const PUBLIC_POST_PATH = `/public/posts/${post.publicSlug}`;

function renderLink({ response = [200, post], ...options } = {}) {
  return renderPost(post, {
    url: LINK_PATH,
    mockResponses: (api) => api.onGet(PUBLIC_POST_PATH).reply(...response),
    ...options,
  });
}

function findOfferButton() {
  return screen.findByRole('button', { name: 'Offer help' });
}

describe('signed in', () => {
  async function openLinkWhileRunning() {
    await act(async () => router.navigate(LINK_PATH));
    await findOfferButton();
  }

  test('opens Post Detail above the Feed from a cold start', async () => {
    const app = await renderLink();
    await findOfferButton();

    await act(async () => router.back());

    expect(app.getPathname()).toBe('/');
    expect(router.canGoBack()).toBe(false);
  });

  test('opens Post Detail above the Feed from a warm start', async () => {
    const app = await renderLink({ url: '/' });
    await openLinkWhileRunning();

    await pressButton('Back');

    expect(app.getPathname()).toBe('/');
    expect(router.canGoBack()).toBe(false);
  });

  test('opens the linked post while another post is shown', async () => {
    const app = await renderLink({ url: `/posts/${buildPost().id}` });

    await openLinkWhileRunning();

    expect(app.getPathname()).toBe(`/posts/${post.id}`);
  });

  test('keeps the unsaved edits of another post', async () => {
    const ownPost = buildOwnPost();
    const { api } = await renderPost(ownPost);
    api.onGet(PUBLIC_POST_PATH).reply(200, post);
    api.onGet(`/posts/${post.id}`).reply(200, post);
    await pressButton('Edit');
    await enterText('Title', 'An unsaved title');
    await openLinkWhileRunning();

    await pressButton('Back');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('An unsaved title');
  });

  test('leads from a removed post to the Feed', async () => {
    const app = await renderLink({ response: [410, buildError('post_removed')] });
    await screen.findByText('Post removed');

    await pressButton('Continue');

    expect(app.getPathname()).toBe('/');
  });
});

describe('signed out', () => {
  test.each([post.title, 'Moving', 'Florentin, Tel Aviv', 'Needed by 10 January 2099'])(
    'shows "%s" in the Public Preview',
    async (text) => {
      await renderLink({ isSignedIn: false });

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test('does not request the full post', async () => {
    const { api } = await renderLink({ isSignedIn: false });

    expect(getRequests(api, 'get', `/posts/${post.id}`)).toEqual([]);
  });

  test('states that a post is no longer open', async () => {
    await renderLink({ isSignedIn: false, response: [200, { ...post, status: 'done' }] });

    expect(screen.getByText('This request is done')).toBeOnTheScreen();
  });

  test('leads to Sign-in', async () => {
    const app = await renderLink({ isSignedIn: false });

    await pressButton('Sign in to help');

    expect(app.getPathname()).toBe('/sign-in');
  });

  test('opens the post after onboarding, even across a restart', async () => {
    (await renderLink({ isSignedIn: false })).unmount();
    const app = await renderLink({ url: '/', user: buildCurrentUser({ homePoint: null }) });

    await pressButton('Use my location');
    await findOfferButton();

    expect(app.getPathname()).toBe(`/posts/${post.id}`);
  });

  test('does not return to an unknown post after sign-in', async () => {
    const response = [404, buildError('not_found')];
    (await renderLink({ isSignedIn: false, response })).unmount();

    const app = await renderLink({ url: '/', response });

    expect(app.getPathname()).toBe('/');
  });
});
