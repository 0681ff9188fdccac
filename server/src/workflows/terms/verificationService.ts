import type { Context } from '../../context.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import { renderPage } from '../../modules/branding/index.js';
import type { Language } from '../../values/language.js';
import { findCertificateRecord } from './certificateQueries.js';

const httpStatusByState = { valid: 200, replaced: 410, withdrawn: 410, unknown: 404 };

/** Shows what a valid certificate says, and nothing about the student of any other. */
export async function renderVerificationPage(
  context: Context,
  certificateId: string,
  language: Language,
): Promise<FileResponse> {
  const record = await findCertificateRecord(context, certificateId);
  const state = record?.state ?? 'unknown';
  const text = getTranslator(language, 'terms', 'verification')(state, { returnObjects: true });
  return renderPage(context, {
    template: state === 'valid' ? 'certificate' : 'notice',
    language,
    title: text.title,
    unitId: record?.unitId,
    status: httpStatusByState[state],
    view: { text, certificate: record?.content },
  });
}
