import { sql } from 'kysely';
import { matchInvoiceScope, matchPayerScope, matchTillScope } from '../../../access/scope.js';
import type { UnitContext } from '../../../context.js';
import { toIdArray } from '../../../database/preparedStatements.js';
import { matchPeriod } from '../../../database/period.js';
import { decodeSequenceCursor, type PageQuery } from '../../../http/pagination.js';
import type { Period } from '../../../values/dates.js';
import { installmentLabelColumns } from './debtQueries.js';

/** What the row `payments` of the enclosing query still holds of `column`, after its negatives. */
export function selectRemainder(column: 'amount' | 'lateFeeAmount') {
  return sql<string>`(${sql.ref(`payments.${column}`)} + (
    select coalesce(sum(${sql.ref(`negative.${column}`)}), 0)
    from payments as negative where negative.reverses_payment_id = payments.id))`;
}

function selectVisiblePayments(context: UnitContext) {
  return context.database
    .selectFrom('payments')
    .innerJoin('receipts', 'receipts.id', 'payments.receiptId')
    .innerJoin('installments', 'installments.id', 'payments.installmentId')
    .innerJoin('invoices', 'invoices.id', 'installments.invoiceId')
    .innerJoin('people', 'people.id', 'installments.studentId')
    .leftJoin('receiptCorrections as corrections', 'corrections.id', 'payments.correctionId')
    .selectAll('payments')
    .select([
      'receipts.method',
      'installments.invoiceId',
      'installments.studentId',
      'installments.payerId as invoicePayerId',
      'receipts.payerId as receiptPayerId',
      'installments.dueDate',
      'installments.cancelled',
      'installments.number as installmentNumber',
      'invoices.number as invoiceNumber',
      'people.fullName as studentName',
      'corrections.kind as correctionKind',
      'corrections.reason as reversalReason',
      sql<number | null>`case when payments.amount > 0 then receipts.number end`.as('receiptNumber'),
      sql<string | null>`case when payments.amount > 0 then receipts.external_ref end`.as('externalRef'),
      sql<string | null>`(
        select display_name from users
        where id = coalesce(corrections.recorded_by_user_id, receipts.recorded_by_user_id)
      )`.as('recordedByName'),
      selectRemainder('amount').as('remainingAmount'),
      selectRemainder('lateFeeAmount').as('remainingLateFee'),
      ...installmentLabelColumns,
    ])
    .where('payments.unitId', '=', context.unit.id)
    .where(
      sql<boolean>`(${matchInvoiceScope(context, 'installments')} or ${matchPayerScope(context, 'receipts.payerId')})`,
    );
}

export function findPayment(context: UnitContext, id: string) {
  return selectVisiblePayments(context).where('payments.id', '=', id).executeTakeFirst();
}
export type PaymentRow = NonNullable<Awaited<ReturnType<typeof findPayment>>>;

export function findLatestNegative(context: UnitContext, paymentId: string) {
  return selectVisiblePayments(context)
    .where('payments.reversesPaymentId', '=', paymentId)
    .orderBy('payments.sequence', 'desc')
    .executeTakeFirstOrThrow();
}

export function findInvoicePayments(context: UnitContext, invoiceId: string) {
  return selectVisiblePayments(context)
    .where('installments.invoiceId', '=', invoiceId)
    .orderBy('payments.sequence', 'desc')
    .execute();
}

/** Newest first. */
export function findInstallmentPayments(context: UnitContext, installmentIds: string[]) {
  return selectVisiblePayments(context)
    .where(sql<boolean>`payments.installment_id = any(${toIdArray(installmentIds)})`)
    .orderBy('payments.sequence', 'desc')
    .execute();
}

/** The receipt's positive payments, in the order in which they were made. */
export function findReceiptPayments(context: UnitContext, receiptId: string) {
  return selectVisiblePayments(context)
    .where('payments.receiptId', '=', receiptId)
    .where('payments.reversesPaymentId', 'is', null)
    .orderBy('payments.sequence')
    .execute();
}

export function findPeriodPayments(context: UnitContext, period: Period, { limit, cursor }: PageQuery) {
  let query = selectVisiblePayments(context)
    .where(matchPeriod(sql.ref('payments.receivedOn'), period))
    .where(matchTillScope(context, 'receipts.recordedByUserId'));
  if (cursor) query = query.where('payments.sequence', '<', decodeSequenceCursor(cursor));
  return query
    .orderBy('payments.sequence', 'desc')
    .limit(limit + 1)
    .execute();
}
