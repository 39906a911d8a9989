// Hermes has no Intl.PluralRules, which the Hebrew dual needs.
import 'intl-pluralrules';

import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from '../../assets/locales/en';
import he from '../../assets/locales/he';
import { isolateText } from './text';

export const i18n = registerPlugin(initReactI18next);

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, he: { translation: he } },
  interpolation: { escapeValue: false },
});

// Usage in a translation: "{{name, isolate}} offered to help".
i18n.services.formatter.add('isolate', isolateText);
