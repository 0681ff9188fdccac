import Big from 'big.js';
import type { UnitContext } from '../../../context.js';
import { NotFoundError } from '../../../errors/httpErrors.js';
import type { FileResponse } from '../../../http/defineRoute.js';
import { getTranslator } from '../../../i18n/translator.js';
import type { PdfBlock } from '../../../pdf/definition.js';
import { addCalendarDays, addCalendarMonths, formatDate } from '../../../values/dates.js';
import { getLocale } from '../../../values/language.js';
import { sumAmounts } from '../../../values/money.js';
import { getPayerAccount } from '../payers/payerService.js';
import {
  findPeriodInstallments,
  findSponsoredAttendance,
  type PeriodInstallmentRow,
  type SponsoredAttendanceRow,
} from './companyMonthQueries.js';
import { createFieldsBlock, createMoneyFormatter, listPayerFields, renderFinancePdf } from './financePdf.js';

const amountFields = ['amount', 'paidAmount', 'lateFee', 'amountDue'] as const;

function createInstallmentsBlock(context: UnitContext, rows: PeriodInstallmentRow[]): PdfBlock {
  const { language } = context.unit;
  const t = getTranslator(language, 'finance');
  const formatMoney = createMoneyFormatter(context);
  if (rows.length === 0) return { type: 'paragraph', text: t('companyMonth.noInstallments') };
  const totals = amountFields.map((field) => sumAmounts(rows.map((row) => row[field])));
  return {
    type: 'table',
    columns: [
      { header: t('companyMonth.employee'), weight: 2 },
      { header: t('pdf.dueDate'), weight: 1.1 },
      { header: t('pdf.amount'), weight: 1.2, align: 'right' },
      { header: t('pdf.paid'), weight: 1.2, align: 'right' },
      { header: t('pdf.lateFee'), align: 'right' },
      { header: t('pdf.amountDue'), weight: 1.2, align: 'right' },
    ],
    rows: rows.map((row) => [
      `${row.studentName}\n${row.description}, ${row.number}/${row.installmentCount}`,
      formatDate(row.dueDate, language, 'short'),
      ...amountFields.map((field) => formatMoney(row[field])),
    ]),
    totalRow: [t('pdf.total'), '', ...totals.map(formatMoney)],
  };
}

function createAttendanceBlock({ unit }: UnitContext, rows: SponsoredAttendanceRow[]): PdfBlock {
  const t = getTranslator(unit.language, 'finance', 'companyMonth');
  if (rows.length === 0) return { type: 'paragraph', text: t('noAttendance') };
  const percentFormat = new Intl.NumberFormat(getLocale(unit.language), { minimumFractionDigits: 1 });
  return {
    type: 'table',
    columns: [
      { header: t('employee'), weight: 2 },
      { header: t('className'), weight: 2 },
      { header: t('heldCount'), align: 'right' },
      { header: t('attendedCount'), weight: 1.2, align: 'right' },
      { header: t('attendance'), weight: 1.2, align: 'right' },
    ],
    rows: rows.map((row) => [
      row.studentName,
      row.className,
      String(row.heldCount),
      String(row.attendedCount),
      `${percentFormat.format(row.attendancePct ?? 0)}%`,
    ]),
  };
}

/** The installments and attendance that a company pays for in `month` (YYYY-MM). Throws 404 for another payer. */
export async function renderCompanyMonth(
  context: UnitContext,
  id: string,
  month: string,
): Promise<FileResponse> {
  const company = await getPayerAccount(context, id);
  if (company.kind !== 'company') throw new NotFoundError('company', id);
  const { language } = context.unit;
  const t = getTranslator(language, 'finance');
  const formatMoney = createMoneyFormatter(context);
  const from = `${month}-01`;
  const period = { from, to: addCalendarDays(addCalendarMonths(from, 1), -1) };
  const earlierInstallments = company.installments.filter(({ dueDate }) => dueDate < from);
  const earlierAmountDue = sumAmounts(earlierInstallments.map(({ amountDue }) => amountDue));

  return renderFinancePdf(context, {
    title: t('companyMonth.title'),
    subtitle: `${formatDate(period.from, language)} – ${formatDate(period.to, language)}`,
    blocks: [
      createFieldsBlock([
        ...listPayerFields(context, company),
        [t('companyMonth.asOf'), formatDate(context.today, language)],
        [t('companyMonth.earlierAmountDue'), earlierAmountDue.gt(0) && formatMoney(earlierAmountDue)],
        [t('statement.credit'), new Big(company.creditAmount).gt(0) && formatMoney(company.creditAmount)],
      ]),
      { type: 'heading', text: t('pdf.installments') },
      createInstallmentsBlock(context, await findPeriodInstallments(context, id, period)),
      { type: 'heading', text: t('companyMonth.attendance') },
      createAttendanceBlock(context, await findSponsoredAttendance(context, id, period)),
    ],
  });
}
