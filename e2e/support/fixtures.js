import { expect, test as baseTest } from '@playwright/test';

import { API_URL, APP_URL } from './addresses';

function createStorageState({ token, ...user }) {
  const localStorage = [
    { name: 'secure:credentials', value: JSON.stringify({ token, userId: user.id }) },
    { name: `user:${user.id}:currentUser`, value: JSON.stringify(user) },
  ];
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

/** The first start in Hebrew reloads the page before it renders, which aborts other navigation. */
function waitForFirstRender(page) {
  return page.locator('#root [role]').first().waitFor({ state: 'attached' });
}

export const test = baseTest.extend({
  /**
   * `openApp({user, path, device, ...contextOptions})` opens the app on a new fake phone, signed
   * in when `user` is given. `device` configures dev/browser/services.js. An uncaught error in
   * the app fails the test.
   */
  async openApp({ browser }, provideFixture) {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async ({ user, path = '/', device, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        storageState: user && createStorageState(user),
        ...contextOptions,
      });
      contexts.push(context);
      await context.addInitScript(
        (options) => {
          window.fakeDeviceOptions = options;
        },
        { apiUrl: API_URL, isDevPanelHidden: true, ...device },
      );

      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(path);
      if (page.url().startsWith(APP_URL)) {
        await waitForFirstRender(page);
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
