import { getCalendars, getLocales } from 'expo-localization';

export function setDeviceLocale(languageTag) {
  const [languageCode, regionCode = null] = languageTag.split('-');
  getLocales.mockReturnValue([{ languageTag, languageCode, regionCode }]);
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Jerusalem' }]);
}
