const { defineConfig } = require('@playwright/test');
const which = require('which');

const { API_URL, APP_PORT, APP_URL } = require('./e2e/support/addresses');

const SERVER_START_TIMEOUT_MS = 600_000;

function createWebServer(command, url) {
  return { command, url, timeout: SERVER_START_TIMEOUT_MS, reuseExistingServer: !process.env.CI };
}

module.exports = defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: '75%',
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-IL',
    timezoneId: 'Asia/Jerusalem',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', fullyParallel: true },
  ],
  webServer: [
    createWebServer('node scripts/startE2eServer.js', `${API_URL}/health`),
    createWebServer(
      `npm run --workspace dev/browser preview -- --listen tcp://127.0.0.1:${APP_PORT}`,
      APP_URL,
    ),
  ],
});
