import { getLocales } from 'expo-localization';
import { getCountryCallingCode } from 'libphonenumber-js/min';

import englishNames from '../../assets/locales/en/countryNames.json';
import hebrewNames from '../../assets/locales/he/countryNames.json';

const FALLBACK_COUNTRY_CODE = 'IL';
// scripts/generateCountryNames.js writes each list in its language's alphabetical order.
const NAMES_BY_LANGUAGE = { en: englishNames, he: hebrewNames };
const REGIONAL_INDICATOR_OFFSET = '🇦'.codePointAt(0) - 'A'.codePointAt(0);

function getFlagEmoji(countryCode) {
  const codePoints = Array.from(
    countryCode,
    (letter) => letter.codePointAt(0) + REGIONAL_INDICATOR_OFFSET,
  );
  return String.fromCodePoint(...codePoints);
}

/** Drops letter case, accents, spaces and punctuation, such as the geresh in "צ׳כיה". */
function toSearchKey(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9א-ת]/g, '');
}

function matchesSearchKey(countryCode, searchKey) {
  const names = [englishNames[countryCode], hebrewNames[countryCode]];
  return (
    getCountryCallingCode(countryCode).startsWith(searchKey) ||
    names.some((name) => toSearchKey(name).includes(searchKey))
  );
}

export function getDefaultCountryCode() {
  const { regionCode } = getLocales()[0];
  return regionCode in englishNames ? regionCode : FALLBACK_COUNTRY_CODE;
}

export function getCountry(countryCode, language) {
  return {
    code: countryCode,
    name: NAMES_BY_LANGUAGE[language][countryCode],
    flag: getFlagEmoji(countryCode),
    callingCode: `+${getCountryCallingCode(countryCode)}`,
  };
}

/** Matches a name in either language, or a calling code. The default country comes first. */
export function searchCountries(searchText, language) {
  const searchKey = toSearchKey(searchText);
  const orderedCodes = new Set([
    getDefaultCountryCode(),
    ...Object.keys(NAMES_BY_LANGUAGE[language]),
  ]);

  return [...orderedCodes]
    .filter((countryCode) => matchesSearchKey(countryCode, searchKey))
    .map((countryCode) => getCountry(countryCode, language));
}
