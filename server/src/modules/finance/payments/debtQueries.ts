import { sql } from 'kysely';
import { matchInvoiceScope } from '../../../access/scope.js';
import type { UnitContext } from '../../../context.js';
import { toIdArray } from '../../../database/preparedStatements.js';
import { selectLateFee, selectUnpaidAmount, type AsOfDate } from '../amountDueQueries.js';

/** Names the row `installments` of the enclosing query, as in "Teens A2, 3 of 6". */
export const installmentLabelColumns = [
  sql<string>`(
    select description from invoice_items where invoice_id = installments.invoice_id order by position limit 1
  )`.as('description'),
  sql<number>`(
    select count(*)::int from installments as sibling where sibling.invoice_id = installments.invoice_id
  )`.as('installmentCount'),
] as const;

/** The unit's installments with what they owe on the date `asOf`, oldest first. */
function selectDebts({ database, unit }: UnitContext, asOf: AsOfDate) {
  return database
    .selectFrom('installments')
    .innerJoin('invoices', 'invoices.id', 'installments.invoiceId')
    .innerJoin('people', 'people.id', 'installments.studentId')
    .select([
      'installments.id as installmentId',
      'installments.number as installmentNumber',
      'installments.invoiceId',
      'installments.studentId',
      'installments.payerId',
      'installments.dueDate',
      'installments.amount as installmentAmount',
      'installments.cancelled',
      'installments.outstanding',
      'invoices.number as invoiceNumber',
      'people.fullName as studentName',
      selectUnpaidAmount().as('unpaidAmount'),
      selectLateFee(asOf).as('lateFee'),
      ...installmentLabelColumns,
    ])
    .where('installments.unitId', '=', unit.id)
    .orderBy('installments.dueDate')
    .orderBy('invoices.number')
    .orderBy('installments.number');
}

function selectVisibleDebts(context: UnitContext, asOf: string) {
  return selectDebts(context, asOf).where(matchInvoiceScope(context, 'installments'));
}

export function findDebts(context: UnitContext, installmentIds: string[], asOf: string) {
  return selectVisibleDebts(context, asOf)
    .where(sql<boolean>`installments.id = any(${toIdArray(installmentIds)})`)
    .execute();
}
export type DebtRow = Awaited<ReturnType<typeof findDebts>>[number];

export function findStudentDebts(context: UnitContext, studentId: string, asOf: string) {
  return selectVisibleDebts(context, asOf)
    .where('installments.studentId', '=', studentId)
    .where(sql<boolean>`installments.outstanding`)
    .execute();
}

/** The payer's outstanding installments that the actor may see. */
export function findPayerDebts(context: UnitContext, payerId: string, asOf: string) {
  return selectVisibleDebts(context, asOf)
    .where('installments.payerId', '=', payerId)
    .where(sql<boolean>`installments.outstanding`)
    .execute();
}

/** Every outstanding installment of the payers. Where money goes does not depend on the actor's scope. */
export function findAllPayerDebts(context: UnitContext, payerIds: string[], asOf: string) {
  return selectDebts(context, asOf)
    .where(sql<boolean>`installments.payer_id = any(${toIdArray(payerIds)})`)
    .where(sql<boolean>`installments.outstanding`)
    .execute();
}

/** `findAllPayerDebts` with each payer's own date. */
export function findDebtsWhenReceived(
  context: UnitContext,
  receipts: { payerId: string; receivedOn: string }[],
) {
  const payerDates = sql<{ payerId: string }>`(select * from unnest(
    ${receipts.map(({ payerId }) => payerId)}::uuid[], ${receipts.map(({ receivedOn }) => receivedOn)}::date[]
  ) as input (payer_id, date))`;
  return selectDebts(context, sql.ref('payerDates.date'))
    .innerJoin(payerDates.as('payerDates'), 'payerDates.payerId', 'installments.payerId')
    .where(sql<boolean>`installments.outstanding`)
    .execute();
}

/** The visible outstanding installments that are of one of `studentIds` or are paid by `payerId`. */
export function findPortalDebts(context: UnitContext, studentIds: string[], payerId: string | null) {
  return selectVisibleDebts(context, context.today)
    .where(
      sql<boolean>`(installments.student_id = any(${toIdArray(studentIds)}) or installments.payer_id = ${payerId})`,
    )
    .where(sql<boolean>`installments.outstanding`)
    .execute();
}
