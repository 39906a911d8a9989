import { createInstance } from 'i18next';

import en from '../../assets/locales/en';
import he from '../../assets/locales/he';
import { isolateText } from '../../src/utils/text';
import { API_URL } from './addresses';
import { test } from './fixtures';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'];
const SETTLE_DURATION_MS = 300;
const IDLE_TIMEOUT_MS = 2000;

function createTranslator(language, translation) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('isolate', isolateText);
  return i18n.t;
}

function waitForIdle(page) {
  return page.evaluate(async (timeout) => {
    await new Promise((resolve) => window.requestAnimationFrame(resolve));
    await new Promise((resolve) => window.requestIdleCallback(resolve, { timeout }));
  }, IDLE_TIMEOUT_MS);
}

async function captureVariants(page, name, language) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    // A color scheme change that arrives during a render can be missed by mounted components.
    await waitForIdle(page);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await waitForIdle(page);
      await page.screenshot({
        path: `screenshots/${name}/${language}-${colorScheme}-${viewport.width}.png`,
      });
    }
  }
}

/**
 * Runs `runScenario({openApp, captureScreen, t, language})` in English and in Hebrew.
 * `captureScreen(page, name)` saves the page at both widths, light and dark.
 */
export function defineScreenshots(title, runScenario) {
  for (const [language, translation] of Object.entries({ en, he })) {
    test(`${title} (${language})`, ({ openApp }) =>
      runScenario({
        language,
        t: createTranslator(language, translation),
        openApp: (options) => openApp({ locale: `${language}-IL`, ...options }),
        captureScreen: (page, name) => captureVariants(page, name, language),
      }));
  }
}

function matchApiPath(path) {
  return (url) => url.origin === API_URL && url.pathname === path;
}

/** Leaves requests to `path` pending, for a loading state. */
export function stallRequests(page, path) {
  return page.route(matchApiPath(path), () => {});
}

/** Answers requests to `path` with an error body, for an error state. */
export function failRequests(page, path, { status = 500, ...error } = { code: 'internal_error' }) {
  return page.route(matchApiPath(path), (route) =>
    route.fulfill({ status, json: { message: 'Screenshot error', ...error } }),
  );
}
