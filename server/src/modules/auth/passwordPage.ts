import { hashToken } from '../../access/tokens.js';
import type { Context } from '../../context.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import { renderLinkPage, selectLanguage } from './email/linkPage.js';
import { findActiveAccountByToken } from './passwordQueries.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './schemas.js';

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
  return renderLinkPage({
    language,
    text,
    title: invitation ? text.membershipTitle : text[`${account?.purpose ?? 'expired'}Title`],
    invitation,
    isExpired: !account,
    account: account && !invitation && { email: account.email, unitName: account.unitName },
    minLength: MIN_PASSWORD_LENGTH,
    maxLength: MAX_PASSWORD_LENGTH,
  });
}
