import type { UnitContext } from '../../../context.js';
import { NotFoundError } from '../../../errors/httpErrors.js';
import type { FileResponse } from '../../../http/defineRoute.js';
import { getTranslator } from '../../../i18n/translator.js';
import type { PdfBlock, PdfTable } from '../../../pdf/definition.js';
import { renderUnitPdf } from '../../../pdf/renderUnitPdf.js';
import { formatDate } from '../../../values/dates.js';
import { formatCurrency, sumAmounts } from '../../../values/money.js';
import { isApplied } from './paymentDeduction.js';
import { findReceiptPayments, type PaymentRow } from './paymentQueries.js';
import { getPayment } from './paymentReadService.js';

function createLinesTable({ unit }: UnitContext, lines: PaymentRow[], total: string): PdfTable {
  const { currency, language } = unit;
  const t = getTranslator(language, 'finance', 'receipt');
  return {
    type: 'table',
    columns: [
      { header: t('description'), weight: 2.2 },
      { header: t('invoice'), weight: 0.8 },
      { header: t('installment'), weight: 1.1 },
      { header: t('dueDate'), weight: 1.2 },
      { header: t('lateFee'), weight: 1.2, align: 'right' },
      { header: t('amount'), weight: 1.5, align: 'right' },
    ],
    rows: lines.map((line) => [
      isApplied(line) ? line.description : `${line.description} (${t('reversed')})`,
      String(line.invoiceNumber),
      `${line.installmentNumber}/${line.installmentCount}`,
      formatDate(line.dueDate, language, 'short'),
      formatCurrency(line.lateFeeAmount, currency, language),
      formatCurrency(line.amount, currency, language),
    ]),
    totalRow: [t('total'), '', '', '', '', total],
  };
}

/** The receipt of a payment and of those taken with it, in the unit's language. A reversal has none. */
export async function renderReceipt(context: UnitContext, paymentId: string): Promise<FileResponse> {
  const { currency, language } = context.unit;
  const t = getTranslator(language, 'finance', 'receipt');
  const { receiptId, receiptNumber, studentName, receivedOn, method } = await getPayment(context, paymentId);
  if (receiptNumber === null) throw new NotFoundError('receipt', paymentId);
  const lines = await findReceiptPayments(context, receiptId);
  const validLines = lines.filter(isApplied);
  const total = formatCurrency(
    sumAmounts(validLines.map((line) => line.remainingAmount)),
    currency,
    language,
  );

  const blocks: PdfBlock[] = [
    { type: 'paragraph', style: 'display', text: total },
    {
      type: 'fields',
      fields: [
        { label: t('student'), value: studentName },
        { label: t('receivedOn'), value: formatDate(receivedOn, language) },
        { label: t('method'), value: t(`methods.${method}`) },
      ],
    },
    createLinesTable(context, lines, total),
  ];
  if (validLines.length < lines.length) blocks.push({ type: 'paragraph', text: t('reversalNotice') });
  if (validLines.length > 0) blocks.push({ type: 'signatures', labels: [t('signature')] });

  const title = `${t('receipt')} ${receiptNumber}`;
  const subtitle = validLines.length === 0 ? t('reversed') : undefined;
  const content = await renderUnitPdf(context, { language, title, subtitle, blocks });
  return { content, contentType: 'application/pdf', fileName: `${title}.pdf` };
}
