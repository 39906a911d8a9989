import { screen } from '@testing-library/react-native';

import { saveLanguageSetting } from '../../src/storage/languageSetting';
import { setDeviceLocale } from '../support/deviceLocale';
import { buildCurrentUser } from '../support/factories';
import { pressButton, pressControl } from '../support/interactions';
import { getRequestBodies } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import { advanceTime } from '../support/timers';

async function getProfileUpdates(api) {
  await advanceTime(0);
  return getRequestBodies(api, 'patch', '/me');
}

describe('LanguageProvider', () => {
  test.each([
    { locale: 'he-IL', expectedTab: 'פרופיל', expectedDirection: 'rtl' },
    { locale: 'iw-IL', expectedTab: 'פרופיל', expectedDirection: 'rtl' },
    { locale: 'ar-IL', expectedTab: 'Profile', expectedDirection: 'ltr' },
  ])('follows the system locale $locale', async ({ locale, expectedTab, expectedDirection }) => {
    setDeviceLocale(locale);

    const { services } = await renderApp();

    expect(screen.getByRole('tab', { name: expectedTab })).toBeOnTheScreen();
    expect(services.applyLayoutDirection.mock.calls).toEqual([[expectedDirection]]);
  });

  test('keeps English and the session across the reload on a Hebrew device', async () => {
    setDeviceLocale('iw-IL');
    const { services, unmount } = await renderApp({ url: '/profile' });
    await pressButton('שפה, לפי המכשיר');
    await pressControl('radio', 'English');
    unmount();

    await renderApp({
      url: '/profile',
      isSignedIn: false,
      services: { secureStore: services.secureStore },
    });

    expect(services.applyLayoutDirection.mock.calls).toEqual([['rtl'], ['ltr']]);
    expect(screen.getByRole('button', { name: 'Language, English' })).toBeOnTheScreen();
  });
});

describe('useLocaleSync', () => {
  test('sends the device language with the system setting', async () => {
    setDeviceLocale('iw-IL');

    const { api } = await renderApp();

    expect(await getProfileUpdates(api)).toContainEqual({
      language: 'system',
      deviceLanguage: 'he',
    });
  });

  test('sends a changed time zone in its own request', async () => {
    const { api } = await renderApp({ user: buildCurrentUser({ timeZone: 'America/New_York' }) });

    expect(await getProfileUpdates(api)).toContainEqual({ timeZone: 'Asia/Jerusalem' });
  });

  test("adopts the account's language when none was chosen on the device", async () => {
    await renderApp({ user: buildCurrentUser({ language: 'he' }) });

    expect(await screen.findByRole('tab', { name: 'פרופיל' })).toBeOnTheScreen();
  });

  test("prefers the language chosen on the device to the account's", async () => {
    await saveLanguageSetting('en');

    const { api } = await renderApp({ user: buildCurrentUser({ language: 'he' }) });

    expect(await getProfileUpdates(api)).toContainEqual({ language: 'en', deviceLanguage: 'en' });
  });

  test('sends a language chosen offline on reconnect', async () => {
    const app = await renderApp({ url: '/profile', isOnline: false });
    await pressButton('Language, System');
    await pressControl('radio', 'English');
    app.api.resetHistory();

    await app.setOnline(true);

    expect(await getProfileUpdates(app.api)).toContainEqual({
      language: 'en',
      deviceLanguage: 'en',
    });
  });
});
