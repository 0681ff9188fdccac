import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { agreedTermsColumns } from '../../enrolments/index.js';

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

/** Omits a student who left before their first day. */
export function findPendingFees(context: UnitContext) {
  return selectBillableEnrolments(context)
    .select(['enrolments.enrolmentFee', 'enrolments.firstDueDate'])
    .where('enrolments.isFeePending', '=', true)
    .where(
      sql<boolean>`(enrolments.transferred_to_class_id is not null
        or coalesce(enrolments.end_date >= enrolments.start_date, true))`,
    )
    .$narrowType<{ enrolmentFee: string }>()
    .execute();
}

const countMonthLessons = sql`
  select count(*)::int from lessons
  where class_id = classes.id and status <> 'cancelled'
    and date >= greatest(months.month, enrolments.start_date) and date < months.next_month`;

// A transfer, and a leaving that is not prorated, charge the whole of their last month.
const isLessonCharged = sql`
  (coalesce(lessons.date <= enrolments.end_date, true)
    or enrolments.transferred_to_class_id is not null or enrolments.settlement_mode <> 'prorated')
  and not exists (
    select from enrolment_pauses as pauses
    where enrolment_id = enrolments.id and billing = 'waive'
      and lessons.date between pauses.start_date and pauses.end_date)`;

const postponedDayCount = sql<number>`(
  select coalesce(sum(pauses.end_date - pauses.start_date + 1), 0)::int from enrolment_pauses as pauses
  where enrolment_id = enrolments.id and billing = 'postpone' and pauses.start_date < months.next_month)`;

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
      sql<number>`(${countMonthLessons})`.as('lessonCount'),
      sql<number>`(${countMonthLessons} and ${isLessonCharged})`.as('chargedLessonCount'),
      postponedDayCount.as('postponedDayCount'),
    ])
    .where('enrolments.nextBillingMonth', '<=', context.today)
    .where('enrolments.price', 'is not', null)
    .$narrowType<{ price: string }>()
    .orderBy('months.month')
    .execute();
}

export type PendingFee = Awaited<ReturnType<typeof findPendingFees>>[number];
export type PendingMonth = Awaited<ReturnType<typeof findPendingMonths>>[number];
