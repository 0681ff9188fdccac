import { sql } from 'kysely';
import { z } from 'zod';
import type { UnitContext } from '../../../context.js';
import { decodeCursor, type PageQuery } from '../../../http/pagination.js';
import { dateSchema, idSchema } from '../../../http/schemas.js';

const sortKeySchema = z.tuple([dateSchema, z.int32(), idSchema]);

// A transfer could leave the invoice on the earlier enrolment, and an invoice made by hand may name none.
const isEnrolmentTuition = sql<boolean>`invoices.kind = 'tuition' and (
  invoices.enrolment_id = enrolments.id
  or invoices.enrolment_id in (
    select id from enrolments as earlier
    where earlier.student_id = enrolments.student_id and earlier.transferred_to_class_id = enrolments.class_id)
  or (invoices.enrolment_id is null and not exists (
    select from enrolments as later
    where later.student_id = enrolments.student_id
      and (later.status = 'active' or (later.end_date, later.id) > (enrolments.end_date, enrolments.id)))))`;

/** The tuition invoices that still have installments due after a last day that no settlement covered. */
function selectUnsettledInvoices({ database, unit }: UnitContext) {
  return database
    .selectFrom('enrolments')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .innerJoin('people', 'people.id', 'enrolments.studentId')
    .innerJoin('invoices', 'invoices.studentId', 'enrolments.studentId')
    .innerJoin('installments', 'installments.invoiceId', 'invoices.id')
    .select([
      'enrolments.id as enrolmentId',
      sql<string>`enrolments.end_date`.as('endDate'),
      'classes.name as className',
      'people.fullName as studentName',
      'invoices.id as invoiceId',
      'invoices.number as invoiceNumber',
      sql<number>`count(*)::int`.as('installmentCount'),
      sql<string>`sum(installments.amount - installments.paid_amount)`.as('unpaidAmount'),
    ])
    .where('enrolments.unitId', '=', unit.id)
    .where('enrolments.status', '=', 'cancelled')
    .where('enrolments.settlementMode', 'is', null)
    .where('enrolments.voidedAt', 'is', null)
    .where('enrolments.transferredToClassId', 'is', null)
    .where(isEnrolmentTuition)
    .where('installments.outstanding', '=', true)
    .whereRef('installments.dueDate', '>', 'enrolments.endDate')
    .groupBy(['enrolments.id', 'classes.id', 'people.id', 'invoices.id']);
}

export function findUnsettledInvoices(context: UnitContext, { limit, cursor }: PageQuery) {
  let query = selectUnsettledInvoices(context);
  if (cursor) {
    const [endDate, invoiceNumber, enrolmentId] = decodeCursor(cursor, sortKeySchema);
    query = query.where(
      sql<boolean>`(enrolments.end_date, invoices.number, enrolments.id) < (${endDate}, ${invoiceNumber}, ${enrolmentId})`,
    );
  }
  return query
    .orderBy('enrolments.endDate', 'desc')
    .orderBy('invoices.number', 'desc')
    .orderBy('enrolments.id', 'desc')
    .limit(limit + 1)
    .execute();
}

export async function countUnsettledInvoices(context: UnitContext) {
  const { invoiceCount } = await context.database
    .selectFrom(selectUnsettledInvoices(context).as('unsettled'))
    .select(sql<number>`count(*)::int`.as('invoiceCount'))
    .executeTakeFirstOrThrow();
  return invoiceCount;
}

export function findUnsettledInvoice(context: UnitContext, enrolmentId: string) {
  return selectUnsettledInvoices(context).where('enrolments.id', '=', enrolmentId).executeTakeFirst();
}
