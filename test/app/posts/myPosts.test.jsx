import { fireEvent, screen } from '@testing-library/react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { setDeviceLocale } from '../../support/deviceLocale';
import { buildError, buildPage } from '../../support/factories';
import { pressButton, pressControl } from '../../support/interactions';
import { buildOwnPost, renderPost } from '../../support/postScreens';
import { flushCacheWrites } from '../../support/timers';

const openPost = buildOwnPost({ offerCount: 2 });
const donePost = buildOwnPost({ title: 'Fix a dripping tap', status: 'done', offerCount: 1 });

function mockOwnPosts(api, posts) {
  api
    .onGet('/me/posts')
    .reply(({ params: { status } }) => [
      200,
      buildPage(posts.filter((post) => !status || post.status === status)),
    ]);
}

function renderMyPosts(posts, options) {
  return renderPost(openPost, {
    url: '/my-posts',
    mockResponses: (api) => mockOwnPosts(api, posts),
    ...options,
  });
}

test('lists the open posts with their offer counts', async () => {
  await renderMyPosts([openPost, donePost]);

  expect(screen.getByText('2 offers')).toBeOnTheScreen();
  expect(screen.queryByText(donePost.title)).toBeNull();
});

test.each([
  ['In progress', 'in_progress'],
  ['Done', 'done'],
  ['Closed', 'closed'],
])('lists the posts of the %s segment', async (segmentName, status) => {
  await renderMyPosts([{ ...openPost, status }]);

  await pressControl('radio', segmentName);

  expect(screen.getByText(openPost.title)).toBeOnTheScreen();
});

test('shows the empty state to a user without posts', async () => {
  await renderMyPosts([]);

  expect(screen.getByText("You haven't asked for help yet.")).toBeOnTheScreen();
});

test('names the empty segment when another segment has posts', async () => {
  await renderMyPosts([donePost]);

  expect(screen.getByText('No open requests')).toBeOnTheScreen();
});

test('does not claim that the user has no posts while that is unknown', async () => {
  const createResponse = ({ params }) =>
    params.status ? [200, buildPage([])] : [500, buildError('internal_error')];

  await renderMyPosts([], { mockResponses: (api) => api.onGet('/me/posts').reply(createResponse) });

  expect(screen.getByText('No open requests')).toBeOnTheScreen();
});

test('marks a done post that is not rated yet', async () => {
  await renderMyPosts([donePost], { url: '/my-posts?status=done' });

  expect(screen.getByText('Rate your helper')).toBeOnTheScreen();
});

test('opens Post Detail from a row', async () => {
  const app = await renderMyPosts([openPost]);

  await pressButton(/2 offers/);

  expect(app.getPathname()).toBe(`/posts/${openPost.id}`);
});

test('shows the cached posts after an offline restart', async () => {
  const app = await renderMyPosts([openPost]);
  await flushCacheWrites();
  app.unmount();

  await renderMyPosts([], { isOnline: false });

  expect(screen.getByText(openPost.title)).toBeOnTheScreen();
});

test('closes a post from the row menu, without a gesture', async () => {
  const { api } = await renderMyPosts([openPost]);
  const closedPost = { ...openPost, status: 'closed' };
  api.onPost(`/posts/${openPost.id}/close`).reply(200, closedPost);
  mockOwnPosts(api, [closedPost]);

  await pressButton(`Actions for ${openPost.title}`);
  await pressButton('Close');
  await pressButton('Close request');

  expect(screen.getByText('Request closed')).toBeOnTheScreen();
  expect(screen.queryByText(openPost.title)).toBeNull();
});

test.each([
  ['Close', 'Close this request?'],
  ['Delete', 'Delete this request?'],
])('asks for confirmation after the %s swipe action', async (actionName, question) => {
  await renderMyPosts([openPost]);

  fireEvent.press(screen.getByText(actionName, { includeHiddenElements: true }));

  expect(await screen.findByText(question)).toBeOnTheScreen();
});

test.each([
  ['en-IL', { renderLeftActions: undefined, renderRightActions: expect.any(Function) }],
  ['he-IL', { renderLeftActions: expect.any(Function) }],
])('puts the swipe actions at the end of the row in %s', async (locale, expectedProps) => {
  setDeviceLocale(locale);

  await renderMyPosts([openPost]);

  expect(screen.UNSAFE_getByType(ReanimatedSwipeable).props).toMatchObject(expectedProps);
});
