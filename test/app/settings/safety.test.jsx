import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { setDeviceLocale } from '../../support/deviceLocale';
import { API_URL } from '../../support/fakeServices';
import { pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

test.each([
  ['en-IL', 'Staying safe', '/legal/safety?lang=en'],
  ['en-IL', 'Privacy policy', '/legal/privacy?lang=en'],
  ['en-IL', 'How account deletion works', '/legal/account-deletion?lang=en'],
  ['he-IL', 'תנאי השימוש', '/legal/terms?lang=he'],
])('in %s, "%s" opens %s', async (locale, linkName, expectedPath) => {
  setDeviceLocale(locale);
  const { services } = await renderApp({ url: '/settings/safety' });

  await pressControl('link', linkName);

  expect(services.openWebPage).toHaveBeenCalledWith(API_URL + expectedPath);
});

test('shows the version from the app config', async () => {
  Constants.expoConfig.version = '2.3.4';

  await renderApp({ url: '/settings/safety' });

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});
