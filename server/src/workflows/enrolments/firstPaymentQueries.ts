import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import { toIdArray } from '../../database/preparedStatements.js';

/** The first installment of each invoice of the enrolments. */
export function findFirstInstallments({ database, unit }: UnitContext, enrolmentIds: string[]) {
  return database
    .selectFrom('invoices')
    .innerJoin('installments', 'installments.invoiceId', 'invoices.id')
    .select([
      'invoices.kind',
      'installments.id',
      'installments.payerId',
      'installments.amount',
      'installments.paidAmount',
    ])
    .where('invoices.unitId', '=', unit.id)
    .where(sql<boolean>`invoices.enrolment_id = any(${toIdArray(enrolmentIds)})`)
    .where('installments.number', '=', 1)
    .execute();
}
