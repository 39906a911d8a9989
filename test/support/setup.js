import AsyncStorage from '@react-native-async-storage/async-storage';
import failOnConsole from 'jest-fail-on-console';
import { I18nManager } from 'react-native';

import { i18n } from '../../src/utils/i18n';
import { setDeviceLocale } from './deviceLocale';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// The static build draws the same glyphs without loading the font asynchronously.
jest.mock('@react-native-vector-icons/ionicons', () =>
  jest.requireActual('@react-native-vector-icons/ionicons/static'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

// NativeWind reports a class that remounts its component through console.log.
failOnConsole({ shouldFailOnLog: true });

beforeEach(async () => {
  jest.clearAllMocks();
  I18nManager.isRTL = false;
  setDeviceLocale('en-IL');
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
