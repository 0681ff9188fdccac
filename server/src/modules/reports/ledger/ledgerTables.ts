import Big from 'big.js';
import type { RequestContext } from '../../../context.js';
import { getTranslator } from '../../../i18n/translator.js';
import { getUnitDate, type Period } from '../../../values/dates.js';
import { sumAmounts } from '../../../values/money.js';
import { createRecordTable, type RecordColumn } from '../export/recordTable.js';
import type { ReportTable } from '../export/reportTable.js';
import { getLedger, type Ledger } from './ledgerService.js';

function sumRows(rows: { amount: string }[]): Big {
  return sumAmounts(rows.map(({ amount }) => amount));
}

function createPayerColumns({
  actor,
}: RequestContext): RecordColumn<{ payerName: string; taxId: string | null }>[] {
  const t = getTranslator(actor.language, 'finance', 'pdf');
  return [
    [t('payer'), 'text', (row) => row.payerName],
    [t('taxId'), 'text', (row) => row.taxId],
  ];
}

function createSummaryTable({ actor }: RequestContext, ledger: Ledger): ReportTable {
  const t = getTranslator(actor.language, 'finance');
  const revenue = sumRows(ledger.receipts).plus(sumRows(ledger.corrections));
  const totals = [
    ['receipts', sumRows(ledger.receipts)],
    ['corrections', sumRows(ledger.corrections)],
    ['revenue', revenue],
    ['expenses', sumRows(ledger.expenses)],
    ['net', revenue.minus(sumRows(ledger.expenses))],
    ['balances', sumRows(ledger.balances)],
  ] as const;
  return {
    title: t('ledger.summary'),
    columns: [
      { header: t('ledger.summary'), type: 'text' },
      { header: t('pdf.amount'), type: 'money' },
    ],
    rows: totals.map(([name, amount]) => [t(`ledger.${name}`), amount.toFixed()]),
  };
}

function createRevenueTables(context: RequestContext, { receipts, corrections }: Ledger): ReportTable[] {
  const t = getTranslator(context.actor.language, 'finance');
  const columns: RecordColumn<Ledger['receipts'][number]>[] = [
    [t('pdf.receipt'), 'serial', (row) => row.number],
    [t('pdf.date'), 'date', (row) => row.date],
    ...createPayerColumns(context),
    [t('pdf.method'), 'text', (row) => t(`methods.${row.method}`)],
    [t('ledger.principal'), 'money', (row) => new Big(row.amount).minus(row.lateFee).toFixed()],
    [t('pdf.lateFee'), 'money', (row) => row.lateFee],
    [t('pdf.total'), 'money', (row) => row.amount],
  ];
  return [
    createRecordTable(t('ledger.receipts'), receipts, [
      ...columns,
      [t('receipt.paidOn'), 'date', (row) => row.paidOn ?? row.date],
    ]),
    createRecordTable(t('ledger.corrections'), corrections, [
      ...columns,
      [t('ledger.kind'), 'text', (row) => t(`entryKinds.${row.kind}`)],
      [t('ledger.reason'), 'text', (row) => row.reason],
    ]),
  ];
}

function createInvoiceTables(context: RequestContext, ledger: Ledger): ReportTable[] {
  const t = getTranslator(context.actor.language, 'finance');
  const columns: RecordColumn<Omit<Ledger['balances'][number], 'overdueAmount'>>[] = [
    [t('pdf.invoice'), 'serial', (row) => row.number],
    ...createPayerColumns(context),
    [t('pdf.student'), 'text', (row) => row.studentName],
    [t('pdf.amount'), 'money', (row) => row.amount],
  ];
  return [
    createRecordTable(t('ledger.invoices'), ledger.invoices, [
      ...columns,
      [
        t('ledger.status'),
        'text',
        (row) => (row.isCancelled ? t('invoiceStatuses.cancelled') : t('ledger.issued')),
      ],
      [t('invoice.issuedOn'), 'date', (row) => getUnitDate(row.createdAt, context.unit.timeZone)],
      [t('pdf.description'), 'text', (row) => row.description],
    ]),
    createRecordTable(t('ledger.adjustments'), ledger.adjustments, [
      ...columns,
      [t('pdf.date'), 'date', (row) => row.adjustedOn],
      [t('ledger.kind'), 'text', (row) => t(`entryKinds.${row.kind}`)],
      [t('ledger.reason'), 'text', (row) => row.reason],
    ]),
    createRecordTable(t('ledger.balances'), ledger.balances, [
      ...columns,
      [t('ledger.overdueAmount'), 'money', (row) => row.overdueAmount],
    ]),
  ];
}

/** The sheets of the accountant's workbook. */
export async function createLedgerTables(context: RequestContext, period: Period): Promise<ReportTable[]> {
  const t = getTranslator(context.actor.language, 'finance');
  const ledger = await getLedger(context, period);
  return [
    createSummaryTable(context, ledger),
    ...createRevenueTables(context, ledger),
    createRecordTable(t('ledger.expenses'), ledger.expenses, [
      [t('pdf.date'), 'date', (row) => row.date],
      [t('ledger.category'), 'text', (row) => row.category],
      [t('pdf.description'), 'text', (row) => row.note],
      [t('pdf.amount'), 'money', (row) => row.amount],
    ]),
    ...createInvoiceTables(context, ledger),
  ].map((table) => ({ ...table, currency: context.unit.currency }));
}
