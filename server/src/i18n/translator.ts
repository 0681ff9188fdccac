import { createInstance } from 'i18next';
import * as english from './en/index.js';
import * as spanish from './es/index.js';
import * as portuguese from './pt-BR/index.js';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

const i18next = createInstance();
await i18next.init({
  resources: { en: english, 'pt-BR': portuguese, es: spanish },
  fallbackLng: 'en',
  defaultNS: 'common',
  // Results are plain text, which an HTML template escapes. A placeholder with no value, such as a merge tag, is kept.
  interpolation: { escapeValue: false },
});

/** `getTranslator(language, namespace, keyPrefix?)` returns a `t` function with typed keys. */
export const getTranslator = i18next.getFixedT;
