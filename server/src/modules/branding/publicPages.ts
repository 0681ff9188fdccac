import type { Context } from '../../context.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import type { Language } from '../../values/language.js';
import { renderPage } from './renderPage.js';
import { getBrand } from './service.js';

/** `join` leads to the app. `privacy` is the notice of a school that has linked no policy of its own. */
export async function renderPublicPage(
  context: Context,
  template: 'join' | 'privacy',
  language: Language,
): Promise<FileResponse> {
  const { name } = await getBrand(context);
  const text = getTranslator(language, 'branding')(template, { name, returnObjects: true });
  return renderPage(context, { template, language, title: text.title, view: { text } });
}
