import { z } from 'zod';

export const languageSchema = z.enum(['en', 'pt-BR', 'es']).meta({ id: 'Language' });
export type Language = z.infer<typeof languageSchema>;

export function getDefaultLanguage(countryCode: string): Language {
  const { language } = new Intl.Locale('und', { region: countryCode }).maximize();
  if (language === 'pt') return 'pt-BR';
  return language === 'es' ? 'es' : 'en';
}

/** The first supported language among `languageTags`, ignoring regions. */
export function selectLanguage(languageTags: string[]): Language {
  const matches = languageTags.flatMap((tag) =>
    languageSchema.options.filter((language) => language.split('-')[0] === tag.split('-')[0]),
  );
  return matches[0] ?? 'en';
}

/** The Intl locale for a language. English writes the day first, as the other two do. */
export function getLocale(language: Language): string {
  return language === 'en' ? 'en-GB' : language;
}
