import { screen } from '@testing-library/react-native';

import { createFakePushService } from '../../../dev/fakes/pushService';
import {
  buildConversation,
  buildError,
  buildPage,
  buildPost,
  buildUser,
  CURRENT_USER_ID,
} from '../../support/factories';
import { pressButton, pressControl } from '../../support/interactions';
import { getRequestBodies, stallResponse } from '../../support/mockApi';
import { renderPost } from '../../support/postScreens';
import { getMapProps } from '../../support/StaticMapView';

const author = buildUser({ ratingAverage: 4.9, ratingCount: 12 });
const post = buildPost({ author, offerCount: 2 });
const POST_PATH = `/posts/${post.id}`;
const conversation = buildConversation({
  otherUser: author,
  requesterId: author.id,
  helperId: CURRENT_USER_ID,
});

function queryOfferButton() {
  return screen.queryByRole('button', { name: 'Offer help' });
}

test.each([
  post.title,
  post.body,
  'Moving',
  '~1.2 km',
  'Florentin, Tel Aviv',
  '4.9 (12)',
  'Phone verified',
  '2 neighbors have offered so far',
])('shows "%s"', async (text) => {
  await renderPost(post);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('centers the approximate area on the post point', async () => {
  await renderPost(post);

  expect(getMapProps().circle.center).toEqual(post.point);
});

test("opens the author's profile", async () => {
  const app = await renderPost(post);

  await pressButton(/Avi M\./);

  expect(app.getPathname()).toBe(`/users/${author.id}`);
});

test('shares the title and the public link', async () => {
  const app = await renderPost(post);

  await pressButton('Share');

  expect(app.services.shareText).toHaveBeenCalledWith(`${post.title}\n${post.shareUrl}`);
});

test('reports the post', async () => {
  const app = await renderPost(post);
  app.api.onPost('/reports').reply(201);

  await pressButton('Report');
  await pressControl('radio', /Spam/);
  await pressButton('Send report');

  expect(getRequestBodies(app.api, 'post', '/reports')).toMatchObject([
    { targetType: 'post', targetId: post.id },
  ]);
});

test('retries after a failed load', async () => {
  const app = await renderPost(post, {
    mockResponses: (api) => api.onGet(POST_PATH).reply(500, buildError('internal_error')),
  });
  app.api.onGet(POST_PATH).reply(200, post);

  await pressButton('Try again');

  expect(screen.getByText(post.title)).toBeOnTheScreen();
});

describe('offer', () => {
  test('opens the new conversation', async () => {
    const app = await renderPost(post);
    app.api.onPost(`${POST_PATH}/offers`).reply(201, conversation);

    await pressButton('Offer help');

    expect(app.getPathname()).toBe(`/conversations/${conversation.id}`);
  });

  test('suggests the push permission', async () => {
    const pushService = createFakePushService({ initialStatus: 'undetermined' });
    const app = await renderPost(post, { services: { pushService } });
    app.api.onPost(`${POST_PATH}/offers`).reply(201, conversation);

    await pressButton('Offer help');

    expect(await screen.findByText('Know when a neighbor answers')).toBeOnTheScreen();
  });

  test('shows the retry time at the offer limit', async () => {
    const app = await renderPost(post);
    const error = buildError('rate_limited', { retryAfterSeconds: 7200 });
    app.api.onPost(`${POST_PATH}/offers`).reply(429, error);

    await pressButton('Offer help');

    expect(screen.getByText(/Try again in 2 hours/)).toBeOnTheScreen();
  });

  test('opens an existing conversation', async () => {
    const app = await renderPost({ ...post, conversationId: conversation.id });

    await pressButton('Open chat');

    expect(app.getPathname()).toBe(`/conversations/${conversation.id}`);
  });

  test.each([
    ['in_progress', 'Another neighbor is helping'],
    ['done', 'This request is done'],
    ['closed', 'This request is closed'],
  ])('is replaced by a notice when the post is %s', async (status, notice) => {
    await renderPost({ ...post, status });

    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(queryOfferButton()).toBeNull();
  });
});

test('invites the assigned helper to rate a done post', async () => {
  const app = await renderPost({
    ...post,
    status: 'done',
    helperId: CURRENT_USER_ID,
    conversationId: conversation.id,
  });

  await pressButton(/^Rate .Avi/);

  expect(app.getPathname()).toBe(`/conversations/${conversation.id}/rate`);
});

test.each([
  ['was not assigned', { helperId: null }],
  ['has already rated', { helperId: CURRENT_USER_ID, hasRated: true }],
])('shows no rating invitation to a helper who %s', async (_description, overrides) => {
  await renderPost({ ...post, status: 'done', conversationId: conversation.id, ...overrides });

  expect(screen.getByRole('button', { name: 'Open chat' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Rate .Avi/ })).toBeNull();
});

describe('cached Feed row', () => {
  function renderFeed() {
    return renderPost(post, {
      url: '/',
      mockResponses: (api) => api.onGet('/posts').reply(200, buildPage([post])),
    });
  }

  async function openFeedRow() {
    await screen.findByText(post.title);
    await pressButton(new RegExp(post.title));
  }

  test('is shown before the response arrives', async () => {
    const app = await renderFeed();
    app.api.onGet(POST_PATH).reply(stallResponse);

    await openFeedRow();

    expect(queryOfferButton()).toBeEnabled();
  });

  test('is shown offline with the offer disabled', async () => {
    const app = await renderFeed();
    await screen.findByText(post.title);
    await app.setOnline(false);

    await openFeedRow();

    expect(queryOfferButton()).toBeDisabled();
  });

  test.each([
    ['post_removed', 410, 'Post removed'],
    ['user_blocked', 403, 'This request isn’t available'],
    ['not_found', 404, 'We couldn’t find this request'],
  ])('is replaced after %s', async (code, status, heading) => {
    const app = await renderFeed();
    app.api.onGet(POST_PATH).reply(status, buildError(code));

    await openFeedRow();

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
    expect(screen.queryByText(post.title)).toBeNull();
  });
});
