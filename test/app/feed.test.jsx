import { fireEvent, screen } from '@testing-library/react-native';

import { buildError, buildPage, buildPost, buildUser } from '../support/factories';
import { renderWithPosts, restartWithPosts } from '../support/feed';
import { pressButton, pressControl } from '../support/interactions';
import { getLatestParams, stallResponse } from '../support/mockApi';
import { advanceTime, flushQueries, resolveAfter } from '../support/timers';

const post = buildPost();
const otherPost = buildPost({ title: 'Dripping kitchen tap' });

describe('list', () => {
  test.each(['Moving', 'Second floor, no elevator.', 'Avi M.', '4.9', '~1.2 km'])(
    'a card shows "%s"',
    async (text) => {
      const author = buildUser({ ratingAverage: 4.9, ratingCount: 12 });
      await renderWithPosts({ posts: [{ ...post, author }] });

      expect(screen.getByRole('button', { name: post.title })).toHaveTextContent(text, {
        exact: false,
      });
    },
  );

  test('a card opens Post Detail', async () => {
    const app = await renderWithPosts({ posts: [post] });

    await pressButton(post.title);

    expect(app.getPathname()).toBe(`/posts/${post.id}`);
  });

  test('shows a skeleton until the first page arrives', async () => {
    await renderWithPosts({ mockResponses: (api) => api.onGet('/posts').reply(stallResponse) });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('"Try again" loads the list after an error', async () => {
    const app = await renderWithPosts({
      mockResponses: (api) => api.onGet('/posts').reply(500, buildError('internal_error')),
    });
    app.api.onGet('/posts').reply(200, buildPage([post]));

    await pressButton('Try again');

    expect(screen.getByText(post.title)).toBeOnTheScreen();
  });

  test('pull to refresh shows a new post', async () => {
    const app = await renderWithPosts({ posts: [post] });
    app.api.onGet('/posts').reply(200, buildPage([otherPost, post]));

    fireEvent(screen.getByTestId('feed-list'), 'refresh');
    await flushQueries();

    expect(screen.getByText(otherPost.title)).toBeOnTheScreen();
  });

  test('the end of the list appends the next page', async () => {
    const getPage = ({ cursor }) =>
      cursor === 'page-2' ? buildPage([otherPost]) : buildPage([post], 'page-2');
    await renderWithPosts({
      mockResponses: (api) => api.onGet('/posts').reply(({ params }) => [200, getPage(params)]),
    });

    fireEvent(screen.getByTestId('feed-list'), 'endReached');
    await flushQueries();

    expect(screen.getByText(post.title)).toBeOnTheScreen();
    expect(screen.getByText(otherPost.title)).toBeOnTheScreen();
  });

  test('the end of the list does not cancel a refresh of the first page', async () => {
    const responseDelayMs = 1000;
    const app = await renderWithPosts({
      mockResponses: (api) =>
        api
          .onGet('/posts')
          .reply(({ params }) =>
            params.cursor
              ? [500, buildError('internal_error')]
              : [200, buildPage([post], 'page-2')],
          ),
    });
    app.api.onGet('/posts').reply(({ params }) => {
      const page = params.cursor ? buildPage([]) : buildPage([otherPost, post], 'page-2');
      return resolveAfter(responseDelayMs, [200, page]);
    });
    fireEvent(screen.getByTestId('feed-list'), 'refresh');
    await flushQueries();

    fireEvent(screen.getByTestId('feed-list'), 'endReached');
    await advanceTime(3 * responseDelayMs);

    expect(screen.getByText(otherPost.title)).toBeOnTheScreen();
  });

  test('offline, keeps the list under a banner with its time', async () => {
    const app = await renderWithPosts({ posts: [post] });

    await app.setOnline(false);

    expect(screen.getByRole('alert')).toHaveTextContent(/These requests are from \u2068\d+:\d\d/);
    expect(screen.getByText(post.title)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('start at 3 km with every category', async () => {
    const app = await renderWithPosts();

    expect(getLatestParams(app.api, '/posts')).toMatchObject({ radiusKm: 3, category: null });
  });

  test('survive a restart', async () => {
    const firstApp = await renderWithPosts();
    await pressControl('radio', '5 km');
    await pressControl('radio', 'Advice');

    const app = await restartWithPosts(firstApp);

    expect(getLatestParams(app.api, '/posts')).toMatchObject({ radiusKm: 5, category: 'advice' });
  });

  test('apply to the Map', async () => {
    const app = await renderWithPosts();
    await pressControl('radio', '1 km');
    await pressControl('radio', 'Moving');

    await pressControl('tab', 'Map');

    expect(getLatestParams(app.api, '/posts/pins')).toMatchObject({
      radiusKm: 1,
      category: 'moving',
    });
  });

  test('a category chosen on the other tab comes first in the row', async () => {
    await renderWithPosts();
    await pressControl('radio', 'Other');

    await pressControl('tab', 'Map');

    expect(screen.getByLabelText('Kind of help')).toHaveTextContent(/^All.Other/);
  });

  test.each([
    { width: 320, height: 568, fontScale: 1 },
    { width: 390, height: 844, fontScale: 2 },
  ])('move into a sheet at $width×$height with font scale $fontScale', async (windowSize) => {
    await renderWithPosts({ windowSize });
    expect(screen.queryByRole('radio')).toBeNull();

    await pressButton('Filters: 3 km · All');
    await pressControl('radio', 'Moving');
    await pressButton('Show requests');

    expect(screen.getByRole('button', { name: 'Filters: 3 km · Moving' })).toBeOnTheScreen();
  });
});

describe('empty state', () => {
  test('has its own Post button, which opens the editor', async () => {
    const app = await renderWithPosts();
    expect(screen.getByText('No requests nearby yet')).toBeOnTheScreen();

    fireEvent.press(screen.getAllByRole('button', { name: 'Post' })[1]);
    await flushQueries();

    expect(app.getPathname()).toBe('/posts/new');
  });

  test('"Look within 10 km" widens the radius', async () => {
    const app = await renderWithPosts();

    await pressButton('Look within 10 km');

    expect(getLatestParams(app.api, '/posts').radiusKm).toBe(10);
    expect(screen.queryByText('Look within 10 km')).toBeNull();
  });

  test('at 10 km, offers to clear the category', async () => {
    await renderWithPosts();
    await pressControl('radio', '10 km');
    await pressControl('radio', 'Advice');

    await pressButton('Show all kinds of help');

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });
});
