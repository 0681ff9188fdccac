import type { UnitContext } from '../../../context.js';
import type { FileResponse } from '../../../http/defineRoute.js';
import { getTranslator } from '../../../i18n/translator.js';
import type { PdfBlock } from '../../../pdf/definition.js';
import { formatDate } from '../../../values/dates.js';
import { sumAmounts } from '../../../values/money.js';
import type { PayerHistoryEntry, PayerInstallment } from '../payers/payerSchemas.js';
import { getPayerAccount, listPayerHistory } from '../payers/payerService.js';
import { createFieldsBlock, createMoneyFormatter, listPayerFields, renderFinancePdf } from './financePdf.js';

const MAX_HISTORY_ENTRY_COUNT = 1000;
const MAX_LISTED_NAME_COUNT = 3;

function createUnpaidBlock(context: UnitContext, installments: PayerInstallment[]): PdfBlock {
  const { language } = context.unit;
  const t = getTranslator(language, 'finance');
  const formatMoney = createMoneyFormatter(context);
  if (installments.length === 0) return { type: 'paragraph', text: t('statement.nothingUnpaid') };
  const total = sumAmounts(installments.map(({ amountDue }) => amountDue));
  return {
    type: 'table',
    columns: [
      { header: t('pdf.dueDate'), weight: 1.2 },
      { header: t('pdf.student'), weight: 2 },
      { header: t('pdf.installment'), weight: 2 },
      { header: t('pdf.lateFee'), weight: 1.2, align: 'right' },
      { header: t('pdf.amountDue'), weight: 1.5, align: 'right' },
    ],
    rows: installments.map((installment) => [
      formatDate(installment.dueDate, language, 'short'),
      installment.studentName,
      `${installment.description}, ${installment.number}/${installment.installmentCount}`,
      formatMoney(installment.lateFee),
      formatMoney(installment.amountDue),
    ]),
    totalRow: [t('pdf.total'), '', '', '', formatMoney(total)],
  };
}

/** Omits the entries' reasons, which are for staff, because the payer receives this document. */
function createHistoryBlock(context: UnitContext, entries: PayerHistoryEntry[]): PdfBlock {
  const { language } = context.unit;
  const t = getTranslator(language, 'finance');
  const formatMoney = createMoneyFormatter(context);
  if (entries.length === 0) return { type: 'paragraph', text: t('statement.noHistory') };
  return {
    type: 'table',
    columns: [
      { header: t('pdf.date'), weight: 1.2 },
      { header: t('pdf.student'), weight: 2 },
      { header: t('pdf.description'), weight: 2.3 },
      { header: t('pdf.receipt'), weight: 0.9, align: 'right' },
      { header: t('pdf.amount'), weight: 1.5, align: 'right' },
    ],
    rows: entries.map(({ date, studentNames, kind, method, receiptNumber, amount }) => [
      formatDate(date, language, 'short'),
      studentNames.length > MAX_LISTED_NAME_COUNT
        ? t('statement.studentCount', { studentCount: studentNames.length })
        : studentNames.join('\n'),
      method ? `${t(`entryKinds.${kind}`)} · ${t(`methods.${method}`)}` : t(`entryKinds.${kind}`),
      String(receiptNumber ?? ''),
      formatMoney(amount),
    ]),
  };
}

/** Throws 404 unless the actor is staff or that payer. */
export async function renderStatement(context: UnitContext, payerId: string): Promise<FileResponse> {
  const { language } = context.unit;
  const t = getTranslator(language, 'finance', 'statement');
  const formatMoney = createMoneyFormatter(context);
  const account = await getPayerAccount(context, payerId);
  const history = await listPayerHistory(context, payerId, { limit: MAX_HISTORY_ENTRY_COUNT });
  return renderFinancePdf(context, {
    title: t('title'),
    subtitle: formatDate(context.today, language),
    blocks: [
      createFieldsBlock([
        ...listPayerFields(context, account),
        [t('dueNow'), formatMoney(account.dueNowAmount)],
        [t('credit'), formatMoney(account.creditAmount)],
      ]),
      { type: 'heading', text: t('unpaid') },
      createUnpaidBlock(context, account.installments),
      { type: 'heading', text: t('history') },
      createHistoryBlock(context, history.items),
      history.nextCursor !== null && {
        type: 'paragraph',
        style: 'note',
        text: t('truncated', { entryCount: MAX_HISTORY_ENTRY_COUNT }),
      },
    ],
  });
}
