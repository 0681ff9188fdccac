import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';

/** Omits an enrolment from an unlinked transfer, which left the tuition on the earlier enrolment's invoice. */
export function findUninvoicedEnrolments({ database, unit, today }: UnitContext, studentId: string) {
  return database
    .selectFrom('enrolments')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .select([
      'enrolments.id',
      'classes.name as className',
      sql<string | null>`price + price_difference`.as('tuitionAmount'),
      'enrolments.installmentCount',
      sql<string | null>`case when first_due_date >= ${today} then first_due_date end`.as('firstDueDate'),
      // A transfer's price difference is already discounted, so the percentage must not apply to it.
      sql<number | null>`case when price_difference = 0 then discount_pct::float8 end`.as('discountPct'),
      'enrolments.discountAmount',
      sql<string | null>`(select name from payer_profiles where id = enrolments.payer_id)`.as('payerName'),
    ])
    .where('enrolments.unitId', '=', unit.id)
    .where('enrolments.studentId', '=', studentId)
    .where('enrolments.status', '=', 'active')
    .where('classes.isPrivate', '=', false)
    .where('enrolments.billingMode', '=', 'course')
    .where('enrolments.transferredToClassId', 'is', null)
    .where(
      sql<boolean>`not exists (
        select from invoices where enrolment_id = enrolments.id and kind = 'tuition' and status <> 'cancelled')`,
    )
    .where(
      sql<boolean>`not exists (
        select from enrolments as earlier
        where earlier.student_id = enrolments.student_id and earlier.transferred_to_class_id = classes.id
          and enrolments.transferred_from_enrolment_id is null)`,
    )
    .orderBy('classes.name')
    .execute();
}
