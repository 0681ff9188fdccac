import type { UnitContext } from '../../context.js';
import { contentTypes, toFileName } from '../../fileFormats/fileTypes.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import type { PdfBlock } from '../../pdf/definition.js';
import { renderUnitPdf } from '../../pdf/renderUnitPdf.js';
import { getJoinUrl } from './service.js';

interface Poster {
  title: string;
  instruction: string;
  url: string;
  footer?: PdfBlock[];
}

/** A page to print, with a QR code of `url`. */
export async function renderQrPoster(context: UnitContext, poster: Poster): Promise<FileResponse> {
  const { title, instruction, url, footer = [] } = poster;
  const { language } = context.unit;
  const blocks: PdfBlock[] = [
    { type: 'paragraph', text: instruction, style: 'large', align: 'center' },
    { type: 'spacer', height: 16 },
    { type: 'qrCode', text: url, size: 300 },
    { type: 'spacer', height: 16 },
    ...footer,
  ];
  const content = await renderUnitPdf(context, { language, title, blocks, isPoster: true });
  return { content, contentType: contentTypes.pdf, fileName: toFileName(title, 'pdf') };
}

/** A page for the front desk, whose QR code leads families to the app. */
export function renderPoster(context: UnitContext): Promise<FileResponse> {
  const t = getTranslator(context.unit.language, 'branding', 'poster');
  const address = context.config.PUBLIC_URL.replace('https://', '');
  return renderQrPoster(context, {
    title: t('title'),
    instruction: t('scan'),
    url: getJoinUrl(context),
    footer: [
      { type: 'paragraph', text: t('address'), style: 'large', align: 'center' },
      { type: 'paragraph', text: address, style: 'display', align: 'center' },
    ],
  });
}
