import { screen } from '@testing-library/react-native';

import { getAreaSpan, getZoomLevel, offsetPoint } from '../../src/utils/geo';
import { returnToForeground } from '../support/appState';
import { buildError, buildPost, HOME_POINT } from '../support/factories';
import { renderWithPosts, restartWithPosts } from '../support/feed';
import { pressButton, pressControl } from '../support/interactions';
import { getLatestParams, stallResponse } from '../support/mockApi';
import { getMapProps, zoomMap } from '../support/StaticMapView';
import { advanceTime } from '../support/timers';

const WINDOW_WIDTH = 390;
const sofaPost = buildPost({ title: 'Carry a sofa' });
const tapPost = buildPost({ title: 'Fix a tap', category: 'handyman' });

function renderMap(options) {
  return renderWithPosts({ url: '/map', ...options });
}

describe('pins', () => {
  test("a pin is at the post's point", async () => {
    await renderMap({ posts: [sofaPost] });

    expect(getMapProps().markers.map(({ point }) => point)).toEqual([HOME_POINT, sofaPost.point]);
  });

  test('a pin opens Post Detail', async () => {
    const app = await renderMap({ posts: [sofaPost] });

    await pressButton(/Moving: .Carry a sofa/);

    expect(app.getPathname()).toBe(`/posts/${sofaPost.id}`);
  });

  test('a cluster zooms to where its pins separate', async () => {
    const point = offsetPoint(sofaPost.point, { northKm: 0.2, eastKm: 0 });
    await renderMap({ posts: [sofaPost, { ...tapPost, point }] });

    await pressButton('2 requests');
    await zoomMap(getZoomLevel(getAreaSpan(getMapProps().cameraArea), WINDOW_WIDTH));

    expect(screen.getAllByRole('button', { name: /Carry a sofa|Fix a tap/ })).toHaveLength(2);
  });

  test('posts on one point open as a list that leads to Post Detail', async () => {
    const app = await renderMap({ posts: [sofaPost, tapPost] });

    await pressButton('2 requests');
    await pressButton(tapPost.title);

    expect(app.getPathname()).toBe(`/posts/${tapPost.id}`);
  });
});

describe('camera', () => {
  test('fits the circle of a new radius', async () => {
    await renderMap();

    await pressControl('radio', '10 km');

    expect(getMapProps().circle).toEqual({ center: HOME_POINT, radiusKm: 10 });
    expect(getMapProps().cameraArea.radiusKm).toBeGreaterThan(10);
  });

  test("is not reset by the user's zoom or a new category", async () => {
    await renderMap();
    const { cameraArea } = getMapProps();

    await zoomMap(16);
    await pressControl('radio', 'Advice');

    expect(getMapProps().cameraArea).toBe(cameraArea);
  });

  test('is not reset when the unchanged home point is refetched', async () => {
    await renderMap();
    const { cameraArea } = getMapProps();

    await advanceTime(60_000);
    await returnToForeground();

    expect(getMapProps().cameraArea).toBe(cameraArea);
  });

  test('recenter requests the initial area again', async () => {
    await renderMap();
    const { cameraArea } = getMapProps();

    await pressButton('Recenter the map');

    expect(getMapProps().cameraArea).toEqual(cameraArea);
    expect(getMapProps().cameraArea).not.toBe(cameraArea);
  });
});

describe('notices', () => {
  test('says that the pins are loading', async () => {
    await renderMap({ mockResponses: (api) => api.onGet('/posts/pins').reply(stallResponse) });

    expect(screen.getByRole('alert')).toHaveTextContent('Finding requests…');
  });

  test('shows none over a complete set of pins', async () => {
    await renderMap({ posts: [sofaPost] });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an empty map offers the widest radius', async () => {
    const app = await renderMap();

    await pressButton('Look within 10 km');

    expect(getLatestParams(app.api, '/posts/pins').radiusKm).toBe(10);
  });

  test('says that the pins are truncated', async () => {
    await renderMap({
      mockResponses: (api) =>
        api.onGet('/posts/pins').reply(200, { results: [sofaPost, tapPost], isTruncated: true }),
    });

    expect(screen.getByRole('alert')).toHaveTextContent(/newest 2 requests/);
  });

  test('"Try again" loads the pins after an error', async () => {
    const app = await renderMap({
      mockResponses: (api) => api.onGet('/posts/pins').reply(500, buildError('internal_error')),
    });
    app.api.onGet('/posts/pins').reply(200, { results: [sofaPost], isTruncated: false });

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /Carry a sofa/ })).toBeOnTheScreen();
  });

  test('offline after a restart, shows the cached pins and their time', async () => {
    const app = await renderMap({ posts: [sofaPost] });

    await restartWithPosts(app, { url: '/map', isOnline: false });

    expect(screen.getByRole('button', { name: /Carry a sofa/ })).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/These pins are from/);
  });

  test('offline without a cache, says when the pins will appear', async () => {
    await renderMap({ isOnline: false });

    expect(screen.getByRole('alert')).toHaveTextContent(/Pins will appear when you’re back/);
  });
});
