import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { lessonPay } from '../../teacherPay/index.js';

interface ClassMarginRow {
  classId: string;
  className: string;
  tuitionAmount: string;
  payAmount: string;
  unratedLessonCount: number;
}

/**
 * The unrounded tuition and teacher pay of each group class that has a lesson in the month. A course's tuition is
 * spread over its lessons by their minutes, and a monthly invoice over the lessons of its month.
 */
export async function findClassMargins({ database, unit }: UnitContext, month: string) {
  const monthStart = sql`${`${month}-01`}::date`;
  const isInMonth = sql`(lessons.date >= ${monthStart} and lessons.date < ${monthStart} + interval '1 month')`;
  const { rows } = await sql<ClassMarginRow>`
    select classes.id as class_id, classes.name as class_name, given.pay_amount, given.unrated_lesson_count,
      tuition.course_amount * given.minutes / planned.course_minutes
        + tuition.month_amount * given.minutes / planned.month_minutes as tuition_amount
    from classes,
    lateral (
      select sum(minutes) as course_minutes, sum(minutes) filter (where ${isInMonth}) as month_minutes
      from lessons where class_id = classes.id and status <> 'cancelled'
    ) as planned,
    lateral (
      select coalesce(sum(minutes), 0) as minutes, coalesce(sum(pay), 0) as pay_amount,
        (count(*) filter (where pay is null))::int as unrated_lesson_count
      from (
        select minutes, ${lessonPay} as pay from lessons
        where class_id = classes.id and status = 'held' and ${isInMonth}
      ) as held
    ) as given,
    lateral (
      select coalesce(sum(amount) filter (where billed_month is null), 0) as course_amount,
        coalesce(sum(amount) filter (where billed_month = ${monthStart}), 0) as month_amount
      from (
        select billed_month, case when cancelled then paid_amount else amount end as amount
        from enrolments
        join invoices on enrolment_id = enrolments.id and kind = 'tuition'
        join installments on invoice_id = invoices.id
        where class_id = classes.id
      ) as charges
    ) as tuition
    where classes.unit_id = ${unit.id} and not is_private and planned.month_minutes > 0
      and classes.id in (select class_id from lessons where unit_id = ${unit.id} and ${isInMonth})
  `.execute(database);
  return rows;
}
