import { getLocales } from 'expo-localization';

// Android reports Hebrew under its former ISO code, `iw`.
const HEBREW_LANGUAGE_CODES = ['he', 'iw'];

export function getDeviceLanguage() {
  return HEBREW_LANGUAGE_CODES.includes(getLocales()[0].languageCode) ? 'he' : 'en';
}

/** Maps a language setting ('he', 'en' or 'system') to 'he' or 'en'. */
export function resolveLanguage(languageSetting) {
  return languageSetting === 'system' ? getDeviceLanguage() : languageSetting;
}
