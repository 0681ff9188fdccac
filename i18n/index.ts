import { getLocales, useLocales, type Locale } from 'expo-localization';
import { changeLanguage, use as addPlugin, type ParseKeys } from 'i18next';
import { useLayoutEffect } from 'react';
import { initReactI18next } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { usePreferences } from '@/common/session/preferences';
import * as english from './resources/en';
import * as spanish from './resources/es';
import * as portuguese from './resources/pt-BR';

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

function getPhoneLanguage([locale]: Locale[]): Language {
  return languageOptions.find(({ value }) => value.split('-')[0] === locale?.languageCode)?.value ?? 'en';
}

/** The user's choice, or else the phone's language, which Android changes without restarting the app. */
export function useLanguage(): Language {
  const phoneLanguage = getPhoneLanguage(useLocales());
  return usePreferences((preferences) => preferences.language) ?? phoneLanguage;
}

/** Keeps i18next in the language of `useLanguage`. The root layout calls it. */
export function useLanguageChanges(): void {
  const language = useLanguage();
  useLayoutEffect(() => void changeLanguage(language), [language]);
}

void addPlugin(initReactI18next).init({
  resources: { en: english, 'pt-BR': portuguese, es: spanish } satisfies Record<Language, typeof english>,
  lng: getPhoneLanguage(getLocales()),
  fallbackLng: 'en',
  defaultNS: 'common',
  // Keys are typed, so only a newer server's enum value can be missing.
  parseMissingKeyHandler: (_key, defaultValue) => defaultValue ?? '–',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
