import { screen } from '@testing-library/react-native';

import { CATEGORIES } from '../../../src/constants/categories';
import { pressButton, pressControl } from '../../support/interactions';
import { getRequestBodies, stallResponse } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';

const DEFAULT_SETTINGS = { isEnabled: false, categories: [], radiusKm: 3 };
const MOVING_SETTINGS = { isEnabled: true, categories: ['moving'], radiusKm: 3 };

async function renderAlerts(settings) {
  const app = await renderApp({
    url: '/profile',
    mockResponses: (api) => {
      api.onGet('/me/alerts').reply(200, settings);
      api.onPut('/me/alerts').reply(({ data }) => [200, JSON.parse(data)]);
    },
  });
  await pressButton('I can help with');
  return app;
}

function getSavedSettings(api) {
  return getRequestBodies(api, 'put', '/me/alerts').at(-1);
}

test('selecting a category enables alerts', async () => {
  const { api } = await renderAlerts(DEFAULT_SETTINGS);

  await pressControl('checkbox', 'Moving');

  expect(getSavedSettings(api)).toEqual(MOVING_SETTINGS);
});

test('removing the last category disables alerts', async () => {
  const { api } = await renderAlerts(MOVING_SETTINGS);

  await pressControl('checkbox', 'Moving');

  expect(getSavedSettings(api)).toEqual(DEFAULT_SETTINGS);
});

test('enabling alerts with no category selects every category', async () => {
  const { api } = await renderAlerts(DEFAULT_SETTINGS);

  await pressControl('switch', 'Nearby requests');

  expect(getSavedSettings(api)).toMatchObject({ isEnabled: true, categories: CATEGORIES });
});

test('disabling alerts keeps the categories', async () => {
  const { api } = await renderAlerts(MOVING_SETTINGS);

  await pressControl('switch', 'Nearby requests');

  expect(getSavedSettings(api)).toEqual({ ...MOVING_SETTINGS, isEnabled: false });
});

test('accumulates changes while a save is pending', async () => {
  const { api } = await renderAlerts(DEFAULT_SETTINGS);
  api.onPut('/me/alerts').reply(stallResponse);

  await pressControl('checkbox', 'Moving');
  await pressControl('checkbox', 'Advice');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('reverts a change that failed to save', async () => {
  const { api } = await renderAlerts(DEFAULT_SETTINGS);
  api.onPut('/me/alerts').networkError();

  await pressControl('checkbox', 'Moving');

  expect(screen.getByRole('checkbox', { name: 'Moving' })).not.toBeChecked();
  expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
});

test('Profile shows the saved categories and radius', async () => {
  await renderAlerts(MOVING_SETTINGS);
  await pressControl('radio', '5 km');

  await pressButton('Back');

  expect(screen.getByText('Moving · 5 km')).toBeOnTheScreen();
});
