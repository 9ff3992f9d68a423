// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './locales/en.json';
import ko from './locales/ko.json';

export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

const isLanguage = (code: unknown): code is Language => LANGUAGES.some((known) => known === code);

const numberFormats: Record<string, Intl.NumberFormat> = {};

/** i18next's own builds and keeps a formatter for each new set of values. */
const formatNumber = (value: number, language = 'en') =>
  (numberFormats[language] ??= new Intl.NumberFormat(language)).format(value);

/** The learner's choice if there is one, or else the first of the device's that we speak. */
export function showLanguage(choice?: unknown): void {
  const wanted = [choice, ...getLocales().map((locale) => locale.languageCode)];
  const lng = wanted.find(isLanguage) ?? 'en';
  if (i18next.isInitialized) {
    if (i18next.language !== lng) void i18next.changeLanguage(lng);
    return;
  }
  void i18next.use(initReactI18next).init({
    lng,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    // Views show text as text, and the print document escapes for itself.
    interpolation: { escapeValue: false },
  });
  i18next.services.formatter?.add('number', formatNumber);
}
