import { sql } from 'kysely';
import { z } from 'zod';
import { matchUnitScope } from '../../../access/scope.js';
import type { RequestContext, UnitContext } from '../../../context.js';
import { decodeCursor, getPageLimit } from '../../../http/pagination.js';
import { dateSchema, idSchema } from '../../../http/schemas.js';
import { addCalendarDays } from '../../../values/dates.js';
import {
  matchOverdue,
  selectLateFee,
  selectUnpaidAmount,
  selectVisibleInstallments,
  type AsOfDate,
} from '../amountDueQueries.js';
import type { DelinquencyFilter, DelinquencyQuery } from './delinquencySchemas.js';

const sortKeySchema = z.tuple([dateSchema, idSchema, idSchema]);

/**
 * The overdue installments in the caller's scope, with no columns selected. `today` comes from
 * `createUnitDateExpression(context, 'installments.unitId')`.
 */
export function selectOverdueInstallments(
  context: RequestContext,
  filter: DelinquencyFilter,
  today: AsOfDate,
) {
  let query = context.database
    .selectFrom('installments')
    .where(matchUnitScope(context, 'installments.unitId'))
    // No time zone is more than two days ahead. Unlike each unit's own date, this bound can use the index.
    .where('installments.dueDate', '<', addCalendarDays(context.today, 2))
    .where(matchOverdue(today));
  if (filter.unitId) query = query.where('installments.unitId', '=', filter.unitId);
  if (filter.from) query = query.where('installments.dueDate', '>=', filter.from);
  if (filter.to) query = query.where('installments.dueDate', '<=', filter.to);
  return query;
}

function selectContact(column: 'phone' | 'email') {
  return sql<string | null>`coalesce(
    ${sql.ref(`payers.${column}`)}, case when payers.kind <> 'company' then ${sql.ref(`people.${column}`)} end)`;
}

const hasOpenNotice = sql<boolean>`exists (
  select from payment_notices where payer_id = page.payer_id and status = 'open')`;
const hasUnconfirmedCharge = sql<boolean>`exists (
  select from payment_attempt_installments join payment_attempts on payment_attempts.id = attempt_id
  where installment_id = any(debt.installment_ids) and status = 'unknown')`;

/** One row per student and payer. */
export function findDelinquentStudents(context: RequestContext, filter: DelinquencyQuery, today: AsOfDate) {
  // The page is cut first, so that amounts and late fees are calculated for its students only.
  let page = selectOverdueInstallments(context, filter, today)
    .select(['studentId', 'payerId', sql<string>`min(due_date)`.as('oldestDueDate')])
    .groupBy(['studentId', 'payerId'])
    .orderBy('oldestDueDate')
    .orderBy('studentId')
    .orderBy('payerId')
    .limit(getPageLimit(filter));
  if (filter.cursor) {
    const sortKey = decodeCursor(filter.cursor, sortKeySchema);
    page = page.having(sql<boolean>`(min(due_date), student_id, payer_id) > (${sql.join(sortKey)})`);
  }
  const debt = selectOverdueInstallments(context, filter, today)
    .select([
      sql<number>`max(${today}::date - due_date)`.as('daysOverdue'),
      sql<string>`sum(${selectUnpaidAmount()})`.as('overdueAmount'),
      sql<string>`sum(${selectLateFee(today)})`.as('lateFee'),
      sql<string[]>`array_agg(id order by due_date, id)`.as('installmentIds'),
    ])
    // With `=`, PostgreSQL can choose the index on payer_id, and read a company's whole debt for each student.
    .where(sql<boolean>`student_id = page.student_id and payer_id is not distinct from page.payer_id`);
  return context.database
    .selectFrom(page.as('page'))
    .crossJoinLateral(debt.as('debt'))
    .innerJoin('people', 'people.id', 'page.studentId')
    .innerJoin('units', 'units.id', 'people.unitId')
    .innerJoin('payerProfiles as payers', 'payers.id', 'page.payerId')
    .leftJoin('guardians', 'guardians.id', 'people.guardianId')
    .selectAll(['page', 'debt'])
    .select([
      'people.fullName as studentName',
      'people.unitId',
      'units.name as unitName',
      'units.currency',
      'guardians.fullName as guardianName',
      'payers.name as payerName',
      'payers.kind as payerKind',
      hasOpenNotice.as('hasOpenNotice'),
      hasUnconfirmedCharge.as('hasUnconfirmedCharge'),
      selectContact('phone').as('contactPhone'),
      selectContact('email').as('contactEmail'),
    ])
    .orderBy('page.oldestDueDate')
    .orderBy('page.studentId')
    .orderBy('page.payerId')
    .execute();
}

export function sumDelinquency(context: RequestContext, filter: DelinquencyFilter, today: AsOfDate) {
  return selectOverdueInstallments(context, filter, today)
    .innerJoin('units', 'units.id', 'installments.unitId')
    .select([
      'units.currency',
      sql<string>`sum(${selectUnpaidAmount()})`.as('overdueAmount'),
      sql<string>`sum(${selectLateFee(today)})`.as('lateFee'),
      sql<number>`count(distinct installments.student_id)::int`.as('studentCount'),
    ])
    .groupBy('units.currency')
    .orderBy('units.currency')
    .execute();
}

export function sumStudentBalance(context: UnitContext, studentId: string) {
  const { today } = context;
  return selectVisibleInstallments(context)
    .select([
      sql<string>`coalesce(sum(${selectUnpaidAmount()}), 0)`.as('unpaidAmount'),
      sql<string>`coalesce(sum(${selectUnpaidAmount()}) filter (where ${matchOverdue(today)}), 0)`.as(
        'overdueAmount',
      ),
      sql<string>`coalesce(sum(${selectLateFee(today)}), 0)`.as('lateFee'),
    ])
    .where('studentId', '=', studentId)
    .where('outstanding', '=', true)
    .executeTakeFirstOrThrow();
}

export function findOutstandingInstallmentsDueOn(context: UnitContext, dueDate: string) {
  return selectVisibleInstallments(context)
    .select(['id as installmentId', 'invoiceId', 'studentId'])
    .where('outstanding', '=', true)
    .where('dueDate', '=', dueDate)
    .execute();
}
