import type { UnitContext } from '../../context.js';
import type { FileResponse } from '../../http/defineRoute.js';
import { getTranslator } from '../../i18n/translator.js';
import type { PdfBlock } from '../../pdf/definition.js';
import { renderUnitPdf } from '../../pdf/renderUnitPdf.js';
import { formatDate, formatMonth, getUnitDate } from '../../values/dates.js';
import { formatCurrency } from '../../values/money.js';
import type { Statement } from './queries.js';

interface StatementDocument {
  title: string;
  /** The teacher or the unit. */
  subjectName: string;
  statement: Pick<Statement, 'month' | 'total' | 'issuedAt'>;
  /** The summary, which ends in the total. `calculation` is text such as "18 h × R$ 60.00". */
  rows: { label: string; calculation: string; amount: string }[];
  /** What follows the summary. */
  detailBlocks?: PdfBlock[];
}

/** Renders an issued statement in the unit's language. */
export async function renderStatementPdf(
  context: UnitContext,
  { title, subjectName, statement, rows, detailBlocks = [] }: StatementDocument,
): Promise<FileResponse> {
  const { language, currency, timeZone } = context.unit;
  const t = getTranslator(language, 'statements');
  const total = formatCurrency(statement.total, currency, language);
  const issueDate = formatDate(getUnitDate(statement.issuedAt, timeZone), language);
  const content = await renderUnitPdf(context, {
    language,
    title,
    subtitle: `${subjectName} · ${formatMonth(`${statement.month}-01`, language)}`,
    blocks: [
      { type: 'paragraph', style: 'display', text: total },
      { type: 'paragraph', style: 'note', text: t('issuedOn', { date: issueDate }) },
      {
        type: 'table',
        columns: [
          { header: t('item'), weight: 3 },
          { header: t('calculation'), weight: 3 },
          { header: t('amount'), weight: 2, align: 'right' },
        ],
        rows: rows.map((row) => [row.label, row.calculation, formatCurrency(row.amount, currency, language)]),
        totalRow: [t('total'), '', total],
      },
      ...detailBlocks,
    ],
  });
  return { content, contentType: 'application/pdf', fileName: `${title} ${statement.month}.pdf` };
}
