import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LOCATE_TIMEOUT_MS } from '../../src/hooks/location/useLocateUser';
import { buildCurrentUser } from '../support/factories';
import { renderWithPosts } from '../support/feed';
import { pressButton, pressControl } from '../support/interactions';
import { getLatestParams, getRequestBodies } from '../support/mockApi';
import { getMapProps, pressMap } from '../support/StaticMapView';
import { advanceTime, flushQueries, resolveAfter } from '../support/timers';

const EXACT_POINT = { lat: 32.05678, lng: 34.77012 };
const ROUNDED_POINT = { lat: 32.057, lng: 34.77 };

function renderLocationScreen(location) {
  return renderWithPosts({ user: buildCurrentUser({ homePoint: null }), location });
}

async function openPicker(location) {
  const app = await renderLocationScreen(location);
  await pressButton('Pick a spot on the map');
  return app;
}

async function locateInPicker() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Use my location' }).at(-1));
  await flushQueries();
}

function getSavedHomePoints({ api }) {
  return getRequestBodies(api, 'patch', '/me').flatMap((body) => body.homePoint ?? []);
}

describe('"Use my location"', () => {
  test('saves the rounded position and opens the Feed', async () => {
    const app = await renderLocationScreen({ point: EXACT_POINT });

    await pressButton('Use my location');

    expect(getSavedHomePoints(app)).toEqual([ROUNDED_POINT]);
    expect(app.getPathname()).toBe('/');
  });

  test.each([
    ['denied', /wasn’t allowed/],
    ['undetermined', /wasn’t allowed/],
    ['blocked', /Allow it in Settings/],
    ['disabled', /switched off/],
  ])('explains the status %s', async (promptResult, expectedMessage) => {
    await renderLocationScreen({ promptResult });

    await pressButton('Use my location');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('leads to the system settings when permission is blocked', async () => {
    const app = await renderLocationScreen({ initialStatus: 'blocked' });
    await pressButton('Use my location');

    await pressButton('Open Settings');

    expect(app.services.openAppSettings).toHaveBeenCalled();
  });

  test('shows its progress until it times out', async () => {
    await renderLocationScreen({ isSlow: true });
    await pressButton('Use my location');
    expect(screen.getByRole('button', { name: 'Use my location' })).toBeBusy();

    await advanceTime(LOCATE_TIMEOUT_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t find your location/);
  });

  test('shows a failed save', async () => {
    const app = await renderLocationScreen();
    app.api.onPatch('/me').networkError();

    await pressButton('Use my location');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach the server/);
  });

  test('discards a fix that arrives after the picker has opened', async () => {
    const app = await renderLocationScreen();
    app.services.locationService.getCurrentPoint = () => resolveAfter(1000, EXACT_POINT);
    await pressButton('Use my location');

    await pressButton('Pick a spot on the map');
    await advanceTime(1000);

    expect(getSavedHomePoints(app)).toEqual([]);
  });
});

describe('map picker', () => {
  test('cannot confirm before a tap', async () => {
    await openPicker();

    expect(screen.getByRole('button', { name: 'This is my neighborhood' })).toBeDisabled();
  });

  test('shows and announces the neighborhood of the tapped point', async () => {
    const app = await openPicker();

    await pressMap(EXACT_POINT);
    await flushQueries();

    expect(getLatestParams(app.api, '/neighborhoods/nearest')).toEqual(ROUNDED_POINT);
    expect(screen.getByText('Florentin')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Florentin, Tel Aviv',
    );
  });

  test('saves the rounded point and opens the Feed around it', async () => {
    const app = await openPicker();
    await pressMap(EXACT_POINT);

    await pressButton('This is my neighborhood');

    expect(getSavedHomePoints(app)).toEqual([ROUNDED_POINT]);
    expect(getLatestParams(app.api, '/posts')).toMatchObject(ROUNDED_POINT);
  });

  test('keeps the point after a failed save', async () => {
    const app = await openPicker();
    app.api.onPatch('/me').networkError();
    await pressMap(EXACT_POINT);

    await pressButton('This is my neighborhood');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach the server/);
    expect(getMapProps().markers).toMatchObject([{ point: EXACT_POINT }]);
  });

  test('moves the pin and the camera to the position', async () => {
    await openPicker({ point: EXACT_POINT });

    await locateInPicker();

    expect(getMapProps()).toMatchObject({
      cameraArea: { center: ROUNDED_POINT },
      markers: [{ point: ROUNDED_POINT }],
    });
  });

  test('explains a denied position', async () => {
    await openPicker({ promptResult: 'denied' });

    await locateInPicker();

    expect(screen.getByRole('alert')).toHaveTextContent(/wasn’t allowed/);
  });

  test('selects a point with buttons alone', async () => {
    const app = await openPicker();
    await pressButton('Move the pin with buttons');

    await pressButton('Move north');
    await pressControl('radio', '5 km');
    await pressButton('Move east');
    await pressButton('This is my neighborhood');

    expect(getSavedHomePoints(app)).toEqual([{ lat: 32.084, lng: 34.838 }]);
  });
});
