import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import type { FileResponse } from '../../../http/defineRoute.js';
import { getTranslator } from '../../../i18n/translator.js';
import type { PdfTable } from '../../../pdf/definition.js';
import { formatDate } from '../../../values/dates.js';
import { getInvoice } from '../invoices/invoiceReadService.js';
import type { Invoice } from '../invoices/invoiceSchemas.js';
import { findPayer } from '../payers/payerQueries.js';
import { createFieldsBlock, createMoneyFormatter, listPayerFields, renderFinancePdf } from './financePdf.js';

function createItemsTable(context: UnitContext, invoice: Invoice): PdfTable {
  const t = getTranslator(context.unit.language, 'finance');
  const formatMoney = createMoneyFormatter(context);
  const itemRows = invoice.items.map(({ description, quantity, unitPrice, amount }) => [
    description,
    String(quantity),
    formatMoney(unitPrice),
    formatMoney(amount),
  ]);
  const deductionRows = (['discount', 'adjustedAmount'] as const)
    .filter((field) => new Big(invoice[field]).gt(0))
    .map((field) => [t(`invoice.${field}`), '', '', formatMoney(new Big(invoice[field]).neg())]);
  return {
    type: 'table',
    columns: [
      { header: t('pdf.description'), weight: 3 },
      { header: t('invoice.quantity'), align: 'right' },
      { header: t('invoice.unitPrice'), weight: 1.4, align: 'right' },
      { header: t('pdf.amount'), weight: 1.4, align: 'right' },
    ],
    rows: [...itemRows, ...deductionRows],
    totalRow: [t('pdf.total'), '', '', formatMoney(invoice.total)],
  };
}

function createInstallmentsTable(context: UnitContext, invoice: Invoice): PdfTable {
  const { language } = context.unit;
  const t = getTranslator(language, 'finance', 'pdf');
  const formatMoney = createMoneyFormatter(context);
  const amountHeaders = [t('amount'), t('paid'), t('lateFee'), t('amountDue')];
  return {
    type: 'table',
    columns: [
      { header: t('installment') },
      { header: t('dueDate') },
      ...amountHeaders.map((header) => ({ header, weight: 1.2, align: 'right' as const })),
    ],
    rows: invoice.installments.map(({ number, dueDate, amount, paidAmount, lateFee, amountDue }) => [
      `${number}/${invoice.installments.length}`,
      formatDate(dueDate, language, 'short'),
      ...[amount, paidAmount, lateFee, amountDue].map(formatMoney),
    ]),
    totalRow: [
      t('total'),
      '',
      ...[invoice.total, invoice.paidAmount, invoice.lateFee, invoice.amountDue].map(formatMoney),
    ],
  };
}

/** The payer's tax id and billing details are printed only for staff and for that payer. */
export async function renderInvoice(context: UnitContext, id: string): Promise<FileResponse> {
  const { language } = context.unit;
  const t = getTranslator(language, 'finance');
  const invoice = await getInvoice(context, id);
  const payer = (await findPayer(context, invoice.payerId)) ?? { name: invoice.payerName };
  return renderFinancePdf(context, {
    title: t('invoice.title', { number: invoice.number }),
    subtitle: t(`invoiceStatuses.${invoice.renegotiatedToInvoiceId ? 'renegotiated' : invoice.status}`),
    blocks: [
      { type: 'paragraph', style: 'display', text: createMoneyFormatter(context)(invoice.total) },
      createFieldsBlock([
        ...listPayerFields(context, payer),
        [t('pdf.student'), invoice.studentName],
        [t('invoice.issuedOn'), formatDate(invoice.issuedOn, language)],
      ]),
      createItemsTable(context, invoice),
      { type: 'heading', text: t('pdf.installments') },
      createInstallmentsTable(context, invoice),
    ],
  });
}
