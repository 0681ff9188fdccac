import { hashToken } from '../../../access/tokens.js';
import type { Context } from '../../../context.js';
import type { FileResponse } from '../../../http/defineRoute.js';
import { getTranslator } from '../../../i18n/translator.js';
import { renderLinkPage, selectLanguage } from './linkPage.js';
import { findEmailChangeByToken } from './queries.js';

/** Only the page's button confirms the change, because mail scanners open links too. */
export async function renderConfirmationPage(
  context: Context,
  token: string,
  browserLanguageTags: string[],
): Promise<FileResponse> {
  const change = await findEmailChangeByToken(context, hashToken(token));
  const language = change?.language ?? selectLanguage(browserLanguageTags);
  const text = getTranslator(language, 'security')('confirmationPage', { returnObjects: true });
  return renderLinkPage({
    language,
    text,
    title: change ? text.title : text.expiredTitle,
    isExpired: !change,
    emailChange: change && { email: change.email },
  });
}
