import AsyncStorage from '@react-native-async-storage/async-storage';

const LANGUAGE_SETTING_KEY = 'languageSetting';

/** Resolves to null until a language has been chosen on this device. */
export function loadLanguageSetting() {
  return AsyncStorage.getItem(LANGUAGE_SETTING_KEY);
}

export function saveLanguageSetting(languageSetting) {
  return AsyncStorage.setItem(LANGUAGE_SETTING_KEY, languageSetting);
}
