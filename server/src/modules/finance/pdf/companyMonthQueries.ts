import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { matchPeriod } from '../../../database/period.js';
import type { Period } from '../../../values/dates.js';
import { attendancePct, attendedCount, heldCount, selectCountedAttendance } from '../../attendance/index.js';
import { selectAmountDue, selectLateFee, selectVisibleInstallments } from '../amountDueQueries.js';
import { installmentLabelColumns } from '../payments/debtQueries.js';

/** An installment of a cancelled invoice counts only when it holds money. */
const isCharged = sql<boolean>`(not installments.cancelled or installments.paid_amount > 0)`;

/** The payer's installments that fall due in the period, with what they owe today. */
export function findPeriodInstallments(context: UnitContext, payerId: string, period: Period) {
  return selectVisibleInstallments(context)
    .innerJoin('people', 'people.id', 'installments.studentId')
    .select([
      'people.fullName as studentName',
      'installments.number',
      'installments.dueDate',
      'installments.amount',
      'installments.paidAmount',
      selectLateFee(context.today).as('lateFee'),
      selectAmountDue(context.today).as('amountDue'),
      ...installmentLabelColumns,
    ])
    .where('installments.payerId', '=', payerId)
    .where(matchPeriod(sql.ref('installments.dueDate'), period))
    .where(isCharged)
    .orderBy('people.searchName')
    .orderBy('installments.dueDate')
    .execute();
}
export type PeriodInstallmentRow = Awaited<ReturnType<typeof findPeriodInstallments>>[number];

/**
 * Who pays for the row `enrolments` in the period: the payer of its latest tuition installment due by then, or
 * of its first. A transfer's tuition stays on the earlier enrolment. An invoice that names no enrolment counts
 * only when none names this one, and when its payer is still the enrolment's.
 */
function selectEnrolmentPayer({ to }: Period) {
  return sql<string | null>`(
    select installments.payer_id from invoices join installments on installments.invoice_id = invoices.id
    where invoices.student_id = enrolments.student_id and invoices.kind = 'tuition' and ${isCharged}
      and (invoices.enrolment_id = enrolments.id
        or invoices.enrolment_id in (
          select id from enrolments as earlier
          where earlier.student_id = enrolments.student_id and earlier.transferred_to_class_id = enrolments.class_id)
        or (invoices.enrolment_id is null and installments.due_date <= ${to}
          and invoices.payer_id = coalesce(enrolments.payer_id, people.payer_id)))
    order by invoices.enrolment_id is null, installments.due_date > ${to}, abs(installments.due_date - ${to}::date)
    limit 1)`;
}

/** Attendance in the period, only of the enrolments that the payer pays for. */
export function findSponsoredAttendance(context: UnitContext, payerId: string, period: Period) {
  return selectCountedAttendance(context, period)
    .innerJoin('people', 'people.id', 'attendance.studentId')
    .innerJoin('classes', 'classes.id', 'attendance.classId')
    .select([
      'people.fullName as studentName',
      'classes.name as className',
      attendedCount.as('attendedCount'),
      heldCount.as('heldCount'),
      attendancePct.as('attendancePct'),
    ])
    .where('attendance.unitId', '=', context.unit.id)
    .where(
      sql<boolean>`attendance.student_id in (
        select student_id from invoices where payer_id = ${payerId}
        union select student_id from enrolments where payer_id = ${payerId})`,
    )
    .where(
      sql<boolean>`exists (
        select from enrolments
        where enrolments.student_id = attendance.student_id and enrolments.class_id = attendance.class_id
          and attendance.lesson_date between enrolments.start_date and coalesce(enrolments.end_date, 'infinity')
          and coalesce(${selectEnrolmentPayer(period)}, enrolments.payer_id) = ${payerId})`,
    )
    .groupBy(['people.id', 'classes.id'])
    .orderBy('people.searchName')
    .orderBy('classes.searchName')
    .execute();
}
export type SponsoredAttendanceRow = Awaited<ReturnType<typeof findSponsoredAttendance>>[number];
