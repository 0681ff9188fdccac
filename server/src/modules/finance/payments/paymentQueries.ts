import { sql, type Insertable } from 'kysely';
import { matchStudentScope } from '../../../access/scope.js';
import type { UnitContext } from '../../../context.js';
import { toIdArray } from '../../../database/preparedStatements.js';
import type { Payments } from '../../../database/schema.generated.js';
import { decodeSequenceCursor, type PageQuery } from '../../../http/pagination.js';
import { selectLateFee, selectUnpaidAmount, selectVisibleInstallments } from '../amountDueQueries.js';

const isReversed = sql<boolean>`exists (
  select from payments as reversal where reversal.reverses_payment_id = payments.id)`;

function selectVisiblePayments(context: UnitContext) {
  return context.database
    .selectFrom('payments')
    .innerJoin('installments', 'installments.id', 'payments.installmentId')
    .innerJoin('invoices', 'invoices.id', 'installments.invoiceId')
    .innerJoin('people', 'people.id', 'installments.studentId')
    .leftJoin('users', 'users.id', 'payments.recordedByUserId')
    .selectAll('payments')
    .select([
      'installments.invoiceId',
      'installments.studentId',
      'installments.number as installmentNumber',
      'invoices.number as invoiceNumber',
      'people.fullName as studentName',
      'users.displayName as recordedByName',
      isReversed.as('isReversed'),
    ])
    .where('payments.unitId', '=', context.unit.id)
    .where(matchStudentScope(context, 'installments.studentId'));
}

export function findPayment(context: UnitContext, id: string) {
  return selectVisiblePayments(context).where('payments.id', '=', id).executeTakeFirst();
}
export type PaymentRow = NonNullable<Awaited<ReturnType<typeof findPayment>>>;

export function findInvoicePayments(context: UnitContext, invoiceId: string) {
  return selectVisiblePayments(context)
    .where('installments.invoiceId', '=', invoiceId)
    .orderBy('payments.sequence', 'desc')
    .execute();
}

export function findPaymentsByDate(context: UnitContext, date: string, { limit, cursor }: PageQuery) {
  let query = selectVisiblePayments(context).where('payments.receivedOn', '=', date);
  if (cursor) query = query.where('payments.sequence', '<', decodeSequenceCursor(cursor));
  return query
    .orderBy('payments.sequence', 'desc')
    .limit(limit + 1)
    .execute();
}

/** One row per staff member and method. */
export function sumPaymentsByDate({ database, unit }: UnitContext, date: string) {
  return database
    .selectFrom('payments')
    .leftJoin('users', 'users.id', 'payments.recordedByUserId')
    .select([
      'users.id as userId',
      'users.displayName as name',
      'payments.method',
      sql<string>`sum(amount)`.as('amount'),
      sql<number>`(count(*) filter (where reverses_payment_id is null and not ${isReversed}))::int`.as(
        'paymentCount',
      ),
    ])
    .where('payments.unitId', '=', unit.id)
    .where('payments.receivedOn', '=', date)
    .groupBy(['users.id', 'payments.method'])
    .orderBy('users.displayName')
    .execute();
}

function selectDebts(context: UnitContext, asOf: string) {
  return selectVisibleInstallments(context)
    .innerJoin('invoices', 'invoices.id', 'installments.invoiceId')
    .innerJoin('people', 'people.id', 'installments.studentId')
    .select([
      'installments.id as installmentId',
      'installments.number as installmentNumber',
      'installments.invoiceId',
      'installments.studentId',
      'installments.dueDate',
      'installments.cancelled',
      'installments.outstanding',
      'invoices.number as invoiceNumber',
      'people.fullName as studentName',
      selectUnpaidAmount().as('unpaidAmount'),
      selectLateFee(asOf).as('lateFee'),
    ])
    .orderBy('installments.dueDate')
    .orderBy('invoices.number')
    .orderBy('installments.number');
}

/** The installments with what they owe on the date `asOf`, oldest first. */
export function findDebts(context: UnitContext, installmentIds: string[], asOf: string) {
  return selectDebts(context, asOf)
    .where(sql<boolean>`installments.id = any(${toIdArray(installmentIds)})`)
    .execute();
}
export type DebtRow = Awaited<ReturnType<typeof findDebts>>[number];

const invoiceDescription = sql<string>`(
  select description from invoice_items where invoice_id = installments.invoice_id order by position limit 1)`;

const installmentCount = sql<number>`(
  select count(*)::int from installments as sibling where sibling.invoice_id = installments.invoice_id)`;

export function findStudentDebts(context: UnitContext, studentId: string, asOf: string) {
  return selectDebts(context, asOf)
    .select([invoiceDescription.as('description'), installmentCount.as('installmentCount')])
    .where('installments.studentId', '=', studentId)
    .where('installments.outstanding', '=', true)
    .execute();
}

export function findReceiptLines(context: UnitContext, receiptNumber: number) {
  return selectVisiblePayments(context)
    .select([
      'installments.dueDate',
      invoiceDescription.as('description'),
      installmentCount.as('installmentCount'),
    ])
    .where('payments.receiptNumber', '=', receiptNumber)
    .orderBy('payments.sequence')
    .execute();
}
export type ReceiptLine = Awaited<ReturnType<typeof findReceiptLines>>[number];

/**
 * Inserts at most one payment per installment and adds its principal to the installment, in one
 * statement. `paidAt` is stored on the installments that become paid.
 */
export function insertPayments(
  { database, unit, now }: UnitContext,
  payments: Omit<Insertable<Payments>, 'unitId' | 'at'>[],
  paidAt: Date | null,
) {
  const paidAmount = sql<string>`installments.paid_amount + inserted.amount - inserted.late_fee_amount`;
  const isPaid = sql`${paidAmount} >= installments.amount`;
  return database
    .with('inserted', (query) =>
      query
        .insertInto('payments')
        .values(payments.map((payment) => ({ ...payment, unitId: unit.id, at: now })))
        .returningAll(),
    )
    .updateTable('installments')
    .from('inserted')
    .set({
      paidAmount,
      paidAt: sql`case when ${isPaid} then ${paidAt}::timestamptz end`,
      method: sql`case when ${isPaid} then inserted.method end`,
    })
    .whereRef('installments.id', '=', 'inserted.installmentId')
    .returningAll('inserted')
    .execute();
}
