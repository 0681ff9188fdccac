import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { selectLateFee, selectUnpaidAmount } from '../amountDueQueries.js';

/** A cancelled or renegotiated invoice still charges what was paid on it. */
const chargedAmount = sql<string>`(installments.paid_amount + ${selectUnpaidAmount()})`;

function sumAdjustments(isOfChange: boolean) {
  return sql<string>`(
    select coalesce(sum(amount), 0) from adjustments
    where installment_id = installments.id and (change_id is not null) = ${isOfChange})`;
}

/** In the order in which they are lowered. It includes the invoices that a transfer moved to a later enrolment. */
function selectEnrolmentInstallments({ database, unit, today }: UnitContext, enrolmentId: string) {
  const enrolmentIds = sql`array(
    with recursive successors (id) as (
      select ${enrolmentId}::uuid
      union all
      select enrolments.id from successors join enrolments on transferred_from_enrolment_id = successors.id)
    select id from successors)`;
  return database
    .selectFrom('invoices')
    .innerJoin('installments', 'installments.invoiceId', 'invoices.id')
    .select([
      'installments.id as installmentId',
      'installments.invoiceId',
      'installments.studentId',
      'installments.dueDate',
      'installments.paidAmount',
      'invoices.billedMonth',
      'invoices.changeId',
      selectUnpaidAmount().as('unpaidAmount'),
      selectLateFee(today).as('lateFee'),
      chargedAmount.as('chargedAmount'),
      // What leavings, pauses and transfers have taken off.
      sumAdjustments(true).as('settledAmount'),
      // What staff have taken off by hand. A renegotiation's discount counts on its first installment.
      sql<string>`${sumAdjustments(false)} + case
        when installments.number = 1 and renegotiated_from_invoice_id is not null then invoices.discount
        else 0 end`.as('discountedAmount'),
    ])
    .where('invoices.unitId', '=', unit.id)
    .where(sql<boolean>`invoices.enrolment_id = any(${enrolmentIds})`)
    .orderBy('installments.cancelled')
    .orderBy('installments.dueDate', 'desc')
    .orderBy('invoices.number', 'desc')
    .orderBy('installments.number', 'desc');
}

export function findTuitionInstallments(context: UnitContext, enrolmentId: string) {
  return selectEnrolmentInstallments(context, enrolmentId).where('invoices.kind', '=', 'tuition').execute();
}
export type TuitionInstallmentRow = Awaited<ReturnType<typeof findTuitionInstallments>>[number];

export function findEnrolmentFeeInstallments(context: UnitContext, enrolmentId: string) {
  return selectEnrolmentInstallments(context, enrolmentId)
    .where('invoices.kind', '=', 'other')
    .where(
      sql<boolean>`exists (
        select from invoice_items, enrolments
        where invoice_id = invoices.id and enrolments.id = invoices.enrolment_id and unit_price = enrolment_fee)`,
    )
    .execute();
}

export async function sumStudentCharges({ database, unit }: UnitContext, studentId: string) {
  const { amount } = await database
    .selectFrom('invoices')
    .innerJoin('installments', 'installments.invoiceId', 'invoices.id')
    .select(sql<string>`coalesce(sum(${chargedAmount}), 0)`.as('amount'))
    .where('invoices.unitId', '=', unit.id)
    .where('invoices.studentId', '=', studentId)
    .executeTakeFirstOrThrow();
  return amount;
}

export async function moveTuitionInvoices(
  { database, unit }: UnitContext,
  sourceId: string,
  targetId: string,
) {
  await database
    .updateTable('invoices')
    .set({ enrolmentId: targetId })
    .where('unitId', '=', unit.id)
    .where('enrolmentId', '=', sourceId)
    .where('kind', '=', 'tuition')
    .execute();
}

export async function updateInvoiceChangeId(
  { database }: UnitContext,
  invoiceId: string,
  changeId: string | null,
) {
  await database.updateTable('invoices').set({ changeId }).where('id', '=', invoiceId).execute();
}

export function findChangeInvoice({ database, unit }: UnitContext, changeId: string) {
  return database
    .selectFrom('invoices')
    .select('id')
    .where('unitId', '=', unit.id)
    .where('changeId', '=', changeId)
    .executeTakeFirst();
}
