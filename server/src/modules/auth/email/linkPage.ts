import { readFile } from 'node:fs/promises';
import Mustache from 'mustache';
import { generateToken } from '../../../access/tokens.js';
import type { FileResponse } from '../../../http/defineRoute.js';
import { languageSchema, type Language } from '../../../values/language.js';

const pageTemplate = await readFile(new URL('../../../../pages/password.html', import.meta.url), 'utf8');

/** The first supported language among `languageTags`, ignoring regions. */
export function selectLanguage(languageTags: string[]): Language {
  const matches = languageTags.flatMap((tag) =>
    languageSchema.options.filter((language) => language.split('-')[0] === tag.split('-')[0]),
  );
  return matches[0] ?? 'en';
}

/** The page that a mailed link opens. The other entries of `view` select and fill a section of the template. */
export function renderLinkPage(
  view: { language: Language; title: string; isExpired: boolean } & Record<string, unknown>,
): FileResponse {
  const nonce = generateToken();
  return {
    status: view.isExpired ? 410 : 200,
    contentType: 'text/html',
    content: Mustache.render(pageTemplate, { ...view, nonce }),
    headers: {
      'Content-Security-Policy': `default-src 'none'; style-src 'nonce-${nonce}'; script-src 'nonce-${nonce}'; connect-src 'self'; form-action 'none'; base-uri 'none'; frame-ancestors 'none'`,
    },
  };
}
