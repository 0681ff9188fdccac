import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { matchPeriod } from '../../../database/period.js';
import { addCalendarDays, toInstant, type Period } from '../../../values/dates.js';
import { WORKBOOK_QUERY_LIMIT } from '../export/reportTable.js';

// Each query gives a past period the same rows whatever was corrected, adjusted or cancelled after its end.

const payerColumns = ['payers.name as payerName', 'payers.taxId'] as const;

function getDayEnd({ unit }: UnitContext, date: string): Date {
  return toInstant(addCalendarDays(date, 1), '00:00', unit.timeZone);
}

function selectInvoices({ database, unit }: UnitContext) {
  return database
    .selectFrom('invoices')
    .innerJoin('payerProfiles as payers', 'payers.id', 'invoices.payerId')
    .innerJoin('people', 'people.id', 'invoices.studentId')
    .select(['invoices.number', 'people.fullName as studentName', ...payerColumns])
    .where('invoices.unitId', '=', unit.id)
    .limit(WORKBOOK_QUERY_LIMIT);
}

function matchCancelledBefore(instant: Date) {
  return sql<boolean>`(invoices.status = 'cancelled' and coalesce(invoices.cancelled_at, invoices.created_at) < ${instant})`;
}

/** Receipts, and corrections with negative amounts. They sum to the finance report's revenue. */
export function findRevenueEntries({ database, unit }: UnitContext, period: Period) {
  return database
    .selectFrom('revenueEntries as entries')
    .innerJoin('receipts', 'receipts.id', 'entries.receiptId')
    .innerJoin('payerProfiles as payers', 'payers.id', 'receipts.payerId')
    .leftJoin('receiptCorrections as corrections', 'corrections.id', 'entries.id')
    .select(['entries.kind', 'entries.date', 'entries.method', 'entries.amount', ...payerColumns])
    .select(['receipts.number', 'receipts.paidOn', 'corrections.reason'])
    .select(
      sql<string>`(
        select coalesce(sum(late_fee_amount), 0) from payments
        where receipt_id = receipts.id
          and case when entries.kind = 'receipt' then amount > 0 else correction_id = entries.id end
      )`.as('lateFee'),
    )
    .where('entries.unitId', '=', unit.id)
    .where(matchPeriod(sql.ref('entries.date'), period))
    .orderBy('entries.date')
    .orderBy('entries.sequence')
    .limit(WORKBOOK_QUERY_LIMIT)
    .execute();
}

/** The invoices issued in the period, with their total before any adjustment. */
export function findIssuedInvoices(context: UnitContext, { from, to }: Required<Period>) {
  const periodEnd = getDayEnd(context, to);
  return selectInvoices(context)
    .select([
      'invoices.createdAt',
      matchCancelledBefore(periodEnd).as('isCancelled'),
      sql<string>`(
        select string_agg(description, '; ' order by position) from invoice_items where invoice_id = invoices.id
      )`.as('description'),
      sql<string>`invoices.total + (
        select coalesce(sum(adjustments.amount), 0)
        from installments join adjustments on adjustments.installment_id = installments.id
        where installments.invoice_id = invoices.id
      )`.as('amount'),
    ])
    .where('invoices.createdAt', '>=', toInstant(from, '00:00', context.unit.timeZone))
    .where('invoices.createdAt', '<', periodEnd)
    .orderBy('invoices.number')
    .execute();
}

export function findAdjustments(context: UnitContext, period: Period) {
  return selectInvoices(context)
    .innerJoin('installments', 'installments.invoiceId', 'invoices.id')
    .innerJoin('adjustments', 'adjustments.installmentId', 'installments.id')
    .select(['adjustments.adjustedOn', 'adjustments.kind', 'adjustments.reason'])
    .select(sql<string>`-adjustments.amount`.as('amount'))
    .where('adjustments.unitId', '=', context.unit.id)
    .where(matchPeriod(sql.ref('adjustments.adjustedOn'), period))
    .orderBy('adjustments.sequence')
    .execute();
}

export function findPeriodExpenses({ database, unit }: UnitContext, period: Period) {
  return database
    .selectFrom('expenses')
    .select(['date', 'category', 'note', 'amount'])
    .where('unitId', '=', unit.id)
    .where(matchPeriod(sql.ref('date'), period))
    .orderBy('date')
    .orderBy('category')
    .limit(WORKBOOK_QUERY_LIMIT)
    .execute();
}

/** Money counts from the date of its receipt or correction. A move from or to credit counts from when it was made. */
function matchPaymentInEffect(alias: string, date: string, dayEnd: Date) {
  const payment = sql.table(alias);
  const isCreditMove = sql`${payment}.correction_id is null and (${payment}.source = 'credit' or ${payment}.amount < 0)`;
  return sql`(${payment}.received_on <= ${date} and (not (${isCreditMove}) or ${payment}.at < ${dayEnd}))`;
}

/** The principal that each invoice owed when the day `date` ended. */
export function findInvoiceBalances(context: UnitContext, date: string) {
  const unitId = context.unit.id;
  const dayEnd = getDayEnd(context, date);
  const balances = sql<{ invoiceId: string; amount: string; overdueAmount: string }>`(
    select invoice_id, sum(change) as amount, coalesce(sum(change) filter (where due_date < ${date}), 0) as overdue_amount
    from (
      select id as installment_id, amount as change from installments where unit_id = ${unitId}
      union all
      select installment_id, amount from adjustments where unit_id = ${unitId} and adjusted_on > ${date}
      union all
      select payment.installment_id, payment.late_fee_amount - payment.amount
      from payments as payment
      left join payments as original on original.id = payment.reverses_payment_id
      where payment.unit_id = ${unitId}
        and ${matchPaymentInEffect('payment', date, dayEnd)}
        and (original.id is null or ${matchPaymentInEffect('original', date, dayEnd)})
        and not exists (
          select from receipt_corrections
          where receipt_id = payment.receipt_id and kind = 'void' and effective_on <= ${date})
    ) as changes
    join installments on installments.id = changes.installment_id
    group by invoice_id)`;
  return selectInvoices(context)
    .innerJoin(balances.as('balances'), 'balances.invoiceId', 'invoices.id')
    .select(['balances.amount', 'balances.overdueAmount'])
    .where('invoices.createdAt', '<', dayEnd)
    .where(sql<boolean>`balances.amount > 0 and not ${matchCancelledBefore(dayEnd)}`)
    .orderBy('payers.searchName')
    .orderBy('invoices.number')
    .execute();
}
