import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { es } from './es';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const LANGUAGES = ['en', 'es', 'zh'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = Language | 'system';

/** Each language is named in itself, so that a user can find theirs whichever is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  zh: '简体中文',
};

/**
 * Spanish has a separate plural category, `many`, for whole millions. Without a `_many` text
 * i18next would fall back to English, so each `_other` text stands in for it.
 */
function addManyForms(translations: object): Record<string, object | string> {
  return Object.fromEntries(
    Object.entries(translations).flatMap(([key, value]: [string, object | string]) => {
      if (typeof value !== 'string') return [[key, addManyForms(value)]];
      return [key, key.replace(/_other$/, '_many')].map((name): [string, object | string] => [
        name,
        value,
      ]);
    }),
  );
}

export const i18n = createInstance();

// Resources are bundled and `initAsync` is off, so initialization completes synchronously.
void i18n.use(initReactI18next).init({
  resources: { en, es: addManyForms(es), zh },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // Native text needs no HTML escaping; the HTML encoders escape their own input.
  interpolation: { escapeValue: false },
});

export function resolveLanguage(preference: LanguagePreference, deviceLocale: string): Language {
  if (preference !== 'system') return preference;
  const [deviceLanguage] = deviceLocale.split('-');
  return LANGUAGES.find(language => language === deviceLanguage) ?? 'en';
}
