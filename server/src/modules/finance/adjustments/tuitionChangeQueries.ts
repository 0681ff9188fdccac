import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { selectUnpaidAmount } from '../amountDueQueries.js';

/** The installments of the enrolment's tuition invoices, in the order in which they are lowered. */
export function findTuitionInstallments({ database, unit }: UnitContext, enrolmentId: string) {
  return database
    .selectFrom('invoices')
    .innerJoin('installments', 'installments.invoiceId', 'invoices.id')
    .select([
      'installments.id as installmentId',
      'installments.invoiceId',
      'installments.studentId',
      'installments.dueDate',
      'installments.paidAmount',
      selectUnpaidAmount().as('unpaidAmount'),
      // A cancelled or renegotiated invoice still charges what was paid on it.
      sql<string>`installments.paid_amount + ${selectUnpaidAmount()}`.as('chargedAmount'),
    ])
    .where('invoices.unitId', '=', unit.id)
    .where('invoices.enrolmentId', '=', enrolmentId)
    .where('invoices.kind', '=', 'tuition')
    .orderBy('installments.cancelled')
    .orderBy('installments.dueDate', 'desc')
    .orderBy('invoices.number', 'desc')
    .orderBy('installments.number', 'desc')
    .execute();
}
export type TuitionInstallmentRow = Awaited<ReturnType<typeof findTuitionInstallments>>[number];
