import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';

/** Omits an enrolment that came from a transfer, whose tuition stays on the earlier enrolment's invoice. */
export function findUninvoicedEnrolments({ database, unit }: UnitContext, studentId: string) {
  return database
    .selectFrom('enrolments')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .select([
      'enrolments.id',
      'classes.name as className',
      'classes.tuitionAmount',
      'classes.installmentCount',
      sql<number | null>`enrolments.discount_pct::float8`.as('discountPct'),
      sql<string | null>`(select name from payer_profiles where id = enrolments.payer_id)`.as('payerName'),
    ])
    .where('enrolments.unitId', '=', unit.id)
    .where('enrolments.studentId', '=', studentId)
    .where('enrolments.status', '=', 'active')
    .where(
      sql<boolean>`not exists (
        select from invoices where enrolment_id = enrolments.id and kind = 'tuition' and status <> 'cancelled')`,
    )
    .where(
      sql<boolean>`not exists (
        select from enrolments as earlier
        where earlier.student_id = enrolments.student_id and earlier.transferred_to_class_id = classes.id)`,
    )
    .orderBy('classes.name')
    .execute();
}
