import type { UnitContext } from '../../context.js';
import { contentTypes, toFileName } from '../../fileFormats/fileTypes.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import type { PdfBlock } from '../../pdf/definition.js';
import { renderUnitPdf } from '../../pdf/renderUnitPdf.js';
import { getJoinUrl } from './service.js';

/** A page for the front desk, whose QR code leads families to the app. */
export async function renderPoster(context: UnitContext): Promise<FileResponse> {
  const { language } = context.unit;
  const t = getTranslator(language, 'branding', 'poster');
  const blocks: PdfBlock[] = [
    { type: 'spacer', height: 48 },
    { type: 'paragraph', text: t('scan'), style: 'large', align: 'center' },
    { type: 'spacer', height: 16 },
    { type: 'qrCode', text: getJoinUrl(context), size: 300 },
    { type: 'spacer', height: 16 },
    { type: 'paragraph', text: t('address'), style: 'large', align: 'center' },
    {
      type: 'paragraph',
      text: context.config.PUBLIC_URL.replace('https://', ''),
      style: 'display',
      align: 'center',
    },
  ];
  const content = await renderUnitPdf(context, { language, title: t('title'), blocks });
  return { content, contentType: contentTypes.pdf, fileName: toFileName(t('title'), 'pdf') };
}
