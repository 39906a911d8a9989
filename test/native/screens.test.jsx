import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { t } from 'i18next';
import { Dimensions } from 'react-native';

import { setDeviceLocale } from '../support/deviceLocale';
import { pressAndFlush } from '../support/interactions';
import { enableNativeStyles } from '../support/nativeStyles';
import { renderApp } from '../support/renderApp';
import { listViolations } from '../support/screenAudit';
import { mockContentResponses } from '../support/screenContent';
import { SCENARIOS_BY_ROUTE } from '../support/screenScenarios';
import { flushUpdates } from '../support/timers';

const SCENARIOS = Object.entries(SCENARIOS_BY_ROUTE).flatMap(([route, scenarios]) =>
  scenarios.map((scenario, index) => ({ route, index, buttonKeys: [], ...scenario })),
);

/** Matches the label of `key`, whatever its placeholders hold, and any value after a comma. */
function createLabelPattern(key) {
  const label = t(key, { count: 2, skipInterpolation: true });
  return new RegExp(`^${label.replace(/{{.+?}}/g, '.+')}(,|$)`);
}

enableNativeStyles();

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

test('every route has a scenario', () => {
  const routes = readdirSync('src/app', { recursive: true })
    .filter((fileName) => fileName.endsWith('.jsx') && !fileName.endsWith('_layout.jsx'))
    .map((fileName) => fileName.replace('.jsx', ''));

  expect(Object.keys(SCENARIOS_BY_ROUTE).sort()).toEqual(routes.sort());
});

// In Hebrew, because the other screen tests run in English.
test.each(SCENARIOS)(
  '$route scenario $index $buttonKeys has no accessibility or rendering fault',
  async (scenario) => {
    setDeviceLocale('he-IL');
    const app = await renderApp({ ...scenario, mockResponses: mockContentResponses });
    await flushUpdates();

    for (const key of scenario.buttonKeys) {
      await pressAndFlush(createLabelPattern(key));
    }

    expect(app.getPathname()).toBe(scenario.url.split('?')[0]);
    expect(listViolations(screen.toJSON())).toEqual([]);
  },
);
