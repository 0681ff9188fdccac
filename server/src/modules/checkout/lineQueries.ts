import { sql, type RawBuilder } from 'kysely';
import { matchInvoiceScope, matchPayerScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import type { PendingPaymentFilter } from './schemas.js';

// Expressions on the installments of a notice or an attempt, which is the row `table` of the enclosing query.

type ParentTable = 'paymentNotices' | 'paymentAttempts';

const installmentIdsByTable: Record<ParentTable, RawBuilder<string>> = {
  paymentNotices: sql`(select installment_id from payment_notice_installments where notice_id = payment_notices.id)`,
  paymentAttempts: sql`(select installment_id from payment_attempt_installments where attempt_id = payment_attempts.id)`,
};

export function matchAnyInstallment(table: ParentTable, condition: RawBuilder<unknown>) {
  return sql<boolean>`exists (
    select from installments where installments.id in ${installmentIdsByTable[table]} and ${condition})`;
}

/** The amount covers all of the installments, so a caller other than the payer must see each of them. */
export function matchVisible(context: UnitContext, table: ParentTable) {
  const isHidden = sql`not ${matchInvoiceScope(context, 'installments')}`;
  return sql<boolean>`(${matchPayerScope(context, `${table}.payerId`)} or not ${matchAnyInstallment(table, isHidden)})`;
}

/** An invoice also matches the rows of the invoice that it renegotiates. */
export function matchFilter(table: ParentTable, { payerId, invoiceId }: PendingPaymentFilter) {
  const isOfInvoice = sql`installments.invoice_id in (
    select unnest(array[id, renegotiated_from_invoice_id]) from invoices where id = ${invoiceId})`;
  return sql<boolean>`${payerId ? sql`${sql.ref(`${table}.payerId`)} = ${payerId}` : sql`true`}
    and ${invoiceId ? matchAnyInstallment(table, isOfInvoice) : sql`true`}`;
}

/** `installmentIds` omits those that have moved to another payer. */
export function selectLineColumns(table: ParentTable) {
  const payerId = sql.ref(`${table}.payerId`);
  const installmentIds = installmentIdsByTable[table];
  return [
    sql<string>`(select name from payer_profiles where id = ${payerId})`.as('payerName'),
    sql<string[]>`array(
      select id from installments where id in ${installmentIds} and payer_id = ${payerId} order by due_date, id
    )`.as('installmentIds'),
    sql<string>`(
      select student_id from installments where id in ${installmentIds} order by due_date, id limit 1
    )`.as('oldestStudentId'),
    sql<string[]>`array(
      select full_name from people
      where id in (select student_id from installments where id in ${installmentIds}) order by search_name
    )`.as('studentNames'),
  ] as const;
}
