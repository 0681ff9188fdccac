import type { UnitContext } from '../../../context.js';
import { NotFoundError } from '../../../errors/httpErrors.js';
import { contentTypes, toFileName } from '../../../fileFormats/fileTypes.js';
import type { FileResponse } from '../../../http/defineRoute.js';
import { getTranslator } from '../../../i18n/translator.js';
import type { PdfBlock } from '../../../pdf/definition.js';
import { renderUnitPdf } from '../../../pdf/renderUnitPdf.js';
import type { DocumentRow } from '../queries.js';
import { toAcceptance } from '../toDocument.js';
import { describeTerms, formatInstant } from './describeContract.js';
import { findAcceptingUser } from './queries.js';

/** The stored facts of an acceptance as a PDF, the same for the school and the payer. */
export async function renderAcceptanceRecord(context: UnitContext, row: DocumentRow): Promise<FileResponse> {
  const acceptance = toAcceptance(row);
  if (!acceptance) throw new NotFoundError('acceptance of contract', row.id);
  const { language } = context.unit;
  const t = getTranslator(language, 'documents', 'record');
  const user = await findAcceptingUser(context, row.id);
  const acceptanceFields = [
    { label: t('acceptedBy'), value: acceptance.fullName },
    { label: t('acceptedAt'), value: formatInstant(context, acceptance.acceptedAt, language) },
    { label: t('method'), value: t(`methods.${acceptance.method}`) },
    acceptance.method === 'portal'
      ? { label: t('account'), value: user?.email }
      : { label: t('staffMember'), value: user?.displayName },
    { label: t('ipAddress'), value: acceptance.ipAddress },
  ].flatMap(({ label, value }) => (value ? [{ label, value }] : []));

  const blocks: PdfBlock[] = [
    {
      type: 'fields',
      fields: [{ label: t('student'), value: row.studentName }, ...describeTerms(context, row, language)],
    },
    { type: 'heading', text: t('acceptance') },
    { type: 'fields', fields: acceptanceFields },
    { type: 'heading', text: t('file') },
    { type: 'paragraph', text: row.fileName },
    { type: 'paragraph', text: `SHA-256: ${acceptance.fileSha256}` },
    { type: 'paragraph', text: t('hashNote'), style: 'note' },
  ];
  if (row.status === 'void' || row.status === 'superseded') {
    blocks.unshift({ type: 'paragraph', text: t(`statusNotes.${row.status}`), style: 'large' });
  }
  return {
    content: await renderUnitPdf(context, { language, title: t('title'), subtitle: row.name, blocks }),
    contentType: contentTypes.pdf,
    fileName: toFileName(`${t('title')} - ${row.studentName}`, 'pdf'),
  };
}
