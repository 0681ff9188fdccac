import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';

export async function markInvoicesCancelled({ database, unit, now }: UnitContext, invoiceIds: string[]) {
  await database
    .updateTable('invoices')
    .set({ status: 'cancelled', cancelledAt: now })
    .where('unitId', '=', unit.id)
    .where(sql<boolean>`id = any(${invoiceIds}::uuid[])`)
    .execute();
  // Subqueries, since a join can get a quadratic plan while the statistics are older than the invoices.
  return database
    .updateTable('installments')
    .set({ cancelled: true })
    .where('unitId', '=', unit.id)
    .where(sql<boolean>`invoice_id = any(${invoiceIds}::uuid[])`)
    .returning([
      'id as installmentId',
      'invoiceId',
      'studentId',
      'amount',
      sql<number>`(select number from invoices where id = invoice_id)`.as('number'),
      sql<string>`(select full_name from people where id = student_id)`.as('fullName'),
    ])
    .execute();
}
