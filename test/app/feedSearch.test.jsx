import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { SEARCH_DEBOUNCE_MS } from '../../src/hooks/feed/useFeedSearch';
import { openUserStore } from '../../src/storage/userStore';
import { buildPage, buildPost, CURRENT_USER_ID } from '../support/factories';
import { renderWithPosts, restartWithPosts } from '../support/feed';
import { pressButton, pressControl } from '../support/interactions';
import { getLatestParams, getRequests } from '../support/mockApi';
import { advanceTime, flushQueries } from '../support/timers';

const post = buildPost();

/** Opens the search field of a Feed that lists `post`, and in which no search matches. */
async function openSearch() {
  const app = await renderWithPosts({
    mockResponses: (api) =>
      api.onGet('/posts').reply(({ params }) => [200, buildPage(params.searchQuery ? [] : [post])]),
  });
  await pressButton('Search requests');
  return app;
}

function getSearchField() {
  return screen.getByPlaceholderText('Search requests');
}

async function enterSearch(text) {
  fireEvent.changeText(getSearchField(), text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
  await flushQueries();
}

function getSentSearchQueries({ api }) {
  return getRequests(api, 'get', '/posts').flatMap(({ params }) => params.searchQuery ?? []);
}

test('opens with the keyboard and its search key', async () => {
  await openSearch();

  expect(getSearchField().props).toMatchObject({ autoFocus: true, enterKeyHint: 'search' });
});

test('releases the space of the keyboard when it closes', async () => {
  await openSearch();
  expect(screen.getByTestId('keyboard-spacer')).toHaveProp('behavior', 'padding');

  await pressButton('Close search');

  expect(screen.queryByTestId('keyboard-spacer')).toBeNull();
});

test('sends one trimmed query after a pause in typing', async () => {
  const app = await openSearch();

  fireEvent.changeText(getSearchField(), 'lad');
  await advanceTime(SEARCH_DEBOUNCE_MS - 1);
  await enterSearch(' ladder ');

  expect(getSentSearchQueries(app)).toEqual(['ladder']);
});

test('searches within the radius and the category', async () => {
  const app = await openSearch();
  await pressControl('radio', 'Handyman');

  await enterSearch('סולם');

  expect(getLatestParams(app.api, '/posts')).toMatchObject({
    searchQuery: 'סולם',
    radiusKm: 3,
    category: 'handyman',
  });
});

test('does not search for invisible text', async () => {
  const app = await openSearch();

  await enterSearch(' \u200F ');

  expect(getSentSearchQueries(app)).toEqual([]);
});

test('refuses a query over 100 characters', async () => {
  const app = await openSearch();

  await enterSearch('a'.repeat(101));

  expect(screen.getByRole('alert')).toHaveTextContent('Keep it to 100 characters.');
  expect(getSentSearchQueries(app)).toEqual([]);
});

test('names the query when nothing matches', async () => {
  await openSearch();

  await enterSearch('piano');

  expect(screen.getByText('Nothing within 3 km matches “\u2068piano\u2069”.')).toBeOnTheScreen();
});

test('"Clear search" empties the field', async () => {
  await openSearch();
  await enterSearch('piano');

  await pressButton('Clear search');

  expect(getSearchField()).toHaveDisplayValue('');
});

test('closing the search restores the list', async () => {
  await openSearch();
  await enterSearch('piano');

  await pressButton('Close search');

  expect(screen.getByText(post.title)).toBeOnTheScreen();
});

test('stores the list but not the search', async () => {
  const app = await openSearch();
  await enterSearch('piano');

  await restartWithPosts(app, { isOnline: false });

  const storedCache = JSON.stringify((await openUserStore(CURRENT_USER_ID)).getValue('queryCache'));
  expect(storedCache).toContain(post.title);
  expect(storedCache).not.toContain('piano');
});

if (Platform.OS === 'android') {
  test('the back button closes the search', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSearch();
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.queryByPlaceholderText('Search requests')).toBeNull();
  });
}
