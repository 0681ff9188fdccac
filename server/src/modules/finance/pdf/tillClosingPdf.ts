import type { RequestContext } from '../../../context.js';
import type { FileResponse } from '../../../http/defineRoute.js';
import { getTranslator } from '../../../i18n/translator.js';
import type { PdfBlock } from '../../../pdf/definition.js';
import { formatDate, getUnitDate } from '../../../values/dates.js';
import { sumAmounts } from '../../../values/money.js';
import type { TillClosing } from '../till/closingSchemas.js';
import { getClosing } from '../till/closingService.js';
import { findClosingEntries } from '../till/tillQueries.js';
import { createFieldsBlock, createMoneyFormatter, renderFinancePdf } from './financePdf.js';

type ClosingEntries = Awaited<ReturnType<typeof findClosingEntries>>;

const cashFields = [
  'openingFloat',
  'cashIn',
  'cashRefunded',
  'cashRemoved',
  'expectedAmount',
  'countedAmount',
] as const;

function createCashBlock(context: RequestContext, closing: TillClosing): PdfBlock {
  const t = getTranslator(context.unit.language, 'finance');
  const formatMoney = createMoneyFormatter(context);
  return {
    type: 'table',
    columns: [
      { header: t('methods.cash'), weight: 3 },
      { header: t('pdf.amount'), align: 'right' },
    ],
    rows: cashFields.map((field) => [t(`till.${field}`), formatMoney(closing[field])]),
    totalRow: [t('till.difference'), formatMoney(closing.difference)],
  };
}

function createEntryBlocks(context: RequestContext, entries: ClosingEntries): PdfBlock[] {
  const t = getTranslator(context.unit.language, 'finance');
  const formatMoney = createMoneyFormatter(context);
  const formatTotal = (rows: ClosingEntries): string =>
    formatMoney(sumAmounts(rows.map(({ amount }) => amount)));
  if (entries.length === 0) return [{ type: 'paragraph', text: t('till.noEntries') }];
  const methods = [...new Set(entries.map(({ method }) => method))];
  return [
    {
      type: 'table',
      columns: [
        { header: t('pdf.receipt'), weight: 0.9 },
        { header: t('pdf.payer'), weight: 3 },
        { header: t('pdf.description'), weight: 2.3 },
        { header: t('pdf.amount'), weight: 1.6, align: 'right' },
      ],
      rows: entries.map(({ receiptNumber, payerName, kind, method, amount }) => [
        String(receiptNumber),
        payerName,
        `${t(`entryKinds.${kind}`)} · ${t(`methods.${method}`)}`,
        formatMoney(amount),
      ]),
      totalRow: [t('pdf.total'), '', '', formatTotal(entries)],
    },
    createFieldsBlock(
      methods.map((method) => [
        t(`methods.${method}`),
        formatTotal(entries.filter((entry) => entry.method === method)),
      ]),
    ),
  ];
}

/** The count, and the entries that the till held when it was closed. */
export async function renderTillClosing(context: RequestContext, id: string): Promise<FileResponse> {
  const { language, timeZone } = context.unit;
  const t = getTranslator(language, 'finance', 'till');
  const closing = await getClosing(context, id);
  const closedOn = formatDate(getUnitDate(closing.closedAt, timeZone), language, 'short');
  const closingTime = closing.closedAt.toLocaleTimeString(language, { timeZone, timeStyle: 'short' });
  return renderFinancePdf(context, {
    title: t('title'),
    subtitle: formatDate(closing.date, language),
    blocks: [
      createFieldsBlock([
        [t('staffMember'), closing.staffName],
        [t('closedAt'), `${closedOn} ${closingTime}`],
        [t('note'), closing.note],
      ]),
      createCashBlock(context, closing),
      closing.isOutdated && { type: 'paragraph', style: 'note', text: t('outdated') },
      { type: 'heading', text: t('entries') },
      ...createEntryBlocks(context, await findClosingEntries(context, closing)),
      { type: 'signatures', labels: [closing.staffName, t('checkedBy')] },
    ],
  });
}
