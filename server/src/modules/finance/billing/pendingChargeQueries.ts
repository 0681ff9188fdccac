import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { agreedTermsColumns, transferChainIds, waivingPauseId } from '../../enrolments/index.js';

function selectBillableEnrolments({ database, unit }: UnitContext) {
  return database
    .selectFrom('enrolments')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .innerJoin('people', 'people.id', 'enrolments.studentId')
    .select([
      'enrolments.id as enrolmentId',
      'enrolments.studentId',
      'people.fullName as studentName',
      'classes.name as className',
    ])
    .where('enrolments.unitId', '=', unit.id)
    .where('enrolments.voidedAt', 'is', null);
}

/** Omits a student who left before their first lesson. */
export function findPendingFees(context: UnitContext) {
  return selectBillableEnrolments(context)
    .select(['enrolments.enrolmentFee', 'enrolments.firstDueDate'])
    .where('enrolments.isFeePending', '=', true)
    .where(
      sql<boolean>`(enrolments.transferred_to_class_id is not null or enrolments.end_date is null or exists (
        select from lessons
        where class_id = classes.id and status <> 'cancelled'
          and date between enrolments.start_date and enrolments.end_date))`,
    )
    .$narrowType<{ enrolmentFee: string }>()
    .execute();
}

const monthLessons = sql<{ date: string; waivingPauseId: string | null }[]>`(
  select coalesce(json_agg(json_build_object('date', date, 'waivingPauseId', ${waivingPauseId})), '[]')
  from lessons
  where class_id = classes.id and status <> 'cancelled'
    and date >= greatest(months.month, enrolments.start_date) and date < months.next_month)`;

const postponingPauses = sql<{ id: string; startDate: string; dayCount: number }[]>`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'startDate', start_date, 'dayCount', end_date - start_date + 1) order by start_date), '[]')
  from enrolment_pauses
  where enrolment_id = any(${transferChainIds}) and billing = 'postpone' and end_date is not null)`;

/** One row per enrolment and month, up to the current one, that was neither invoiced nor skipped. */
export function findPendingMonths(context: UnitContext) {
  const months = sql<{ month: string }>`lateral (
    select month::date, (month + interval '1 month')::date as next_month
    from generate_series(
      enrolments.next_billing_month::timestamp,
      least(${context.today}::date, enrolments.end_date, classes.end_date),
      interval '1 month') as month)`;
  return selectBillableEnrolments(context)
    .innerJoin('settings', 'settings.unitId', 'enrolments.unitId')
    .innerJoin(months.as('months'), (join) => join.onTrue())
    .select(agreedTermsColumns)
    .select([
      'months.month',
      'settings.defaultDueDay',
      'settings.cancellationFeePct',
      'enrolments.settlementMode',
      // A transfer charges the whole of its last month.
      sql<string | null>`case when transferred_to_class_id is null then enrolments.end_date end`.as(
        'leavingDate',
      ),
      monthLessons.as('lessons'),
      postponingPauses.as('postponingPauses'),
    ])
    .where('enrolments.nextBillingMonth', '<=', context.today)
    .where('enrolments.price', 'is not', null)
    .$narrowType<{ price: string }>()
    .orderBy('months.month')
    .execute();
}

export function findInvoiceInstallmentIds({ database }: UnitContext, invoiceIds: string[]) {
  return database
    .selectFrom('installments')
    .select(['id as installmentId', 'invoiceId'])
    .where(sql<boolean>`invoice_id = any(${invoiceIds}::uuid[])`)
    .execute();
}

export type PendingFee = Awaited<ReturnType<typeof findPendingFees>>[number];
export type PendingMonth = Awaited<ReturnType<typeof findPendingMonths>>[number];
