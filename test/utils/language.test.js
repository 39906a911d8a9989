import { resolveLanguage } from '../../src/utils/language';
import { setDeviceLocale } from '../support/deviceLocale';

test.each([
  ['system', 'he-IL', 'he'],
  ['system', 'iw-IL', 'he'],
  ['system', 'en-US', 'en'],
  ['system', 'ar-IL', 'en'],
  ['en', 'he-IL', 'en'],
  ['he', 'en-US', 'he'],
])('the setting %s with the device locale %s resolves to %s', (setting, languageTag, expected) => {
  setDeviceLocale(languageTag);

  expect(resolveLanguage(setting)).toBe(expected);
});
