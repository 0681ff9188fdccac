import { readFile } from 'node:fs/promises';
import Mustache from 'mustache';
import { generateToken, hashToken } from '../../access/tokens.js';
import type { Context } from '../../context.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import { languageSchema, type Language } from '../../values/language.js';
import { findActiveAccountByToken } from './passwordQueries.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './schemas.js';

const pageTemplate = await readFile(new URL('../../../pages/password.html', import.meta.url), 'utf8');

/** The first supported language among `languageTags`, ignoring regions. */
function selectLanguage(languageTags: string[]): Language {
  const matches = languageTags.flatMap((tag) =>
    languageSchema.options.filter((language) => language.split('-')[0] === tag.split('-')[0]),
  );
  return matches[0] ?? 'en';
}

/** Opening the page does not use the link up, because mail scanners open links too. */
export async function renderPasswordPage(
  context: Context,
  token: string,
  browserLanguageTags: string[],
): Promise<FileResponse> {
  const account = await findActiveAccountByToken(context, hashToken(token));
  const language = account?.language ?? selectLanguage(browserLanguageTags);
  const t = getTranslator(language, 'auth');
  const text = t('passwordPage', { minLength: MIN_PASSWORD_LENGTH, returnObjects: true });
  const invitation = account?.invitesExistingLogin && {
    message: t('membershipMessage', { unitName: account.unitName, email: account.email }),
    token,
  };
  const nonce = generateToken();
  return {
    status: account ? 200 : 410,
    contentType: 'text/html',
    content: Mustache.render(pageTemplate, {
      language,
      nonce,
      text,
      title: invitation ? text.membershipTitle : text[`${account?.purpose ?? 'expired'}Title`],
      invitation,
      isExpired: !account,
      account: account && !invitation && { email: account.email, unitName: account.unitName },
      minLength: MIN_PASSWORD_LENGTH,
      maxLength: MAX_PASSWORD_LENGTH,
    }),
    headers: {
      'Content-Security-Policy': `default-src 'none'; style-src 'nonce-${nonce}'; script-src 'nonce-${nonce}'; connect-src 'self'; form-action 'none'; base-uri 'none'; frame-ancestors 'none'`,
    },
  };
}
