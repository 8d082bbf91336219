import 'intl-pluralrules';

import { createInstance } from 'i18next';

import * as de from './de';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';
import * as nl from './nl';
import * as sv from './sv';

export const DEFAULT_LANGUAGE = 'en';
export const NAMESPACES_BY_LANGUAGE = { en, es, de, nl, sv, fr };
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  nl: 'Nederlands',
  sv: 'Svenska',
  fr: 'Français',
};

/** Each namespace translates its feature's error codes under `errors`; this merges them. */
function buildResource(namespaces) {
  const errors = Object.assign({}, ...Object.values(namespaces).map((texts) => texts.errors));
  return { translation: { ...namespaces, errors } };
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: Object.fromEntries(
      Object.entries(NAMESPACES_BY_LANGUAGE).map(([code, texts]) => [code, buildResource(texts)]),
    ),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
