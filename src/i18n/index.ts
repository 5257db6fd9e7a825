// Hermes has no Intl.PluralRules. Forcing the polyfill gives every engine the same rules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { arabic } from './ar';
import { isolateForLanguage } from './bidi';
import { english } from './en';
import type { Language } from './types';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type { Language, Translation } from './types';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: english }, ar: { translation: arabic } },
  lng: 'en',
  supportedLngs: ['en', 'ar'],
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (languages, _namespace, key) => {
    console.error(`translation key ${key} is missing for language ${languages.join(', ')}`);
  },
});

i18n.services.formatter?.add('isolate', value => isolateText(String(value)));

export function getLanguage(): Language {
  return i18n.language === 'ar' ? 'ar' : 'en';
}

/** Keeps a value in its own character order inside a sentence. In catalogues: `{{phone, isolate}}`. */
export function isolateText(text: string): string {
  return isolateForLanguage(text, getLanguage());
}

/** Returns `name_ar` in Arabic when the record has one, otherwise `name`. */
export function getLocalizedName(record: { name: string; name_ar?: string | null }): string {
  return getLanguage() === 'ar' && record.name_ar ? record.name_ar : record.name;
}
