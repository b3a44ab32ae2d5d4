import './polyfills';

import { createInstance, type TFunction } from 'i18next';

import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const t: TFunction = i18n.t;
