import { createUser } from '../support/api';
import { captureQueryStates } from '../support/queryStateScreenshots';
import { defineScreenshots } from '../support/screenshots';

const USER_PATH = '/users/00000000-0000-4000-8000-000000000000';
const SCREENS = [
  { name: 'alerts', path: '/settings/alerts', apiPath: '/me/alerts' },
  { name: 'email', path: '/settings/email', apiPath: '/me/email' },
  { name: 'blocked-users', path: '/settings/blocked-users', apiPath: '/me/blocks' },
  { name: 'user', path: USER_PATH, apiPath: USER_PATH },
];

for (const { name, path, apiPath } of SCREENS) {
  defineScreenshots(`${name} query states`, async (context) => {
    const page = await context.openApp({ user: await createUser(), path });
    await captureQueryStates(context, page, name, apiPath);

    await page.context().setOffline(true);
    await context.captureScreen(page, `${name}-offline`);
  });
}
