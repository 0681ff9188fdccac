import { hashToken } from '../../access/tokens.js';
import type { Context } from '../../context.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import { selectLanguage } from '../../values/language.js';
import { renderPage } from '../branding/index.js';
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
  if (!account) {
    return renderPage(context, {
      template: 'expired',
      status: 410,
      language,
      title: text.expiredTitle,
      view: { text },
    });
  }
  const { email, unitId, unitName } = account;
  if (account.invitesExistingLogin) {
    return renderPage(context, {
      template: 'membership',
      language,
      title: text.membershipTitle,
      unitId,
      invitationToken: token,
      view: { message: t('membershipMessage', { unitName, email }) },
    });
  }
  return renderPage(context, {
    template: 'password',
    language,
    title: text[`${account.purpose}Title`],
    unitId,
    view: { text, email, unitName, minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH },
  });
}
