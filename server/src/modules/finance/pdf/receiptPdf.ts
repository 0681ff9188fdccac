import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { NotFoundError } from '../../../errors/httpErrors.js';
import type { FileResponse } from '../../../http/defineRoute.js';
import { getTranslator } from '../../../i18n/translator.js';
import type { PdfBlock, PdfTable } from '../../../pdf/definition.js';
import { formatDate } from '../../../values/dates.js';
import { sumAmounts } from '../../../values/money.js';
import { getPayer } from '../payers/payerService.js';
import { findReceiptPayments, type PaymentRow } from '../payments/paymentQueries.js';
import { getPayment } from '../payments/paymentReadService.js';
import { findReceipt } from '../receipts/receiptQueries.js';
import { getReceipt } from '../receipts/receiptReadService.js';
import type { Receipt } from '../receipts/receiptSchemas.js';
import { createFieldsBlock, createMoneyFormatter, listPayerFields, renderFinancePdf } from './financePdf.js';

function sumRemainders(lines: PaymentRow[]): Big {
  return sumAmounts(lines.map(({ remainingAmount }) => remainingAmount));
}

/** Each line shows what it still holds, so the lines and the credit sum to the total. */
function createLinesTable(context: UnitContext, lines: PaymentRow[], creditAmount = '0'): PdfTable {
  const { language } = context.unit;
  const t = getTranslator(language, 'finance');
  const formatMoney = createMoneyFormatter(context);
  const rows = lines.map((line) => [
    line.studentName,
    `${line.description}, ${line.installmentNumber}/${line.installmentCount}`,
    String(line.invoiceNumber),
    formatDate(line.dueDate, language, 'short'),
    formatMoney(line.remainingLateFee),
    formatMoney(line.remainingAmount),
  ]);
  if (new Big(creditAmount).gt(0))
    rows.push([t('receipt.credit'), '', '', '', '', formatMoney(creditAmount)]);
  return {
    type: 'table',
    columns: [
      { header: t('pdf.student'), weight: 1.8 },
      { header: t('pdf.installment'), weight: 1.9 },
      { header: t('pdf.invoice'), weight: 0.9 },
      { header: t('pdf.dueDate'), weight: 1.3 },
      { header: t('pdf.lateFee'), weight: 1.2, align: 'right' },
      { header: t('pdf.paid'), weight: 1.5, align: 'right' },
    ],
    rows,
    totalRow: [t('receipt.total'), '', '', '', '', formatMoney(sumRemainders(lines).plus(creditAmount))],
  };
}

function createCorrectionBlocks(context: UnitContext, receipt: Receipt): PdfBlock[] {
  if (receipt.corrections.length === 0) return [];
  const { language } = context.unit;
  const t = getTranslator(language, 'finance');
  const formatMoney = createMoneyFormatter(context);
  const correctionRows = receipt.corrections.map(({ kind, recordedOn, amount }) => [
    t(`entryKinds.${kind}`),
    formatDate(recordedOn, language, 'short'),
    formatMoney(new Big(amount).neg()),
  ]);
  return [
    { type: 'heading', text: t('receipt.corrections') },
    {
      type: 'table',
      columns: [
        { header: t('pdf.description'), weight: 2 },
        { header: t('pdf.date') },
        { header: t('pdf.amount'), align: 'right' },
      ],
      rows: [
        [
          t('entryKinds.receipt'),
          formatDate(receipt.receivedOn, language, 'short'),
          formatMoney(receipt.amount),
        ],
        ...correctionRows,
      ],
      totalRow: [t('receipt.total'), '', formatMoney(receipt.remainingAmount)],
    },
  ];
}

/** Throws 404 unless the actor is staff or the receipt's payer. */
export async function renderReceipt(context: UnitContext, id: string): Promise<FileResponse> {
  const { language } = context.unit;
  const t = getTranslator(language, 'finance');
  const receipt = await getReceipt(context, id);
  return renderFinancePdf(context, {
    title: t('receipt.title', { number: receipt.number }),
    subtitle: receipt.status === 'valid' ? undefined : t(`receiptStatuses.${receipt.status}`),
    blocks: [
      { type: 'paragraph', style: 'display', text: createMoneyFormatter(context)(receipt.remainingAmount) },
      createFieldsBlock([
        ...listPayerFields(context, await getPayer(context, receipt.payerId)),
        [t('receipt.receivedOn'), formatDate(receipt.receivedOn, language)],
        [t('receipt.paidOn'), receipt.paidOn && formatDate(receipt.paidOn, language)],
        [t('pdf.method'), t(`methods.${receipt.method}`)],
      ]),
      createLinesTable(context, await findReceiptPayments(context, id), receipt.creditAmount),
      ...createCorrectionBlocks(context, receipt),
      new Big(receipt.remainingAmount).gt(0)
        ? { type: 'signatures', labels: [t('receipt.signature')] }
        : { type: 'paragraph', text: t('receipt.notProof') },
    ],
  });
}

/** The payment's whole receipt for staff and its payer. Anyone else gets only the lines of their own invoices. */
export async function renderPaymentReceipt(context: UnitContext, paymentId: string): Promise<FileResponse> {
  const { receiptId, receiptNumber, receivedOn, method } = await getPayment(context, paymentId);
  if (receiptNumber === null) throw new NotFoundError('receipt', paymentId);
  if (await findReceipt(context, receiptId)) return renderReceipt(context, receiptId);

  const { language } = context.unit;
  const t = getTranslator(language, 'finance');
  const lines = await findReceiptPayments(context, receiptId);
  const total = sumRemainders(lines);
  return renderFinancePdf(context, {
    title: t('receipt.title', { number: receiptNumber }),
    subtitle: t('receipt.ownLines'),
    blocks: [
      { type: 'paragraph', style: 'display', text: createMoneyFormatter(context)(total) },
      createFieldsBlock([
        [t('receipt.receivedOn'), formatDate(receivedOn, language)],
        [t('pdf.method'), t(`methods.${method}`)],
      ]),
      createLinesTable(context, lines),
      total.eq(0) && { type: 'paragraph', text: t('receipt.notProof') },
    ],
  });
}
