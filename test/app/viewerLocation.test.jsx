import { screen } from '@testing-library/react-native';

import { returnToForeground } from '../support/appState';
import { buildPage, buildPost, HOME_POINT } from '../support/factories';
import { renderWithPosts, restartWithPosts } from '../support/feed';
import { pressButton, pressControl } from '../support/interactions';
import { getLatestParams, getRequests, stallResponse } from '../support/mockApi';
import { pressMap } from '../support/StaticMapView';
import { advanceTime, flushQueries } from '../support/timers';

const CURRENT_POINT = { lat: 32.057, lng: 34.77 };
const DISTANT_POINT = { lat: 32.794, lng: 34.99 };
const GRANTED_LOCATION = { initialStatus: 'granted', point: CURRENT_POINT };
const post = buildPost();

function moveDevice(app, point) {
  app.services.locationService.getCurrentPoint = async () => point;
  return returnToForeground();
}

describe('point', () => {
  test('is the position, rounded to 3 decimals', async () => {
    const app = await renderWithPosts({
      location: { ...GRANTED_LOCATION, point: { lat: 32.05678, lng: 34.77012 } },
    });

    expect(getLatestParams(app.api, '/posts')).toMatchObject({ lat: 32.057, lng: 34.77 });
  });

  test.each(['undetermined', 'denied', 'blocked', 'disabled'])(
    'is the home point while location is %s',
    async (initialStatus) => {
      const app = await renderWithPosts({ location: { initialStatus } });

      expect(getLatestParams(app.api, '/posts')).toMatchObject(HOME_POINT);
    },
  );

  test('is the home point after 3 s without a fix', async () => {
    const app = await renderWithPosts({ location: { ...GRANTED_LOCATION, isSlow: true } });
    await advanceTime(2900);
    expect(getRequests(app.api, 'get', '/posts')).toEqual([]);

    await advanceTime(100);
    await flushQueries();

    expect(getLatestParams(app.api, '/posts')).toMatchObject(HOME_POINT);
  });

  test('is the home point when the position read fails', async () => {
    const app = await renderWithPosts({ location: GRANTED_LOCATION });
    jest
      .spyOn(app.services.locationService, 'getCurrentPoint')
      .mockRejectedValue(new Error('No provider'));

    await returnToForeground();

    expect(getLatestParams(app.api, '/posts')).toMatchObject(HOME_POINT);
  });

  test('follows the device on return to the foreground', async () => {
    const app = await renderWithPosts({ location: GRANTED_LOCATION });

    await moveDevice(app, DISTANT_POINT);

    expect(getLatestParams(app.api, '/posts')).toMatchObject(DISTANT_POINT);
  });

  test('ignores jitter', async () => {
    const app = await renderWithPosts({ location: GRANTED_LOCATION });

    await moveDevice(app, { lat: 32.0576, lng: 34.7706 });

    expect(getLatestParams(app.api, '/posts')).toMatchObject(CURRENT_POINT);
  });

  test('replaces a first request that is still pending for the previous point', async () => {
    const app = await renderWithPosts({
      location: GRANTED_LOCATION,
      mockResponses: (api) => api.onGet('/posts').reply(stallResponse),
    });
    app.api.onGet('/posts').reply(200, buildPage([post]));

    await moveDevice(app, DISTANT_POINT);

    expect(screen.getByText(post.title)).toBeOnTheScreen();
  });
});

describe('cached Feed', () => {
  test('shows before any request or fix returns', async () => {
    const app = await renderWithPosts({ posts: [post], location: GRANTED_LOCATION });

    await restartWithPosts(app, {
      location: { ...GRANTED_LOCATION, isSlow: true },
      mockResponses: (api) => api.onGet('/posts').reply(stallResponse),
    });

    expect(screen.getByText(post.title)).toBeOnTheScreen();
  });

  test('shows offline, under its own area name, after the device has moved', async () => {
    const app = await renderWithPosts({ posts: [post], location: GRANTED_LOCATION });

    await restartWithPosts(app, {
      isOnline: false,
      location: { ...GRANTED_LOCATION, point: DISTANT_POINT },
    });

    expect(screen.getByText(post.title)).toBeOnTheScreen();
    expect(screen.getByText('Florentin, Tel Aviv')).toBeOnTheScreen();
  });

  test('stays while the posts of a new position load', async () => {
    const app = await renderWithPosts({ posts: [post], location: GRANTED_LOCATION });
    app.api.onGet('/posts').reply(stallResponse);

    await moveDevice(app, DISTANT_POINT);

    expect(screen.getByText(post.title)).toBeOnTheScreen();
  });
});

describe('area switch', () => {
  test('says "Nearby" far from any town', async () => {
    await renderWithPosts({
      mockResponses: (api) =>
        api.onGet('/neighborhoods/nearest').reply(200, { label: '', neighborhood: '', town: '' }),
    });

    expect(screen.getByRole('button', { name: /Change area.*Nearby/ })).toBeOnTheScreen();
  });

  test('selects the home point', async () => {
    const app = await renderWithPosts({ location: GRANTED_LOCATION });

    await pressButton(/Change area/);
    await pressControl('radio', 'My home');

    expect(getLatestParams(app.api, '/posts')).toMatchObject(HOME_POINT);
  });

  test('asks for permission to select the position', async () => {
    const app = await renderWithPosts({
      location: { initialStatus: 'denied', point: CURRENT_POINT },
    });

    await pressButton(/Change area/);
    await pressControl('radio', 'Where I am now');

    expect(getLatestParams(app.api, '/posts')).toMatchObject(CURRENT_POINT);
  });

  test('explains why the position cannot be selected', async () => {
    await renderWithPosts({ location: { initialStatus: 'disabled' } });

    await pressButton(/Change area/);
    await pressControl('radio', 'Where I am now');

    expect(screen.getByRole('alert')).toHaveTextContent(/location is switched off/);
    expect(screen.getByRole('radio', { name: 'My home' })).toBeChecked();
  });

  test('shows the posts around a newly picked home point', async () => {
    const app = await renderWithPosts({ location: GRANTED_LOCATION });
    await pressButton(/Change area/);

    await pressButton('Move my home on the map');
    await pressMap(DISTANT_POINT);
    await pressButton('This is my neighborhood');

    expect(getLatestParams(app.api, '/posts')).toMatchObject(DISTANT_POINT);
  });
});
