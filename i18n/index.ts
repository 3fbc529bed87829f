import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en, errorMessagesByCode } from './en';

const resources = { translation: en, errors: errorMessagesByCode };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: resources },
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
