import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as englishNamespaces from './en';

i18next.use(initReactI18next).init({
  resources: { en: { ...englishNamespaces } },
  lng: 'en',
  defaultNS: 'common',
  // React renders interpolated values as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
  saveMissing: __DEV__,
  missingKeyHandler: (_languages, namespace, key) =>
    console.error(`Missing translation for key=${namespace}:${key}`),
});

export default i18next;
