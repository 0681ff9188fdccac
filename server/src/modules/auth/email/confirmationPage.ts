import { hashToken } from '../../../access/tokens.js';
import type { Context } from '../../../context.js';
import type { FileResponse } from '../../../http/defineRoute.js';
import { getTranslator } from '../../../i18n/translator.js';
import { selectLanguage } from '../../../values/language.js';
import { renderPage } from '../../branding/index.js';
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
  if (!change) {
    return renderPage(context, {
      template: 'expired',
      status: 410,
      language,
      title: text.expiredTitle,
      view: { text },
    });
  }
  return renderPage(context, {
    template: 'emailChange',
    language,
    title: text.title,
    view: { text, email: change.email },
  });
}
