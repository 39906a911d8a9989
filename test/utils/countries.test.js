import { getCountries } from 'libphonenumber-js';

import { getCountry, getDefaultCountryCode, searchCountries } from '../../src/utils/countries';
import { setDeviceLocale } from '../support/deviceLocale';

function searchCountryCodes(searchText, language = 'en') {
  return searchCountries(searchText, language).map((country) => country.code);
}

test.each([
  ['en-GB', 'GB'],
  ['en', 'IL'],
  ['es-419', 'IL'],
])('the default country of the locale %s is %s', (locale, expectedCode) => {
  setDeviceLocale(locale);

  expect(getDefaultCountryCode()).toBe(expectedCode);
});

test('describes a country in the given language', () => {
  expect(getCountry('IL', 'he')).toEqual({
    code: 'IL',
    name: 'ישראל',
    flag: '🇮🇱',
    callingCode: '+972',
  });
});

test.each([
  [' FRANCE ', 'FR'],
  ['גרמניה', 'DE'],
  ["צ'כיה", 'CZ'],
  ["cote d'ivoire", 'CI'],
  ['+972', 'IL'],
])('the search %j finds only %s', (searchText, expectedCode) => {
  expect(searchCountryCodes(searchText)).toEqual([expectedCode]);
});

test('lists the default country before the alphabetical rest', () => {
  expect(searchCountryCodes('').slice(0, 2)).toEqual(['IL', 'AF']);
});

test.each(['en', 'he'])('the generated %s names cover every supported country', (language) => {
  expect(searchCountryCodes('', language).sort()).toEqual(getCountries().sort());
});
