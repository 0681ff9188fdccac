import { getLocales } from 'expo-localization';
import { changeLanguage, use as addPlugin, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { usePreferences } from '@/common/session/preferences';
import * as english from './en';
import * as spanish from './es';
import * as portuguese from './pt-BR';

type Language = Schemas['Language'];

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

/** Any key, written with its namespace. */
export type TranslationKey = ParseKeys<['common', ...(keyof typeof english)[]]>;

/** Each language is named in itself. */
export const languageOptions: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'pt-BR', label: 'Português (Brasil)' },
  { value: 'es', label: 'Español' },
];

const phoneLanguage =
  languageOptions.find(({ value }) => value.split('-')[0] === getLocales()[0]?.languageCode)?.value ?? 'en';

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language ?? phoneLanguage);
}

void addPlugin(initReactI18next).init({
  resources: { en: english, 'pt-BR': portuguese, es: spanish } satisfies Record<Language, typeof english>,
  lng: phoneLanguage,
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(({ language }, previousPreferences) => {
  if (language !== previousPreferences.language) void changeLanguage(language ?? phoneLanguage);
});
