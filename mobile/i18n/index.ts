// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_LANGUAGE, parseLanguage } from './languages';
import * as bn from './locales/bn';
import * as en from './locales/en';
import { formatNumber } from './numbers';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Replaces i18next's Intl-based formatter. Only values of type number are changed. */
const numberFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value, _format, languageCode) =>
    typeof value === 'number' ? formatNumber(value, parseLanguage(languageCode)) : value,
};

export const i18n = createInstance().use(numberFormatter).use(initReactI18next);

void i18n.init({
  resources: { bn: { ...bn }, en: { ...en } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  ns: Object.keys(en),
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text, so escaping would show entities to the user.
  interpolation: { escapeValue: false, alwaysFormat: true },
});
